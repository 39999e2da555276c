"""Commands as the process that holds the tracker's connection sees them."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, func, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.clock import get_current_time
from firstfix.commands.models import CommandErrorCode, ConfigCommand, DeviceState
from firstfix.commands.notifications import Channel, send_notification
from firstfix.commands.parameters import DeviceParametersSchema
from firstfix.commands.schemas import ConfigCommandSchema
from firstfix.devices.models import Device, DeviceLink
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity


@dataclass
class TrackerResult:
    """What a tracker's responses contained. A value that was not read is None."""

    firmware: str | None = None
    parameters: DeviceParametersSchema = field(default_factory=DeviceParametersSchema)
    error_code: CommandErrorCode | None = None


async def get_next_command(session: AsyncSession, device_id: UUID) -> ConfigCommandSchema | None:
    """A command stays pending until it has a result, because every kind is safe to repeat."""
    command = await session.scalar(
        _select_pending_commands()
        .where(ConfigCommand.device_id == device_id)
        .order_by(ConfigCommand.deadline_at)
        .limit(1)
    )
    return ConfigCommandSchema.model_validate(command) if command else None


async def get_pending_device_ids(session: AsyncSession) -> list[UUID]:
    """Return the devices that have a pending command or refresh."""
    query = union(
        _select_pending_commands().with_only_columns(ConfigCommand.device_id),
        select(DeviceState.device_id).where(DeviceState.refresh_requested_at.is_not(None)),
    )
    return list(await session.scalars(query))


async def record_command_result(
    session: AsyncSession, command_id: UUID, result: TrackerResult
) -> None:
    command = await session.get_one(ConfigCommand, command_id, with_for_update=True)
    if command.finished_at is None:
        command.responded_at = get_current_time()
        command.response_error_code = result.error_code
        record_change(session, SyncEntity.WORK_ORDER, command.work_order_id)
    await _store_result(session, command.device_id, result)
    await send_notification(session, Channel.DEVICE_UPDATES, command.device_id)


async def record_refresh_result(
    session: AsyncSession, device_id: UUID, requested_at: datetime, result: TrackerResult | None
) -> None:
    """`result` is None if the tracker did not respond. A later request stays pending."""
    if result:
        await _store_result(session, device_id, result)
    await session.execute(
        update(DeviceState)
        .where(DeviceState.device_id == device_id, DeviceState.refresh_requested_at == requested_at)
        .values(refresh_requested_at=None)
    )
    await send_notification(session, Channel.DEVICE_UPDATES, device_id)


def _select_pending_commands() -> Select[ConfigCommand]:
    # A device that was linked by mistake and then removed must not receive the order's commands.
    active_link = select(DeviceLink).where(
        DeviceLink.work_order_id == ConfigCommand.work_order_id,
        DeviceLink.device_id == ConfigCommand.device_id,
        DeviceLink.unlinked_at.is_(None),
    )
    return select(ConfigCommand).where(
        ConfigCommand.responded_at.is_(None),
        ConfigCommand.deadline_at > get_current_time(),
        active_link.exists(),
    )


async def _store_result(session: AsyncSession, device_id: UUID, result: TrackerResult) -> None:
    parameters = result.parameters.model_dump(by_alias=True, exclude_none=True)
    await session.execute(
        update(DeviceState)
        .where(DeviceState.device_id == device_id)
        .values(
            last_seen_at=get_current_time(),
            firmware=func.coalesce(result.firmware, DeviceState.firmware),
            parameters=DeviceState.parameters.concat(parameters),
        )
    )
    if result.firmware:
        await _update_device_firmware(session, device_id, result.firmware)


async def _update_device_firmware(session: AsyncSession, device_id: UUID, firmware: str) -> None:
    device = await session.get_one(Device, device_id)
    if device.firmware != firmware:
        device.firmware = firmware
        record_change(session, SyncEntity.DEVICE, device_id)
