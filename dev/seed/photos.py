"""Draws a substitute for each photo that the shipped guides require."""

from collections.abc import Callable
from io import BytesIO

from intervention import Intervention
from PIL import Image
from PIL.ImageDraw import Draw, ImageDraw

# Pillow does not antialias, so scenes are drawn at twice their final size.
_CANVAS_SIZE = (1600, 1200)


def draw_photo(requirement_id: str, intervention: Intervention) -> bytes:
    image = Image.new("RGB", _CANVAS_SIZE, "#23272E")
    _SCENES[requirement_id](Draw(image), intervention)
    output = BytesIO()
    image.reduce(2).save(output, "JPEG", quality=88)
    return output.getvalue()


def _draw_vehicle(draw: ImageDraw, intervention: Intervention) -> None:
    draw.rectangle((0, 0, 1600, 800), "#BBD7EE")
    draw.rectangle((0, 380, 1600, 800), "#93A3B3")
    for x in (60, 1300):
        draw.rectangle((x, 500, x + 240, 800), "#6F7F90")
    draw.rectangle((0, 800, 1600, 1200), "#5C626B")
    draw.ellipse((340, 1020, 1260, 1130), "#464B53")
    for x in (460, 1010):
        draw.rounded_rectangle((x, 900, x + 130, 1085), 30, "#17191D")
    draw.rounded_rectangle((350, 430, 1250, 560), 28, "#23272E")
    draw.rounded_rectangle((440, 150, 1160, 900), 110, "#F3F5F7")
    draw.polygon([(530, 250), (1070, 250), (1110, 540), (490, 540)], "#35495F")
    draw.rounded_rectangle((650, 650, 950, 780), 28, "#2B3038")
    for x in (475, 985):
        draw.rounded_rectangle((x, 640, x + 140, 730), 26, "#FCE9B2", "#A9B1BB", 6)
    draw.rounded_rectangle((420, 810, 1180, 980), 44, "#343A43")
    draw.rounded_rectangle((610, 848, 990, 942), 10, "white")
    draw.text((800, 895), intervention.plate, "black", anchor="mm", font_size=66)


def _draw_wiring(draw: ImageDraw, _intervention: Intervention) -> None:
    draw.rounded_rectangle((960, 120, 1520, 1080), 40, "#14161A", "#4A515C", 10)
    for index, color in enumerate(["#D9483B", "#3C7BD9", "#E8C33C", "#3FA865", "#C9853A"] * 3):
        x, y = 1030 + index % 3 * 150, 210 + index // 3 * 175
        draw.rounded_rectangle((x, y, x + 110, y + 70), 12, color)
    for y, color in ((420, "#D9483B"), (770, "#E8C33C")):
        draw.line([(0, 600), (220, 600), (380, y), (1040, y)], color, 26, joint="curve")
        draw.rounded_rectangle((480, y - 70, 740, y + 70), 26, "#0E1013", "#4A515C", 6)
        draw.rounded_rectangle((550, y - 42, 670, y + 42), 12, "#8B5CC7")
        draw.text((610, y), "3A", "white", anchor="mm", font_size=56)
        draw.rounded_rectangle((800, y - 26, 920, y + 26), 18, "#3C7BD9")
    draw.rounded_rectangle((-40, 560, 240, 640), 24, "#0E1013")


def _draw_mounted_tracker(draw: ImageDraw, intervention: Intervention) -> None:
    draw.rectangle((0, 470, 1600, 730), "#7C8591")
    for offset, color in ((0, "#D9483B"), (34, "#E8C33C"), (68, "#0E1013")):
        points = [(1150, 560 + offset), (1420 - offset, 560 + offset), (1480 - offset, 1200)]
        draw.line(points, color, 24, joint="curve")
    _draw_tracker(draw, intervention)
    for x in (480, 1085):
        draw.rounded_rectangle((x, 330, x + 36, 870), 14, "#E9ECEF")


def _draw_plugged_in_tracker(draw: ImageDraw, intervention: Intervention) -> None:
    draw.rounded_rectangle((-100, -100, 1700, 220), 90, "#4A515C")
    draw.polygon([(480, 220), (1120, 220), (1070, 370), (530, 370)], "#6B4FA0")
    _draw_tracker(draw, intervention)
    draw.rounded_rectangle((1060, 200, 1096, 870), 14, "#E9ECEF")


def _draw_tracker(draw: ImageDraw, intervention: Intervention) -> None:
    draw.rounded_rectangle((420, 350, 1180, 850), 56, "#0E1013", "#4A515C", 8)
    draw.ellipse((570, 400, 606, 436), "#4ADE80")
    draw.rounded_rectangle((560, 490, 1040, 760), 16, "#F3F5F7")
    label = f"IMEI {intervention.device.imei}\nS/N {intervention.device.serial}"
    draw.multiline_text((590, 515), label, "black", font_size=38, spacing=14)
    for index, digit in enumerate(intervention.device.imei * 2):
        x = 592 + index * 14
        draw.rectangle((x, 640, x + 2 + int(digit), 730), "black")


def _draw_dashboard(draw: ImageDraw, intervention: Intervention) -> None:
    draw.rounded_rectangle((60, 250, 1540, 950), 260, "#0E1013", "#4A515C", 12)
    for x, needle_end in ((390, (220, 560)), (1210, (1085, 725))):
        draw.circle((x, 600), 240, outline="#7C8591", width=10)
        for angle in range(135, 406, 27):
            draw.arc((x - 215, 385, x + 215, 815), angle - 1, angle + 1, "#E9ECEF", 34)
        draw.line([(x, 600), needle_end], "#F0603C", 14)
        draw.circle((x, 600), 34, "#4A515C")
    draw.rounded_rectangle((655, 530, 945, 670), 18, "#17324A")
    odometer = f"{intervention.values['odometer']} km"
    draw.text((800, 600), odometer, "#CFE8FF", anchor="mm", font_size=48)


_SCENES: dict[str, Callable[[ImageDraw, Intervention], None]] = {
    "vehicle-photo": _draw_vehicle,
    "wiring-photo": _draw_wiring,
    "mounted-photo": _draw_mounted_tracker,
    "plugged-in-photo": _draw_plugged_in_tracker,
    "dashboard-photo": _draw_dashboard,
}
