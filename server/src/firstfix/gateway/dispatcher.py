"""Sends a tracker's pending commands and refresh requests, one at a time."""

import asyncio
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.clock import get_current_time
from firstfix.commands.delivery import (
    get_next_command,
    record_command_result,
    record_refresh_result,
)
from firstfix.commands.models import DeviceState
from firstfix.commands.notifications import DeviceListener
from firstfix.commands.schemas import ConfigCommandSchema
from firstfix.gateway.connection import TrackerConnection
from firstfix.gateway.exchanges import execute_command, execute_refresh
from firstfix.gateway.transactions import TransactionRunner


async def dispatch_requests(
    runner: TransactionRunner,
    listener: DeviceListener,
    connection: TrackerConnection,
    device_id: UUID,
) -> None:
    """Run until cancelled, or raise ConnectionAbortedError once the tracker has reconnected."""
    await connection.wait_for_first_records()
    with listener.subscribe_to_device(device_id) as subscription:
        while True:
            state, command = await runner.run_transaction(_load_requests, device_id)
            if state.connection_id != connection.id:
                raise ConnectionAbortedError("the tracker has opened a newer connection")
            if command:
                await _dispatch_command(runner, connection, command)
            elif requested_at := state.refresh_requested_at:
                result = await execute_refresh(connection)
                await runner.run_transaction(record_refresh_result, device_id, requested_at, result)
            else:
                await subscription.wait_for_notification()


async def _load_requests(
    session: AsyncSession, device_id: UUID
) -> tuple[DeviceState, ConfigCommandSchema | None]:
    state = await session.get_one(DeviceState, device_id)
    return state, await get_next_command(session, device_id)


async def _dispatch_command(
    runner: TransactionRunner, connection: TrackerConnection, command: ConfigCommandSchema
) -> None:
    """A command without a response stays pending, so it is sent again until its deadline."""
    remaining_seconds = (command.root.deadline_at - get_current_time()).total_seconds()
    if remaining_seconds <= 0:
        return
    try:
        async with asyncio.timeout(remaining_seconds):
            result = await execute_command(connection, command.root)
    except TimeoutError:
        return
    # A tracker can disconnect directly after its response, which cancels this task.
    await asyncio.shield(runner.run_transaction(record_command_result, command.root.id, result))
