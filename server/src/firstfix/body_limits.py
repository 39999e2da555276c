"""Bounds the time and memory that request bodies take. Each router limits a single body's size."""

import asyncio
from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from firstfix.errors import ApiError

BODY_IDLE_TIMEOUT_SECONDS = 60
MAX_JSON_BODY_BYTES = 4 * 1024 * 1024
# FastAPI parses a body before authentication, into objects of up to 25 times its size.
MAX_BUFFERED_BYTES = 4 * MAX_JSON_BODY_BYTES
# A body up to this size is always accepted, so that large ones cannot block sign-ins.
SMALL_BODY_BYTES = 8 * 1024


class RequestTimeoutError(ApiError):
    status_code = HTTPStatus.REQUEST_TIMEOUT
    code = "request_timeout"

    def get_headers(self) -> dict[str, str]:
        return {"Connection": "close"}


class ServerBusyError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "server_busy"


class BodyLimitMiddleware:
    """The routes under `spooled_paths` write their bodies to disk, after authentication."""

    def __init__(self, app: ASGIApp, spooled_paths: tuple[str, ...]) -> None:
        self._app = app
        self._spooled_paths = spooled_paths
        self._buffered_bytes = 0

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self._app(scope, receive, send)
            return
        body_bytes = 0
        has_more_body = True

        async def receive_message() -> Message:
            nonlocal body_bytes, has_more_body
            # After the body, a streaming response waits here for the client to disconnect.
            message = await (_receive_chunk(receive) if has_more_body else receive())
            has_more_body = message.get("more_body", False)
            if "body" in message and not scope["path"].startswith(self._spooled_paths):
                body_bytes += len(message["body"])
                self._buffered_bytes += len(message["body"])
                self._check_capacity(body_bytes)
            return message

        try:
            await self._app(scope, receive_message, send)
        finally:
            self._buffered_bytes -= body_bytes

    def _check_capacity(self, body_bytes: int) -> None:
        if body_bytes > SMALL_BODY_BYTES and self._buffered_bytes > MAX_BUFFERED_BYTES:
            raise ServerBusyError(
                f"concurrent bodies exceed MAX_BUFFERED_BYTES {MAX_BUFFERED_BYTES}; retry later"
            )


async def _receive_chunk(receive: Receive) -> Message:
    try:
        async with asyncio.timeout(BODY_IDLE_TIMEOUT_SECONDS):
            return await receive()
    except TimeoutError as error:
        raise RequestTimeoutError(
            f"no body data arrived for {BODY_IDLE_TIMEOUT_SECONDS} seconds"
        ) from error
