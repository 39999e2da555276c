"""The two streams of changes that a user may pull.

Orders have their own stream, so that they are usable before a large device list has arrived.
"""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Row, func, select, text, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.devices.models import DeviceLink
from firstfix.orders.access import (
    select_visible_order_ids,
    select_visible_orders,
    select_writable_order_ids,
)
from firstfix.orders.models import WorkOrder
from firstfix.sync.models import SyncChange, SyncEntity

IdsByEntity = defaultdict[SyncEntity, set[UUID]]

_SELECT_CHANGES = select(SyncChange.entity, SyncChange.entity_id, SyncChange.number)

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
    is_own_order = (SyncChange.entity == SyncEntity.WORK_ORDER) & SyncChange.entity_id.in_(
        select_writable_order_ids(user)
    )
    if user.is_self_installer:
        return is_own_order
    return is_own_order | SyncChange.entity.in_([SyncEntity.TEMPLATE, SyncEntity.LIBRARY_DOCUMENT])


def build_reference_filter(user: User) -> ColumnElement[bool]:
    is_reference = SyncChange.entity.in_(
        [SyncEntity.COMPANY, SyncEntity.VEHICLE, SyncEntity.DEVICE]
    )
    if not user.is_self_installer:
        return is_reference
    orders = select_visible_orders(user)
    referenced_ids: CompoundSelect[UUID | None] = union_all(
        orders.with_only_columns(WorkOrder.company_id),
        orders.with_only_columns(WorkOrder.carrier_id),
        orders.with_only_columns(WorkOrder.vehicle_id),
        select(DeviceLink.device_id).where(
            DeviceLink.work_order_id.in_(select_visible_order_ids(user))
        ),
    )
    return is_reference & SyncChange.entity_id.in_(referenced_ids)


async def read_changes(
    session: AsyncSession,
    stream_filter: ColumnElement[bool],
    position: int,
    last_number: int,
    limit: int,
) -> ChangeBatch:
    """Read changes after `position`. The batch's position is `last_number` if none is left."""
    result = await session.execute(
        _SELECT_CHANGES.where(
            stream_filter, SyncChange.number > position, SyncChange.number <= last_number
        )
        .order_by(SyncChange.number)
        .limit(limit)
    )
    rows = result.all()
    return ChangeBatch(
        _group_ids(rows), len(rows), rows[-1].number if len(rows) == limit else last_number
    )


async def read_snapshot(
    session: AsyncSession,
    stream_filter: ColumnElement[bool],
    position: int,
    first_id: UUID,
    limit: int,
) -> ChangeBatch:
    """Read the changes up to `position` in the order of their ids, from `first_id` on.

    The phone then appends to its primary key indexes. In any other order, each page would rewrite
    most of them, and a first sync would take quadratic time.
    """
    result = await session.execute(
        _SELECT_CHANGES.where(
            stream_filter, SyncChange.number <= position, SyncChange.entity_id >= first_id
        )
        .order_by(SyncChange.entity_id)
        .limit(limit + 1)
    )
    rows, next_row = result.fetchmany(limit), result.first()
    return ChangeBatch(
        _group_ids(rows), len(rows), position, next_row.entity_id if next_row else None
    )


async def count_remaining_changes(
    session: AsyncSession, stream_filter: ColumnElement[bool], batch: ChangeBatch
) -> int:
    is_remaining = SyncChange.number > batch.position
    if batch.next_snapshot_id:
        is_remaining |= SyncChange.entity_id >= batch.next_snapshot_id
    result = await session.execute(select(func.count()).where(stream_filter, is_remaining))
    return result.scalar_one()


def _group_ids(rows: Sequence[Row[SyncEntity, UUID, int]]) -> IdsByEntity:
    ids_by_entity: IdsByEntity = defaultdict(set)
    for entity, entity_id, _ in rows:
        ids_by_entity[entity].add(entity_id)
    return ids_by_entity
