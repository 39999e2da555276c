"""Covers every route in the OpenAPI document, so that a new one cannot be public by accident."""

import re
from uuid import uuid4

import pytest

from firstfix.app import create_unconfigured_app
from tests.factories import create_self_installer
from tests.sync.protocol import get_error

PUBLIC_PATHS = {"/auth/login", "/auth/refresh", "/auth/logout", "/health", "/ready"}
PROTECTED_ROUTES = [
    (method, path)
    for path, operations in create_unconfigured_app().openapi()["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]
DATA_ROUTES = [
    (method, path)
    for method, path in PROTECTED_ROUTES
    if not path.startswith(("/auth/", "/integrations/"))
]


@pytest.fixture
async def disabled_client(session, create_client):
    return await create_client(await create_self_installer(session, feature_self_install=False))


async def send_request(client, method, path):
    return await client.request(method, re.sub(r"{\w+}", str(uuid4()), path))


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
async def test_route_requires_a_token(anonymous_client, method, path):
    assert get_error(await send_request(anonymous_client, method, path)) == (401, "unauthorized")


@pytest.mark.parametrize(("method", "path"), DATA_ROUTES)
async def test_route_requires_the_self_install_flag(disabled_client, method, path):
    response = await send_request(disabled_client, method, path)

    assert get_error(response) == (403, "self_install_disabled")


async def test_profile_is_readable_without_the_self_install_flag(disabled_client):
    assert (await disabled_client.get("/auth/me")).json()["featureSelfInstall"] is False
