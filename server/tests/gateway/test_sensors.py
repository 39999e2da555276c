from datetime import timedelta

import pytest

from firstfix.commands import device_state
from tests.calibrations.items import build_calibration_item
from tests.commands.orders import create_template_order
from tests.commands.requests import get_check, read_sensor, run_diagnostics
from tests.gateway.frame_builders import FUEL_LEVEL, TEMPERATURE
from tests.sync.protocol import push_successfully


@pytest.fixture
async def order(session, technician):
    return await create_template_order(session, technician)


@pytest.fixture
def tracker(responding_tracker):
    responding_tracker.io_elements[TEMPERATURE] = (-185).to_bytes(4, signed=True)
    responding_tracker.io_elements[FUEL_LEVEL] = (1350).to_bytes(2)
    return responding_tracker


async def test_run_adds_the_temperature_offset(client, link, tracker):
    await push_successfully(client, build_calibration_item(link, "temperature_1", [(4.6, 4)]))

    assert get_check(await run_diagnostics(client, link), "temperature_1")["value"] == "-19.1 °C"


async def test_run_converts_the_fuel_level_to_litres(client, link, tracker):
    await push_successfully(client, build_calibration_item(link))

    check = get_check(await run_diagnostics(client, link), "fuel_level_1")

    assert (check["value"], check["volumeLitres"]) == ("1350 (150 L)", 150)


async def test_run_names_the_calibration_that_it_applied(client, link, tracker):
    item = build_calibration_item(link)
    await push_successfully(client, item)

    assert (await run_diagnostics(client, link))["calibratedAt"] == item["payload"]["calibratedAt"]


@pytest.mark.parametrize(
    ("sensor", "io_id", "value"),
    [
        ("temperature_1", TEMPERATURE, (850).to_bytes(4)),
        ("fuel_level_1", FUEL_LEVEL, (-4).to_bytes(2, signed=True)),
    ],
)
async def test_sentinel_fails_as_not_reported(client, link, tracker, sensor, io_id, value):
    await run_diagnostics(client, link)
    tracker.io_elements[io_id] = value

    check = get_check(await run_diagnostics(client, link), sensor)

    assert (check["pass"], check["value"]) == (False, "Not reported")


async def test_live_reading_is_not_calibrated(client, link, tracker):
    await push_successfully(client, build_calibration_item(link, "temperature_1", [(4.6, 4)]))

    assert (await read_sensor(client, link, "temperature_1"))["rawValue"] == -18.5


async def test_live_reading_never_repeats_a_stored_value(monkeypatch, client, link, tracker):
    await read_sensor(client, link, "fuel_level_1")
    monkeypatch.setattr(device_state, "OFFLINE_REFRESH_TIMEOUT", timedelta())

    tracker.writer.close()

    assert (await read_sensor(client, link, "fuel_level_1"))["rawValue"] is None
