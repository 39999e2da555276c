import asyncio

import pytest

from firstfix.templates.loader import load_guide
from firstfix.templates.service import publish_guide
from tests.templates.guide_files import write_guide, write_illustrated_guide


@pytest.fixture
def publish_file(session_factory):
    async def publish_file(guide_path):
        async with session_factory.begin() as session:
            return await publish_guide(session, load_guide(guide_path))

    return publish_file


async def test_unchanged_guide_keeps_its_revision(tmp_path, publish_file):
    original_template = await publish_file(write_guide(tmp_path))

    template = await publish_file(write_guide(tmp_path))

    assert template.id == original_template.id


async def test_edit_adds_a_revision_beside_the_previous_one(tmp_path, publish_file, client):
    await publish_file(write_guide(tmp_path, name="Before"))

    await publish_file(write_guide(tmp_path, name="After"))

    templates = (await client.get("/sync/pull")).json()["templates"]
    assert {item["revision"]: item["name"] for item in templates} == {1: "Before", 2: "After"}


async def test_concurrent_publishing_adds_one_revision(tmp_path, publish_file):
    guide_path = write_guide(tmp_path)

    templates = await asyncio.gather(*(publish_file(guide_path) for _ in range(4)))

    assert len({template.id for template in templates}) == 1


async def test_each_revision_keeps_its_own_image(tmp_path, publish_file, client):
    svgs = ["<svg>before</svg>", "<svg>after</svg>"]
    templates = [await publish_file(write_illustrated_guide(tmp_path, svg)) for svg in svgs]

    responses = [await client.get(template.steps[0]["image_urls"][0]) for template in templates]

    assert [response.text for response in responses] == svgs


async def test_anonymous_image_request_returns_401(tmp_path, publish_file, anonymous_client):
    template = await publish_file(write_illustrated_guide(tmp_path, "<svg/>"))

    response = await anonymous_client.get(template.steps[0]["image_urls"][0])

    assert response.status_code == 401


async def test_unknown_image_returns_404(client):
    response = await client.get(f"/guide-images/{'0' * 64}.svg")

    assert response.status_code == 404
