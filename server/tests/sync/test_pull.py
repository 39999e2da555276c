from uuid import UUID

import pytest

from firstfix.orders.service import cancel_order, update_order_header
from firstfix.sync.changes import reset_epoch
from tests.factories import create_device, create_link, create_order
from tests.sync.protocol import (
    build_attachment_item,
    build_delete_item,
    build_link_item,
    build_note_item,
    get_error,
    get_ids,
    pull_page,
    push_successfully,
)


@pytest.fixture
def small_pages(monkeypatch):
    for name in (
        "FIRST_ORDER_PAGE_SIZE",
        "ORDER_PAGE_SIZE",
        "REFERENCE_PAGE_SIZE",
        "REFERENCE_PAGE_SIZE_WITH_ORDERS",
    ):
        monkeypatch.setattr(f"firstfix.sync.pull.{name}", 2)


async def pull_all_pages(client, previous_page=None):
    pages = [await pull_page(client, previous_page)]
    while pages[-1]["hasMore"]:
        pages.append(await pull_page(client, pages[-1]))
    return pages


async def test_pull_without_changes_is_empty_and_under_1_kb(client, order):
    cursor = (await pull_page(client))["cursor"]

    response = await client.get("/sync/pull", params={"since": cursor})

    assert (response.json()["workOrders"], response.json()["hasMore"]) == ([], False)
    assert len(response.content) < 1000


async def test_cursor_advances_past_the_orders_of_other_users(session, client, other_technician):
    other_order = await create_order(session, other_technician)
    page = await pull_page(client)
    await cancel_order(session, other_order.id)
    await session.commit()

    next_page = await pull_page(client, page)

    assert next_page["workOrders"] == []
    assert next_page["cursor"] == (await pull_page(client))["cursor"] != page["cursor"]


async def test_pull_returns_only_changes_after_the_cursor(session, client):
    await create_device(session)
    page = await pull_page(client)
    device = await create_device(session)

    assert get_ids((await pull_page(client, page))["devices"]) == {str(device.id)}


async def test_pages_return_each_record_once(session, client, small_pages):
    devices = [await create_device(session) for _ in range(5)]

    pages = await pull_all_pages(client)

    pulled_ids = [device["id"] for page in pages for device in page["devices"]]
    assert sorted(pulled_ids) == sorted(str(device.id) for device in devices)
    assert [page["remainingCount"] for page in pages] == [3, 1, 0]


async def test_first_sync_returns_devices_in_id_order(session, client, small_pages):
    device_ids = sorted([str((await create_device(session)).id) for _ in range(6)])

    pages = await pull_all_pages(client)

    assert [item for page in pages for item in sorted(get_ids(page["devices"]))] == device_ids


async def test_first_sync_includes_a_lower_id_that_is_created_meanwhile(
    session, client, small_pages
):
    for _ in range(3):
        await create_device(session)
    first_page = await pull_page(client)
    device = await create_device(session, id=UUID(int=1))

    pages = await pull_all_pages(client, first_page)

    assert get_ids(pages[-1]["devices"]) == {str(device.id)}


async def test_pages_after_the_first_sync_return_every_change(session, client, small_pages):
    *_, last_page = await pull_all_pages(client)
    device_ids = {str((await create_device(session)).id) for _ in range(5)}

    pages = await pull_all_pages(client, last_page)

    assert {device["id"] for page in pages for device in page["devices"]} == device_ids


async def test_pages_return_every_order(session, client, technician, small_pages):
    order_ids = {str((await create_order(session, technician)).id) for _ in range(3)}

    pages = await pull_all_pages(client)

    assert {order["id"] for page in pages for order in page["workOrders"]} == order_ids


async def test_order_arrives_whole_before_older_reference_data(
    session, client, technician, small_pages
):
    for _ in range(5):
        await create_device(session)
    order = await create_order(session, technician)
    link = await create_link(session, order)

    page = await pull_page(client)

    assert page["hasMore"]
    assert get_ids(page["workOrders"]) == {str(order.id)}
    assert get_ids(page["vehicles"]) == {str(order.vehicle_id)}
    assert get_ids(page["companies"]) == {str(order.company_id)}
    assert get_ids(page["templates"]) == {str(order.template_id)}
    assert str(link.device_id) in get_ids(page["devices"])


async def test_reassigned_order_is_a_tombstone_for_the_former_assignee(
    session, client, other_technician, order
):
    previous_page = await pull_page(client)
    await update_order_header(session, order.id, assignee_id=other_technician.id)
    await session.commit()

    page = await pull_page(client, previous_page)

    assert page["workOrders"] == []
    assert page["tombstones"] == [{"entity": "workOrder", "entityId": str(order.id)}]


async def test_former_assignee_receives_the_tombstones_of_children(
    session, client, other_client, other_technician, order
):
    note = build_note_item(order)
    await push_successfully(client, note)
    await update_order_header(session, order.id, assignee_id=other_technician.id)
    await session.commit()

    await push_successfully(other_client, build_delete_item(order, "orderNote", note["entityId"]))

    tombstones = (await pull_page(client))["tombstones"]
    assert {"entity": "orderNote", "entityId": note["entityId"]} in tombstones


async def test_replay_of_a_removed_link_resends_its_device(session, client, order):
    device = await create_device(session)
    link = build_link_item(order, device.id)
    items = link, build_delete_item(order, "deviceLink", link["entityId"])
    await push_successfully(client, *items)
    previous_page = await pull_page(client)

    await push_successfully(client, *items)

    assert get_ids((await pull_page(client, previous_page))["devices"]) == {str(device.id)}


async def test_new_assignee_receives_the_earlier_work(
    session, client, other_client, other_technician, order
):
    note = build_note_item(order)
    await push_successfully(client, note)
    previous_page = await pull_page(other_client)
    await update_order_header(session, order.id, assignee_id=other_technician.id)
    await session.commit()

    page = await pull_page(other_client, previous_page)

    assert get_ids(page["workOrders"][0]["notes"]) == {note["entityId"]}


async def test_cancelled_order_is_pulled_with_its_time(session, client, order):
    previous_page = await pull_page(client)
    await cancel_order(session, order.id)
    await session.commit()

    assert (await pull_page(client, previous_page))["workOrders"][0]["cancelledAt"] is not None


async def test_cursor_of_another_epoch_starts_over(session, client, order):
    previous_page = await pull_page(client)
    epoch = await reset_epoch(session)
    await session.commit()

    page = await pull_page(client, previous_page)

    assert page["epoch"] == str(epoch)
    assert get_ids(page["workOrders"]) == {str(order.id)}


async def test_malformed_cursor_is_refused(client):
    response = await client.get("/sync/pull", params={"since": "2027-01-09"})

    assert get_error(response) == (422, "invalid_request")


async def test_first_page_has_an_open_order_behind_a_long_history(
    session, client, technician, small_pages
):
    for _ in range(3):
        await cancel_order(session, (await create_order(session, technician)).id)
    order = await create_order(session, technician)

    assert str(order.id) in get_ids((await pull_page(client))["workOrders"])


async def test_page_ends_at_the_order_that_reaches_the_child_limit(
    session, client, technician, monkeypatch
):
    monkeypatch.setattr("firstfix.sync.streams.MAX_PAGE_CHILD_COUNT", 2)
    orders = [await create_order(session, technician) for _ in range(3)]
    previous_page = await pull_page(client)
    await push_successfully(client, *map(build_attachment_item, orders))

    pages = await pull_all_pages(client, previous_page)

    assert [len(page["workOrders"]) for page in pages] == [2, 1]


@pytest.mark.parametrize("model", ["", "NULL", 'a "b" \\ {c}, [d]\n', "Трекер 🚚"])
async def test_row_set_preserves_text(session, client, model):
    await create_device(session, model=model)

    assert (await pull_page(client))["devices"][0]["model"] == model


async def test_row_set_has_the_same_device_as_the_search(session, client):
    device = await create_device(session)
    response = await client.get("/devices", params={"q": device.imei})

    assert (await pull_page(client))["devices"] == response.json()["devices"]
