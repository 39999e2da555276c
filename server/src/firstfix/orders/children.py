"""Look-ups for the children of an order that a phone creates and deletes by id."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.devices.models import DeviceLink
from firstfix.errors import NotFoundError
from firstfix.orders.models import Attachment, OrderNote, WorkOrder
from firstfix.removals.models import DeviceRemoval
from firstfix.sync.models import Tombstone, TombstoneEntity

OrderChild = DeviceLink | DeviceRemoval | OrderNote | Attachment
ChildT = TypeVar("ChildT", bound=OrderChild)

_SELECT_IS_DELETED = select(
    exists().where(
        Tombstone.work_order_id == bindparam("order_id"),
        Tombstone.entity_id == bindparam("child_id"),
    )
)


async def get_child(
    session: AsyncSession, order: WorkOrder, model: type[ChildT], child_id: UUID
) -> ChildT | None:
    """Access is granted by order, so an id that belongs to another order is refused."""
    child = await session.get(model, child_id)
    if child is not None and child.work_order_id != order.id:
        raise NotFoundError(f"{model.__name__} {child_id} not found on work order {order.id}")
    return child


async def is_child_deleted(session: AsyncSession, order: WorkOrder, child_id: UUID) -> bool:
    result = await session.execute(_SELECT_IS_DELETED, {"order_id": order.id, "child_id": child_id})
    return result.scalar_one()


async def is_new_child(
    session: AsyncSession, order: WorkOrder, model: type[OrderChild], child_id: UUID
) -> bool:
    """A child is immutable, so an upsert has no effect once it exists or has been deleted."""
    child = await get_child(session, order, model, child_id)
    return child is None and not await is_child_deleted(session, order, child_id)


async def add_tombstone(
    session: AsyncSession, order: WorkOrder, entity: TombstoneEntity, child_id: UUID
) -> None:
    await session.execute(
        insert(Tombstone)
        .values(work_order_id=order.id, entity=entity, entity_id=child_id)
        .on_conflict_do_nothing()
    )
