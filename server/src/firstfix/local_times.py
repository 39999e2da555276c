"""Times without a UTC offset, as admins enter them."""

from datetime import datetime
from zoneinfo import ZoneInfo


def describe_skipped_time(local_time: datetime, time_zone: ZoneInfo) -> str | None:
    """Return a message for admins if a clock change skips the naive `local_time`."""
    first, second = (local_time.replace(tzinfo=time_zone, fold=fold) for fold in (0, 1))
    if first.timestamp() <= second.timestamp():
        return None
    return (
        f"{format_local_time(local_time)} does not exist in {time_zone},"
        " because the clocks go forward. Choose another time."
    )


def format_local_time(local_time: datetime) -> str:
    return f"{local_time:%H:%M} on {local_time.day} {local_time:%B %Y}"
