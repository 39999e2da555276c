from datetime import UTC, datetime

import pytest

from tests.admin.pages import get_field_error, get_text, submit_form
from tests.factories import (
    create_company,
    create_installer_profile,
    create_order,
    create_self_installer,
    create_template,
    create_user,
    create_vehicle,
)
from tests.reports.builders import create_synced_order
from tests.sync.protocol import pull_order, pull_page


@pytest.fixture
async def company(session):
    return await create_company(session)


@pytest.fixture
async def submit_new_order(session, admin_client, technician, company):
    template = await create_template(session, self_install_allowed=False)
    values = {
        "company_id": company.id,
        "plate": "AB-123-CD",
        "template_slug": template.slug,
        "assignee_id": technician.id,
    }
    return lambda **changes: submit_form(
        admin_client, "/admin/work-order/create", **values | changes
    )


async def edit_order(admin_client, order, **changes):
    return await submit_form(admin_client, f"/admin/work-order/edit/{order.id}", **changes)


async def test_new_order_reaches_the_phone_with_its_vehicle(submit_new_order, client):
    await submit_new_order(make="Iveco")

    page = await pull_page(client)
    assert [(item["id"], item["make"]) for item in page["vehicles"]] == [
        (page["workOrders"][0]["vehicleId"], "Iveco")
    ]


async def test_known_plate_selects_its_vehicle(session, submit_new_order, client, company):
    vehicle = await create_vehicle(session, company.id, plate="AB-123-CD")

    await submit_new_order(plate="ab 123 cd")

    assert (await pull_order(client))["vehicleId"] == str(vehicle.id)


async def test_detail_that_contradicts_the_vehicle_is_refused(session, submit_new_order, company):
    await create_vehicle(session, company.id, plate="AB-123-CD")

    response = await submit_new_order(make="Iveco")

    assert "on record with Ford" in get_field_error(response, "make")


async def test_scheduled_time_is_in_the_company_time_zone(session, submit_new_order, client):
    await create_installer_profile(session, "Asia/Tokyo")

    await submit_new_order(scheduled_at="2027-03-04T09:30")

    assert (await pull_order(client))["scheduledAt"] == "2027-03-04T00:30:00Z"


async def test_time_that_a_clock_change_skips_is_refused(session, submit_new_order):
    await create_installer_profile(session, "Europe/London")

    response = await submit_new_order(scheduled_at="2027-03-28T01:30")

    assert "clocks go forward" in get_field_error(response, "scheduled_at")


async def test_deactivated_user_cannot_be_assigned(session, submit_new_order):
    user = await create_user(session, is_active=False)

    response = await submit_new_order(assignee_id=user.id)

    assert "deactivated" in get_field_error(response, "assignee_id")


async def test_self_installer_cannot_get_a_technician_template(session, submit_new_order):
    response = await submit_new_order(assignee_id=(await create_self_installer(session)).id)

    assert "cannot fit this kit" in get_field_error(response, "assignee_id")


async def test_reference_of_another_order_is_refused(session, submit_new_order, technician):
    await create_order(session, technician, external_ref="PO-7")

    response = await submit_new_order(external_ref="PO-7")

    assert "already has this reference" in get_field_error(response, "external_ref")


async def test_reassigned_order_reaches_the_new_assignee(
    admin_client, order, other_technician, other_client
):
    await edit_order(admin_client, order, assignee_id=other_technician.id)

    assert (await pull_order(other_client))["id"] == str(order.id)


async def test_rescheduled_order_reaches_the_phone(admin_client, client, order):
    await edit_order(admin_client, order, scheduled_at="2027-03-04T09:30")

    assert (await pull_order(client))["scheduledAt"] == "2027-03-04T09:30:00Z"


async def test_untouched_form_leaves_the_header_unchanged(
    session, admin_client, client, technician
):
    template = await create_template(session)
    await create_template(session, slug=template.slug, revision=2)
    scheduled_at = datetime(2027, 3, 4, 9, 30, 15, tzinfo=UTC)
    order = await create_order(
        session,
        technician,
        template=template,
        scheduled_at=scheduled_at,
        site_address="Gate 2\nLeeds",
    )

    await edit_order(admin_client, order)

    assert (await pull_order(client))["version"] == 1


async def test_completed_order_has_no_form(session, admin_client, technician):
    order = await create_synced_order(session, technician)

    response = await admin_client.post(f"/admin/work-order/edit/{order.id}", data={"plate": "X1"})

    assert "can no longer be changed" in get_text(response)


async def test_cancelled_order_has_no_form(admin_client, order):
    await admin_client.post(f"/admin/orders/{order.id}/cancel")

    response = await admin_client.post(f"/admin/work-order/edit/{order.id}", data={"plate": "X1"})

    assert "can no longer be changed" in get_text(response)


async def test_self_installer_cannot_be_assigned_an_order_of_another_company(
    session, submit_new_order
):
    response = await submit_new_order(
        assignee_id=(await create_self_installer(session)).id,
        template_slug=(await create_template(session)).slug,
    )

    assert "another company" in get_field_error(response, "assignee_id")
