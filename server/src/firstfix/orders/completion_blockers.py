"""Refuses a completion, unless its blockers come from events that the phone could not know of."""

from dataclasses import replace

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.orders.completion_evidence import get_uploaded_ids
from firstfix.orders.completion_rules import (
    DIAGNOSTICS_VALIDITY,
    CompletionEvidence,
    find_completion_blockers,
)
from firstfix.orders.errors import CompletionRefusedError
from firstfix.orders.models import ReviewFlagKind
from firstfix.orders.payloads import CompletionPayload
from firstfix.orders.review_flags import add_review_flag
from firstfix.orders.schemas import WorkOrderAggregateSchema
from firstfix.sync.models import PushReceipt, SyncCounter

# Another assignee can overwrite a value, undo a removal or reconfigure the tracker.
_OTHER_WRITER_CODES = {"step_incomplete", "removal_missing", "diagnostics_stale"}
# A run also holds the firmware version that the phone saw.
_LOST_RUN_CODES = {"diagnostics_missing", "firmware_too_old"}


async def check_blockers(
    session: AsyncSession,
    user: User,
    order: WorkOrderAggregateSchema,
    payload: CompletionPayload,
    evidence: CompletionEvidence,
) -> None:
    if not get_uploaded_ids(order).issuperset(payload.attachment_ids):
        evidence = _assume_named_files(evidence, payload)
    blockers = list(find_completion_blockers(evidence))
    codes = {blocker.code for blocker in blockers}
    if codes & _LOST_RUN_CODES and await _has_lost_run(session, order, payload):
        await add_review_flag(session, order.id, ReviewFlagKind.DIAGNOSTICS_LOST)
        codes -= _LOST_RUN_CODES
    if not codes:
        return
    if not (codes <= _OTHER_WRITER_CODES and await _has_other_writer(session, user, order)):
        raise CompletionRefusedError(f"completion is blocked by {', '.join(map(str, blockers))}")
    await add_review_flag(session, order.id, ReviewFlagKind.EVIDENCE_CHANGED)


def _assume_named_files(
    evidence: CompletionEvidence, payload: CompletionPayload
) -> CompletionEvidence:
    """A file that another phone has deleted or not uploaded can be any photo, or the signature."""
    return replace(
        evidence,
        photo_targets={(step.id, item.id) for step in evidence.steps for item in step.requirements},
        has_signature=payload.signature_media_id is not None,
    )


async def _has_lost_run(
    session: AsyncSession, order: WorkOrderAggregateSchema, payload: CompletionPayload
) -> bool:
    """Tell whether a named run is unknown, and can date from before a restore from backup."""
    epoch_reset_at = await session.scalar(select(SyncCounter.epoch_reset_at))
    return (
        epoch_reset_at is not None
        and payload.completed_at < epoch_reset_at + DIAGNOSTICS_VALIDITY
        and not {run.id for run in order.diagnostic_runs}.issuperset(payload.diagnostic_run_ids)
    )


async def _has_other_writer(
    session: AsyncSession, user: User, order: WorkOrderAggregateSchema
) -> bool:
    other_receipts = exists().where(
        PushReceipt.work_order_id == order.id, PushReceipt.user_id != user.id
    )
    return (await session.execute(select(other_receipts))).scalar_one()
