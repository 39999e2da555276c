"""Commands as the app sees them."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.auth.service import require_technician
from firstfix.clock import get_current_time
from firstfix.commands.access import authorize_request, get_visible_record
from firstfix.commands.long_poll import reload_until
from firstfix.commands.models import CommandKind, CommandStatus, ConfigCommand
from firstfix.commands.notifications import Channel, DeviceListener, send_notification
from firstfix.commands.schemas import (
    CommandRequest,
    TemplateSettingsPayload,
    TemplateSettingsRequest,
)
from firstfix.commands.template_settings import build_template_settings, get_order_template
from firstfix.orders.models import WorkOrder
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity

COMMAND_TIMEOUT_SECONDS = 120


async def create_command(
    session: AsyncSession, user: User, request: CommandRequest
) -> ConfigCommand:
    if await session.get(ConfigCommand, request.id) is None:
        if request.kind in (CommandKind.SET_PARAM, CommandKind.APPLY_TEMPLATE_SETTINGS):
            require_technician(user, "set parameters")
        order, _link = await authorize_request(session, user, request)
        await _insert_command(session, order, request)
    return await get_command(session, user, request.id)


async def ensure_template_settings(
    session: AsyncSession, order: WorkOrder, device_id: UUID
) -> None:
    """Send the template settings, unless they are acknowledged or still pending on this order."""
    request = TemplateSettingsRequest(
        id=uuid4(),
        work_order_id=order.id,
        device_id=device_id,
        kind=CommandKind.APPLY_TEMPLATE_SETTINGS,
        payload=TemplateSettingsPayload(),
    )
    commands = await session.scalars(
        select(ConfigCommand).filter_by(
            work_order_id=order.id, device_id=device_id, kind=request.kind
        )
    )
    if all(command.status == CommandStatus.FAILED for command in commands):
        await _insert_command(session, order, request)


async def has_apn_change_since(session: AsyncSession, device_id: UUID, time: datetime) -> bool:
    """A failed command counts too, because a wrong APN keeps the tracker from responding."""
    commands = await session.scalars(
        select(ConfigCommand).where(
            ConfigCommand.device_id == device_id, ConfigCommand.deadline_at >= time
        )
    )
    return any(
        command.changes_apn and command.finished_at is not None and command.finished_at >= time
        for command in commands
    )


async def get_command(session: AsyncSession, user: User, command_id: UUID) -> ConfigCommand:
    return await get_visible_record(session, user, ConfigCommand, command_id)


async def wait_for_command(
    session: AsyncSession, listener: DeviceListener, command: ConfigCommand, wait_seconds: float
) -> None:
    await reload_until(
        session, listener, command, lambda: command.finished_at is not None, wait_seconds
    )


async def _insert_command(session: AsyncSession, order: WorkOrder, request: CommandRequest) -> None:
    now = get_current_time()
    deadline_at = now + timedelta(seconds=COMMAND_TIMEOUT_SECONDS)
    values = request.model_dump()
    if request.kind == CommandKind.APPLY_TEMPLATE_SETTINGS:
        settings = build_template_settings(await get_order_template(session, order))
        values["payload"] = settings.model_dump(by_alias=True)
    # A retry can arrive while the first request is still in progress.
    await session.execute(
        insert(ConfigCommand)
        .values(**values, created_at=now, deadline_at=deadline_at)
        .on_conflict_do_nothing()
    )
    record_change(session, SyncEntity.WORK_ORDER, order.id)
    await send_notification(session, Channel.DEVICE_REQUESTS, request.device_id)
