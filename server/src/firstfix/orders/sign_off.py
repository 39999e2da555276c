"""Lets a customer sign at a vehicle that has no coverage. Diagnostics and completion follow."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.auth.service import require_technician
from firstfix.orders.intervention import lock_order_for_work
from firstfix.orders.models import WorkOrder
from firstfix.orders.payloads import SignOffPayload


async def save_sign_off(
    session: AsyncSession, user: User, order_id: UUID, payload: SignOffPayload
) -> None:
    require_technician(user, "defer diagnostics")
    order = await lock_order_for_work(session, user, order_id)
    if not order.is_completed:
        order.sign_off = payload.model_dump(mode="json")


async def withdraw_sign_off(session: AsyncSession, user: User, order_id: UUID) -> None:
    order = await lock_order_for_work(session, user, order_id)
    if not order.is_completed:
        order.sign_off = None


def get_sign_off(order: WorkOrder) -> SignOffPayload | None:
    return SignOffPayload.model_validate(order.sign_off) if order.sign_off else None
