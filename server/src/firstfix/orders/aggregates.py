from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.calibrations.models import SensorCalibration
from firstfix.commands.models import ConfigCommand
from firstfix.devices.models import DeviceLink
from firstfix.diagnostics.models import DiagnosticRun
from firstfix.handovers.models import Handover
from firstfix.orders.models import Attachment, OrderNote, ReviewFlag, StepResult, WorkOrder
from firstfix.orders.schemas import WorkOrderAggregateSchema, WorkOrderSchema
from firstfix.references import match_ids
from firstfix.removals.models import DeviceRemoval

# Step results and attachments are plain rows, because a page has too many for ORM instances.
_CHILD_QUERIES = {
    "device_links": select(DeviceLink).order_by(DeviceLink.linked_at),
    "device_removals": select(DeviceRemoval).order_by(DeviceRemoval.removed_at),
    "step_results": select(StepResult.__table__).order_by(StepResult.step_id),
    "notes": select(OrderNote).order_by(OrderNote.created_at),
    "attachments": select(Attachment.__table__).order_by(Attachment.created_at),
    "commands": select(ConfigCommand).order_by(ConfigCommand.created_at),
    "diagnostic_runs": select(DiagnosticRun).order_by(DiagnosticRun.ran_at),
    "sensor_calibrations": select(SensorCalibration).order_by(SensorCalibration.sensor),
    "handovers": select(Handover).order_by(Handover.device_id),
    "review_flags": select(ReviewFlag).order_by(ReviewFlag.created_at),
}


async def load_aggregates(
    session: AsyncSession, orders: Sequence[WorkOrder]
) -> list[WorkOrderAggregateSchema]:
    """Load the children of `orders`, with one query for each table."""
    if not orders:
        return []
    fields_by_order_id = {order.id: dict(WorkOrderSchema.model_validate(order)) for order in orders}
    for field_name, query in _CHILD_QUERIES.items():
        children_by_order_id = await _load_children(session, query, fields_by_order_id)
        for order_id, fields in fields_by_order_id.items():
            fields[field_name] = children_by_order_id[order_id]
    return [
        WorkOrderAggregateSchema.model_validate(fields) for fields in fields_by_order_id.values()
    ]


async def _load_children(
    session: AsyncSession, query: Select[*tuple[Any, ...]], order_ids: Iterable[UUID]
) -> defaultdict[UUID, list[object]]:
    result = await session.execute(
        query.where(match_ids(query.selected_columns.work_order_id, order_ids))
    )
    column_names = list(result.keys())
    children_by_order_id: defaultdict[UUID, list[object]] = defaultdict(list)
    if "work_order_id" in column_names:
        for row in result.all():
            fields = dict(zip(column_names, row, strict=True))
            children_by_order_id[fields["work_order_id"]].append(fields)
    else:
        for child in result.scalars():
            children_by_order_id[child.work_order_id].append(child)
    return children_by_order_id
