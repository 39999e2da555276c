"""Decodes users' images, which can be damaged, rotated, transparent or very large."""

import math
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

MAX_DECODED_PIXELS = 4096 * 4096


class InvalidImageError(Exception):
    pass


def decode_image(content: bytes, max_edge_pixels: int) -> Image.Image:
    """Return a JPEG or PNG file as an upright RGB image on white."""
    try:
        return _remove_transparency(_decode_thumbnail(content, max_edge_pixels))
    # For damaged bytes, Pillow also raises SyntaxError, IndexError, TypeError and struct.error.
    except Exception as error:
        raise InvalidImageError(str(error)) from error


def crop_white_margins(image: Image.Image) -> Image.Image:
    return image.crop(ImageOps.invert(image).getbbox())


def exceeds_pixel_limit(file: BinaryIO) -> bool:
    """Reads only the header. False for a file that is not a readable JPEG or PNG."""
    try:
        _open_image(file)
    except Exception as error:  # noqa: BLE001
        return isinstance(error, Image.DecompressionBombError)
    return False


def _open_image(file: BinaryIO) -> Image.Image:
    image = Image.open(file, formats=("JPEG", "PNG"))
    # A progressive JPEG takes memory for its full size, even when it is decoded at a smaller one.
    if image.width * image.height > MAX_DECODED_PIXELS:
        raise Image.DecompressionBombError(
            f"size {image.size} exceeds MAX_DECODED_PIXELS {MAX_DECODED_PIXELS}"
        )
    return image


def _decode_thumbnail(content: bytes, max_edge_pixels: int) -> Image.Image:
    image = _open_image(BytesIO(content))
    # The JPEG decoder divides the size by a power of two, three times faster than a resize.
    divisor = 2 ** max(0, math.ceil(math.log2(max(image.size) / max_edge_pixels)))
    image.draft("RGB", (max(1, image.width // divisor), max(1, image.height // divisor)))
    image.thumbnail((max_edge_pixels, max_edge_pixels))
    ImageOps.exif_transpose(image, in_place=True)
    return image


def _remove_transparency(image: Image.Image) -> Image.Image:
    if not image.has_transparency_data:
        return image.convert("RGB")
    background = Image.new("RGBA", image.size, "white")
    return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
