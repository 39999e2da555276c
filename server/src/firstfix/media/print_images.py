"""Photos and signatures at the size that reports print, cached in the media store."""

import asyncio
from contextlib import suppress
from io import BytesIO
from tempfile import TemporaryFile

import structlog
from PIL import Image

from firstfix.media.images import InvalidImageError, crop_white_margins, decode_image
from firstfix.media.storage import MediaStore
from firstfix.orders.models import AttachmentKind

# Half of a photo's long edge, which the JPEG decoder produces without a separate resize.
PRINT_EDGE_PIXELS = 1024
# 20 photos and the signature then leave 0.8 MB of a 5 MB report for fonts, text and the logo.
MAX_PRINT_BYTES = 200_000

_PHOTO_QUALITY = 60
_SIGNATURE_QUALITY = 95

# Bounds the originals in memory, and leaves a thread for the hash of an upload.
_conversion_semaphore = asyncio.Semaphore(3)

logger = structlog.get_logger()


async def load_print_image(
    media_store: MediaStore, remote_key: str, kind: AttachmentKind
) -> bytes | None:
    """Return a JPEG, which the first call converts, or None for a missing or damaged file."""
    cache_key = f"print/{kind}/{remote_key}"
    with suppress(FileNotFoundError):
        return await media_store.read_file(cache_key)
    async with _conversion_semaphore:
        # An earlier caller can have converted it during the wait.
        with suppress(FileNotFoundError):
            return await media_store.read_file(cache_key)
        if content := await _convert_file(media_store, remote_key, kind):
            await media_store.save_file(cache_key, BytesIO(content))
        return content


async def _convert_file(
    media_store: MediaStore, remote_key: str, kind: AttachmentKind
) -> bytes | None:
    try:
        original = await media_store.read_file(remote_key)
    except FileNotFoundError:
        logger.warning("image_missing", remote_key=remote_key)
        return None
    try:
        return await asyncio.to_thread(_convert_image, original, kind)
    except InvalidImageError as error:
        logger.warning("image_damaged", remote_key=remote_key, error=str(error))
        return None


def _convert_image(content: bytes, kind: AttachmentKind) -> bytes:
    image = decode_image(content, PRINT_EDGE_PIXELS)
    if kind == AttachmentKind.SIGNATURE:
        # The signature pad fills the phone's screen, so most of its image is empty.
        return _encode_jpeg(crop_white_margins(image), _SIGNATURE_QUALITY)
    return _encode_jpeg(image, _PHOTO_QUALITY)


def _encode_jpeg(image: Image.Image, quality: int) -> bytes:
    """Lower `quality` until the result fits MAX_PRINT_BYTES."""
    # Pillow releases the GIL only when it encodes to a file descriptor.
    with TemporaryFile() as output:
        image.save(output, "JPEG", quality=quality)
        output.seek(0)
        content = output.read()
    if len(content) > MAX_PRINT_BYTES and quality > 1:
        return _encode_jpeg(image, quality * 2 // 3)
    return content
