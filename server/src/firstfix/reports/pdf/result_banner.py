from reportlab.lib.colors import Color
from reportlab.platypus import Flowable

from firstfix.orders.models import NoteKind
from firstfix.reports.data import ReportData
from firstfix.reports.labels import FAILURE_LABELS
from firstfix.reports.pdf import theme
from firstfix.reports.pdf.elements import build_grid, build_text

_OUTCOMES = {"install": "Installed", "swap": "Swapped", "removal": "Removed", "repair": "Repaired"}
_DESCRIPTIONS = {
    "install": "The equipment below was fitted to this vehicle and passed every live check.",
    "swap": "A new tracker replaces the old one on this vehicle, and passed every live check.",
    "removal": "The equipment below is no longer fitted to this vehicle.",
    "repair": "The equipment below was repaired on this vehicle and passed every live check.",
}


def build_result_banner(data: ReportData) -> Flowable:
    order = data.order
    if order.failure_reason:
        return _build_banner(
            f"Not completed: {FAILURE_LABELS[order.failure_reason].lower()}",
            order.failure_note or "The installer could not do the work on this visit.",
            theme.WARNING,
            theme.WARNING_TINT,
        )
    outcome, description = _OUTCOMES[data.work_order_type], _DESCRIPTIONS[data.work_order_type]
    if data.work_order_type == "removal":
        return _build_banner(outcome, description, theme.SUCCESS, theme.SUCCESS_TINT)
    # A second phone can add or remove a link before the completion arrives.
    if not data.devices or not all(installed.passed for installed in data.devices):
        return _build_banner(
            f"{outcome}, but not fully tested",
            "The record lacks a passed test for a tracker. Ask the installer to review this order.",
            theme.DANGER,
            theme.DANGER_TINT,
        )
    if remarks := _list_remarks(data):
        return _build_banner(
            f"{outcome} and tested, with {' and '.join(remarks)}",
            "Every live check passed. The details are on the following pages.",
            theme.WARNING,
            theme.WARNING_TINT,
        )
    return _build_banner(f"{outcome} and tested", description, theme.SUCCESS, theme.SUCCESS_TINT)


def _list_remarks(data: ReportData) -> list[str]:
    remarks = []
    if any(installed.run and installed.run.warnings for installed in data.devices):
        remarks.append("a warning")
    if any(note.kind == NoteKind.FIRMWARE_OVERRIDE for note in data.applicable_notes):
        remarks.append("a firmware override")
    checks = [check for item in data.devices if item.run for check in item.run.checks]
    if any(check.meter_reading for check in checks):
        remarks.append("ignition checked by meter")
    return remarks


def _build_banner(title: str, description: str, color: Color, background: Color) -> Flowable:
    title_style = theme.create_style(theme.BOLD_FONT, 18, color)
    content: list[Flowable] = [build_text(title, title_style), build_text(description)]
    banner = build_grid([[content]], [1])
    banner.setStyle(
        [
            ("BACKGROUND", (0, 0), (-1, -1), background),
            ("ROUNDEDCORNERS", [10, 10, 10, 10]),
            ("LEFTPADDING", (0, 0), (-1, -1), 18),
            ("TOPPADDING", (0, 0), (-1, -1), 13),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 16),
        ]
    )
    return banner
