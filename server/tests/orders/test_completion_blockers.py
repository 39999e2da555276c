from datetime import timedelta
from uuid import uuid4

import pytest

from firstfix.clock import get_current_time
from firstfix.orders.models import AttachmentKind
from firstfix.sync.changes import reset_epoch
from tests.factories import create_attachment
from tests.sync.protocol import (
    build_delete_item,
    get_error,
    pull_flag_kinds,
    pull_order,
    push,
    push_successfully,
)


@pytest.fixture
async def restored_database(session):
    await reset_epoch(session)
    await session.commit()


@pytest.mark.usefixtures("restored_database")
async def test_run_lost_in_a_restore_flags_the_completion(client, build_completion):
    completion = build_completion(diagnosticRunIds=[uuid4()])

    await push_successfully(client, completion)

    order = await pull_order(client)
    assert order["signatureMediaId"] == completion["payload"]["signatureMediaId"]
    assert order["attachments"][-1]["kind"] == "report"
    assert await pull_flag_kinds(client) == {"diagnostics_lost"}


@pytest.mark.usefixtures("restored_database")
async def test_restore_does_not_excuse_a_completion_without_a_run(client, build_completion):
    response = await push(client, build_completion(diagnosticRunIds=[]))

    assert get_error(response) == (422, "completion_refused")


@pytest.mark.usefixtures("restored_database")
async def test_restore_does_not_excuse_an_unknown_run_made_after_it(client, build_completion):
    completed_at = get_current_time() + timedelta(minutes=31)

    response = await push(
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
