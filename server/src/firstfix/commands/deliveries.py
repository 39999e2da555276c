"""The requests that the gateway or a fleet platform executes on a tracker. Each is idempotent."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, TypeAdapter

from firstfix.commands.parameters import ParameterPayload
from firstfix.commands.schemas import CalibratePayload, FirmwareCheckPayload
from firstfix.commands.template_settings import ReadingSettingsSchema, TemplateSettingsSchema
from firstfix.schemas import Schema


class SleepModePayload(Schema):
    sleep_mode: int


class ServerAddressPayload(Schema):
    address: str = Field(description="HOST:PORT")


class DeliveryHeader(Schema):
    id: UUID
    device_id: UUID
    created_at: datetime
    deadline_at: datetime = Field(description="It must not reach the tracker after this time.")


class SetParamDelivery(DeliveryHeader):
    kind: Literal["set_param"]
    payload: ParameterPayload


class FirmwareCheckDelivery(DeliveryHeader):
    kind: Literal["firmware_check"]
    payload: FirmwareCheckPayload


class CalibrateDelivery(DeliveryHeader):
    kind: Literal["calibrate"]
    payload: CalibratePayload


class TemplateSettingsDelivery(DeliveryHeader):
    kind: Literal["apply_template_settings"]
    payload: TemplateSettingsSchema


class RefreshDelivery(DeliveryHeader):
    """Apply any settings, and then read a new record, the firmware and the parameters."""

    kind: Literal["refresh"]
    payload: ReadingSettingsSchema | None


class SleepModeDelivery(DeliveryHeader):
    kind: Literal["restore_sleep_mode"]
    payload: SleepModePayload


class ServerAddressDelivery(DeliveryHeader):
    kind: Literal["set_server_address"]
    payload: ServerAddressPayload


Delivery = Annotated[
    SetParamDelivery
    | FirmwareCheckDelivery
    | CalibrateDelivery
    | TemplateSettingsDelivery
    | RefreshDelivery
    | SleepModeDelivery
    | ServerAddressDelivery,
    Field(discriminator="kind"),
]

DELIVERY_ADAPTER: TypeAdapter[Delivery] = TypeAdapter(Delivery)
