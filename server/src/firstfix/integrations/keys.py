"""API keys. Only their SHA-256 hashes are stored."""

import secrets
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.tokens import hash_token
from firstfix.clock import get_current_time
from firstfix.companies.models import Company
from firstfix.devices.models import Device
from firstfix.errors import UnauthorizedError
from firstfix.integrations.models import IntegrationKey
from firstfix.integrations.schemas import IntegrationKeyPayload
from firstfix.references import check_reference, get_referenced_record

TOKEN_PREFIX = "ffk_"  # noqa: S105 - it lets people and secret scanners recognise a key


async def create_key(
    session: AsyncSession, payload: IntegrationKeyPayload
) -> tuple[IntegrationKey, str]:
    """Return the key and its token, which cannot be read again."""
    await check_reference(session, Company, payload.company_id)
    token = TOKEN_PREFIX + secrets.token_urlsafe(32)
    key = IntegrationKey(token_hash=hash_token(token), **payload.model_dump())
    session.add(key)
    await session.flush()
    return key, token


async def revoke_key(session: AsyncSession, key_id: UUID) -> None:
    key = await get_referenced_record(session, IntegrationKey, key_id)
    key.revoked_at = key.revoked_at or get_current_time()


async def authenticate_key(session: AsyncSession, token: str) -> IntegrationKey:
    key = await session.scalar(
        select(IntegrationKey).filter_by(token_hash=hash_token(token), revoked_at=None)
    )
    if key is None:
        raise UnauthorizedError("the integration key is unknown or revoked")
    return key


def select_reachable_devices(key: IntegrationKey) -> Select[Device]:
    """Every query of the integration API on devices starts here."""
    query = select(Device)
    return query if key.company_id is None else query.filter_by(company_id=key.company_id)
