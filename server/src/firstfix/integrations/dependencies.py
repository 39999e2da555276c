from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from firstfix.audit.actors import Actor, set_audit_actor
from firstfix.audit.models import ActorType
from firstfix.commands.notifications import DeviceListener
from firstfix.database import DatabaseSession
from firstfix.errors import UnauthorizedError
from firstfix.integrations.keys import authenticate_key
from firstfix.integrations.models import IntegrationKey

_key_scheme = HTTPBearer(scheme_name="IntegrationKey", auto_error=False)


async def get_current_key(
    session: DatabaseSession,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_key_scheme)],
) -> IntegrationKey:
    if credentials is None:
        raise UnauthorizedError("the Authorization header has no integration key")
    key = await authenticate_key(session, credentials.credentials)
    await set_audit_actor(session, Actor(type=ActorType.INTEGRATION, id=key.id, name=key.name))
    return key


async def get_request_listener(request: Request) -> DeviceListener:
    listener: DeviceListener = request.app.state.request_listener
    return listener


CurrentKey = Annotated[IntegrationKey, Depends(get_current_key)]
RequestListenerDependency = Annotated[DeviceListener, Depends(get_request_listener)]
