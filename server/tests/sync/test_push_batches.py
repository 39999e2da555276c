from uuid import uuid4

from sqlalchemy import select

from firstfix.audit.models import AuditEvent
from firstfix.orders import evidence
from firstfix.orders.models import Attachment, StepResult
from tests.factories import create_attachment, create_order
from tests.sync.protocol import (
    build_attachment_item,
    build_delete_item,
    build_step_item,
    get_error,
    push_items,
    push_successfully,
)


async def list_values(session, column):
    return sorted(await session.scalars(select(column)))


async def test_results_are_in_the_order_of_the_items(client, order):
    items = [
        build_step_item(order),
        build_attachment_item(order),
        build_step_item(order, stepId="b"),
    ]

    results = await push_successfully(client, *items)

    assert [result["entityId"] for result in results] == [item["entityId"] for item in items]


async def test_batch_commits_up_to_its_first_failing_item(session, client, order, monkeypatch):
    monkeypatch.setattr(evidence, "MAX_ATTACHMENT_COUNT", 1)
    applied_items = [build_attachment_item(order, fileName="a"), build_step_item(order, stepId="a")]
    failing_item = build_attachment_item(order, fileName="b")

    response = await push_items(
        client, *applied_items, failing_item, build_step_item(order, stepId="b")
    )

    assert response.json()["failedItemId"] == failing_item["id"]
    assert await list_values(session, Attachment.file_name) == ["a"]
    assert await list_values(session, StepResult.step_id) == ["a"]


async def test_item_for_a_foreign_order_does_not_join_the_batch(
    session, client, order, other_technician
):
    foreign_order = await create_order(session, other_technician)

    response = await push_items(
        client, build_step_item(order), build_step_item(foreign_order, stepId="b")
    )

    assert get_error(response) == (404, "not_found")
    assert await list_values(session, StepResult.work_order_id) == [order.id]


async def test_attachment_id_of_another_order_is_refused(session, client, order, technician):
    attachment = await create_attachment(session, await create_order(session, technician))
    failing_item = build_attachment_item(order, attachment.id)

    response = await push_items(client, build_attachment_item(order), failing_item)

    assert response.json()["failedItemId"] == failing_item["id"]


async def test_each_edit_of_one_step_has_its_audit_event(session, client, order):
    await push_successfully(client, *(build_step_item(order, {"volts": text}) for text in "123"))

    events = await session.scalars(
        select(AuditEvent).filter_by(table_name="step_results").order_by(AuditEvent.id)
    )
    assert [event.new_values["values"]["volts"] for event in events] == ["1", "2", "3"]


async def test_repeated_item_does_not_undo_a_later_edit(session, client, order):
    item = build_step_item(order, {"volts": "1"})

    await push_successfully(client, item, build_step_item(order, {"volts": "2"}), item)

    assert await list_values(session, StepResult.values) == [{"volts": "2"}]


async def test_two_steps_with_one_result_id_are_both_stored(session, client, order):
    entity_id = {"entityId": uuid4()}

    await push_successfully(
        client, *(build_step_item(order, stepId=name) | entity_id for name in "ab")
    )

    assert await list_values(session, StepResult.step_id) == ["a", "b"]


async def test_repeated_attachment_keeps_its_first_metadata(session, client, order):
    attachment_id = uuid4()

    await push_successfully(
        client, *(build_attachment_item(order, attachment_id, fileName=name) for name in "ab")
    )

    assert await list_values(session, Attachment.file_name) == ["a"]


async def test_batch_does_not_restore_a_deleted_attachment(session, client, order):
    deleted_id = uuid4()

    await push_successfully(
        client,
        build_delete_item(order, "attachment", deleted_id),
        build_attachment_item(order, deleted_id, fileName="a"),
        build_attachment_item(order, fileName="b"),
    )

    assert await list_values(session, Attachment.file_name) == ["b"]
