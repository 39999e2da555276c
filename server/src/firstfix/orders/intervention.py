from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.auth.service import require_technician
from firstfix.orders.access import lock_writable_order
from firstfix.orders.models import OrderProgress, ReviewFlagKind, WorkOrder
from firstfix.orders.payloads import InterventionPayload
from firstfix.orders.review_flags import add_review_flag, flag_template_change
from firstfix.references import get_referenced_record
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity
from firstfix.templates.models import GuideTemplate


async def lock_order_for_work(session: AsyncSession, user: User, order_id: UUID) -> WorkOrder:
    """Precedes every write of field work, and records the order's change for it.

    An offline phone cannot know that its order was withdrawn, so that is flagged, not refused.
    """
    order = await lock_writable_order(session, user, order_id)
    if order.assignee_id != user.id:
        await add_review_flag(session, order.id, ReviewFlagKind.REASSIGNED)
    if order.cancelled_at:
        await add_review_flag(session, order.id, ReviewFlagKind.CANCELLED)
    if order.is_completed:
        await add_review_flag(session, order.id, ReviewFlagKind.WORK_AFTER_COMPLETION)
    record_change(session, SyncEntity.WORK_ORDER, order.id)
    return order


async def start_intervention(
    session: AsyncSession, user: User, order_id: UUID, payload: InterventionPayload
) -> None:
    order = await lock_order_for_work(session, user, order_id)
    template = await get_permitted_template(session, user, payload.pinned_template_id)
    # At version 1 the difference is the phone's own correction, merged into the unsent header.
    if payload.vehicle_id != order.vehicle_id and order.version > 1:
        await add_review_flag(session, order.id, ReviewFlagKind.VEHICLE_CHANGED)
    if order.progress == OrderProgress.OPEN:
        order.progress = OrderProgress.IN_PROGRESS
        order.started_at = payload.started_at
        order.pinned_template_id = template.id
        await flag_template_change(session, order)


async def get_permitted_template(
    session: AsyncSession, user: User, template_id: UUID
) -> GuideTemplate:
    template = await get_referenced_record(session, GuideTemplate, template_id)
    if not template.self_install_allowed:
        require_technician(user, f"use template {template.id}")
    return template
