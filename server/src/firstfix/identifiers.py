"""IMEIs, serials, plates and VINs. The app applies the same rules, from `rule-cases.json`."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError
from stdnum import luhn

from firstfix.schemas import ShortText

IMEI_LENGTH = 15
MIN_SERIAL_LENGTH = 4
MAX_SERIAL_LENGTH = 30
MAX_PLATE_LENGTH = 20

_SEPARATOR_PATTERN = re.compile(r"[\s\ufeff./\-\u2010-\u2015\u2212]")
_DIGITS_PATTERN = re.compile(r"[0-9]*")
_SERIAL_PATTERN = re.compile(r"[A-Z0-9]*")
_ICCID_PATTERN = re.compile(r"[0-9]{18,22}")


def normalize_identifier(text: str) -> str:
    """Return the form in which identifiers are compared: upper case, without separators."""
    if text.isascii() and text.isalnum():
        return text.upper()
    return _SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKC", text).upper())


def parse_imei(text: str) -> str:
    imei = normalize_identifier(text)
    if not _DIGITS_PATTERN.fullmatch(imei):
        raise PydanticCustomError("imei_characters", "imei must contain only digits")
    if len(imei) != IMEI_LENGTH:
        raise PydanticCustomError("imei_length", f"imei has {len(imei)} digits, not {IMEI_LENGTH}")
    if not luhn.is_valid(imei):
        raise PydanticCustomError("imei_check_digit", f"imei {imei} has an invalid check digit")
    return imei


def parse_serial(text: str) -> str:
    serial = normalize_identifier(text)
    if not _SERIAL_PATTERN.fullmatch(serial):
        raise PydanticCustomError("serial_characters", "serial must be alphanumeric")
    if not MIN_SERIAL_LENGTH <= len(serial) <= MAX_SERIAL_LENGTH:
        raise PydanticCustomError(
            "serial_length",
            f"serial has {len(serial)} characters, not {MIN_SERIAL_LENGTH} to {MAX_SERIAL_LENGTH}",
        )
    return serial


def parse_plate(text: str) -> str:
    """Return the plate as it is displayed: as typed, in upper case."""
    plate = text.strip().upper()
    if not normalize_identifier(plate) or len(plate) > MAX_PLATE_LENGTH:
        raise ValueError(f"plate must have 1 to {MAX_PLATE_LENGTH} characters")
    return plate


def parse_iccid(text: str) -> str:
    # Some operators print the ICCID without its check digit, so the digit is not verified.
    iccid = normalize_identifier(text)
    if not _ICCID_PATTERN.fullmatch(iccid):
        raise ValueError("iccid must have 18 to 22 digits")
    return iccid


def parse_phone_number(text: str) -> str:
    # "(0)" after a country code is a national prefix that must not be dialled.
    phone_number = re.sub(r"^(\+\d+)\(0\)|[()]", r"\1", normalize_identifier(text))
    if not re.fullmatch(r"\+?[0-9]{5,15}", phone_number):
        raise ValueError("phone number must have 5 to 15 digits after an optional +")
    return phone_number


Iccid = Annotated[ShortText, AfterValidator(parse_iccid)]
PhoneNumber = Annotated[ShortText, AfterValidator(parse_phone_number)]
Imei = Annotated[ShortText, AfterValidator(parse_imei)]
Serial = Annotated[ShortText, AfterValidator(parse_serial)]
Plate = Annotated[ShortText, AfterValidator(parse_plate)]
Vin = Annotated[ShortText, AfterValidator(normalize_identifier)]
