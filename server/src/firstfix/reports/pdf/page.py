"""The header and footer, which are drawn at fixed positions."""

from reportlab.lib.colors import white
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import KeepInFrame

from firstfix.reports.data import ReportData
from firstfix.reports.pdf import theme
from firstfix.reports.pdf.elements import build_text
from firstfix.reports.pdf.logos import draw_app_logo, draw_company_logo

FIRST_HEADER_HEIGHT = 104
LATER_HEADER_HEIGHT = 40
FOOTER_HEIGHT = 48

_RIGHT_EDGE = theme.PAGE_WIDTH - theme.MARGIN
_LOGO_HEIGHT = 50
_FOOTER_BASELINE = 30
_PAGE_COUNT_FORM = "page_count"
_PAGE_COUNT_X = _RIGHT_EDGE - 8


class NumberedCanvas(Canvas):
    """Defines the page count, which each footer refers to before it is known."""

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        self.beginForm(_PAGE_COUNT_FORM)
        _set_footer_style(self)
        self.drawString(_PAGE_COUNT_X, _FOOTER_BASELINE, str(page_count))
        self.endForm()
        super().save()


def draw_first_page(canvas: Canvas, data: ReportData) -> None:
    bottom = _draw_header_background(canvas, FIRST_HEADER_HEIGHT)
    text_x = theme.MARGIN + _draw_issuer_logo(canvas, data, bottom + 26) + 14
    canvas.setFillColor(white)
    canvas.setFont(theme.BOLD_FONT, 22)
    canvas.drawString(text_x, bottom + 53, data.title)
    canvas.setFillColor(theme.AMBER)
    canvas.drawRightString(_RIGHT_EDGE, bottom + 53, data.order.number)
    canvas.setFillColor(theme.TEXT_ON_NAVY)
    canvas.setFont(theme.REGULAR_FONT, 12)
    canvas.drawRightString(_RIGHT_EDGE, bottom + 33, "Work order")

    subtitle = f"Issued by {data.installer.company_name}" if data.installer else data.template_name
    style = theme.create_style(theme.REGULAR_FONT, 12, theme.TEXT_ON_NAVY)
    width = _RIGHT_EDGE - 80 - text_x
    subtitle_box = KeepInFrame(width, 36, [build_text(subtitle, style)], mode="shrink")
    _, height = subtitle_box.wrapOn(canvas, width, 36)
    subtitle_box.drawOn(canvas, text_x, bottom + 45 - height)
    if data.is_archive_copy:
        _draw_archive_label(canvas, text_x, bottom + 78)
    _draw_footer(canvas, data)


def draw_later_page(canvas: Canvas, data: ReportData) -> None:
    bottom = _draw_header_background(canvas, LATER_HEADER_HEIGHT)
    draw_app_logo(canvas, theme.MARGIN, bottom + 9, size=20)
    canvas.setFillColor(white)
    canvas.setFont(theme.SEMIBOLD_FONT, 11)
    canvas.drawString(theme.MARGIN + 28, bottom + 15, data.title)
    canvas.drawRightString(_RIGHT_EDGE, bottom + 15, f"{data.order.number} · {data.vehicle.plate}")
    if data.is_archive_copy:
        _draw_archive_label(canvas, theme.MARGIN + 146, bottom + 15)
    _draw_footer(canvas, data)


def _draw_issuer_logo(canvas: Canvas, data: ReportData, y: float) -> float:
    """Return the drawn width."""
    if data.installer and data.installer.logo_png:
        return draw_company_logo(canvas, data.installer.logo_png, theme.MARGIN, y, _LOGO_HEIGHT)
    draw_app_logo(canvas, theme.MARGIN, y, _LOGO_HEIGHT)
    return _LOGO_HEIGHT


def _draw_archive_label(canvas: Canvas, x: float, y: float) -> None:
    canvas.setFillColor(theme.AMBER)
    canvas.setFont(theme.SEMIBOLD_FONT, 11)
    canvas.drawString(x, y, "Archive copy, not for the customer")


def _draw_header_background(canvas: Canvas, height: float) -> float:
    bottom = theme.PAGE_HEIGHT - height
    canvas.setFillColor(theme.AMBER)
    canvas.rect(0, bottom - 3, theme.PAGE_WIDTH, 4, stroke=0, fill=1)
    canvas.setFillColor(theme.NAVY)
    canvas.rect(0, bottom, theme.PAGE_WIDTH, height, stroke=0, fill=1)
    return bottom


def _draw_footer(canvas: Canvas, data: ReportData) -> None:
    canvas.setStrokeColor(theme.BORDER)
    canvas.line(theme.MARGIN, _FOOTER_BASELINE + 14, _RIGHT_EDGE, _FOOTER_BASELINE + 14)
    _set_footer_style(canvas)
    canvas.drawString(theme.MARGIN, _FOOTER_BASELINE, f"Verification code {data.verification_code}")
    canvas.drawCentredString(theme.PAGE_WIDTH / 2, _FOOTER_BASELINE, "Recorded with FirstFix")
    canvas.drawRightString(_PAGE_COUNT_X, _FOOTER_BASELINE, f"Page {canvas.getPageNumber()} of ")
    canvas.doForm(_PAGE_COUNT_FORM)


def _set_footer_style(canvas: Canvas) -> None:
    canvas.setFillColor(theme.MUTED_TEXT)
    canvas.setFont(theme.REGULAR_FONT, 8.5)
