from uuid import uuid4

import pytest

from firstfix.sync.changes import reset_epoch
from firstfix.sync.models import SyncEntity
from firstfix.vehicles.models import Vehicle
from tests.factories import (
    build_requirement,
    build_step,
    create_attachment,
    create_company,
    create_device,
    create_diagnostic_run,
    create_link,
    create_order,
    create_self_installer,
    create_template,
    create_vehicle,
    save_record,
)
from tests.reports.builders import create_step_result
from tests.sync.protocol import (
    build_attachment_item,
    build_company_item,
    build_completion_item,
    build_device_item,
    build_header_item,
    build_intervention_item,
    build_link_item,
    build_note_item,
    build_step_item,
    build_vehicle_item,
    get_error,
    get_ids,
    pull_order,
    pull_page,
    push_items,
    push_successfully,
)

TECHNICIAN_ITEM_BUILDERS = {
    "company": lambda _order: build_company_item(),
    "vehicle": lambda order: build_vehicle_item(order.company_id),
    "device": lambda _order: build_device_item(),
    "new order": lambda order: build_header_item(order, uuid4()),
    "header": build_header_item,
    "hidden step": lambda order: build_step_item(order, stepId="wiring"),
    "hidden photo": lambda order: build_attachment_item(order, stepId="wiring"),
    "override": lambda order: build_note_item(order, kind="firmware_override"),
    "manual": lambda order: build_attachment_item(order, kind="manual", libraryDocumentId=uuid4()),
}


@pytest.fixture
async def self_installer(session):
    return await create_self_installer(session)


@pytest.fixture
async def client(create_client, self_installer):
    return await create_client(self_installer)


@pytest.fixture
async def order(session, self_installer):
    hidden_step = build_step(
        "wiring", build_requirement("fused", "check"), self_install_visible=False
    )
    template = await create_template(session, steps=[build_step("mount"), hidden_step])
    return await create_order(session, self_installer, template=template)


@pytest.fixture(params=["no company", "another company", "another vehicle"])
async def forbidden_device(request, session, order):
    other_vehicle = await create_vehicle(session, order.company_id)
    fields = {
        "no company": {},
        "another company": {"company_id": (await create_company(session)).id},
        "another vehicle": {"company_id": order.company_id, "vehicle_id": other_vehicle.id},
    }[request.param]
    return await create_device(session, **fields)


async def search_device_ids(client, query_text):
    return get_ids((await client.get("/devices", params={"q": query_text})).json()["devices"])


async def test_pull_has_only_the_records_of_own_orders(session, client, technician, order):
    await create_link(session, await create_order(session, technician))
    link = await create_link(session, order)

    page = await pull_page(client)

    records = page["companies"] + page["vehicles"] + page["devices"] + page["templates"]
    expected_ids = (order.company_id, order.vehicle_id, link.device_id, order.template_id)
    assert get_ids(records) == set(map(str, expected_ids))


async def test_snapshot_cursor_does_not_return_the_fleet(session, client):
    await create_device(session)
    cursor = (await pull_page(client))["cursor"]

    assert (await pull_page(client, {"cursor": f"{cursor}.{'0' * 32}"}))["devices"] == []


async def test_pull_has_a_later_change_to_the_own_vehicle(session, client, order):
    page = await pull_page(client)
    vehicle = await session.get(Vehicle, order.vehicle_id)
    await save_record(session, vehicle, {"make": "Iveco"}, SyncEntity.VEHICLE)

    assert (await pull_page(client, page))["vehicles"][0]["make"] == "Iveco"


async def test_pull_omits_technician_steps(client, order):
    [template] = (await pull_page(client))["templates"]

    assert get_ids(template["steps"]) == {"mount"}


@pytest.mark.parametrize("field_name", ["stepResults", "attachments"])
async def test_pull_omits_the_entries_of_technician_steps(session, client, order, field_name):
    for step_id in ("mount", "wiring"):
        await create_step_result(session, order, step_id, {})
        await create_attachment(session, order, step_id=step_id)

    entries = (await pull_order(client))[field_name]

    assert [entry["stepId"] for entry in entries] == ["mount"]


@pytest.mark.parametrize("item_name", TECHNICIAN_ITEM_BUILDERS)
async def test_technician_item_is_refused(client, order, item_name):
    response = await push_items(client, TECHNICIAN_ITEM_BUILDERS[item_name](order))

    assert get_error(response) == (403, "forbidden")


async def test_technician_guide_cannot_be_pinned(session, client, order):
    template = await create_template(session, self_install_allowed=False)

    response = await push_items(
        client, build_intervention_item(order, pinnedTemplateId=template.id)
    )

    assert get_error(response) == (403, "forbidden")


async def test_search_needs_the_full_imei_or_serial(session, client, order):
    device = await create_device(session, company_id=order.company_id)

    assert await search_device_ids(client, device.imei) == {str(device.id)}
    assert await search_device_ids(client, device.serial) == {str(device.id)}
    assert await search_device_ids(client, device.imei[:-1]) == set()


async def test_search_omits_a_forbidden_device(client, forbidden_device):
    assert await search_device_ids(client, forbidden_device.imei) == set()


async def test_link_to_a_forbidden_device_is_refused(client, order, forbidden_device):
    response = await push_items(client, build_link_item(order, forbidden_device.id))

    assert get_error(response) == (403, "forbidden")


async def test_replayed_link_is_accepted_after_a_technician_moved_the_device(
    session, client, other_client, other_technician, order
):
    device = await create_device(session, company_id=order.company_id)
    item = build_link_item(order, device.id)
    other_order = await create_order(session, other_technician)
    await reset_epoch(session)
    await session.commit()
    await push_successfully(other_client, build_link_item(other_order, device.id))

    response = await push_items(client, item)

    assert response.status_code == 200


async def test_only_visible_steps_count_for_completion(session, client, order):
    run = await create_diagnostic_run(session, await create_link(session, order))
    evidence = {"deviceLinkIds": [run.device_link_id], "diagnosticRunIds": [run.id]}

    await push_successfully(
        client, build_completion_item(order, unsignedReason="Alone", **evidence)
    )

    assert (await pull_order(client))["progress"] == "completed"
