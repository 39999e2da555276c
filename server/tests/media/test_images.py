from contextlib import suppress
from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image

from firstfix.media.images import InvalidImageError, crop_white_margins, decode_image
from tests.media.files import build_image


def test_photo_is_reduced_to_the_maximum_edge():
    image = decode_image(build_image(size=(2048, 1536)), 1024)

    assert image.size == (1024, 768)


def test_photo_is_rotated_by_its_exif_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = decode_image(build_image(size=(64, 48), exif=exif), 1024)

    assert image.size == (48, 64)


def test_image_with_too_many_pixels_is_refused():
    with pytest.raises(InvalidImageError, match="MAX_DECODED_PIXELS"):
        decode_image(build_image("PNG", size=(4097, 4096)), 1024)


@pytest.mark.filterwarnings("ignore:::PIL")
@settings(deadline=None)
@given(st.sampled_from(["JPEG", "PNG"]), st.integers(0, 120), st.integers(0, 255))
def test_damaged_header_raises_only_invalid_image_error(image_format, index, value):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.XResolution: 72.0})
    content = bytearray(build_image(image_format, exif=exif))
    content[index] = value

    with suppress(InvalidImageError):
        assert decode_image(bytes(content), 1024).mode == "RGB"


def test_transparent_signature_is_cropped_to_its_strokes():
    signature = Image.new("RGBA", (400, 800))
    signature.paste("black", (100, 300, 300, 350))
    output = BytesIO()
    signature.save(output, "PNG")

    image = crop_white_margins(decode_image(output.getvalue(), 1024))

    assert image.size == (200, 50)
