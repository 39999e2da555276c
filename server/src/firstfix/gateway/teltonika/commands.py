"""The text of commands and of their responses.

A response has no request id, and accessories send unsolicited text, so each command recognises
its response by the wording.
"""

import re
from collections.abc import Iterable, Mapping
from dataclasses import dataclass

# The limit for an SMS. None is documented for TCP.
MAX_COMMAND_LENGTH = 160
# With 5 digits for each id and value, this keeps a command and its response within the limit.
MAX_BATCH_SIZE = 12

_VALUE_PATTERN = re.compile(r"[A-Za-z0-9._-]+")
_REJECTION_PATTERN = re.compile(r"unknown command|^Param ID: ?\d+ doesn't exist", re.IGNORECASE)
# Printable ASCII without ";", which separates the values.
_READ_VALUE_EXPRESSION = r" ?([ -:<-~]{0,64})"


@dataclass(frozen=True)
class TextCommand:
    text: str
    response_pattern: re.Pattern[str]

    def parse_response(self, response: str) -> tuple[str, ...] | None:
        """Return the response's values, or None if it is not a response to this command."""
        match = self.response_pattern.search(response.strip())
        return match.groups("") if match else None


GET_RECORD_TEXT = "getrecord"
GET_VERSION = TextCommand(
    "getver",
    re.compile(r"^(?:App )?Ver: ?(\d{1,4}\.\d{1,4}\.\d{1,4})(?:(?:_|[._ ]Rev[.:])(\d{1,4}))?"),
)
# The wording of this response is not documented.
CALIBRATE_ACCELEROMETER = TextCommand("auto_calibrate:set", re.compile("calibrat", re.IGNORECASE))


def build_set_parameters(values_by_id: Mapping[int, str]) -> TextCommand:
    """The response's one value is its `id:value` pairs, which can be empty."""
    for parameter_id, value in values_by_id.items():
        if not _VALUE_PATTERN.fullmatch(value):
            raise ValueError(f"value {value!r} of parameter {parameter_id} cannot be encoded")
    pairs = ";".join(f"{parameter_id}:{value}" for parameter_id, value in values_by_id.items())
    text = f"setparam {pairs}"
    if len(text) > MAX_COMMAND_LENGTH:
        raise ValueError(f"length {len(text)} exceeds MAX_COMMAND_LENGTH {MAX_COMMAND_LENGTH}")
    return TextCommand(text, re.compile(r"^(?:New value ?(.*)|Param ID|$)"))


def split_into_batches(parameter_ids: Iterable[int]) -> list[list[int]]:
    ids = list(parameter_ids)
    return [ids[index : index + MAX_BATCH_SIZE] for index in range(0, len(ids), MAX_BATCH_SIZE)]


def build_get_parameters(parameter_ids: Iterable[int]) -> TextCommand:
    """The response's values are in the order of `parameter_ids`."""
    first_id, *other_ids = map(str, parameter_ids)
    labels = [rf"^Param ID: ?{first_id} Value:", *(f"; ?{other_id}:" for other_id in other_ids)]
    pattern = "".join(label + _READ_VALUE_EXPRESSION for label in labels) + ";?$"
    return TextCommand("getparam " + ";".join([first_id, *other_ids]), re.compile(pattern))


def is_rejection(response: str) -> bool:
    return _REJECTION_PATTERN.search(response) is not None


def format_firmware(version: str, revision: str) -> str:
    """Format the values of a GET_VERSION response as the vendor's release notes do."""
    return f"{version}.Rev.{revision}" if int(revision or 0) else version
