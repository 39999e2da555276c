"""Writes a report's photos and signature to files for the layout."""

import asyncio
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path
from uuid import UUID

from PIL import Image

from firstfix.media.print_images import load_print_image
from firstfix.media.storage import MediaStore
from firstfix.orders.models import Attachment
from firstfix.reports.data import ReportData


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
    content = await load_print_image(media_store, attachment.remote_key, attachment.kind)
    if content is None:
        return None
    path = output_directory / f"{attachment.id}.jpg"
    await asyncio.to_thread(path.write_bytes, content)
    return ReportImage(path, *Image.open(BytesIO(content)).size)
