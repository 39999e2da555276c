import pytest

from tests.commands.requests import run_diagnostics
from tests.factories import create_order, create_vehicle
from tests.gateway.frame_builders import VIN

VEHICLE_VIN = "WF0XXXTTGXNA41207"


@pytest.fixture
async def order(session, technician):
    return await create_order(session, technician, await create_vehicle(session, vin=VEHICLE_VIN))


def build_location(north_meters, accuracy_meters=None):
    latitude = 51.5074 + north_meters / 111_195
    return {"latitude": latitude, "longitude": -0.1278, "accuracyMeters": accuracy_meters}


@pytest.mark.parametrize(
    ("location", "expected"),
    [
        (build_location(501), [501]),
        (build_location(500), []),
        (build_location(2000, 3000), []),
        (None, []),
    ],
)
async def test_warns_of_a_tracker_over_500_m_away(
    client, link, responding_tracker, location, expected
):
    run = await run_diagnostics(client, link, phoneLocation=location)

    assert [warning["distanceMeters"] for warning in run["warnings"]] == expected


@pytest.mark.parametrize(
    ("reported_vin", "expected"),
    [
        (b"VF1MA000X68214793", ["VF1MA000X68214793"]),
        (VEHICLE_VIN.encode(), []),
        (bytes(17), []),
        (b"0" * 17, []),
    ],
)
async def test_warns_of_another_vin(client, link, responding_tracker, reported_vin, expected):
    responding_tracker.io_elements[VIN] = reported_vin

    run = await run_diagnostics(client, link)

    assert [warning["reportedVin"] for warning in run["warnings"]] == expected


async def test_warning_does_not_fail_the_run(client, link, responding_tracker):
    assert (await run_diagnostics(client, link, phoneLocation=build_location(9000)))["passed"]
