from dataclasses import replace
from typing import Any
from uuid import UUID

from fastapi import Request
from pydantic import BaseModel
from sqlalchemy import Select, select

from firstfix.admin.history import describe_events
from firstfix.admin.pages import parse_query
from firstfix.admin.pagination import ListPage
from firstfix.admin.views.base import ListView
from firstfix.audit.models import AuditEvent
from firstfix.schemas import ShortText


class AuditFilter(BaseModel):
    table_name: ShortText | None = None
    record_id: ShortText | None = None
    work_order_id: UUID | None = None
    actor_id: UUID | None = None


class AuditEventView(ListView, model=AuditEvent):
    name = "Change"
    list_template = "lists/audit_events.html"
    column_default_sort = ("id", True)
    shows_exact_total = False

    def list_query(self, request: Request) -> Select[Any]:
        return select(AuditEvent).filter_by(
            **parse_query(request, AuditFilter).model_dump(exclude_none=True)
        )

    async def list(self, request: Request) -> ListPage:
        pagination = await super().list(request)
        async with self.session_maker() as session:
            return replace(pagination, rows=await describe_events(session, pagination.rows))
