"""Reads a tracker for values that must be newer than the request."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.clock import get_current_time
from firstfix.commands.access import authorize_request
from firstfix.commands.device_state import refresh_device_state
from firstfix.commands.models import DeviceState
from firstfix.commands.notifications import DeviceListener
from firstfix.commands.template_settings import (
    ReadingSettingsSchema,
    build_reading_settings,
    get_order_template,
)
from firstfix.diagnostics.checks import get_missing_report_cause
from firstfix.diagnostics.schemas import (
    DeviceStatusSchema,
    RemediationKey,
    SensorReadingRequest,
    SensorReadingSchema,
)
from firstfix.diagnostics.sensor_checks import get_missing_reading_cause
from firstfix.diagnostics.statuses import get_newest_status, is_status_current

TIMESTAMP_RESOLUTION = timedelta(seconds=1)


async def read_sensor(
    session: AsyncSession, listener: DeviceListener, user: User, request: SensorReadingRequest
) -> SensorReadingSchema:
    order, link = await authorize_request(session, user, request)
    settings = build_reading_settings(await get_order_template(session, order))
    status = await request_new_status(session, listener, link.device_id, settings)
    if isinstance(status, RemediationKey):
        return SensorReadingSchema(raw_value=None, recorded_at=None, remediation_key=status)
    return SensorReadingSchema(
        raw_value=status.readings.get(request.sensor),
        recorded_at=status.timestamp,
        remediation_key=get_missing_reading_cause(status, request.sensor),
    )


async def request_new_status(
    session: AsyncSession,
    listener: DeviceListener,
    device_id: UUID,
    settings: ReadingSettingsSchema,
) -> DeviceStatusSchema | RemediationKey:
    """Apply `settings`, and return a record from after that, or the reason why there is none."""
    previous_status = await get_newest_status(session, device_id)
    state = await refresh_device_state(session, listener, device_id, settings)
    has_responded = (await session.get_one(DeviceState, device_id)).refresh_requested_at is None
    status = await get_newest_status(session, device_id)
    if has_responded and status and _is_new_status(status, previous_status):
        return status
    return get_missing_report_cause(status, state, get_current_time())


def _is_new_status(status: DeviceStatusSchema, previous_status: DeviceStatusSchema | None) -> bool:
    if status != previous_status:
        return is_status_current(status)
    # A second record with the same timestamp is ignored as a duplicate.
    return is_status_current(status, 2 * TIMESTAMP_RESOLUTION)
