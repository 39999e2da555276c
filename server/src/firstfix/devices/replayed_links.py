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
    return await session.scalar(
        select(DeviceLink)
        .where(
            DeviceLink.device_id == payload.device_id,
            DeviceLink.work_order_id != payload.work_order_id,
            DeviceLink.linked_at > payload.linked_at,
            select(SyncCounter.epoch_reset_at).scalar_subquery() > payload.linked_at,
        )
        .order_by(DeviceLink.linked_at)
        .limit(1)
    )


async def insert_link_before(
    session: AsyncSession, order: WorkOrder, link: DeviceLink, next_link: DeviceLink
) -> None:
    """Store `link` as ended. Both orders are flagged, since `linked_at` comes from two clocks."""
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
