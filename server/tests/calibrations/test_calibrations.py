from datetime import timedelta

import pytest

from firstfix.calibrations.conversion import convert_to_litres
from firstfix.calibrations.schemas import CalibrationPointSchema
from firstfix.clock import get_current_time
from tests.calibrations.items import FUEL_POINTS, build_calibration_item
from tests.commands.orders import sync_order
from tests.factories import create_diagnostic_run
from tests.sync.protocol import (
    build_completion_item,
    get_error,
    pull_order,
    push_items,
    push_successfully,
)

TABLE = [
    CalibrationPointSchema(raw_value=raw, reference_value=litres) for raw, litres in FUEL_POINTS
]


async def pull_point_count(client):
    [calibration] = (await pull_order(client))["sensorCalibrations"]
    return len(calibration["points"])


@pytest.mark.parametrize(
    ("raw_value", "expected"), [(50, 0), (600, 50), (1100, 100), (1350, 150), (4000, 200)]
)
def test_interpolates_within_the_table(raw_value, expected):
    assert convert_to_litres(raw_value, TABLE) == expected


def test_one_point_gives_no_volume():
    assert convert_to_litres(100, TABLE[:1]) is None


async def test_each_push_replaces_the_table(client, link):
    items = [build_calibration_item(link, points=FUEL_POINTS[:count]) for count in (1, 3, 2)]

    await push_successfully(client, *items)

    assert await pull_point_count(client) == 2


@pytest.mark.parametrize(
    ("sensor", "points"),
    [
        ("fuel_level_1", [(100, 0), (100, 10)]),
        ("fuel_level_1", [(100, 10), (200, 10)]),
        ("fuel_level_1", [(0, 0), (5e-324, 5e-324)]),
        ("fuel_level_1", [(-4, 0)]),
        ("fuel_level_1", [(index, index) for index in range(51)]),
        ("temperature_1", [(4, 4), (8, 8)]),
        ("temperature_1", [(4, 14.1)]),
        ("supply_voltage", [(12, 12.5)]),
    ],
)
async def test_rejects_invalid_points(client, link, sensor, points):
    response = await push_items(client, build_calibration_item(link, sensor, points))

    assert get_error(response) == (422, "invalid_request")


async def test_another_user_cannot_calibrate(other_client, link):
    assert (await push_items(other_client, build_calibration_item(link))).status_code == 404


async def test_completed_order_keeps_its_calibration(session, client, order, link):
    await sync_order(session, client, order, link)

    await push_successfully(
        client, build_calibration_item(link), build_calibration_item(link, points=[])
    )

    assert await pull_point_count(client) == len(FUEL_POINTS)


async def test_calibration_after_a_run_blocks_completion_despite_a_slow_clock(
    session, client, order, link
):
    run = await create_diagnostic_run(session, link)
    calibration = build_calibration_item(link, calibratedAt=get_current_time() - timedelta(hours=1))
    completion = build_completion_item(
        order, deviceLinkIds=[link.id], diagnosticRunIds=[run.id], unsignedReason="Nobody on site"
    )

    response = await push_items(client, calibration, completion)

    assert "diagnostics_stale" in response.json()["message"]
