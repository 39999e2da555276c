"""Prepares audit events for display: columns get labels, and ids become names."""

import json
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic import JsonValue
from pydantic.alias_generators import to_snake
from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.audit.models import AuditEvent
from firstfix.database import Base

RECENT_EVENT_COUNT = 10

_NAME_COLUMNS_BY_TABLE = {
    "admin_users": "display_name",
    "attachments": "file_name",
    "companies": "name",
    "devices": "imei",
    "guide_templates": "name",
    "integration_keys": "name",
    "library_documents": "title",
    "step_results": "step_id",
    "users": "display_name",
    "vehicles": "plate",
    "work_orders": "number",
}
_HIDDEN_COLUMNS = {
    "id",
    "created_by_id",
    "device_link_id",
    "ended_link_id",
    "listed_at",
    "normalized_plate",
    "previous_link_id",
    "progress",
    "signature_media_id",
    "work_order_id",
}
_COLUMN_LABELS = {
    "assignee_id": "Installer",
    "completed_accuracy_meters": "Location accuracy, m",
    "completed_lat": "Latitude",
    "completed_lng": "Longitude",
    "external_ref": "Customer's reference",
    "feature_self_install": "Self-install",
    "iccid": "ICCID",
    "imei": "IMEI",
    "logo_png": "Logo",
    "mime": "Type",
    "password_hash": "Password",
    "pinned_template_id": "Guide followed",
    "remote_key": "Uploaded",
    "sha256": "SHA-256",
    "sim_phone_number": "SIM number",
    "template_id": "Kit",
    "vin": "VIN",
}

DisplayValue = str | datetime | None


@dataclass(frozen=True)
class FieldChange:
    label: str
    old_value: DisplayValue
    new_value: DisplayValue


@dataclass(frozen=True)
class HistoryEntry:
    event: AuditEvent
    record_name: str | None
    order_number: str | None
    changes: list[FieldChange]


async def load_recent_history(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[HistoryEntry]:
    events = await session.scalars(
        select(AuditEvent).where(condition).order_by(AuditEvent.id.desc()).limit(RECENT_EVENT_COUNT)
    )
    return await describe_events(session, events.all())


async def describe_events(
    session: AsyncSession, events: Sequence[AuditEvent]
) -> list[HistoryEntry]:
    names_by_id = await _load_names(session, events)
    return [
        HistoryEntry(
            event,
            names_by_id.get(event.record_id),
            names_by_id.get(str(event.work_order_id)),
            list(_list_changes(event.old_values, event.new_values, names_by_id)),
        )
        for event in events
    ]


async def _load_names(session: AsyncSession, events: Sequence[AuditEvent]) -> dict[str, str]:
    ids_by_table: dict[str, set[UUID]] = defaultdict(set)
    for event in events:
        for table_name, record_id in _list_references(event):
            if record_id and table_name in _NAME_COLUMNS_BY_TABLE:
                ids_by_table[table_name].add(UUID(str(record_id)))

    names_by_id = {}
    for table_name, record_ids in ids_by_table.items():
        columns = Base.metadata.tables[table_name].columns
        name_column = columns[_NAME_COLUMNS_BY_TABLE[table_name]]
        rows = await session.execute(
            select(columns.id, name_column).where(columns.id.in_(record_ids))
        )
        names_by_id.update({str(record_id): name for record_id, name in rows})
    return names_by_id


def _list_references(event: AuditEvent) -> Iterator[tuple[str, object]]:
    yield event.table_name, event.record_id
    yield "work_orders", event.work_order_id
    for foreign_key in Base.metadata.tables[event.table_name].foreign_keys:
        for values in (event.old_values, event.new_values):
            yield foreign_key.column.table.name, values.get(foreign_key.parent.name)


def _list_changes(
    old_values: dict[str, JsonValue], new_values: dict[str, JsonValue], names_by_id: dict[str, str]
) -> Iterator[FieldChange]:
    for column_name in sorted((old_values.keys() | new_values.keys()) - _HIDDEN_COLUMNS):
        old_value, new_value = old_values.get(column_name), new_values.get(column_name)
        if isinstance(old_value, dict) or isinstance(new_value, dict):
            yield from _list_key_changes(old_value, new_value)
            continue
        yield FieldChange(
            _format_label(column_name),
            _format_column(column_name, old_value, names_by_id),
            _format_column(column_name, new_value, names_by_id),
        )


def _list_key_changes(old_value: JsonValue, new_value: JsonValue) -> Iterator[FieldChange]:
    old_items = old_value if isinstance(old_value, dict) else {}
    new_items = new_value if isinstance(new_value, dict) else {}
    for key in old_items | new_items:
        if old_items.get(key) != new_items.get(key):
            yield FieldChange(
                _format_label(key),
                _format_value(old_items.get(key)),
                _format_value(new_items.get(key)),
            )


def _format_label(name: str) -> str:
    words = to_snake(name).removeprefix("is_").removesuffix("_id").removesuffix("_at")
    return _COLUMN_LABELS.get(name) or words.replace("_", " ").capitalize()


def _format_column(name: str, value: JsonValue, names_by_id: dict[str, str]) -> DisplayValue:
    if not isinstance(value, str):
        return _format_value(value)
    if name == "remote_key":
        return "Yes"
    if name.endswith("_at"):
        return datetime.fromisoformat(value)
    if name in ("disposition", "failure_reason", "kind", "role", "status"):
        return value.replace("_", " ")
    return names_by_id.get(value, value)


def _format_value(value: JsonValue) -> str | None:
    if isinstance(value, bool):
        return "Yes" if value else "No"
    if value is None or isinstance(value, str):
        return value
    return json.dumps(value, ensure_ascii=False)
