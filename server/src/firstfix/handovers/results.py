"""Finishes handovers: on the tracker's response, at the deadline, or after a relink."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.clock import get_current_time
from firstfix.commands.models import CommandErrorCode
from firstfix.commands.notifications import Channel, send_notification
from firstfix.devices.models import DeviceLink
from firstfix.handovers.models import Handover, HandoverErrorCode
from firstfix.orders.models import ReviewFlag, ReviewFlagKind
from firstfix.orders.review_flags import add_review_flag
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity

HAS_ACTIVE_LINK = exists().where(
    DeviceLink.work_order_id == Handover.work_order_id,
    DeviceLink.device_id == Handover.device_id,
    DeviceLink.unlinked_at.is_(None),
)


def select_deliverable_handovers() -> Select[Handover]:
    return select(Handover).where(
        Handover.finished_at.is_(None), Handover.deadline_at > get_current_time(), HAS_ACTIVE_LINK
    )


async def mark_handover_sent(session: AsyncSession, handover_id: UUID) -> bool:
    """Return False if the address must no longer be sent."""
    handover = await session.scalar(select_deliverable_handovers().filter_by(id=handover_id))
    if handover:
        handover.sent_at = get_current_time()
    return handover is not None


async def finish_pending_handovers(
    session: AsyncSession, condition: ColumnElement[bool], error_code: CommandErrorCode | None
) -> None:
    handovers = await session.scalars(
        select(Handover).where(Handover.finished_at.is_(None), condition).with_for_update()
    )
    for handover in handovers.all():
        await finish_handover(
            session, handover, HandoverErrorCode(error_code) if error_code else None
        )


async def finish_handover(
    session: AsyncSession, handover: Handover, error_code: HandoverErrorCode | None
) -> None:
    handover.finished_at = get_current_time()
    handover.error_code = error_code
    if error_code:
        await add_review_flag(session, handover.work_order_id, ReviewFlagKind.HANDOVER_FAILED)
    else:
        await _delete_resolved_flag(session, handover)
    record_change(session, SyncEntity.WORK_ORDER, handover.work_order_id)
    await send_notification(session, Channel.DEVICE_UPDATES, handover.device_id)


async def fail_undeliverable_handovers(session: AsyncSession) -> None:
    rows = await session.execute(
        select(Handover, HAS_ACTIVE_LINK)
        .where(
            Handover.finished_at.is_(None),
            or_(Handover.deadline_at <= get_current_time(), ~HAS_ACTIVE_LINK),
        )
        .with_for_update(skip_locked=True)
    )
    for handover, has_active_link in rows.all():
        error_code = HandoverErrorCode.NO_RESPONSE
        if not has_active_link:
            error_code = HandoverErrorCode.DEVICE_RELINKED
        elif handover.sent_at:
            error_code = HandoverErrorCode.UNCONFIRMED
        await finish_handover(session, handover, error_code)


async def _delete_resolved_flag(session: AsyncSession, handover: Handover) -> None:
    has_failure = exists().where(
        Handover.work_order_id == handover.work_order_id, Handover.error_code.is_not(None)
    )
    await session.execute(
        delete(ReviewFlag)
        .filter_by(work_order_id=handover.work_order_id, kind=ReviewFlagKind.HANDOVER_FAILED)
        .where(~has_failure)
    )
