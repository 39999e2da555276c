"""The mapping between the app's parameters and the FMB platform's parameter ids."""

from collections.abc import Mapping

from firstfix.addresses import split_address
from firstfix.commands.parameters import DeviceParametersSchema, ParameterPayload

APN_ID = 2001
SERVER_HOST_ID = 2004
SERVER_PORT_ID = 2005
HOME_MOVING_RECORD_PERIOD_ID = 10050
OVERSPEED_PRIORITY_ID = 11100
OVERSPEED_THRESHOLD_ID = 11104
# One id for each mode: stopped and moving, on the home, a roaming and an unknown network.
RECORD_PERIOD_IDS = (10000, HOME_MOVING_RECORD_PERIOD_ID, 10100, 10150, 10200, 10250)
SEND_PERIOD_IDS = (10005, 10055, 10105, 10155, 10205, 10255)
DISPLAYED_PARAMETER_IDS = (HOME_MOVING_RECORD_PERIOD_ID, OVERSPEED_THRESHOLD_ID, APN_ID)

LOW_PRIORITY = "1"


def encode_parameter(payload: ParameterPayload) -> dict[int, str]:
    value = str(payload.value)
    match payload.parameter:
        case "reportingIntervalSeconds":
            return dict.fromkeys(sorted(RECORD_PERIOD_IDS + SEND_PERIOD_IDS), value)
        case "overspeedThresholdKmh":
            # The factory priority, 0, disables the overspeed event.
            return {OVERSPEED_PRIORITY_ID: LOW_PRIORITY, OVERSPEED_THRESHOLD_ID: value}
        case "apn":
            return {APN_ID: value}


def encode_server_address(address: str) -> dict[int, str]:
    host, port = split_address(address)
    return {SERVER_HOST_ID: host, SERVER_PORT_ID: str(port)}


def decode_parameters(values_by_id: Mapping[int, str]) -> DeviceParametersSchema:
    return DeviceParametersSchema(
        reporting_interval_seconds=_parse_integer(values_by_id.get(HOME_MOVING_RECORD_PERIOD_ID)),
        overspeed_threshold_kmh=_parse_integer(values_by_id.get(OVERSPEED_THRESHOLD_ID)),
        apn=values_by_id.get(APN_ID),
    )


def _parse_integer(text: str | None) -> int | None:
    return int(text) if text and text.isdecimal() else None
