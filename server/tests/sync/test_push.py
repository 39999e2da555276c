import asyncio
import json
from uuid import uuid4

import pytest

from firstfix.sync.push_schemas import MAX_PUSH_ITEM_COUNT
from tests.factories import create_template
from tests.sync.protocol import (
    build_company_item,
    build_device_item,
    build_header_item,
    build_item,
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


async def test_push_creates_a_company_vehicle_and_order_in_one_batch(session, client, technician):
    template = await create_template(session)
    company = build_company_item()
    vehicle = build_vehicle_item(company["entityId"], plate="ab-123-cd")
    references = {"vehicleId": vehicle["entityId"], "companyId": company["entityId"]}
    header = references | {"templateId": template.id, "assigneeId": technician.id}

    results = await push_successfully(client, company, vehicle, build_item("workOrder", header))

    page = await pull_page(client)
    assert page["vehicles"][0]["plate"] == "AB-123-CD"
    assert page["workOrders"][0]["number"] == results[2]["number"]
    assert results[2]["number"].startswith("WO-")


async def test_replay_returns_the_stored_result_before_any_version_check(client, order):
    item = build_header_item(order, siteAddress="Dock 4")
    first_results = await push_successfully(client, item)

    assert await push_successfully(client, item) == first_results


async def test_replay_does_not_undo_a_later_edit(client, order):
    first_item = build_step_item(order, {"voltage": "1"})
    await push_successfully(client, first_item, build_step_item(order, {"voltage": "12"}))

    await push_successfully(client, first_item)

    assert (await pull_order(client))["stepResults"][0]["values"] == {"voltage": "12"}


async def test_replay_sends_the_order_again_in_the_next_pull(client, order):
    item = build_note_item(order)
    await push_successfully(client, item)
    page = await pull_page(client)

    await push_successfully(client, item)

    assert get_ids((await pull_page(client, page))["workOrders"]) == {str(order.id)}


async def test_concurrent_duplicates_apply_once(client, order):
    item = build_header_item(order, entity_id=uuid4())

    results = await asyncio.gather(*(push_successfully(client, item) for _ in range(8)))

    assert results == [results[0]] * 8
    assert len((await pull_page(client))["workOrders"]) == 2


@pytest.mark.parametrize(
    ("failing_item", "expected_code"),
    [
        (build_device_item(imei="490154203237510"), "invalid_request"),
        (build_item("diagnosticRun", {"passed": True}), "invalid_request"),
        (build_item("company", {}, op="delete"), "invalid_request"),
        (build_vehicle_item(company_id=uuid4()), "unknown_reference"),
    ],
)
async def test_push_commits_items_up_to_the_first_failure(client, failing_item, expected_code):
    earlier_item = build_company_item()

    response = await push_items(client, earlier_item, failing_item, build_company_item())

    assert get_error(response) == (422, expected_code)
    assert response.json()["failedItemId"] == failing_item["id"]
    assert get_ids(response.json()["results"]) == {earlier_item["id"]}
    assert get_ids((await pull_page(client))["companies"]) == {earlier_item["entityId"]}


async def test_dependent_items_before_a_failure_are_all_stored(client, order):
    device = build_device_item()
    vehicle = build_vehicle_item(order.company_id)
    header = build_header_item(order, vehicleId=vehicle["entityId"])
    link = build_link_item(order, device["entityId"])

    await push_items(client, device, vehicle, header, link, build_link_item(order, uuid4()))

    [pulled_device] = (await pull_page(client))["devices"]
    assert pulled_device["vehicleId"] == vehicle["entityId"]


async def test_item_before_a_failure_has_a_receipt(client, order):
    item = build_header_item(order, siteAddress="Dock 4")
    response = await push_items(client, item, build_link_item(order, uuid4()))

    assert await push_successfully(client, item) == response.json()["results"]


async def test_duplicate_within_one_push_applies_once(client, order):
    item = build_header_item(order, siteAddress="Dock 4")

    results = await push_successfully(client, item, item)

    assert [result["version"] for result in results] == [2, 2]


async def test_failed_item_succeeds_on_retry_once_its_reference_exists(client):
    company = build_company_item()
    vehicle = build_vehicle_item(company["entityId"])
    await push_items(client, vehicle)

    results = await push_successfully(client, company, vehicle)

    assert get_ids(results) == {company["id"], vehicle["id"]}


async def test_push_with_a_stale_epoch_applies_nothing(client):
    response = await push_items(client, build_company_item(), epoch=uuid4())

    assert get_error(response) == (409, "stale_epoch")
    assert (await pull_page(client))["companies"] == []


async def test_push_accepts_the_current_epoch(client):
    response = await push_items(
        client, build_company_item(), epoch=(await pull_page(client))["epoch"]
    )

    assert response.status_code == 200


async def test_push_refuses_too_many_items(client):
    response = await push_items(
        client, *(build_company_item() for _ in range(MAX_PUSH_ITEM_COUNT + 1))
    )

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("item", ["text", None, {}, {"id": "not-a-uuid"}])
async def test_push_refuses_an_item_without_an_id(client, item):
    assert get_error(await push_items(client, item)) == (422, "invalid_request")


@pytest.mark.parametrize(
    "overrides",
    [
        {"values": {"note": "a\0b"}},
        {"values": {"note": "\ud83d"}},
        {"values": {"a\0b": "text"}},
        {"values": {"\ud83d": "text"}},
        {"values": {"note": "x" * 10_001}},
        {"values": {"note": 1}},
        {"completedAt": "9999-12-31T23:59:59-12:00"},
        {"completedAt": "2027-01-09T10:00:00"},
    ],
)
async def test_push_refuses_a_value_that_cannot_be_stored(client, order, overrides):
    item = build_step_item(order)
    item["payload"] |= overrides

    response = await client.post(
        "/sync/push",
        content=json.dumps({"items": [item]}),
        headers={"Content-Type": "application/json"},
    )

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["failedItemId"] == item["id"]


async def test_replayed_item_is_not_validated_again(client):
    item = build_company_item()
    await push_items(client, item)

    assert (await push_items(client, item | {"payload": {}})).is_success
