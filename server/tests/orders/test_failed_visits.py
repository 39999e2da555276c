import pytest
from sqlalchemy import select

from firstfix.companies.models import Company
from firstfix.orders.models import AttachmentKind, WorkOrder
from firstfix.orders.service import update_order_header
from tests.admin.pages import list_order_numbers, parse_page
from tests.factories import (
    create_attachment,
    create_device,
    create_order,
    create_self_installer,
    save_record,
)
from tests.reports.builders import download_text
from tests.sync.protocol import (
    build_completion_item,
    build_removal_item,
    get_error,
    pull_flag_kinds,
    pull_order,
    pull_page,
    push_items,
    push_successfully,
)


def build_failure_item(order, **overrides):
    return build_completion_item(
        order, failureReason="no_keys", failureNote="Driver took them home", **overrides
    )


@pytest.fixture
async def failed_order(client, order):
    await push_successfully(client, build_failure_item(order))
    return order


async def create_follow_up(admin_client, order, assignee):
    page = parse_page(await admin_client.get(f"/admin/orders/{order.id}"))
    flag_ids = [element["value"] for element in page.select("[action$=follow-up] [name=flag_ids]")]
    data = {"assignee_id": str(assignee.id), "scheduled_at": "", "flag_ids": flag_ids}
    return await admin_client.post(f"/admin/orders/{order.id}/follow-up", data=data)


async def test_failed_visit_has_only_its_own_flag(client, failed_order):
    assert await pull_flag_kinds(client) == {"not_completed"}


async def test_visit_report_has_the_reason_and_note(client, failed_order):
    assert "Not completed: no keys Driver took them home" in await download_text(
        client, failed_order
    )


async def test_visit_report_is_no_certificate(client, failed_order):
    assert "certificate" not in await download_text(client, failed_order)


async def test_tracker_that_was_taken_away_is_not_reported_as_fitted(client, order, link):
    await push_successfully(
        client, build_removal_item(order, link.device_id), build_failure_item(order)
    )

    assert "Equipment fitted" not in await download_text(client, order)


async def test_untested_tracker_has_no_handover(session, client, order, link):
    company = await session.get(Company, order.company_id)
    await save_record(session, company, {"fleet_platform_address": "fleet.example:5027"})

    await push_successfully(client, build_failure_item(order, deviceLinkIds=[link.id]))

    assert (await pull_order(client))["handovers"] == []


async def test_self_installer_cannot_end_an_order_as_failed(session, create_client):
    user = await create_self_installer(session)
    order = await create_order(session, user)

    response = await push_items(await create_client(user), build_failure_item(order))

    assert get_error(response) == (403, "forbidden")


async def test_follow_up_includes_the_failure_reason(
    admin_client, failed_order, other_technician, other_client
):
    await create_follow_up(admin_client, failed_order, other_technician)

    follow_up = await pull_order(other_client)
    assert (follow_up["vehicleId"], follow_up["instructions"]) == (
        str(failed_order.vehicle_id),
        f"Follow-up to {failed_order.number}: no keys.\nDriver took them home",
    )


async def test_follow_up_has_the_documents(
    session, admin_client, failed_order, other_technician, other_client
):
    await create_attachment(
        session, failed_order, kind=AttachmentKind.DOCUMENT, remote_key="plan.pdf"
    )

    await create_follow_up(admin_client, failed_order, other_technician)

    assert [item["remoteKey"] for item in (await pull_order(other_client))["attachments"]] == [
        "plan.pdf"
    ]


async def test_repeated_request_creates_one_follow_up(
    admin_client, failed_order, other_technician, other_client
):
    for _ in range(2):
        await create_follow_up(admin_client, failed_order, other_technician)

    assert len((await pull_page(other_client))["workOrders"]) == 1


async def test_follow_up_ends_the_review(admin_client, failed_order, technician):
    await create_follow_up(admin_client, failed_order, technician)

    assert (
        list_order_numbers(await admin_client.get("/admin/work-order/list?needs_review=true")) == []
    )


async def test_open_order_has_no_follow_up(admin_client, order, technician):
    assert (await create_follow_up(admin_client, order, technician)).status_code == 422


async def test_former_assignees_failed_visit_becomes_a_note(
    session, client, order, other_technician, other_client
):
    await update_order_header(session, order.id, assignee_id=other_technician.id)
    await session.commit()

    await push_successfully(client, build_failure_item(order))

    pulled_order = await pull_order(other_client)
    assert pulled_order["progress"] == "open"
    assert pulled_order["notes"][0]["text"].endswith("no keys. Driver took them home")


async def test_follow_up_copies_only_the_removal_of_the_old_tracker(
    session, admin_client, client, order, link, other_technician, other_client
):
    old_device = await create_device(session)
    await push_successfully(
        client,
        build_removal_item(order, old_device.id),
        build_removal_item(order, link.device_id),
        build_failure_item(order),
    )

    await create_follow_up(admin_client, order, other_technician)

    [removal] = (await pull_order(other_client))["deviceRemovals"]
    assert removal["deviceId"] == str(old_device.id)


async def test_follow_up_takes_over_the_customers_reference(
    session, admin_client, failed_order, technician
):
    await save_record(session, failed_order, {"external_ref": "PO-1"})

    await create_follow_up(admin_client, failed_order, technician)

    assert await session.scalar(select(WorkOrder.status).filter_by(external_ref="PO-1")) == "open"


async def test_tracker_that_stays_fitted_gets_a_mounting(client, order, link):
    await push_successfully(client, build_failure_item(order, deviceLinkIds=[link.id]))

    [mounting] = (await pull_page(client))["mountings"]
    assert mounting["deviceId"] == str(link.device_id)
