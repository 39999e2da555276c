"""The middleware in front of every back-office route, so that none can be public by accident."""

from http import HTTPStatus
from urllib.parse import urlencode

from fastapi import Request, Response
from fastapi.responses import RedirectResponse
from starlette.middleware.base import RequestResponseEndpoint

from firstfix.admin.context import AdminContext
from firstfix.admin.error_pages import DATABASE_ERRORS, render_status_page
from firstfix.admin.flash import update_flash_cookie
from firstfix.admin.paths import ASSET_PATH_PREFIXES, LOGIN_PATH
from firstfix.auth.admin_sessions import find_admin_user
from firstfix.reports.installer_profile import get_time_zone

SESSION_COOKIE_NAME = "firstfix_admin"

_PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'self'; img-src 'self' data:; base-uri 'none'; form-action 'self';"
        " frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


async def guard_request(request: Request, call_next: RequestResponseEndpoint) -> Response:
    request.state.templates = request.app.state.templates
    path: str = request.scope["path"]
    if request.method == "GET" and path.startswith(ASSET_PATH_PREFIXES):
        return await call_next(request)
    response = await _refuse_request(request, path) or await call_next(request)
    for name, value in _PAGE_HEADERS.items():
        response.headers.setdefault(name, value)
    update_flash_cookie(request, response)
    return response


async def _refuse_request(request: Request, path: str) -> Response | None:
    if request.method not in ("GET", "HEAD") and not _is_same_origin(request):
        return await render_status_page(request, HTTPStatus.FORBIDDEN)
    if path == LOGIN_PATH:
        return None
    try:
        context = await _load_context(request)
    except DATABASE_ERRORS:
        return await render_status_page(request, HTTPStatus.SERVICE_UNAVAILABLE)
    if context is None:
        return _redirect_to_login(request, path)
    request.state.admin_context = context
    # PostgreSQL cannot compare text that contains U+0000.
    if "%00" in request.url.query:
        return await render_status_page(request, HTTPStatus.BAD_REQUEST)
    return None


def _is_same_origin(request: Request) -> bool:
    """A page cannot set either header. Browsers omit the first one on plain HTTP."""
    if "sec-fetch-site" in request.headers:
        return request.headers["sec-fetch-site"] == "same-origin"
    return request.headers.get("origin", "").partition("://")[2] == request.url.netloc


async def _load_context(request: Request) -> AdminContext | None:
    state = request.app.state
    async with state.session_factory() as session:
        user = await find_admin_user(session, request.cookies.get(SESSION_COOKIE_NAME, ""))
        if user is None:
            return None
        time_zone = await get_time_zone(session)
    return AdminContext(user, time_zone, state.session_factory, state.media_store)


def _redirect_to_login(request: Request, path: str) -> Response:
    next_url = f"{path}?{request.url.query}".removesuffix("?")
    query = f"?{urlencode({'next': next_url})}" if request.method == "GET" else ""
    return RedirectResponse(LOGIN_PATH + query, HTTPStatus.SEE_OTHER)
