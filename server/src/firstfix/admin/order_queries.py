from zoneinfo import ZoneInfo

from sqlalchemy import Select
from sqlalchemy.orm import joinedload, selectinload

from firstfix.admin.pagination import SortOrder
from firstfix.orders.filters import OrderFilter, select_filtered_orders
from firstfix.orders.models import WorkOrder
from firstfix.templates.models import GuideTemplate

NEWEST_FIRST = SortOrder([WorkOrder.listed_at, WorkOrder.number], is_descending=True)


def select_listed_orders(order_filter: OrderFilter, time_zone: ZoneInfo) -> Select[WorkOrder]:
    """Select orders with the references that a row of an order table shows."""
    return select_filtered_orders(order_filter, time_zone).options(
        joinedload(WorkOrder.vehicle),
        joinedload(WorkOrder.company),
        joinedload(WorkOrder.assignee),
        joinedload(WorkOrder.template).load_only(GuideTemplate.name),
        selectinload(WorkOrder.review_flags),
    )
