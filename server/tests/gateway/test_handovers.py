import pytest

from tests.commands.orders import set_fleet_platform, sync_order
from tests.commands.requests import apply_template_settings
from tests.factories import create_link, create_order
from tests.gateway.responding_tracker import (
    SERVER_HOST,
    SERVER_PORT,
    SLEEP_MODE,
    RespondingTracker,
    wait_until,
)
from tests.handovers.requests import (
    expire_handovers,
    has_handover_flag,
    poll_handover,
    retry_handover,
)


@pytest.fixture
async def order(session, order):
    await set_fleet_platform(session, order)
    return order


async def test_restores_sleep_and_then_writes_the_address(
    session, client, order, link, responding_tracker
):
    await apply_template_settings(client, link)
    responding_tracker.commands.clear()

    await sync_order(session, client, order, link)

    assert (await poll_handover(client, order))["status"] == "done"
    writes = [text for text in responding_tracker.commands if text.startswith("setparam")]
    assert writes == ["setparam 102:2", "setparam 2004:fleet.example.com;2005:20500"]


async def test_gateway_that_starts_later_delivers_the_handover(
    session, client, order, link, start_gateway, serve_tracker
):
    await sync_order(session, client, order, link)

    await serve_tracker(await start_gateway(), RespondingTracker())

    assert (await poll_handover(client, order))["status"] == "done"


async def test_is_done_if_the_tracker_disconnects_directly_after_its_response(
    session, client, order, link, responding_tracker
):
    def respond_and_disconnect(response):
        responding_tracker.send_response(response)
        responding_tracker.writer.close()

    responding_tracker.handle_setparam = respond_and_disconnect

    await sync_order(session, client, order, link)

    assert (await poll_handover(client, order))["status"] == "done"


async def test_is_unconfirmed_if_the_tracker_disconnects_without_a_response(
    session, client, order, link, responding_tracker
):
    responding_tracker.handle_setparam = lambda _response: responding_tracker.writer.close()
    await sync_order(session, client, order, link)
    await wait_until(responding_tracker.writer.is_closing)

    await expire_handovers(session)

    assert (await poll_handover(client, order))["errorCode"] == "unconfirmed"


async def test_fails_if_the_address_is_not_read_back(
    session, client, order, link, responding_tracker
):
    responding_tracker.read_only_ids.add(SERVER_PORT)

    await sync_order(session, client, order, link)

    assert (await poll_handover(client, order))["errorCode"] == "not_applied"


async def test_keeps_the_address_if_sleep_cannot_be_restored(
    session, client, order, link, responding_tracker
):
    await apply_template_settings(client, link)
    responding_tracker.read_only_ids.add(SLEEP_MODE)

    await sync_order(session, client, order, link)

    assert (await poll_handover(client, order))["status"] == "failed"
    assert SERVER_HOST not in responding_tracker.parameters


@pytest.mark.parametrize("parameter_id", [SLEEP_MODE, SERVER_HOST])
async def test_successful_retry_removes_the_review_flag(
    session, client, order, link, responding_tracker, parameter_id
):
    await apply_template_settings(client, link)
    responding_tracker.read_only_ids.add(parameter_id)
    await sync_order(session, client, order, link)
    failed_handover = await poll_handover(client, order)
    responding_tracker.read_only_ids.clear()

    await retry_handover(client, failed_handover)

    assert (await poll_handover(client, order))["status"] == "done"
    assert not await has_handover_flag(client, order)


async def test_does_not_redirect_a_tracker_that_moved_to_another_order(
    session, client, technician, order, link, device, connect_tracker, port
):
    await sync_order(session, client, order, link)
    await create_link(session, await create_order(session, technician), device)

    tracker = await connect_tracker(port, device)

    assert await tracker.has_no_incoming_data()


async def test_does_not_redirect_a_tracker_that_moves_during_the_exchange(
    session, client, technician, order, link, device, tracker
):
    await sync_order(session, client, order, link)
    await tracker.read_command()
    await create_link(session, await create_order(session, technician), device)

    tracker.send_response("Param ID:2004 Value:gateway.example.com;2005:5027")

    assert await tracker.has_no_incoming_data()
