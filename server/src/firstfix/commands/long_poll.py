from collections.abc import Callable
from datetime import datetime, timedelta
from typing import Protocol
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.clock import get_current_time
from firstfix.commands.notifications import DeviceListener


class ExpiringRecord(Protocol):
    @property
    def device_id(self) -> UUID: ...

    @property
    def deadline_at(self) -> datetime: ...


async def reload_until(
    session: AsyncSession,
    listener: DeviceListener,
    record: ExpiringRecord,
    is_ready: Callable[[], bool],
    wait_seconds: float,
) -> None:
    """Reload `record` until `is_ready`, its deadline, or the end of `wait_seconds`.

    Commits before each wait, which returns the session's connection to the pool.
    """
    now = get_current_time()
    wait_deadline = now + timedelta(seconds=wait_seconds)
    if now < record.deadline_at < wait_deadline:
        wait_deadline = record.deadline_at
    with listener.subscribe_to_device(record.device_id) as subscription:
        while True:
            await session.refresh(record)
            remaining_seconds = (wait_deadline - get_current_time()).total_seconds()
            if is_ready() or remaining_seconds <= 0 or listener.is_shutting_down:
                return
            await session.commit()
            await subscription.wait_for_notification(remaining_seconds)
