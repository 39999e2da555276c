"""Gives each HTTP request an id, a log line and a duration sample."""

import re
import time
from http import HTTPStatus
from uuid import uuid4

import structlog
from prometheus_client import Gauge, Histogram
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

REQUEST_ID_HEADER = "X-Request-ID"

_REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{1,64}")
_REQUEST_DURATION = Histogram(
    "firstfix_http_request_duration_seconds",
    "Time until the response's headers are sent",
    ["method", "route", "status"],
)
_ACTIVE_REQUESTS = Gauge("firstfix_http_active_requests", "Requests in progress")

logger = structlog.get_logger()


class RequestMonitoringMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        start_time = time.perf_counter()
        request_id = _get_request_id(scope)
        # It stays bound in the request's task, where uvicorn logs an unhandled exception.
        structlog.contextvars.bind_contextvars(request_id=request_id)

        async def send_message(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
                _record_response(scope, int(message["status"]), time.perf_counter() - start_time)
            await send(message)

        with _ACTIVE_REQUESTS.track_inprogress():
            await self._app(scope, receive, send_message)


def _get_request_id(scope: Scope) -> str:
    proxy_request_id = Headers(scope=scope).get(REQUEST_ID_HEADER, "")
    return proxy_request_id if _REQUEST_ID_PATTERN.fullmatch(proxy_request_id) else uuid4().hex


def _record_response(scope: Scope, status_code: int, duration_seconds: float) -> None:
    # A path as a label would let any client create an unlimited number of series.
    route = scope.get("root_path", "") + getattr(scope.get("route"), "path", "/*")
    _REQUEST_DURATION.labels(scope["method"], route, status_code).observe(duration_seconds)
    log_event = logger.error if status_code >= HTTPStatus.INTERNAL_SERVER_ERROR else logger.info
    # The query string is left out, because it can hold search text or an APN.
    log_event(
        "request",
        method=scope["method"],
        path=scope["path"],
        status=status_code,
        duration_ms=round(duration_seconds * 1000, 1),
        client_address=scope["client"][0] if scope.get("client") else None,
    )
