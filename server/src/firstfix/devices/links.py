"""Links devices to vehicles. The lock on a device's row guards all of its links."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.auth.service import require_technician
from firstfix.clock import get_current_time
from firstfix.commands.notifications import Channel, send_notification
from firstfix.devices.models import Device, DeviceLink
from firstfix.devices.replayed_links import find_next_replayed_link, insert_link_before
from firstfix.devices.schemas import DeviceLinkPayload
from firstfix.orders.children import add_tombstone, is_new_child
from firstfix.orders.intervention import lock_order_for_work
from firstfix.orders.models import ReviewFlagKind, WorkOrder
from firstfix.orders.review_flags import add_review_flag
from firstfix.references import get_referenced_record, match_ids
from firstfix.removals.models import DeviceRemoval
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity, TombstoneEntity


async def link_device(
    session: AsyncSession, user: User, link_id: UUID, payload: DeviceLinkPayload
) -> None:
    """Make this link the device's active one, unless a restore replays it after a newer link.

    The link that it replaces stays on its order.
    """
    order = await lock_order_for_work(session, user, payload.work_order_id)
    if not await is_new_child(session, order, DeviceLink, link_id):
        return
    device = await get_referenced_record(session, Device, payload.device_id, lock=True)
    next_link = await find_next_replayed_link(session, payload)
    company_id = next_link.previous_company_id if next_link else device.company_id
    vehicle_id = next_link.previous_vehicle_id if next_link else device.vehicle_id
    is_own_device = user.company_id is not None and company_id == user.company_id
    if not is_own_device or vehicle_id not in (None, order.vehicle_id):
        require_technician(user, "link a device of another company or vehicle")

    duplicate_link = await session.scalar(
        select(DeviceLink).filter_by(work_order_id=order.id, device_id=device.id)
    )
    if duplicate_link is not None:
        if order.is_completed and duplicate_link.unlinked_at is None:
            # The completion's diagnostic run and the listed installation refer to this link's id.
            await add_tombstone(session, order, TombstoneEntity.DEVICE_LINK, link_id)
            return
        await revert_link(session, duplicate_link)
        await add_tombstone(session, order, TombstoneEntity.DEVICE_LINK, duplicate_link.id)
    if device.vehicle_id is not None and device.company_id != order.company_id:
        await add_review_flag(session, order.id, ReviewFlagKind.DEVICE_FROM_OTHER_COMPANY)
    await _flag_later_removal(session, order, payload)

    link = DeviceLink(
        id=link_id,
        work_order_id=order.id,
        device_id=device.id,
        linked_at=payload.linked_at,
        created_by_id=user.id,
    )
    if next_link is not None:
        await insert_link_before(session, order, link, next_link)
        return
    link.previous_link_id = await _end_active_link(session, order, payload)
    link.previous_vehicle_id = device.vehicle_id
    link.previous_company_id = device.company_id
    link.previous_carrier_id = device.carrier_id
    copy_order_references(session, order, link, device)
    session.add(link)


async def revert_link(session: AsyncSession, link: DeviceLink) -> None:
    """Delete a mistaken link, and leave the device as if it had never been made."""
    device = await get_referenced_record(session, Device, link.device_id, lock=True)
    await session.refresh(link)
    await session.delete(link)
    await session.flush()
    if link.unlinked_at is not None:
        await _bypass_link(session, link)
        return

    device.vehicle_id = link.previous_vehicle_id
    device.company_id = link.previous_company_id
    device.carrier_id = link.previous_carrier_id
    record_change(session, SyncEntity.DEVICE, device.id)
    # The gateway then restores the tracker's sleep mode.
    await send_notification(session, Channel.DEVICE_REQUESTS, device.id)
    if link.previous_link_id is not None:
        previous_link = await session.get_one(DeviceLink, link.previous_link_id)
        previous_link.unlinked_at = None
        record_change(session, SyncEntity.WORK_ORDER, previous_link.work_order_id)


async def update_active_links(session: AsyncSession, orders: Iterable[WorkOrder]) -> None:
    """Apply a changed vehicle, company or carrier of each order to its linked devices."""
    orders_by_id = {order.id: order for order in orders}
    rows = await session.execute(
        select(Device, DeviceLink)
        .join(DeviceLink)
        .where(match_ids(DeviceLink.work_order_id, orders_by_id), DeviceLink.unlinked_at.is_(None))
        .with_for_update(key_share=True)
    )
    for device, link in rows:
        copy_order_references(session, orders_by_id[link.work_order_id], link, device)


async def record_replaced_link_changes(session: AsyncSession, order: WorkOrder) -> None:
    """The installation feed shows the end of a link that a repair took over only once it syncs."""
    previous_link_ids = select(DeviceLink.previous_link_id).filter_by(work_order_id=order.id)
    for order_id in await session.scalars(
        select(DeviceLink.work_order_id).where(DeviceLink.id.in_(previous_link_ids))
    ):
        record_change(session, SyncEntity.WORK_ORDER, order_id)


def copy_order_references(
    session: AsyncSession, order: WorkOrder, link: DeviceLink, device: Device
) -> None:
    link.vehicle_id = order.vehicle_id
    device.vehicle_id = order.vehicle_id
    device.company_id = order.company_id
    device.carrier_id = order.carrier_id
    record_change(session, SyncEntity.DEVICE, device.id)


async def _flag_later_removal(
    session: AsyncSession, order: WorkOrder, payload: DeviceLinkPayload
) -> None:
    """This link arrived so late that another phone has taken the device off the vehicle again."""
    if await session.scalar(
        select(DeviceRemoval.id)
        .join(WorkOrder)
        .where(
            WorkOrder.vehicle_id == order.vehicle_id,
            DeviceRemoval.device_id == payload.device_id,
            DeviceRemoval.removed_at > payload.linked_at,
        )
    ):
        await add_review_flag(session, order.id, ReviewFlagKind.LINK_CONFLICT)


async def _end_active_link(
    session: AsyncSession, order: WorkOrder, payload: DeviceLinkPayload
) -> UUID | None:
    link = await session.scalar(
        select(DeviceLink).filter_by(device_id=payload.device_id, unlinked_at=None)
    )
    if link is None:
        return None
    link.unlinked_at = get_current_time()
    record_change(session, SyncEntity.WORK_ORDER, link.work_order_id)

    previous_order = await session.get_one(WorkOrder, link.work_order_id)
    is_confirmed_relink = link.vehicle_id == payload.previous_vehicle_id
    if not (is_confirmed_relink and (previous_order.is_completed or previous_order.cancelled_at)):
        await add_review_flag(session, previous_order.id, ReviewFlagKind.LINK_CONFLICT)
        await add_review_flag(session, order.id, ReviewFlagKind.LINK_CONFLICT)
    return link.id


async def _bypass_link(session: AsyncSession, link: DeviceLink) -> None:
    """Make the successor of a deleted link revert to the state before that link."""
    await session.execute(
        update(DeviceLink)
        .filter_by(device_id=link.device_id, previous_link_id=link.id)
        .values(
            previous_link_id=link.previous_link_id,
            previous_vehicle_id=link.previous_vehicle_id,
            previous_company_id=link.previous_company_id,
            previous_carrier_id=link.previous_carrier_id,
        )
    )
