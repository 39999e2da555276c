"""Applies a phone's outbox items in order, each exactly once."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from itertools import chain
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.errors import ApiError
from firstfix.orders.errors import CompletionRefusedError, VersionConflictError
from firstfix.orders.payloads import OrderChildPayload
from firstfix.references import match_ids
from firstfix.restores.service import HAS_CURRENT_MARKER
from firstfix.sync.changes import record_change
from firstfix.sync.models import PushReceipt, SyncCounter, SyncEntity
from firstfix.sync.push_batches import ItemBatch, apply_batch, group_items
from firstfix.sync.push_errors import StaleEpochError
from firstfix.sync.push_schemas import (
    CompanyItem,
    DeviceItem,
    DeviceLinkItem,
    DeviceRemovalItem,
    InvalidItem,
    PushItem,
    PushResultSchema,
    VehicleItem,
)


@dataclass
class PushOutcome:
    results: list[PushResultSchema] = field(default_factory=list)
    error: ApiError | None = None
    failed_item_id: UUID | None = None


async def apply_push(
    session: AsyncSession, user: User, items: Sequence[PushItem | InvalidItem], epoch: UUID | None
) -> PushOutcome:
    """Stop at the first item that fails. Its error is returned, so that earlier items commit."""
    # A retry that overlaps its first attempt waits here, and then finds that attempt's receipts.
    await session.execute(select(User.id).filter_by(id=user.id).with_for_update(key_share=True))
    if epoch and epoch != await session.scalar(select(SyncCounter.epoch).where(HAS_CURRENT_MARKER)):
        return PushOutcome(error=StaleEpochError(f"epoch {epoch} is not current; pull first"))
    return await _apply_batches(session, user, group_items(items))


async def _apply_batches(
    session: AsyncSession, user: User, batches: list[ItemBatch]
) -> PushOutcome:
    """The batches share one savepoint, so after a failure those before it are applied again."""
    results_by_item_id = await _load_stored_results(session, user, chain(*batches))
    receipts: list[PushReceipt] = []
    applied_count = 0
    try:
        async with session.begin_nested():
            for batch in batches:
                receipts += await _apply_new_items(session, user, batch, results_by_item_id)
                applied_count += 1
            session.add_all(receipts)
    except ApiError as error:
        # The identity map keeps a rolled-back row that a statement, not a flush, had written.
        session.expunge_all()
        session.add(user)
        return await _recover_from_failure(session, user, batches, applied_count, error)
    return PushOutcome([results_by_item_id[item.id] for item in chain(*batches)])


async def _recover_from_failure(
    session: AsyncSession, user: User, batches: list[ItemBatch], failed_index: int, error: ApiError
) -> PushOutcome:
    previous_batches, (failed_batch, *next_batches) = batches[:failed_index], batches[failed_index:]
    if len(failed_batch) > 1:
        # Applying the items separately identifies the first one that fails.
        separate_batches = [[item] for item in failed_batch]
        return await _apply_batches(
            session, user, previous_batches + separate_batches + next_batches
        )
    outcome = await _apply_batches(session, user, previous_batches)
    if outcome.error is None:
        outcome.error, outcome.failed_item_id = error, failed_batch[0].id
        _record_refusal_change(session, failed_batch[0], error)
    return outcome


async def _load_stored_results(
    session: AsyncSession, user: User, items: Iterable[PushItem | InvalidItem]
) -> dict[UUID, PushResultSchema]:
    rows = await session.execute(
        select(PushReceipt.item_id, PushReceipt.result)
        .filter_by(user_id=user.id)
        .where(match_ids(PushReceipt.item_id, (item.id for item in items)))
    )
    return {item_id: PushResultSchema.model_validate(result) for item_id, result in rows}


async def _apply_new_items(
    session: AsyncSession,
    user: User,
    batch: ItemBatch,
    results_by_item_id: dict[UUID, PushResultSchema],
) -> list[PushReceipt]:
    """Apply the items that `results_by_item_id` lacks, and add their results to it."""
    new_items_by_id: dict[UUID, PushItem | InvalidItem] = {}
    for item in batch:
        # A replayed item is not refused for breaking a rule that is newer than its receipt.
        if item.id not in results_by_item_id:
            new_items_by_id.setdefault(item.id, item)
    results = await apply_batch(session, user, list(new_items_by_id.values()))
    # A flush does not order its inserts by foreign key, and the next batch can refer to this one.
    await session.flush()
    results_by_item_id.update({result.id: result for result in results})

    receipts = []
    for item in batch:
        if not isinstance(item, InvalidItem):
            _record_item_change(session, item, results_by_item_id[item.id])
            if new_items_by_id.get(item.id) is item:
                receipts.append(_build_receipt(user, item, results_by_item_id[item.id]))
    return receipts


def _build_receipt(user: User, item: PushItem, result: PushResultSchema) -> PushReceipt:
    return PushReceipt(
        user_id=user.id,
        item_id=item.id,
        work_order_id=_get_order_id(item),
        item=item.model_dump(mode="json", by_alias=True),
        result=result.model_dump(mode="json", by_alias=True),
    )


def _record_refusal_change(
    session: AsyncSession, item: PushItem | InvalidItem, error: ApiError
) -> None:
    is_refusal = isinstance(error, VersionConflictError | CompletionRefusedError)
    if is_refusal and not isinstance(item, InvalidItem):
        record_change(session, SyncEntity.WORK_ORDER, item.entity_id)


def _record_item_change(session: AsyncSession, item: PushItem, result: PushResultSchema) -> None:
    """A phone skips a pulled record that has unsent edits, so even a replay must resend it."""
    if order_id := _get_order_id(item):
        record_change(session, SyncEntity.WORK_ORDER, order_id)
    else:
        record_change(session, SyncEntity(item.entity), result.entity_id)
    if isinstance(item, DeviceLinkItem | DeviceRemovalItem):
        record_change(session, SyncEntity.DEVICE, item.payload.device_id)


def _get_order_id(item: PushItem) -> UUID | None:
    if isinstance(item, CompanyItem | VehicleItem | DeviceItem):
        return None
    if isinstance(item.payload, OrderChildPayload):
        return item.payload.work_order_id
    return item.entity_id
