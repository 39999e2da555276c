import pytest

from tests.reports.builders import create_synced_order


@pytest.fixture
async def order(session, technician):
    return await create_synced_order(session, technician)
