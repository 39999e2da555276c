"""Reads a guide's picture, and refuses one that a phone could not draw."""

import hashlib
from dataclasses import dataclass
from pathlib import Path
from xml.etree import ElementTree

from firstfix.media.images import MAX_DECODED_PIXELS, InvalidImageError, decode_image
from firstfix.media.limits import MAX_PHOTO_BYTES

_MIME_BY_EXTENSION = {".svg": "image/svg+xml", ".png": "image/png", ".jpg": "image/jpeg"}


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
    if path.suffix == ".svg":
        _check_svg(content)
    else:
        _check_bitmap(content)
    name = hashlib.sha256(content).hexdigest() + path.suffix
    return LoadedImage(name, _MIME_BY_EXTENSION[path.suffix], content)


def _check_svg(content: bytes) -> None:
    try:
        root = ElementTree.XML(content)
    except ElementTree.ParseError as error:
        raise ValueError(f"is not valid XML: {error}") from error
    if root.tag.rpartition("}")[2] != "svg":
        raise ValueError(f"has the root element {root.tag}, not svg")


def _check_bitmap(content: bytes) -> None:
    try:
        decode_image(content, max_edge_pixels=1)
    except InvalidImageError as error:
        raise ValueError(
            f"is not a readable PNG or JPEG image of at most {MAX_DECODED_PIXELS} pixels"
        ) from error
