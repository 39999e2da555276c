"""Creates orders and changes their headers."""

from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.auth.service import require_technician
from firstfix.clock import get_current_time
from firstfix.commands.kit_settings import get_order_template
from firstfix.companies.models import Company, CompanyType
from firstfix.database import set_columns
from firstfix.devices.links import update_active_links
from firstfix.errors import ForbiddenError, InvalidRequestError
from firstfix.handovers.service import release_trackers, return_repaired_trackers
from firstfix.orders.access import lock_order, lock_writable_order
from firstfix.orders.errors import (
    DuplicateExternalRefError,
    ForeignAssigneeError,
    InactiveAssigneeError,
    OrderCompletedError,
    SelfInstallNotAllowedError,
    VehicleFixedError,
    VersionConflictError,
)
from firstfix.orders.models import ORDER_NUMBER_SEQUENCE, OrderAssignment, ReviewFlagKind, WorkOrder
from firstfix.orders.payloads import ExternalRefPayload, WorkOrderPayload
from firstfix.orders.review_flags import add_review_flag, flag_template_change
from firstfix.orders.schemas import WorkOrderHeaderSchema
from firstfix.references import check_reference, get_referenced_record
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity
from firstfix.templates.models import GuideTemplate
from firstfix.vehicles.models import Vehicle


async def create_order(
    session: AsyncSession, header: WorkOrderPayload, order_id: UUID | None = None
) -> WorkOrder:
    await _check_header(session, header)
    sequence_number = await session.scalar(ORDER_NUMBER_SEQUENCE)
    order = WorkOrder(id=order_id or uuid4(), number=f"WO-{sequence_number}", **header.model_dump())
    session.add(order)
    await _record_assignment(session, order)
    record_change(session, SyncEntity.WORK_ORDER, order.id)
    return order


async def update_order_header(
    session: AsyncSession, order_id: UUID, **changes: object
) -> WorkOrder:
    """Apply an office edit. `changes` are fields of WorkOrderPayload; `assignee_id` reassigns."""
    order = await lock_unfinished_order(session, order_id)
    previous_header = WorkOrderPayload.model_validate(order)
    header = WorkOrderPayload.model_validate(previous_header.model_dump() | changes, extra="forbid")
    if order.started_at and header.vehicle_id != previous_header.vehicle_id:
        # The other job types work on the first vehicle's own tracker, which must not move.
        if (await get_order_template(session, order)).work_order_type != "install":
            raise VehicleFixedError(f"work order {order.id} has started on its vehicle's device")
        await add_review_flag(session, order.id, ReviewFlagKind.VEHICLE_CHANGED)
    await _set_header(session, order, header)
    return order


async def update_external_ref(
    session: AsyncSession, order: WorkOrder, payload: ExternalRefPayload
) -> None:
    external_ref = payload.external_ref
    if external_ref not in (None, order.external_ref) and await session.scalar(
        select(WorkOrder.id).filter_by(external_ref=external_ref)
    ):
        raise DuplicateExternalRefError(f"another work order has external_ref {external_ref}")
    order.external_ref = external_ref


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
    """Create a technician's order, or apply their edit if it is based on the current version."""
    require_technician(user, "create or edit a work order")
    if await session.get(WorkOrder, order_id) is None:
        _require_self_assignment(user, header)
        return await create_order(session, header, order_id)

    order = await lock_writable_order(session, user, order_id)
    if version != order.version or order.assignee_id != user.id or order.is_completed:
        raise VersionConflictError(
            f"work order {order.id} was edited, reassigned or completed after version {version}",
            WorkOrderHeaderSchema.model_validate(order),
        )
    _require_self_assignment(user, header)
    await _set_header(session, order, header)
    return order


async def _set_header(session: AsyncSession, order: WorkOrder, header: WorkOrderPayload) -> None:
    if header == WorkOrderPayload.model_validate(order):
        return
    await _check_header(session, header)
    set_columns(order, dict(header))
    order.version += 1
    await _record_assignment(session, order)
    await update_active_links(session, order)
    await flag_template_change(session, order)
    record_change(session, SyncEntity.WORK_ORDER, order.id)


def _require_self_assignment(user: User, header: WorkOrderPayload) -> None:
    if header.assignee_id != user.id:
        raise ForbiddenError(f"assigneeId {header.assignee_id} is not the caller's id")


async def lock_unfinished_order(session: AsyncSession, order_id: UUID) -> WorkOrder:
    order = await lock_order(session, order_id)
    if order.is_completed:
        raise OrderCompletedError(f"work order {order.id} is completed and cannot be changed")
    return order


async def _check_header(session: AsyncSession, header: WorkOrderPayload) -> None:
    await check_reference(session, Company, header.company_id)
    await check_reference(session, Vehicle, header.vehicle_id)
    if header.carrier_id is not None:
        carrier = await get_referenced_record(session, Company, header.carrier_id)
        if carrier.type != CompanyType.CARRIER:
            raise InvalidRequestError(f"carrierId {carrier.id} is a company of type {carrier.type}")
    template = await get_referenced_record(session, GuideTemplate, header.template_id)
    assignee = await get_referenced_record(session, User, header.assignee_id)
    if not assignee.is_active:
        raise InactiveAssigneeError(f"assignee {assignee.email} is deactivated")
    if assignee.is_self_installer and not template.self_install_allowed:
        raise SelfInstallNotAllowedError(
            f"template {template.slug} does not allow a self-installer"
        )
    if not assignee.can_work_for(header.company_id, header.carrier_id):
        raise ForeignAssigneeError(f"assignee {assignee.email} belongs to another company")


async def _record_assignment(session: AsyncSession, order: WorkOrder) -> None:
    await session.flush()
    await session.execute(
        insert(OrderAssignment)
        .values(user_id=order.assignee_id, work_order_id=order.id)
        .on_conflict_do_nothing()
    )
