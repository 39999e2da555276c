import re
from dataclasses import dataclass
from uuid import UUID

from firstfix.errors import InvalidRequestError

_CURSOR_PATTERN = re.compile(
    r"([0-9a-f]{32})\.([0-9]{1,18})\.([0-9]{1,18})\.([0-9]{1,18})(?:\.([0-9a-f]{32}))?"
)


@dataclass(frozen=True)
class Cursor:
    epoch: UUID
    # The change numbers up to which each stream has been delivered.
    order_position: int = 0
    reference_position: int = 0
    # Carried from page to page, so that a long pull counts its rows only once.
    remaining_count: int = 0
    # During a first sync, the companies, vehicles and devices from this id on are still due.
    next_snapshot_id: UUID | None = None


def encode_cursor(cursor: Cursor) -> str:
    text = (
        f"{cursor.epoch.hex}.{cursor.order_position}.{cursor.reference_position}"
        f".{cursor.remaining_count}"
    )
    return f"{text}.{cursor.next_snapshot_id.hex}" if cursor.next_snapshot_id else text


def decode_cursor(text: str) -> Cursor:
    match = _CURSOR_PATTERN.fullmatch(text)
    if match is None:
        raise InvalidRequestError(f"since {text!r} is not a cursor")
    next_snapshot_id = UUID(match[5]) if match[5] else None
    return Cursor(UUID(match[1]), int(match[2]), int(match[3]), int(match[4]), next_snapshot_id)


def is_cursor_valid(cursor: Cursor, epoch: UUID, last_number: int) -> bool:
    """Tell whether this database can have issued `cursor`. After a restore, it may not have."""
    position = max(cursor.order_position, cursor.reference_position)
    return cursor.epoch == epoch and position <= last_number
