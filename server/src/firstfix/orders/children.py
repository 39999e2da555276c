"""Look-ups for the children of an order that a phone creates and deletes by id."""

from collections.abc import Iterable
from typing import TypeVar
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.devices.models import DeviceLink
from firstfix.errors import NotFoundError
from firstfix.orders.models import Attachment, OrderNote, WorkOrder
from firstfix.references import match_ids
from firstfix.removals.models import DeviceRemoval
from firstfix.sync.models import Tombstone, TombstoneEntity

OrderChild = DeviceLink | DeviceRemoval | OrderNote | Attachment
ChildT = TypeVar("ChildT", bound=OrderChild)

_SELECT_DELETED_IDS = select(Tombstone.entity_id).where(
    Tombstone.work_order_id == bindparam("order_id")
)


async def get_child(
    session: AsyncSession, order: WorkOrder, model: type[ChildT], child_id: UUID
) -> ChildT | None:
    return (await _load_children(session, order, model, [child_id])).get(child_id)


async def is_child_deleted(session: AsyncSession, order: WorkOrder, child_id: UUID) -> bool:
    return child_id in await _load_deleted_ids(session, order)


async def is_new_child(
    session: AsyncSession, order: WorkOrder, model: type[OrderChild], child_id: UUID
) -> bool:
    return bool(await find_new_child_ids(session, order, model, {child_id}))


async def find_new_child_ids(
    session: AsyncSession, order: WorkOrder, model: type[OrderChild], child_ids: set[UUID]
) -> set[UUID]:
    """A child is immutable, so an upsert has no effect once it exists or has been deleted."""
    children_by_id = await _load_children(session, order, model, child_ids)
    return child_ids.difference(children_by_id, await _load_deleted_ids(session, order))


async def _load_children(
    session: AsyncSession, order: WorkOrder, model: type[ChildT], child_ids: Iterable[UUID]
) -> dict[UUID, ChildT]:
    """Access is granted by order, so an id that belongs to another order is refused."""
    children = (await session.scalars(select(model).where(match_ids(model.id, child_ids)))).all()
    for child in children:
        if child.work_order_id != order.id:
            raise NotFoundError(f"{model.__name__} {child.id} not found on work order {order.id}")
    return {child.id: child for child in children}


async def _load_deleted_ids(session: AsyncSession, order: WorkOrder) -> set[UUID]:
    return set(await session.scalars(_SELECT_DELETED_IDS, {"order_id": order.id}))


async def add_tombstone(
    session: AsyncSession, order: WorkOrder, entity: TombstoneEntity, child_id: UUID
) -> None:
    await session.execute(
        insert(Tombstone)
        .values(work_order_id=order.id, entity=entity, entity_id=child_id)
        .on_conflict_do_nothing()
    )
