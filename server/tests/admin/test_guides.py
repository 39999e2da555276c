from datetime import timedelta

import time_machine

from firstfix.admin.staging import STAGING_LIFETIME
from firstfix.clock import get_current_time
from tests.admin.pages import get_text, parse_page
from tests.sync.protocol import pull_page

GUIDE = b"""
name: Dash camera
icon: car
estimated_minutes: 20
applies_to_models: [Teltonika FMB130]
min_firmware: "3.27"
steps:
  - {id: mount, title: Mount the camera, body: Clean the glass., images: [camera.svg]}
"""
IMAGE = b'<svg xmlns="http://www.w3.org/2000/svg"/>'


async def upload_guide(admin_client, content=GUIDE, file_name="dash-camera.yaml"):
    files = {"guide_file": (file_name, content), "images": ("camera.svg", IMAGE)}
    return await admin_client.post("/admin/guides/upload", files=files)


async def publish_preview(admin_client, preview):
    return await admin_client.post(
        parse_page(preview).select_one("main form[method=post]")["action"]
    )


async def test_preview_shows_the_steps(admin_client):
    assert "Mount the camera" in get_text(await upload_guide(admin_client))


async def test_preview_publishes_nothing(admin_client, client):
    await upload_guide(admin_client)

    assert (await pull_page(client))["templates"] == []


async def test_published_guide_reaches_the_phone_with_its_picture(admin_client, client):
    await publish_preview(admin_client, await upload_guide(admin_client))

    [template] = (await pull_page(client))["templates"]
    assert (await client.get(template["steps"][0]["imageUrls"][0])).content == IMAGE


async def test_changed_guide_becomes_the_next_revision(admin_client):
    await publish_preview(admin_client, await upload_guide(admin_client))
    preview = await upload_guide(admin_client, GUIDE.replace(b"Clean", b"Dry"))

    assert "Revision 2 is published" in get_text(await publish_preview(admin_client, preview))


async def test_unchanged_guide_has_nothing_to_publish(admin_client):
    await publish_preview(admin_client, await upload_guide(admin_client))

    assert "nothing to publish" in get_text(await upload_guide(admin_client))


async def test_invalid_guide_names_the_mistake(admin_client):
    response = await upload_guide(admin_client, GUIDE.replace(b"camera.svg", b"lens.svg"))

    assert "images/lens.svg does not exist" in get_text(response)


async def test_file_name_with_a_directory_is_refused(admin_client):
    response = await upload_guide(admin_client, file_name="../dash-camera.yaml")

    assert "file name must consist of" in get_text(response)


async def test_expired_preview_asks_for_the_file_again(admin_client):
    preview = await upload_guide(admin_client)

    with time_machine.travel(get_current_time() + STAGING_LIFETIME + timedelta(seconds=1)):
        response = await publish_preview(admin_client, preview)

    assert "Upload the file again" in get_text(response)
