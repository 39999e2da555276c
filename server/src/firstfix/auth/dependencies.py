from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from firstfix.audit.actors import Actor, set_audit_actor
from firstfix.audit.models import ActorType
from firstfix.auth.errors import SelfInstallDisabledError
from firstfix.auth.models import User
from firstfix.auth.tokens import get_user_by_access_token
from firstfix.database import DatabaseSession
from firstfix.errors import UnauthorizedError

AUTH_ERRORS = (UnauthorizedError, SelfInstallDisabledError)

_bearer_scheme = HTTPBearer(auto_error=False)


async def get_access_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthorizedError("the Authorization header has no bearer token")
    return credentials.credentials


AccessToken = Annotated[str, Depends(get_access_token)]


async def get_authenticated_user(
    request: Request, session: DatabaseSession, access_token: AccessToken
) -> User:
    user = await get_user_by_access_token(session, access_token)
    if request.method != "GET":
        actor = Actor(type=ActorType.USER, id=user.id, name=user.display_name)
        await set_audit_actor(session, actor)
    return user


# For account endpoints only: it admits a self-installer whose feature flag is off.
AuthenticatedUser = Annotated[User, Depends(get_authenticated_user)]


async def get_current_user(user: AuthenticatedUser) -> User:
    if user.is_self_installer and not user.feature_self_install:
        raise SelfInstallDisabledError("featureSelfInstall is false for this account")
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
