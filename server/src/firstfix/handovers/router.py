from uuid import UUID

from fastapi import APIRouter

from firstfix.auth.dependencies import AUTH_ERRORS, CurrentUser
from firstfix.commands.access import get_visible_record
from firstfix.commands.dependencies import DeviceListenerDependency, WaitSeconds
from firstfix.commands.errors import DeviceNotLinkedError
from firstfix.commands.long_poll import reload_until
from firstfix.database import DatabaseSession
from firstfix.errors import NotFoundError, describe_errors
from firstfix.handovers import service
from firstfix.handovers.errors import FleetPlatformMissingError
from firstfix.handovers.models import Handover
from firstfix.handovers.schemas import HandoverSchema

router = APIRouter(tags=["handovers"])


@router.get("/handovers/{handover_id}", responses=describe_errors(*AUTH_ERRORS, NotFoundError))
async def get_handover(
    session: DatabaseSession,
    listener: DeviceListenerDependency,
    user: CurrentUser,
    handover_id: UUID,
    wait_seconds: WaitSeconds = 0,
) -> HandoverSchema:
    """Respond as soon as the handover has finished, and at the latest after `waitSeconds`."""
    handover = await get_visible_record(session, user, Handover, handover_id)
    await reload_until(
        session, listener, handover, lambda: handover.status != "pending", wait_seconds
    )
    return HandoverSchema.model_validate(handover)


@router.post(
    "/handovers/{handover_id}/retry",
    responses=describe_errors(
        *AUTH_ERRORS, NotFoundError, DeviceNotLinkedError, FleetPlatformMissingError
    ),
)
async def retry_handover(
    session: DatabaseSession, user: CurrentUser, handover_id: UUID
) -> HandoverSchema:
    """Repeat a failed handover. One that is pending or done is returned unchanged."""
    handover = await get_visible_record(session, user, Handover, handover_id)
    await service.retry_handover(session, handover)
    return HandoverSchema.model_validate(handover)
