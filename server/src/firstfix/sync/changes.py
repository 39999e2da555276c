"""Numbers changes in commit order, so that a pull cursor never skips a row.

A timestamp or a sequence value is taken before the commit, so a slow transaction can commit a
lower value after a pull has passed it. The counter row stays locked from numbering until the
commit, which makes both orders the same. It is locked last, which keeps that period short.
"""

from collections.abc import Iterable
from itertools import product
from uuid import UUID, uuid4

from sqlalchemy import event, text, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session, SessionTransaction

from firstfix.clock import get_current_time
from firstfix.sync.models import SyncCounter, SyncEntity

_PENDING_CHANGES_KEY = "pending_sync_changes"

_NUMBER_CHANGES = text("""
    WITH counter AS (
        UPDATE sync_counter SET last_number = last_number + :change_count
        RETURNING last_number - :change_count AS previous_number
    )
    INSERT INTO sync_changes (entity, entity_id, number)
    SELECT entity, entity_id, previous_number + ordinality
    FROM counter, unnest(
        string_to_array(:entities, ','), CAST(string_to_array(:entity_ids, ',') AS uuid[])
    ) WITH ORDINALITY AS change (entity, entity_id, ordinality)
    ON CONFLICT (entity_id, entity) DO UPDATE SET number = excluded.number
""")


def record_change(session: AsyncSession, entity: SyncEntity, entity_id: UUID) -> None:
    """Include the record in the next pull. Takes effect when `session` commits."""
    record_changes(session, entity, [entity_id.hex])


def record_changes(session: AsyncSession, entity: SyncEntity, hex_ids: Iterable[str]) -> None:
    """Takes each id as `UUID.hex`, which is much faster to sort and to send than a UUID."""
    session.info.setdefault(_PENDING_CHANGES_KEY, set()).update(product([entity.value], hex_ids))


async def reset_epoch(session: AsyncSession) -> UUID:
    """Invalidate every cursor, so that phones replay their items and pull from the start."""
    epoch = uuid4()
    await session.execute(
        update(SyncCounter).values(epoch=epoch, epoch_reset_at=get_current_time())
    )
    return epoch


@event.listens_for(Session, "before_commit")
def _number_pending_changes(session: Session) -> None:
    pending_changes = session.info.get(_PENDING_CHANGES_KEY)
    # The event also fires when a savepoint is released.
    if not pending_changes or session.in_nested_transaction():
        return
    # Takes every other row lock before the counter's.
    session.flush()
    entities, entity_ids = zip(*sorted(pending_changes), strict=True)
    session.execute(
        _NUMBER_CHANGES,
        {
            "change_count": len(entities),
            "entities": ",".join(entities),
            "entity_ids": ",".join(entity_ids),
        },
    )


@event.listens_for(Session, "after_transaction_end")
def _clear_pending_changes(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(_PENDING_CHANGES_KEY, None)
