from datetime import timedelta

import pytest

from firstfix.handovers import service
from firstfix.orders.service import cancel_order
from firstfix.periodic_jobs import run_periodic_jobs
from firstfix.tasks import run_in_background
from tests.commands.orders import PLATFORM_ADDRESS, set_fleet_platform, sync_order
from tests.factories import create_link, create_order
from tests.handovers.requests import (
    expire_handovers,
    has_handover_flag,
    poll_handover,
    pull_aggregate,
    retry_handover,
)
from tests.sync.protocol import get_error


@pytest.fixture
async def order(session, order):
    await set_fleet_platform(session, order)
    return order


@pytest.fixture
async def failed_handover(session, client, order, link):
    await sync_order(session, client, order, link)
    await expire_handovers(session)
    return await poll_handover(client, order)


async def test_synced_order_shows_a_pending_handover(session, client, order, link):
    await sync_order(session, client, order, link)

    [handover] = (await pull_aggregate(client, order))["handovers"]
    assert (handover["status"], handover["address"]) == ("pending", PLATFORM_ADDRESS)


async def test_company_without_an_address_gets_no_handover(session, client, order, link):
    await set_fleet_platform(session, order, None)

    await sync_order(session, client, order, link)

    assert (await pull_aggregate(client, order))["handovers"] == []


async def test_cancelled_order_gets_no_handover(session, client, order, link):
    await cancel_order(session, order.id)

    await sync_order(session, client, order, link)

    assert (await pull_aggregate(client, order))["handovers"] == []


async def test_tracker_that_the_completion_omits_gets_no_handover(session, client, order, link):
    await create_link(session, order)

    await sync_order(session, client, order, link)

    [handover] = (await pull_aggregate(client, order))["handovers"]
    assert handover["deviceId"] == str(link.device_id)


async def test_fails_at_once_if_the_tracker_has_moved(
    session, client, technician, order, link, device
):
    await create_link(session, await create_order(session, technician), device)

    await sync_order(session, client, order, link)

    assert (await poll_handover(client, order, 0))["errorCode"] == "device_relinked"


async def test_background_task_fails_a_handover_at_its_deadline(
    monkeypatch, session_factory, media_store, session, client, order, link
):
    monkeypatch.setattr(service, "HANDOVER_TIMEOUT", timedelta())
    await sync_order(session, client, order, link)

    async with run_in_background(run_periodic_jobs(session_factory, media_store)):
        assert (await poll_handover(client, order))["errorCode"] == "no_response"


async def test_failure_flags_the_order(client, order, failed_handover):
    assert await has_handover_flag(client, order)


async def test_retry_uses_the_current_address(session, client, order, failed_handover):
    await set_fleet_platform(session, order, "new.example.com:5027")

    handover = (await retry_handover(client, failed_handover)).json()

    assert (handover["status"], handover["address"]) == ("pending", "new.example.com:5027")


async def test_retry_needs_an_address(session, client, order, failed_handover):
    await set_fleet_platform(session, order, None)

    assert get_error(await retry_handover(client, failed_handover)) == (
        409,
        "fleet_platform_missing",
    )


async def test_retry_refuses_a_tracker_on_another_order(
    session, client, technician, device, failed_handover
):
    await create_link(session, await create_order(session, technician), device)

    assert get_error(await retry_handover(client, failed_handover)) == (409, "device_not_linked")


async def test_retry_refuses_another_user(other_client, failed_handover):
    assert (await retry_handover(other_client, failed_handover)).status_code == 404
