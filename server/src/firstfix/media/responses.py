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
    try:
        chunks = await media_store.stream_file(record.remote_key)
    except FileNotFoundError as error:
        raise NotFoundError(f"key {record.remote_key} is missing from the media store") from error
    headers = {
        **FILE_HEADERS,
        "Content-Length": str(record.size_bytes),
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(record.file_name, safe='')}",
    }
    return StreamingResponse(chunks, media_type=record.mime, headers=headers)
