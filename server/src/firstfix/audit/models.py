from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import BigInteger, Identity, Index, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from firstfix.database import Base


class ActorType(StrEnum):
    USER = "user"
    ADMIN = "admin"
    INTEGRATION = "integration"
    COMMAND = "command"
    SERVER = "server"


class AuditAction(StrEnum):
    INSERT = "insert"
    UPDATE = "update"
    DELETE = "delete"


class AuditEvent(Base):
    """One changed row. Triggers insert it, and refuse to update or delete it.

    A migration audits a new table with `CALL enable_audit('table', 'omitted_column', ...)`.
    """

    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "work_order_id", postgresql_where=text("work_order_id IS NOT NULL")),
        Index(None, "table_name", "id"),
        Index(None, "actor_id", "id"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(always=True), primary_key=True)
    occurred_at: Mapped[datetime] = mapped_column(server_default=func.statement_timestamp())
    actor_type: Mapped[ActorType]
    actor_id: Mapped[UUID | None]
    actor_name: Mapped[str | None]
    action: Mapped[AuditAction]
    table_name: Mapped[str]
    record_id: Mapped[str] = mapped_column(index=True)
    work_order_id: Mapped[UUID | None]
    # By column name. An update has only the columns that changed.
    old_values: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)
    new_values: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)
