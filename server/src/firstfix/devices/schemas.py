from datetime import datetime
from uuid import UUID

from pydantic import Field

from firstfix.companies.schemas import CompanySchema
from firstfix.identifiers import Iccid, Imei, PhoneNumber, Serial
from firstfix.orders.payloads import OrderChildPayload
from firstfix.schemas import Schema, ShortText, Timestamp
from firstfix.vehicles.schemas import VehicleSchema


class DevicePayload(Schema):
    """The firmware comes from the tracker, and the vehicle and companies from a link."""

    imei: Imei
    serial: Serial
    model: ShortText
    sim_phone_number: PhoneNumber | None = None
    iccid: Iccid | None = None


class DeviceUpdatePayload(Schema):
    serial: Serial
    model: ShortText
    firmware: ShortText | None
    sim_phone_number: PhoneNumber | None
    iccid: Iccid | None
    company_id: UUID | None


class DeviceSchema(Schema):
    id: UUID
    imei: str
    serial: str
    model: str
    firmware: str | None
    sim_phone_number: str | None
    iccid: str | None
    vehicle_id: UUID | None
    company_id: UUID | None
    carrier_id: UUID | None


class DeviceLinkPayload(OrderChildPayload):
    device_id: UUID
    linked_at: Timestamp
    previous_vehicle_id: UUID | None = Field(
        description="The device's vehicle as the phone knew it. Tells a relink from a conflict."
    )


class DeviceLinkSchema(Schema):
    id: UUID
    work_order_id: UUID
    device_id: UUID
    vehicle_id: UUID
    linked_at: datetime
    unlinked_at: datetime | None


class DeviceSearchSchema(Schema):
    """The matching devices, with the vehicles and companies that they refer to."""

    devices: list[DeviceSchema]
    vehicles: list[VehicleSchema]
    companies: list[CompanySchema]
