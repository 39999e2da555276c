from http import HTTPStatus

import structlog
from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.applications import Starlette
from starlette.exceptions import HTTPException

from firstfix.admin.error_messages import NOT_FOUND_MESSAGE, TOO_LARGE_MESSAGE, describe_error
from firstfix.admin.pages import render_page
from firstfix.errors import ApiError

DATABASE_ERRORS = (OperationalError, PoolTimeoutError)
DATABASE_ERROR_MESSAGE = "The database did not answer. Wait a moment and try again."

_INVALID_REQUEST_MESSAGE = "A value in the form or the address is not valid. Go back and check it."
_MESSAGES_BY_STATUS_CODE: dict[int, str] = {
    HTTPStatus.FORBIDDEN: "That is not allowed. Go back, reload the page and try again.",
    HTTPStatus.NOT_FOUND: NOT_FOUND_MESSAGE,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: TOO_LARGE_MESSAGE,
    HTTPStatus.INTERNAL_SERVER_ERROR: "The server ran into an error. Its log has the details.",
    HTTPStatus.SERVICE_UNAVAILABLE: DATABASE_ERROR_MESSAGE,
}

logger = structlog.get_logger()


def register_error_pages(app: Starlette) -> None:
    request_errors = (ApiError, HTTPException, RequestValidationError, ValidationError)
    # Starlette raises an error again after the handler for Exception, so that it is logged.
    for error_class in (*request_errors, *DATABASE_ERRORS, Exception):
        app.add_exception_handler(error_class, _render_error_page)


async def render_status_page(request: Request, status_code: int, message: str = "") -> Response:
    message = message or _MESSAGES_BY_STATUS_CODE.get(status_code, _INVALID_REQUEST_MESSAGE)
    return await render_page(request, "error.html", status_code=status_code, message=message)


async def _render_error_page(request: Request, error: Exception) -> Response:
    if isinstance(error, ApiError):
        return await render_status_page(request, error.status_code, describe_error(error))
    if isinstance(error, HTTPException):
        return await render_status_page(request, error.status_code)
    if isinstance(error, RequestValidationError | ValidationError):
        return await render_status_page(request, HTTPStatus.BAD_REQUEST)
    if isinstance(error, DATABASE_ERRORS):
        logger.error("database_unavailable", path=request.url.path, error=str(error))
        return await render_status_page(request, HTTPStatus.SERVICE_UNAVAILABLE)
    return await render_status_page(request, HTTPStatus.INTERNAL_SERVER_ERROR)
