"""The children of an unfinished order that an AdminUser adds or deletes."""

import asyncio
from pathlib import PurePath
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.devices.links import revert_link
from firstfix.devices.models import Device, DeviceLink
from firstfix.documents.models import LibraryDocument
from firstfix.documents.schemas import MAX_TITLE_LENGTH
from firstfix.errors import ForbiddenError
from firstfix.media.files import FileMetadata, check_file_limits, read_file_metadata
from firstfix.media.storage import MediaStore
from firstfix.orders.children import add_tombstone, get_child
from firstfix.orders.evidence import check_attachment_count
from firstfix.orders.models import DOCUMENT_KINDS, Attachment, AttachmentKind, NoteKind, OrderNote
from firstfix.orders.service import lock_unfinished_order
from firstfix.references import check_reference, get_referenced_record
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity, TombstoneEntity


async def attach_document(
    session: AsyncSession, media_store: MediaStore, order_id: UUID, file: BinaryIO, file_name: str
) -> None:
    metadata = await asyncio.to_thread(read_file_metadata, file)
    check_file_limits(metadata, AttachmentKind.DOCUMENT)
    await media_store.save_file(metadata.remote_key, file)
    # A phone selects the viewer by the extension, so it has to match the content.
    file_name = f"{PurePath(file_name).stem[:MAX_TITLE_LENGTH]}.{metadata.extension}"
    attachment = Attachment(kind=AttachmentKind.DOCUMENT, file_name=file_name)
    await _add_attachment(session, order_id, attachment, metadata)


async def attach_manual(session: AsyncSession, order_id: UUID, document_id: UUID) -> None:
    document = await get_referenced_record(session, LibraryDocument, document_id)
    attachment = Attachment(
        kind=AttachmentKind.MANUAL, file_name=document.file_name, library_document_id=document.id
    )
    await _add_attachment(session, order_id, attachment, document)


async def copy_documents(session: AsyncSession, source_order_id: UUID, order_id: UUID) -> None:
    documents = await session.scalars(
        select(Attachment).where(
            Attachment.work_order_id == source_order_id,
            Attachment.kind.in_(DOCUMENT_KINDS),
            Attachment.remote_key.is_not(None),
        )
    )
    for source in documents.all():
        attachment = Attachment(
            kind=source.kind,
            file_name=source.file_name,
            library_document_id=source.library_document_id,
        )
        await _add_attachment(session, order_id, attachment, source)


async def remove_document(session: AsyncSession, order_id: UUID, attachment_id: UUID) -> None:
    order = await lock_unfinished_order(session, order_id)
    attachment = await get_child(session, order, Attachment, attachment_id)
    if attachment is None:
        return
    if attachment.created_by_id is not None:
        raise ForbiddenError(f"attachment {attachment.id} was added by an app user")
    await session.delete(attachment)
    await add_tombstone(session, order, TombstoneEntity.ATTACHMENT, attachment.id)
    record_change(session, SyncEntity.WORK_ORDER, order.id)


async def unlink_device(session: AsyncSession, order_id: UUID, link_id: UUID) -> None:
    """For a cancelled order, which is read-only on the phone."""
    order = await lock_unfinished_order(session, order_id)
    if order.cancelled_at is None:
        raise ForbiddenError(f"work order {order.number} is not cancelled")
    if link := await get_child(session, order, DeviceLink, link_id):
        await revert_link(session, link)
        await add_tombstone(session, order, TombstoneEntity.DEVICE_LINK, link_id)
        record_change(session, SyncEntity.WORK_ORDER, order.id)


async def add_firmware_override(
    session: AsyncSession, order_id: UUID, device_id: UUID, reason: str
) -> None:
    order = await lock_unfinished_order(session, order_id)
    await check_reference(session, Device, device_id)
    session.add(
        OrderNote(
            work_order_id=order.id,
            kind=NoteKind.FIRMWARE_OVERRIDE,
            device_id=device_id,
            text=reason,
        )
    )
    record_change(session, SyncEntity.WORK_ORDER, order.id)


async def _add_attachment(
    session: AsyncSession,
    order_id: UUID,
    attachment: Attachment,
    stored_file: FileMetadata | LibraryDocument | Attachment,
) -> None:
    order = await lock_unfinished_order(session, order_id)
    await check_attachment_count(session, order)
    attachment.work_order_id = order.id
    attachment.mime = stored_file.mime
    attachment.size_bytes = stored_file.size_bytes
    attachment.sha256 = stored_file.sha256
    attachment.remote_key = stored_file.remote_key
    session.add(attachment)
    record_change(session, SyncEntity.WORK_ORDER, order.id)
