import asyncio
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.database import SessionFactory
from firstfix.media.files import read_file_metadata
from firstfix.media.storage import MediaStore
from firstfix.orders.access import lock_order
from firstfix.orders.models import Attachment, AttachmentKind, WorkOrder
from firstfix.reports.data import ReportData
from firstfix.reports.errors import OrderNotSyncedError
from firstfix.reports.images import load_report_images
from firstfix.reports.models import Report
from firstfix.reports.queries import load_report_data
from firstfix.reports.redaction import build_archive_data, build_customer_data
from firstfix.reports.verification import generate_verification_code
from firstfix.reports.worker import render_pdf_in_worker
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity

# One report loads its records while another is laid out. The others wait without a connection.
_render_semaphore = asyncio.Semaphore(2)


async def render_report(
    session_factory: SessionFactory, media_store: MediaStore, order_id: UUID
) -> Attachment:
    """Return the customer's copy. The first call renders both copies, and other calls wait."""
    async with session_factory.begin() as session:
        if report := await _find_customer_copy(session, order_id):
            return report
    async with _render_semaphore, session_factory.begin() as session:
        order = await lock_order(session, order_id)
        if order.synced_at is None:
            raise OrderNotSyncedError(f"work order {order_id} has no accepted completion")
        report = await _find_customer_copy(session, order_id)
        return report or await _create_report(session, media_store, order)


async def _find_customer_copy(session: AsyncSession, order_id: UUID) -> Attachment | None:
    return await session.scalar(
        select(Attachment).filter_by(work_order_id=order_id, kind=AttachmentKind.REPORT)
    )


async def _create_report(
    session: AsyncSession, media_store: MediaStore, order: WorkOrder
) -> Attachment:
    data = await load_report_data(session, order, generate_verification_code())
    archive_data = build_archive_data(data)
    with TemporaryDirectory() as image_directory:
        images = await load_report_images(media_store, archive_data, Path(image_directory))
        customer_pdf = await render_pdf_in_worker(build_customer_data(data), images)
        archive_pdf = await render_pdf_in_worker(archive_data, images)

    customer_copy = await _save_customer_copy(session, media_store, data, BytesIO(customer_pdf))
    report = Report(
        verification_code=data.verification_code,
        customer_copy_id=customer_copy.id,
        # This is not a ContentKey, so the media endpoints can neither read nor write it.
        archive_copy_key=f"archive/{customer_copy.id}.pdf",
    )
    await media_store.save_file(report.archive_copy_key, BytesIO(archive_pdf))
    session.add(report)
    record_change(session, SyncEntity.WORK_ORDER, order.id)
    return customer_copy


async def _save_customer_copy(
    session: AsyncSession, media_store: MediaStore, data: ReportData, file: BytesIO
) -> Attachment:
    metadata = await asyncio.to_thread(read_file_metadata, file)
    await media_store.save_file(metadata.remote_key, file)
    attachment = Attachment(
        work_order_id=data.order.id,
        kind=AttachmentKind.REPORT,
        file_name=f"{data.order.number} {data.title.lower()}.pdf",
        mime=metadata.mime,
        size_bytes=metadata.size_bytes,
        sha256=metadata.sha256,
        remote_key=metadata.remote_key,
    )
    session.add(attachment)
    await session.flush()
    return attachment
