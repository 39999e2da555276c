"""The address of a server that trackers report to."""

import re
from typing import Annotated

from pydantic import AfterValidator

MAX_HOST_LENGTH = 55
MAX_PORT = 65_535

# Tracker commands have no escaping, so ";" or ":" in a host would set a second parameter.
_ADDRESS_PATTERN = re.compile(rf"([A-Za-z0-9.-]{{1,{MAX_HOST_LENGTH}}}):([1-9][0-9]{{0,4}})")


def split_address(address: str) -> tuple[str, int]:
    match = _ADDRESS_PATTERN.fullmatch(address)
    if match is None or int(match[2]) > MAX_PORT:
        raise ValueError(
            f"address must be HOST:PORT, with a host name or IPv4 address of at most"
            f" {MAX_HOST_LENGTH} characters and a port from 1 to {MAX_PORT}"
        )
    return match[1], int(match[2])


def _check_address(address: str) -> str:
    split_address(address)
    return address


ServerAddress = Annotated[str, AfterValidator(_check_address)]
