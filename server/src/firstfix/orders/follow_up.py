from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.errors import InvalidRequestError
from firstfix.orders.access import lock_order
from firstfix.orders.admin_records import copy_documents
from firstfix.orders.models import WorkOrder
from firstfix.orders.payloads import FollowUpPayload, WorkOrderPayload
from firstfix.orders.service import create_order
from firstfix.removals.service import copy_removals
from firstfix.reports.labels import FAILURE_LABELS
from firstfix.schemas import MAX_LONG_TEXT_LENGTH
from firstfix.templates.models import GuideTemplate
from firstfix.templates.service import select_current_templates


async def create_follow_up(
    session: AsyncSession, order_id: UUID, payload: FollowUpPayload
) -> WorkOrder:
    """Copy an order that could not be completed. A repeat returns the first copy."""
    order = await lock_order(session, order_id)
    if order.failure_reason is None:
        raise InvalidRequestError(f"work order {order.number} has no failure_reason")
    if order.follow_up_id:
        return await session.get_one(WorkOrder, order.follow_up_id)

    slug = (await session.get_one(GuideTemplate, order.template_id)).slug
    templates = await session.scalars(select_current_templates().filter_by(slug=slug))
    reason = f"Follow-up to {order.number}: {FAILURE_LABELS[order.failure_reason].lower()}."
    instructions = "\n".join(filter(None, (order.instructions, reason, order.failure_note)))
    changes = dict(
        payload, template_id=templates.one().id, instructions=instructions[:MAX_LONG_TEXT_LENGTH]
    )
    follow_up = await create_order(
        session, WorkOrderPayload.model_validate(order).model_copy(update=changes)
    )
    await copy_documents(session, order.id, follow_up.id)
    await copy_removals(session, order.id, follow_up.id)
    order.follow_up_id = follow_up.id
    # The reference is unique, and an import must find the order that is still to be done.
    external_ref, order.external_ref = order.external_ref, None
    await session.flush()
    follow_up.external_ref = external_ref
    return follow_up
