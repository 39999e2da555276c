from datetime import timedelta

import pytest

from firstfix.commands import device_state
from firstfix.diagnostics.statuses import record_device_statuses
from tests.admin.pages import get_text
from tests.commands.requests import get_check, run_diagnostics
from tests.diagnostics.builders import build_status
from tests.factories import create_link, create_order, create_template
from tests.rule_cases import RULE_CASES
from tests.sync.protocol import (
    build_delete_item,
    build_sign_off_item,
    pull_flag_kinds,
    pull_order,
    push_items,
    push_successfully,
)


@pytest.fixture
async def wired_order(session, technician):
    template = await create_template(session, input_tests=["ignition"])
    return await create_order(session, technician, template=template)


@pytest.fixture
async def reporting_link(session, wired_order, monkeypatch):
    monkeypatch.setattr(device_state, "OFFLINE_REFRESH_TIMEOUT", timedelta())
    link = await create_link(session, wired_order)
    await record_device_statuses(session, link.device_id, [build_status()])
    await session.commit()
    return link


@pytest.mark.parametrize("case", RULE_CASES["ignitionReadings"], ids=str)
async def test_validates_the_meter_reading(client, order, case):
    response = await push_items(client, build_sign_off_item(order, ignitionReading=case))

    assert response.is_success == case["isValid"]


async def test_admin_page_shows_pending_diagnostics(client, admin_client, order):
    await push_successfully(client, build_sign_off_item(order))

    assert "Waiting for diagnostics" in get_text(
        await admin_client.get(f"/admin/orders/{order.id}")
    )


async def test_meter_reading_replaces_the_key_test(client, wired_order, reporting_link):
    await push_successfully(
        client, build_sign_off_item(wired_order, deviceLinkIds=[reporting_link.id])
    )

    run = await run_diagnostics(client, reporting_link)

    assert (run["passed"], get_check(run, "ignition")["value"]) == (
        True,
        "Meter: 0.1 V off, 12.6 V on",
    )


async def test_meter_reading_is_not_valid_for_a_later_link(client, wired_order, reporting_link):
    await push_successfully(client, build_sign_off_item(wired_order, deviceLinkIds=[]))

    assert not (await run_diagnostics(client, reporting_link))["passed"]


async def test_distant_phone_gives_no_warning(client, wired_order, reporting_link):
    await push_successfully(client, build_sign_off_item(wired_order))

    run = await run_diagnostics(
        client, reporting_link, phoneLocation={"latitude": 10, "longitude": 10}
    )

    assert run["warnings"] == []


async def test_completion_keeps_the_location_of_the_signing(client, order, build_completion):
    await push_successfully(
        client, build_sign_off_item(order, latitude=53.46), build_completion(completedLat=48.85)
    )

    assert (await pull_order(client))["completedLat"] == 53.46


async def test_completion_after_a_sign_off_is_flagged(client, order, link, build_completion):
    await push_successfully(
        client, build_sign_off_item(order, deviceLinkIds=[link.id]), build_completion()
    )

    assert await pull_flag_kinds(client) == {"diagnostics_deferred"}


async def test_sign_off_does_not_replace_diagnostics(client, order, build_completion):
    response = await push_items(
        client, build_sign_off_item(order), build_completion(diagnosticRunIds=[])
    )

    assert response.json()["code"] == "completion_refused"


async def test_tracker_that_was_linked_after_the_signing_is_flagged(
    client, order, build_completion
):
    await push_successfully(
        client, build_sign_off_item(order, deviceLinkIds=[]), build_completion()
    )

    assert "evidence_changed" in await pull_flag_kinds(client)


async def test_sign_off_can_be_withdrawn(client, order):
    await push_successfully(
        client, build_sign_off_item(order), build_delete_item(order, "signOff", order.id)
    )

    assert (await pull_order(client))["signOff"] is None
