import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.app import create_app
from firstfix.body_limits import MAX_JSON_BODY_BYTES
from firstfix.json_limits import MAX_JSON_DEPTH, MAX_JSON_VALUE_COUNT
from tests.sync.protocol import build_company_item, build_step_item, get_error, push_items

JSON_HEADERS = {"Content-Type": "application/json"}
ORIGIN = "http://localhost:8081"


async def get_allowed_origin(app):
    client = AsyncClient(transport=ASGITransport(app), base_url="http://testserver")
    headers = {"Origin": ORIGIN, "Access-Control-Request-Method": "POST"}
    response = await client.options("/sync/push", headers=headers)
    return response.headers.get("Access-Control-Allow-Origin")


async def test_failed_commit_is_not_acknowledged(client, monkeypatch):
    async def fail_commit(_session):
        raise OperationalError("COMMIT", None, ConnectionError())

    monkeypatch.setattr(AsyncSession, "commit", fail_commit)

    assert get_error(await push_items(client, build_company_item())) == (
        503,
        "database_unavailable",
    )


async def test_unknown_path_is_not_reported_as_a_missing_record(client):
    assert get_error(await client.get("/unknown")) == (404, "http_error")


@pytest.mark.parametrize("content", [b"{", b"\xff"], ids=["cut", "binary"])
async def test_malformed_json_is_a_client_error(client, content):
    response = await client.post("/sync/push", content=content, headers=JSON_HEADERS)

    assert response.status_code in {400, 422}


@pytest.mark.parametrize("depth", [MAX_JSON_DEPTH + 1, 1_000_000])
async def test_deep_nesting_is_named_as_the_reason(client, depth):
    content = b"[" * depth + b"0" + b"]" * depth

    response = await client.post("/sync/push", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")
    assert "nesting" in response.json()["message"]


async def test_too_many_json_values_are_refused_before_validation(client, order):
    values = dict.fromkeys(map(str, range(MAX_JSON_VALUE_COUNT)), 1)

    response = await push_items(client, build_step_item(order, values))

    assert response.json()["message"] == f"body: JSON has more than {MAX_JSON_VALUE_COUNT} values"


async def test_oversized_body_gets_413(client):
    content = b" " * (MAX_JSON_BODY_BYTES + 1)

    response = await client.post("/sync/push", content=content, headers=JSON_HEADERS)

    assert response.status_code == 413


async def test_pull_is_compressed(client, order):
    assert (await client.get("/sync/pull")).headers["Content-Encoding"] == "gzip"


async def test_no_origin_is_allowed_by_default(app):
    assert await get_allowed_origin(app) is None


async def test_configured_origin_is_allowed(settings):
    app = create_app(settings.model_copy(update={"cors_origins": [ORIGIN]}))

    assert await get_allowed_origin(app) == ORIGIN
