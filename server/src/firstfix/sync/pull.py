from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.sync.cursor import Cursor, decode_cursor, encode_cursor, is_cursor_valid
from firstfix.sync.models import SyncEntity
from firstfix.sync.pull_records import load_page_records
from firstfix.sync.pull_schemas import PullPageSchema
from firstfix.sync.streams import (
    ORDER_CHILD_COUNT,
    build_order_filter,
    build_reference_filter,
    count_remaining_changes,
    list_unfinished_order_ids,
    read_changes,
    read_snapshot,
    read_stream_head,
)

ORDER_PAGE_SIZE = 1000
REFERENCE_PAGE_SIZE = 5000
# These keep a page small, so that its orders appear quickly.
FIRST_ORDER_PAGE_SIZE = 50
REFERENCE_PAGE_SIZE_WITH_ORDERS = 500


async def read_pull_page(session: AsyncSession, user: User, since: str | None) -> PullPageSchema:
    cursor = decode_cursor(since) if since else None
    position = min(cursor.order_position, cursor.reference_position) if cursor else 0
    # Read first: every change up to `last_number` has committed, and so the queries below see it.
    epoch, last_number, may_have_changes = await read_stream_head(session, user, position)
    if cursor is None or not is_cursor_valid(cursor, epoch, last_number):
        cursor = Cursor(epoch, reference_position=last_number, next_snapshot_id=UUID(int=0))
    elif not may_have_changes and cursor.next_snapshot_id is None:
        return PullPageSchema(
            cursor=encode_cursor(Cursor(epoch, last_number, last_number)), epoch=epoch
        )

    order_filter = build_order_filter(user)
    reference_filter = build_reference_filter(user)
    order_limit = ORDER_PAGE_SIZE if cursor.order_position else FIRST_ORDER_PAGE_SIZE
    orders = await read_changes(
        session, order_filter, cursor.order_position, last_number, order_limit, ORDER_CHILD_COUNT
    )
    if cursor.order_position == 0 and orders.position < last_number:
        # The stream starts with the oldest orders. These are repeated at their own positions.
        unfinished_ids = await list_unfinished_order_ids(session, user, FIRST_ORDER_PAGE_SIZE)
        orders.ids_by_entity[SyncEntity.WORK_ORDER].update(unfinished_ids)
    reference_limit = (
        REFERENCE_PAGE_SIZE_WITH_ORDERS if orders.change_count else REFERENCE_PAGE_SIZE
    )
    # A snapshot is the whole fleet. A self-installer gets only what their orders refer to.
    if cursor.next_snapshot_id and not user.is_self_installer:
        references = await read_snapshot(
            session, cursor.reference_position, cursor.next_snapshot_id, reference_limit
        )
    else:
        references = await read_changes(
            session, reference_filter, cursor.reference_position, last_number, reference_limit
        )

    has_more = (
        references.next_snapshot_id is not None
        or min(orders.position, references.position) < last_number
    )
    remaining_count = cursor.remaining_count - orders.change_count - references.change_count
    if not has_more:
        remaining_count = 0
    elif remaining_count <= 0:
        remaining_count = await count_remaining_changes(session, order_filter, orders)
        remaining_count += await count_remaining_changes(session, reference_filter, references)

    next_cursor = Cursor(
        cursor.epoch,
        orders.position,
        references.position,
        remaining_count,
        references.next_snapshot_id,
    )
    records = await load_page_records(session, user, orders, references)
    return PullPageSchema.model_validate(
        {
            "cursor": encode_cursor(next_cursor),
            "epoch": cursor.epoch,
            "has_more": has_more,
            "remaining_count": remaining_count,
            **records,
        }
    )
