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
    if epoch is not None and epoch != await session.scalar(select(SyncCounter.epoch)):
        return PushOutcome(error=StaleEpochError(f"epoch {epoch} is not current; pull first"))

    results: list[PushResultSchema] = []
    for item in items:
        if isinstance(item, InvalidItem):
            return PushOutcome(results, InvalidRequestError(item.message), item.id)
        try:
            async with session.begin_nested():
                result = await _apply_item_once(session, user, item)
        except ApiError as error:
            if isinstance(error, VersionConflictError | CompletionRefusedError):
                record_change(session, SyncEntity.WORK_ORDER, item.entity_id)
            return PushOutcome(results, error, item.id)
        _record_item_change(session, item, result)
        results.append(result)
    return PushOutcome(results)


async def _apply_item_once(session: AsyncSession, user: User, item: PushItem) -> PushResultSchema:
    receipt = await session.get(PushReceipt, (user.id, item.id))
    if receipt is not None:
        return PushResultSchema.model_validate(receipt.result)

    await resolve_aliases(session, user, item)
    result = await dispatch_item(session, user, item)
    session.add(
        PushReceipt(
            user_id=user.id,
            item_id=item.id,
            work_order_id=_get_order_id(item),
            item=item.model_dump(mode="json", by_alias=True),
            result=result.model_dump(mode="json", by_alias=True),
        )
    )
    return result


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
