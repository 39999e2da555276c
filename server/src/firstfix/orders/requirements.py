"""Validates the inputs of a step. The app applies the same rules, from `rule-cases.json`."""

import re

from firstfix.identifiers import parse_serial
from firstfix.templates.schemas import RequirementSchema

StepValue = str | bool | None

_DECIMAL_PATTERN = re.compile(r"[+-]?([0-9]+(\.[0-9]*)?|\.[0-9]+)")


def parse_number_input(text: str) -> float | None:
    """Accept a comma or a dot as the decimal separator, and spaces between digit groups."""
    decimal = "".join(text.split()).replace(",", ".")
    return float(decimal) if _DECIMAL_PATTERN.fullmatch(decimal) else None


def is_requirement_met(requirement: RequirementSchema, value: StepValue, has_photo: bool) -> bool:
    """An optional input may be empty, but a value that it holds must be valid."""
    if not _is_filled(requirement, value, has_photo):
        return not requirement.required
    if requirement.type == "serial":
        return _is_serial_valid(str(value))
    if requirement.type == "number":
        return _is_number_in_range(requirement, parse_number_input(str(value)))
    return True


def _is_filled(requirement: RequirementSchema, value: StepValue, has_photo: bool) -> bool:
    match requirement.type:
        case "photo":
            return has_photo
        case "check":
            return value is True
        case "choice":
            return value in requirement.options
        case "serial" | "number" | "note":
            return isinstance(value, str) and bool(value.strip())


def _is_serial_valid(text: str) -> bool:
    try:
        parse_serial(text)
    except ValueError:
        return False
    return True


def _is_number_in_range(requirement: RequirementSchema, number: float | None) -> bool:
    return (
        number is not None
        and (requirement.min is None or number >= requirement.min)
        and (requirement.max is None or number <= requirement.max)
    )
