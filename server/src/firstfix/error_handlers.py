"""The one place where an exception becomes an HTTP response."""

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from firstfix.errors import (
    ApiError,
    DatabaseUnavailableError,
    InternalError,
    InvalidRequestError,
    format_validation_errors,
)
from firstfix.json_limits import NESTING_MESSAGE

logger = structlog.get_logger()


async def _handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    body = {"code": error.code, "message": error.message}
    return JSONResponse(body, error.status_code, error.get_headers())


async def _handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    message = format_validation_errors(error.errors())
    return await _handle_api_error(request, InvalidRequestError(message))


async def _handle_database_error(request: Request, error: Exception) -> JSONResponse:
    logger.error("database_unavailable", path=request.url.path, error=str(error))
    message = "the database did not complete the request; retry later"
    return await _handle_api_error(request, DatabaseUnavailableError(message))


async def _handle_framework_error(request: Request, error: HTTPException) -> JSONResponse:
    # FastAPI turns whatever is raised while it reads a body into a 400 without a reason.
    if isinstance(error.__cause__, ApiError):
        return await _handle_api_error(request, error.__cause__)
    if isinstance(error.__cause__, RecursionError):
        return await _handle_api_error(request, InvalidRequestError(NESTING_MESSAGE))
    body = {"code": "http_error", "message": error.detail}
    return JSONResponse(body, error.status_code, error.headers)


async def _handle_unexpected_error(request: Request, _error: Exception) -> JSONResponse:
    """Starlette raises the error again afterwards, and uvicorn logs it."""
    message = "unhandled exception; the server's log has it under this response's X-Request-ID"
    return await _handle_api_error(request, InternalError(message))


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(OperationalError)(_handle_database_error)
    app.exception_handler(PoolTimeoutError)(_handle_database_error)
    app.exception_handler(HTTPException)(_handle_framework_error)
    app.exception_handler(Exception)(_handle_unexpected_error)
