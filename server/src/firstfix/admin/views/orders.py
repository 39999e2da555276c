from typing import Any

from fastapi import Request
from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession
from wtforms import Field

from firstfix.admin.context import get_admin_context
from firstfix.admin.order_queries import NEWEST_FIRST, select_listed_orders
from firstfix.admin.pages import parse_query
from firstfix.admin.views import fields
from firstfix.admin.views.base import FormValues, FormView
from firstfix.admin.views.order_form import (
    build_order_fields,
    read_order_values,
    save_order_form,
    select_assignee_names,
)
from firstfix.orders.errors import OrderCompletedError
from firstfix.orders.filters import OrderFilter, filter_orders_by_text
from firstfix.orders.models import WorkOrder


class OrderView(FormView[WorkOrder], model=WorkOrder):
    name = "Order"
    list_template = "lists/orders.html"
    sort_order = NEWEST_FIRST
    create_template = edit_template = "orders/form.html"
    form_create_rules = form_edit_rules = (
        *("company_id", "carrier_id", "plate", "vin", "make", "model", "template_slug"),
        *("assignee_id", "scheduled_at", "site_address", "instructions", "external_ref"),
    )

    def list_query(self, request: Request) -> Select[Any]:
        order_filter = parse_query(request, OrderFilter).model_copy(update={"search": ""})
        return select_listed_orders(order_filter, get_admin_context(request).time_zone)

    def select_matches(self, query: Select[Any], search_text: str, row_count: int) -> Select[Any]:
        return filter_orders_by_text(query, search_text, row_count)

    def get_record_url(self, record: WorkOrder) -> str:
        return f"/admin/orders/{record.id}"

    async def list_context(self, _request: Request) -> dict[str, Any]:
        async with self.session_maker() as session:
            return {
                "assignees": await fields.load_choices(session, select_assignee_names()),
                "companies": await fields.load_choices(session, fields.select_company_names()),
            }

    async def build_fields(self, session: AsyncSession) -> dict[str, Field]:
        return await build_order_fields(session)

    async def read_values(self, session: AsyncSession, record: WorkOrder) -> FormValues:
        if record.is_completed or record.cancelled_at:
            raise OrderCompletedError(f"work order {record.id} has status {record.status}")
        return await read_order_values(session, record)

    async def create_record(
        self, _request: Request, session: AsyncSession, values: FormValues
    ) -> WorkOrder:
        return await save_order_form(session, values, None)

    async def update_record(
        self, _request: Request, session: AsyncSession, record: WorkOrder, values: FormValues
    ) -> None:
        await save_order_form(session, values, record)
