from datetime import datetime
from uuid import UUID

from pydantic import Field

from firstfix.orders.payloads import OrderChildPayload
from firstfix.removals.models import Disposition
from firstfix.schemas import Schema, Timestamp


class DeviceRemovalPayload(OrderChildPayload):
    device_id: UUID
    disposition: Disposition
    removed_at: Timestamp
    previous_vehicle_id: UUID | None = Field(
        description="The device's vehicle as the phone knew it."
    )


class DeviceRemovalSchema(Schema):
    id: UUID
    work_order_id: UUID
    device_id: UUID
    disposition: Disposition
    removed_at: datetime
    previous_vehicle_id: UUID | None
