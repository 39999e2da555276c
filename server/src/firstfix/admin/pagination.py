"""Reads a page of a list. It skips and counts rows by id, which an index can supply alone."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any, TypeVar

from sqladmin.pagination import Pagination
from sqlalchemy import Select, asc, desc, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

RecordT = TypeVar("RecordT")

LOOKAHEAD_ROW_COUNT = 1000
# Keeps the offset within a PostgreSQL integer.
MAX_PAGE_NUMBER = 10_000_000


@dataclass(frozen=True)
class SortOrder:
    """`columns` must be unique together, or a row could be on two pages or on none."""

    columns: Sequence[QueryableAttribute[Any]]
    is_descending: bool = False

    def sort_query(self, query: Select[RecordT], *, is_reversed: bool = False) -> Select[RecordT]:
        direction = asc if self.is_descending == is_reversed else desc
        return query.order_by(*map(direction, self.columns))


@dataclass
class ListPage(Pagination):
    is_count_exact: bool = True


async def load_list_page(
    session: AsyncSession,
    query: Select[Any],
    sort_order: SortOrder,
    page_number: int,
    page_size: int,
) -> ListPage:
    """Count the rows, and skip to the page from the nearer end of the list."""
    # Pagination clamps its page number, and sqladmin redirects to that page.
    page = ListPage([], page_number, page_size, await count_rows(session, query))
    preceding_count = (page.page - 1) * page_size
    limit = min(page_size, page.count - preceding_count)
    following_count = page.count - preceding_count - limit
    page_query = (
        sort_order.sort_query(query, is_reversed=following_count < preceding_count)
        .offset(min(preceding_count, following_count))
        .limit(limit)
    )
    page.rows = await load_rows_by_id(
        session, sort_order.sort_query(query), await list_ids(session, page_query)
    )
    return page


async def load_search_page(
    session: AsyncSession,
    sorted_query: Select[Any],
    select_matches: Callable[[int], Select[Any]],
    page_number: int,
    page_size: int,
) -> ListPage:
    """`select_matches(row_count)` narrows `sorted_query` to at least that many first matches."""
    page_number = min(max(page_number, 1), MAX_PAGE_NUMBER)
    offset, limit = (page_number - 1) * page_size, LOOKAHEAD_ROW_COUNT + 1
    match_query = select_matches(offset + limit)
    ids = await list_ids(session, match_query.offset(offset).limit(limit))

    row_count = offset + min(len(ids), LOOKAHEAD_ROW_COUNT)
    # sqladmin redirects from a page past the end to the last one.
    if offset > 0 and not ids:
        row_count = await count_rows(session, match_query)
    rows = await load_rows_by_id(session, sorted_query, ids[:page_size])
    return ListPage(rows, page_number, page_size, row_count, is_count_exact=len(ids) < limit)


async def count_rows(session: AsyncSession, query: Select[Any]) -> int:
    rows = _select_ids(query).order_by(None).subquery()
    return (await session.execute(select(func.count()).select_from(rows))).scalar_one()


async def list_ids(session: AsyncSession, query: Select[Any]) -> Sequence[object]:
    return (await session.scalars(_select_ids(query))).all()


async def load_rows_by_id(
    session: AsyncSession, query: Select[RecordT], ids: Sequence[object]
) -> list[RecordT]:
    return list(await session.scalars(query.where(query.selected_columns.id.in_(ids))))


def _select_ids(query: Select[Any]) -> Select[object]:
    return query.with_only_columns(query.selected_columns.id)
