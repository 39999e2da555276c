from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.dependencies import AUTH_ERRORS, CurrentUser
from firstfix.auth.service import require_technician
from firstfix.clock import get_current_time
from firstfix.commands import device_state, service
from firstfix.commands.access import ACCESS_ERRORS, authorize_device
from firstfix.commands.dependencies import (
    DeviceListenerDependency,
    GatewayAddressDependency,
    WaitSeconds,
)
from firstfix.commands.errors import GatewayAddressMissingError
from firstfix.commands.models import ConfigCommand
from firstfix.commands.parameters import Apn
from firstfix.commands.schemas import (
    CommandRequest,
    CommandResponse,
    ConfigCommandSchema,
    DeviceStateSchema,
    SetupMessageSchema,
)
from firstfix.database import DatabaseSession
from firstfix.devices.models import Device
from firstfix.errors import ForbiddenError, NotFoundError, describe_errors
from firstfix.gateway.teltonika.setup_message import build_setup_message

router = APIRouter(tags=["commands"])


@router.post("/commands", responses=describe_errors(*AUTH_ERRORS, *ACCESS_ERRORS, ForbiddenError))
async def create_command(
    session: DatabaseSession, user: CurrentUser, request: CommandRequest
) -> CommandResponse:
    command = await service.create_command(session, user, request)
    return await _build_response(session, command)


@router.get("/commands/{command_id}", responses=describe_errors(*AUTH_ERRORS, NotFoundError))
async def get_command(
    session: DatabaseSession,
    listener: DeviceListenerDependency,
    user: CurrentUser,
    command_id: UUID,
    wait_seconds: WaitSeconds = 0,
) -> CommandResponse:
    """Respond as soon as the command has finished, and at the latest after `waitSeconds`."""
    command = await service.get_command(session, user, command_id)
    await service.wait_for_command(session, listener, command, wait_seconds)
    return await _build_response(session, command)


@router.get("/devices/{device_id}/state", responses=describe_errors(*AUTH_ERRORS, *ACCESS_ERRORS))
async def get_device_state(
    session: DatabaseSession,
    listener: DeviceListenerDependency,
    user: CurrentUser,
    device_id: UUID,
    refresh: bool = False,
) -> DeviceStateSchema:
    """With `refresh`, first read the tracker, which takes up to 15 s."""
    await authorize_device(session, user, device_id)
    if refresh:
        return await device_state.refresh_device_state(session, listener, device_id)
    return await device_state.get_device_state(session, device_id)


@router.get(
    "/devices/{device_id}/setup-message",
    responses=describe_errors(
        *AUTH_ERRORS, *ACCESS_ERRORS, ForbiddenError, GatewayAddressMissingError
    ),
)
async def get_setup_message(
    session: DatabaseSession,
    gateway_address: GatewayAddressDependency,
    user: CurrentUser,
    device_id: UUID,
    apn: Apn | None = None,
) -> SetupMessageSchema:
    """The SMS that points the tracker at the gateway. Without `apn`, it keeps its APN."""
    require_technician(user, "set parameters")
    await authorize_device(session, user, device_id)
    if gateway_address is None:
        raise GatewayAddressMissingError("GATEWAY_PUBLIC_ADDRESS is not set")
    device = await session.get_one(Device, device_id)
    return SetupMessageSchema(
        phone_number=device.sim_phone_number, text=build_setup_message(gateway_address, apn)
    )


async def _build_response(session: AsyncSession, command: ConfigCommand) -> CommandResponse:
    return CommandResponse(
        command=ConfigCommandSchema.model_validate(command),
        device_state=await device_state.get_device_state(session, command.device_id),
        server_time=get_current_time(),
    )
