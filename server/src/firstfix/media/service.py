import asyncio
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.documents.models import LibraryDocument
from firstfix.errors import NotFoundError
from firstfix.media.errors import ChecksumMismatchError
from firstfix.media.files import FileMetadata, check_file_limits, read_file_metadata
from firstfix.media.storage import MediaStore
from firstfix.mountings.service import select_visible_photo_keys
from firstfix.orders.access import lock_order, select_visible_order_ids, select_writable_order_ids
from firstfix.orders.models import Attachment
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity


async def get_writable_attachment(
    session: AsyncSession, user: User, attachment_id: UUID
) -> Attachment:
    attachment = await session.scalar(
        select(Attachment).where(
            Attachment.id == attachment_id,
            Attachment.work_order_id.in_(select_writable_order_ids(user)),
        )
    )
    if attachment is None:
        raise NotFoundError(f"attachment {attachment_id} not found")
    return attachment


async def store_attachment_file(
    session: AsyncSession, media_store: MediaStore, attachment: Attachment, file: BinaryIO
) -> str:
    """Return the file's key, which is the same for a repeat. `session` is used only at the end."""
    metadata = await asyncio.to_thread(read_file_metadata, file)
    check_file_limits(metadata, attachment.kind)
    if metadata.sha256 != attachment.sha256:
        raise ChecksumMismatchError(
            f"file sha256 {metadata.sha256} differs from attachment sha256 {attachment.sha256}"
        )

    await media_store.save_file(metadata.remote_key, file)
    await _record_upload(session, attachment, metadata)
    return metadata.remote_key


async def get_visible_file_record(
    session: AsyncSession, user: User, key: str
) -> Attachment | LibraryDocument:
    record: Attachment | LibraryDocument | None = await session.scalar(
        select(Attachment)
        .where(Attachment.remote_key == key)
        .where(Attachment.work_order_id.in_(select_visible_order_ids(user)))
        .limit(1)
    )
    if record is None and not user.is_self_installer:
        record = await session.scalar(select(LibraryDocument).filter_by(remote_key=key))
        record = record or await session.scalar(
            select(Attachment)
            .filter_by(remote_key=key)
            .where(Attachment.remote_key.in_(select_visible_photo_keys(user)))
            .limit(1)
        )
    if record is None:
        raise NotFoundError(f"media key {key} not found")
    return record


async def _record_upload(
    session: AsyncSession, attachment: Attachment, metadata: FileMetadata
) -> None:
    # The lock is taken after the slow write to the store, so the row may have changed meanwhile.
    await lock_order(session, attachment.work_order_id)
    updated_id = await session.scalar(
        update(Attachment)
        .where(Attachment.id == attachment.id, Attachment.sha256 == metadata.sha256)
        .values(remote_key=metadata.remote_key, mime=metadata.mime, size_bytes=metadata.size_bytes)
        .returning(Attachment.id)
    )
    if updated_id is None:
        raise NotFoundError(f"attachment {attachment.id} was deleted or replaced during its upload")
    record_change(session, SyncEntity.WORK_ORDER, attachment.work_order_id)
