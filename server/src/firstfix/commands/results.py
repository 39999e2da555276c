"""Stores what a tracker responded, whether through the gateway or a fleet platform."""

from dataclasses import dataclass, field
from uuid import UUID

import structlog
from sqlalchemy import func, update
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.clock import get_current_time
from firstfix.commands.deliveries import Delivery
from firstfix.commands.device_state import upsert_state
from firstfix.commands.models import CommandErrorCode, ConfigCommand, DeviceState
from firstfix.commands.notifications import Channel, send_notification
from firstfix.commands.parameters import DeviceParametersSchema
from firstfix.devices.models import Device
from firstfix.handovers.models import Handover
from firstfix.handovers.results import finish_pending_handovers
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity

logger = structlog.get_logger()


@dataclass
class TrackerResult:
    """What a tracker's responses contained. A value that was not read is None."""

    firmware: str | None = None
    parameters: DeviceParametersSchema = field(default_factory=DeviceParametersSchema)
    error_code: CommandErrorCode | None = None


async def record_delivery_result(
    session: AsyncSession, delivery: Delivery, result: TrackerResult
) -> None:
    if result.error_code != CommandErrorCode.NO_RESPONSE:
        await _store_read_values(session, delivery.device_id, result)
    match delivery.kind:
        case "refresh":
            await _finish_refresh(session, delivery, result)
        case "restore_sleep_mode":
            await _finish_sleep_restore(session, delivery.device_id, result)
        case "set_server_address":
            is_attempt = (Handover.id == delivery.id) & (
                Handover.requested_at == delivery.created_at
            )
            await finish_pending_handovers(session, is_attempt, result.error_code)
        case _:
            await _finish_command(session, delivery.id, result)
    await send_notification(session, Channel.DEVICE_UPDATES, delivery.device_id)


async def record_previous_sleep_mode(
    session: AsyncSession, device_id: UUID, sleep_mode: int
) -> None:
    await upsert_state(
        session, device_id, previous_sleep_mode=sleep_mode, has_sleep_restore_failed=False
    )


async def _finish_command(session: AsyncSession, command_id: UUID, result: TrackerResult) -> None:
    command = await session.get_one(ConfigCommand, command_id, with_for_update=True)
    if command.finished_at is None:
        command.responded_at = get_current_time()
        command.response_error_code = result.error_code
        record_change(session, SyncEntity.WORK_ORDER, command.work_order_id)


async def _finish_refresh(session: AsyncSession, delivery: Delivery, result: TrackerResult) -> None:
    """A later request stays pending. Settings that were not applied stay stored."""
    statement = (
        update(DeviceState)
        .filter_by(device_id=delivery.device_id, refresh_requested_at=delivery.created_at)
        .values(refresh_requested_at=None)
    )
    if result.error_code is None:
        statement = statement.values(refresh_settings=None)
    await session.execute(statement)


async def _finish_sleep_restore(
    session: AsyncSession, device_id: UUID, result: TrackerResult
) -> None:
    if result.error_code is None:
        await upsert_state(session, device_id, previous_sleep_mode=None)
        return
    logger.warning("sleep_restore_failed", device_id=str(device_id), error_code=result.error_code)
    await upsert_state(session, device_id, has_sleep_restore_failed=True)
    await finish_pending_handovers(session, Handover.device_id == device_id, result.error_code)


async def _store_read_values(session: AsyncSession, device_id: UUID, result: TrackerResult) -> None:
    if result.firmware:
        await _update_device_firmware(session, device_id, result.firmware)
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


async def _update_device_firmware(session: AsyncSession, device_id: UUID, firmware: str) -> None:
    device = await session.get_one(Device, device_id)
    if device.firmware != firmware:
        device.firmware = firmware
        record_change(session, SyncEntity.DEVICE, device_id)
