from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from firstfix.schemas import Schema
from firstfix.templates.schemas import SensorName

NOT_REPORTED_TEXT = "Not reported"

CheckName = Literal["last_report", "gps_fix", "gsm_signal", SensorName]
Unit = Literal["s", "V"]


class RemediationKey(StrEnum):
    """The cause of a failed check. The app has the translated advice for each."""

    NEVER_CONNECTED = "never_connected"
    SLEEP_MODE = "sleep_mode"
    CONNECTION_LOST = "connection_lost"
    NO_CURRENT_RECORD = "no_current_record"
    REPORT_REQUIRED = "report_required"
    GPS_NO_FIX = "gps_no_fix"
    GPS_WEAK = "gps_weak"
    SIGNAL_WEAK = "signal_weak"
    NOT_REPORTED = "not_reported"
    SENSOR_ERROR = "sensor_error"
    BELOW_RANGE = "below_range"
    ABOVE_RANGE = "above_range"


class DeviceStatusSchema(Schema):
    """A tracker's record in units that do not depend on its protocol."""

    timestamp: datetime | None = Field(description="The tracker's own time of the record.")
    latitude: float | None = Field(description="Null without a fix.")
    longitude: float | None
    satellite_count: int | None
    hdop: float | None
    signal_level: int | None = Field(description="From 0 to maxSignalLevel.")
    max_signal_level: int
    sleep_mode: int | None = Field(description="0 while the tracker is in no sleep mode.")
    readings: dict[str, float | None] = Field(
        description="By sensor name. Null means that the sensor sent an error code."
    )


class HdopSchema(Schema):
    value: float | None
    max: float


class SignalBarsSchema(Schema):
    level: int
    max_level: int


class DiagnosticCheckSchema(Schema):
    name: CheckName
    passed: bool = Field(validation_alias="pass", serialization_alias="pass")
    value: str = Field(description="In English, such as `12.6 V` or `Not reported`.")
    limit: str = Field(description="In English, such as `11.5 to 15.2 V`.")
    numeric_value: float | None = Field(
        description="The record's age, the satellite count, the signal from 0 to 31, or the"
        " sensor reading. Null if not reported."
    )
    unit: Unit | None = None
    min: float
    max: float | None = None
    hdop: HdopSchema | None = Field(default=None, description="Only for `gps_fix`.")
    signal_bars: SignalBarsSchema | None = Field(
        default=None, description="Only for `gsm_signal`, if numericValue is estimated from bars."
    )
    remediation_key: RemediationKey | None = Field(description="Null if the check passed.")


class DiagnosticRunSchema(Schema):
    id: UUID
    work_order_id: UUID
    device_id: UUID
    device_link_id: UUID = Field(description="The run is stale once the device has another link.")
    ran_at: datetime
    last_seen_at: datetime | None
    firmware: str | None = Field(description="As read from the tracker. Null if never read.")
    status: DeviceStatusSchema | None
    checks: list[DiagnosticCheckSchema]
    passed: bool


class DiagnosticRunResponse(Schema):
    run: DiagnosticRunSchema
    server_time: datetime
