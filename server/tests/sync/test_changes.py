import asyncio

from firstfix.devices.schemas import DevicePayload
from firstfix.devices.service import create_device
from tests.factories import build_imei
from tests.sync.protocol import get_ids, pull_page


async def insert_device(session):
    device = await create_device(session, DevicePayload(imei=build_imei(), serial="AB12", model=""))
    return str(device.id)


async def test_pull_misses_no_row_when_transactions_commit_out_of_order(session_factory, client):
    async with session_factory.begin() as slow_session:
        slow_device_id = await insert_device(slow_session)
        async with session_factory.begin() as fast_session:
            fast_device_id = await insert_device(fast_session)
        first_page = await pull_page(client)

    second_page = await pull_page(client, first_page)

    assert get_ids(first_page["devices"]) == {fast_device_id}
    assert get_ids(second_page["devices"]) == {slow_device_id}


async def test_pull_misses_no_row_among_concurrent_writers(session_factory, client):
    written_ids = set()

    async def write_devices():
        for _ in range(10):
            async with session_factory.begin() as session:
                written_ids.add(await insert_device(session))

    writers = asyncio.gather(*(write_devices() for _ in range(8)))
    pages = [await pull_page(client)]
    while not writers.done():
        pages.append(await pull_page(client, pages[-1]))
    await writers
    pages.append(await pull_page(client, pages[-1]))

    assert {device["id"] for page in pages for device in page["devices"]} == written_ids


async def test_released_savepoint_does_not_lock_the_counter(session_factory, client):
    async with session_factory.begin() as slow_session:
        async with slow_session.begin_nested():
            await insert_device(slow_session)

        async with asyncio.timeout(10), session_factory.begin() as fast_session:
            fast_device_id = await insert_device(fast_session)

        assert get_ids((await pull_page(client))["devices"]) == {fast_device_id}


async def test_rolled_back_change_is_not_numbered(session, client):
    page = await pull_page(client)
    await insert_device(session)

    await session.rollback()
    await session.commit()

    assert (await pull_page(client, page))["cursor"] == page["cursor"]
