"""Creates orders and changes their headers."""

from collections.abc import Collection, Mapping, Sequence
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.auth.service import require_technician
from firstfix.clock import get_current_time
from firstfix.commands.template_settings import get_order_template
from firstfix.database import set_columns
from firstfix.devices.links import update_active_links
from firstfix.errors import ForbiddenError
from firstfix.handovers.service import release_trackers, return_repaired_trackers
from firstfix.orders.access import lock_order, lock_orders, lock_writable_order
from firstfix.orders.errors import (
    DuplicateExternalRefError,
    OrderCompletedError,
    VehicleFixedError,
    VersionConflictError,
)
from firstfix.orders.header_checks import check_headers
from firstfix.orders.models import ORDER_NUMBER_SEQUENCE, OrderAssignment, ReviewFlagKind, WorkOrder
from firstfix.orders.payloads import ExternalRefPayload, WorkOrderPayload
from firstfix.orders.review_flags import add_review_flag, flag_template_change
from firstfix.orders.schemas import WorkOrderHeaderSchema
from firstfix.orders.versions import get_min_admin_version
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity


class NewOrder(NamedTuple):
    id: UUID
    header: WorkOrderPayload
    external_ref: str | None = None


async def create_order(
    session: AsyncSession, header: WorkOrderPayload, order_id: UUID | None = None
) -> WorkOrder:
    [order] = await create_orders(session, [NewOrder(order_id or uuid4(), header)])
    return order


async def create_orders(session: AsyncSession, new_orders: Sequence[NewOrder]) -> list[WorkOrder]:
    """The orders' numbers ascend in the order of `new_orders`."""
    await check_headers(session, [order.header for order in new_orders])
    await _check_external_refs(session, [order.external_ref for order in new_orders])
    sequence_numbers = await session.scalars(
        select(ORDER_NUMBER_SEQUENCE.next_value()).select_from(
            func.generate_series(1, len(new_orders))
        )
    )
    orders = [
        WorkOrder(id=order_id, number=f"WO-{number}", external_ref=external_ref, **dict(header))
        for (order_id, header, external_ref), number in zip(
            new_orders, sequence_numbers, strict=True
        )
    ]
    session.add_all(orders)
    await _record_headers(session, orders)
    return orders


async def update_order_header(
    session: AsyncSession, order_id: UUID, **changes: object
) -> WorkOrder:
    """Apply an admin's edit. `changes` are fields of WorkOrderPayload; `assignee_id` reassigns."""
    [order] = await update_order_headers(session, {order_id: changes})
    return order


async def update_order_headers(
    session: AsyncSession, changes_by_order_id: Mapping[UUID, dict[str, object]]
) -> Sequence[WorkOrder]:
    orders = await lock_orders(session, changes_by_order_id.keys())
    headers_by_order = {
        order: await _prepare_edit(session, order, changes_by_order_id[order.id])
        for order in orders
    }
    await _set_headers(session, headers_by_order, await get_min_admin_version(session))
    return orders


async def _prepare_edit(
    session: AsyncSession, order: WorkOrder, changes: dict[str, object]
) -> WorkOrderPayload:
    """Return the changed header, and flag a started order whose vehicle it changes."""
    _require_unfinished(order)
    previous_header = WorkOrderPayload.model_validate(order)
    header = WorkOrderPayload.model_validate(previous_header.model_dump() | changes, extra="forbid")
    if order.started_at and header.vehicle_id != previous_header.vehicle_id:
        # The other order types work on the first vehicle's own tracker, which must not move.
        if (await get_order_template(session, order)).work_order_type != "install":
            raise VehicleFixedError(f"work order {order.id} has started on its vehicle's device")
        await add_review_flag(session, order.id, ReviewFlagKind.VEHICLE_CHANGED)
    return header


async def update_external_ref(
    session: AsyncSession, order: WorkOrder, payload: ExternalRefPayload
) -> None:
    if payload.external_ref != order.external_ref:
        await _check_external_refs(session, [payload.external_ref])
    order.external_ref = payload.external_ref


async def _check_external_refs(session: AsyncSession, external_refs: Sequence[str | None]) -> None:
    query = select(WorkOrder.external_ref).where(WorkOrder.external_ref.in_(external_refs))
    if any(external_refs) and (external_ref := await session.scalar(query)):
        raise DuplicateExternalRefError(f"another work order has external_ref {external_ref}")


async def cancel_order(session: AsyncSession, order_id: UUID) -> WorkOrder:
    order = await lock_unfinished_order(session, order_id)
    order.cancelled_at = order.cancelled_at or get_current_time()
    await return_repaired_trackers(session, order)
    await release_trackers(session, order)
    record_change(session, SyncEntity.WORK_ORDER, order.id)
    return order


async def save_pushed_header(
    session: AsyncSession, user: User, order_id: UUID, header: WorkOrderPayload, version: int | None
) -> WorkOrder:
    """Create a technician's order, or apply their edit unless the order has a newer version."""
    require_technician(user, "create or edit a work order")
    if await session.get(WorkOrder, order_id) is None:
        _require_self_assignment(user, header)
        return await create_order(session, header, order_id)

    order = await lock_writable_order(session, user, order_id)
    # `version` exceeds the stored one if a restore from backup has lost earlier edits.
    if (version or 0) < order.version or order.assignee_id != user.id or order.is_completed:
        raise VersionConflictError(
            f"work order {order.id} was edited, reassigned or completed after version {version}",
            WorkOrderHeaderSchema.model_validate(order),
        )
    _require_self_assignment(user, header)
    await _set_headers(session, {order: header})
    return order


async def _set_headers(
    session: AsyncSession,
    headers_by_order: Mapping[WorkOrder, WorkOrderPayload],
    min_version: int = 0,
) -> None:
    changed_headers = {
        order: header
        for order, header in headers_by_order.items()
        if header != WorkOrderPayload.model_validate(order)
    }
    if not changed_headers:
        return
    await check_headers(session, changed_headers.values())
    for order, header in changed_headers.items():
        set_columns(order, dict(header))
        order.version = max(order.version + 1, min_version)
    await _record_headers(session, changed_headers.keys())
    await update_active_links(session, changed_headers.keys())
    for order in changed_headers:
        await flag_template_change(session, order)


def _require_self_assignment(user: User, header: WorkOrderPayload) -> None:
    if header.assignee_id != user.id:
        raise ForbiddenError(f"assigneeId {header.assignee_id} is not the caller's id")


async def lock_unfinished_order(session: AsyncSession, order_id: UUID) -> WorkOrder:
    order = await lock_order(session, order_id)
    _require_unfinished(order)
    return order


def _require_unfinished(order: WorkOrder) -> None:
    if order.is_completed:
        raise OrderCompletedError(f"work order {order.id} is completed and cannot be changed")


async def _record_headers(session: AsyncSession, orders: Collection[WorkOrder]) -> None:
    """Save each order with its assignment, and include it in the next pull."""
    await session.flush()
    await session.execute(
        insert(OrderAssignment).on_conflict_do_nothing(),
        [{"user_id": order.assignee_id, "work_order_id": order.id} for order in orders],
    )
    for order in orders:
        record_change(session, SyncEntity.WORK_ORDER, order.id)
