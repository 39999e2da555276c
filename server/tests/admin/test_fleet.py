import pytest

from tests.admin.pages import get_card_text, get_field_error, get_text, submit_form
from tests.factories import (
    build_imei,
    create_company,
    create_device,
    create_link,
    create_order,
    create_vehicle,
)
from tests.sync.protocol import build_removal_item, pull_page, push_successfully


async def submit_new_device(admin_client, imei):
    values = {"imei": imei, "serial": "1102447719", "model": "Teltonika FMB130"}
    return await submit_form(admin_client, "/admin/device/create", **values)


async def test_edited_company_reaches_the_phone(session, admin_client, client):
    company = await create_company(session)
    previous_page = await pull_page(client)

    await submit_form(admin_client, f"/admin/company/edit/{company.id}", name="Acme")

    assert (await pull_page(client, previous_page))["companies"][0]["name"] == "Acme"


async def test_invalid_fleet_platform_creates_no_company(admin_client, client):
    await submit_form(
        admin_client, "/admin/company/create", name="Acme", fleet_platform_address="no port"
    )

    assert (await pull_page(client))["companies"] == []


async def test_corrected_plate_reaches_the_phone(session, admin_client, client):
    vehicle = await create_vehicle(session)
    previous_page = await pull_page(client)

    await submit_form(admin_client, f"/admin/vehicle/edit/{vehicle.id}", plate="ab-128-cd")

    assert (await pull_page(client, previous_page))["vehicles"][0]["plate"] == "AB-128-CD"


async def test_plate_of_another_vehicle_is_refused(session, admin_client):
    vehicle = await create_vehicle(session)
    await create_vehicle(session, vehicle.company_id, plate="AB-123-CD")

    response = await submit_form(admin_client, f"/admin/vehicle/edit/{vehicle.id}", plate="ab123cd")

    assert "already has a vehicle" in get_field_error(response, "plate")


async def test_vehicle_cannot_be_created_twice(session, admin_client):
    vehicle = await create_vehicle(session)

    response = await submit_form(
        admin_client, "/admin/vehicle/create", company_id=vehicle.company_id, plate=vehicle.plate
    )

    assert "already has a vehicle" in get_field_error(response, "plate")


async def test_vehicle_search_ignores_separators(session, admin_client):
    await create_vehicle(session, plate="AB-123-CD")
    await create_vehicle(session, plate="EF-456-GH")

    response = await admin_client.get("/admin/vehicle/list?search=ab 123")

    assert get_text(response, ".plate") == "AB-123-CD"


async def test_new_device_reaches_the_phone(admin_client, client):
    imei = build_imei()

    await submit_new_device(admin_client, imei)

    assert (await pull_page(client))["devices"][0]["imei"] == imei


async def test_wrong_check_digit_is_explained(admin_client):
    response = await submit_new_device(admin_client, "490154203237510")

    assert "last digit does not match" in get_field_error(response, "imei")


async def test_device_cannot_be_created_twice(session, admin_client):
    response = await submit_new_device(admin_client, (await create_device(session)).imei)

    assert "already exists" in get_field_error(response, "imei")


async def test_sim_number_can_be_cleared(session, admin_client, client):
    device = await create_device(session, sim_phone_number="+447700900123")

    await submit_form(admin_client, f"/admin/device/edit/{device.id}", sim_phone_number="")

    assert (await pull_page(client))["devices"][0]["simPhoneNumber"] is None


async def test_fitted_device_keeps_its_company(session, admin_client, order):
    link = await create_link(session, order)

    response = await submit_form(
        admin_client, f"/admin/device/edit/{link.device_id}", company_id=""
    )

    assert "belongs to the company of its vehicle" in get_field_error(response, "company_id")


async def test_device_page_lists_every_vehicle_with_the_current_one_first(
    session, admin_client, technician
):
    device = await create_device(session)
    for plate in ("AB-123-CD", "EF-456-GH"):
        order = await create_order(session, technician, await create_vehicle(session, plate=plate))
        await create_link(session, order, device)

    response = await admin_client.get(f"/admin/devices/{device.id}")

    assert get_text(response, "td .plate") == "EF-456-GH AB-123-CD"


async def test_company_cannot_be_created_twice(session, admin_client):
    await create_company(session, name="Acme")

    response = await submit_form(admin_client, "/admin/company/create", name="ACME")

    assert "already has this name" in get_field_error(response, "name")


@pytest.mark.parametrize("part", [("name.txt", b"Dana"), (None, "Da\0na")], ids=["file", "U+0000"])
async def test_text_field_refuses_other_content(admin_client, part):
    response = await admin_client.post(
        "/admin/company/create", data={"name": "Acme"}, files={"contact_name": part}
    )

    assert response.status_code == 400
    assert "is not valid" in response.text


async def test_device_page_ends_a_link_at_the_removal_time(admin_client, client, order, link):
    item = build_removal_item(order, link.device_id, removedAt="2026-03-02T09:00:00Z")
    await push_successfully(client, item)

    response = await admin_client.get(f"/admin/devices/{link.device_id}")

    assert "2 Mar 2026" in get_card_text(response, "Vehicles")
