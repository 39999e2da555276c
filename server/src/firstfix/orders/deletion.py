from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.devices.links import revert_link
from firstfix.devices.models import DeviceLink
from firstfix.errors import ForbiddenError
from firstfix.orders.children import OrderChild, add_tombstone, get_child
from firstfix.orders.intervention import lock_order_for_work
from firstfix.orders.models import Attachment, NoteKind, OrderNote
from firstfix.removals.models import DeviceRemoval
from firstfix.removals.service import revert_removal
from firstfix.sync.models import TombstoneEntity

_MODELS_BY_ENTITY: dict[TombstoneEntity, type[OrderChild]] = {
    TombstoneEntity.DEVICE_LINK: DeviceLink,
    TombstoneEntity.DEVICE_REMOVAL: DeviceRemoval,
    TombstoneEntity.ORDER_NOTE: OrderNote,
    TombstoneEntity.ATTACHMENT: Attachment,
}


async def delete_child(
    session: AsyncSession, user: User, order_id: UUID, entity: TombstoneEntity, child_id: UUID
) -> None:
    """Delete a child of an order. An unknown id gets a tombstone too, for a late upsert.

    A deletion that an offline phone could not know to be too late succeeds without effect.
    """
    order = await lock_order_for_work(session, user, order_id)
    child = await get_child(session, order, _MODELS_BY_ENTITY[entity], child_id)
    if child is not None and child.created_by_id is None:
        raise ForbiddenError(f"{entity} {child_id} was not added by an app user")
    if isinstance(child, OrderNote) and child.kind != NoteKind.FREE:
        raise ForbiddenError(f"note {child_id} of kind {child.kind} is an audit record")
    if order.is_completed:
        return
    if child is not None and user.id not in (order.assignee_id, child.created_by_id):
        return

    if isinstance(child, DeviceLink):
        await revert_link(session, child)
    elif isinstance(child, DeviceRemoval):
        await revert_removal(session, child)
    elif child is not None:
        await session.delete(child)
    await add_tombstone(session, order, entity, child_id)
