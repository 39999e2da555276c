"""Sends a tracker's pending deliveries, one at a time."""

import asyncio
from contextlib import suppress
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.clock import get_current_time
from firstfix.commands.deliveries import Delivery
from firstfix.commands.models import DeviceState
from firstfix.commands.notifications import DeviceListener
from firstfix.commands.queue import get_next_delivery
from firstfix.commands.results import record_delivery_result
from firstfix.gateway.connection import TrackerConnection
from firstfix.gateway.exchanges import Exchange
from firstfix.gateway.store import TrackerStore
from firstfix.gateway.transactions import TransactionRunner


async def dispatch_requests(
    store: TrackerStore,
    listener: DeviceListener,
    connection: TrackerConnection,
    device_id: UUID,
) -> None:
    """Run until cancelled, or raise ConnectionAbortedError once the tracker has reconnected."""
    await connection.wait_for_first_records()
    runner = store.runner
    with listener.subscribe_to_device(device_id) as subscription:
        if connection.id in await store.idle_checks.submit_item(device_id):
            await subscription.wait_for_notification()
        while True:
            if delivery := await runner.run_transaction(_load_delivery, device_id, connection.id):
                await _dispatch_delivery(runner, connection, delivery)
            else:
                await subscription.wait_for_notification()


async def _load_delivery(
    session: AsyncSession, device_id: UUID, connection_id: UUID
) -> Delivery | None:
    state = await session.get_one(DeviceState, device_id)
    if state.connection_id != connection_id:
        raise ConnectionAbortedError("the tracker has opened a newer connection")
    return await get_next_delivery(session, state)


async def _dispatch_delivery(
    runner: TransactionRunner, connection: TrackerConnection, delivery: Delivery
) -> None:
    """A delivery without a result stays pending, so it is sent again until its deadline."""
    remaining_seconds = (delivery.deadline_at - get_current_time()).total_seconds()
    if remaining_seconds <= 0:
        return
    exchange = Exchange(runner, connection, delivery)
    try:
        with suppress(TimeoutError):
            async with asyncio.timeout(remaining_seconds):
                await exchange.execute_delivery()
    finally:
        # A tracker can disconnect directly after a response, which cancels this task.
        if result := exchange.result:
            await asyncio.shield(runner.run_transaction(record_delivery_result, delivery, result))
