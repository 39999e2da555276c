"""Turns the errors of services and payloads into messages for admins."""

from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from pydantic_core import ErrorDetails

from firstfix.admin.staging import UploadExpiredError
from firstfix.auth.errors import DuplicateEmailError, InvalidCredentialsError, TooManyAttemptsError
from firstfix.commands.errors import DeviceNotLinkedError
from firstfix.devices.errors import DeviceInstalledError
from firstfix.errors import ApiError, NotFoundError
from firstfix.handovers.errors import FleetPlatformMissingError
from firstfix.identifiers import IMEI_LENGTH, MAX_SERIAL_LENGTH, MIN_SERIAL_LENGTH
from firstfix.media.errors import (
    FileTooLargeError,
    MediaStoreUnavailableError,
    UnsupportedFileTypeError,
)
from firstfix.media.limits import MAX_DOCUMENT_BYTES
from firstfix.orders.errors import (
    DuplicateExternalRefError,
    ForeignAssigneeError,
    InactiveAssigneeError,
    OrderCompletedError,
    SelfInstallNotAllowedError,
    VehicleFixedError,
)
from firstfix.vehicles.errors import DuplicatePlateError

NOT_FOUND_MESSAGE = "This page does not exist. Check the address, or use the search."
TOO_LARGE_MESSAGE = f"The file is too large. The limit is {MAX_DOCUMENT_BYTES // 1024**2} MB."

_MESSAGES_BY_ERROR_CLASS: dict[type[ApiError], str] = {
    DeviceInstalledError: "A fitted tracker belongs to the company of its vehicle.",
    DeviceNotLinkedError: "The tracker has been fitted under another order since.",
    DuplicateEmailError: "Another account already has this e-mail.",
    DuplicateExternalRefError: "Another order already has this reference.",
    DuplicatePlateError: "This company already has a vehicle with this plate.",
    FileTooLargeError: TOO_LARGE_MESSAGE,
    FleetPlatformMissingError: "Enter the company's fleet platform address first.",
    ForeignAssigneeError: "This self-installer belongs to another company.",
    InactiveAssigneeError: "This account is deactivated. Choose someone else.",
    InvalidCredentialsError: "Wrong e-mail or password. App accounts cannot sign in here.",
    MediaStoreUnavailableError: "The file storage did not answer. Wait a moment and try again.",
    NotFoundError: NOT_FOUND_MESSAGE,
    OrderCompletedError: "This order is finished or cancelled, so it can no longer be changed.",
    SelfInstallNotAllowedError: "Customers cannot fit this kit. Choose a technician.",
    TooManyAttemptsError: "Too many attempts. Try again in 15 minutes.",
    UnsupportedFileTypeError: "Choose a PDF or an image.",
    UploadExpiredError: "This preview has expired. Upload the file again.",
    VehicleFixedError: "Work on this vehicle's tracker has started. Create another order.",
}
_FIELD_NAMES_BY_ERROR_CLASS: dict[type[ApiError], str] = {
    DeviceInstalledError: "company_id",
    DuplicateEmailError: "email",
    DuplicateExternalRefError: "external_ref",
    DuplicatePlateError: "plate",
    FileTooLargeError: "file",
    ForeignAssigneeError: "assignee_id",
    InactiveAssigneeError: "assignee_id",
    SelfInstallNotAllowedError: "assignee_id",
    UnsupportedFileTypeError: "file",
    VehicleFixedError: "plate",
}
_MESSAGES_BY_VALIDATION_TYPE = {
    "imei_characters": "An IMEI has only digits.",
    "imei_length": f"An IMEI has {IMEI_LENGTH} digits.",
    "imei_check_digit": "The last digit does not match. Check the label and try again.",
    "serial_characters": "A serial number has only letters and digits.",
    "serial_length": f"A serial number has {MIN_SERIAL_LENGTH} to {MAX_SERIAL_LENGTH} characters.",
    "string_pattern_mismatch": "Enter an address such as name@example.com.",
    "string_too_long": "Use at most {max_length} characters.",
    "string_too_short": "Use at least {min_length} characters.",
}


def describe_error(error: ApiError) -> str:
    return _MESSAGES_BY_ERROR_CLASS.get(type(error)) or _format_sentence(error.message)


def describe_field_errors(error: ApiError | ValidationError) -> dict[str, str]:
    """Return messages by field name. An error that concerns no field gives none."""
    if isinstance(error, ValidationError):
        return {to_snake(str(item["loc"][0])): _describe_violation(item) for item in error.errors()}
    field_name = _FIELD_NAMES_BY_ERROR_CLASS.get(type(error))
    return {field_name: describe_error(error)} if field_name else {}


def _describe_violation(violation: ErrorDetails) -> str:
    if message := _MESSAGES_BY_VALIDATION_TYPE.get(violation["type"]):
        return message.format_map(violation.get("ctx", {}))
    return _format_sentence(violation["msg"].removeprefix("Value error, "))


def _format_sentence(text: str) -> str:
    return f"{text[0].upper()}{text[1:]}."
