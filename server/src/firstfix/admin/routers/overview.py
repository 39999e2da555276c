from collections import Counter, defaultdict

from fastapi import APIRouter, Request, Response
from sqlalchemy import Select, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.admin.context import AdminDatabaseSession, CurrentAdmin
from firstfix.admin.order_queries import NEWEST_FIRST, select_listed_orders
from firstfix.admin.pages import render_page
from firstfix.admin.pagination import count_rows, list_ids, load_rows_by_id
from firstfix.auth.models import User
from firstfix.companies.models import Company
from firstfix.devices.models import Device
from firstfix.orders.filters import OrderFilter
from firstfix.orders.models import OrderStatus, WorkOrder
from firstfix.reports.models import InstallerProfile

MAX_LISTED_ORDER_COUNT = 10

router = APIRouter()


@router.get("/")
async def show_overview(
    request: Request, session: AdminDatabaseSession, admin: CurrentAdmin
) -> Response:
    today_filter = OrderFilter(first_date=admin.today, last_date=admin.today)
    today_query = select_listed_orders(today_filter, admin.time_zone)
    review_query = select_listed_orders(OrderFilter(needs_review=True), admin.time_zone)
    overdue_query = select_listed_orders(OrderFilter(is_overdue=True), admin.time_zone)
    today_orders = await _load_first_orders(
        session, today_query.order_by(WorkOrder.completed_at.is_not(None), WorkOrder.listed_at)
    )
    review_orders = await _load_first_orders(session, NEWEST_FIRST.sort_query(review_query))
    counts_by_assignee = await _count_by_assignee(session, today_query)
    return await render_page(
        request,
        "overview.html",
        today=admin.today,
        today_orders=today_orders,
        counts_by_assignee=counts_by_assignee,
        counts_by_status=sum(counts_by_assignee.values(), Counter()),
        review_orders=review_orders,
        review_count=await count_rows(session, review_query),
        overdue_count=await count_rows(session, overdue_query),
        setup=await _load_setup_progress(session),
    )


async def _load_first_orders(session: AsyncSession, query: Select[WorkOrder]) -> list[WorkOrder]:
    order_ids = await list_ids(session, query.limit(MAX_LISTED_ORDER_COUNT))
    return await load_rows_by_id(session, query, order_ids)


async def _count_by_assignee(
    session: AsyncSession, query: Select[WorkOrder]
) -> dict[User, Counter[OrderStatus]]:
    orders = query.subquery()
    rows = await session.execute(
        select(User, orders.c.status, func.count())
        .join(orders, orders.c.assignee_id == User.id)
        .group_by(User.id, orders.c.status)
        .order_by(User.display_name)
    )
    counts_by_assignee: dict[User, Counter[OrderStatus]] = defaultdict(Counter)
    for assignee, status, order_count in rows:
        counts_by_assignee[assignee][status] = order_count
    return counts_by_assignee


async def _load_setup_progress(session: AsyncSession) -> dict[str, bool]:
    """Tell, by table name, whether the records that a new company starts with exist."""
    models = (InstallerProfile, User, Company, Device, WorkOrder)
    result = await session.execute(
        select(*(exists().select_from(model).label(model.__tablename__) for model in models))
    )
    return result.one()._asdict()
