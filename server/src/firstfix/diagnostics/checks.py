"""The checks of a diagnostic run, as pure functions. A missing value or a sentinel fails."""

from collections.abc import Sequence
from datetime import datetime

from firstfix.calibrations.schemas import SensorCalibrationSchema
from firstfix.commands.schemas import DeviceStateSchema
from firstfix.diagnostics.reception_checks import evaluate_gps_fix, evaluate_gsm_signal
from firstfix.diagnostics.schemas import (
    NOT_REPORTED_TEXT,
    DeviceStatusSchema,
    DiagnosticCheckSchema,
    RemediationKey,
)
from firstfix.diagnostics.sensor_checks import evaluate_sensors
from firstfix.diagnostics.statuses import MAX_REPORT_AGE
from firstfix.templates.schemas import SensorRangeSchema

EMPTY_STATUS = DeviceStatusSchema(
    timestamp=None,
    latitude=None,
    longitude=None,
    satellite_count=None,
    hdop=None,
    signal_level=None,
    max_signal_level=0,
    sleep_mode=None,
    readings={},
)


def evaluate_checks(
    status: DeviceStatusSchema | None,
    state: DeviceStateSchema,
    sensor_ranges: Sequence[SensorRangeSchema],
    now: datetime,
    calibrations: Sequence[SensorCalibrationSchema] = (),
) -> list[DiagnosticCheckSchema]:
    last_report = _evaluate_last_report(status or EMPTY_STATUS, state, now)
    current_status = status if status and last_report.passed else EMPTY_STATUS
    value_checks = [
        evaluate_gps_fix(current_status),
        evaluate_gsm_signal(current_status),
        *evaluate_sensors(current_status, sensor_ranges, calibrations),
    ]
    if not last_report.passed:
        for check in value_checks:
            check.remediation_key = RemediationKey.REPORT_REQUIRED
    return [last_report, *value_checks]


def _evaluate_last_report(
    status: DeviceStatusSchema, state: DeviceStateSchema, now: datetime
) -> DiagnosticCheckSchema:
    max_age_seconds = MAX_REPORT_AGE.seconds
    age_seconds = None
    if status.timestamp:
        age_seconds = max(0, round((now - status.timestamp).total_seconds()))
    passed = age_seconds is not None and age_seconds <= max_age_seconds
    return DiagnosticCheckSchema(
        name="last_report",
        passed=passed,
        value=NOT_REPORTED_TEXT if age_seconds is None else f"{_format_duration(age_seconds)} ago",
        limit=f"Within {_format_duration(max_age_seconds)}",
        numeric_value=age_seconds,
        unit="s",
        min=0,
        max=max_age_seconds,
        remediation_key=None if passed else get_missing_report_cause(status, state, now),
    )


def get_missing_report_cause(
    status: DeviceStatusSchema | None, state: DeviceStateSchema, now: datetime
) -> RemediationKey:
    if state.last_seen_at is None:
        return RemediationKey.NEVER_CONNECTED
    # A tracker that loses power leaves its connection half-open, so "online" is not sufficient.
    if state.connection == "online" and now - state.last_seen_at <= MAX_REPORT_AGE:
        return RemediationKey.NO_CURRENT_RECORD
    if status and (status.sleep_mode or status.readings.get("ignition") == 0):
        return RemediationKey.SLEEP_MODE
    return RemediationKey.CONNECTION_LOST


def _format_duration(seconds: int) -> str:
    if seconds < 120:
        return f"{seconds} s"
    return f"{seconds // 60} min" if seconds < 7200 else f"{seconds // 3600} h"
