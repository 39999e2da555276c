"""A tracker's pending deliveries. They are derived from rows, so a restart loses none."""

from datetime import timedelta
from uuid import UUID, uuid5

from sqlalchemy import CompoundSelect, Select, exists, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.clock import get_current_time
from firstfix.commands.deliveries import (
    DELIVERY_ADAPTER,
    Delivery,
    RefreshDelivery,
    ServerAddressDelivery,
    ServerAddressPayload,
    SleepModeDelivery,
    SleepModePayload,
)
from firstfix.commands.models import REFRESH_LIFETIME, ConfigCommand, DeviceState
from firstfix.commands.template_settings import ReadingSettingsSchema
from firstfix.devices.models import DeviceLink
from firstfix.handovers.models import Handover
from firstfix.handovers.results import select_deliverable_handovers
from firstfix.orders.models import WorkOrder

# This limits one attempt. The restore itself stays pending for as long as it takes.
SLEEP_RESTORE_TIMEOUT = timedelta(minutes=2)


async def get_next_delivery(session: AsyncSession, state: DeviceState) -> Delivery | None:
    """The handover is last, because the tracker cannot be reached after it."""
    return (
        await _get_command(session, state)
        or _get_refresh(state)
        or await _get_sleep_restore(session, state)
        or await _get_handover(session, state)
    )


def select_pending_device_ids() -> CompoundSelect[UUID]:
    min_requested_at = get_current_time() - REFRESH_LIFETIME
    return union(
        _select_pending_commands().with_only_columns(ConfigCommand.device_id),
        select(DeviceState.device_id).where(DeviceState.refresh_requested_at > min_requested_at),
        _select_sleep_restore_device_ids(),
        select_deliverable_handovers().with_only_columns(Handover.device_id),
    )


async def get_pending_device_ids(session: AsyncSession) -> list[UUID]:
    return list(await session.scalars(select_pending_device_ids()))


def _select_pending_commands() -> Select[ConfigCommand]:
    # A device that was linked by mistake and then removed must not receive the order's commands.
    has_active_link = exists().where(
        DeviceLink.work_order_id == ConfigCommand.work_order_id,
        DeviceLink.device_id == ConfigCommand.device_id,
        DeviceLink.unlinked_at.is_(None),
    )
    return select(ConfigCommand).where(
        ConfigCommand.responded_at.is_(None),
        ConfigCommand.deadline_at > get_current_time(),
        has_active_link,
    )


def _select_sleep_restore_device_ids() -> Select[UUID]:
    is_on_unfinished_order = exists().where(
        DeviceLink.device_id == DeviceState.device_id,
        DeviceLink.unlinked_at.is_(None),
        DeviceLink.work_order_id == WorkOrder.id,
        WorkOrder.synced_at.is_(None),
        WorkOrder.cancelled_at.is_(None),
    )
    return select(DeviceState.device_id).where(
        DeviceState.previous_sleep_mode.is_not(None),
        ~DeviceState.has_sleep_restore_failed,
        ~is_on_unfinished_order,
    )


async def _get_command(session: AsyncSession, state: DeviceState) -> Delivery | None:
    command = await session.scalar(
        _select_pending_commands()
        .where(ConfigCommand.device_id == state.device_id)
        .order_by(ConfigCommand.deadline_at)
        .limit(1)
    )
    return DELIVERY_ADAPTER.validate_python(command, from_attributes=True) if command else None


def _get_refresh(state: DeviceState) -> RefreshDelivery | None:
    requested_at, settings = state.refresh_requested_at, state.refresh_settings
    if requested_at is None or not state.is_refresh_pending:
        return None
    return RefreshDelivery(
        id=uuid5(state.device_id, requested_at.isoformat()),
        device_id=state.device_id,
        created_at=requested_at,
        deadline_at=requested_at + REFRESH_LIFETIME,
        kind="refresh",
        payload=ReadingSettingsSchema.model_validate(settings) if settings else None,
    )


async def _get_sleep_restore(session: AsyncSession, state: DeviceState) -> SleepModeDelivery | None:
    if state.previous_sleep_mode is None:
        return None
    if not await session.scalar(
        _select_sleep_restore_device_ids().filter_by(device_id=state.device_id)
    ):
        return None
    now = get_current_time()
    return SleepModeDelivery(
        id=uuid5(state.device_id, "restore_sleep_mode"),
        device_id=state.device_id,
        created_at=now,
        deadline_at=now + SLEEP_RESTORE_TIMEOUT,
        kind="restore_sleep_mode",
        payload=SleepModePayload(sleep_mode=state.previous_sleep_mode),
    )


async def _get_handover(session: AsyncSession, state: DeviceState) -> ServerAddressDelivery | None:
    if state.previous_sleep_mode is not None:
        return None
    handover = await session.scalar(
        select_deliverable_handovers().filter_by(device_id=state.device_id)
    )
    if handover is None:
        return None
    return ServerAddressDelivery(
        id=handover.id,
        device_id=handover.device_id,
        created_at=handover.requested_at,
        deadline_at=handover.deadline_at,
        kind="set_server_address",
        payload=ServerAddressPayload(address=handover.address),
    )
