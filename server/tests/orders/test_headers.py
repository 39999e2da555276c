from uuid import uuid4

import pytest

from firstfix.errors import InvalidRequestError
from firstfix.orders.errors import OrderCompletedError
from firstfix.orders.models import OrderProgress
from firstfix.orders.service import cancel_order, update_order_header
from firstfix.sync.changes import reset_epoch
from tests.factories import create_order, create_self_installer, create_template
from tests.sync.protocol import (
    build_header_item,
    build_intervention_item,
    build_note_item,
    get_error,
    get_ids,
    pull_order,
    pull_page,
    push_items,
    push_successfully,
)


async def test_header_edit_increases_the_version(client, order):
    [result] = await push_successfully(client, build_header_item(order, siteAddress="Dock 4"))

    assert result["version"] == 2
    assert (await pull_order(client))["siteAddress"] == "Dock 4"


async def test_only_a_changed_header_increases_the_version(client, order):
    await push_successfully(
        client, build_header_item(order), build_intervention_item(order), build_note_item(order)
    )

    assert (await pull_order(client))["version"] == 1


async def test_push_returns_409_with_the_header_for_a_stale_version(session, client, order):
    await update_order_header(session, order.id, site_address="Gate B")
    await session.commit()
    note = build_note_item(order)

    response = await push_items(client, note, build_header_item(order, siteAddress="Dock 4"))

    body = response.json()
    assert get_error(response) == (409, "version_conflict")
    assert (body["header"]["version"], body["header"]["siteAddress"]) == (2, "Gate B")
    assert get_ids(body["results"]) == {note["id"]}


async def test_edit_of_a_version_that_a_restore_lost_is_applied(session, client, order):
    await reset_epoch(session)
    await session.commit()

    await push_successfully(client, build_header_item(order, version=3, siteAddress="Dock 4"))

    assert (await pull_order(client))["siteAddress"] == "Dock 4"


@pytest.mark.parametrize("lost_version", [2, 3])
async def test_admin_edit_after_a_restore_wins(session, client, order, lost_version):
    await reset_epoch(session)
    await update_order_header(session, order.id, site_address="Gate B")
    await session.commit()

    response = await push_items(client, build_header_item(order, version=lost_version))

    assert get_error(response) == (409, "version_conflict")


async def test_conflict_sends_the_order_again_in_the_next_pull(client, order):
    page = await pull_page(client)

    await push_items(client, build_header_item(order, version=0))

    assert get_ids((await pull_page(client, page))["workOrders"]) == {str(order.id)}


async def test_former_assignee_cannot_take_an_order_back(session, client, other_technician, order):
    item = build_header_item(order, version=2)
    await update_order_header(session, order.id, assignee_id=other_technician.id)
    await session.commit()

    assert get_error(await push_items(client, item)) == (409, "version_conflict")


async def test_server_wins_the_header_of_a_completed_order(session, client, technician):
    order = await create_order(session, technician, progress=OrderProgress.COMPLETED)

    response = await push_items(client, build_header_item(order, siteAddress="Dock 4"))

    assert get_error(response) == (409, "version_conflict")


@pytest.mark.parametrize("field_name", ["vehicleId", "companyId", "carrierId", "templateId"])
async def test_header_with_an_unknown_reference_is_refused(client, order, field_name):
    response = await push_items(client, build_header_item(order, **{field_name: uuid4()}))

    assert get_error(response) == (422, "unknown_reference")


async def test_customer_cannot_be_the_carrier(client, order):
    response = await push_items(client, build_header_item(order, carrierId=order.company_id))

    assert get_error(response) == (422, "invalid_request")


async def test_times_are_returned_in_utc(client, order):
    await push_successfully(
        client, build_header_item(order, scheduledAt="2027-01-09T10:00:00+02:00")
    )

    assert (await pull_order(client))["scheduledAt"] == "2027-01-09T08:00:00Z"


@pytest.mark.parametrize("change_order", [cancel_order, update_order_header])
async def test_admin_cannot_change_a_completed_order(session, technician, change_order):
    order = await create_order(session, technician, progress=OrderProgress.COMPLETED)

    with pytest.raises(OrderCompletedError):
        await change_order(session, order.id)


async def test_admin_cannot_give_a_self_installer_a_technician_guide(session):
    template = await create_template(session, self_install_allowed=False)
    self_installer = await create_self_installer(session)

    with pytest.raises(InvalidRequestError, match="does not allow a self-installer"):
        await create_order(session, self_installer, template=template)
