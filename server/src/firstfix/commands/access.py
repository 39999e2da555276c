"""A user reaches a tracker only through its active link on their own unfinished order."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.commands.errors import DeviceNotLinkedError, OrderFinishedError
from firstfix.commands.schemas import TrackerRequest
from firstfix.devices.models import DeviceLink
from firstfix.errors import NotFoundError
from firstfix.orders.access import get_visible_order, select_visible_order_ids
from firstfix.orders.models import WorkOrder

ACCESS_ERRORS = (NotFoundError, DeviceNotLinkedError, OrderFinishedError)


async def authorize_request(
    session: AsyncSession, user: User, request: TrackerRequest
) -> tuple[WorkOrder, DeviceLink]:
    order = await _get_unfinished_order(session, user, request.work_order_id)
    link = await _get_active_link(session, user, request.device_id)
    if link.work_order_id != order.id:
        raise DeviceNotLinkedError(f"device {link.device_id} is linked to another work order")
    return order, link


async def authorize_device(session: AsyncSession, user: User, device_id: UUID) -> None:
    link = await _get_active_link(session, user, device_id)
    await _get_unfinished_order(session, user, link.work_order_id)


async def _get_unfinished_order(session: AsyncSession, user: User, order_id: UUID) -> WorkOrder:
    order = await get_visible_order(session, user, order_id)
    if order.is_completed or order.cancelled_at:
        raise OrderFinishedError(f"work order {order_id} is completed or cancelled")
    return order


async def _get_active_link(session: AsyncSession, user: User, device_id: UUID) -> DeviceLink:
    link = await session.scalar(
        select(DeviceLink).where(
            DeviceLink.device_id == device_id,
            DeviceLink.unlinked_at.is_(None),
            DeviceLink.work_order_id.in_(select_visible_order_ids(user)),
        )
    )
    if link is None:
        raise DeviceNotLinkedError(f"device {device_id} has no active link on the user's orders")
    return link
