"""The phone's side of the sync protocol: outbox items, push and pull."""

import json
from uuid import uuid4

from pydantic_core import to_jsonable_python

from firstfix.clock import get_current_time
from tests.factories import build_imei


async def push_items(client, *items, epoch=None):
    return await client.post(
        "/sync/push", json=to_jsonable_python({"epoch": epoch, "items": items})
    )


async def push_successfully(client, *items):
    response = await push_items(client, *items)
    assert response.status_code == 200, response.text
    return response.json()["results"]


async def pull_page(client, previous_page=None):
    params = {"since": previous_page["cursor"]} if previous_page else {}
    response = await client.get("/sync/pull", params=params)
    assert response.status_code == 200, response.text
    page = response.json()
    return page | {name: parse_row_set(page[name]) for name in ("vehicles", "devices")}


def parse_row_set(row_set):
    rows = json.loads(row_set["rows"]) if row_set else []
    return [dict(zip(row_set["columns"], row, strict=True)) for row in rows]


async def pull_order(client):
    [order] = (await pull_page(client))["workOrders"]
    return order


async def pull_flag_kinds(client):
    return {flag["kind"] for flag in (await pull_order(client))["reviewFlags"]}


def get_ids(records):
    return {record["id"] for record in records}


def get_error(response):
    return response.status_code, response.json().get("code")


def build_item(entity, payload, entity_id=None, **fields):
    item = {"id": uuid4(), "entity": entity, "entityId": entity_id or uuid4(), "op": "upsert"}
    return to_jsonable_python(item | {"version": None, "payload": payload} | fields)


def build_company_item(entity_id=None, **overrides):
    payload = {"name": "Acme", "type": "customer", "contactName": "", "contactPhone": ""}
    return build_item("company", payload | overrides, entity_id)


def build_vehicle_item(company_id, entity_id=None, **overrides):
    payload = {"companyId": company_id, "plate": "AB-123-CD", "make": "Iveco", "model": "Daily"}
    return build_item("vehicle", payload | overrides, entity_id)


def build_device_item(entity_id=None, **overrides):
    payload = {"imei": build_imei(), "serial": "1102447719", "model": "Teltonika FMB130"}
    return build_item("device", payload | overrides, entity_id)


def build_header_item(order, entity_id=None, version=1, **overrides):
    payload = {
        "vehicleId": order.vehicle_id,
        "companyId": order.company_id,
        "templateId": order.template_id,
        "assigneeId": order.assignee_id,
    }
    return build_item("workOrder", payload | overrides, entity_id or order.id, version=version)


def build_intervention_item(order, **overrides):
    payload = {
        "startedAt": get_current_time(),
        "pinnedTemplateId": order.template_id,
        "vehicleId": order.vehicle_id,
    }
    return build_item("intervention", payload | overrides, order.id)


def build_link_item(order, device_id, **overrides):
    payload = {"workOrderId": order.id, "deviceId": device_id, "previousVehicleId": None}
    return build_item("deviceLink", payload | {"linkedAt": get_current_time()} | overrides)


def build_removal_item(order, device_id, entity_id=None, **overrides):
    payload = {
        "workOrderId": order.id,
        "deviceId": device_id,
        "disposition": "van_stock",
        "removedAt": get_current_time(),
        "previousVehicleId": order.vehicle_id,
    }
    return build_item("deviceRemoval", payload | overrides, entity_id)


def build_sign_off_item(order, **overrides):
    payload = {
        "signedAt": get_current_time(),
        "latitude": 53.46,
        "longitude": -2.3,
        "accuracyMeters": 8,
        "customerContactName": "Dana Reyes",
        "customerContactPhone": None,
        "signatureMediaId": None,
        "unsignedReason": "Depot closed",
        "ignitionReading": {"keyOffVolts": 0.1, "keyOnVolts": 12.6},
        "deviceLinkIds": [],
    }
    return build_item("signOff", payload | overrides, order.id)


def build_step_item(order, values=None, **overrides):
    payload = {"workOrderId": order.id, "stepId": "mount", "values": values or {}}
    return build_item("stepResult", payload | overrides)


def build_note_item(order, entity_id=None, **overrides):
    payload = {"workOrderId": order.id, "kind": "free", "text": "Fuse 12"}
    return build_item(
        "orderNote", payload | {"createdAt": get_current_time()} | overrides, entity_id
    )


def build_attachment_item(order, entity_id=None, **overrides):
    payload = {"workOrderId": order.id, "kind": "photo", "createdAt": get_current_time()}
    file = {"fileName": "photo.jpg", "mime": "image/jpeg", "sizeBytes": 1000, "sha256": "0" * 64}
    return build_item("attachment", payload | file | overrides, entity_id)


def build_completion_item(order, **overrides):
    payload = {
        "completedAt": get_current_time(),
        "completedLat": 45.76,
        "completedLng": 4.83,
        "customerContactName": "Dana Reyes",
        "pinnedTemplateId": order.template_id,
        "vehicleId": order.vehicle_id,
        "deviceLinkIds": [],
        "diagnosticRunIds": [],
        "attachmentIds": [],
    }
    return build_item("completion", payload | overrides, order.id)


def build_delete_item(order, entity, entity_id):
    return build_item(entity, {"workOrderId": order.id}, entity_id, op="delete")
