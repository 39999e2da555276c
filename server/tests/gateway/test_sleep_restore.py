from firstfix.orders.service import cancel_order
from tests.commands.orders import sync_order
from tests.commands.requests import (
    apply_template_settings,
    build_template_settings,
    get_device_state,
    poll_command,
    post_command,
)
from tests.factories import create_link, create_order
from tests.gateway.responding_tracker import SLEEP_MODE, wait_until
from tests.sync.protocol import build_delete_item, push_successfully


async def wait_for_sleep_mode(tracker):
    await wait_until(lambda: tracker.parameters[SLEEP_MODE] != "0")
    return tracker.parameters[SLEEP_MODE]


async def test_restores_the_previous_mode_when_the_order_is_synced(
    session, client, order, link, responding_tracker
):
    responding_tracker.parameters[SLEEP_MODE] = "3"
    await apply_template_settings(client, link)
    await apply_template_settings(client, link)

    await sync_order(session, client, order, link)

    assert await wait_for_sleep_mode(responding_tracker) == "3"


async def test_restores_the_mode_when_the_order_is_cancelled(
    session, client, order, link, responding_tracker
):
    await apply_template_settings(client, link)

    await cancel_order(session, order.id)
    await session.commit()

    assert await wait_for_sleep_mode(responding_tracker) == "2"


async def test_restores_the_mode_when_the_link_is_removed(client, order, link, responding_tracker):
    await apply_template_settings(client, link)

    await push_successfully(client, build_delete_item(order, "deviceLink", link.id))

    assert await wait_for_sleep_mode(responding_tracker) == "2"


async def test_keeps_sleep_disabled_on_another_unfinished_order(
    session, client, technician, order, link, device, responding_tracker
):
    await apply_template_settings(client, link)
    next_link = await create_link(session, await create_order(session, technician), device)

    await sync_order(session, client, order, link)
    await get_device_state(client, next_link, refresh=True)

    assert responding_tracker.parameters[SLEEP_MODE] == "0"


async def test_keeps_the_previous_mode_if_the_connection_ends_during_the_write(
    session, client, order, link, port, serve_tracker, responding_tracker
):
    tracker = responding_tracker
    tracker.handle_setparam = lambda _response: tracker.writer.close()
    command = await post_command(client, build_template_settings(link))
    await wait_until(tracker.writer.is_closing)
    tracker.handle_setparam = tracker.send_response
    await serve_tracker(port, tracker)
    await poll_command(client, command)

    await sync_order(session, client, order, link)

    assert await wait_for_sleep_mode(tracker) == "2"
