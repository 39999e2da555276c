from typing import Literal

from firstfix.templates.schemas import InputName

InputState = Literal["off", "on", "closed", "open", "absent", "present"]

EXPECTED_STATES: dict[InputName, tuple[InputState, ...]] = {
    "ignition": ("off", "on", "off"),
    "door": ("closed", "open", "closed"),
    "driver_key": ("absent", "present"),
}
# The states in which the input's reading is not 0.
ACTIVE_STATES: tuple[InputState, ...] = ("on", "open", "present")
