"""Reads a guide's picture, and refuses one that a phone could not draw."""

import hashlib
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path
from xml.etree import ElementTree

from PIL import Image

from firstfix.media.images import DECODE_ERRORS
from firstfix.media.limits import MAX_PHOTO_BYTES


@dataclass(frozen=True)
class LoadedImage:
    name: str
    mime: str
    content: bytes


def load_image(path: Path) -> LoadedImage:
    """The message of a ValueError completes a sentence that starts with the file name."""
    if path.stat().st_size > MAX_PHOTO_BYTES:
        raise ValueError(f"exceeds the limit of {MAX_PHOTO_BYTES} bytes")
    content = path.read_bytes()
    mime = _get_svg_mime(content) if path.suffix == ".svg" else _get_bitmap_mime(content)
    return LoadedImage(hashlib.sha256(content).hexdigest() + path.suffix, mime, content)


def _get_svg_mime(content: bytes) -> str:
    try:
        root = ElementTree.XML(content)
    except ElementTree.ParseError as error:
        raise ValueError(f"is not valid XML: {error}") from error
    if root.tag.rpartition("}")[2] != "svg":
        raise ValueError(f"has the root element {root.tag}, not svg")
    return "image/svg+xml"


def _get_bitmap_mime(content: bytes) -> str:
    try:
        image = Image.open(BytesIO(content), formats=("JPEG", "PNG"))
        image.load()
    except DECODE_ERRORS as error:
        raise ValueError("is not a readable PNG or JPEG image") from error
    return "image/png" if image.format == "PNG" else "image/jpeg"
