from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from firstfix.database import Base

HandoverStatus = Literal["pending", "done", "failed"]


class HandoverErrorCode(StrEnum):
    NO_RESPONSE = "no_response"
    NOT_APPLIED = "not_applied"
    NOT_SUPPORTED = "not_supported"
    UNCONFIRMED = "unconfirmed"
    DEVICE_RELINKED = "device_relinked"


class Handover(Base):
    __tablename__ = "handovers"
    __table_args__ = (
        UniqueConstraint("work_order_id", "device_id"),
        Index("ix_handovers_pending", "device_id", postgresql_where=text("finished_at IS NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    work_order_id: Mapped[UUID] = mapped_column(ForeignKey("work_orders.id"))
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"))
    address: Mapped[str]
    requested_at: Mapped[datetime]
    deadline_at: Mapped[datetime]
    # Set before the address is written, because the tracker can disconnect without a response.
    sent_at: Mapped[datetime | None]
    finished_at: Mapped[datetime | None]
    error_code: Mapped[HandoverErrorCode | None]

    @property
    def status(self) -> HandoverStatus:
        if self.finished_at is None:
            return "pending"
        return "failed" if self.error_code else "done"
