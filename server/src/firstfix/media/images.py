"""Decodes users' images, which can be damaged, rotated, transparent or very large."""

from io import BytesIO

from PIL import Image, ImageOps

MAX_DECODED_PIXELS = 4096 * 4096

# Pillow raises SyntaxError for a damaged PNG chunk.
DECODE_ERRORS = (OSError, SyntaxError, ValueError, Image.DecompressionBombError)


def decode_image(content: bytes, max_edge_pixels: int) -> Image.Image:
    """Return an upright RGB image on white. Invalid content raises one of DECODE_ERRORS."""
    image = Image.open(BytesIO(content), formats=("JPEG", "PNG"))
    scale = max_edge_pixels / max(image.size)
    image.draft("RGB", (max(1, int(image.width * scale)), max(1, int(image.height * scale))))
    if image.width * image.height > MAX_DECODED_PIXELS:
        raise ValueError(f"size {image.size} exceeds MAX_DECODED_PIXELS {MAX_DECODED_PIXELS}")
    image.thumbnail((max_edge_pixels, max_edge_pixels))
    ImageOps.exif_transpose(image, in_place=True)
    if not image.has_transparency_data:
        return image if image.mode == "RGB" else image.convert("RGB")
    background = Image.new("RGBA", image.size, "white")
    return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")


def crop_white_margins(image: Image.Image) -> Image.Image:
    return image.crop(ImageOps.invert(image).getbbox())
