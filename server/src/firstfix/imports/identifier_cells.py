"""Applies the rules of `firstfix.identifiers` to cells, with messages for admins."""

from collections.abc import Callable

from firstfix import identifiers
from firstfix.identifiers import IMEI_LENGTH, MAX_PLATE_LENGTH, MAX_SERIAL_LENGTH, MIN_SERIAL_LENGTH
from firstfix.imports.cells import TEXT_FORMAT_HINT, Cell, parse_identifier
from firstfix.imports.errors import InvalidCellError, quote_value

# One in ten IMEIs that were expanded from scientific notation has a valid check digit.
_ROUNDED_IMEI_SUFFIX = "0" * 8
_SERIAL_RULE = f"A serial number has {MIN_SERIAL_LENGTH} to {MAX_SERIAL_LENGTH} letters and digits."
_ICCID_RULE = "An ICCID has 18 to 22 digits."
_PHONE_RULE = "A phone number has 5 to 15 digits, and can start with +."
_PLATE_RULE = f"A plate has 1 to {MAX_PLATE_LENGTH} characters."


def parse_imei(cell: Cell) -> str:
    text = parse_identifier(cell)
    if text.endswith(_ROUNDED_IMEI_SUFFIX):
        raise InvalidCellError(describe_rounded_number(text))
    try:
        return identifiers.parse_imei(text)
    except ValueError as error:
        raise InvalidCellError(f"{quote_value(text)} {_describe_invalid_imei(text)}") from error


def parse_serial(cell: Cell) -> str:
    return _apply_parser(identifiers.parse_serial, parse_identifier(cell), _SERIAL_RULE)


def parse_iccid(cell: Cell) -> str:
    # A modem pads an ICCID of 19 digits with an F.
    text = parse_identifier(cell).removesuffix("F")
    return _apply_parser(identifiers.parse_iccid, text, _ICCID_RULE)


def parse_phone_text(cell: Cell) -> str:
    if isinstance(cell, int | float):
        raise InvalidCellError(
            f"This is stored as a number, which drops a leading + or 0. {TEXT_FORMAT_HINT}"
        )
    return parse_identifier(cell)


def parse_sim_phone(cell: Cell) -> str:
    return _apply_parser(identifiers.parse_phone_number, parse_phone_text(cell), _PHONE_RULE)


def parse_plate(cell: Cell) -> str:
    return _apply_parser(identifiers.parse_plate, parse_identifier(cell), _PLATE_RULE)


def parse_vin(cell: Cell) -> str:
    return identifiers.normalize_identifier(parse_identifier(cell))


def describe_rounded_number(digits: str) -> str:
    return f"A spreadsheet has rounded this to {digits}, so digits are lost. {TEXT_FORMAT_HINT}"


def _apply_parser(parse: Callable[[str], str], text: str, rule: str) -> str:
    try:
        return parse(text)
    except ValueError as error:
        raise InvalidCellError(f"{quote_value(text)} is not valid. {rule}") from error


def _describe_invalid_imei(text: str) -> str:
    digits = identifiers.normalize_identifier(text)
    if not (digits.isascii() and digits.isdigit()):
        return f"is not an IMEI. An IMEI has {IMEI_LENGTH} digits and no letters."
    if len(digits) == IMEI_LENGTH:
        return "has a typing mistake: its last digit does not match the others. Check the label."
    cause = f"has {len(digits)} digits, but an IMEI has {IMEI_LENGTH}."
    if len(digits) == IMEI_LENGTH - 1:
        return f"{cause} A leading 0 or the last digit may be missing. Check the label."
    return cause
