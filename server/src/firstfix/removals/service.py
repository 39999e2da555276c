"""A removal takes effect at once, so that the next order can link the device without a conflict."""

from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.auth.service import require_technician
from firstfix.clock import get_current_time
from firstfix.devices.links import copy_order_references
from firstfix.devices.models import Device, DeviceLink
from firstfix.orders.children import add_tombstone, get_child, is_child_deleted
from firstfix.orders.intervention import lock_order_for_work
from firstfix.orders.models import ReviewFlagKind, WorkOrder
from firstfix.orders.review_flags import add_review_flag
from firstfix.references import check_reference, get_referenced_record
from firstfix.removals.models import DeviceRemoval, Disposition
from firstfix.removals.schemas import DeviceRemovalPayload
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity, TombstoneEntity
from firstfix.vehicles.models import Vehicle

_CUSTOMER_DISPOSITIONS = (Disposition.LEFT_WITH_CUSTOMER, Disposition.NOT_FOUND)


async def save_removal(
    session: AsyncSession, user: User, removal_id: UUID, payload: DeviceRemovalPayload
) -> None:
    """An order has one removal for each device. A repeat changes only its disposition."""
    require_technician(user, "remove a device")
    order = await lock_order_for_work(session, user, payload.work_order_id)
    if await is_child_deleted(session, order, removal_id):
        return
    removal = await get_child(session, order, DeviceRemoval, removal_id) or await session.scalar(
        select(DeviceRemoval).filter_by(work_order_id=order.id, device_id=payload.device_id)
    )
    device = await get_referenced_record(session, Device, (removal or payload).device_id, lock=True)
    if removal is None:
        await check_reference(session, Vehicle, payload.previous_vehicle_id)
        removal = DeviceRemoval(id=removal_id, created_by_id=user.id, **payload.model_dump())
        removal.ended_link_id = await _end_active_link(session, order, device, payload)
        session.add(removal)
    elif removal.id != removal_id:
        await add_tombstone(session, order, TombstoneEntity.DEVICE_REMOVAL, removal_id)
    if not order.is_completed:
        removal.disposition = payload.disposition
    if removal.ended_link_id and device.vehicle_id is None:
        is_with_customer = removal.disposition in _CUSTOMER_DISPOSITIONS
        device.company_id = order.company_id if is_with_customer else None
        device.carrier_id = None
    record_change(session, SyncEntity.DEVICE, device.id)


async def revert_removal(session: AsyncSession, removal: DeviceRemoval) -> None:
    """Delete a mistaken removal. Its link resumes, unless the device has been linked since."""
    device = await get_referenced_record(session, Device, removal.device_id, lock=True)
    await session.delete(removal)
    record_change(session, SyncEntity.DEVICE, device.id)
    link = await session.scalar(select(DeviceLink).filter_by(id=removal.ended_link_id))
    if link is None:
        return
    linking_order = await session.get_one(WorkOrder, link.work_order_id)
    if device.vehicle_id is None:
        link.unlinked_at = None
        copy_order_references(session, linking_order, link, device)
        record_change(session, SyncEntity.WORK_ORDER, linking_order.id)
        return
    # The deletion of the newer link can still be in the phone's outbox.
    await session.execute(
        update(DeviceLink)
        .filter_by(device_id=device.id, unlinked_at=None, previous_vehicle_id=None)
        .where(DeviceLink.id != link.id)
        .values(
            previous_link_id=link.id,
            previous_vehicle_id=link.vehicle_id,
            previous_company_id=linking_order.company_id,
            previous_carrier_id=linking_order.carrier_id,
        )
    )


async def copy_removals(session: AsyncSession, source_order_id: UUID, order_id: UUID) -> None:
    """Copy the removals of the old trackers to a follow-up order. The copies end no link."""
    linked_ids = select(DeviceLink.device_id).filter_by(work_order_id=source_order_id)
    removals = await session.scalars(
        select(DeviceRemoval)
        .filter_by(work_order_id=source_order_id)
        .where(DeviceRemoval.device_id.not_in(linked_ids))
    )
    session.add_all(
        DeviceRemoval(
            id=uuid4(),
            work_order_id=order_id,
            device_id=source.device_id,
            disposition=source.disposition,
            removed_at=source.removed_at,
            created_by_id=source.created_by_id,
        )
        for source in removals
    )


async def _end_active_link(
    session: AsyncSession, order: WorkOrder, device: Device, payload: DeviceRemovalPayload
) -> UUID | None:
    if device.vehicle_id not in (None, order.vehicle_id):
        await add_review_flag(session, order.id, ReviewFlagKind.LINK_CONFLICT)
        # Another order fitted the device while this phone was offline, and that link is newer.
        if device.vehicle_id != payload.previous_vehicle_id:
            return None
    device.vehicle_id = None
    link = await session.scalar(select(DeviceLink).filter_by(device_id=device.id, unlinked_at=None))
    if link is None:
        return None
    link.unlinked_at = get_current_time()
    record_change(session, SyncEntity.WORK_ORDER, link.work_order_id)
    return link.id
