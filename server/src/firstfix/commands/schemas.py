from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from firstfix.commands.models import CommandErrorCode, CommandKind, CommandStatus, ConnectionStatus
from firstfix.commands.parameters import DeviceParametersSchema, ParameterPayload
from firstfix.schemas import Schema


class TrackerReference(Schema):
    work_order_id: UUID
    device_id: UUID


class TrackerRequest(TrackerReference):
    """The phone generates `id`, so a repeated request returns the first result."""

    id: UUID


class FirmwareCheckPayload(Schema):
    pass


class TemplateSettingsPayload(Schema):
    """Empty, because the server takes the settings from the order's template."""


class CalibratePayload(Schema):
    sensor: Literal["accelerometer"]


class SetParamRequest(TrackerRequest):
    kind: Literal[CommandKind.SET_PARAM]
    payload: ParameterPayload


class FirmwareCheckRequest(TrackerRequest):
    kind: Literal[CommandKind.FIRMWARE_CHECK]
    payload: FirmwareCheckPayload


class CalibrateRequest(TrackerRequest):
    kind: Literal[CommandKind.CALIBRATE]
    payload: CalibratePayload


class TemplateSettingsRequest(TrackerRequest):
    kind: Literal[CommandKind.APPLY_TEMPLATE_SETTINGS]
    payload: TemplateSettingsPayload


CommandRequest = Annotated[
    SetParamRequest | FirmwareCheckRequest | CalibrateRequest | TemplateSettingsRequest,
    Field(discriminator="kind"),
]


class CommandProgressSchema(Schema):
    status: CommandStatus
    error: str | None
    error_code: CommandErrorCode | None
    created_at: datetime
    deadline_at: datetime
    finished_at: datetime | None


class SetParamCommandSchema(CommandProgressSchema, SetParamRequest):
    pass


class FirmwareCheckCommandSchema(CommandProgressSchema, FirmwareCheckRequest):
    pass


class CalibrateCommandSchema(CommandProgressSchema, CalibrateRequest):
    pass


class TemplateSettingsCommandSchema(CommandProgressSchema, TemplateSettingsRequest):
    pass


CommandVariant = (
    SetParamCommandSchema
    | FirmwareCheckCommandSchema
    | CalibrateCommandSchema
    | TemplateSettingsCommandSchema
)


class ConfigCommandSchema(RootModel[CommandVariant]):
    root: CommandVariant = Field(discriminator="kind")


class DeviceStateSchema(Schema):
    connection: ConnectionStatus
    last_seen_at: datetime | None
    firmware: str | None
    parameters: DeviceParametersSchema


class CommandResponse(Schema):
    command: ConfigCommandSchema
    device_state: DeviceStateSchema
    server_time: datetime


class SetupMessageSchema(Schema):
    phone_number: str | None
    text: str = Field(description="Its two leading spaces are the empty login and password.")
