"""The sections that only the archive copy has."""

from reportlab.platypus import Flowable

from firstfix.diagnostics.schemas import DiagnosticRunSchema
from firstfix.reports.data import ArchiveRecord, ReportData
from firstfix.reports.labels import CHECK_LABELS
from firstfix.reports.pdf import theme
from firstfix.reports.pdf.elements import (
    Cell,
    build_result,
    build_table_section,
    build_text,
    format_time,
)

_SIM_COLUMNS = {"Tracker IMEI": 0.25, "Phone number": 0.28, "ICCID": 0.47}
_RUN_COLUMNS = {"Run": 0.25, "Tracker IMEI": 0.2, "Findings": 0.42, "Result": 0.13}


def build_archive_sections(data: ReportData) -> list[Flowable]:
    if data.archive_record is None:
        return []
    devices = [installed.device for installed in data.devices]
    sim_rows = [
        [device.imei, device.sim_phone_number or "Not recorded", device.iccid or "Not recorded"]
        for device in devices
        if device.sim_phone_number or device.iccid
    ]
    run_rows = [_build_run_row(data, run) for run in data.archive_record.runs]
    return [
        *_build_order_section(data, data.archive_record),
        *build_table_section("SIM cards", _SIM_COLUMNS, sim_rows),
        *build_table_section("All diagnostic runs", _RUN_COLUMNS, run_rows),
    ]


def _build_order_section(data: ReportData, record: ArchiveRecord) -> list[Flowable]:
    flag_labels = [flag.kind.replace("_", " ").capitalize() for flag in record.review_flags]
    values_by_label = {
        "Scheduled": format_time(data.order.scheduled_at, data.time_zone),
        "Started": format_time(data.order.started_at, data.time_zone),
        "Received by the server": format_time(data.order.synced_at, data.time_zone),
        "Instructions": data.order.instructions or "None",
        "Flagged for review": "\n".join(flag_labels) or "No",
    }
    rows: list[list[Cell]] = [
        [build_text(label, theme.MUTED), value] for label, value in values_by_label.items()
    ]
    return build_table_section("Office record", {"Item": 0.25, "Entry": 0.75}, rows)


def _build_run_row(data: ReportData, run: DiagnosticRunSchema) -> list[Cell]:
    imeis_by_device_id = {item.device.id: item.device.imei for item in data.devices}
    imeis_by_device_id |= {item.device.id: item.device.imei for item in data.removed_devices}
    findings = [
        *(f"{CHECK_LABELS[check.name]}: {check.value}" for check in run.checks if not check.passed),
        *(warning.value for warning in run.warnings),
    ]
    return [
        build_text(format_time(run.ran_at, data.time_zone), theme.MUTED),
        imeis_by_device_id.get(run.device_id, "Since removed"),
        "\n".join(findings) or "None",
        build_result(run.passed),
    ]
