from datetime import datetime
from uuid import UUID

from pydantic import Field

from firstfix.commands.parameters import DeviceParametersSchema
from firstfix.schemas import Schema


class MountingEntrySchema(Schema):
    label: str
    value: str


class MountingSchema(Schema):
    vehicle_id: UUID
    device_id: UUID
    order_number: str
    completed_at: datetime
    entries: list[MountingEntrySchema] = Field(description="The inputs with `describesPosition`.")
    photo_key: str | None = Field(description="For GET /media/{key}.")
    parameters: DeviceParametersSchema
