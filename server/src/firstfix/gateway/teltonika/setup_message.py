"""The SMS that points a tracker with factory settings at the gateway."""

from firstfix.gateway.teltonika.commands import build_set_parameters
from firstfix.gateway.teltonika.parameters import APN_ID, encode_server_address

OPEN_LINK_TIMEOUT_ID = 1000
TRANSPORT_ID = 2006
TCP_TRANSPORT = "0"
# Commands can arrive only while the tracker keeps its connection open between records.
MAX_OPEN_LINK_TIMEOUT_SECONDS = "259200"
EMPTY_CREDENTIALS = "  "


def build_setup_message(gateway_address: str, apn: str | None) -> str:
    values_by_id = {
        **({APN_ID: apn} if apn else {}),
        **encode_server_address(gateway_address),
        TRANSPORT_ID: TCP_TRANSPORT,
        OPEN_LINK_TIMEOUT_ID: MAX_OPEN_LINK_TIMEOUT_SECONDS,
    }
    return EMPTY_CREDENTIALS + build_set_parameters(values_by_id).text
