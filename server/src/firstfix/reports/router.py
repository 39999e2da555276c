from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from firstfix.auth.dependencies import AUTH_ERRORS, CurrentUser
from firstfix.database import DatabaseSession, SessionFactoryDependency
from firstfix.errors import NotFoundError, describe_errors
from firstfix.media.responses import build_download_response
from firstfix.media.storage import MediaStoreDependency
from firstfix.orders.access import get_visible_order
from firstfix.reports.errors import OrderNotSyncedError
from firstfix.reports.service import render_report

router = APIRouter(tags=["reports"])


@router.get(
    "/orders/{order_id}/report",
    response_class=StreamingResponse,
    responses=describe_errors(*AUTH_ERRORS, NotFoundError, OrderNotSyncedError),
)
async def download_report(
    order_id: UUID,
    session: DatabaseSession,
    session_factory: SessionFactoryDependency,
    media_store: MediaStoreDependency,
    user: CurrentUser,
) -> StreamingResponse:
    order = await get_visible_order(session, user, order_id)
    # Requests that hold one connection while they wait for a second could exhaust the pool.
    await session.commit()
    report = await render_report(session_factory, media_store, order.id)
    return await build_download_response(media_store, report)
