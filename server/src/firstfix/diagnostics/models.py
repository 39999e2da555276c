from datetime import datetime
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from firstfix.database import Base


class DeviceStatus(Base):
    """One normalised record. DeviceStatusSchema describes the columns."""

    __tablename__ = "device_statuses"

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"), primary_key=True)
    timestamp: Mapped[datetime] = mapped_column(primary_key=True)
    latitude: Mapped[float | None]
    longitude: Mapped[float | None]
    satellite_count: Mapped[int | None]
    hdop: Mapped[float | None]
    signal_level: Mapped[int | None]
    max_signal_level: Mapped[int]
    sleep_mode: Mapped[int | None]
    readings: Mapped[dict[str, float | None]] = mapped_column(JSONB)
    vin: Mapped[str | None]


class DiagnosticRun(Base):
    """Immutable. DiagnosticRunSchema types the JSON columns."""

    __tablename__ = "diagnostic_runs"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    work_order_id: Mapped[UUID] = mapped_column(ForeignKey("work_orders.id"), index=True)
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"))
    # No foreign key: the run stays as evidence when a mistaken link is deleted.
    device_link_id: Mapped[UUID]
    ran_at: Mapped[datetime]
    last_seen_at: Mapped[datetime | None]
    firmware: Mapped[str | None]
    status: Mapped[dict[str, JsonValue] | None] = mapped_column(JSONB(none_as_null=True))
    checks: Mapped[list[JsonValue]] = mapped_column(JSONB)
    passed: Mapped[bool]
    warnings: Mapped[list[JsonValue]] = mapped_column(JSONB, server_default="[]")
    calibrated_at: Mapped[datetime | None]
