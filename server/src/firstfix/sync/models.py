from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from firstfix.clock import get_current_time
from firstfix.database import Base


class SyncEntity(StrEnum):
    """The units of a pull. A change to a child of an order is a change to `WORK_ORDER`."""

    COMPANY = "company"
    VEHICLE = "vehicle"
    DEVICE = "device"
    TEMPLATE = "template"
    LIBRARY_DOCUMENT = "libraryDocument"
    WORK_ORDER = "workOrder"


class SyncCounter(Base):
    """The single row that numbers changes in commit order."""

    __tablename__ = "sync_counter"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    epoch: Mapped[UUID]
    last_number: Mapped[int] = mapped_column(BigInteger)
    epoch_reset_at: Mapped[datetime | None]


class SyncChange(Base):
    """The number of a record's latest change."""

    __tablename__ = "sync_changes"
    __table_args__ = (Index(None, "entity", "number"),)

    entity_id: Mapped[UUID] = mapped_column(primary_key=True)
    entity: Mapped[SyncEntity] = mapped_column(primary_key=True)
    number: Mapped[int] = mapped_column(BigInteger, unique=True)


class TombstoneEntity(StrEnum):
    WORK_ORDER = "workOrder"
    DEVICE_LINK = "deviceLink"
    DEVICE_REMOVAL = "deviceRemoval"
    ORDER_NOTE = "orderNote"
    ATTACHMENT = "attachment"
    LIBRARY_DOCUMENT = "libraryDocument"


class Tombstone(Base):
    """A deleted child of an order. It keeps a late upsert from restoring the record."""

    __tablename__ = "tombstones"

    work_order_id: Mapped[UUID] = mapped_column(ForeignKey("work_orders.id"), primary_key=True)
    entity: Mapped[TombstoneEntity] = mapped_column(primary_key=True)
    entity_id: Mapped[UUID] = mapped_column(primary_key=True)


class IdAlias(Base):
    """Maps the id that a phone gave to a duplicate vehicle or device to the existing record."""

    __tablename__ = "id_aliases"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    alias_id: Mapped[UUID] = mapped_column(primary_key=True)
    canonical_id: Mapped[UUID]


class PushReceipt(Base):
    """An applied outbox item. `item` also preserves work that arrived too late to take effect."""

    __tablename__ = "push_receipts"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    item_id: Mapped[UUID] = mapped_column(primary_key=True)
    work_order_id: Mapped[UUID | None] = mapped_column(ForeignKey("work_orders.id"), index=True)
    item: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)
    result: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)
    received_at: Mapped[datetime] = mapped_column(default=get_current_time)
