"""What each tracker reported, and the commands that were sent to it."""

from zoneinfo import ZoneInfo

from reportlab.platypus import Flowable

from firstfix.commands.models import CommandKind, CommandStatus, ConfigCommand
from firstfix.diagnostics.schemas import CheckName, DiagnosticCheckSchema
from firstfix.reports.data import InstalledDevice, ReportData
from firstfix.reports.pdf import theme
from firstfix.reports.pdf.elements import (
    Cell,
    build_result,
    build_table_section,
    build_text,
    format_time,
)

CHECK_LABELS: dict[CheckName, str] = {
    "last_report": "Last report when tested",
    "gps_fix": "GPS fix",
    "gsm_signal": "Mobile signal",
    "supply_voltage": "Supply voltage",
    "battery_voltage": "Backup battery",
}
PARAMETER_FORMATS = {
    "reportingIntervalSeconds": "Reporting interval: {value} s",
    "overspeedThresholdKmh": "Overspeed limit: {value} km/h",
    "apn": "APN: {value}",
}

_CHECK_COLUMNS = {"Check": 0.25, "Measured": 0.28, "Limit": 0.34, "Result": 0.13}
_COMMAND_COLUMNS = {"Change": 0.47, "Sent": 0.26, "Tracker's answer": 0.27}


def build_device_sections(data: ReportData, installed: InstalledDevice) -> list[Flowable]:
    device, run = installed.device, installed.run
    subtitle = f"{device.model}, IMEI {device.imei}"
    sections: list[Flowable] = []
    if run:
        check_rows = [_build_check_row(check) for check in run.checks]
        run_subtitle = f"{subtitle}, tested {format_time(run.ran_at, data.time_zone)}"
        sections += build_table_section("Diagnostics", _CHECK_COLUMNS, check_rows, run_subtitle)
    command_rows = [
        _build_command_row(command, data.time_zone)
        for command in data.commands
        if command.device_id == device.id and command.kind != CommandKind.FIRMWARE_CHECK
    ]
    return sections + build_table_section(
        "Settings and calibrations", _COMMAND_COLUMNS, command_rows, subtitle
    )


def _build_check_row(check: DiagnosticCheckSchema) -> list[Cell]:
    return [
        CHECK_LABELS[check.name],
        build_text(check.value, theme.STRONG),
        build_text(check.limit, theme.MUTED),
        build_result(check.passed),
    ]


def _build_command_row(command: ConfigCommand, time_zone: ZoneInfo) -> list[Cell]:
    if command.kind == CommandKind.CALIBRATE:
        description = f"Calibrate the {command.payload['sensor']}"
    else:
        parameter_format = PARAMETER_FORMATS[str(command.payload["parameter"])]
        description = parameter_format.format(value=command.payload["value"])
    if command.status == CommandStatus.ACKNOWLEDGED:
        response = build_text("Acknowledged", theme.PASSED)
    else:
        response = build_text(command.error or "Not answered yet", theme.FAILED)
    return [
        description,
        build_text(format_time(command.created_at, time_zone), theme.MUTED),
        response,
    ]
