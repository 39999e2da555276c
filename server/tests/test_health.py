import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import text

from firstfix.app import create_app
from tests.sync.protocol import get_error


@pytest.fixture
def client_without_database(settings, tmp_path):
    database_url = f"postgresql:///firstfix?host={tmp_path}"
    app = create_app(settings.model_copy(update={"database_url": database_url}))
    return AsyncClient(transport=ASGITransport(app), base_url="http://testserver")


@pytest.fixture
async def set_revision(session):
    async def set_revision(revision):
        statement = text("UPDATE alembic_version SET version_num = :revision")
        await session.execute(statement, {"revision": revision})
        await session.commit()

    head_revision = await session.scalar(text("SELECT version_num FROM alembic_version"))
    yield set_revision
    await set_revision(head_revision)


async def test_liveness_needs_no_database(client_without_database):
    assert (await client_without_database.get("/health")).json() == {"status": "ok"}


async def test_readiness_succeeds_with_a_migrated_database(anonymous_client):
    assert (await anonymous_client.get("/ready")).json() == {"status": "ok"}


async def test_readiness_fails_without_a_database(client_without_database):
    assert get_error(await client_without_database.get("/ready")) == (503, "database_unavailable")


async def test_readiness_fails_with_a_pending_migration(anonymous_client, set_revision):
    await set_revision("0001")

    response = await anonymous_client.get("/ready")

    assert response.status_code == 503
    assert "firstfix migrate-database" in response.json()["message"]


async def test_readiness_succeeds_after_a_newer_release_has_migrated(
    anonymous_client, set_revision
):
    await set_revision("9999")

    assert (await anonymous_client.get("/ready")).status_code == 200
