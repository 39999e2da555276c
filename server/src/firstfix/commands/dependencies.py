from typing import Annotated

from fastapi import Depends, Query, Request

from firstfix.commands.notifications import DeviceListener

MAX_WAIT_SECONDS = 30

WaitSeconds = Annotated[float, Query(alias="waitSeconds", ge=0, le=MAX_WAIT_SECONDS)]


async def get_device_listener(request: Request) -> DeviceListener:
    listener: DeviceListener = request.app.state.device_listener
    return listener


DeviceListenerDependency = Annotated[DeviceListener, Depends(get_device_listener)]


async def get_gateway_address(request: Request) -> str | None:
    address: str | None = request.app.state.gateway_public_address
    return address


GatewayAddressDependency = Annotated[str | None, Depends(get_gateway_address)]
