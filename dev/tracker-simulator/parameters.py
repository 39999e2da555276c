"""A tracker's parameters as it leaves the factory, and their effect on its records."""

from codec import IoId

Parameters = dict[str, str]

IGNITION_SOURCE_ID = "101"
DIGITAL_INPUT_1_MASK = 1
HIGH_PRIORITY = 2
ON_CHANGE_TRIGGER = "5"
MONITORING_TRIGGER = "3"

# Each element's priority parameter. The next id is its trigger, and id + 4 is "event only".
ENABLED_PRIORITY_IDS = {
    IoId.IGNITION: 50000,
    IoId.SIGNAL_LEVEL: 50030,
    IoId.SLEEP_MODE: 50040,
    IoId.GNSS_STATUS: 50050,
    IoId.HDOP: 50070,
    IoId.SUPPLY_VOLTAGE: 50080,
    IoId.BATTERY_VOLTAGE: 50120,
}
PRIORITY_IDS = ENABLED_PRIORITY_IDS | {
    IoId.DOOR: 50270,
    IoId.TEMPERATURE_1: 50310,
    IoId.TEMPERATURE_2: 50320,
    IoId.DRIVER_KEY: 50390,
    IoId.FUEL_LEVEL_1: 50410,
    IoId.FUEL_LEVEL_2: 50420,
}

_GENERAL_PARAMETERS = {
    IGNITION_SOURCE_ID: "4",
    "102": "2",
    "2001": "internet",
    "10000": "3600",
    "10005": "120",
    "10050": "300",
    "10055": "120",
    "10100": "3600",
    "10105": "0",
    "10150": "300",
    "10155": "0",
    "10200": "3600",
    "10205": "120",
    "10250": "300",
    "10255": "0",
    "11100": "0",
    "11104": "90",
}


def build_factory_parameters() -> Parameters:
    parameters = dict(_GENERAL_PARAMETERS)
    for io_id, priority_id in PRIORITY_IDS.items():
        parameters[str(priority_id)] = "1" if io_id in ENABLED_PRIORITY_IDS else "0"
        parameters[str(priority_id + 1)] = MONITORING_TRIGGER
        parameters[str(priority_id + 4)] = "0"
    return parameters


def is_element_enabled(parameters: Parameters, io_id: IoId) -> bool:
    return parameters[str(PRIORITY_IDS[io_id])] != "0"


def is_change_sent_at_once(parameters: Parameters, io_id: IoId) -> bool:
    priority_id = PRIORITY_IDS[io_id]
    has_high_priority = int(parameters[str(priority_id)]) >= HIGH_PRIORITY
    return has_high_priority and parameters[str(priority_id + 1)] == ON_CHANGE_TRIGGER


def is_ignition_wired(parameters: Parameters) -> bool:
    return bool(int(parameters[IGNITION_SOURCE_ID]) & DIGITAL_INPUT_1_MASK)
