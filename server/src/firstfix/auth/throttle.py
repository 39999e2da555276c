"""Limits password attempts for each account."""

import math
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.errors import TooManyAttemptsError
from firstfix.auth.models import LoginThrottle
from firstfix.clock import get_current_time

THROTTLE_WINDOW = timedelta(minutes=15)
# The lower limit for one address keeps a single attacker from locking the owner out.
MAX_ATTEMPTS_PER_ADDRESS = 10
MAX_ATTEMPTS_PER_ACCOUNT = 50


async def count_password_attempt(
    session: AsyncSession, account_key: str, client_address: str
) -> None:
    """Count an attempt before the password is verified, so that parallel attempts all count.

    Commits, because the count must outlive the rollback of a request with a wrong password.
    """
    await _delete_expired_throttles(session)
    now = get_current_time()
    for key, max_attempt_count in _get_limits_by_key(account_key, client_address).items():
        result = await session.execute(
            insert(LoginThrottle)
            .values(key=key, attempt_count=1, expires_at=now + THROTTLE_WINDOW)
            .on_conflict_do_update(
                index_elements=[LoginThrottle.key],
                set_={"attempt_count": LoginThrottle.attempt_count + 1},
            )
            .returning(LoginThrottle.attempt_count, LoginThrottle.expires_at)
        )
        attempt_count, expires_at = result.one()
        await session.commit()
        if attempt_count > max_attempt_count:
            raise TooManyAttemptsError(math.ceil((expires_at - now).total_seconds()))


async def clear_password_attempts(
    session: AsyncSession, account_key: str, client_address: str
) -> None:
    keys = list(_get_limits_by_key(account_key, client_address))
    await session.execute(delete(LoginThrottle).where(LoginThrottle.key.in_(keys)))


async def clear_account_attempts(session: AsyncSession, account_key: str) -> None:
    """From every client address."""
    has_account_key = LoginThrottle.key.endswith(f" {account_key}", autoescape=True)
    await session.execute(delete(LoginThrottle).where(has_account_key))


def _get_limits_by_key(account_key: str, client_address: str) -> dict[str, int]:
    return {
        f"address {client_address} {account_key}": MAX_ATTEMPTS_PER_ADDRESS,
        f"account {account_key}": MAX_ATTEMPTS_PER_ACCOUNT,
    }


async def _delete_expired_throttles(session: AsyncSession) -> None:
    expired_keys = (
        select(LoginThrottle.key)
        .where(LoginThrottle.expires_at <= get_current_time())
        .with_for_update(skip_locked=True)
    )
    await session.execute(delete(LoginThrottle).where(LoginThrottle.key.in_(expired_keys)))
    await session.commit()
