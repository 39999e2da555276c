from uuid import UUID

from firstfix.identifiers import Plate, Vin
from firstfix.schemas import Schema, ShortText


class VehicleUpdatePayload(Schema):
    plate: Plate
    vin: Vin | None = None
    make: ShortText
    model: ShortText


class VehiclePayload(VehicleUpdatePayload):
    company_id: UUID


class VehicleSchema(Schema):
    id: UUID
    company_id: UUID
    plate: str
    vin: str | None
    make: str
    model: str
