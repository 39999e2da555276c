from datetime import timedelta
from uuid import uuid4

import pytest

from firstfix.commands.models import CommandKind, ConfigCommand
from firstfix.devices.models import Device
from tests.factories import create_attachment, create_diagnostic_run, create_order, save_record
from tests.sync.protocol import (
    build_delete_item,
    build_device_item,
    build_link_item,
    build_note_item,
    build_step_item,
    get_error,
    get_ids,
    pull_flag_kinds,
    pull_order,
    push_items,
    push_successfully,
)


def assert_refused(response, blocker_code):
    assert get_error(response) == (422, "completion_refused")
    assert blocker_code in response.json()["message"]


async def test_completion_is_validated_as_of_completed_at(client, technician, build_completion):
    await push_successfully(client, build_completion())

    order = await pull_order(client)
    assert (order["progress"], order["completedById"]) == ("completed", str(technician.id))
    assert (order["completedLat"], order["completedLng"]) == (45.76, 4.83)
    assert order["syncedAt"] is not None
    assert order["reviewFlags"] == []


async def test_completion_renders_one_report_despite_a_replay(client, build_completion):
    item = build_completion()

    await push_successfully(client, item)
    await push_successfully(client, item)

    kinds = [attachment["kind"] for attachment in (await pull_order(client))["attachments"]]
    assert kinds.count("report") == 1


async def test_report_is_rendered_when_a_later_item_fails(client, build_completion):
    await push_items(client, build_completion(), build_device_item(imei="1"))

    assert (await pull_order(client))["attachments"][-1]["kind"] == "report"


async def test_first_completion_wins(client, build_completion):
    await push_successfully(client, build_completion(), build_completion(customerContactName="Lee"))

    assert (await pull_order(client))["customerContactName"] == "Dana Reyes"
    assert await pull_flag_kinds(client) == {"work_after_completion"}


async def test_completion_waits_for_every_named_file(session, client, order, build_completion):
    missing_ids = {str((await create_attachment(session, order)).id), str(uuid4())}

    response = await push_items(client, build_completion(attachmentIds=missing_ids))

    assert get_error(response) == (409, "files_missing")
    assert set(response.json()["missingAttachmentIds"]) == missing_ids


@pytest.mark.parametrize(
    ("overrides", "blocker_code"),
    [
        ({"attachmentIds": []}, "step_incomplete (mount)"),
        ({"deviceLinkIds": [uuid4()]}, "device_missing"),
        ({"diagnosticRunIds": [uuid4()]}, "diagnostics_missing"),
        ({"completedAt": "2999-01-01T00:00:00Z"}, "diagnostics_expired"),
        ({"customerContactName": " "}, "contact_name_missing"),
        ({"signatureMediaId": None}, "signature_missing"),
    ],
)
async def test_completion_is_refused_on_its_own_evidence(
    client, build_completion, overrides, blocker_code
):
    response = await push_items(client, build_completion(**overrides))

    assert_refused(response, blocker_code)
    assert (await pull_order(client))["progress"] == "in_progress"


async def test_photo_does_not_count_as_a_signature(client, photo, build_completion):
    response = await push_items(client, build_completion(signatureMediaId=photo.id))

    assert_refused(response, "signature_missing")


async def test_run_of_another_order_does_not_count(
    session, client, technician, link, run, build_completion
):
    other_order = await create_order(session, technician)
    other_run = await create_diagnostic_run(
        session, link, work_order_id=other_order.id, ran_at=run.ran_at
    )

    response = await push_items(client, build_completion(diagnosticRunIds=[other_run.id]))

    assert_refused(response, "diagnostics_missing")


async def test_apn_change_after_the_run_refuses_completion(session, client, run, build_completion):
    command = ConfigCommand(
        id=uuid4(),
        work_order_id=run.work_order_id,
        device_id=run.device_id,
        kind=CommandKind.SET_PARAM,
        payload={"parameter": "apn", "value": "internet"},
        created_at=run.ran_at,
        deadline_at=run.ran_at + timedelta(minutes=2),
    )
    await save_record(session, command, {})

    assert_refused(await push_items(client, build_completion()), "diagnostics_stale")


async def test_old_firmware_refuses_completion(session, client, link, build_completion):
    await save_record(session, await session.get(Device, link.device_id), {"firmware": "03.25.00"})

    assert_refused(await push_items(client, build_completion()), "firmware_too_old")


async def test_override_note_admits_old_firmware(session, client, order, link, build_completion):
    await save_record(session, await session.get(Device, link.device_id), {"firmware": "03.25.00"})
    note = build_note_item(order, kind="firmware_override", deviceId=link.device_id)

    await push_successfully(client, note, build_completion())

    assert await pull_flag_kinds(client) == {"firmware_override"}


async def test_late_step_value_does_not_change_a_completed_order(client, order, build_completion):
    await push_successfully(client, build_completion(), build_step_item(order, {"fused": False}))

    assert (await pull_order(client))["stepResults"][0]["values"] == {"fused": True}


async def test_late_deletion_does_not_change_a_completed_order(
    client, order, photo, build_completion
):
    await push_successfully(
        client, build_completion(), build_delete_item(order, "attachment", photo.id)
    )

    assert str(photo.id) in get_ids((await pull_order(client))["attachments"])


async def test_late_link_does_not_replace_the_tested_link(client, order, link, build_completion):
    await push_successfully(client, build_completion(), build_link_item(order, link.device_id))

    assert get_ids((await pull_order(client))["deviceLinks"]) == {str(link.id)}


async def test_late_note_is_added_to_a_completed_order(client, order, build_completion):
    note = build_note_item(order)

    await push_successfully(client, build_completion(), note)

    assert get_ids((await pull_order(client))["notes"]) == {note["entityId"]}
