from io import BytesIO

from reportlab.lib.colors import white
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas

from firstfix.reports.pdf import theme

_MAX_ASPECT_RATIO = 2.6
_PADDING = 7


def draw_company_logo(canvas: Canvas, logo_png: bytes, x: float, y: float, height: float) -> float:
    """Return the drawn width. The background is white, because a dark logo is illegible on navy."""
    image = ImageReader(BytesIO(logo_png))
    pixel_width, pixel_height = image.getSize()
    width: float = height * min(max(pixel_width / pixel_height, 1), _MAX_ASPECT_RATIO)
    canvas.setFillColor(white)
    canvas.roundRect(x, y, width, height, 10, stroke=0, fill=1)
    canvas.drawImage(
        image,
        x + _PADDING,
        y + _PADDING,
        width - 2 * _PADDING,
        height - 2 * _PADDING,
        preserveAspectRatio=True,
    )
    return width


def draw_app_logo(canvas: Canvas, x: float, y: float, size: float) -> None:
    canvas.saveState()
    # The coordinates are those of the app's logo: 100 units square, with y pointing down.
    canvas.translate(x, y + size)
    canvas.scale(size / 100, -size / 100)
    canvas.setFillColor(theme.AMBER)
    canvas.roundRect(0, 0, 100, 100, 26, stroke=0, fill=1)

    pin = canvas.beginPath()
    pin.moveTo(50, 86)
    pin.curveTo(38, 72, 25, 57, 25, 40)
    pin.arcTo(25, 15, 75, 65, startAng=180, extent=180)
    pin.curveTo(75, 57, 62, 72, 50, 86)
    canvas.setFillColor(theme.NAVY)
    canvas.drawPath(pin, stroke=0, fill=1)

    canvas.setStrokeColor(theme.AMBER)
    canvas.setLineWidth(6.5)
    canvas.setLineCap(1)
    canvas.lines([(38, 41, 47, 50), (47, 50, 63, 32)])
    canvas.restoreState()
