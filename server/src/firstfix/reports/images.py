"""Reads a report's photos and signature, and reduces them to print resolution."""

import asyncio
import math
from dataclasses import dataclass
from io import BytesIO
from uuid import UUID

import structlog
from PIL import Image, ImageOps

from firstfix.media.storage import MediaStore
from firstfix.orders.models import Attachment, AttachmentKind
from firstfix.reports.data import ReportData

# Half of a photo's long edge, which the JPEG decoder produces without a separate resize.
PRINT_EDGE_PIXELS = 1024
MAX_DECODED_PIXELS = 4096 * 4096

_PHOTO_QUALITY = 65
_SIGNATURE_QUALITY = 95

logger = structlog.get_logger()


@dataclass(frozen=True)
class ReportImage:
    jpeg: bytes
    width: int
    height: int


# By attachment id. The value is None for an image that is damaged or missing.
ReportImages = dict[UUID, ReportImage | None]


async def load_report_images(media_store: MediaStore, data: ReportData) -> ReportImages:
    attachments = [photo.attachment for photo in data.photos]
    if data.signature:
        attachments.append(data.signature)
    images = await asyncio.gather(*(_load_image(media_store, item) for item in attachments))
    return {attachment.id: image for attachment, image in zip(attachments, images, strict=True)}


def convert_photo(content: bytes) -> ReportImage:
    return _encode_image(_decode_image(content), _PHOTO_QUALITY)


def convert_signature(content: bytes) -> ReportImage:
    image = _decode_image(content)
    # The signature pad fills the phone's screen, so most of the image is empty.
    stroke_bounds = ImageOps.invert(image).getbbox()
    return _encode_image(image.crop(stroke_bounds), _SIGNATURE_QUALITY)


async def _load_image(media_store: MediaStore, attachment: Attachment) -> ReportImage | None:
    if attachment.remote_key is None:
        return None
    convert_image = convert_photo if attachment.kind == AttachmentKind.PHOTO else convert_signature
    try:
        content = await media_store.read_file(attachment.remote_key)
        return await asyncio.to_thread(convert_image, content)
    # Pillow raises SyntaxError for a damaged PNG chunk.
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        logger.warning("report_image_skipped", attachment_id=str(attachment.id), error=str(error))
        return None


def _decode_image(content: bytes) -> Image.Image:
    image = Image.open(BytesIO(content), formats=("JPEG", "PNG"))
    scale = PRINT_EDGE_PIXELS / max(image.size)
    image.draft("RGB", (math.ceil(image.width * scale), math.ceil(image.height * scale)))
    if image.width * image.height > MAX_DECODED_PIXELS:
        raise ValueError(f"size {image.size} exceeds MAX_DECODED_PIXELS {MAX_DECODED_PIXELS}")
    image.thumbnail((PRINT_EDGE_PIXELS, PRINT_EDGE_PIXELS))
    ImageOps.exif_transpose(image, in_place=True)
    if not image.has_transparency_data:
        return image.convert("RGB")
    background = Image.new("RGBA", image.size, "white")
    return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")


def _encode_image(image: Image.Image, quality: int) -> ReportImage:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, optimize=True)
    return ReportImage(output.getvalue(), image.width, image.height)
