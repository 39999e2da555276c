"""Resolves the ids by which a payload or a record refers to other records."""

from collections.abc import Iterable
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Uuid, any_, literal, select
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


def match_ids(column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Unlike `in_`, this has one parameter, so that every length of `ids` shares a statement."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


async def load_rows(
    session: AsyncSession, model: type[Base], record_ids: Iterable[UUID | None]
) -> list[dict[str, object]]:
    """Load records as plain rows, sorted by id. A pull page has too many for ORM instances."""
    ids = [record_id for record_id in record_ids if record_id is not None]
    if not ids:
        return []
    table = model.__table__
    result = await session.execute(
        select(table).where(match_ids(table.c.id, ids)).order_by(table.c.id)
    )
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result]
