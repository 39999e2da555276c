from http import HTTPStatus

from fastapi import APIRouter

from firstfix.auth import service, tokens
from firstfix.auth.dependencies import AccessToken, AuthenticatedUser, ClientAddress
from firstfix.auth.errors import InvalidCredentialsError, TooManyAttemptsError, WrongPasswordError
from firstfix.auth.models import User
from firstfix.auth.schemas import (
    LoginRequest,
    PasswordChangeRequest,
    RefreshTokenRequest,
    TokensSchema,
    UserSchema,
)
from firstfix.database import DatabaseSession
from firstfix.errors import UnauthorizedError, describe_errors

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login", responses=describe_errors(InvalidCredentialsError, TooManyAttemptsError))
async def create_auth_session(
    body: LoginRequest, session: DatabaseSession, client_address: ClientAddress
) -> TokensSchema:
    user = await service.authenticate_account(session, User, body, client_address)
    return await tokens.start_auth_session(session, user)


@router.post("/refresh", responses=describe_errors(UnauthorizedError))
async def refresh_tokens(body: RefreshTokenRequest, session: DatabaseSession) -> TokensSchema:
    return await tokens.rotate_refresh_token(session, body.refresh_token)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def revoke_auth_session(body: RefreshTokenRequest, session: DatabaseSession) -> None:
    await tokens.revoke_auth_session(session, body.refresh_token)


@router.post(
    "/password",
    status_code=HTTPStatus.NO_CONTENT,
    responses=describe_errors(UnauthorizedError, WrongPasswordError, TooManyAttemptsError),
)
async def change_password(
    body: PasswordChangeRequest,
    session: DatabaseSession,
    user: AuthenticatedUser,
    access_token: AccessToken,
    client_address: ClientAddress,
) -> None:
    """Change the password and sign out every other phone."""
    await service.change_password(session, user, body, client_address)
    await tokens.revoke_other_auth_sessions(session, user, access_token)


@router.get("/me", responses=describe_errors(UnauthorizedError))
async def get_profile(user: AuthenticatedUser) -> UserSchema:
    return UserSchema.model_validate(user)
