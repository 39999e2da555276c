"""Tells the audit triggers who makes a session's changes. By default, it is the server."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Connection, Select, event, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session, SessionTransaction

from firstfix.audit.models import ActorType

_ACTOR_KEY = "firstfix.audit_actor"


class Actor(BaseModel):
    type: ActorType
    id: UUID | None = None
    name: str | None = None


async def set_audit_actor(session: AsyncSession, actor: Actor) -> None:
    """Applies to the current transaction of `session`, and to its later ones."""
    session.info[_ACTOR_KEY] = actor
    if session.in_transaction():
        await session.execute(_build_actor_statement(actor))


@event.listens_for(Session, "after_begin")
def _restore_actor(
    session: Session, transaction: SessionTransaction, connection: Connection
) -> None:
    if _ACTOR_KEY in session.info and not transaction.nested:
        connection.execute(_build_actor_statement(session.info[_ACTOR_KEY]))


def _build_actor_statement(actor: Actor) -> Select[str]:
    # The last argument ends the setting with the transaction, so a pooled connection has none.
    return select(func.set_config(_ACTOR_KEY, actor.model_dump_json(), True))
