"""A tracker's connection, firmware and parameters, as stored or read on request."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.clock import get_current_time
from firstfix.commands.models import DeviceState
from firstfix.commands.notifications import Channel, DeviceListener, send_notification
from firstfix.commands.schemas import DeviceStateSchema
from firstfix.commands.template_settings import ReadingSettingsSchema

REFRESH_TIMEOUT = timedelta(seconds=15)
# An offline tracker may be just reconnecting, so a refresh waits briefly for that too.
OFFLINE_REFRESH_TIMEOUT = timedelta(seconds=3)


async def get_device_state(session: AsyncSession, device_id: UUID) -> DeviceStateSchema:
    state = await session.get(DeviceState, device_id)
    return DeviceStateSchema.model_validate(state or DeviceState(parameters={}))


async def refresh_device_state(
    session: AsyncSession,
    listener: DeviceListener,
    device_id: UUID,
    settings: ReadingSettingsSchema | None = None,
) -> DeviceStateSchema:
    """Request a new record, the firmware and the parameters, and wait until read or timed out.

    `settings` are applied first. Commits before each wait, which releases the connection.
    """
    requested_at = get_current_time()
    values: dict[str, object] = {"refresh_requested_at": requested_at}
    if settings:
        values["refresh_settings"] = settings.model_dump(by_alias=True)
    elif (state := await session.get(DeviceState, device_id)) and not state.is_refresh_pending:
        # Settings that an earlier request left behind can be those of another order.
        values["refresh_settings"] = None
    with listener.subscribe_to_device(device_id) as subscription:
        await upsert_state(session, device_id, **values)
        await send_notification(session, Channel.DEVICE_REQUESTS, device_id)
        while True:
            state = await session.get_one(DeviceState, device_id, populate_existing=True)
            timeout = REFRESH_TIMEOUT if state.connection == "online" else OFFLINE_REFRESH_TIMEOUT
            remaining_seconds = (requested_at + timeout - get_current_time()).total_seconds()
            if state.refresh_requested_at is None or remaining_seconds <= 0:
                return DeviceStateSchema.model_validate(state)
            await session.commit()
            await subscription.wait_for_notification(remaining_seconds)


async def upsert_state(session: AsyncSession, device_id: UUID, **values: object) -> None:
    await session.execute(
        insert(DeviceState)
        .values(device_id=device_id, **values)
        .on_conflict_do_update(index_elements=[DeviceState.device_id], set_=values)
    )
