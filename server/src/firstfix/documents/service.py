import asyncio
from pathlib import PurePosixPath
from typing import BinaryIO

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.database import set_columns
from firstfix.documents.models import LibraryDocument
from firstfix.documents.schemas import LibraryDocumentPayload
from firstfix.media.files import check_file_limits, read_file_metadata
from firstfix.media.storage import MediaStore
from firstfix.orders.models import AttachmentKind
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity


async def save_library_document(
    session: AsyncSession, media_store: MediaStore, file: BinaryIO, payload: LibraryDocumentPayload
) -> LibraryDocument:
    """Add a manual, or update the title and device models of one with the same content."""
    metadata = await asyncio.to_thread(read_file_metadata, file)
    check_file_limits(metadata, AttachmentKind.MANUAL)
    await media_store.save_file(metadata.remote_key, file)

    existing_document = await session.scalar(
        select(LibraryDocument).where(LibraryDocument.remote_key == metadata.remote_key)
    )
    document = existing_document or LibraryDocument(
        mime=metadata.mime,
        size_bytes=metadata.size_bytes,
        sha256=metadata.sha256,
        remote_key=metadata.remote_key,
    )
    session.add(document)
    await update_library_document(session, document, payload)
    return document


async def update_library_document(
    session: AsyncSession, document: LibraryDocument, payload: LibraryDocumentPayload
) -> None:
    file_name = payload.title + PurePosixPath(document.remote_key).suffix
    set_columns(document, dict(payload, file_name=file_name))
    await session.flush()
    record_change(session, SyncEntity.LIBRARY_DOCUMENT, document.id)
