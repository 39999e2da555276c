import pytest

from tests.factories import create_link


@pytest.fixture
async def link(session, order):
    return await create_link(session, order)
