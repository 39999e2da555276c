"""A confirmation that a cookie carries across a redirect. The next page shows it once."""

from urllib.parse import quote, unquote

from fastapi import Request, Response

from firstfix.admin.paths import ADMIN_PATH

_COOKIE_NAME = "firstfix_flash"
_COOKIE_LIFETIME_SECONDS = 60


def set_flash_message(request: Request, message: str) -> None:
    request.state.flash_message = message


def get_flash_message(request: Request) -> str:
    return unquote(request.cookies.get(_COOKIE_NAME, ""))


def update_flash_cookie(request: Request, response: Response) -> None:
    if message := getattr(request.state, "flash_message", None):
        response.set_cookie(
            _COOKIE_NAME,
            quote(message, safe=""),
            max_age=_COOKIE_LIFETIME_SECONDS,
            path=ADMIN_PATH,
            httponly=True,
        )
    elif _COOKIE_NAME in request.cookies:
        response.delete_cookie(_COOKIE_NAME, path=ADMIN_PATH)
