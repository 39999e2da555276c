"""Gives a fleet platform one delivery at a time for each tracker, and takes its result."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.clock import get_current_time
from firstfix.commands.deliveries import DELIVERY_ADAPTER
from firstfix.commands.device_state import upsert_state
from firstfix.commands.models import CommandErrorCode, DeviceState
from firstfix.commands.notifications import ALL_DEVICES, Channel, DeviceListener, send_notification
from firstfix.commands.queue import get_next_delivery, select_pending_device_ids
from firstfix.commands.results import (
    TrackerResult,
    record_delivery_result,
    record_previous_sleep_mode,
)
from firstfix.devices.models import Device
from firstfix.errors import NotFoundError, UnauthorizedError
from firstfix.integrations.keys import select_reachable_devices
from firstfix.integrations.models import IntegrationKey, RequestClaim
from firstfix.integrations.schemas import ClaimedCommandSchema, CommandResultPayload

CLAIM_TIMEOUT = timedelta(seconds=30)


async def wait_for_commands(
    session: AsyncSession, listener: DeviceListener, key: IntegrationKey, wait_seconds: float
) -> list[ClaimedCommandSchema]:
    """Commits before each wait, which returns the session's connection to the pool."""
    wait_deadline = get_current_time() + timedelta(seconds=wait_seconds)
    with listener.subscribe_to_device(ALL_DEVICES) as subscription:
        while True:
            commands = await _claim_commands(session, key)
            remaining_seconds = (wait_deadline - get_current_time()).total_seconds()
            if commands or remaining_seconds <= 0 or listener.is_shutting_down:
                return commands
            await session.commit()
            await subscription.wait_for_notification(remaining_seconds)


async def record_result(
    session: AsyncSession, key: IntegrationKey, command_id: UUID, payload: CommandResultPayload
) -> None:
    device_ids = select_reachable_devices(key).with_only_columns(Device.id)
    request = await session.scalar(
        delete(RequestClaim)
        .filter_by(key_id=key.id, request_id=command_id)
        .where(RequestClaim.device_id.in_(device_ids))
        .returning(RequestClaim.request)
    )
    if request is None:
        raise NotFoundError(f"command {command_id} is not awaiting a result from this key")
    delivery = DELIVERY_ADAPTER.validate_python(request)
    if payload.error_code != CommandErrorCode.NO_RESPONSE:
        await upsert_state(session, delivery.device_id, integration_seen_at=get_current_time())
    if payload.previous_sleep_mode and delivery.kind in ("apply_template_settings", "refresh"):
        await record_previous_sleep_mode(session, delivery.device_id, payload.previous_sleep_mode)
    result = TrackerResult(payload.firmware, payload.parameters, payload.error_code)
    await record_delivery_result(session, delivery, result)
    await send_notification(session, Channel.DEVICE_REQUESTS, delivery.device_id)


async def _claim_commands(session: AsyncSession, key: IntegrationKey) -> list[ClaimedCommandSchema]:
    # The lock keeps two polls with one key from claiming the same command.
    await session.refresh(key, with_for_update={"key_share": True})
    if key.revoked_at:
        raise UnauthorizedError("the integration key was revoked during the poll")
    now = get_current_time()
    is_claimed = exists().where(
        RequestClaim.key_id == key.id,
        RequestClaim.device_id == Device.id,
        RequestClaim.expires_at > now,
    )
    rows = await session.execute(
        select_reachable_devices(key)
        .add_columns(DeviceState)
        .outerjoin(DeviceState)
        .where(Device.id.in_(select_pending_device_ids()), ~is_claimed)
        .execution_options(populate_existing=True)
    )
    commands = []
    for device, state in rows.all():
        if state and state.has_gateway_connection:
            continue
        if delivery := await get_next_delivery(session, state or DeviceState(device_id=device.id)):
            claim = RequestClaim(
                key_id=key.id,
                device_id=device.id,
                request_id=delivery.id,
                request=delivery.model_dump(mode="json", by_alias=True),
                expires_at=now + CLAIM_TIMEOUT,
            )
            await session.merge(claim)
            commands.append(ClaimedCommandSchema(imei=device.imei, command=delivery))
    return commands
