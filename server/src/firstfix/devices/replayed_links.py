"""After a restore from backup, a device's links arrive in the order that phones reconnect."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.devices.models import DeviceLink
from firstfix.devices.schemas import DeviceLinkPayload
from firstfix.orders.models import ReviewFlagKind, WorkOrder
from firstfix.orders.review_flags import add_review_flag
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncCounter, SyncEntity


async def find_next_replayed_link(
    session: AsyncSession, payload: DeviceLinkPayload
) -> DeviceLink | None:
    """Return the device's next link by `linked_at`, if `payload` predates the last restore."""
    next_link = await session.scalar(
        select(DeviceLink)
        .where(
            DeviceLink.device_id == payload.device_id,
            DeviceLink.linked_at > payload.linked_at,
            select(SyncCounter.epoch_reset_at).scalar_subquery() > payload.linked_at,
        )
        .order_by(DeviceLink.linked_at)
        .limit(1)
    )
    # A phone that knew of that link made its own later, whatever its clock says.
    if next_link is None or next_link.vehicle_id == payload.previous_vehicle_id:
        return None
    return next_link


async def insert_link_before(
    session: AsyncSession, order: WorkOrder, link: DeviceLink, next_link: DeviceLink
) -> None:
    """Store `link` as ended. Both orders are flagged, since two phones' clocks gave the order."""
    link.vehicle_id = order.vehicle_id
    link.unlinked_at = next_link.linked_at
    link.previous_link_id = next_link.previous_link_id
    link.previous_vehicle_id = next_link.previous_vehicle_id
    link.previous_company_id = next_link.previous_company_id
    link.previous_carrier_id = next_link.previous_carrier_id
    session.add(link)

    next_link.previous_link_id = link.id
    next_link.previous_vehicle_id = order.vehicle_id
    next_link.previous_company_id = order.company_id
    next_link.previous_carrier_id = order.carrier_id
    record_change(session, SyncEntity.WORK_ORDER, next_link.work_order_id)
    for order_id in (next_link.work_order_id, order.id):
        await add_review_flag(session, order_id, ReviewFlagKind.LINK_CONFLICT)
