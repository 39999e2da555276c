from typing import Annotated

from fastapi import Depends, Request

from firstfix.commands.notifications import DeviceListener


async def get_device_listener(request: Request) -> DeviceListener:
    listener: DeviceListener = request.app.state.device_listener
    return listener


DeviceListenerDependency = Annotated[DeviceListener, Depends(get_device_listener)]
