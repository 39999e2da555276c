import pytest
from sqlalchemy import select

from firstfix.devices.models import Device
from firstfix.orders.models import ReviewFlag
from firstfix.vehicles.models import Vehicle
from tests.admin.pages import get_card_text
from tests.factories import create_device, create_link, create_order, create_template, save_record
from tests.reports.builders import download_text
from tests.sync.protocol import (
    build_completion_item,
    build_delete_item,
    build_link_item,
    build_removal_item,
    get_error,
    pull_flag_kinds,
    pull_order,
    pull_page,
    push_items,
    push_successfully,
)


@pytest.fixture
async def link(session, other_technician):
    installation = await create_order(session, other_technician)
    link = await create_link(session, installation)
    await save_record(session, installation, {"progress": "completed"})
    return link


@pytest.fixture
async def order(session, technician, link):
    template = await create_template(session, work_order_type="removal")
    return await create_order(
        session, technician, await session.get(Vehicle, link.vehicle_id), template
    )


async def pull_device(client):
    [device] = (await pull_page(client))["devices"]
    return device


async def test_removal_ends_the_link(client, other_client, order, link):
    await push_successfully(client, build_removal_item(order, link.device_id))

    assert (await pull_order(other_client))["deviceLinks"][0]["unlinkedAt"] is not None


@pytest.mark.parametrize(
    ("disposition", "has_company"), [("van_stock", False), ("left_with_customer", True)]
)
async def test_disposition_decides_who_has_the_device(
    client, order, link, disposition, has_company
):
    await push_successfully(
        client, build_removal_item(order, link.device_id, disposition=disposition)
    )

    device = await pull_device(client)
    assert (device["vehicleId"], device["companyId"] is not None) == (None, has_company)


async def test_second_removal_of_a_device_changes_only_the_disposition(client, order, link):
    first_item = build_removal_item(order, link.device_id)

    await push_successfully(
        client, first_item, build_removal_item(order, link.device_id, disposition="not_found")
    )

    [removal] = (await pull_order(client))["deviceRemovals"]
    assert (removal["id"], removal["disposition"]) == (first_item["entityId"], "not_found")


async def test_undone_removal_restores_the_device(client, order, link):
    expected_device = await pull_device(client)
    item = build_removal_item(order, link.device_id)

    await push_successfully(
        client, item, build_delete_item(order, "deviceRemoval", item["entityId"])
    )

    assert await pull_device(client) == expected_device


async def test_removed_device_is_linked_again_without_a_flag(
    session, client, technician, order, link
):
    next_order = await create_order(session, technician)

    await push_successfully(
        client,
        build_removal_item(order, link.device_id),
        build_link_item(next_order, link.device_id),
    )

    assert [item["reviewFlags"] for item in (await pull_page(client))["workOrders"]] == [[], []]


async def test_late_removal_keeps_a_newer_link(session, client, other_technician, order, link):
    device = await session.get(Device, link.device_id)
    newer_link = await create_link(session, await create_order(session, other_technician), device)

    await push_successfully(client, build_removal_item(order, device.id))

    assert (await pull_device(client))["vehicleId"] == str(newer_link.vehicle_id)


async def test_removal_from_another_vehicle_is_flagged(session, client, technician, link):
    order = await create_order(session, technician)

    await push_successfully(
        client, build_removal_item(order, link.device_id, previousVehicleId=link.vehicle_id)
    )

    assert await pull_flag_kinds(client) == {"link_conflict"}


async def test_completion_without_a_removal_is_refused(client, order):
    response = await push_items(client, build_completion_item(order, unsignedReason="Depot closed"))

    assert get_error(response) == (422, "completion_refused")


async def test_report_says_where_the_device_went(client, order, link):
    await push_successfully(
        client,
        build_removal_item(order, link.device_id, disposition="returned_faulty"),
        build_completion_item(order, unsignedReason="Depot closed"),
    )

    device = await pull_device(client)
    assert f"{device['imei']} {device['serial']} Returned as faulty" in await download_text(
        client, order
    )


async def test_device_page_shows_the_removal(client, admin_client, order, link):
    await push_successfully(client, build_removal_item(order, link.device_id))

    response = await admin_client.get(f"/admin/devices/{link.device_id}")

    assert f"Van stock {order.number}" in get_card_text(response, "Removals")


async def test_removal_of_an_unfitted_device_keeps_its_company(session, client, order):
    device = await create_device(session, company_id=order.company_id)

    await push_successfully(client, build_removal_item(order, device.id, previousVehicleId=None))

    await session.refresh(device)
    assert device.company_id == order.company_id


async def test_undo_can_arrive_before_the_deletion_of_a_newer_link(
    session, client, technician, order, link
):
    next_order = await create_order(session, technician)
    removal_item = build_removal_item(order, link.device_id)
    link_item = build_link_item(next_order, link.device_id)

    await push_successfully(
        client,
        removal_item,
        link_item,
        build_delete_item(order, "deviceRemoval", removal_item["entityId"]),
        build_delete_item(next_order, "deviceLink", link_item["entityId"]),
    )

    assert (await pull_device(client))["vehicleId"] == str(order.vehicle_id)


async def test_link_that_is_older_than_a_removal_is_flagged(
    session, client, other_client, other_technician, order, link
):
    vehicle = await session.get(Vehicle, order.vehicle_id)
    earlier_order = await create_order(session, other_technician, vehicle)
    link_item = build_link_item(earlier_order, link.device_id)
    await push_successfully(client, build_removal_item(order, link.device_id))

    await push_successfully(other_client, link_item)

    query = select(ReviewFlag.kind).filter_by(work_order_id=earlier_order.id)
    assert await session.scalar(query) == "link_conflict"
