from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.calibrations.models import SensorCalibration
from firstfix.commands.models import ConfigCommand
from firstfix.devices.models import DeviceLink
from firstfix.diagnostics.models import DiagnosticRun
from firstfix.handovers.models import Handover
from firstfix.orders.models import Attachment, OrderNote, ReviewFlag, StepResult, WorkOrder
from firstfix.orders.schemas import WorkOrderAggregateSchema, WorkOrderSchema
from firstfix.removals.models import DeviceRemoval

_CHILD_QUERIES = {
    "device_links": select(DeviceLink).order_by(DeviceLink.linked_at),
    "device_removals": select(DeviceRemoval).order_by(DeviceRemoval.removed_at),
    "step_results": select(StepResult).order_by(StepResult.step_id),
    "notes": select(OrderNote).order_by(OrderNote.created_at),
    "attachments": select(Attachment).order_by(Attachment.created_at),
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
        order_id_column = query.selected_columns.work_order_id
        rows = await session.execute(
            query.add_columns(order_id_column).where(order_id_column.in_(fields_by_order_id))
        )
        children_by_order_id: dict[UUID, list[object]] = defaultdict(list)
        for child, order_id in rows:
            children_by_order_id[order_id].append(child)
        for order_id, fields in fields_by_order_id.items():
            fields[field_name] = children_by_order_id[order_id]
    return [
        WorkOrderAggregateSchema.model_validate(fields) for fields in fields_by_order_id.values()
    ]
