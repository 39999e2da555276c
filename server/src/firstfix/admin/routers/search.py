from http import HTTPStatus

from fastapi import APIRouter, Request, Response
from fastapi.responses import RedirectResponse

from firstfix.admin.context import AdminDatabaseSession, CurrentAdmin
from firstfix.admin.order_queries import NEWEST_FIRST, select_listed_orders
from firstfix.admin.pages import render_page
from firstfix.admin.pagination import list_ids, load_rows_by_id
from firstfix.admin.views.devices import filter_devices, select_listed_devices
from firstfix.orders.filters import OrderFilter, filter_orders_by_text
from firstfix.schemas import ShortText

MAX_RESULT_COUNT = 10

router = APIRouter()


@router.get("/search")
async def show_search_results(
    request: Request, session: AdminDatabaseSession, admin: CurrentAdmin, search: ShortText = ""
) -> Response:
    if not search.strip():
        return RedirectResponse("/admin/work-order/list", HTTPStatus.SEE_OTHER)
    order_query = NEWEST_FIRST.sort_query(select_listed_orders(OrderFilter(), admin.time_zone))
    match_query = filter_orders_by_text(order_query, search, MAX_RESULT_COUNT)
    order_ids = await list_ids(session, match_query.limit(MAX_RESULT_COUNT))
    device_query = filter_devices(select_listed_devices(), search)
    devices = await session.scalars(device_query.limit(MAX_RESULT_COUNT))
    return await render_page(
        request,
        "search.html",
        search=search,
        orders=await load_rows_by_id(session, order_query, order_ids),
        devices=devices.all(),
        max_result_count=MAX_RESULT_COUNT,
    )
