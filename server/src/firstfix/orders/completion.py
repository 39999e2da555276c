from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.auth.service import require_technician
from firstfix.clock import get_current_time
from firstfix.database import set_columns
from firstfix.devices.links import record_replaced_link_changes
from firstfix.handovers.service import release_trackers, request_handovers, return_repaired_trackers
from firstfix.media.limits import MAX_PHOTO_COUNT
from firstfix.mountings.service import record_mountings
from firstfix.orders.aggregates import load_aggregates
from firstfix.orders.children import is_child_deleted
from firstfix.orders.completion_blockers import check_blockers
from firstfix.orders.completion_evidence import collect_evidence, get_uploaded_ids
from firstfix.orders.completion_flags import get_evidence_flag_kinds, get_visit_flag_kinds
from firstfix.orders.completion_rules import CompletionEvidence
from firstfix.orders.errors import CompletionRefusedError, FilesMissingError
from firstfix.orders.intervention import get_permitted_template, lock_order_for_work
from firstfix.orders.models import (
    Attachment,
    AttachmentKind,
    NoteKind,
    OrderNote,
    OrderProgress,
    ReviewFlagKind,
    WorkOrder,
)
from firstfix.orders.payloads import CompletionPayload
from firstfix.orders.review_flags import add_review_flag, flag_template_change
from firstfix.orders.schemas import WorkOrderAggregateSchema
from firstfix.orders.sign_off import get_sign_off
from firstfix.reports.labels import FAILURE_LABELS
from firstfix.templates.schemas import GuideTemplateSchema

_EVIDENCE_FIELD_NAMES = {
    "vehicle_id",
    "device_link_ids",
    "diagnostic_run_ids",
    "attachment_ids",
    "non_local_attachment_ids",
}


async def complete_order(
    session: AsyncSession, user: User, order_id: UUID, payload: CompletionPayload
) -> None:
    """Validate the evidence that `payload` names, as of `completed_at`. A repeat has no effect.

    A change that the phone could not have pulled adds a review flag instead of an error.
    """
    order = await lock_order_for_work(session, user, order_id)
    if payload.failure_reason:
        require_technician(user, "end an order as not completed")
    if order.is_completed:
        return
    if payload.failure_reason and order.assignee_id != user.id:
        _save_visit_note(session, user, order, payload, FAILURE_LABELS[payload.failure_reason])
        return
    template = GuideTemplateSchema.model_validate(
        await get_permitted_template(session, user, payload.pinned_template_id)
    )
    [aggregate] = await load_aggregates(session, [order])
    await _check_photo_count(session, user, payload)
    await _check_files(session, order, aggregate, payload)
    evidence = await collect_evidence(session, aggregate, payload, template, user.role)
    if payload.failure_reason is None:
        await check_blockers(session, user, aggregate, payload, evidence)

    _set_completion(order, user, payload, evidence)
    flag_kinds = get_visit_flag_kinds(order, payload, evidence)
    if payload.failure_reason:
        flag_kinds.append(ReviewFlagKind.NOT_COMPLETED)
        await return_repaired_trackers(session, order)
    else:
        flag_kinds += get_evidence_flag_kinds(aggregate, payload, evidence, template)
        await request_handovers(session, order, {device.device_id for device in evidence.devices})
    await record_mountings(session, order, aggregate, template)
    await record_replaced_link_changes(session, order)
    await release_trackers(session, order)
    await flag_template_change(session, order)
    for kind in flag_kinds:
        await add_review_flag(session, order.id, kind)


def _save_visit_note(
    session: AsyncSession, user: User, order: WorkOrder, payload: CompletionPayload, reason: str
) -> None:
    """A former assignee's failed visit must not close the order of the current one."""
    text = f"{user.display_name} could not complete: {reason.lower()}. {payload.failure_note or ''}"
    session.add(
        OrderNote(
            work_order_id=order.id,
            kind=NoteKind.FREE,
            text=text.strip(),
            created_at=payload.completed_at,
            created_by_id=user.id,
        )
    )


def _set_completion(
    order: WorkOrder, user: User, payload: CompletionPayload, evidence: CompletionEvidence
) -> None:
    set_columns(order, payload.model_dump(exclude=_EVIDENCE_FIELD_NAMES))
    if sign_off := get_sign_off(order):
        order.completed_lat = sign_off.latitude
        order.completed_lng = sign_off.longitude
        order.completed_accuracy_meters = sign_off.accuracy_meters
    if not evidence.has_signature:
        order.signature_media_id = None
    order.progress = OrderProgress.COMPLETED
    order.completed_by_id = user.id
    order.synced_at = get_current_time()


async def _check_photo_count(session: AsyncSession, user: User, payload: CompletionPayload) -> None:
    """A refused photo would block the phone's queue. A refused completion reopens the order."""
    result = await session.execute(
        select(func.count()).where(
            Attachment.id.in_(payload.attachment_ids),
            Attachment.kind == AttachmentKind.PHOTO,
            Attachment.created_by_id == user.id,
        )
    )
    if (photo_count := result.scalar_one()) > MAX_PHOTO_COUNT:
        raise CompletionRefusedError(
            f"photo count {photo_count} exceeds MAX_PHOTO_COUNT {MAX_PHOTO_COUNT}"
        )


async def _check_files(
    session: AsyncSession,
    order: WorkOrder,
    aggregate: WorkOrderAggregateSchema,
    payload: CompletionPayload,
) -> None:
    named_ids = set(payload.attachment_ids)
    if payload.signature_media_id is not None:
        named_ids.add(payload.signature_media_id)
    awaited_ids = named_ids.difference(payload.non_local_attachment_ids)
    missing_ids = [
        attachment_id
        for attachment_id in sorted(awaited_ids - get_uploaded_ids(aggregate))
        if not await is_child_deleted(session, order, attachment_id)
    ]
    if missing_ids:
        raise FilesMissingError(missing_ids)
