from uuid import uuid4

import pytest

from firstfix.documents.models import LibraryDocument
from firstfix.orders import evidence
from tests.factories import create_attachment, save_record
from tests.sync.protocol import (
    build_attachment_item,
    build_delete_item,
    build_note_item,
    build_step_item,
    get_error,
    pull_order,
    pull_page,
    push_items,
    push_successfully,
)


async def test_step_results_from_two_phones_merge_by_requirement(client, order):
    first_item = build_step_item(order, {"voltage": "12,", "fused": True})
    second_item = build_step_item(order, {"voltage": "12,6", "route": "Glovebox"})

    results = await push_successfully(client, first_item, second_item)

    [step_result] = (await pull_order(client))["stepResults"]
    assert step_result["values"] == {"voltage": "12,6", "fused": True, "route": "Glovebox"}
    assert results[1]["entityId"] == first_item["entityId"]


async def test_step_stays_confirmed_after_a_later_edit(client, order):
    confirmation = build_step_item(order, completedAt="2027-01-09T10:00:00Z")

    await push_successfully(client, confirmation, build_step_item(order, {"fused": True}))

    assert (await pull_order(client))["stepResults"][0]["completedAt"] == "2027-01-09T10:00:00Z"


async def test_notes_merge_by_id(client, order):
    note_id = uuid4()

    await push_successfully(
        client, build_note_item(order, note_id), build_note_item(order, note_id)
    )

    assert len((await pull_order(client))["notes"]) == 1


async def test_relink_note_cannot_be_deleted(client, order):
    note = build_note_item(order, kind="relink")

    response = await push_items(
        client, note, build_delete_item(order, "orderNote", note["entityId"])
    )

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("build_child_item", [build_note_item, build_attachment_item])
async def test_deletion_is_pulled_as_a_tombstone(client, order, build_child_item):
    item = build_child_item(order)

    await push_successfully(
        client, item, build_delete_item(order, item["entity"], item["entityId"])
    )

    page = await pull_page(client)
    assert page["tombstones"] == [{"entity": item["entity"], "entityId": item["entityId"]}]
    assert page["workOrders"][0]["notes"] + page["workOrders"][0]["attachments"] == []


@pytest.mark.parametrize("build_child_item", [build_note_item, build_attachment_item])
async def test_late_upsert_does_not_restore_a_deleted_record(client, order, build_child_item):
    item = build_child_item(order)

    await push_successfully(
        client, build_delete_item(order, item["entity"], item["entityId"]), item
    )

    pulled_order = await pull_order(client)
    assert pulled_order["notes"] + pulled_order["attachments"] == []


async def test_repeated_metadata_keeps_an_uploaded_file(session, client, order):
    attachment = await create_attachment(session, order, remote_key="stored")

    await push_successfully(client, build_attachment_item(order, attachment.id, sha256="f" * 64))

    [pulled_attachment] = (await pull_order(client))["attachments"]
    assert (pulled_attachment["remoteKey"], pulled_attachment["sha256"]) == ("stored", "0" * 64)


async def test_library_manual_needs_no_upload(session, client, order):
    file = {"file_name": "a.pdf", "mime": "application/pdf", "size_bytes": 9, "sha256": "a" * 64}
    document = LibraryDocument(id=uuid4(), title="Manual", device_models=[], remote_key="manual")
    await save_record(session, document, file)

    await push_successfully(
        client, build_attachment_item(order, kind="manual", libraryDocumentId=document.id)
    )

    assert (await pull_order(client))["attachments"][0]["remoteKey"] == "manual"


@pytest.mark.parametrize("overrides", [{"kind": "report"}, {"libraryDocumentId": uuid4()}])
async def test_phone_cannot_forge_a_report_or_a_photo(client, order, overrides):
    response = await push_items(client, build_attachment_item(order, **overrides))

    assert get_error(response) == (422, "invalid_request")


async def test_phone_cannot_delete_an_admin_document(session, client, order):
    document = await create_attachment(session, order, created_by_id=None)

    response = await push_items(client, build_delete_item(order, "attachment", document.id))

    assert get_error(response) == (403, "forbidden")


async def test_attachment_past_the_limit_is_refused(client, order, monkeypatch):
    monkeypatch.setattr(evidence, "MAX_ATTACHMENT_COUNT", 2)

    response = await push_items(client, *(build_attachment_item(order) for _ in range(3)))

    assert get_error(response) == (422, "invalid_request")
    assert len(response.json()["results"]) == 2
