from urllib.parse import quote

from fastapi.responses import StreamingResponse

from firstfix.documents.models import LibraryDocument
from firstfix.errors import NotFoundError
from firstfix.media.storage import MediaStore
from firstfix.orders.models import Attachment

FILE_HEADERS = {
    # The app keeps one copy for each user; the phone's HTTP cache is shared between users.
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; sandbox",
    "X-Content-Type-Options": "nosniff",
}


async def build_download_response(
    media_store: MediaStore, record: Attachment | LibraryDocument
) -> StreamingResponse:
    if record.remote_key is None:
        raise NotFoundError(f"attachment {record.id} has no uploaded file")
    response = await stream_download(media_store, record.remote_key, record.file_name, record.mime)
    response.headers["Content-Length"] = str(record.size_bytes)
    return response


async def stream_download(
    media_store: MediaStore, key: str, file_name: str, mime: str
) -> StreamingResponse:
    try:
        chunks = await media_store.stream_file(key)
    except FileNotFoundError as error:
        raise NotFoundError(f"key {key} is missing from the media store") from error
    return StreamingResponse(chunks, media_type=mime, headers=build_download_headers(file_name))


def build_download_headers(file_name: str) -> dict[str, str]:
    disposition = f"attachment; filename*=UTF-8''{quote(file_name, safe='')}"
    return {**FILE_HEADERS, "Content-Disposition": disposition}
