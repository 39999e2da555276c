from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.orders.models import ReviewFlag, ReviewFlagKind, WorkOrder
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity
from firstfix.templates.models import GuideTemplate


async def add_review_flag(session: AsyncSession, order_id: UUID, kind: ReviewFlagKind) -> None:
    await session.execute(
        insert(ReviewFlag).values(work_order_id=order_id, kind=kind).on_conflict_do_nothing()
    )
    record_change(session, SyncEntity.WORK_ORDER, order_id)


async def flag_template_change(session: AsyncSession, order: WorkOrder) -> None:
    """Flag work that followed another guide than the order names. Another revision is normal."""
    if order.pinned_template_id in (None, order.template_id):
        return
    pinned_template = await session.get_one(GuideTemplate, order.pinned_template_id)
    ordered_template = await session.get_one(GuideTemplate, order.template_id)
    if pinned_template.slug != ordered_template.slug:
        await add_review_flag(session, order.id, ReviewFlagKind.TEMPLATE_CHANGED)
