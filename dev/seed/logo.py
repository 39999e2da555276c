from io import BytesIO

from PIL import Image
from PIL.ImageDraw import Draw

_COLOR = "#0F766E"


def draw_logo(company_name: str) -> BytesIO:
    image = Image.new("RGBA", (1400, 400))
    draw = Draw(image)
    draw.ellipse((0, 0, 399, 399), _COLOR)
    draw.polygon([(60, 280), (160, 110), (220, 210), (260, 160), (340, 280)], "white")
    first_word = company_name.split(maxsplit=1)[0]
    draw.text((450, 200), first_word, _COLOR, anchor="lm", font_size=220, stroke_width=4)
    output = BytesIO()
    image.save(output, "PNG")
    output.seek(0)
    return output
