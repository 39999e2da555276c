"""Commands as the app sees them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.auth.service import require_technician
from firstfix.clock import get_current_time
from firstfix.commands.access import authorize_request
from firstfix.commands.models import CommandKind, ConfigCommand
from firstfix.commands.notifications import Channel, DeviceListener, send_notification
from firstfix.commands.schemas import CommandRequest
from firstfix.errors import NotFoundError
from firstfix.orders.access import select_visible_order_ids
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity

COMMAND_TIMEOUT_SECONDS = 120


async def create_command(
    session: AsyncSession, user: User, request: CommandRequest
) -> ConfigCommand:
    if await session.get(ConfigCommand, request.id) is None:
        if request.kind == CommandKind.SET_PARAM:
            require_technician(user, "set parameters")
        await authorize_request(session, user, request)
        await _insert_command(session, request)
    return await get_command(session, user, request.id)


async def get_command(session: AsyncSession, user: User, command_id: UUID) -> ConfigCommand:
    command = await session.scalar(
        select(ConfigCommand).where(
            ConfigCommand.id == command_id,
            ConfigCommand.work_order_id.in_(select_visible_order_ids(user)),
        )
    )
    if command is None:
        raise NotFoundError(f"command {command_id} not found")
    return command


async def wait_for_command(
    session: AsyncSession, listener: DeviceListener, command: ConfigCommand, wait_seconds: float
) -> None:
    """Reload `command` until it has finished or `wait_seconds` have passed.

    Commits before each wait, which returns the session's connection to the pool.
    """
    wait_deadline = min(command.deadline_at, get_current_time() + timedelta(seconds=wait_seconds))
    with listener.subscribe_to_device(command.device_id) as subscription:
        while True:
            await session.refresh(command)
            remaining_seconds = (wait_deadline - get_current_time()).total_seconds()
            if command.finished_at or remaining_seconds <= 0:
                return
            await session.commit()
            await subscription.wait_for_notification(remaining_seconds)


async def _insert_command(session: AsyncSession, request: CommandRequest) -> None:
    now = get_current_time()
    deadline_at = now + timedelta(seconds=COMMAND_TIMEOUT_SECONDS)
    # A retry can arrive while the first request is still in progress.
    await session.execute(
        insert(ConfigCommand)
        .values(**request.model_dump(), created_at=now, deadline_at=deadline_at)
        .on_conflict_do_nothing()
    )
    record_change(session, SyncEntity.WORK_ORDER, request.work_order_id)
    await send_notification(session, Channel.DEVICE_REQUESTS, request.device_id)
