"""Parses dates strictly. General parsers complete a partial date and guess the field order."""

import re
from collections.abc import Iterable, Sequence
from datetime import date, datetime, time
from enum import Enum, auto
from zoneinfo import ZoneInfo

from firstfix.imports.cells import Cell, parse_literal
from firstfix.imports.errors import InvalidCellError, quote_value
from firstfix.imports.names import normalize_name
from firstfix.local_times import describe_skipped_time, format_local_time

_YEARS = range(2000, 2100)
# English and French, like the app.
_MONTH_NAMES = (
    *(("january", "janvier"), ("february", "fevrier"), ("march", "mars"), ("april", "avril")),
    *(("may", "mai"), ("june", "juin"), ("july", "juillet"), ("august", "aout")),
    *(("september", "septembre"), ("october", "octobre"), ("november", "novembre")),
    ("december", "decembre"),
)
_WEEKDAY_PATTERN = re.compile(
    r"^(mon|tue|wed|thu|fri|sat|sun|lun|mardi|mer|jeu|ven|sam|dim)[a-z]*\W+"
)
_ORDINAL_PATTERN = re.compile(r"(?<=\d)(st|nd|rd|th|er)\b( of)?")
_TIME_SEPARATOR_PATTERN = re.compile(r"(?:,? (?:at |à |- )?|(?<=\d)t)(?=\d\d?(?::|h| ?[ap]\.?m))")
_TIME_PATTERN = re.compile(
    r"(?P<hour>\d\d?)(?=[:h]| ?[ap])[:h]?(?P<minute>\d\d)?(?::(?P<second>\d\d)(?:\.\d+)?)?"
    r" ?(?:(?P<period>[ap])\.?m\.?)? ?(?P<utc>z|utc|gmt)?(?P<offset>[+-]\d\d(?::?\d\d)?)?"
)
# After seconds, or in ISO 8601's form with a T, the same characters are a UTC offset.
_TIME_RANGE_PATTERN = re.compile(
    r"(?<!\S)\d\d?(?:[:h](?:\d\d)? ?(?:[ap]\.?m\.?)?| ?[ap]\.?m\.?) ?[-\u2013] ?\d.*"
)
_YEAR_LAST_PATTERN = re.compile(r"(?<!\d)(\d\d?)([./-]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?!\d)")
# Its epoch is 1900 or 1904, depending on the workbook that it came from.
_SERIAL_DATE_PATTERN = re.compile(r"\d{5}([.,]\d+)?")
_UNAMBIGUOUS_PATTERNS = (
    re.compile(r"(?P<year>\d{4})[./-](?P<month>\d\d?)[./-](?P<day>\d\d?)"),
    re.compile(r"(?P<year>\d{4})(?P<month>\d\d)(?P<day>\d\d)"),
    re.compile(r"(?P<day>\d\d?)\W*(?P<month>[^\W\d]{3,})\W*(?P<year>\d{4}|\d\d)"),
    re.compile(r"(?P<month>[^\W\d]{3,})\W*(?P<day>\d\d?)\W+(?P<year>\d{4})"),
)


class DateOrder(Enum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


def infer_date_order(cells: Iterable[Cell]) -> DateOrder | None:
    """Return None if no date of the column has a day above 12, or if the dates disagree."""
    matches = (_YEAR_LAST_PATTERN.search(cell) for cell in cells if isinstance(cell, str))
    date_orders = {_get_evident_order(match) for match in matches if match} - {None}
    return date_orders.pop() if len(date_orders) == 1 else None


def has_partly_converted_dates(cells: Sequence[Cell]) -> bool:
    """A spreadsheet that expects the other field order converts only the days up to 12."""
    days = [cell.day for cell in cells if isinstance(cell, date) and cell.day != cell.month]
    return bool(days) and max(days) <= len(_MONTH_NAMES) and infer_date_order(cells) is not None


def parse_date_time(cell: Cell, date_order: DateOrder | None = None) -> datetime:
    """The result is naive unless the cell has a UTC offset. A date alone means midnight."""
    if isinstance(cell, datetime):
        value = cell
    elif isinstance(cell, date):
        value = datetime.combine(cell, time())
    else:
        text = parse_literal(cell) if isinstance(cell, str) else str(cell)
        if _SERIAL_DATE_PATTERN.fullmatch(text):
            raise InvalidCellError(
                f"{quote_value(text)} is not a date, but a number. Format the column as Date."
            )
        try:
            value = _parse_date_time_text(text.lower(), date_order)
        except ValueError as error:
            raise InvalidCellError(
                f"{quote_value(text)} is not a date. Write it like 2027-03-24 09:30."
            ) from error
    if value.year not in _YEARS:
        raise InvalidCellError(f"The year {value.year} is outside {_YEARS[0]} to {_YEARS[-1]}.")
    return value


def parse_time(cell: Cell) -> time:
    try:
        text = parse_literal(str(cell)).lower()
        _check_time_range(text)
        return _parse_time_text(text)
    except ValueError as error:
        message = f"{quote_value(cell)} is not a time of day. Write it like 09:30."
        raise InvalidCellError(message) from error


def localize_time(value: datetime, time_zone: ZoneInfo) -> datetime:
    if value.tzinfo:
        return value.astimezone(time_zone)
    if message := describe_skipped_time(value, time_zone):
        raise InvalidCellError(message)
    first, second = (value.replace(tzinfo=time_zone, fold=fold) for fold in (0, 1))
    if first.timestamp() < second.timestamp():
        raise InvalidCellError(
            f"{format_local_time(value)} happens twice in {time_zone}, because the clocks go back."
            f" Choose another time, or write {first.isoformat(timespec='minutes')} for the first."
        )
    return first


def _check_time_range(text: str) -> None:
    if match := _TIME_RANGE_PATTERN.search(text):
        raise InvalidCellError(
            f"{quote_value(match[0])} looks like a time window. Keep only its start,"
            " and put the window in the instructions."
        )


def _parse_date_time_text(text: str, date_order: DateOrder | None) -> datetime:
    _check_time_range(text)
    text = _ORDINAL_PATTERN.sub("", _WEEKDAY_PATTERN.sub("", text))
    date_text, *time_texts = _TIME_SEPARATOR_PATTERN.split(text, maxsplit=1)
    time_of_day = _parse_time_text(time_texts[0]) if time_texts else time()
    return datetime.combine(_parse_date_text(date_text, date_order), time_of_day)


def _parse_date_text(text: str, date_order: DateOrder | None) -> date:
    if match := _YEAR_LAST_PATTERN.fullmatch(text):
        return _parse_year_last_date(match, date_order)
    for pattern in _UNAMBIGUOUS_PATTERNS:
        if match := pattern.fullmatch(text):
            return date(_parse_year(match["year"]), _parse_month(match["month"]), int(match["day"]))
    raise ValueError(f"text {text!r} matches no date pattern")


def _parse_year_last_date(match: re.Match[str], column_order: DateOrder | None) -> date:
    first, second, year = int(match[1]), int(match[3]), _parse_year(match[4])
    date_order = _get_evident_order(match) or column_order
    if date_order == DateOrder.MONTH_FIRST:
        return date(year, first, second)
    day_first_date = date(year, second, first)
    # The countries that write dates with dots put the day before the month.
    if date_order or first == second or match[2] == ".":
        return day_first_date
    raise InvalidCellError(
        f"{quote_value(match[0])} could be {first} {day_first_date:%B} or"
        f" {second} {date(year, first, second):%B}. Write the year first, like {day_first_date}"
        f" for {first} {day_first_date:%B}."
    )


def _get_evident_order(match: re.Match[str]) -> DateOrder | None:
    if int(match[1]) > len(_MONTH_NAMES):
        return DateOrder.DAY_FIRST
    return DateOrder.MONTH_FIRST if int(match[3]) > len(_MONTH_NAMES) else None


def _parse_year(text: str) -> int:
    return int(text) + (_YEARS.start if len(text) == 2 else 0)


def _parse_month(text: str) -> int:
    if text.isdigit():
        return int(text)
    prefix = normalize_name(text)
    months = [
        month
        for month, names in enumerate(_MONTH_NAMES, start=1)
        if any(name.startswith(prefix) for name in names)
    ]
    if len(months) != 1:
        raise ValueError(f"text {text!r} matches {len(months)} month names")
    return months[0]


def _parse_time_text(text: str) -> time:
    match = _TIME_PATTERN.fullmatch(text)
    if match is None or (match["period"] and int(match["hour"]) > 12):
        raise ValueError(f"text {text!r} is not a time of day")
    hour = int(match["hour"])
    if match["period"]:
        hour = hour % 12 + (12 if match["period"] == "p" else 0)
    minute, second = match["minute"] or "00", match["second"] or "00"
    offset = match["offset"] or ("Z" if match["utc"] else "")
    return time.fromisoformat(f"{hour:02}:{minute}:{second}{offset}")
