from io import BytesIO

import pytest

from firstfix.media.storage import create_media_store


async def test_directory_store_creates_its_directory(tmp_path):
    media_directory = tmp_path / "new directory" / "media"

    await create_media_store(media_directory.as_uri()).save_file("key.pdf", BytesIO(b"content"))

    assert (media_directory / "key.pdf").read_bytes() == b"content"


@pytest.mark.parametrize("url", ["", "media", "/srv/media", "memory:///"])
def test_unsupported_url_names_the_setting(url):
    with pytest.raises(ValueError, match="MEDIA_STORAGE_URL"):
        create_media_store(url)
