import socket
from datetime import timedelta
from io import BytesIO

import pytest

from firstfix.media import storage
from firstfix.media.errors import MediaStoreUnavailableError
from firstfix.media.storage import create_media_store


async def test_directory_store_creates_its_directory(tmp_path):
    media_directory = tmp_path / "new directory" / "media"

    await create_media_store(media_directory.as_uri()).save_file("key.pdf", BytesIO(b"content"))

    assert (media_directory / "key.pdf").read_bytes() == b"content"


@pytest.mark.parametrize("url", ["", "media", "/srv/media", "memory:///"])
def test_unsupported_url_names_the_setting(url):
    with pytest.raises(ValueError, match="MEDIA_STORAGE_URL"):
        create_media_store(url)


async def test_bucket_that_never_responds_is_reported_as_unavailable(monkeypatch):
    monkeypatch.setattr(storage, "_S3_IDLE_TIMEOUT", timedelta(seconds=0.1))
    monkeypatch.setattr(storage, "_S3_RETRY_TIMEOUT", timedelta())
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")

    with socket.create_server(("127.0.0.1", 0)) as listener:
        monkeypatch.setenv("AWS_ENDPOINT", f"http://127.0.0.1:{listener.getsockname()[1]}")
        with pytest.raises(MediaStoreUnavailableError):
            await create_media_store("s3://bucket").read_file("key.pdf")
