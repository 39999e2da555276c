from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from firstfix.commands.schemas import TrackerReference, TrackerRequest
from firstfix.orders.payloads import IgnitionReadingPayload
from firstfix.schemas import Schema
from firstfix.templates.schemas import CalibratedSensorName, InputName, SensorName

NOT_REPORTED_TEXT = "Not reported"

CheckName = Literal["last_report", "gps_fix", "gsm_signal", SensorName, InputName]
Unit = Literal["s", "V", "°C"]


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
    INPUT_TEST_REQUIRED = "input_test_required"
    INPUT_STUCK_ACTIVE = "input_stuck_active"
    INPUT_STUCK_INACTIVE = "input_stuck_inactive"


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
    vin: str | None = None

    @property
    def position(self) -> tuple[float, float] | None:
        """Latitude and longitude. Position 0, 0 is the sentinel for no fix."""
        if self.latitude is None or self.longitude is None or self.latitude == self.longitude == 0:
            return None
        return self.latitude, self.longitude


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
        description="The record's age, the satellite count, the signal from 0 to 31, the"
        " sensor reading, or the count of observed input states. Null if not reported."
    )
    unit: Unit | None = None
    min: float
    max: float | None = None
    hdop: HdopSchema | None = Field(default=None, description="Only for `gps_fix`.")
    signal_bars: SignalBarsSchema | None = Field(
        default=None, description="Only for `gsm_signal`, if numericValue is estimated from bars."
    )
    volume_litres: float | None = Field(
        default=None, description="Only for a calibrated fuel sensor, whose numericValue is raw."
    )
    meter_reading: IgnitionReadingPayload | None = Field(
        default=None, description="Only for `ignition`, if it replaces the live test."
    )
    remediation_key: RemediationKey | None = Field(description="Null if the check passed.")


class DiagnosticWarningSchema(Schema):
    """A sign that the tracker is on another vehicle. It does not fail the run."""

    kind: Literal["distance", "vin_mismatch"]
    value: str = Field(description="In English.")
    distance_meters: int | None = None
    reported_vin: str | None = None


class PhoneLocationSchema(Schema):
    latitude: float = Field(ge=-90, le=90)
    longitude: float = Field(ge=-180, le=180)
    accuracy_meters: float | None = Field(default=None, ge=0)


class DiagnosticRunRequest(TrackerRequest):
    phone_location: PhoneLocationSchema | None = None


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
    warnings: list[DiagnosticWarningSchema]
    calibrated_at: datetime | None = Field(
        description="Of the newest calibration that the run applied. A newer one makes it stale."
    )


class DiagnosticRunResponse(Schema):
    run: DiagnosticRunSchema
    server_time: datetime


class SensorReadingRequest(TrackerReference):
    sensor: CalibratedSensorName


class SensorReadingSchema(Schema):
    raw_value: float | None
    recorded_at: datetime | None
    remediation_key: RemediationKey | None = Field(description="Why rawValue is null.")
