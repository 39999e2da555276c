"""What each tracker reported, and the commands that were sent to it."""

from zoneinfo import ZoneInfo

from reportlab.platypus import Flowable

from firstfix.commands.models import CommandKind, CommandStatus, ConfigCommand
from firstfix.diagnostics.schemas import DiagnosticCheckSchema, DiagnosticWarningSchema
from firstfix.diagnostics.vehicle_warnings import MAX_DISTANCE_METERS
from firstfix.reports.data import InstalledDevice, ReportData
from firstfix.reports.labels import CHECK_LABELS, describe_command, describe_device
from firstfix.reports.pdf import theme
from firstfix.reports.pdf.calibration_sections import build_calibration_sections
from firstfix.reports.pdf.elements import (
    Cell,
    build_result,
    build_table_section,
    build_text,
    format_time,
)

_CHECK_COLUMNS = {"Check": 0.25, "Measured": 0.28, "Limit": 0.34, "Result": 0.13}
_COMMAND_COLUMNS = {"Change": 0.53, "Sent": 0.25, "Tracker's answer": 0.22}
_WARNING_LABELS_AND_LIMITS = {
    "distance": ("Position", f"Within {MAX_DISTANCE_METERS} m of the phone"),
    "vin_mismatch": ("VIN", "Same as on the order"),
}


def build_device_sections(data: ReportData, installed: InstalledDevice) -> list[Flowable]:
    command_rows = [
        _build_command_row(command, data.time_zone)
        for command in data.commands
        if command.device_id == installed.device.id and command.kind != CommandKind.FIRMWARE_CHECK
    ]
    subtitle = describe_device(installed.device)
    return [
        *_build_diagnostics_section(data, installed),
        *build_table_section("Settings sent", _COMMAND_COLUMNS, command_rows, subtitle),
        *build_calibration_sections(data, installed),
    ]


def _build_diagnostics_section(data: ReportData, installed: InstalledDevice) -> list[Flowable]:
    run = installed.run
    if run is None:
        return []
    rows = [*map(_build_check_row, run.checks), *map(_build_warning_row, run.warnings)]
    time = format_time(run.ran_at, data.time_zone)
    subtitle = f"{describe_device(installed.device)}, tested {time}"
    return build_table_section("Diagnostics", _CHECK_COLUMNS, rows, subtitle)


def _build_check_row(check: DiagnosticCheckSchema) -> list[Cell]:
    return [
        CHECK_LABELS[check.name],
        build_text(check.value, theme.STRONG),
        build_text(check.limit, theme.MUTED),
        build_result(check.passed),
    ]


def _build_warning_row(warning: DiagnosticWarningSchema) -> list[Cell]:
    label, limit = _WARNING_LABELS_AND_LIMITS[warning.kind]
    return [
        label,
        build_text(warning.value, theme.STRONG),
        build_text(limit, theme.MUTED),
        build_text("Warning", theme.WARNED),
    ]


def _build_command_row(command: ConfigCommand, time_zone: ZoneInfo) -> list[Cell]:
    if command.status == CommandStatus.ACKNOWLEDGED:
        response = build_text("Acknowledged", theme.PASSED)
    else:
        response = build_text(command.error or "Not answered yet", theme.FAILED)
    title, *details = describe_command(command)
    return [
        [build_text(title), build_text("\n".join(details), theme.MUTED)] if details else title,
        build_text(format_time(command.created_at, time_zone), theme.MUTED),
        response,
    ]
