from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient
from prometheus_client import REGISTRY

from firstfix import health
from firstfix.monitoring.requests import REQUEST_ID_HEADER, RequestMonitoringMiddleware
from tests.sync.protocol import get_error


@pytest.fixture
def monitored_client(app, client):
    transport = ASGITransport(RequestMonitoringMiddleware(app), raise_app_exceptions=False)
    return AsyncClient(transport=transport, base_url="http://testserver", headers=client.headers)


def get_request_event(events):
    [event] = [event for event in events if event["event"] == "request"]
    return event


def get_sample_count(**labels):
    return REGISTRY.get_sample_value("firstfix_http_request_duration_seconds_count", labels) or 0


async def test_log_line_has_the_id_of_the_response(monitored_client, read_log):
    response = await monitored_client.get("/health")

    assert get_request_event(read_log())["request_id"] == response.headers[REQUEST_ID_HEADER]


async def test_log_line_omits_the_query_and_the_token(monitored_client, read_log):
    await monitored_client.get("/devices", params={"q": "AB-123"})

    line = str(get_request_event(read_log()))
    assert "AB-123" not in line
    assert monitored_client.headers["Authorization"].removeprefix("Bearer ") not in line


@pytest.mark.parametrize(("request_id", "is_kept"), [("proxy-1", True), ("x" * 65, False)])
async def test_only_a_well_formed_id_from_the_proxy_is_kept(monitored_client, request_id, is_kept):
    response = await monitored_client.get("/health", headers={REQUEST_ID_HEADER: request_id})

    assert (response.headers[REQUEST_ID_HEADER] == request_id) is is_kept


async def test_unhandled_exception_gets_a_json_error_with_an_id(monitored_client, monkeypatch):
    monkeypatch.setattr(health, "has_pending_migrations", lambda _connection: 1 / 0)

    response = await monitored_client.get("/ready")

    assert get_error(response) == (500, "internal_error")
    assert REQUEST_ID_HEADER in response.headers


@pytest.mark.parametrize(
    ("path_prefix", "route"), [("/commands", "/commands/{command_id}"), ("/unknown", "/*")]
)
async def test_duration_is_labelled_by_route(monitored_client, path_prefix, route):
    previous_count = get_sample_count(method="GET", route=route, status="404")

    await monitored_client.get(f"{path_prefix}/{uuid4()}")

    assert get_sample_count(method="GET", route=route, status="404") == previous_count + 1
