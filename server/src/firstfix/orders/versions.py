"""Decides whether a phone's edit of a header conflicts with the stored version."""

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.audit.models import ActorType, AuditEvent
from firstfix.orders.models import WorkOrder
from firstfix.sync.models import SyncCounter


async def is_version_outdated(session: AsyncSession, order: WorkOrder, version: int | None) -> bool:
    """A `version` above the stored one was lost by a restore, so only a later edit outdates it."""
    if version is None or version <= order.version:
        return version != order.version
    has_later_edit = exists().where(
        AuditEvent.work_order_id == order.id,
        AuditEvent.table_name == WorkOrder.__tablename__,
        AuditEvent.new_values.has_key("version"),
        AuditEvent.actor_type != ActorType.USER,
        AuditEvent.occurred_at > select(SyncCounter.epoch_reset_at).scalar_subquery(),
    )
    return bool(await session.scalar(select(has_later_edit)))
