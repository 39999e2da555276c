from fastapi import APIRouter

from firstfix.auth.dependencies import AUTH_ERRORS, CurrentUser
from firstfix.clock import get_current_time
from firstfix.commands.access import ACCESS_ERRORS
from firstfix.commands.dependencies import DeviceListenerDependency
from firstfix.database import DatabaseSession
from firstfix.diagnostics import readings, service
from firstfix.diagnostics.schemas import (
    DiagnosticRunRequest,
    DiagnosticRunResponse,
    DiagnosticRunSchema,
    SensorReadingRequest,
    SensorReadingSchema,
)
from firstfix.errors import describe_errors

router = APIRouter(tags=["diagnostics"])


@router.post("/diagnostics", responses=describe_errors(*AUTH_ERRORS, *ACCESS_ERRORS))
async def run_diagnostics(
    session: DatabaseSession,
    listener: DeviceListenerDependency,
    user: CurrentUser,
    request: DiagnosticRunRequest,
) -> DiagnosticRunResponse:
    """Request a new record from the tracker, wait up to 15 s for it, and evaluate the checks."""
    run = await service.run_diagnostics(session, listener, user, request)
    return DiagnosticRunResponse(
        run=DiagnosticRunSchema.model_validate(run), server_time=get_current_time()
    )


@router.post("/sensor-readings", responses=describe_errors(*AUTH_ERRORS, *ACCESS_ERRORS))
async def read_sensor(
    session: DatabaseSession,
    listener: DeviceListenerDependency,
    user: CurrentUser,
    request: SensorReadingRequest,
) -> SensorReadingSchema:
    """Request a new record, wait up to 15 s for it, and return the sensor's uncalibrated value."""
    return await readings.read_sensor(session, listener, user, request)
