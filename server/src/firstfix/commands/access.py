"""A user reaches a tracker only through its active link on their own unfinished order."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.commands.errors import DeviceNotLinkedError, OrderFinishedError
from firstfix.commands.schemas import TrackerReference
from firstfix.database import Base
from firstfix.devices.models import DeviceLink
from firstfix.errors import NotFoundError
from firstfix.orders.access import get_visible_order, select_visible_order_ids
from firstfix.orders.models import WorkOrder

ACCESS_ERRORS = (NotFoundError, DeviceNotLinkedError, OrderFinishedError)

RecordT = TypeVar("RecordT", bound=Base)


async def authorize_request(
    session: AsyncSession, user: User, request: TrackerReference
) -> tuple[WorkOrder, DeviceLink]:
    order = await _get_unfinished_order(session, user, request.work_order_id)
    link = await _get_active_link(session, user, request.device_id)
    if link.work_order_id != order.id:
        raise DeviceNotLinkedError(f"device {link.device_id} is linked to another work order")
    return order, link


async def authorize_device(session: AsyncSession, user: User, device_id: UUID) -> None:
    link = await _get_active_link(session, user, device_id)
    await _get_unfinished_order(session, user, link.work_order_id)


async def get_visible_record(
    session: AsyncSession, user: User, model: type[RecordT], record_id: UUID
) -> RecordT:
    """Return a child of one of the user's orders, finished or not."""
    columns = model.__table__.c
    record = await session.scalar(
        select(model).where(
            columns.id == record_id, columns.work_order_id.in_(select_visible_order_ids(user))
        )
    )
    if record is None:
        raise NotFoundError(f"{model.__name__} {record_id} not found")
    return record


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
