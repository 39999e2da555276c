from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from firstfix.database import Base


class Disposition(StrEnum):
    VAN_STOCK = "van_stock"
    RETURNED_FAULTY = "returned_faulty"
    LEFT_WITH_CUSTOMER = "left_with_customer"
    NOT_FOUND = "not_found"


class DeviceRemoval(Base):
    __tablename__ = "device_removals"
    __table_args__ = (UniqueConstraint("work_order_id", "device_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    work_order_id: Mapped[UUID] = mapped_column(ForeignKey("work_orders.id"))
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"), index=True)
    disposition: Mapped[Disposition]
    removed_at: Mapped[datetime]
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The device's vehicle as the phone knew it.
    previous_vehicle_id: Mapped[UUID | None] = mapped_column(ForeignKey("vehicles.id"))
    # No foreign key: a mistaken link can be deleted after it has ended.
    ended_link_id: Mapped[UUID | None]
