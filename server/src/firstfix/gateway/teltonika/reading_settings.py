"""The parameters that make a tracker report what a template's checks read."""

from firstfix.commands.template_settings import ReadingSettingsSchema
from firstfix.templates.schemas import InputName, SensorName

# For each parameter id, the values that are sufficient. The first is the one that is written.
AcceptedValues = dict[int, tuple[str, ...]]

IGNITION_SOURCE_ID = 101
DIGITAL_INPUT_1_SOURCE = "1"
SLEEP_MODE_ID = 102
SLEEP_DISABLED = "0"
# Each of them turns off the GNSS receiver, and 2 and 4 also the modem.
SLEEP_MODES = ("1", "2", "3", "4")

# An IO element's other parameters follow its priority parameter. Priority 0 disables it.
TRIGGER_OFFSET = 1
EVENT_ONLY_OFFSET = 4
ENABLED_PRIORITIES = ("1", "2", "3")
# A record of low priority waits for the send period.
IMMEDIATE_PRIORITIES = ("2", "3")
ON_CHANGE_TRIGGER = "5"
IN_EVERY_RECORD = "0"

# Ignition, signal level, sleep mode, GNSS status and HDOP.
BASE_PRIORITY_IDS = (50000, 50030, 50040, 50050, 50070)
PRIORITY_IDS: dict[SensorName | InputName, int] = {
    "supply_voltage": 50080,
    "battery_voltage": 50120,
    "temperature_1": 50310,
    "temperature_2": 50320,
    "fuel_level_1": 50410,
    "fuel_level_2": 50420,
    "ignition": 50000,
    "door": 50270,
    "driver_key": 50390,
}
VIN_VALUES: AcceptedValues = {40410: ENABLED_PRIORITIES}


def encode_reading_settings(settings: ReadingSettingsSchema) -> AcceptedValues:
    priority_ids = [*BASE_PRIORITY_IDS, *(PRIORITY_IDS[sensor] for sensor in settings.sensors)]
    accepted_values: AcceptedValues = dict.fromkeys(priority_ids, ENABLED_PRIORITIES)
    for input_name in settings.inputs:
        priority_id = PRIORITY_IDS[input_name]
        accepted_values[priority_id] = IMMEDIATE_PRIORITIES
        accepted_values[priority_id + TRIGGER_OFFSET] = (ON_CHANGE_TRIGGER,)
        accepted_values[priority_id + EVENT_ONLY_OFFSET] = (IN_EVERY_RECORD,)
    if settings.wired_ignition:
        accepted_values[IGNITION_SOURCE_ID] = (DIGITAL_INPUT_1_SOURCE,)
    return accepted_values
