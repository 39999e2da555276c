"""Advances running input tests as records arrive."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.clock import get_current_time
from firstfix.commands.notifications import Channel, send_notification
from firstfix.diagnostics.models import DeviceStatus
from firstfix.input_tests.models import InputTest
from firstfix.input_tests.states import ACTIVE_STATES, InputState


async def update_running_tests(session: AsyncSession, device_id: UUID) -> None:
    """Recount from the stored records, because a tracker can send its newest record first."""
    tests = await session.scalars(
        select(InputTest)
        .where(InputTest.device_id == device_id, InputTest.deadline_at > get_current_time())
        .execution_options(populate_existing=True)
    )
    for test in tests.all():
        if test.status == "running":
            await _update_test(session, test)
    await send_notification(session, Channel.DEVICE_UPDATES, device_id)


def count_observed_states(expected_states: Sequence[InputState], readings: Sequence[float]) -> int:
    observed_count = 0
    for reading in readings:
        if observed_count == len(expected_states):
            break
        if bool(reading) == (expected_states[observed_count] in ACTIVE_STATES):
            observed_count += 1
    return observed_count


async def _update_test(session: AsyncSession, test: InputTest) -> None:
    reading = DeviceStatus.readings[test.input].as_float()
    query = (
        select(reading)
        .where(
            DeviceStatus.device_id == test.device_id,
            DeviceStatus.timestamp >= test.first_record_at,
            reading.is_not(None),
        )
        .order_by(DeviceStatus.timestamp)
    )
    readings = list(await session.scalars(query))
    test.has_reading = bool(readings)
    test.observed_count = count_observed_states(test.expected_states, readings)
