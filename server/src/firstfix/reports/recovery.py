"""Renders the reports that a killed process or an outage of the media store left missing."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import exists, select

from firstfix.clock import get_current_time
from firstfix.database import SessionFactory
from firstfix.media.storage import MediaStore
from firstfix.orders.models import Attachment, AttachmentKind, WorkOrder
from firstfix.reports.errors import OrderNotSyncedError
from firstfix.reports.service import render_report

# An older order's report is rendered when somebody opens it.
RETRY_PERIOD = timedelta(hours=24)

logger = structlog.get_logger()


async def render_missing_reports(session_factory: SessionFactory, media_store: MediaStore) -> None:
    has_report = exists().where(
        Attachment.work_order_id == WorkOrder.id, Attachment.kind == AttachmentKind.REPORT
    )
    is_recent = WorkOrder.synced_at > get_current_time() - RETRY_PERIOD
    async with session_factory() as session:
        order_ids = (
            await session.scalars(select(WorkOrder.id).where(is_recent, ~has_report))
        ).all()
    for order_id in order_ids:
        await try_render_report(session_factory, media_store, order_id)


async def try_render_report(
    session_factory: SessionFactory, media_store: MediaStore, order_id: UUID
) -> None:
    """A failure is logged, and `render_missing_reports` retries it."""
    try:
        await render_report(session_factory, media_store, order_id)
    except OrderNotSyncedError:
        # A former assignee's failed visit is acknowledged, but leaves the order unfinished.
        return
    except Exception:
        logger.exception("report_failed", order_id=str(order_id))
