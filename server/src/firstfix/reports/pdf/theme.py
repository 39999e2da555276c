from importlib.resources import files

from reportlab.lib.colors import Color, HexColor
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 44
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN

NAVY = HexColor("#0D1527")
AMBER = HexColor("#F59E0B")
TEXT = HexColor("#111827")
MUTED_TEXT = HexColor("#5B6472")
TEXT_ON_NAVY = HexColor("#CBD5E1")
BORDER = HexColor("#E0E3E8")
INSET = HexColor("#F4F4F5")
SUCCESS = HexColor("#166534")
SUCCESS_TINT = HexColor("#DCFCE7")
WARNING = HexColor("#A14A07")
WARNING_TINT = HexColor("#FEF3C7")
DANGER = HexColor("#B91C1C")
DANGER_TINT = HexColor("#FEE2E2")


def _register_font(name: str) -> str:
    path = files("font_source_sans_pro") / "files" / f"{name}.ttf"
    pdfmetrics.registerFont(TTFont(name, str(path)))
    return name


REGULAR_FONT = _register_font("SourceSansPro-Regular")
SEMIBOLD_FONT = _register_font("SourceSansPro-Semibold")
BOLD_FONT = _register_font("SourceSansPro-Bold")


def create_style(font: str, size: float, color: Color = TEXT) -> ParagraphStyle:
    return ParagraphStyle(font, fontName=font, fontSize=size, leading=size * 1.3, textColor=color)


BODY = create_style(REGULAR_FONT, 10)
STRONG = create_style(SEMIBOLD_FONT, 10)
LARGE = create_style(BOLD_FONT, 16)
MUTED = create_style(REGULAR_FONT, 10, MUTED_TEXT)
CAPTION = create_style(REGULAR_FONT, 8.5, MUTED_TEXT)
PASSED = create_style(SEMIBOLD_FONT, 10, SUCCESS)
WARNED = create_style(SEMIBOLD_FONT, 10, WARNING)
FAILED = create_style(SEMIBOLD_FONT, 10, DANGER)
HEADING = ParagraphStyle("heading", create_style(BOLD_FONT, 12, NAVY), spaceBefore=20)
