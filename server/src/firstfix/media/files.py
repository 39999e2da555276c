"""Detects a file's type from its bytes, and never from its name or declared type."""

import hashlib
import os
from dataclasses import dataclass
from typing import BinaryIO

import filetype  # type: ignore[import-untyped]  # The package has no type information.

from firstfix.media.errors import FileTooLargeError, UnsupportedFileTypeError
from firstfix.media.images import MAX_DECODED_PIXELS, exceeds_pixel_limit
from firstfix.media.limits import MAX_DOCUMENT_BYTES, MAX_PHOTO_BYTES
from firstfix.orders.models import AttachmentKind

IMAGE_KINDS = (AttachmentKind.PHOTO, AttachmentKind.SIGNATURE)

_HASH_CHUNK_BYTES = 256 * 1024
_PHOTO_MIME_PREFIXES = ("image/jpeg", "image/png")
_DOCUMENT_MIME_PREFIXES = ("application/pdf", "image/")


@dataclass(frozen=True)
class FileMetadata:
    mime: str
    extension: str
    size_bytes: int
    sha256: str
    has_too_many_pixels: bool

    @property
    def remote_key(self) -> str:
        """Derived from the content, so that no upload can overwrite another file."""
        return f"{self.sha256}.{self.extension}"


def read_file_metadata(file: BinaryIO) -> FileMetadata:
    file_type = filetype.guess(file)
    if file_type is None:
        raise UnsupportedFileTypeError("the file's bytes are neither a PDF nor an image")
    has_too_many_pixels = exceeds_pixel_limit(file)
    digest = hashlib.sha256()
    file.seek(0)
    while chunk := file.read(_HASH_CHUNK_BYTES):
        digest.update(chunk)
    size_bytes = file.seek(0, os.SEEK_END)
    file.seek(0)
    return FileMetadata(
        file_type.mime, file_type.extension, size_bytes, digest.hexdigest(), has_too_many_pixels
    )


def check_file_limits(metadata: FileMetadata, kind: AttachmentKind) -> None:
    is_photo = kind in IMAGE_KINDS
    max_bytes = MAX_PHOTO_BYTES if is_photo else MAX_DOCUMENT_BYTES
    if not metadata.mime.startswith(_PHOTO_MIME_PREFIXES if is_photo else _DOCUMENT_MIME_PREFIXES):
        raise UnsupportedFileTypeError(f"type {metadata.mime} is not accepted for kind {kind}")
    if metadata.size_bytes > max_bytes:
        raise FileTooLargeError(
            f"size {metadata.size_bytes} exceeds the limit of {max_bytes} bytes for kind {kind}"
        )
    if is_photo and metadata.has_too_many_pixels:
        raise FileTooLargeError(f"the image exceeds the limit of {MAX_DECODED_PIXELS} pixels")
