from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from firstfix.companies.models import Company
from firstfix.database import Base, declare_reference
from firstfix.vehicles.models import Vehicle


class Device(Base):
    __tablename__ = "devices"
    __table_args__ = (
        UniqueConstraint("imei", postgresql_include=["serial", "id"]),
        Index(
            "ix_devices_search",
            "imei",
            "serial",
            postgresql_using="gin",
            postgresql_ops={"imei": "gin_trgm_ops", "serial": "gin_trgm_ops"},
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    imei: Mapped[str]
    serial: Mapped[str] = mapped_column(index=True)
    model: Mapped[str]
    firmware: Mapped[str | None]
    sim_phone_number: Mapped[str | None]
    iccid: Mapped[str | None]
    vehicle_id: Mapped[UUID | None] = mapped_column(ForeignKey("vehicles.id"), index=True)
    company_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"))
    carrier_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"))

    vehicle: Mapped[Vehicle | None] = declare_reference()
    company: Mapped[Company | None] = declare_reference(company_id)


class DeviceLink(Base):
    """A device's period on a vehicle. It stays on its order as evidence after it has ended."""

    __tablename__ = "device_links"
    __table_args__ = (
        UniqueConstraint("work_order_id", "device_id"),
        Index(
            "uq_device_links_active",
            "device_id",
            unique=True,
            postgresql_where=text("unlinked_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    work_order_id: Mapped[UUID] = mapped_column(ForeignKey("work_orders.id"))
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"), index=True)
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id"))
    linked_at: Mapped[datetime]
    unlinked_at: Mapped[datetime | None]
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))

    # The device's state before this link, restored if the link is removed as a mistake.
    previous_link_id: Mapped[UUID | None]
    previous_vehicle_id: Mapped[UUID | None] = mapped_column(ForeignKey("vehicles.id"))
    previous_company_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"))
    previous_carrier_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"))


class LinkedIdentifiers(Base):
    """The current identifiers of each link's device, which triggers maintain.

    The order search scans these, since a common term matches far more devices than have an order.
    """

    __tablename__ = "linked_identifiers"

    link_id: Mapped[UUID] = mapped_column(
        ForeignKey("device_links.id", ondelete="CASCADE"), primary_key=True
    )
    work_order_id: Mapped[UUID]
    imei: Mapped[str]
    serial: Mapped[str]
