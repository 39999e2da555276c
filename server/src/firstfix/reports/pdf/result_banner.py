from reportlab.lib.colors import Color
from reportlab.platypus import Flowable

from firstfix.orders.models import NoteKind
from firstfix.reports.data import ReportData
from firstfix.reports.pdf import theme
from firstfix.reports.pdf.elements import build_grid, build_text


def build_result_banner(data: ReportData) -> Flowable:
    # A second phone can add or remove a link before the completion arrives.
    if not data.devices or not all(installed.passed for installed in data.devices):
        return _build_banner(
            "Installed, but not fully tested",
            "The record lacks a passed test for a tracker. Ask the installer to review this order.",
            theme.DANGER,
            theme.DANGER_TINT,
        )
    if remarks := _list_remarks(data):
        return _build_banner(
            f"Installed and tested, with {' and '.join(remarks)}",
            "Every live check passed. The details are on the following pages.",
            theme.WARNING,
            theme.WARNING_TINT,
        )
    return _build_banner(
        "Installed and tested",
        "The equipment below was fitted to this vehicle and passed every live check.",
        theme.SUCCESS,
        theme.SUCCESS_TINT,
    )


def _list_remarks(data: ReportData) -> list[str]:
    remarks = []
    if any(installed.run and installed.run.warnings for installed in data.devices):
        remarks.append("a warning")
    if any(note.kind == NoteKind.FIRMWARE_OVERRIDE for note in data.applicable_notes):
        remarks.append("a firmware override")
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
