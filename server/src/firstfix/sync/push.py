"""Applies a phone's outbox items in order, each exactly once."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.errors import ApiError, InvalidRequestError
from firstfix.orders.errors import CompletionRefusedError, VersionConflictError
from firstfix.orders.payloads import OrderChildPayload
from firstfix.references import match_ids
from firstfix.restores.service import HAS_CURRENT_MARKER
from firstfix.sync.aliases import resolve_aliases
from firstfix.sync.changes import record_change
from firstfix.sync.dispatch import dispatch_item
from firstfix.sync.models import PushReceipt, SyncCounter, SyncEntity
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
    return await _apply_items(session, user, items)


async def _apply_items(
    session: AsyncSession, user: User, items: Sequence[PushItem | InvalidItem]
) -> PushOutcome:
    """The items share one savepoint, so after a failure those before it are applied again."""
    results_by_item_id = await _load_stored_results(session, user, items)
    results: list[PushResultSchema] = []
    receipts: list[PushReceipt] = []
    try:
        async with session.begin_nested():
            for item in items:
                if item.id not in results_by_item_id:
                    # A replayed item can break a rule that is newer than its receipt.
                    if isinstance(item, InvalidItem):
                        raise InvalidRequestError(item.message)
                    results_by_item_id[item.id] = await _apply_item(session, user, item)
                    receipts.append(_build_receipt(user, item, results_by_item_id[item.id]))
                results.append(results_by_item_id[item.id])
                if not isinstance(item, InvalidItem):
                    _record_item_change(session, item, results[-1])
            session.add_all(receipts)
    except ApiError as error:
        # The identity map keeps a rolled-back row that a statement, not a flush, had written.
        session.expunge_all()
        session.add(user)
        failed_item = items[len(results)]
        outcome = await _apply_items(session, user, items[: len(results)])
        if outcome.error is None:
            outcome.error, outcome.failed_item_id = error, failed_item.id
            _record_refusal_change(session, failed_item, error)
        return outcome
    return PushOutcome(results)


async def _load_stored_results(
    session: AsyncSession, user: User, items: Sequence[PushItem | InvalidItem]
) -> dict[UUID, PushResultSchema]:
    rows = await session.execute(
        select(PushReceipt.item_id, PushReceipt.result)
        .filter_by(user_id=user.id)
        .where(match_ids(PushReceipt.item_id, (item.id for item in items)))
    )
    return {item_id: PushResultSchema.model_validate(result) for item_id, result in rows}


async def _apply_item(session: AsyncSession, user: User, item: PushItem) -> PushResultSchema:
    await resolve_aliases(session, user, item)
    result = await dispatch_item(session, user, item)
    # A flush does not order its inserts by foreign key, and the next item can refer to this one.
    await session.flush()
    return result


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
