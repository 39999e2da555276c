import asyncio
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image
from sqlalchemy import select

from firstfix.media.limits import MAX_DOCUMENT_BYTES, MAX_PHOTO_BYTES
from firstfix.media.storage import create_media_store, get_media_store
from firstfix.orders.models import AttachmentKind
from firstfix.orders.service import update_order_header
from firstfix.sync.models import SyncChange
from tests.factories import create_order, create_user
from tests.media.files import PDF, build_image, create_pending_attachment
from tests.sync.protocol import get_error

JPEG = build_image()


async def post_file(client, attachment_id, content):
    return await client.post(
        "/media",
        data={"attachmentId": str(attachment_id)},
        files={"file": ("photo.jpg", content, "image/jpeg")},
    )


async def test_uploaded_file_downloads_unchanged(session, client, order):
    attachment = await create_pending_attachment(session, order, JPEG)

    response = await post_file(client, attachment.id, JPEG)

    assert (await client.get(f"/media/{response.json()['remoteKey']}")).content == JPEG


async def test_upload_holds_no_connection_while_it_writes_to_the_store(
    app, monkeypatch, session, media_store, client, order
):
    attachment = await create_pending_attachment(session, order, JPEG)
    connection_counts = []

    async def record_connection_count(_key, _file):
        connection_counts.append(app.state.engine.pool.checkedout())

    monkeypatch.setattr(media_store, "save_file", record_connection_count)

    await post_file(client, attachment.id, JPEG)

    assert connection_counts == [0]


async def test_upload_caches_the_print_image(session, media_store, client, order):
    photo = build_image(size=(2048, 1536))
    attachment = await create_pending_attachment(session, order, photo)

    response = await post_file(client, attachment.id, photo)

    content = await media_store.read_file(f"print/photo/{response.json()['remoteKey']}")
    assert Image.open(BytesIO(content)).size == (1024, 768)


async def test_damaged_photo_is_stored(session, client, order):
    attachment = await create_pending_attachment(session, order, JPEG[:200])

    assert (await post_file(client, attachment.id, JPEG[:200])).status_code == 200


async def test_repeated_upload_returns_the_same_key(session, client, order):
    attachment = await create_pending_attachment(session, order, JPEG)
    first_response = await post_file(client, attachment.id, JPEG)

    second_response = await post_file(client, attachment.id, JPEG)

    assert second_response.json()["remoteKey"] == first_response.json()["remoteKey"]


async def test_upload_records_a_change_of_the_order(session, client, order):
    attachment = await create_pending_attachment(session, order, JPEG)
    change_number = select(SyncChange.number).filter_by(entity_id=order.id)
    previous_number = await session.scalar(change_number)

    await post_file(client, attachment.id, JPEG)

    assert await session.scalar(change_number) > previous_number


async def test_type_comes_from_the_bytes(session, client, order):
    attachment = await create_pending_attachment(session, order, PDF, kind=AttachmentKind.DOCUMENT)

    await post_file(client, attachment.id, PDF)

    await session.refresh(attachment)
    assert attachment.mime == "application/pdf"


async def test_truncated_file_is_refused(session, client, order):
    attachment = await create_pending_attachment(session, order, JPEG)

    response = await post_file(client, attachment.id, JPEG[:-10])

    await session.refresh(attachment)
    assert (response.json()["code"], attachment.remote_key) == ("checksum_mismatch", None)


@pytest.mark.parametrize(
    ("kind", "content"),
    [
        (AttachmentKind.PHOTO, PDF),
        (AttachmentKind.DOCUMENT, b""),
        (AttachmentKind.DOCUMENT, b"<svg></svg>"),
        (AttachmentKind.DOCUMENT, b"PK\x03\x04archive"),
    ],
)
async def test_wrong_type_returns_415(session, client, order, kind, content):
    attachment = await create_pending_attachment(session, order, content, kind=kind)

    response = await post_file(client, attachment.id, content)

    assert (response.status_code, response.json()["code"]) == (415, "unsupported_file_type")


@pytest.mark.parametrize(
    ("kind", "size_bytes", "expected_status"),
    [
        (AttachmentKind.PHOTO, MAX_PHOTO_BYTES, 200),
        (AttachmentKind.PHOTO, MAX_PHOTO_BYTES + 1, 413),
        (AttachmentKind.DOCUMENT, MAX_DOCUMENT_BYTES, 200),
        (AttachmentKind.DOCUMENT, MAX_DOCUMENT_BYTES + 1, 413),
    ],
)
async def test_size_limit_depends_on_kind(
    session, client, order, kind, size_bytes, expected_status
):
    content = JPEG.ljust(size_bytes, b"\0")
    attachment = await create_pending_attachment(session, order, content, kind=kind)

    response = await post_file(client, attachment.id, content)

    assert response.status_code == expected_status


async def test_unknown_attachment_returns_404(client):
    response = await post_file(client, uuid4(), JPEG)

    assert response.status_code == 404


async def test_attachment_of_another_user_returns_404(session, client):
    other_order = await create_order(session, await create_user(session))
    attachment = await create_pending_attachment(session, other_order, JPEG)

    response = await post_file(client, attachment.id, JPEG)

    assert response.status_code == 404


async def test_former_assignee_can_still_upload(session, client, order):
    attachment = await create_pending_attachment(session, order, JPEG)
    await update_order_header(session, order.id, assignee_id=(await create_user(session)).id)
    await session.commit()

    response = await post_file(client, attachment.id, JPEG)

    assert response.status_code == 200


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
async def test_photo_with_too_many_pixels_returns_413(session, client, order, image_format):
    photo = build_image(image_format, size=(4097, 4096))
    attachment = await create_pending_attachment(session, order, photo)

    response = await post_file(client, attachment.id, photo)

    assert response.status_code == 413
    assert "pixels" in response.json()["message"]


async def test_unwritable_media_store_returns_503(
    monkeypatch, tmp_path, app, session, client, order
):
    media_store = create_media_store(tmp_path.as_uri())
    monkeypatch.setitem(app.dependency_overrides, get_media_store, lambda: media_store)
    tmp_path.rmdir()
    tmp_path.touch()
    attachment = await create_pending_attachment(session, order, JPEG)

    response = await post_file(client, attachment.id, JPEG)

    assert get_error(response) == (503, "media_store_unavailable")


async def test_only_some_of_many_uploads_are_stored_at_once(
    monkeypatch, media_store, session, client, order
):
    attachment = await create_pending_attachment(session, order, JPEG)
    started_keys = []

    async def stall_save(key, _file):
        started_keys.append(key)
        await asyncio.Event().wait()

    monkeypatch.setattr(media_store, "save_file", stall_save)

    with pytest.raises(TimeoutError):
        await asyncio.wait_for(
            asyncio.gather(*(post_file(client, attachment.id, JPEG) for _ in range(12))), 1.5
        )

    assert 0 < len(started_keys) <= 8
