"""Applies a vehicle that a technician created or corrected on the phone."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.errors import ForbiddenError
from firstfix.orders.access import lock_order, select_writable_order_ids
from firstfix.orders.models import WorkOrder
from firstfix.orders.payloads import WorkOrderPayload
from firstfix.orders.service import set_header
from firstfix.vehicles.models import Vehicle
from firstfix.vehicles.schemas import VehiclePayload
from firstfix.vehicles.service import create_vehicle, select_matching_vehicle, update_vehicle


async def save_pushed_vehicle(
    session: AsyncSession, user: User, vehicle_id: UUID, payload: VehiclePayload
) -> Vehicle:
    """Return the vehicle with the payload's company and plate, which can have another id."""
    vehicle = await session.get(Vehicle, vehicle_id)
    if vehicle is None:
        return await create_vehicle(session, payload, vehicle_id)

    matching_vehicle = await session.scalar(select_matching_vehicle(payload))
    if matching_vehicle is None:
        await _require_sole_user(session, user, vehicle)
    elif matching_vehicle is not vehicle:
        await _move_unfinished_orders(session, user, vehicle, matching_vehicle)
        return await create_vehicle(session, payload)
    await update_vehicle(session, vehicle, payload)
    return vehicle


async def _require_sole_user(session: AsyncSession, user: User, vehicle: Vehicle) -> None:
    other_orders = exists().where(
        WorkOrder.vehicle_id == vehicle.id, WorkOrder.id.not_in(select_writable_order_ids(user))
    )
    if await session.scalar(select(other_orders)):
        raise ForbiddenError(
            f"vehicle {vehicle.id} is on another user's work order, so its plate cannot change"
        )


async def _move_unfinished_orders(
    session: AsyncSession, user: User, source: Vehicle, target: Vehicle
) -> None:
    order_ids = await session.scalars(
        select(WorkOrder.id).filter_by(assignee_id=user.id, vehicle_id=source.id)
    )
    for order_id in order_ids:
        order = await lock_order(session, order_id)
        if not order.is_completed:
            header = WorkOrderPayload.model_validate(order)
            header.vehicle_id = target.id
            await set_header(session, order, header)
