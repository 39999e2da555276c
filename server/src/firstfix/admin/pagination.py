"""Reads a page of a list. It skips and counts rows by id, which an index can supply alone."""

from dataclasses import dataclass
from typing import Any

from sqladmin.pagination import Pagination
from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

LOOKAHEAD_ROW_COUNT = 1000
# Keeps the offset within a PostgreSQL integer.
MAX_PAGE_NUMBER = 10_000_000


@dataclass
class ListPage(Pagination):
    is_count_exact: bool = True


async def load_list_page(
    session: AsyncSession,
    row_query: Select[Any],
    match_query: Select[Any],
    page_number: int,
    page_size: int,
    *,
    needs_exact_count: bool,
) -> ListPage:
    """`match_query` is the sorted `row_query` plus the search condition, which runs only once."""
    id_column = row_query.selected_columns.id
    id_query = match_query.with_only_columns(id_column)
    page_number = min(max(page_number, 1), MAX_PAGE_NUMBER)
    offset = (page_number - 1) * page_size
    ids = (await session.scalars(id_query.offset(offset).limit(LOOKAHEAD_ROW_COUNT + 1))).all()

    row_count = offset + min(len(ids), LOOKAHEAD_ROW_COUNT)
    is_count_exact = len(ids) <= LOOKAHEAD_ROW_COUNT
    # sqladmin redirects from such a page to the last one.
    is_past_end = offset > 0 and not ids
    if is_past_end or (needs_exact_count and not is_count_exact):
        count_query = select(func.count()).select_from(id_query.order_by(None).subquery())
        row_count, is_count_exact = (await session.execute(count_query)).scalar_one(), True

    rows = await session.scalars(row_query.where(id_column.in_(ids[:page_size])))
    return ListPage(list(rows), page_number, page_size, row_count, is_count_exact=is_count_exact)
