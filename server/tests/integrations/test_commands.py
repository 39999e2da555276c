import asyncio
from datetime import timedelta
from uuid import uuid4

from firstfix.gateway.connection_records import Handshake, record_connections
from firstfix.integrations import commands
from tests.commands.orders import PLATFORM_ADDRESS, set_fleet_platform, sync_order
from tests.commands.requests import (
    build_firmware_check,
    build_set_param,
    build_template_settings,
    poll_command,
    post_command,
)
from tests.handovers.requests import poll_handover


async def test_long_poll_delivers_a_command_and_its_result_acknowledges_it(client, platform, link):
    execution = asyncio.create_task(platform.execute_next_command())
    await asyncio.sleep(0.1)

    command = await post_command(client, build_set_param(link, "apn", "m2m"))

    assert (await poll_command(client, command, wait_seconds=5))["status"] == "acknowledged"
    assert (await execution)["payload"] == {"parameter": "apn", "value": "m2m"}


async def test_error_code_fails_the_command(client, platform, link):
    command = await post_command(client, build_set_param(link))

    await platform.execute_next_command(errorCode="not_applied")

    assert (await poll_command(client, command))["errorCode"] == "not_applied"


async def test_concurrent_polls_claim_one_command_for_each_tracker(client, platform, link):
    await post_command(client, build_firmware_check(link))
    await post_command(client, build_set_param(link))

    claims = await asyncio.gather(platform.claim_commands(), platform.claim_commands())

    assert [command["kind"] for claim in claims for command in claim] == ["firmware_check"]


async def test_repeats_a_command_after_the_claim_timeout(monkeypatch, client, platform, link):
    monkeypatch.setattr(commands, "CLAIM_TIMEOUT", timedelta())
    command = await post_command(client, build_firmware_check(link))
    await platform.claim_commands()

    assert (await platform.claim_commands())[0]["id"] == command["id"]


async def test_omits_a_tracker_that_is_connected_to_the_gateway(
    session, client, platform, link, device
):
    await record_connections(session, [Handshake(device.imei, uuid4(), "127.0.0.1")])
    await session.commit()

    await post_command(client, build_firmware_check(link))

    assert await platform.claim_commands() == []


async def test_restores_sleep_and_then_sets_the_server_address(
    session, client, platform, order, link
):
    await set_fleet_platform(session, order)
    await post_command(client, build_template_settings(link))
    await platform.execute_next_command(previousSleepMode=3)
    await sync_order(session, client, order, link)

    payloads = [(await platform.execute_next_command())["payload"] for _ in range(2)]

    assert payloads == [{"sleepMode": 3}, {"address": PLATFORM_ADDRESS}]
    assert (await poll_handover(client, order))["status"] == "done"
