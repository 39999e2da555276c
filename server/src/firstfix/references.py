"""Checks of ids in a payload, so that a wrong one is a clear 422 and no constraint violation."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.database import Base
from firstfix.errors import InvalidRequestError

RecordT = TypeVar("RecordT", bound=Base)


class UnknownReferenceError(InvalidRequestError):
    code = "unknown_reference"


async def get_referenced_record(
    session: AsyncSession, model: type[RecordT], record_id: UUID, *, lock: bool = False
) -> RecordT:
    record = await session.get(
        model,
        record_id,
        with_for_update={"key_share": True} if lock else None,
        populate_existing=lock,
    )
    if record is None:
        raise UnknownReferenceError(f"{model.__name__} {record_id} does not exist")
    return record


async def check_reference(session: AsyncSession, model: type[Base], record_id: UUID | None) -> None:
    if record_id is not None:
        await get_referenced_record(session, model, record_id)
