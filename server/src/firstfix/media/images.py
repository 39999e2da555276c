"""Decodes users' images, which can be damaged, rotated, transparent or very large."""

import math
from io import BytesIO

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


def _decode_thumbnail(content: bytes, max_edge_pixels: int) -> Image.Image:
    image = Image.open(BytesIO(content), formats=("JPEG", "PNG"))
    # The JPEG decoder divides the size by a power of two, three times faster than a resize.
    divisor = 2 ** max(0, math.ceil(math.log2(max(image.size) / max_edge_pixels)))
    image.draft("RGB", (max(1, image.width // divisor), max(1, image.height // divisor)))
    if image.width * image.height > MAX_DECODED_PIXELS:
        raise ValueError(f"size {image.size} exceeds MAX_DECODED_PIXELS {MAX_DECODED_PIXELS}")
    image.thumbnail((max_edge_pixels, max_edge_pixels))
    ImageOps.exif_transpose(image, in_place=True)
    return image


def _remove_transparency(image: Image.Image) -> Image.Image:
    if not image.has_transparency_data:
        return image.convert("RGB")
    background = Image.new("RGBA", image.size, "white")
    return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
