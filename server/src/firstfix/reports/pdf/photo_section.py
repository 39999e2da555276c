from itertools import zip_longest

from reportlab.platypus import Flowable, Spacer, Table

from firstfix.reports.data import ReportData
from firstfix.reports.images import ReportImage, ReportImages
from firstfix.reports.pdf import theme
from firstfix.reports.pdf.elements import build_heading, build_image, build_text, format_time

_GAP = 12
_FRAME_WIDTH = (theme.CONTENT_WIDTH - _GAP) / 2
_FRAME_HEIGHT = _FRAME_WIDTH * 3 / 4


def build_photo_section(data: ReportData, images: ReportImages) -> list[Flowable]:
    cells = [
        [
            _build_photo_frame(images[photo.attachment.id]),
            Spacer(0, 4),
            build_text(f"{number}. {photo.caption}", theme.STRONG),
            build_text(format_time(photo.attachment.created_at, data.time_zone), theme.CAPTION),
        ]
        for number, photo in enumerate(data.photos, start=1)
    ]
    if not cells:
        return []
    grid = Table(
        list(zip_longest(cells[0::2], cells[1::2], fillvalue="")),
        colWidths=[_FRAME_WIDTH + _GAP, _FRAME_WIDTH],
        style=[
            ("FONTNAME", (0, 0), (-1, -1), theme.REGULAR_FONT),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, -1), 0),
            ("RIGHTPADDING", (0, 0), (-1, -1), 0),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 10),
        ],
    )
    return [*build_heading("Photos", min_height=_FRAME_HEIGHT + 90), grid]


def _build_photo_frame(image: ReportImage | None) -> Flowable:
    return Table(
        [[build_image(image, _FRAME_WIDTH, _FRAME_HEIGHT)]],
        colWidths=[_FRAME_WIDTH],
        rowHeights=[_FRAME_HEIGHT],
        style=[
            ("FONTNAME", (0, 0), (-1, -1), theme.REGULAR_FONT),
            ("BACKGROUND", (0, 0), (-1, -1), theme.INSET),
            ("ROUNDEDCORNERS", [6, 6, 6, 6]),
            ("ALIGN", (0, 0), (-1, -1), "CENTER"),
            ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
        ],
    )
