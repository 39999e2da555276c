import pytest

from tests.factories import create_order


@pytest.fixture
async def order(session, technician):
    return await create_order(session, technician)
