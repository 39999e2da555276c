import math
from io import BytesIO

from PIL import Image, ImageDraw

_POINTS_PER_LETTER = 32


def draw_signature(name: str) -> bytes:
    """Draw one loop for each letter of `name`, as a PNG with a transparent background."""
    points = []
    for letter_index, letter in enumerate(name.replace(" ", "")):
        height = 170 if letter.isupper() else 25 + ord(letter) % 5 * 14
        for point_index in range(_POINTS_PER_LETTER):
            angle = math.tau * point_index / _POINTS_PER_LETTER
            rise = height * (1 - math.cos(angle))
            x = 100 + 80 * (letter_index + angle / math.tau) + 0.35 * height * math.sin(angle)
            points.append((x + 0.4 * rise, 500 - rise - 0.05 * x))
    image = Image.new("RGBA", (1400, 640))
    ImageDraw.Draw(image).line(points, "#0D1527", 9, joint="curve")
    output = BytesIO()
    image.reduce(2).save(output, "PNG")
    return output.getvalue()
