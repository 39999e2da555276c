import asyncio
from datetime import timedelta

from sqlalchemy import text

from firstfix.commands import device_state, service
from tests.commands.requests import (
    build_calibrate,
    build_firmware_check,
    poll_command,
    post_command,
    run_diagnostics,
)
from tests.gateway.fake_tracker import VERSION_RESPONSE
from tests.gateway.frame_builders import build_record
from tests.gateway.responding_tracker import RespondingTracker

TERMINATE_OTHER_CONNECTIONS = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
""")


async def terminate_database_connections(session):
    """Leaves the gateway as a database restart does, and gives the API a new pool."""
    await session.execute(TERMINATE_OTHER_CONNECTIONS)
    await session.commit()
    await session.bind.dispose()


async def test_keeps_one_command_in_flight(client, link, tracker):
    await post_command(client, build_firmware_check(link))
    await post_command(client, build_calibrate(link))

    assert await tracker.read_command() == "getver"
    assert await tracker.has_no_incoming_data()


async def test_delivers_pending_commands_in_order_on_connect(
    client, link, connect_tracker, port, device
):
    await post_command(client, build_firmware_check(link))
    await post_command(client, build_calibrate(link))

    tracker = await connect_tracker(port, device)

    received = await tracker.respond_to_commands(VERSION_RESPONSE, "Calibration started")
    assert received == ["getver", "auto_calibrate:set"]


async def test_ignores_text_that_does_not_fit_the_command(client, link, tracker):
    command = await post_command(client, build_calibrate(link))

    await tracker.respond_to_commands("T=21.5;H=40")

    assert (await poll_command(client, command, wait_seconds=0.2))["status"] == "sent"


async def test_resends_a_command_after_the_response_timeout(
    client, link, start_gateway, connect_tracker, device
):
    tracker = await connect_tracker(await start_gateway(response_timeout_seconds=0.05), device)

    await post_command(client, build_firmware_check(link))

    assert [await tracker.read_command(), await tracker.read_command()] == ["getver", "getver"]


async def test_resends_the_command_in_flight_after_a_reconnect(
    client, link, tracker, connect_tracker, port, device
):
    await post_command(client, build_firmware_check(link))
    await tracker.read_command()

    reconnected_tracker = await connect_tracker(port, device)

    assert await reconnected_tracker.read_command() == "getver"


async def test_does_not_deliver_after_the_deadline(
    monkeypatch, client, link, connect_tracker, port, device
):
    monkeypatch.setattr(service, "COMMAND_TIMEOUT_SECONDS", 0)
    await post_command(client, build_firmware_check(link))

    tracker = await connect_tracker(port, device)

    assert await tracker.has_no_incoming_data()


async def test_does_not_deliver_to_a_device_that_was_removed_from_the_order(
    session, client, link, connect_tracker, port, device
):
    await post_command(client, build_firmware_check(link))
    await session.delete(link)
    await session.commit()

    tracker = await connect_tracker(port, device)

    assert await tracker.has_no_incoming_data()


async def test_diagnostics_wait_for_a_tracker_that_is_connecting(client, link, serve_tracker, port):
    run_task = asyncio.create_task(run_diagnostics(client, link))
    await asyncio.sleep(0.2)

    await serve_tracker(port, RespondingTracker())

    assert (await run_task)["passed"]


async def test_diagnostics_stop_waiting_when_the_tracker_disconnects(
    monkeypatch, client, link, tracker
):
    monkeypatch.setattr(device_state, "OFFLINE_REFRESH_TIMEOUT", timedelta())
    run_task = asyncio.create_task(run_diagnostics(client, link))
    await tracker.read_command()

    tracker.writer.close()

    finished_tasks, _ = await asyncio.wait([run_task], timeout=10)
    assert finished_tasks == {run_task}


async def test_keeps_the_tracker_connection_when_database_connections_end(session, tracker):
    await terminate_database_connections(session)

    assert await tracker.send_records(build_record()) == 1


async def test_delivers_a_command_that_was_posted_while_the_listener_was_down(
    session, client, link, tracker
):
    await terminate_database_connections(session)
    command = await post_command(client, build_firmware_check(link))

    await tracker.respond_to_commands(VERSION_RESPONSE)

    assert (await poll_command(client, command))["status"] == "acknowledged"
