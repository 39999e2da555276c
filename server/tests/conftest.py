"""Tests commit for real, so that locks and notifications behave as in production."""

import pytest
from argon2 import PasswordHasher, profiles
from httpx import ASGITransport, AsyncClient

from firstfix.app import create_app
from firstfix.auth import passwords
from firstfix.auth.tokens import start_auth_session
from firstfix.migrations.runner import upgrade_database
from firstfix.settings import ApiSettings
from tests.database import delete_all_rows, open_temporary_database
from tests.factories import (
    PASSWORD,
    create_admin_user,
    create_device,
    create_link,
    create_order,
    create_user,
)


@pytest.fixture(scope="session", autouse=True)
def use_cheap_password_hasher():
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(passwords, "_hasher", PasswordHasher.from_parameters(profiles.CHEAPEST))
        yield


@pytest.fixture(scope="session")
def database_url():
    with open_temporary_database() as url:
        upgrade_database(url)
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    media_storage_url = tmp_path_factory.mktemp("media").as_uri()
    return ApiSettings(
        database_url=database_url, media_storage_url=media_storage_url, cors_origins=[]
    )


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def media_store(app):
    return app.state.media_store


@pytest.fixture
async def session_factory(app):
    yield app.state.session_factory
    await delete_all_rows(app.state.session_factory)


@pytest.fixture
async def session(session_factory):
    async with session_factory() as session:
        yield session


@pytest.fixture
def create_client(app, session_factory):
    """`await create_client(user)` returns an HTTP client that is signed in as `user`."""

    async def create_client(user=None):
        client = AsyncClient(transport=ASGITransport(app), base_url="http://testserver")
        if user is not None:
            async with session_factory.begin() as session:
                tokens = await start_auth_session(session, user)
            client.headers["Authorization"] = f"Bearer {tokens.access_token}"
        return client

    return create_client


@pytest.fixture
async def technician(session):
    return await create_user(session)


@pytest.fixture
async def client(create_client, technician):
    return await create_client(technician)


@pytest.fixture
async def anonymous_client(create_client):
    return await create_client()


@pytest.fixture
async def order(session, technician):
    return await create_order(session, technician)


@pytest.fixture
async def device(session):
    return await create_device(session)


@pytest.fixture
async def link(session, order, device):
    return await create_link(session, order, device)


@pytest.fixture
async def other_technician(session):
    return await create_user(session)


@pytest.fixture
async def other_client(create_client, other_technician):
    return await create_client(other_technician)


@pytest.fixture
async def admin_user(session):
    return await create_admin_user(session)


@pytest.fixture
def browser(app, session_factory):
    """An HTTP client that sends the header which a browser adds to a same-origin request."""
    return AsyncClient(
        transport=ASGITransport(app),
        base_url="https://testserver.local",
        headers={"Sec-Fetch-Site": "same-origin"},
        follow_redirects=True,
    )


@pytest.fixture
async def admin_client(browser, admin_user):
    await browser.post(
        "/admin/login",
        data={"email": admin_user.email, "password": PASSWORD},
        follow_redirects=False,
    )
    return browser
