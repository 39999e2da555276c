from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from firstfix.commands.deliveries import Delivery
from firstfix.commands.models import CommandErrorCode
from firstfix.commands.parameters import DeviceParametersSchema
from firstfix.diagnostics.reception_checks import MAX_SIGNAL
from firstfix.identifiers import Vin
from firstfix.orders.models import FailureReason
from firstfix.schemas import RequiredText, Schema, ShortText, Timestamp
from firstfix.templates.schemas import InputName, SensorName

MAX_RECORD_COUNT = 500

Byte = Annotated[int, Field(ge=0, le=255)]
ReadingName = Literal[SensorName, InputName]


class IntegrationKeyPayload(Schema):
    name: RequiredText
    company_id: UUID | None


class StatusRecordPayload(Schema, extra="forbid"):
    """Leave out what the tracker did not report."""

    imei: Annotated[str, StringConstraints(pattern=r"^[0-9]{15}$")]
    timestamp: Timestamp = Field(description="The tracker's own time of the record.")
    latitude: float | None = Field(default=None, ge=-90, le=90)
    longitude: float | None = Field(default=None, ge=-180, le=180)
    satellite_count: Byte | None = None
    hdop: float | None = Field(default=None, ge=0)
    signal_level: Byte | None = Field(default=None, description="From 0 to maxSignalLevel.")
    max_signal_level: int = Field(default=MAX_SIGNAL, ge=1, le=100)
    sleep_mode: Byte | None = Field(default=None, description="0 while in no sleep mode.")
    readings: dict[ReadingName, float | None] = Field(
        default={}, description="In V, °C, raw fuel units, or 0 and 1. Null for a sensor error."
    )
    vin: Vin | None = None


class StatusBatchPayload(Schema):
    records: list[StatusRecordPayload] = Field(max_length=MAX_RECORD_COUNT)


class StatusBatchSchema(Schema):
    unknown_imeis: list[str] = Field(description="The key reaches no device with these IMEIs.")


class ClaimedCommandSchema(Schema):
    imei: str
    command: Delivery


class ClaimedCommandsSchema(Schema):
    commands: list[ClaimedCommandSchema]


class ReadParametersPayload(DeviceParametersSchema, extra="forbid"):
    apn: ShortText | None = None


class CommandResultPayload(Schema, extra="forbid"):
    error_code: CommandErrorCode | None = Field(description="Null if the command succeeded.")
    firmware: RequiredText | None = None
    parameters: ReadParametersPayload = ReadParametersPayload()
    previous_sleep_mode: Byte | None = Field(
        default=None, description="If the command disabled sleep: the mode to restore later."
    )


class InstallationSchema(Schema):
    id: UUID
    order_number: str
    company_id: UUID
    imei: str
    serial: str
    model: str
    vehicle_id: UUID
    plate: str
    vin: str | None
    completed_at: datetime
    failure_reason: FailureReason | None = Field(
        description="Set if the visit stopped early and left the tracker fitted."
    )
    unlinked_at: datetime | None = Field(
        description="When the tracker was removed, or a later order took it over."
    )


class InstallationPageSchema(Schema):
    installations: list[InstallationSchema]
    cursor: str
    has_more: bool
