import asyncio

import pytest
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import create_async_engine

from firstfix.connection_pool import FifoPool
from firstfix.database import build_engine_url


@pytest.fixture
async def engine(database_url):
    engine = create_async_engine(
        build_engine_url(database_url),
        poolclass=FifoPool,
        pool_size=1,
        max_overflow=0,
        pool_timeout=1,
    )
    yield engine
    await engine.dispose()


async def test_new_caller_does_not_overtake_a_waiter(engine):
    caller_names = []

    async def connect_twice(caller_name):
        for _ in range(2):
            async with engine.connect():
                caller_names.append(caller_name)

    await asyncio.gather(connect_twice("first"), connect_twice("second"))

    assert caller_names == ["first", "second", "first", "second"]


async def test_every_waiter_times_out_while_the_pool_is_exhausted(engine):
    async with engine.connect():
        errors = await asyncio.gather(*(engine.connect() for _ in range(3)), return_exceptions=True)

    assert [type(error) for error in errors] == [PoolTimeoutError] * 3
