import hashlib

from tests.commands.orders import sync_order
from tests.commands.requests import build_firmware_check, get_device_state, post_command
from tests.factories import create_link, create_order
from tests.integrations.fleet_platform import build_record


async def test_stores_only_the_hash_of_a_token(platform):
    token = platform.client.headers["Authorization"].removeprefix("Bearer ")

    assert platform.key.token_hash == hashlib.sha256(token.encode()).digest()


async def test_refuses_the_token_of_an_app_user(client):
    assert (await client.get("/integrations/installations")).status_code == 401


async def test_key_does_not_reach_the_api_of_the_app(platform):
    assert (await platform.client.get("/sync/pull")).status_code == 401


async def test_ignores_records_for_a_device_of_another_company(
    client, other_platform, link, device
):
    response = await other_platform.post_records(build_record(device))

    assert response.json() == {"unknownImeis": [device.imei]}
    assert (await get_device_state(client, link))["connection"] == "never_connected"


async def test_omits_commands_of_another_company(client, other_platform, link):
    await post_command(client, build_firmware_check(link))

    assert await other_platform.claim_commands() == []


async def test_key_without_a_company_reaches_every_device(client, create_platform, link):
    await post_command(client, build_firmware_check(link))

    assert len(await (await create_platform(None)).claim_commands()) == 1


async def test_refuses_a_result_from_another_key(client, platform, other_platform, link):
    await post_command(client, build_firmware_check(link))
    [command] = await platform.claim_commands()

    assert (await other_platform.post_result(command)).status_code == 404


async def test_refuses_a_result_once_the_device_has_another_company(
    session, client, technician, platform, link, device
):
    await post_command(client, build_firmware_check(link))
    [command] = await platform.claim_commands()

    await create_link(session, await create_order(session, technician), device)

    assert (await platform.post_result(command)).status_code == 404


async def test_omits_installations_of_another_company(session, client, order, link, other_platform):
    await sync_order(session, client, order, link)

    assert (await other_platform.list_installations())["installations"] == []
