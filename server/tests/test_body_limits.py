import asyncio
import json

import pytest

from firstfix import body_limits
from firstfix.tasks import run_in_background
from tests.sync.protocol import get_error

SMALL_BODY = json.dumps({"items": []}).encode()
LARGE_BODY = SMALL_BODY.ljust(2 * body_limits.SMALL_BODY_BYTES)


@pytest.fixture(autouse=True)
def allow_one_large_body(monkeypatch):
    monkeypatch.setattr(body_limits, "MAX_BUFFERED_BYTES", len(LARGE_BODY))


@pytest.fixture
async def stalled_request(client):
    async with run_in_background(post_body(client, generate_stalled_body())):
        await asyncio.sleep(0.05)
        yield


async def generate_stalled_body():
    yield LARGE_BODY
    await asyncio.Event().wait()


async def post_body(client, content):
    headers = {"Content-Type": "application/json"}
    return await client.post("/sync/push", content=content, headers=headers)


async def test_large_body_past_the_shared_limit_gets_503(client, stalled_request):
    assert get_error(await post_body(client, LARGE_BODY)) == (503, "server_busy")


async def test_small_body_is_exempt_from_the_shared_limit(client, stalled_request):
    assert (await post_body(client, SMALL_BODY)).status_code == 200


async def test_finished_request_no_longer_counts(client):
    await post_body(client, LARGE_BODY)

    assert (await post_body(client, LARGE_BODY)).status_code == 200


async def test_stalled_body_gets_408(client, monkeypatch):
    monkeypatch.setattr(body_limits, "BODY_IDLE_TIMEOUT_SECONDS", 0.05)

    assert get_error(await post_body(client, generate_stalled_body())) == (408, "request_timeout")
