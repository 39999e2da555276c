from datetime import timedelta

import pytest

from firstfix.commands import device_state
from firstfix.diagnostics.statuses import record_device_statuses
from tests.commands.requests import build_tracker_request, run_diagnostics
from tests.diagnostics.builders import VOLTAGE_RANGES, build_status
from tests.factories import create_link, create_order, create_template


@pytest.fixture(autouse=True)
def skip_offline_wait(monkeypatch):
    monkeypatch.setattr(device_state, "OFFLINE_REFRESH_TIMEOUT", timedelta())


async def test_run_fails_for_a_tracker_that_never_connected(session, client, order):
    run = await run_diagnostics(client, await create_link(session, order))

    assert (run["passed"], run["checks"][0]["remediationKey"]) == (False, "never_connected")


async def test_run_uses_the_sensor_ranges_of_the_pinned_revision(session, client, technician):
    pinned_template = await create_template(session, sensor_ranges=VOLTAGE_RANGES)
    order = await create_order(session, technician, pinned_template_id=pinned_template.id)
    link = await create_link(session, order)
    status = build_status(readings={"supply_voltage": 9.8})
    await record_device_statuses(session, link.device_id, [status])
    await session.commit()

    run = await run_diagnostics(client, link)

    assert [check["name"] for check in run["checks"] if not check["pass"]] == ["supply_voltage"]


async def test_run_refers_to_the_active_link(session, client, order):
    link = await create_link(session, order)

    assert (await run_diagnostics(client, link))["deviceLinkId"] == str(link.id)


async def test_repeated_request_returns_the_first_run(session, client, order):
    request = build_tracker_request(await create_link(session, order))
    first_response = await client.post("/diagnostics", json=request)

    second_response = await client.post("/diagnostics", json=request)

    assert second_response.json()["run"] == first_response.json()["run"]


async def test_run_reaches_the_next_pull(session, client, order):
    link = await create_link(session, order)
    cursor = (await client.get("/sync/pull")).json()["cursor"]

    run = await run_diagnostics(client, link)

    page = (await client.get("/sync/pull", params={"since": cursor})).json()
    assert page["workOrders"][0]["diagnosticRuns"] == [run]
