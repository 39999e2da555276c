from datetime import datetime
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from firstfix.database import Base


class SensorCalibration(Base):
    """It belongs to the order, because the sensor stays on the vehicle if the tracker moves."""

    __tablename__ = "sensor_calibrations"
    __table_args__ = (UniqueConstraint("work_order_id", "device_id", "sensor"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    work_order_id: Mapped[UUID] = mapped_column(ForeignKey("work_orders.id"))
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"))
    sensor: Mapped[str]
    points: Mapped[list[JsonValue]] = mapped_column(JSONB)
    calibrated_at: Mapped[datetime]
