"""Reads a report's photos and signature, and reduces them to print resolution."""

import asyncio
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path
from uuid import UUID

import structlog
from PIL import Image

from firstfix.media.images import DECODE_ERRORS, crop_white_margins, decode_image
from firstfix.media.storage import MediaStore
from firstfix.orders.models import Attachment, AttachmentKind
from firstfix.reports.data import ReportData

# Half of a photo's long edge, which the JPEG decoder produces without a separate resize.
PRINT_EDGE_PIXELS = 1024
# 20 photos and the signature then leave 0.8 MB of a 5 MB report for fonts, text and the logo.
MAX_PRINT_BYTES = 200_000

_PHOTO_QUALITY = 60
_SIGNATURE_QUALITY = 95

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
        image = decode_image(content, PRINT_EDGE_PIXELS)
    except DECODE_ERRORS as error:
        logger.warning("report_image_damaged", attachment_id=str(attachment.id), error=str(error))
        return None
    is_signature = attachment.kind == AttachmentKind.SIGNATURE
    if is_signature:
        # The signature pad fills the phone's screen, so most of its image is empty.
        image = crop_white_margins(image)
    path = output_directory / f"{attachment.id}.jpg"
    path.write_bytes(_encode_jpeg(image, _SIGNATURE_QUALITY if is_signature else _PHOTO_QUALITY))
    return ReportImage(path, image.width, image.height)


def _encode_jpeg(image: Image.Image, quality: int) -> bytes:
    """Lower `quality` until the result fits MAX_PRINT_BYTES."""
    output = BytesIO()
    image.save(output, "JPEG", quality=quality)
    if output.tell() > MAX_PRINT_BYTES and quality > 1:
        return _encode_jpeg(image, quality * 2 // 3)
    return output.getvalue()
