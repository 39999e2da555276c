from datetime import timedelta
from uuid import uuid4

import pytest

from firstfix.clock import get_current_time
from firstfix.devices.models import Device
from firstfix.media.limits import MAX_PHOTO_COUNT
from firstfix.orders.models import AttachmentKind
from firstfix.orders.service import update_order_header
from firstfix.sync.changes import reset_epoch
from firstfix.templates.models import GuideTemplate
from tests.factories import create_attachment, save_record
from tests.sync.protocol import (
    build_delete_item,
    build_note_item,
    build_step_item,
    get_error,
    pull_flag_kinds,
    pull_order,
    push_items,
    push_successfully,
)


@pytest.fixture
async def restored_database(session):
    await reset_epoch(session)
    await session.commit()


@pytest.fixture
async def extra_photo_ids(session, order, photo):
    """With `photo`, these exceed the limit by one."""
    return [
        (await create_attachment(session, order, remote_key=photo.remote_key)).id
        for _ in range(MAX_PHOTO_COUNT)
    ]


@pytest.mark.usefixtures("restored_database")
async def test_run_lost_in_a_restore_flags_the_completion(client, build_completion):
    completion = build_completion(diagnosticRunIds=[uuid4()])

    await push_successfully(client, completion)

    order = await pull_order(client)
    assert order["signatureMediaId"] == completion["payload"]["signatureMediaId"]
    assert order["attachments"][-1]["kind"] == "report"
    assert await pull_flag_kinds(client) == {"diagnostics_lost"}


@pytest.mark.usefixtures("restored_database")
async def test_completion_without_a_run_is_refused_after_a_restore(client, build_completion):
    response = await push_items(client, build_completion(diagnosticRunIds=[]))

    assert get_error(response) == (422, "completion_refused")


@pytest.mark.usefixtures("restored_database")
async def test_unknown_run_from_after_a_restore_is_refused(client, build_completion):
    completed_at = get_current_time() + timedelta(minutes=31)

    response = await push_items(
        client, build_completion(diagnosticRunIds=[uuid4()], completedAt=completed_at)
    )

    assert get_error(response) == (422, "completion_refused")


async def test_photo_deleted_on_the_users_other_phone_flags_the_completion(
    client, order, photo, build_completion
):
    deletion = build_delete_item(order, "attachment", photo.id)

    await push_successfully(client, deletion, build_completion())

    assert await pull_flag_kinds(client) == {"evidence_changed"}


async def test_completion_does_not_await_the_files_of_another_phone(
    session, client, order, build_completion
):
    photo = await create_attachment(session, order, step_id="mount", requirement_id="unit")
    signature = await create_attachment(session, order, kind=AttachmentKind.SIGNATURE)
    ids = [photo.id, signature.id]

    await push_successfully(
        client,
        build_completion(
            attachmentIds=ids, nonLocalAttachmentIds=ids, signatureMediaId=signature.id
        ),
    )

    assert await pull_flag_kinds(client) == {"evidence_changed", "unsigned"}


async def test_missing_value_is_refused_despite_a_missing_file(
    client, order, photo, build_completion
):
    deletion = build_delete_item(order, "attachment", photo.id)

    response = await push_items(
        client, deletion, build_step_item(order, {"fused": None}), build_completion()
    )

    assert get_error(response) == (422, "completion_refused")


async def test_old_firmware_is_refused_despite_another_assignee(
    session, client, other_client, other_technician, link, build_completion
):
    await save_record(session, await session.get(Device, link.device_id), {"firmware": "03.25.00"})
    order = await update_order_header(session, link.work_order_id, assignee_id=other_technician.id)
    await session.commit()
    await push_successfully(other_client, build_note_item(order))

    assert get_error(await push_items(client, build_completion())) == (422, "completion_refused")


async def test_completion_with_too_many_photos_is_refused(
    client, photo, extra_photo_ids, build_completion
):
    response = await push_items(
        client, build_completion(attachmentIds=[photo.id, *extra_photo_ids])
    )

    assert get_error(response) == (422, "completion_refused")


async def test_photo_past_the_limit_from_another_phone_flags_the_completion(
    client, photo, extra_photo_ids, build_completion
):
    await push_successfully(
        client, build_completion(attachmentIds=[photo.id, *extra_photo_ids[1:]])
    )

    assert await pull_flag_kinds(client) == {"evidence_changed"}


async def test_run_without_a_check_of_the_template_flags_the_completion(
    session, client, order, build_completion
):
    template = await session.get(GuideTemplate, order.template_id)
    await save_record(session, template, {"input_tests": ["ignition"]})

    await push_successfully(client, build_completion())

    assert await pull_flag_kinds(client) == {"template_changed"}
