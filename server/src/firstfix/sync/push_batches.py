"""Most outbox items are step results and attachments, so consecutive ones share their queries."""

from collections.abc import Hashable, Iterable
from itertools import groupby

from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.errors import InvalidRequestError
from firstfix.orders.evidence import add_attachments, merge_step_results
from firstfix.sync.aliases import resolve_aliases
from firstfix.sync.dispatch import dispatch_item
from firstfix.sync.push_schemas import (
    AttachmentItem,
    InvalidItem,
    PushItem,
    PushResultSchema,
    StepResultItem,
)

# Step results and attachments of one order, which do not depend on each other, or one other item.
ItemBatch = list[PushItem | InvalidItem]


def group_items(items: Iterable[PushItem | InvalidItem]) -> list[ItemBatch]:
    groups = groupby(enumerate(items), lambda pair: _get_batch_key(*pair))
    return [[item for _, item in pairs] for _, pairs in groups]


def _get_batch_key(index: int, item: PushItem | InvalidItem) -> Hashable:
    return (
        item.payload.work_order_id if isinstance(item, StepResultItem | AttachmentItem) else index
    )


async def apply_batch(
    session: AsyncSession, user: User, batch: ItemBatch
) -> list[PushResultSchema]:
    """The results are not in the order of `batch`."""
    if len(batch) == 1:
        return [await _apply_item(session, user, batch[0])]
    return [
        *await _apply_attachments(session, user, batch),
        *await _apply_step_results(session, user, batch),
    ]


async def _apply_item(
    session: AsyncSession, user: User, item: PushItem | InvalidItem
) -> PushResultSchema:
    if isinstance(item, InvalidItem):
        raise InvalidRequestError(item.message)
    await resolve_aliases(session, user, item)
    return await dispatch_item(session, user, item)


async def _apply_attachments(
    session: AsyncSession, user: User, batch: ItemBatch
) -> list[PushResultSchema]:
    items = [item for item in batch if isinstance(item, AttachmentItem)]
    if not items:
        return []
    additions = [(item.entity_id, item.payload) for item in items]
    await add_attachments(session, user, items[0].payload.work_order_id, additions)
    return [PushResultSchema(id=item.id, entity_id=item.entity_id) for item in items]


async def _apply_step_results(
    session: AsyncSession, user: User, batch: ItemBatch
) -> list[PushResultSchema]:
    items = [item for item in batch if isinstance(item, StepResultItem)]
    if not items:
        return []
    edits = [(item.entity_id, item.payload) for item in items]
    step_results = await merge_step_results(session, user, items[0].payload.work_order_id, edits)
    return [
        PushResultSchema(id=item.id, entity_id=step_result.id)
        for item, step_result in zip(items, step_results, strict=True)
    ]
