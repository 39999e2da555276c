import pytest

from firstfix.integrations.keys import create_key
from firstfix.integrations.schemas import IntegrationKeyPayload
from tests.factories import create_company
from tests.integrations.fleet_platform import FleetPlatform


@pytest.fixture
def create_platform(session, create_client):
    async def create_platform(company_id):
        key, token = await create_key(
            session, IntegrationKeyPayload(name="Fleet", company_id=company_id)
        )
        await session.commit()
        client = await create_client()
        client.headers["Authorization"] = f"Bearer {token}"
        return FleetPlatform(client, key)

    return create_platform


@pytest.fixture
async def platform(create_platform, order):
    return await create_platform(order.company_id)


@pytest.fixture
async def other_platform(session, create_platform):
    return await create_platform((await create_company(session)).id)
