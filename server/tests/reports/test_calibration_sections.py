from uuid import uuid4

import pytest

from firstfix.calibrations.models import SensorCalibration
from firstfix.calibrations.schemas import MAX_POINT_COUNT
from tests.factories import create_link, save_record
from tests.reports.builders import COMPLETED_AT, create_synced_order, download_text


@pytest.fixture
def render_calibration(session, client, technician):
    async def render_calibration(sensor, points):
        order = await create_synced_order(session, technician)
        calibration = SensorCalibration(
            id=uuid4(),
            work_order_id=order.id,
            device_id=(await create_link(session, order)).device_id,
            sensor=sensor,
            points=[{"rawValue": raw, "referenceValue": reference} for raw, reference in points],
            calibrated_at=COMPLETED_AT,
        )
        await save_record(session, calibration, {})
        return await download_text(client, order)

    return render_calibration


async def test_prints_both_temperatures_and_the_offset(render_calibration):
    assert "3.6 °C 4.1 °C +0.5 °C" in await render_calibration("temperature_1", [(3.6, 4.1)])


async def test_prints_the_fuel_table(render_calibration):
    text = await render_calibration("fuel_level_1", [(12, 0), (980, 92.5)])

    assert "Litres 0 92.5 Raw reading 12 980" in text


async def test_prints_every_point_of_the_longest_fuel_table(render_calibration):
    points = [(index * 80, index + 0.25) for index in range(MAX_POINT_COUNT)]

    assert (await render_calibration("fuel_level_1", points)).count(".25") == MAX_POINT_COUNT


@pytest.mark.parametrize(("sensor", "points"), [("temperature_1", []), ("fuel_level_1", [(9, 0)])])
async def test_omits_a_calibration_that_has_no_effect(render_calibration, sensor, points):
    assert "calibration" not in await render_calibration(sensor, points)
