import asyncio
from contextlib import suppress

from fastapi import APIRouter, BackgroundTasks, Request
from fastapi.responses import StreamingResponse

from firstfix.auth.dependencies import AUTH_ERRORS, CurrentUser
from firstfix.database import DatabaseSession
from firstfix.errors import InvalidRequestError, NotFoundError, describe_errors
from firstfix.media.errors import (
    ChecksumMismatchError,
    FileTooLargeError,
    MediaStoreUnavailableError,
    UnsupportedFileTypeError,
)
from firstfix.media.files import IMAGE_KINDS
from firstfix.media.print_images import load_print_image
from firstfix.media.responses import build_download_response
from firstfix.media.schemas import ContentKey, UploadResultSchema
from firstfix.media.service import (
    get_visible_file_record,
    get_writable_attachment,
    store_attachment_file,
)
from firstfix.media.storage import MediaStore, MediaStoreDependency
from firstfix.media.upload_form import UPLOAD_FORM_OPENAPI, open_upload_form
from firstfix.orders.models import AttachmentKind

# A file is in memory while it is stored or converted, so the others wait before they are read.
_store_semaphore = asyncio.Semaphore(8)
_conversion_semaphore = asyncio.Semaphore(2)
# A waiting conversion counts against the connection limit. A report converts what was skipped.
_backlog_semaphore = asyncio.Semaphore(200)

router = APIRouter(prefix="/media", tags=["media"])


@router.post(
    "",
    openapi_extra=UPLOAD_FORM_OPENAPI,
    responses=describe_errors(
        *AUTH_ERRORS,
        NotFoundError,
        FileTooLargeError,
        UnsupportedFileTypeError,
        InvalidRequestError,
        ChecksumMismatchError,
    ),
)
async def upload_media(
    request: Request,
    session: DatabaseSession,
    media_store: MediaStoreDependency,
    user: CurrentUser,
    background_tasks: BackgroundTasks,
) -> UploadResultSchema:
    # Returns the connection to the pool, because a body can take minutes to arrive.
    await session.commit()
    async with open_upload_form(request) as form:
        attachment = await get_writable_attachment(session, user, form.attachment_id)
        # Returns it again, because the media store can stall.
        await session.commit()
        async with _store_semaphore:
            remote_key = await store_attachment_file(
                session, media_store, attachment, form.file.file
            )
    if attachment.kind in IMAGE_KINDS:
        # Fills the cache, since decoding would otherwise be most of the report's rendering time.
        background_tasks.add_task(_cache_print_image, media_store, remote_key, attachment.kind)
    return UploadResultSchema(remote_key=remote_key)


@router.get(
    "/{key}",
    response_class=StreamingResponse,
    responses=describe_errors(*AUTH_ERRORS, NotFoundError),
)
async def download_media(
    key: ContentKey,
    session: DatabaseSession,
    media_store: MediaStoreDependency,
    user: CurrentUser,
) -> StreamingResponse:
    record = await get_visible_file_record(session, user, key)
    return await build_download_response(media_store, record)


async def _cache_print_image(
    media_store: MediaStore, remote_key: str, kind: AttachmentKind
) -> None:
    if _backlog_semaphore.locked():
        return
    async with _backlog_semaphore, _conversion_semaphore:
        with suppress(MediaStoreUnavailableError):
            await load_print_image(media_store, remote_key, kind)
