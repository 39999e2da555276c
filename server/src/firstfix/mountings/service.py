from collections.abc import Sequence
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.commands.models import DeviceState
from firstfix.mountings.models import Mounting
from firstfix.orders.access import select_visible_orders
from firstfix.orders.models import WorkOrder
from firstfix.orders.schemas import WorkOrderAggregateSchema
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity
from firstfix.templates.schemas import GuideTemplateSchema, RequirementSchema


async def list_mountings(
    session: AsyncSession, user: User, vehicle_ids: set[UUID]
) -> Sequence[Mounting]:
    """`vehicle_ids` are those of the user's own orders. A self-installer gets no mounting."""
    if user.is_self_installer or not vehicle_ids:
        return []
    query = _select_visible_mountings(user).where(Mounting.vehicle_id.in_(vehicle_ids))
    return (await session.scalars(query)).all()


def select_visible_photo_keys(technician: User) -> Select[str | None]:
    return _select_visible_mountings(technician).with_only_columns(Mounting.photo_key)


def _select_visible_mountings(technician: User) -> Select[Mounting]:
    """Select the mountings of the user's own orders, and of their unfinished orders' vehicles."""
    is_unfinished = WorkOrder.synced_at.is_(None) & WorkOrder.cancelled_at.is_(None)
    orders = select_visible_orders(technician).where(
        WorkOrder.vehicle_id == Mounting.vehicle_id,
        is_unfinished | (WorkOrder.number == Mounting.order_number),
    )
    return select(Mounting).where(orders.exists())


async def record_mountings(
    session: AsyncSession,
    order: WorkOrder,
    aggregate: WorkOrderAggregateSchema,
    template: GuideTemplateSchema,
) -> None:
    """What a swap or a repair does not record again carries over from the previous order."""
    inputs = [
        item
        for step in template.steps
        for item in step.requirements
        if item.describes_position and not item.credential
    ]
    entries = _list_entries(aggregate, inputs)
    photo_key = _find_photo_key(aggregate, inputs)
    removed_ids = [removal.device_id for removal in aggregate.device_removals]
    for link in aggregate.device_links:
        if link.device_id in removed_ids:
            continue
        previous = await _find_latest_mounting(session, order, [link.device_id, *removed_ids])
        state = await session.get(DeviceState, link.device_id)
        await session.merge(
            Mounting(
                vehicle_id=order.vehicle_id,
                device_id=link.device_id,
                order_number=order.number,
                completed_at=order.completed_at,
                entries=entries or (previous.entries if previous else []),
                photo_key=photo_key or (previous.photo_key if previous else None),
                parameters=state.parameters if state else {},
            )
        )
    # A pull brings a mounting only with an order for its vehicle.
    for order_id in await session.scalars(
        select(WorkOrder.id).filter_by(vehicle_id=order.vehicle_id, synced_at=None)
    ):
        record_change(session, SyncEntity.WORK_ORDER, order_id)


async def _find_latest_mounting(
    session: AsyncSession, order: WorkOrder, device_ids: list[UUID]
) -> Mounting | None:
    return await session.scalar(
        select(Mounting)
        .where(Mounting.vehicle_id == order.vehicle_id, Mounting.device_id.in_(device_ids))
        .order_by(Mounting.completed_at.desc())
        .limit(1)
    )


def _list_entries(
    aggregate: WorkOrderAggregateSchema, inputs: list[RequirementSchema]
) -> list[JsonValue]:
    values = {
        key: value for result in aggregate.step_results for key, value in result.values.items()
    }
    return [
        {"label": item.label, "value": value}
        for item in inputs
        if isinstance(value := values.get(item.id), str) and value.strip()
    ]


def _find_photo_key(
    aggregate: WorkOrderAggregateSchema, inputs: list[RequirementSchema]
) -> str | None:
    input_ids = {item.id for item in inputs}
    return next(
        (item.remote_key for item in aggregate.attachments if item.requirement_id in input_ids),
        None,
    )
