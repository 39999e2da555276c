import pytest
from sqlalchemy import select

from firstfix.integrations.models import IntegrationKey
from tests.admin.pages import parse_page, submit_form


@pytest.fixture
async def token(admin_client):
    response = await submit_form(
        admin_client, "/admin/integration-key/create", name="Fleet view", company_id="all"
    )
    return parse_page(response).select_one("[aria-label='API key']")["value"]


async def list_installations(client, token):
    headers = {"Authorization": f"Bearer {token}"}
    return await client.get("/integrations/installations", headers=headers)


async def test_new_key_opens_the_integration_api(anonymous_client, token):
    assert (await list_installations(anonymous_client, token)).status_code == 200


async def test_revoked_key_is_refused(session, admin_client, anonymous_client, token):
    key_id = await session.scalar(select(IntegrationKey.id))

    await admin_client.post(f"/admin/integration-keys/{key_id}/revoke")

    assert (await list_installations(anonymous_client, token)).status_code == 401
