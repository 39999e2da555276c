import os
from functools import partial
from io import BytesIO

import pytest
from PIL import Image

from firstfix.media.limits import MAX_PHOTO_COUNT
from tests.factories import build_requirement, build_step, create_attachment, save_record
from tests.media.files import build_image, create_stored_attachment
from tests.reports.builders import create_synced_order, download_report, download_text

JPEG = build_image()
PNG = build_image("PNG")


@pytest.fixture
async def order(session, technician):
    step = build_step(
        "mount",
        build_requirement("joints", "photo", label="Fused joints"),
        build_requirement("position", "photo", internal=True),
    )
    return await create_synced_order(session, technician, [step])


@pytest.fixture
def attach_image(session, media_store, order):
    return partial(create_stored_attachment, session, media_store, order)


async def count_images(client, order):
    report = await download_report(client, order)
    return sum(len(page.images) for page in report.pages)


async def test_captions_follow_the_order_of_the_guide(client, order, attach_image):
    await attach_image(JPEG)
    await attach_image(PNG, step_id="mount", requirement_id="joints")

    text = await download_text(client, order)

    assert "1. Fused joints" in text
    assert "2. Additional photo" in text


@pytest.mark.parametrize(
    ("requirement_id", "expected_count"), [("joints", 1), ("position", 0), ("unknown", 0)]
)
async def test_prints_only_photos_of_public_requirements(
    client, order, attach_image, requirement_id, expected_count
):
    await attach_image(JPEG, step_id="mount", requirement_id=requirement_id)

    assert await count_images(client, order) == expected_count


@pytest.mark.parametrize("content", [JPEG[:200], PNG[:60], b"text"], ids=["jpeg", "png", "text"])
async def test_damaged_photo_does_not_stop_the_others(client, order, attach_image, content):
    await attach_image(content)
    await attach_image(JPEG)

    assert await count_images(client, order) == 1


async def test_file_missing_from_the_store_gets_a_placeholder(session, client, order):
    await create_attachment(session, order, remote_key=f"{'0' * 64}.jpg")

    assert "This image could not be read." in await download_text(client, order)


async def test_signature_is_on_the_first_page(session, client, order, attach_image):
    signature = await attach_image(PNG, kind="signature")
    await save_record(session, order, {"signature_media_id": signature.id})

    report = await download_report(client, order)

    assert len(report.pages[0].images) == 1


async def test_20_incompressible_photos_stay_below_5_mb(client, order, attach_image):
    photo = BytesIO()
    Image.frombytes("RGB", (1024, 1024), os.urandom(3 * 1024 * 1024)).save(photo, "JPEG")
    for _ in range(MAX_PHOTO_COUNT):
        await attach_image(photo.getvalue())

    response = await client.get(f"/orders/{order.id}/report")

    assert response.content.count(b"/DCTDecode") == MAX_PHOTO_COUNT
    assert len(response.content) < 5_000_000
