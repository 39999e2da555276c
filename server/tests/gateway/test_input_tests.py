import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import update

from firstfix.clock import get_current_time
from firstfix.commands import device_state
from firstfix.input_tests.models import InputTest
from tests.commands.orders import create_template_order
from tests.commands.requests import get_check, poll_input_test, run_diagnostics, start_input_test
from tests.factories import create_link
from tests.gateway.frame_builders import DOOR, DRIVER_KEY, IGNITION, get_timestamp_ms
from tests.gateway.responding_tracker import IGNITION_SOURCE


@pytest.fixture
async def order(session, technician):
    return await create_template_order(session, technician)


@pytest.fixture
def tracker(responding_tracker):
    responding_tracker.io_elements |= {IGNITION: bytes(1), DOOR: bytes(1), DRIVER_KEY: bytes(8)}
    return responding_tracker


@pytest.fixture
async def passed_test(client, link, tracker):
    test = await start_input_test(client, link)
    await tracker.send_input_changes(IGNITION, 1, 0)
    return test


async def expire_tests(session):
    await session.execute(update(InputTest).values(deadline_at=get_current_time()))
    await session.commit()


@pytest.mark.parametrize(
    ("input_name", "io_id", "values"),
    [("ignition", IGNITION, (1, 0)), ("door", DOOR, (1, 0)), ("driver_key", DRIVER_KEY, (2**63,))],
)
async def test_passes_once_every_state_is_reported(
    client, link, tracker, input_name, io_id, values
):
    test = await start_input_test(client, link, input_name)

    await tracker.send_input_changes(io_id, *values)

    assert (await poll_input_test(client, test))["status"] == "passed"


async def test_long_poll_returns_with_the_next_state(client, link, tracker):
    test = await start_input_test(client, link)
    poll = asyncio.create_task(poll_input_test(client, test, observedCount=1, waitSeconds=30))
    await asyncio.sleep(0.1)

    await tracker.send_input_changes(IGNITION, 1)

    assert (await asyncio.wait_for(poll, 10))["observedCount"] == 2


async def test_ignores_changes_from_before_the_start(client, link, tracker):
    await tracker.send_input_changes(IGNITION, 0, 1, 0)

    assert (await start_input_test(client, link))["observedCount"] == 1


async def test_ignores_a_buffered_record_that_arrives_after_the_start(client, link, tracker):
    buffered_at = get_timestamp_ms(-5)
    test = await start_input_test(client, link)

    await tracker.send_records(tracker.build_input_record(IGNITION, 1, timestamp_ms=buffered_at))

    assert (await poll_input_test(client, test))["observedCount"] == 1


async def test_counts_records_that_arrive_newest_first(client, link, tracker):
    test = await start_input_test(client, link)
    on_record, off_record = (tracker.build_input_record(IGNITION, value) for value in (1, 0))

    await tracker.send_records(off_record)
    await tracker.send_records(on_record)

    assert (await poll_input_test(client, test))["status"] == "passed"


async def test_ignores_changes_after_the_deadline(session, client, link, tracker):
    test = await start_input_test(client, link)
    await expire_tests(session)

    await tracker.send_input_changes(IGNITION, 1, 0)

    assert (await poll_input_test(client, test))["remediationKey"] == "input_stuck_inactive"


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        (b"\1", ("Stayed on", "input_stuck_active")),
        (b"\0", ("Stayed off", "input_stuck_inactive")),
        (b"", ("Not reported", "not_reported")),
    ],
)
async def test_constant_input_fails_the_run(client, link, tracker, value, expected):
    tracker.io_elements[IGNITION] = value
    await start_input_test(client, link)

    check = get_check(await run_diagnostics(client, link), "ignition")

    assert (check["value"], check["remediationKey"]) == expected


async def test_cannot_start_while_ignition_is_derived_from_voltage(client, link, tracker):
    tracker.read_only_ids.add(IGNITION_SOURCE)

    assert (await start_input_test(client, link))["remediationKey"] == "not_reported"


async def test_fails_at_the_start_without_a_connected_tracker(monkeypatch, client, link):
    monkeypatch.setattr(device_state, "OFFLINE_REFRESH_TIMEOUT", timedelta())

    assert (await start_input_test(client, link))["remediationKey"] == "never_connected"


async def test_untested_input_fails_the_run(client, link, passed_test):
    check = get_check(await run_diagnostics(client, link), "door")

    assert (check["pass"], check["remediationKey"]) == (False, "input_test_required")


async def test_passed_test_carries_over_to_later_runs(session, client, link, passed_test):
    await run_diagnostics(client, link)
    await expire_tests(session)

    assert get_check(await run_diagnostics(client, link), "ignition")["pass"]


async def test_start_returns_the_test_that_has_passed(client, link, passed_test):
    assert (await start_input_test(client, link))["id"] == passed_test["id"]


async def test_passed_test_does_not_carry_over_to_a_new_link(
    session, client, order, device, passed_test
):
    new_link = await create_link(session, order, device)

    assert not get_check(await run_diagnostics(client, new_link), "ignition")["pass"]


async def test_another_user_cannot_read_a_test(other_client, passed_test):
    assert (await other_client.get(f"/input-tests/{passed_test['id']}")).status_code == 404
