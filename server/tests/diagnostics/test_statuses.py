from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from firstfix.clock import get_current_time
from firstfix.diagnostics.models import DeviceStatus
from firstfix.diagnostics.statuses import get_merged_status, record_device_statuses
from tests.diagnostics.builders import build_status
from tests.factories import create_device


async def merge_statuses(session, *statuses):
    device = await create_device(session)
    for status in statuses:
        await record_device_statuses(session, device.id, [status])
    return await get_merged_status(session, device.id, get_current_time())


async def test_buffered_record_does_not_replace_a_newer_one(session):
    status = await merge_statuses(
        session, build_status(satellite_count=3), build_status(60, satellite_count=12)
    )

    assert status.satellite_count == 3


@pytest.mark.parametrize(
    "fields",
    [{"timestamp": None}, {"timestamp": datetime(2004, 1, 1, tzinfo=UTC)}, {"age_seconds": -120}],
)
async def test_ignores_an_undated_or_future_record(session, fields):
    assert await merge_statuses(session, build_status(**fields)) is None


async def test_event_record_takes_missing_values_from_a_recent_record(session):
    event_record = build_status(hdop=None, signal_level=None, readings={"ignition": 0})

    status = await merge_statuses(session, build_status(60), event_record)

    assert (status.hdop, status.signal_level) == (0.8, 3)
    assert status.readings == {"supply_voltage": 12.6, "ignition": 0}


async def test_takes_no_value_from_a_record_older_than_5_minutes(session):
    status = await merge_statuses(session, build_status(320), build_status(60, hdop=None))

    assert status.hdop is None


async def test_older_value_does_not_hide_a_sentinel(session):
    faulty_record = build_status(hdop=0, readings={"supply_voltage": None})

    status = await merge_statuses(session, build_status(60), faulty_record)

    assert (status.hdop, status.readings["supply_voltage"]) == (0, None)


async def test_keeps_only_the_5_minutes_before_the_newest_record(session):
    expired_record, *recent_records = build_status(1000), build_status(800), build_status(600)

    await merge_statuses(session, expired_record, *recent_records)

    timestamps = set(await session.scalars(select(DeviceStatus.timestamp)))
    assert timestamps == {record.timestamp for record in recent_records}
