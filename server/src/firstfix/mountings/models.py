from datetime import datetime
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from firstfix.database import Base


class Mounting(Base):
    """A copy, since a technician cannot read another's order. MountingSchema types the JSON."""

    __tablename__ = "mountings"

    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id"), primary_key=True)
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"), primary_key=True)
    order_number: Mapped[str]
    completed_at: Mapped[datetime]
    entries: Mapped[list[JsonValue]] = mapped_column(JSONB)
    photo_key: Mapped[str | None]
    parameters: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)
