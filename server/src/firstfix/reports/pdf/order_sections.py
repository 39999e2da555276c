"""What the installer entered and attached."""

from reportlab.platypus import Flowable

from firstfix.orders.models import NoteKind
from firstfix.reports.data import ReportData
from firstfix.reports.labels import WORK_ORDER_TYPE_LABELS
from firstfix.reports.pdf import theme
from firstfix.reports.pdf.elements import Cell, build_table_section, build_text, format_time
from firstfix.templates.schemas import RequirementSchema, StepSchema

_STEP_COLUMNS = {"Step": 0.25, "Input": 0.44, "Entry": 0.31}
_INTERNAL_NOTICE = "Internal entries, such as the tracker's position, are left out of this copy."
_CREDENTIAL_NOTICE = "Credentials are left out of every copy."


def build_step_section(data: ReportData) -> list[Flowable]:
    rows = [row for step in data.steps for row in _build_step_rows(data, step)]
    notice = _CREDENTIAL_NOTICE if data.is_archive_copy else _INTERNAL_NOTICE
    subtitle = notice if data.has_omitted_inputs else ""
    return build_table_section(
        f"{WORK_ORDER_TYPE_LABELS[data.work_order_type]} steps", _STEP_COLUMNS, rows, subtitle
    )


def build_note_section(data: ReportData, title: str, kinds: set[NoteKind]) -> list[Flowable]:
    rows: list[list[Cell]] = [
        [build_text(format_time(note.created_at, data.time_zone), theme.MUTED), note.text]
        for note in data.notes
        if note.kind in kinds
    ]
    return build_table_section(title, {"Written": 0.25, "Text": 0.75}, rows)


def build_document_section(data: ReportData) -> list[Flowable]:
    rows = [
        [document.file_name, document.kind.capitalize(), _format_size(document.size_bytes)]
        for document in data.documents
    ]
    return build_table_section("Documents", {"File": 0.69, "Kind": 0.18, "Size": 0.13}, rows)


def _build_step_rows(data: ReportData, step: StepSchema) -> list[list[Cell]]:
    if not step.requirements:
        entry = "Done" if step.id in data.completed_step_ids else ""
        return [[build_text(step.title, theme.STRONG), "", entry]]
    return [
        [
            build_text("" if index else step.title, theme.STRONG),
            build_text(requirement.label, theme.MUTED),
            _format_input(data, requirement) or build_text("Not entered", theme.MUTED),
        ]
        for index, requirement in enumerate(step.requirements)
    ]


def _format_input(data: ReportData, requirement: RequirementSchema) -> str:
    if requirement.type == "photo":
        return ", ".join(
            f"Photo {number}"
            for number, photo in enumerate(data.photos, start=1)
            if photo.attachment.requirement_id == requirement.id
        )
    value = data.values.get(requirement.id)
    if isinstance(value, bool):
        return "Confirmed" if value else "Not confirmed"
    return f"{value} {requirement.unit or ''}".strip() if value else ""


def _format_size(size_bytes: int) -> str:
    if size_bytes < 1_000_000:
        return f"{size_bytes / 1000:.1f} kB"
    return f"{size_bytes / 1_000_000:.1f} MB"
