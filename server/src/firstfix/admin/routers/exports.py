"""Each export takes the query parameters of the order list."""

from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request
from fastapi.responses import StreamingResponse

from firstfix.admin.context import AdminDatabaseSession, CurrentAdmin
from firstfix.admin.pages import parse_query
from firstfix.exports.archive import stream_archive
from firstfix.exports.queries import list_order_ids, read_order_batches
from firstfix.exports.workbook import XLSX_MIME, stream_workbook
from firstfix.media.responses import build_download_headers
from firstfix.orders.filters import OrderFilter, select_filtered_orders

router = APIRouter(prefix="/exports")


async def _list_filtered_ids(
    request: Request, session: AdminDatabaseSession, admin: CurrentAdmin
) -> Sequence[UUID]:
    order_filter = parse_query(request, OrderFilter)
    return await list_order_ids(session, select_filtered_orders(order_filter, admin.time_zone))


FilteredOrderIds = Annotated[Sequence[UUID], Depends(_list_filtered_ids)]


@router.get("/orders.xlsx")
async def export_workbook(admin: CurrentAdmin, order_ids: FilteredOrderIds) -> StreamingResponse:
    return StreamingResponse(
        stream_workbook(read_order_batches(admin.session_factory, order_ids), admin.time_zone),
        media_type=XLSX_MIME,
        headers=build_download_headers(f"Orders {admin.today}.xlsx"),
    )


@router.get("/orders.zip")
async def export_archive(admin: CurrentAdmin, order_ids: FilteredOrderIds) -> StreamingResponse:
    return StreamingResponse(
        stream_archive(admin.session_factory, admin.media_store, order_ids),
        media_type="application/zip",
        headers=build_download_headers(f"Order archive {admin.today}.zip"),
    )
