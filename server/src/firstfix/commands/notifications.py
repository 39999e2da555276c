"""Signals between API and gateway processes, through PostgreSQL's LISTEN and NOTIFY.

A notification carries only a device id and triggers a read, so a repeated one is harmless.
"""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from enum import StrEnum
from typing import Final, Literal
from uuid import UUID

import psycopg
import structlog
from psycopg import sql
from sqlalchemy import func, select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.tasks import run_in_background

RECONNECT_DELAY_SECONDS = 0.5
KEEPALIVE_SECONDS = 10
ALL_DEVICES: Final = "*"

DeviceIdQuery = Callable[[], Awaitable[Iterable[UUID]]]

logger = structlog.get_logger()


class Channel(StrEnum):
    DEVICE_REQUESTS = "device_requests"
    DEVICE_UPDATES = "device_updates"


async def send_notification(session: AsyncSession, channel: Channel, device_id: UUID) -> None:
    """PostgreSQL delivers the notification when `session` commits."""
    await session.execute(select(func.pg_notify(channel.value, str(device_id))))


class Subscription(asyncio.Event):
    async def wait_for_notification(self, timeout_seconds: float | None = None) -> None:
        """Return after the timeout, or once a notification has arrived since the previous call."""
        with suppress(TimeoutError):
            async with asyncio.timeout(timeout_seconds):
                await self.wait()
        self.clear()


class DeviceListener:
    """Shares one listening connection among all subscribers of a process."""

    def __init__(self, get_pending_device_ids: DeviceIdQuery | None) -> None:
        self._get_pending_device_ids = get_pending_device_ids
        self._subscriptions: dict[str, set[Subscription]] = {}
        self.is_shutting_down = False

    def end_long_polls(self) -> None:
        """Make each long poll respond now, so that its client repeats it on another process."""
        self.is_shutting_down = True
        for device_id in self._subscriptions:
            self._notify_subscribers(device_id)

    @contextmanager
    def subscribe_to_device(self, device_id: UUID | Literal["*"]) -> Iterator[Subscription]:
        """Subscribe before reading the rows, so that no change falls between the two."""
        subscription = Subscription()
        subscriptions = self._subscriptions.setdefault(str(device_id), set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions[str(device_id)]

    async def listen_to_channel(self, database_url: str, channel: Channel) -> None:
        while True:
            try:
                await self._receive_notifications(database_url, channel)
            except (psycopg.Error, SQLAlchemyError) as error:
                logger.warning("listener_disconnected", channel=channel.value, error=str(error))
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_notifications(self, database_url: str, channel: Channel) -> None:
        # The connection never writes, so only TCP keepalives can detect that it is half-open.
        async with await psycopg.AsyncConnection.connect(
            database_url,
            autocommit=True,
            keepalives_idle=KEEPALIVE_SECONDS,
            keepalives_interval=KEEPALIVE_SECONDS,
        ) as connection:
            await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(channel.value)))
            for device_id in await self._get_missed_device_ids():
                self._notify_subscribers(device_id)
            async for notification in connection.notifies():
                self._notify_subscribers(notification.payload)

    async def _get_missed_device_ids(self) -> list[str]:
        if self._get_pending_device_ids is None:
            return list(self._subscriptions)
        return [str(device_id) for device_id in await self._get_pending_device_ids()]

    def _notify_subscribers(self, device_id: str) -> None:
        for key in (device_id, ALL_DEVICES):
            for subscription in self._subscriptions.get(key, ()):
                subscription.set()


@asynccontextmanager
async def open_listener(
    database_url: str, channel: Channel, get_pending_device_ids: DeviceIdQuery | None = None
) -> AsyncIterator[DeviceListener]:
    """Listen in the background, and reconnect whenever the connection is lost.

    Notifications are lost while it is down, so each connect notifies the subscribers of the
    devices that `get_pending_device_ids` returns, or by default every subscriber.
    """
    listener = DeviceListener(get_pending_device_ids)
    async with run_in_background(listener.listen_to_channel(database_url, channel)):
        yield listener
