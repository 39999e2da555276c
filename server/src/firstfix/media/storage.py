"""One storage API for a directory and for an S3-compatible bucket."""

from collections.abc import AsyncIterable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import Annotated, BinaryIO

import structlog
from fastapi import Depends, Request
from obstore.exceptions import BaseError
from obstore.store import LocalStore, S3Store

from firstfix.media.errors import MediaStoreUnavailableError

_STREAM_CHUNK_BYTES = 256 * 1024
# The timeout covers a whole download, which proceeds at the speed of the phone's connection.
_S3_TIMEOUT = timedelta(minutes=15)
_S3_IDLE_TIMEOUT = timedelta(seconds=15)
_S3_RETRY_TIMEOUT = timedelta(seconds=2)

logger = structlog.get_logger()


class MediaStore:
    """Reads raise FileNotFoundError for a key that is not in the store."""

    def __init__(self, object_store: LocalStore | S3Store) -> None:
        self._object_store = object_store

    async def save_file(self, key: str, file: BinaryIO) -> None:
        # A write raises FileNotFoundError if the bucket is missing.
        with _convert_errors(BaseError, OSError):
            await self._object_store.put_async(key, file)

    async def read_file(self, key: str) -> bytes:
        with _convert_errors(BaseError):
            result = await self._object_store.get_async(key)
            return bytes(await result.bytes_async())

    async def stream_file(self, key: str) -> AsyncIterable[bytes]:
        with _convert_errors(BaseError):
            result = await self._object_store.get_async(key)
        return result.stream(min_chunk_size=_STREAM_CHUNK_BYTES)


@contextmanager
def _convert_errors(*error_classes: type[Exception]) -> Iterator[None]:
    try:
        yield
    except error_classes as error:
        # Further lines can quote the signed request, with its access key and session token.
        logger.error("media_store_unavailable", error=str(error).partition("\n")[0])
        raise MediaStoreUnavailableError(
            "the media store did not complete the request; retry later"
        ) from None


def create_media_store(url: str) -> MediaStore:
    """An S3 store takes its endpoint and credentials from the AWS_* environment variables."""
    if url.startswith("file:///"):
        return MediaStore(LocalStore.from_url(url, mkdir=True))
    if url.startswith("s3://"):
        store = S3Store.from_url(
            url,
            # These replace AWS_ALLOW_HTTP. HTTP is used only if AWS_ENDPOINT specifies it.
            client_options={
                "timeout": _S3_TIMEOUT,
                "read_timeout": _S3_IDLE_TIMEOUT,
                "allow_http": True,
            },
            retry_config={"retry_timeout": _S3_RETRY_TIMEOUT},
        )
        return MediaStore(store)
    raise ValueError("MEDIA_STORAGE_URL must start with file:/// or s3://")


async def get_media_store(request: Request) -> MediaStore:
    media_store: MediaStore = request.app.state.media_store
    return media_store


MediaStoreDependency = Annotated[MediaStore, Depends(get_media_store)]
