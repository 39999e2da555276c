from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import AdminUser
from firstfix.clock import get_current_time
from firstfix.orders.access import lock_order
from firstfix.orders.models import ReviewFlag, ReviewFlagKind, WorkOrder
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity
from firstfix.templates.models import GuideTemplate


async def add_review_flag(session: AsyncSession, order_id: UUID, kind: ReviewFlagKind) -> None:
    """A flag that recurs after its review needs another review."""
    await session.execute(
        insert(ReviewFlag)
        .values(work_order_id=order_id, kind=kind)
        .on_conflict_do_update(
            index_elements=[ReviewFlag.work_order_id, ReviewFlag.kind],
            set_={"resolved_at": None},
            where=ReviewFlag.resolved_at.is_not(None),
        )
    )
    record_change(session, SyncEntity.WORK_ORDER, order_id)


async def mark_order_reviewed(
    session: AsyncSession, order_id: UUID, reviewer: AdminUser, flag_ids: list[UUID]
) -> None:
    """Resolve only `flag_ids`, so that a flag that the reviewer has not seen stays open."""
    order = await lock_order(session, order_id)
    order.reviewed_at = get_current_time()
    order.reviewed_by_id = reviewer.id
    await session.execute(
        update(ReviewFlag)
        .filter_by(work_order_id=order.id, resolved_at=None)
        .where(ReviewFlag.id.in_(flag_ids))
        .values(resolved_at=order.reviewed_at)
    )


async def flag_template_change(session: AsyncSession, order: WorkOrder) -> None:
    """Flag work that followed another guide than the order names. Another revision is normal."""
    if order.pinned_template_id in (None, order.template_id):
        return
    pinned_template = await session.get_one(GuideTemplate, order.pinned_template_id)
    ordered_template = await session.get_one(GuideTemplate, order.template_id)
    if pinned_template.slug != ordered_template.slug:
        await add_review_flag(session, order.id, ReviewFlagKind.TEMPLATE_CHANGED)
