"""Parses the upload form here, because FastAPI would spool any body before authentication."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.formparsers import MultiPartParser
from starlette.requests import ClientDisconnect
from starlette.types import Message

from firstfix.errors import InvalidRequestError
from firstfix.media.errors import FileTooLargeError
from firstfix.media.limits import MAX_UPLOAD_BODY_BYTES
from firstfix.media.schemas import UploadFormSchema

# At the default of 1 MiB, 200 phones with three uploads each would hold 600 MiB.
MultiPartParser.spool_max_size = 128 * 1024

UPLOAD_FORM_OPENAPI = {
    "requestBody": {
        "required": True,
        "content": {"multipart/form-data": {"schema": UploadFormSchema.model_json_schema()}},
    }
}


@asynccontextmanager
async def open_upload_form(request: Request) -> AsyncIterator[UploadFormSchema]:
    """Yield the form. Starlette spools a large file to disk, and deletes it on exit."""
    try:
        form = await _limit_body_size(request).form(max_files=1, max_fields=1)
    except ClientDisconnect as error:
        raise InvalidRequestError("the client disconnected during the upload") from error
    try:
        yield _validate_form(dict(form))
    finally:
        await form.close()


def _validate_form(fields: object) -> UploadFormSchema:
    try:
        return UploadFormSchema.model_validate(fields)
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error


def _limit_body_size(request: Request) -> Request:
    _check_body_size(int(request.headers.get("content-length", 0)))
    received_bytes = 0

    # A chunked request has no Content-Length.
    async def receive_message() -> Message:
        nonlocal received_bytes
        message = await request.receive()
        received_bytes += len(message.get("body", b""))
        _check_body_size(received_bytes)
        return message

    return Request(request.scope, receive_message)


def _check_body_size(size_bytes: int) -> None:
    if size_bytes > MAX_UPLOAD_BODY_BYTES:
        raise FileTooLargeError(
            f"body size {size_bytes} exceeds MAX_UPLOAD_BODY_BYTES {MAX_UPLOAD_BODY_BYTES}"
        )
