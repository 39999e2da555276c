"""Keeps the id of a duplicate valid, for items that were queued before the phone remapped it."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.sync.models import IdAlias
from firstfix.sync.push_schemas import PushItem

_REFERENCE_FIELD_NAMES = {"vehicle_id", "previous_vehicle_id", "device_id"}


async def save_alias(session: AsyncSession, user: User, pushed_id: UUID, record_id: UUID) -> None:
    if pushed_id != record_id:
        await session.merge(IdAlias(user_id=user.id, alias_id=pushed_id, canonical_id=record_id))


async def resolve_aliases(session: AsyncSession, user: User, item: PushItem) -> None:
    """Replace each alias in the item's payload with its canonical id."""
    for field_name, value in item.payload:
        if field_name in _REFERENCE_FIELD_NAMES and value is not None:
            canonical_id = await session.scalar(
                select(IdAlias.canonical_id).filter_by(user_id=user.id, alias_id=value)
            )
            setattr(item.payload, field_name, canonical_id or value)
