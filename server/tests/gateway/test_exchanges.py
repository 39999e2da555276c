import asyncio

import pytest

from tests.commands.requests import (
    apply_template_settings,
    build_calibrate,
    build_firmware_check,
    build_set_param,
    get_device_state,
    poll_command,
    post_command,
    run_diagnostics,
)
from tests.gateway.fake_tracker import VERSION_RESPONSE
from tests.gateway.frame_builders import build_record, get_timestamp_ms
from tests.gateway.responding_tracker import IGNITION_SOURCE
from tests.sync.protocol import pull_page


async def test_set_param_is_acknowledged_once_getparam_confirms_it(client, link, tracker):
    command = await post_command(client, build_set_param(link, "overspeedThresholdKmh", 110))

    received = await tracker.respond_to_commands(
        "New value 11100:1;11104:110;", "Param ID:11100 Value:1;11104:110"
    )

    assert received == ["setparam 11100:1;11104:110", "getparam 11100;11104"]
    assert (await poll_command(client, command))["status"] == "acknowledged"


async def test_set_param_fails_if_getparam_returns_another_value(client, link, tracker):
    command = await post_command(client, build_set_param(link, "apn", "m2m"))

    await tracker.respond_to_commands("New value 2001:m2m;", "Param ID:2001 Value:internet")

    assert (await poll_command(client, command))["errorCode"] == "not_applied"


async def test_set_param_needs_no_response_to_setparam(
    client, link, start_gateway, connect_tracker, device
):
    port = await start_gateway(optional_response_timeout_seconds=0.05)
    tracker = await connect_tracker(port, device)
    command = await post_command(client, build_set_param(link, "apn", "m2m"))

    await tracker.read_command()
    await tracker.respond_to_commands("Param ID:2001 Value:m2m")

    assert (await poll_command(client, command))["status"] == "acknowledged"


async def test_set_param_updates_only_its_own_stored_parameter(client, link, tracker):
    await asyncio.gather(
        get_device_state(client, link, refresh=True), tracker.respond_to_refresh(build_record())
    )
    command = await post_command(client, build_set_param(link, "apn", "m2m"))

    await tracker.respond_to_commands("New value 2001:m2m;", "Param ID:2001 Value:m2m")
    await poll_command(client, command)

    parameters = (await get_device_state(client, link))["parameters"]
    assert (parameters["apn"], parameters["overspeedThresholdKmh"]) == ("m2m", 90)


@pytest.mark.parametrize(
    "responses",
    [["Unknown command or invalid format"], ["New value", "Param ID:11100 doesn't exist"]],
)
async def test_rejected_command_fails_as_not_supported(client, link, tracker, responses):
    command = await post_command(client, build_set_param(link))

    await tracker.respond_to_commands(*responses)

    assert (await poll_command(client, command))["errorCode"] == "not_supported"


async def test_firmware_check_result_reaches_the_next_pull(client, link, tracker):
    command = await post_command(client, build_firmware_check(link))
    previous_page = await pull_page(client)

    await tracker.respond_to_commands(VERSION_RESPONSE)
    await poll_command(client, command)

    page = await pull_page(client, previous_page)
    assert page["workOrders"][0]["commands"][0]["status"] == "acknowledged"
    assert page["devices"][0]["firmware"] == "03.29.00"


async def test_calibrate_starts_the_accelerometer_calibration(client, link, tracker):
    command = await post_command(client, build_calibrate(link))

    received = await tracker.respond_to_commands("Auto calibration started")

    assert received == ["auto_calibrate:set"]
    assert (await poll_command(client, command))["status"] == "acknowledged"


async def test_refresh_reads_the_firmware_and_the_parameters(client, link, tracker):
    state, _ = await asyncio.gather(
        get_device_state(client, link, refresh=True), tracker.respond_to_refresh(build_record())
    )

    assert state["firmware"] == "03.29.00"
    assert state["parameters"] == {
        "reportingIntervalSeconds": 300,
        "overspeedThresholdKmh": 90,
        "apn": "internet",
    }


@pytest.mark.parametrize(("satellite_count", "expected"), [(3, False), (4, True)])
async def test_diagnostics_evaluate_the_requested_record(
    client, link, responding_tracker, satellite_count, expected
):
    responding_tracker.record_fields = {"satellite_count": satellite_count}

    run = await run_diagnostics(client, link)

    assert run["passed"] is expected


async def test_diagnostics_read_the_firmware(client, link, responding_tracker):
    run = await run_diagnostics(client, link)

    assert run["firmware"] == "03.29.00"


async def test_buffered_record_is_not_the_response_to_getrecord(client, link, tracker):
    refresh_task = asyncio.create_task(get_device_state(client, link, refresh=True))
    await tracker.read_command()

    await tracker.send_records(build_record(timestamp_ms=get_timestamp_ms(-600)))

    assert await tracker.has_no_incoming_data()
    refresh_task.cancel()


async def test_template_without_an_ignition_wire_keeps_the_ignition_source(
    client, link, responding_tracker
):
    await apply_template_settings(client, link)

    assert responding_tracker.parameters[IGNITION_SOURCE] == "4"
