"""The two streams of changes that a user may pull.

Orders have their own stream, so that they are usable before a large device list has arrived.
"""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, func, literal, select, text, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.commands.models import ConfigCommand
from firstfix.devices.models import DeviceLink
from firstfix.orders.access import (
    select_visible_order_ids,
    select_visible_orders,
    select_writable_order_ids,
)
from firstfix.orders.models import Attachment, StepResult, WorkOrder
from firstfix.sync.models import SyncChange, SyncEntity

IdsByEntity = defaultdict[SyncEntity, set[UUID]]

# Bounds the size of a page, in which a completed order is about ten times as large as an open one.
MAX_PAGE_CHILD_COUNT = 4000

_IS_ORDER = SyncChange.entity == SyncEntity.WORK_ORDER
_IS_REFERENCE = SyncChange.entity.in_([SyncEntity.COMPANY, SyncEntity.VEHICLE, SyncEntity.DEVICE])
_STEP_COUNT, _ATTACHMENT_COUNT, _COMMAND_COUNT = (
    select(func.count()).where(order_id == SyncChange.entity_id).scalar_subquery()
    for order_id in (
        StepResult.work_order_id,
        Attachment.work_order_id,
        ConfigCommand.work_order_id,
    )
)
ORDER_CHILD_COUNT = _STEP_COUNT + _ATTACHMENT_COUNT + _COMMAND_COUNT
_NO_CHILDREN = literal(0)

# With EXISTS instead of ORDER BY, the planner expects an early match and scans the whole table.
_SELECT_STREAM_HEAD = text("""
    SELECT epoch, last_number, (
        SELECT number FROM sync_changes
        WHERE number > :position AND (entity <> 'workOrder' OR (
            SELECT true FROM order_assignments
            WHERE user_id = :user_id AND work_order_id = entity_id
        ))
        ORDER BY number LIMIT 1
    ) IS NOT NULL
    FROM sync_counter
""")


@dataclass(frozen=True)
class ChangeBatch:
    ids_by_entity: IdsByEntity
    change_count: int
    position: int
    # A batch of a snapshot is every reference from `first_snapshot_id` up to `next_snapshot_id`.
    first_snapshot_id: UUID | None = None
    next_snapshot_id: UUID | None = None


async def read_stream_head(
    session: AsyncSession, user: User, position: int
) -> tuple[UUID, int, bool]:
    """Return the epoch, the last change number, and whether `user` may have a later change.

    The flag is false if every change after `position` is to an order that `user` never had.
    """
    result = await session.execute(_SELECT_STREAM_HEAD, {"user_id": user.id, "position": position})
    epoch, last_number, may_have_changes = result.one()
    return epoch, last_number, may_have_changes


def build_order_filter(user: User) -> ColumnElement[bool]:
    # Includes reassigned orders, whose changes become tombstones.
    is_own_order = _IS_ORDER & SyncChange.entity_id.in_(select_writable_order_ids(user))
    if user.is_self_installer:
        return is_own_order
    return is_own_order | SyncChange.entity.in_([SyncEntity.TEMPLATE, SyncEntity.LIBRARY_DOCUMENT])


def build_reference_filter(user: User) -> ColumnElement[bool]:
    if not user.is_self_installer:
        return _IS_REFERENCE
    orders = select_visible_orders(user)
    referenced_ids: CompoundSelect[UUID | None] = union_all(
        orders.with_only_columns(WorkOrder.company_id),
        orders.with_only_columns(WorkOrder.carrier_id),
        orders.with_only_columns(WorkOrder.vehicle_id),
        select(DeviceLink.device_id).where(
            DeviceLink.work_order_id.in_(select_visible_order_ids(user))
        ),
    )
    return _IS_REFERENCE & SyncChange.entity_id.in_(referenced_ids)


async def read_changes(
    session: AsyncSession,
    stream_filter: ColumnElement[bool],
    position: int,
    last_number: int,
    limit: int,
    child_count_column: ColumnElement[int] = _NO_CHILDREN,
) -> ChangeBatch:
    """Read changes after `position`. The batch's position is `last_number` if none is left."""
    result = await session.execute(
        select(SyncChange.entity, SyncChange.entity_id, SyncChange.number, child_count_column)
        .where(stream_filter, SyncChange.number > position, SyncChange.number <= last_number)
        .order_by(SyncChange.number)
        .limit(limit)
    )
    ids_by_entity: IdsByEntity = defaultdict(set)
    change_count = total_child_count = 0
    for entity, entity_id, number, child_count in result:
        ids_by_entity[entity].add(entity_id)
        change_count += 1
        total_child_count += child_count
        if change_count == limit or total_child_count >= MAX_PAGE_CHILD_COUNT:
            return ChangeBatch(ids_by_entity, change_count, number)
    return ChangeBatch(ids_by_entity, change_count, last_number)


async def read_snapshot(
    session: AsyncSession, position: int, first_id: UUID, limit: int
) -> ChangeBatch:
    """Find the range of ids from `first_id` on that has `limit` companies, vehicles and devices.

    The phone then appends to its primary key indexes. In any other order, each page would rewrite
    most of them, and a first sync would take quadratic time.
    """
    next_id = await session.scalar(
        select(SyncChange.entity_id)
        .where(_IS_REFERENCE, SyncChange.entity_id >= first_id)
        .order_by(SyncChange.entity_id)
        .offset(limit)
        .limit(1)
    )
    return ChangeBatch(defaultdict(set), limit, position, first_id, next_id)


async def list_unfinished_order_ids(
    session: AsyncSession, user: User, limit: int
) -> Sequence[UUID]:
    """List the unfinished orders: those in progress, and then by schedule."""
    query = (
        select_visible_order_ids(user)
        .where(WorkOrder.completed_at.is_(None), WorkOrder.cancelled_at.is_(None))
        .order_by(WorkOrder.started_at.is_(None), WorkOrder.scheduled_at)
    )
    return (await session.scalars(query.limit(limit))).all()


async def count_remaining_changes(
    session: AsyncSession, stream_filter: ColumnElement[bool], batch: ChangeBatch
) -> int:
    is_remaining = SyncChange.number > batch.position
    if batch.next_snapshot_id:
        is_remaining |= SyncChange.entity_id >= batch.next_snapshot_id
    result = await session.execute(select(func.count()).where(stream_filter, is_remaining))
    return result.scalar_one()
