import asyncio
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.database import SessionFactory
from firstfix.media.files import read_file_metadata
from firstfix.media.storage import MediaStore
from firstfix.orders.access import lock_order
from firstfix.orders.models import Attachment, AttachmentKind, WorkOrder
from firstfix.reports.data import load_report_data
from firstfix.reports.errors import OrderNotSyncedError
from firstfix.reports.images import load_report_images
from firstfix.reports.models import INSTALLER_PROFILE_ID, InstallerProfile
from firstfix.reports.pdf.document import render_pdf
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity


async def save_installer_profile(
    session: AsyncSession, company_name: str, time_zone: ZoneInfo
) -> None:
    await session.merge(
        InstallerProfile(
            id=INSTALLER_PROFILE_ID, company_name=company_name, time_zone=time_zone.key
        )
    )


async def render_report(
    session_factory: SessionFactory, media_store: MediaStore, order_id: UUID
) -> Attachment:
    """Return the order's report. The first call renders it, and concurrent calls wait for it."""
    async with session_factory.begin() as session:
        order = await lock_order(session, order_id)
        if order.synced_at is None:
            raise OrderNotSyncedError(f"work order {order_id} has no accepted completion")
        report = await session.scalar(
            select(Attachment).where(
                Attachment.work_order_id == order_id, Attachment.kind == AttachmentKind.REPORT
            )
        )
        return report or await _create_report(session, media_store, order)


def format_verification_code(report_id: UUID) -> str:
    """Return the first 48 random bits of `report_id`, so that a code finds its attachment."""
    digits = report_id.hex.upper()
    return f"{digits[:4]}-{digits[4:8]}-{digits[8:12]}"


async def _create_report(
    session: AsyncSession, media_store: MediaStore, order: WorkOrder
) -> Attachment:
    report_id = uuid4()
    data = await load_report_data(session, order, format_verification_code(report_id))
    with TemporaryDirectory() as image_directory:
        images = await load_report_images(media_store, data, Path(image_directory))
        file = BytesIO(await asyncio.to_thread(render_pdf, data, images))
    metadata = await asyncio.to_thread(read_file_metadata, file)
    await media_store.save_file(metadata.remote_key, file)

    report = Attachment(
        id=report_id,
        work_order_id=order.id,
        kind=AttachmentKind.REPORT,
        file_name=f"{order.number} installation certificate.pdf",
        mime=metadata.mime,
        size_bytes=metadata.size_bytes,
        sha256=metadata.sha256,
        remote_key=metadata.remote_key,
    )
    session.add(report)
    record_change(session, SyncEntity.WORK_ORDER, order.id)
    return report
