"""Typed errors. Services raise them, and `error_handlers` turns them into responses."""

from collections import defaultdict
from collections.abc import Sequence
from http import HTTPStatus
from typing import Any, ClassVar

from pydantic_core import ErrorDetails

from firstfix.schemas import Schema

NOT_MIGRATED_MESSAGE = "the database is not migrated; run `firstfix migrate-database`"


class ErrorSchema(Schema):
    code: str
    message: str


class ApiError(Exception):
    """A subclass sets `status_code` and `code`. Clients branch on `code`, never on `message`."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str) -> None:
        super().__init__(message)
        self.message = message

    def get_headers(self) -> dict[str, str]:
        return {}


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"

    def get_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "forbidden"


class NotFoundError(ApiError):
    """Also raised for a record that the caller may not see, so its existence is not disclosed."""

    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"


class InvalidRequestError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_request"


class DatabaseUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "database_unavailable"


class InternalError(ApiError):
    status_code = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"

    def get_headers(self) -> dict[str, str]:
        # uvicorn closes the connection after an exception, so a client must not reuse it.
        return {"Connection": "close"}


def describe_errors(
    *error_classes: type[ApiError], model: object = ErrorSchema
) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses` argument, so that its errors appear in OpenAPI."""
    codes_by_status: dict[int, list[str]] = defaultdict(list)
    for error_class in error_classes:
        codes_by_status[int(error_class.status_code)].append(f"`{error_class.code}`")
    return {
        status_code: {"model": model, "description": ", ".join(codes)}
        for status_code, codes in codes_by_status.items()
    }


def format_validation_errors(errors: Sequence[ErrorDetails]) -> str:
    """Name the first invalid fields without their values, which can be passwords."""
    return "; ".join(f"{'.'.join(map(str, error['loc']))}: {error['msg']}" for error in errors[:5])
