import asyncio
from datetime import timedelta

import pytest

from firstfix.commands import device_state
from tests.commands.orders import create_template_order
from tests.commands.requests import (
    build_set_param,
    get_check,
    get_device_state,
    poll_input_test,
    post_command,
    run_diagnostics,
    start_input_test,
)
from tests.factories import create_link
from tests.integrations.fleet_platform import build_record


@pytest.fixture
async def changed_apn(client, platform, link, device):
    await post_command(client, build_set_param(link, "apn", "m2m"))
    await platform.execute_next_command(build_record(device))


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, True),
        ({"satelliteCount": 3}, False),
        ({"signalLevel": 99}, False),
        ({"hdop": None}, False),
        ({"longitude": None}, False),
        ({"longitude": 0}, True),
    ],
)
async def test_run_evaluates_the_posted_record(client, platform, link, device, fields, expected):
    run, _ = await asyncio.gather(
        run_diagnostics(client, link),
        platform.execute_next_command(build_record(device, **fields), firmware="4.1"),
    )

    assert (run["passed"], run["firmware"]) == (expected, "4.1")


@pytest.mark.usefixtures("changed_apn")
async def test_run_ignores_a_record_from_before_an_apn_change(monkeypatch, client, link):
    monkeypatch.setattr(device_state, "REFRESH_TIMEOUT", timedelta())

    run = await run_diagnostics(client, link)

    assert not get_check(run, "last_report")["pass"]


@pytest.mark.usefixtures("changed_apn")
async def test_run_passes_with_a_record_from_after_an_apn_change(client, platform, link, device):
    run, _ = await asyncio.gather(
        run_diagnostics(client, link), platform.execute_next_command(build_record(device))
    )

    assert run["passed"]


async def test_input_test_observes_posted_records(
    session, client, technician, create_platform, device
):
    link = await create_link(session, await create_template_order(session, technician), device)
    platform = await create_platform(device.company_id)
    test, _ = await asyncio.gather(
        start_input_test(client, link),
        platform.execute_next_command(build_record(device, readings={"ignition": 0})),
    )

    await platform.post_records(
        *(build_record(device, readings={"ignition": value}) for value in (1, 0))
    )

    assert (await poll_input_test(client, test))["status"] == "passed"


async def test_posted_record_makes_the_tracker_online(client, platform, link, device):
    await platform.post_records(build_record(device))

    assert (await get_device_state(client, link))["connection"] == "online"


@pytest.mark.parametrize(
    "fields",
    [
        {"satellites": 9},
        {"readings": {"voltage": 12}},
        {"latitude": 91},
        {"maxSignalLevel": 0},
        {"timestamp": "2027-01-09T10:00:00"},
        {"vin": "\0"},
    ],
)
async def test_rejects_an_invalid_record(platform, link, device, fields):
    assert (await platform.post_records(build_record(device, **fields))).status_code == 422


async def test_accepts_a_timestamp_with_any_utc_offset(platform, link, device):
    record = build_record(device, timestamp="2026-07-14T10:00:00+23:00")

    assert (await platform.post_records(record)).status_code == 200
