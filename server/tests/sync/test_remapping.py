import asyncio

from tests.factories import build_imei, create_company, create_device, create_vehicle
from tests.sync.protocol import (
    build_device_item,
    build_header_item,
    build_link_item,
    build_vehicle_item,
    get_error,
    pull_order,
    pull_page,
    push_items,
    push_successfully,
)


async def test_duplicate_imei_returns_the_existing_id(session, client):
    device = await create_device(session)

    [result] = await push_successfully(client, build_device_item(imei=device.imei))

    assert result["entityId"] == str(device.id)


async def test_duplicate_plate_fills_only_the_empty_fields(session, client):
    vehicle = await create_vehicle(session, plate="AB-123-CD")
    item = build_vehicle_item(vehicle.company_id, plate="ab 123 cd", vin="VF1", make="Iveco")

    [result] = await push_successfully(client, item)

    await session.refresh(vehicle)
    assert result["entityId"] == str(vehicle.id)
    assert (vehicle.plate, vehicle.vin, vehicle.make) == ("AB-123-CD", "VF1", "Ford")


async def test_same_plate_in_another_company_is_another_vehicle(session, client):
    await create_vehicle(session, plate="AB-123-CD")
    item = build_vehicle_item((await create_company(session)).id)

    [result] = await push_successfully(client, item)

    assert result["entityId"] == item["entityId"]


async def test_later_item_in_the_batch_may_use_the_duplicate_id(session, client, order):
    vehicle = await create_vehicle(session, order.company_id, plate="AB-123-CD")
    duplicate = build_vehicle_item(order.company_id)

    await push_successfully(
        client, duplicate, build_header_item(order, vehicleId=duplicate["entityId"])
    )

    assert (await pull_order(client))["vehicleId"] == str(vehicle.id)


async def test_later_push_may_use_the_duplicate_id(session, client, order):
    device = await create_device(session)
    duplicate = build_device_item(imei=device.imei)
    await push_successfully(client, duplicate)

    await push_successfully(client, build_link_item(order, duplicate["entityId"]))

    assert (await pull_order(client))["deviceLinks"][0]["deviceId"] == str(device.id)


async def test_two_phones_that_create_one_imei_at_once_get_one_id(client, other_client):
    imei = build_imei()

    [first_result], [second_result] = await asyncio.gather(
        push_successfully(client, build_device_item(imei=imei)),
        push_successfully(other_client, build_device_item(imei=imei)),
    )

    assert first_result["entityId"] == second_result["entityId"]


async def test_known_vehicle_takes_the_pushed_details(session, client):
    vehicle = await create_vehicle(session, plate="AB-123-CD")

    await push_successfully(client, build_vehicle_item(vehicle.company_id, vehicle.id, make="MAN"))

    assert (await pull_page(client))["vehicles"][0]["make"] == "MAN"


async def test_pushed_details_keep_a_plate_that_an_admin_corrected(session, client):
    vehicle = await create_vehicle(session, plate="AB-128-CD")
    item = build_vehicle_item(vehicle.company_id, vehicle.id, plate="AB-123-CD", make="MAN")

    await push_successfully(client, item)

    [pulled_vehicle] = (await pull_page(client))["vehicles"]
    assert (pulled_vehicle["plate"], pulled_vehicle["make"]) == ("AB-128-CD", "MAN")


async def test_company_of_a_vehicle_cannot_change(session, client, order):
    other_company = await create_company(session)

    response = await push_items(client, build_vehicle_item(other_company.id, order.vehicle_id))

    assert get_error(response) == (403, "forbidden")


async def test_imei_of_a_device_cannot_change(session, client):
    device = await create_device(session)

    assert get_error(await push_items(client, build_device_item(device.id))) == (
        422,
        "invalid_request",
    )
