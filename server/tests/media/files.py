import hashlib
from io import BytesIO

from PIL import Image

from tests.factories import create_attachment

PDF = b"%PDF-1.4\n%%EOF\n"


def build_image(image_format="JPEG", size=(64, 48), color="teal", **options):
    output = BytesIO()
    Image.new("RGB", size, color).save(output, image_format, **options)
    return output.getvalue()


async def create_pending_attachment(session, order, content, **overrides):
    sha256 = hashlib.sha256(content).hexdigest()
    return await create_attachment(
        session, order, sha256=sha256, size_bytes=len(content), **overrides
    )


async def create_stored_attachment(session, media_store, order, content, **overrides):
    remote_key = f"{hashlib.sha256(content).hexdigest()}.jpg"
    await media_store.save_file(remote_key, BytesIO(content))
    return await create_pending_attachment(
        session, order, content, remote_key=remote_key, **overrides
    )
