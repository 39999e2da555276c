"""Reads a report's photos and signature, and reduces them to print resolution."""

import asyncio
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path
from uuid import UUID

import structlog
from PIL import Image, ImageOps

from firstfix.media.storage import MediaStore
from firstfix.orders.models import Attachment, AttachmentKind
from firstfix.reports.data import ReportData

# Half of a photo's long edge, which the JPEG decoder produces without a separate resize.
PRINT_EDGE_PIXELS = 1024
MAX_DECODED_PIXELS = 4096 * 4096

_PHOTO_QUALITY = 60
_SIGNATURE_QUALITY = 95
# Pillow raises SyntaxError for a damaged PNG chunk.
_DECODE_ERRORS = (OSError, SyntaxError, ValueError, Image.DecompressionBombError)

logger = structlog.get_logger()


@dataclass(frozen=True)
class ReportImage:
    # ReportLab embeds a JPEG file as it is, but decodes and hashes one that is in memory.
    path: Path
    width: int
    height: int


# By attachment id. The value is None for an image that is damaged or missing.
ReportImages = dict[UUID, ReportImage | None]


async def load_report_images(
    media_store: MediaStore, data: ReportData, output_directory: Path
) -> ReportImages:
    attachments = [photo.attachment for photo in data.photos]
    if data.signature:
        attachments.append(data.signature)
    images = await asyncio.gather(
        *(_load_image(media_store, attachment, output_directory) for attachment in attachments)
    )
    return {attachment.id: image for attachment, image in zip(attachments, images, strict=True)}


def decode_image(content: bytes) -> Image.Image:
    """Return an upright, opaque image of at most PRINT_EDGE_PIXELS."""
    image = Image.open(BytesIO(content), formats=("JPEG", "PNG"))
    scale = PRINT_EDGE_PIXELS / max(image.size)
    image.draft("RGB", (max(1, int(image.width * scale)), max(1, int(image.height * scale))))
    if image.width * image.height > MAX_DECODED_PIXELS:
        raise ValueError(f"size {image.size} exceeds MAX_DECODED_PIXELS {MAX_DECODED_PIXELS}")
    image.thumbnail((PRINT_EDGE_PIXELS, PRINT_EDGE_PIXELS))
    ImageOps.exif_transpose(image, in_place=True)
    if not image.has_transparency_data:
        return image.convert("RGB")
    background = Image.new("RGBA", image.size, "white")
    return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")


def crop_white_margins(image: Image.Image) -> Image.Image:
    return image.crop(ImageOps.invert(image).getbbox())


async def _load_image(
    media_store: MediaStore, attachment: Attachment, output_directory: Path
) -> ReportImage | None:
    if attachment.remote_key is None:
        return None
    try:
        content = await media_store.read_file(attachment.remote_key)
    except FileNotFoundError:
        logger.warning("report_image_missing", attachment_id=str(attachment.id))
        return None
    return await asyncio.to_thread(_convert_image, attachment, content, output_directory)


def _convert_image(
    attachment: Attachment, content: bytes, output_directory: Path
) -> ReportImage | None:
    try:
        image = decode_image(content)
    except _DECODE_ERRORS as error:
        logger.warning("report_image_damaged", attachment_id=str(attachment.id), error=str(error))
        return None
    is_signature = attachment.kind == AttachmentKind.SIGNATURE
    if is_signature:
        # The signature pad fills the phone's screen, so most of its image is empty.
        image = crop_white_margins(image)
    path = output_directory / f"{attachment.id}.jpg"
    image.save(path, quality=_SIGNATURE_QUALITY if is_signature else _PHOTO_QUALITY)
    return ReportImage(path, image.width, image.height)
