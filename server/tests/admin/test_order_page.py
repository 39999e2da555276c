from io import BytesIO

import pytest
from pypdf import PdfReader

from firstfix.orders.models import AttachmentKind, ReviewFlagKind
from firstfix.orders.review_flags import add_review_flag
from tests.admin.pages import get_card_text, get_text, list_order_numbers, parse_page, submit_form
from tests.factories import (
    build_requirement,
    build_step,
    create_attachment,
    create_link,
    create_user,
)
from tests.reports.builders import (
    create_note,
    create_step_result,
    create_synced_order,
    extract_page_texts,
)
from tests.sync.protocol import pull_order, pull_page

PDF_FILE = ("Wiring plan.pdf", b"%PDF-1.7 wiring")


@pytest.fixture
async def completed_order(session, technician):
    requirement = build_requirement("position", "note", label="Position", internal=True)
    order = await create_synced_order(session, technician, [build_step("mount", requirement)])
    await create_step_result(session, order, "mount", {"position": "Behind the glovebox"})
    return order


async def flag_order(session, order, kind=ReviewFlagKind.NO_LOCATION):
    await add_review_flag(session, order.id, kind)
    await session.commit()


async def read_flag_ids(admin_client, order):
    page = parse_page(await admin_client.get(f"/admin/orders/{order.id}"))
    return [element["value"] for element in page.select("[name=flag_ids]")]


async def mark_reviewed(admin_client, order, flag_ids):
    return await admin_client.post(f"/admin/orders/{order.id}/review", data={"flag_ids": flag_ids})


async def list_review_queue(admin_client):
    return list_order_numbers(await admin_client.get("/admin/work-order/list?needs_review=true"))


async def test_page_shows_internal_step_entries(admin_client, completed_order):
    response = await admin_client.get(f"/admin/orders/{completed_order.id}")

    assert "Position Behind the glovebox" in get_card_text(response, "Steps")


async def test_page_shows_notes(session, admin_client, order):
    await create_note(session, order, "Fuse 12")

    assert "Fuse 12" in get_card_text(await admin_client.get(f"/admin/orders/{order.id}"), "Notes")


async def test_history_names_the_old_and_new_assignee(session, admin_client, order):
    assignee = await create_user(session, display_name="Ada Moss")

    response = await submit_form(
        admin_client, f"/admin/work-order/edit/{order.id}", assignee_id=assignee.id
    )

    assert "Robin Hale Installer Sam Carter → Ada Moss" in get_card_text(response, "History")


@pytest.mark.parametrize(("path", "has_position"), [("report", False), ("archive-report", True)])
async def test_only_the_archive_copy_has_internal_entries(
    admin_client, completed_order, path, has_position
):
    response = await admin_client.get(f"/admin/orders/{completed_order.id}/{path}")

    text = " ".join(extract_page_texts(PdfReader(BytesIO(response.content))))
    assert ("Behind the glovebox" in text) == has_position


async def test_cancellation_reaches_the_phone(admin_client, client, order):
    await admin_client.post(f"/admin/orders/{order.id}/cancel")

    assert (await pull_order(client))["cancelledAt"] is not None


async def test_phone_downloads_an_attached_document(admin_client, client, order):
    await admin_client.post(f"/admin/orders/{order.id}/documents", files={"file": PDF_FILE})

    [attachment] = (await pull_order(client))["attachments"]
    assert (await client.get(f"/media/{attachment['remoteKey']}")).content == PDF_FILE[1]


async def test_document_of_another_type_is_refused(admin_client, order):
    files = {"file": ("plan.pdf", b"<html></html>")}

    response = await admin_client.post(f"/admin/orders/{order.id}/documents", files=files)

    assert "Choose a PDF or an image." in get_text(response)


async def test_removed_document_leaves_the_phone(session, admin_client, client, order):
    document = await create_attachment(
        session, order, kind=AttachmentKind.DOCUMENT, created_by_id=None
    )

    await admin_client.post(f"/admin/orders/{order.id}/documents/{document.id}/remove")

    assert (await pull_page(client))["tombstones"] == [
        {"entity": "attachment", "entityId": str(document.id)}
    ]


async def test_photo_of_an_installer_cannot_be_removed(session, admin_client, order):
    photo = await create_attachment(session, order)

    response = await admin_client.post(f"/admin/orders/{order.id}/documents/{photo.id}/remove")

    assert response.status_code == 403


@pytest.mark.parametrize(
    "action", ["cancel", "documents", "documents/{id}/remove", "firmware-overrides/{id}"]
)
async def test_completed_order_refuses_the_action(session, admin_client, completed_order, action):
    document = await create_attachment(session, completed_order, created_by_id=None)
    url = f"/admin/orders/{completed_order.id}/{action.format(id=document.id)}"

    response = await admin_client.post(url, data={"reason": "Agreed"}, files={"file": PDF_FILE})

    assert "can no longer be changed" in get_text(response)


async def test_firmware_override_reaches_the_phone(session, admin_client, client, order):
    link = await create_link(session, order)
    url = f"/admin/orders/{order.id}/firmware-overrides/{link.device_id}"

    await admin_client.post(url, data={"reason": "Update planned"})

    [note] = (await pull_order(client))["notes"]
    assert (note["kind"], note["deviceId"]) == ("firmware_override", str(link.device_id))


async def test_review_removes_the_order_from_the_queue(session, admin_client, order):
    await flag_order(session, order)

    await mark_reviewed(admin_client, order, await read_flag_ids(admin_client, order))

    assert await list_review_queue(admin_client) == []


async def test_review_keeps_a_flag_that_arrived_after_the_page_loaded(session, admin_client, order):
    await flag_order(session, order)
    flag_ids = await read_flag_ids(admin_client, order)
    await flag_order(session, order, ReviewFlagKind.LINK_CONFLICT)

    await mark_reviewed(admin_client, order, flag_ids)

    assert await list_review_queue(admin_client) == [order.number]


async def test_recurring_flag_needs_another_review(session, admin_client, order):
    await flag_order(session, order)
    await mark_reviewed(admin_client, order, await read_flag_ids(admin_client, order))

    await flag_order(session, order)

    assert await list_review_queue(admin_client) == [order.number]


async def test_review_of_an_unflagged_order_names_the_reviewer(admin_client, completed_order):
    response = await mark_reviewed(admin_client, completed_order, [])

    assert "Reviewed by Robin Hale" in get_text(response)
