"""Which work orders a user may read and write. Every query on orders starts here."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.errors import NotFoundError
from firstfix.orders.models import OrderAssignment, WorkOrder
from firstfix.references import match_ids


def select_visible_orders(user: User) -> Select[WorkOrder]:
    return select(WorkOrder).where(
        or_(WorkOrder.assignee_id == user.id, WorkOrder.completed_by_id == user.id)
    )


def select_visible_order_ids(user: User) -> Select[UUID]:
    return select_visible_orders(user).with_only_columns(WorkOrder.id)


def select_writable_order_ids(user: User) -> Select[UUID]:
    """Include orders that were reassigned, because work done offline is never discarded."""
    return select(OrderAssignment.work_order_id).where(OrderAssignment.user_id == user.id)


async def get_visible_order(session: AsyncSession, user: User, order_id: UUID) -> WorkOrder:
    return await _get_order(session, select_visible_orders(user), order_id)


async def lock_order(session: AsyncSession, order_id: UUID) -> WorkOrder:
    """Lock an order for a write by an admin or the server, with no check of a caller."""
    [order] = await lock_orders(session, [order_id])
    return order


async def lock_orders(session: AsyncSession, order_ids: Collection[UUID]) -> Sequence[WorkOrder]:
    query = _select_for_update().where(match_ids(WorkOrder.id, order_ids)).order_by(WorkOrder.id)
    orders = (await session.scalars(query)).all()
    if missing_ids := set(order_ids) - {order.id for order in orders}:
        raise NotFoundError(f"work order {min(missing_ids)} not found")
    return orders


async def lock_writable_order(session: AsyncSession, user: User, order_id: UUID) -> WorkOrder:
    """A repeat within one savepoint, as for each item of a push, runs no query."""
    savepoint = session.sync_session.get_nested_transaction()
    locked_orders: dict[tuple[UUID, UUID], WorkOrder] = (
        session.info.setdefault(savepoint, {}) if savepoint else {}
    )
    if (user.id, order_id) not in locked_orders:
        query = _select_for_update().where(WorkOrder.id.in_(select_writable_order_ids(user)))
        locked_orders[user.id, order_id] = await _get_order(session, query, order_id)
    return locked_orders[user.id, order_id]


def _select_for_update() -> Select[WorkOrder]:
    # FOR NO KEY UPDATE lets other transactions insert rows that refer to the order.
    return (
        select(WorkOrder).with_for_update(key_share=True).execution_options(populate_existing=True)
    )


async def _get_order(session: AsyncSession, query: Select[WorkOrder], order_id: UUID) -> WorkOrder:
    order = await session.scalar(query.where(WorkOrder.id == order_id))
    if order is None:
        raise NotFoundError(f"work order {order_id} not found")
    return order
