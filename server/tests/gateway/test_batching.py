import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from firstfix.commands.models import DeviceState
from firstfix.diagnostics.models import DeviceStatus
from firstfix.gateway.batching import BatchRunner
from firstfix.gateway.connection_records import Disconnection, Handshake
from firstfix.gateway.store import TrackerStore
from firstfix.gateway.transactions import TransactionRunner
from tests.diagnostics.builders import build_status
from tests.factories import build_imei, create_device


@pytest.fixture
def store(session_factory):
    return TrackerStore(TransactionRunner(session_factory))


@pytest.fixture
def echo_runner(store):
    async def return_items(_session, items):
        return list(items)

    return BatchRunner(store.runner, return_items, max_batch_size=2)


def build_handshake(imei):
    return Handshake(imei, uuid4(), "127.0.0.1")


async def submit_items(batch_runner, *items):
    return await asyncio.gather(*map(batch_runner.submit_item, items), return_exceptions=True)


async def test_concurrent_items_share_a_batch_up_to_its_size(echo_runner):
    assert await submit_items(echo_runner, 1, 2, 3) == [[1, 2], [1, 2], [3]]


async def test_item_does_not_join_a_batch_that_has_started(echo_runner):
    await echo_runner.submit_item(1)

    assert await echo_runner.submit_item(2) == [2]


async def test_cancelled_caller_does_not_cancel_its_batch(echo_runner):
    first_task, second_task = (
        asyncio.create_task(echo_runner.submit_item(item)) for item in (1, 2)
    )
    await asyncio.sleep(0)

    first_task.cancel()

    assert await second_task == [1, 2]


async def test_invalid_item_fails_only_its_caller(session, store, device):
    error, _ = await submit_items(
        store.statuses, (uuid4(), [build_status()]), (device.id, [build_status()])
    )

    assert isinstance(error, IntegrityError)
    assert list(await session.scalars(select(DeviceStatus.device_id))) == [device.id]


async def test_batch_accepts_only_its_known_imeis(store, device):
    device_ids_by_imei, _ = await submit_items(
        store.handshakes, build_handshake(build_imei()), build_handshake(device.imei)
    )

    assert device_ids_by_imei == {device.imei: device.id}


async def test_later_handshake_for_one_imei_wins_within_a_batch(session, store, device):
    later_handshake = build_handshake(device.imei)

    await submit_items(store.handshakes, build_handshake(device.imei), later_handshake)

    assert await session.scalar(select(DeviceState.connection_id)) == later_handshake.connection_id


async def test_batch_of_disconnections_keeps_a_newer_connection(session, store, device):
    other_device = await create_device(session)
    handshake, other_handshake = build_handshake(device.imei), build_handshake(other_device.imei)
    await submit_items(store.handshakes, handshake, other_handshake)

    await submit_items(
        store.disconnections,
        Disconnection(device.id, uuid4()),
        Disconnection(other_device.id, other_handshake.connection_id),
    )

    connection_ids = set(await session.scalars(select(DeviceState.connection_id)))
    assert connection_ids == {handshake.connection_id, None}
