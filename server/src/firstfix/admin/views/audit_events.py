from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Request
from pydantic import BaseModel, Field
from sqladmin.pagination import Pagination
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.admin.history import describe_events
from firstfix.admin.pages import parse_query
from firstfix.admin.pagination import SortOrder, list_ids, load_rows_by_id
from firstfix.admin.views.base import ListView
from firstfix.audit.models import AuditEvent
from firstfix.schemas import ShortText

EventId = Annotated[int, Field(ge=0, lt=2**63)]


class AuditFilter(BaseModel):
    table_name: ShortText | None = None
    record_id: ShortText | None = None
    work_order_id: UUID | None = None
    actor_id: UUID | None = None


class AuditCursor(BaseModel):
    """The trail is paged by id, since an offset would skip millions of index entries."""

    before_id: EventId | None = None
    after_id: EventId | None = None


@dataclass
class AuditPage(Pagination):
    has_newer: bool = False
    has_older: bool = False


class AuditEventView(ListView, model=AuditEvent):
    name = "Change"
    list_template = "lists/audit_events.html"
    sort_order = SortOrder([AuditEvent.id], is_descending=True)

    def list_query(self, request: Request) -> Select[AuditEvent]:
        return select(AuditEvent).filter_by(
            **parse_query(request, AuditFilter).model_dump(exclude_none=True)
        )

    async def load_page(self, session: AsyncSession, request: Request) -> AuditPage:
        cursor = parse_query(request, AuditCursor)
        query = self.list_query(request)
        if cursor.before_id is not None:
            query = query.where(AuditEvent.id < cursor.before_id)
        if is_reversed := cursor.after_id is not None:
            query = query.where(AuditEvent.id > cursor.after_id)
        # For whole rows, PostgreSQL would scan the primary key instead of a filter's own index.
        id_query = self.sort_order.sort_query(query, is_reversed=is_reversed)
        ids = await list_ids(session, id_query.limit(self.page_size + 1))
        has_more = len(ids) > self.page_size
        events = await load_rows_by_id(
            session, self.sort_order.sort_query(query), ids[: self.page_size]
        )
        return AuditPage(
            await describe_events(session, events),
            page=1,
            page_size=self.page_size,
            count=len(events),
            has_newer=has_more if is_reversed else cursor.before_id is not None,
            has_older=has_more or is_reversed,
        )
