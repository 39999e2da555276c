import asyncio

import pytest

from firstfix.companies.models import CompanyType
from firstfix.orders.models import OrderProgress
from firstfix.sync.changes import reset_epoch
from tests.factories import (
    create_company,
    create_device,
    create_link,
    create_order,
    create_vehicle,
    save_record,
)
from tests.sync.protocol import (
    build_delete_item,
    build_header_item,
    build_link_item,
    get_ids,
    pull_flag_kinds,
    pull_order,
    push_successfully,
)


@pytest.fixture
async def other_order(session, other_technician, order):
    return await create_order(
        session, other_technician, await create_vehicle(session, order.company_id)
    )


async def has_active_link(client):
    return any(link["unlinkedAt"] is None for link in (await pull_order(client))["deviceLinks"])


async def test_link_sets_the_vehicle_company_and_carrier(session, client, technician, device):
    carrier = await create_company(session, type=CompanyType.CARRIER)
    order = await create_order(session, technician, carrier_id=carrier.id)

    await push_successfully(client, build_link_item(order, device.id))

    await session.refresh(device)
    assert (device.vehicle_id, device.company_id, device.carrier_id) == (
        order.vehicle_id,
        order.company_id,
        carrier.id,
    )


async def test_later_offline_link_wins_and_flags_both_orders(
    client, other_client, order, other_order, device
):
    await push_successfully(other_client, build_link_item(other_order, device.id))

    await push_successfully(client, build_link_item(order, device.id))

    assert [await has_active_link(client), await has_active_link(other_client)] == [True, False]
    assert await pull_flag_kinds(client) == await pull_flag_kinds(other_client) == {"link_conflict"}


async def replay_links_in_reverse(session, client, other_client, order, other_order, device):
    first_item = build_link_item(order, device.id)
    second_item = build_link_item(other_order, device.id, previousVehicleId=order.vehicle_id)
    await reset_epoch(session)
    await session.commit()
    await push_successfully(other_client, second_item)
    await push_successfully(client, first_item)
    return second_item


async def test_newest_link_stays_active_after_a_restore(
    session, client, other_client, order, other_order, device
):
    await replay_links_in_reverse(session, client, other_client, order, other_order, device)

    assert [await has_active_link(client), await has_active_link(other_client)] == [False, True]


async def test_deleting_the_newest_replayed_link_restores_the_earlier_one(
    session, client, other_client, order, other_order, device
):
    item = await replay_links_in_reverse(session, client, other_client, order, other_order, device)

    await push_successfully(
        other_client, build_delete_item(other_order, "deviceLink", item["entityId"])
    )

    await session.refresh(device)
    assert (await has_active_link(client), device.vehicle_id) == (True, order.vehicle_id)


async def test_return_to_the_first_vehicle_stays_active_after_a_restore(
    session, client, other_client, order, other_order, device
):
    first_item = build_link_item(order, device.id, previousVehicleId=other_order.vehicle_id)
    second_item = build_link_item(other_order, device.id, previousVehicleId=order.vehicle_id)
    await reset_epoch(session)
    await session.commit()
    await push_successfully(other_client, second_item)

    await push_successfully(client, first_item)

    assert await has_active_link(other_client)


async def test_concurrent_links_leave_one_active(client, other_client, order, other_order, device):
    await asyncio.gather(
        push_successfully(client, build_link_item(order, device.id)),
        push_successfully(other_client, build_link_item(other_order, device.id)),
    )

    assert await has_active_link(client) != await has_active_link(other_client)


async def test_confirmed_relink_is_not_flagged(session, client, order, other_order, device):
    await create_link(session, other_order, device)
    await save_record(session, other_order, {"progress": OrderProgress.COMPLETED})

    await push_successfully(
        client, build_link_item(order, device.id, previousVehicleId=other_order.vehicle_id)
    )

    assert await pull_flag_kinds(client) == set()


async def test_device_from_a_vehicle_of_another_company_is_flagged(session, client, order):
    vehicle = await create_vehicle(session)
    device = await create_device(session, vehicle_id=vehicle.id, company_id=vehicle.company_id)

    await push_successfully(client, build_link_item(order, device.id, previousVehicleId=vehicle.id))

    assert await pull_flag_kinds(client) == {"device_from_other_company"}


async def test_removing_a_link_restores_the_previous_one(
    session, client, other_client, order, other_order, device
):
    await create_link(session, other_order, device)
    link = await create_link(session, order, device)

    await push_successfully(client, build_delete_item(order, "deviceLink", link.id))

    await session.refresh(device)
    assert device.vehicle_id == other_order.vehicle_id
    assert await has_active_link(other_client)


async def test_removing_both_links_oldest_first_unlinks_the_device(
    session, client, other_client, order, other_order, device
):
    older_link = await create_link(session, other_order, device)
    newer_link = await create_link(session, order, device)

    await push_successfully(
        other_client, build_delete_item(other_order, "deviceLink", older_link.id)
    )
    await push_successfully(client, build_delete_item(order, "deviceLink", newer_link.id))

    await session.refresh(device)
    assert (device.vehicle_id, device.company_id) == (None, None)


async def test_second_link_on_one_order_replaces_the_first(client, order, device):
    items = [build_link_item(order, device.id) for _ in range(2)]

    await push_successfully(client, *items)

    assert get_ids((await pull_order(client))["deviceLinks"]) == {items[1]["entityId"]}
    assert await pull_flag_kinds(client) == set()


async def test_linked_device_follows_a_corrected_vehicle(session, client, order, device):
    await create_link(session, order, device)
    vehicle = await create_vehicle(session, order.company_id)

    await push_successfully(client, build_header_item(order, vehicleId=vehicle.id))

    await session.refresh(device)
    assert device.vehicle_id == vehicle.id
