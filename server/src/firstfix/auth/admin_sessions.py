"""Back-office sessions. Only the SHA-256 hash of a session's token is stored."""

import secrets
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import AdminSession, AdminUser
from firstfix.auth.tokens import hash_token
from firstfix.clock import get_current_time

ADMIN_SESSION_LIFETIME = timedelta(hours=12)


async def start_admin_session(session: AsyncSession, admin_user: AdminUser) -> str:
    now = get_current_time()
    await session.execute(
        delete(AdminSession).where(
            AdminSession.admin_user_id == admin_user.id, AdminSession.expires_at <= now
        )
    )
    token = secrets.token_urlsafe(32)
    session.add(
        AdminSession(
            token_hash=hash_token(token),
            admin_user_id=admin_user.id,
            expires_at=now + ADMIN_SESSION_LIFETIME,
        )
    )
    return token


async def find_admin_user(session: AsyncSession, token: str) -> AdminUser | None:
    return await session.scalar(
        select(AdminUser)
        .join(AdminSession)
        .where(
            AdminSession.token_hash == hash_token(token),
            AdminSession.expires_at > get_current_time(),
            AdminUser.is_active,
        )
    )


async def revoke_admin_session(session: AsyncSession, token: str) -> None:
    await session.execute(delete(AdminSession).filter_by(token_hash=hash_token(token)))
