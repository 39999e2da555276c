"""Stores only the records that diagnostics need: each tracker's last few minutes."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Select, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.clock import get_current_time
from firstfix.diagnostics.models import DeviceStatus
from firstfix.diagnostics.schemas import DeviceStatusSchema
from firstfix.input_tests.observation import update_running_tests

MAX_REPORT_AGE = timedelta(minutes=5)
MAX_CLOCK_SKEW = timedelta(seconds=30)
# A tracker whose clock is not set dates its records in 1970 or 2004.
MIN_TIMESTAMP = datetime(2010, 1, 1, tzinfo=UTC)

StatusBatch = tuple[UUID, Sequence[DeviceStatusSchema]]

# Rows are locked in the order of device_id, which prevents a deadlock between two calls.
# The DELETE cannot see the inserted rows, so a buffered record is deleted with a later frame.
_RECORD_STATUSES = text("""
    WITH received AS (
        SELECT * FROM json_populate_recordset(NULL::device_statuses, CAST(:rows AS json))
    ), inserted AS (
        INSERT INTO device_statuses SELECT * FROM received ON CONFLICT DO NOTHING
    ), deleted AS (
        DELETE FROM device_statuses
        USING (SELECT device_id AS id, max(timestamp) AS newest FROM received GROUP BY 1) AS device
        WHERE device_id = ANY(:device_ids) AND device_id = id AND timestamp < newest - :max_age
    )
    UPDATE device_states SET last_seen_at = :now
    WHERE device_id = ANY(ARRAY(
        SELECT device_id FROM device_states WHERE device_id = ANY(:device_ids)
        ORDER BY device_id FOR NO KEY UPDATE
    ))
    RETURNING device_id, input_test_deadline_at > :now
""")


async def record_device_statuses(
    session: AsyncSession, device_id: UUID, statuses: Sequence[DeviceStatusSchema]
) -> None:
    await record_status_batches(session, [(device_id, statuses)])


async def record_status_batches(session: AsyncSession, batches: Sequence[StatusBatch]) -> None:
    """Ignore duplicates, undated records and records that are dated in the future."""
    now = get_current_time()
    rows = [
        {"device_id": device_id, **status.model_dump()}
        for device_id, statuses in batches
        for status in statuses
        if status.timestamp and MIN_TIMESTAMP <= status.timestamp <= now + MAX_CLOCK_SKEW
    ]
    result = await session.execute(
        _RECORD_STATUSES,
        {
            "rows": to_json(rows).decode(),
            "device_ids": [device_id for device_id, _ in batches],
            "now": now,
            "max_age": MAX_REPORT_AGE,
        },
    )
    for device_id, has_input_test in result.all():
        if has_input_test:
            await update_running_tests(session, device_id)


def is_status_current(status: DeviceStatusSchema, tolerance: timedelta = MAX_CLOCK_SKEW) -> bool:
    if status.timestamp is None:
        return False
    return abs(get_current_time() - status.timestamp) <= tolerance


async def get_newest_status(session: AsyncSession, device_id: UUID) -> DeviceStatusSchema | None:
    record = await session.scalar(_select_newest_first(device_id).limit(1))
    return DeviceStatusSchema.model_validate(record) if record else None


async def get_merged_status(
    session: AsyncSession, device_id: UUID, now: datetime
) -> DeviceStatusSchema | None:
    """Return the newest record, with the values that it lacks taken from other recent records.

    An event record can lack the HDOP, the signal level and sensor readings.
    """
    records = await session.scalars(_select_newest_first(device_id))
    newest_record = next(records, None)
    if newest_record is None:
        return None
    status = DeviceStatusSchema.model_validate(newest_record)
    for record in records:
        if now - record.timestamp <= MAX_REPORT_AGE:
            _fill_missing_values(status, record)
    return status


def _select_newest_first(device_id: UUID) -> Select[DeviceStatus]:
    return (
        select(DeviceStatus).filter_by(device_id=device_id).order_by(DeviceStatus.timestamp.desc())
    )


def _fill_missing_values(status: DeviceStatusSchema, older_record: DeviceStatus) -> None:
    # A sentinel is not a missing value, so an older valid value never hides a current fault.
    if status.hdop is None:
        status.hdop = older_record.hdop
    if status.signal_level is None:
        status.signal_level = older_record.signal_level
        status.max_signal_level = older_record.max_signal_level
    status.vin = status.vin or older_record.vin
    status.readings = older_record.readings | status.readings
