from io import BytesIO

from reportlab.platypus import Flowable, SimpleDocTemplate

from firstfix.reports.pdf import theme
from firstfix.reports.pdf.elements import build_heading, build_text

MANUAL_TITLE = "Wiring manual"

_SECTIONS = {
    "The three wires": (
        "Power goes to a feed that stays live with the key out. Ignition goes to a feed that "
        "follows the key. Ground goes to bare metal. Wire colours differ between makes, so read "
        "the pin labels on the tracker."
    ),
    "Fuses": (
        "Fit a 3 A fuse in the power wire and another in the ignition wire, each as near its "
        "joint as you can. A fuse inside the tracker does not protect the wire."
    ),
    "Joints": (
        "Crimp each joint and cover it with heat-shrink, or use an add-a-circuit holder. We do "
        "not accept clip-on taps or twisted ends."
    ),
    "Normal readings": (
        "12 V vehicle: about 12.6 V at rest and 14 V with the engine running.\n"
        "24 V vehicle: about 25.2 V at rest and 28 V with the engine running.\n"
        "Ground bolt to battery negative: less than 1 ohm."
    ),
    "If the tracker stays silent": (
        "Check both fuses, then the SIM and its APN. Move the vehicle outdoors and wait 3 minutes "
        "before you run diagnostics again."
    ),
}


def render_manual() -> bytes:
    flowables: list[Flowable] = [
        build_text(MANUAL_TITLE, theme.create_style(theme.BOLD_FONT, 24)),
        build_text("Workshop notes for hardwired trackers. The maker's manual comes first."),
    ]
    for title, text in _SECTIONS.items():
        flowables += [*build_heading(title), build_text(text)]
    output = BytesIO()
    SimpleDocTemplate(output, title=MANUAL_TITLE).build(flowables)
    return output.getvalue()
