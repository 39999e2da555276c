"""Each role is refused on each record of another user."""

from unittest.mock import ANY
from uuid import uuid4

import pytest

from tests.factories import (
    create_company,
    create_device,
    create_order,
    create_self_installer,
    create_user,
)
from tests.sync.protocol import (
    build_attachment_item,
    build_company_item,
    build_completion_item,
    build_delete_item,
    build_header_item,
    build_intervention_item,
    build_link_item,
    build_note_item,
    build_removal_item,
    build_sign_off_item,
    build_step_item,
    build_vehicle_item,
    get_error,
    pull_order,
    pull_page,
    push_items,
    push_successfully,
)

ITEM_BUILDERS = {
    "header": build_header_item,
    "intervention": build_intervention_item,
    "link": lambda order: build_link_item(order, uuid4()),
    "step": build_step_item,
    "note": build_note_item,
    "attachment": build_attachment_item,
    "removal": lambda order: build_removal_item(order, uuid4()),
    "sign_off": build_sign_off_item,
    "completion": build_completion_item,
    "vehicle_owner": lambda order: build_vehicle_item(uuid4(), order.vehicle_id),
}


@pytest.fixture(params=[create_user, create_self_installer])
async def other_user(request, session):
    return await request.param(session)


@pytest.fixture
async def other_user_client(create_client, other_user):
    return await create_client(other_user)


@pytest.fixture(params=["deviceLink", "orderNote", "attachment"])
async def child_item(request, session, client, order):
    item = {
        "deviceLink": build_link_item(order, (await create_device(session)).id),
        "orderNote": build_note_item(order),
        "attachment": build_attachment_item(order),
    }[request.param]
    await push_successfully(client, item)
    return item


async def test_pull_omits_orders_of_other_users(other_user_client, order):
    page = await pull_page(other_user_client)

    assert page["workOrders"] + page["tombstones"] == []


@pytest.mark.parametrize("item_name", ITEM_BUILDERS)
async def test_write_to_an_order_of_another_user_is_refused(
    client, other_user_client, order, item_name
):
    page = await pull_page(client)

    response = await push_items(other_user_client, ITEM_BUILDERS[item_name](order))

    assert get_error(response) in {(403, "forbidden"), (404, "not_found")}
    assert await pull_page(client) == page | {"serverTime": ANY}


async def test_deletion_from_an_order_of_another_user_is_refused(
    other_user_client, order, child_item
):
    item = build_delete_item(order, child_item["entity"], child_item["entityId"])

    assert get_error(await push_items(other_user_client, item)) == (404, "not_found")


@pytest.mark.parametrize("operation", ["upsert", "delete"])
async def test_own_order_gives_no_access_to_a_child_of_another(
    session, other_user, other_user_client, child_item, operation
):
    own_order = await create_order(session, other_user)
    payload = child_item["payload"] | {"workOrderId": own_order.id}

    response = await push_items(
        other_user_client, child_item | {"op": operation, "payload": payload}
    )

    assert get_error(response) == (404, "not_found")


async def test_reused_step_result_id_leaves_the_other_order_unchanged(
    session, client, other_user, other_user_client, order
):
    item = build_step_item(order, {"fused": True})
    await push_successfully(client, item)
    own_item = build_step_item(await create_order(session, other_user), {"fused": False})

    await push_successfully(other_user_client, own_item | {"entityId": item["entityId"]})

    assert (await pull_order(client))["stepResults"][0]["values"] == {"fused": True}


@pytest.mark.parametrize("entity_id", [None, uuid4()], ids=["existing", "new"])
async def test_technician_cannot_assign_an_order_to_another_user(
    client, other_technician, order, entity_id
):
    item = build_header_item(order, entity_id, assigneeId=other_technician.id)

    assert get_error(await push_items(client, item)) == (403, "forbidden")


async def test_pushed_company_does_not_overwrite_an_existing_one(session, client):
    company = await create_company(session)

    await push_successfully(client, build_company_item(company.id, name="Renamed"))

    assert (await pull_page(client))["companies"][0]["name"] == company.name
