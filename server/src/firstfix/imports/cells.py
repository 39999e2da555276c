"""Converts cells to text, and rejects the values that a spreadsheet has damaged."""

import re
import unicodedata
from collections.abc import Iterable
from datetime import date, time, timedelta

from firstfix.imports.errors import InvalidCellError, quote_value
from firstfix.schemas import MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH

# Spreadsheets replace any further digit of a number with a zero.
MAX_EXACT_DIGIT_COUNT = 15
TEXT_FORMAT_HINT = "Format the column as Text, and copy the values in again from their source."

_EMPTY_TEXTS = frozenset({"", "-", "\N{EN DASH}", "\N{EM DASH}", "n/a", "N/A", "NULL", '=""'})
_INVISIBLE_PATTERN = re.compile(r"[\0\u00ad\u200b\u202a-\u202e\ufeff]")
_UNREADABLE_PATTERN = re.compile(r"[\x01-\x08\x0e-\x1f\x7f-\x9f\ufffd]")
_ERROR_VALUE_PATTERN = re.compile(r"#(N/A|NV|[A-Z]+[!?]|DIV/0!|##+)")
_WRAPPED_PATTERN = re.compile(r"""="(.*)"|['\u2018\u2019](.*)""")
_SCIENTIFIC_PATTERN = re.compile(r"(\d)(?:[.,](\d+)E\+?|E\+)(\d{1,3})", re.IGNORECASE)
_FORMATTED_INTEGER_PATTERN = re.compile(r"(\+?(?:\d+|\d{1,3}(?:,\d{3})+))(?:[.,]00?)?")


class UncalculatedFormula:
    """A formula cell of a workbook that was saved without its results."""


Cell = str | float | date | time | timedelta | UncalculatedFormula


def has_value(cells: Iterable[Cell]) -> bool:
    return any(map(str.strip, map(str, cells)))


def clean_cell(cell: Cell) -> Cell | None:
    """Return None for an empty cell."""
    if isinstance(cell, UncalculatedFormula):
        raise InvalidCellError(
            "This formula has no saved result. Open the file in Excel and save it again."
        )
    if not isinstance(cell, str):
        return cell
    if not (cell.isascii() and cell.isprintable()):
        if _UNREADABLE_PATTERN.search(cell):
            raise InvalidCellError("This cell has an unreadable character. Type it again.")
        text = unicodedata.normalize("NFC", _INVISIBLE_PATTERN.sub("", cell))
        cell = "\n".join(text.replace("\N{NO-BREAK SPACE}", " ").splitlines())
    text = cell.strip()
    if text.startswith("#") and _ERROR_VALUE_PATTERN.fullmatch(text):
        raise InvalidCellError(f"This cell shows the spreadsheet error {text}. Enter its value.")
    return None if text in _EMPTY_TEXTS else text


def parse_text(cell: Cell) -> str:
    return _check_length(" ".join(_convert_to_text(cell).split()), MAX_SHORT_TEXT_LENGTH)


def parse_long_text(cell: Cell, max_length: int = MAX_LONG_TEXT_LENGTH) -> str:
    return _check_length(_convert_to_text(cell), max_length)


def parse_literal(cell: Cell) -> str:
    """Remove the `="…"` or the apostrophe that keeps a spreadsheet from converting a value."""
    if isinstance(cell, float) and not cell.is_integer():
        raise InvalidCellError(
            f"The spreadsheet has turned this into the number {cell}. {TEXT_FORMAT_HINT}"
        )
    text = parse_text(cell)
    match = _WRAPPED_PATTERN.fullmatch(text)
    return (match[1] or match[2] or "").strip() if match else text


def parse_identifier(cell: Cell) -> str:
    """Also remove number formatting, provided that every digit is still there."""
    if isinstance(cell, str) and cell.isalnum():
        return _check_length(cell, MAX_SHORT_TEXT_LENGTH)
    text = parse_literal(cell)
    if match := _SCIENTIFIC_PATTERN.fullmatch(text):
        digits = match[1] + (match[2] or "")
        if len(digits) != int(match[3]) + 1 or len(digits) > MAX_EXACT_DIGIT_COUNT:
            raise InvalidCellError(
                f"The spreadsheet has shortened this to {text}, so digits are lost."
                f" {TEXT_FORMAT_HINT}"
            )
        return digits
    match = _FORMATTED_INTEGER_PATTERN.fullmatch(text)
    return match[1].replace(",", "") if match else text


def _convert_to_text(cell: Cell) -> str:
    if isinstance(cell, str):
        return cell
    if isinstance(cell, bool):
        return str(cell).upper()
    if not isinstance(cell, int | float):
        raise InvalidCellError(
            f"The spreadsheet has turned this into the date or time {quote_value(cell)}."
            f" {TEXT_FORMAT_HINT}"
        )
    if abs(cell) >= 10**MAX_EXACT_DIGIT_COUNT:
        raise InvalidCellError(
            f"This is stored as a number, which keeps only {MAX_EXACT_DIGIT_COUNT} digits."
            f" {TEXT_FORMAT_HINT}"
        )
    return f"{cell:.{MAX_EXACT_DIGIT_COUNT}g}"


def _check_length(text: str, max_length: int) -> str:
    if len(text) > max_length:
        raise InvalidCellError(f"This has {len(text):,} characters. Use at most {max_length:,}.")
    return text
