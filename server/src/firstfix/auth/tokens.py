"""Opaque bearer tokens. Only their SHA-256 hashes are stored."""

import hashlib
import secrets
from datetime import timedelta

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import AuthSession, TokenPair, User
from firstfix.auth.schemas import TokensSchema, UserSchema
from firstfix.clock import get_current_time
from firstfix.errors import UnauthorizedError

ACCESS_TOKEN_LIFETIME = timedelta(hours=1)
SESSION_IDLE_TIMEOUT = timedelta(days=60)

# Every request runs it, and building it takes about as long as executing it.
_SELECT_TOKEN_USER = (
    select(User)
    .join(AuthSession)
    .join(TokenPair)
    .where(
        TokenPair.access_token_hash == bindparam("token_hash"),
        TokenPair.access_expires_at > bindparam("now"),
        User.is_active,
    )
)


async def start_auth_session(session: AsyncSession, user: User) -> TokensSchema:
    now = get_current_time()
    await session.execute(
        delete(AuthSession).where(AuthSession.user_id == user.id, AuthSession.expires_at <= now)
    )
    auth_session = AuthSession(user_id=user.id, expires_at=now + SESSION_IDLE_TIMEOUT)
    session.add(auth_session)
    await session.flush()
    return await _issue_tokens(session, auth_session, predecessor_hash=None)


async def rotate_refresh_token(session: AsyncSession, refresh_token: str) -> TokensSchema:
    """Issue a successor. `refresh_token` stays valid until one of its successors is used.

    The response can be lost, and a retry can overtake the first request, so the server cannot
    know which successor the phone holds before the phone presents it.
    """
    now = get_current_time()
    token_hash = hash_token(refresh_token)
    query = (
        select(AuthSession)
        .join(TokenPair)
        .where(TokenPair.refresh_token_hash == token_hash, AuthSession.expires_at > now)
    )
    await session.execute(query.with_for_update(of=AuthSession))
    # The transaction that held the lock may have revoked the token, so read it again.
    auth_session = await session.scalar(query)
    if auth_session is None:
        raise UnauthorizedError("refreshToken is unknown, expired or revoked")

    await session.execute(
        delete(TokenPair).where(
            TokenPair.auth_session_id == auth_session.id,
            TokenPair.refresh_token_hash != token_hash,
            TokenPair.predecessor_refresh_token_hash.is_distinct_from(token_hash),
        )
    )
    auth_session.expires_at = now + SESSION_IDLE_TIMEOUT
    return await _issue_tokens(session, auth_session, predecessor_hash=token_hash)


async def get_user_by_access_token(session: AsyncSession, access_token: str) -> User:
    user: User | None = await session.scalar(
        _SELECT_TOKEN_USER, {"token_hash": hash_token(access_token), "now": get_current_time()}
    )
    if user is None:
        raise UnauthorizedError("the access token is unknown, expired or revoked")
    return user


async def revoke_auth_session(session: AsyncSession, refresh_token: str) -> None:
    session_ids = select(TokenPair.auth_session_id).where(
        TokenPair.refresh_token_hash == hash_token(refresh_token)
    )
    await session.execute(delete(AuthSession).where(AuthSession.id.in_(session_ids)))


async def revoke_other_auth_sessions(session: AsyncSession, user: User, access_token: str) -> None:
    current_session_ids = select(TokenPair.auth_session_id).where(
        TokenPair.access_token_hash == hash_token(access_token)
    )
    await session.execute(
        delete(AuthSession).where(
            AuthSession.user_id == user.id, AuthSession.id.not_in(current_session_ids)
        )
    )


async def _issue_tokens(
    session: AsyncSession, auth_session: AuthSession, predecessor_hash: bytes | None
) -> TokensSchema:
    tokens = TokensSchema(
        access_token=secrets.token_urlsafe(32),
        refresh_token=secrets.token_urlsafe(32),
        user=UserSchema.model_validate(await session.get_one(User, auth_session.user_id)),
    )
    session.add(
        TokenPair(
            auth_session_id=auth_session.id,
            access_token_hash=hash_token(tokens.access_token),
            access_expires_at=get_current_time() + ACCESS_TOKEN_LIFETIME,
            refresh_token_hash=hash_token(tokens.refresh_token),
            predecessor_refresh_token_hash=predecessor_hash,
        )
    )
    return tokens


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()
