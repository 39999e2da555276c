import pytest

from firstfix.clock import get_current_time
from firstfix.commands.models import DeviceState
from firstfix.companies.models import Company
from firstfix.devices.models import DeviceLink
from firstfix.integrations.installations import list_installations
from firstfix.integrations.models import IntegrationKey
from firstfix.orders.errors import VehicleFixedError
from firstfix.orders.service import update_order_header
from firstfix.vehicles.models import Vehicle
from tests import factories
from tests.sync.protocol import (
    build_completion_item,
    build_intervention_item,
    build_link_item,
    pull_order,
    push_successfully,
)


@pytest.fixture
async def repair(session, client, order, build_completion, other_technician):
    await push_successfully(client, build_completion())
    company = await session.get(Company, order.company_id)
    await factories.save_record(session, company, {"fleet_platform_address": "fleet.example:5027"})
    template = await factories.create_template(session, work_order_type="repair")
    vehicle = await session.get(Vehicle, order.vehicle_id)
    return await factories.create_order(session, other_technician, vehicle, template)


@pytest.fixture(autouse=True)
async def repair_link(session, other_client, repair, link):
    item = build_link_item(repair, link.device_id, previousVehicleId=repair.vehicle_id)
    await push_successfully(other_client, build_intervention_item(repair), item)
    return await session.get(DeviceLink, item["entityId"])


async def record_connection(session, link):
    await session.merge(DeviceState(device_id=link.device_id, last_seen_at=get_current_time()))
    await session.commit()


async def test_failed_repair_requests_a_handover_of_a_connected_tracker(
    session, other_client, repair, link
):
    await record_connection(session, link)

    await push_successfully(other_client, build_completion_item(repair, failureReason="unsafe"))

    assert len((await pull_order(other_client))["handovers"]) == 1


async def test_failed_repair_leaves_a_tracker_that_never_connected(other_client, repair):
    await push_successfully(other_client, build_completion_item(repair, failureReason="unsafe"))

    assert (await pull_order(other_client))["handovers"] == []


async def test_cancelled_repair_requests_a_handover_of_a_connected_tracker(
    session, admin_client, other_client, repair, link
):
    await record_connection(session, link)

    await admin_client.post(f"/admin/orders/{repair.id}/cancel")

    assert len((await pull_order(other_client))["handovers"]) == 1


async def test_unlinking_on_a_cancelled_order_resumes_the_earlier_link(
    admin_client, client, repair, repair_link
):
    await admin_client.post(f"/admin/orders/{repair.id}/cancel")

    await admin_client.post(f"/admin/orders/{repair.id}/links/{repair_link.id}/remove")

    assert (await pull_order(client))["deviceLinks"][0]["unlinkedAt"] is None


async def test_admin_cannot_unlink_on_an_order_in_progress(admin_client, repair, repair_link):
    response = await admin_client.post(f"/admin/orders/{repair.id}/links/{repair_link.id}/remove")

    assert response.status_code == 403


async def test_admin_cannot_move_a_started_repair_to_another_vehicle(session, repair):
    vehicle = await factories.create_vehicle(session, repair.company_id)

    with pytest.raises(VehicleFixedError):
        await update_order_header(session, repair.id, vehicle_id=vehicle.id)


async def test_installation_stays_active_during_a_repair(session):
    [installation] = (await list_installations(session, IntegrationKey(), None)).installations

    assert installation.unlinked_at is None


async def test_finished_repair_replaces_the_installation(session, other_client, repair):
    cursor = (await list_installations(session, IntegrationKey(), None)).cursor

    await push_successfully(other_client, build_completion_item(repair, failureReason="unsafe"))

    page = await list_installations(session, IntegrationKey(), cursor)
    assert [item.unlinked_at is None for item in page.installations] == [False, True]
