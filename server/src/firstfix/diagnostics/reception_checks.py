"""Checks of satellite and mobile network reception."""

from firstfix.diagnostics.schemas import (
    NOT_REPORTED_TEXT,
    DeviceStatusSchema,
    DiagnosticCheckSchema,
    HdopSchema,
    RemediationKey,
    SignalBarsSchema,
)

MIN_SATELLITE_COUNT = 4
MAX_HDOP = 2.5
MIN_SIGNAL = 10
MAX_SIGNAL = 31


def evaluate_gps_fix(status: DeviceStatusSchema) -> DiagnosticCheckSchema:
    remediation_key = _get_gps_failure_cause(status)
    return DiagnosticCheckSchema(
        name="gps_fix",
        passed=remediation_key is None,
        value=_format_gps_fix(status),
        limit=f"At least {MIN_SATELLITE_COUNT} satellites, HDOP at most {MAX_HDOP}",
        numeric_value=status.satellite_count,
        min=MIN_SATELLITE_COUNT,
        # HDOP 0 is the sentinel for an unknown value.
        hdop=HdopSchema(value=status.hdop or None, max=MAX_HDOP),
        remediation_key=remediation_key,
    )


def evaluate_gsm_signal(status: DeviceStatusSchema) -> DiagnosticCheckSchema:
    check = DiagnosticCheckSchema(
        name="gsm_signal",
        passed=False,
        value=NOT_REPORTED_TEXT,
        limit=f"At least {MIN_SIGNAL} of {MAX_SIGNAL}",
        numeric_value=None,
        min=MIN_SIGNAL,
        max=MAX_SIGNAL,
        remediation_key=RemediationKey.NOT_REPORTED,
    )
    level, max_level = status.signal_level, status.max_signal_level
    # A modem reports an unknown signal as 99, which is above every scale.
    if level is None or level > max_level:
        return check
    signal = round(level * MAX_SIGNAL / max_level)
    check.numeric_value = signal
    check.passed = signal >= MIN_SIGNAL
    check.remediation_key = None if check.passed else RemediationKey.SIGNAL_WEAK
    if max_level == MAX_SIGNAL:
        check.value = str(signal)
    else:
        check.value = f"About {signal} ({level} of {max_level} bars)"
        check.signal_bars = SignalBarsSchema(level=level, max_level=max_level)
    return check


def _get_gps_failure_cause(status: DeviceStatusSchema) -> RemediationKey | None:
    if status.position is None or not status.satellite_count:
        return RemediationKey.GPS_NO_FIX
    if status.satellite_count < MIN_SATELLITE_COUNT:
        return RemediationKey.GPS_WEAK
    if not status.hdop:
        return RemediationKey.NOT_REPORTED
    return RemediationKey.GPS_WEAK if status.hdop > MAX_HDOP else None


def _format_gps_fix(status: DeviceStatusSchema) -> str:
    if not status.satellite_count:
        return NOT_REPORTED_TEXT
    count = status.satellite_count
    satellites = "1 satellite" if count == 1 else f"{count} satellites"
    if status.position is None:
        return f"{satellites}, position not reported"
    return f"{satellites}, HDOP {status.hdop or 'not reported'}"
