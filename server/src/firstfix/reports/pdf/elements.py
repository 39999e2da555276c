"""The flowables that the sections share."""

import unicodedata
from collections.abc import Sequence
from datetime import datetime
from html import escape
from zoneinfo import ZoneInfo

from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import CondPageBreak, Flowable, HRFlowable, Image, Paragraph, Table

from firstfix.reports.images import ReportImage
from firstfix.reports.pdf import theme

Cell = str | Flowable | list[Flowable]

# A heading starts a new page unless the first rows of its section fit below it.
_MIN_SECTION_HEIGHT = 110
# Later breaks print as spaces. Layout time is quadratic: 5,000 breaks take about a minute.
_MAX_LINE_BREAK_COUNT = 100


def format_time(time: datetime | None, time_zone: ZoneInfo) -> str:
    if time is None:
        return "Not recorded"
    local_time = time.astimezone(time_zone)
    return f"{local_time.day} {local_time:%b %Y, %H:%M %Z}"


def build_text(text: str, style: ParagraphStyle = theme.BODY) -> Paragraph:
    """The only constructor of a Paragraph, which would parse unescaped text as markup."""
    # The font has precomposed letters, and ReportLab does not position combining accents.
    markup = escape(unicodedata.normalize("NFC", text.strip()))
    return Paragraph(markup.replace("\n", "<br/>", _MAX_LINE_BREAK_COUNT), style)


def build_heading(
    title: str, subtitle: str = "", min_height: float = _MIN_SECTION_HEIGHT
) -> list[Flowable]:
    return [
        CondPageBreak(min_height),
        build_text(title, theme.HEADING),
        build_text(subtitle, theme.CAPTION),
        HRFlowable(width="100%", color=theme.NAVY, spaceBefore=4, spaceAfter=3),
    ]


def build_result(passed: bool) -> Paragraph:
    return build_text("Passed", theme.PASSED) if passed else build_text("Not passed", theme.FAILED)


def build_image(image: ReportImage | None, max_width: float, max_height: float) -> Flowable:
    if image is None:
        return build_text("This image could not be read.", theme.MUTED)
    scale = min(max_width / image.width, max_height / image.height)
    return Image(str(image.path), image.width * scale, image.height * scale)


def build_grid(rows: Sequence[Sequence[Cell]], column_fractions: Sequence[float]) -> Table:
    cells = [[build_text(cell) if isinstance(cell, str) else cell for cell in row] for row in rows]
    return Table(
        cells,
        colWidths=[fraction * theme.CONTENT_WIDTH for fraction in column_fractions],
        # A long note can be taller than a page.
        splitInRow=1,
        style=[
            ("FONTNAME", (0, 0), (-1, -1), theme.REGULAR_FONT),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, -1), 0),
            ("RIGHTPADDING", (0, 0), (-1, -1), 10),
            ("TOPPADDING", (0, 0), (-1, -1), 4),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 4),
        ],
    )


def build_table_section(
    title: str, columns: dict[str, float], rows: Sequence[Sequence[Cell]], subtitle: str = ""
) -> list[Flowable]:
    """`columns` maps each column's title to its fraction of the content width."""
    if not rows:
        return []
    header = [build_text(column_title, theme.CAPTION) for column_title in columns]
    table = build_grid([header, *rows], list(columns.values()))
    table.repeatRows = 1
    table.setStyle([("LINEBELOW", (0, 0), (-1, -1), 0.5, theme.BORDER)])
    return [*build_heading(title, subtitle), table]
