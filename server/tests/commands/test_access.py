import pytest

from firstfix.clock import get_current_time
from firstfix.devices.models import Device
from firstfix.orders.models import OrderProgress
from tests.commands.requests import (
    build_calibrate,
    build_firmware_check,
    build_set_param,
    build_tracker_request,
    post_command,
)
from tests.factories import create_link, create_order, create_self_installer, save_record


def request_command(client, link):
    return client.post("/commands", json=build_firmware_check(link))


def request_diagnostics(client, link):
    return client.post("/diagnostics", json=build_tracker_request(link))


def request_state(client, link):
    return client.get(f"/devices/{link.device_id}/state")


@pytest.mark.parametrize("send_request", [request_command, request_diagnostics, request_state])
@pytest.mark.parametrize(
    "order_fields", [{"progress": OrderProgress.COMPLETED}, {"cancelled_at": get_current_time()}]
)
async def test_rejects_a_finished_order(session, client, order, link, send_request, order_fields):
    await save_record(session, order, order_fields)

    response = await send_request(client, link)

    assert (response.status_code, response.json()["code"]) == (409, "order_finished")


@pytest.mark.parametrize("send_request", [request_command, request_diagnostics])
async def test_rejects_a_device_that_was_relinked(session, client, technician, link, send_request):
    device = await session.get(Device, link.device_id)
    await create_link(session, await create_order(session, technician), device)

    response = await send_request(client, link)

    assert (response.status_code, response.json()["code"]) == (409, "device_not_linked")


@pytest.mark.parametrize("send_request", [request_command, request_diagnostics])
async def test_hides_the_order_of_another_user(other_client, link, send_request):
    assert (await send_request(other_client, link)).status_code == 404


async def test_hides_the_state_of_a_device_on_another_users_order(other_client, link):
    assert (await request_state(other_client, link)).json()["code"] == "device_not_linked"


async def test_hides_the_command_of_another_user(client, other_client, link):
    command = await post_command(client, build_set_param(link))

    assert (await other_client.get(f"/commands/{command['id']}")).status_code == 404


async def test_repeating_another_users_request_does_not_disclose_it(client, other_client, link):
    request = build_set_param(link)
    await post_command(client, request)

    assert (await other_client.post("/commands", json=request)).status_code == 404


@pytest.mark.parametrize(
    ("build_request", "expected_status_code"),
    [(build_set_param, 403), (build_calibrate, 200), (build_firmware_check, 200)],
)
async def test_self_installer_sends_every_kind_but_set_param(
    session, create_client, build_request, expected_status_code
):
    user = await create_self_installer(session)
    link = await create_link(session, await create_order(session, user))
    client = await create_client(user)

    response = await client.post("/commands", json=build_request(link))

    assert response.status_code == expected_status_code
