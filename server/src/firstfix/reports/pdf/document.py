from io import BytesIO

from reportlab import rl_config
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageBreak, PageTemplate

from firstfix.orders.models import NoteKind
from firstfix.reports.data import ReportData
from firstfix.reports.images import ReportImages
from firstfix.reports.pdf import page, theme
from firstfix.reports.pdf.archive_sections import build_archive_sections
from firstfix.reports.pdf.device_sections import build_device_sections
from firstfix.reports.pdf.order_sections import (
    build_document_section,
    build_note_section,
    build_step_section,
)
from firstfix.reports.pdf.photo_section import build_photo_section
from firstfix.reports.pdf.summary import build_summary

# ASCII85 encoding of the photos would take seconds and add a quarter to their size.
rl_config.useA85 = 0


def render_pdf(data: ReportData, images: ReportImages) -> bytes:
    output = BytesIO()
    document = BaseDocTemplate(
        output,
        pagesize=(theme.PAGE_WIDTH, theme.PAGE_HEIGHT),
        pageTemplates=_build_page_templates(data),
        initialFontName=theme.REGULAR_FONT,
        title=f"{data.title} {data.order.number}",
        subject=data.vehicle.plate,
        author=data.installer.company_name if data.installer else data.completed_by.display_name,
        creator="FirstFix",
        lang="en",
    )
    document.build(_build_sections(data, images), canvasmaker=page.NumberedCanvas)
    return output.getvalue()


def _build_sections(data: ReportData, images: ReportImages) -> list[Flowable]:
    details = [
        *(item for installed in data.devices for item in build_device_sections(data, installed)),
        *build_note_section(data, "Firmware overrides", {NoteKind.FIRMWARE_OVERRIDE}),
        *build_step_section(data),
        *build_note_section(data, "Notes", {NoteKind.FREE, NoteKind.RELINK}),
        *build_photo_section(data, images),
        *build_document_section(data),
        *build_archive_sections(data),
    ]
    # A visit report is short, so its photos follow on the first page.
    separator = [] if data.order.failure_reason else [PageBreak()]
    return [*build_summary(data, images), *separator, *details]


def _build_page_templates(data: ReportData) -> list[PageTemplate]:
    return [
        PageTemplate(
            "first",
            [_build_frame(page.FIRST_HEADER_HEIGHT)],
            onPage=lambda canvas, _document: page.draw_first_page(canvas, data),
            autoNextPageTemplate="later",
        ),
        PageTemplate(
            "later",
            [_build_frame(page.LATER_HEADER_HEIGHT)],
            onPage=lambda canvas, _document: page.draw_later_page(canvas, data),
        ),
    ]


def _build_frame(header_height: float) -> Frame:
    return Frame(
        theme.MARGIN,
        page.FOOTER_HEIGHT,
        theme.CONTENT_WIDTH,
        theme.PAGE_HEIGHT - header_height - page.FOOTER_HEIGHT,
        leftPadding=0,
        rightPadding=0,
        topPadding=22,
    )
