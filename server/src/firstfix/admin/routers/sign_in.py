from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Query, Request, Response
from fastapi.responses import RedirectResponse
from sqlalchemy import select

from firstfix.admin.error_messages import describe_error
from firstfix.admin.guard import SESSION_COOKIE_NAME
from firstfix.admin.pages import render_page
from firstfix.admin.paths import ADMIN_PATH, LOGIN_PATH
from firstfix.auth.admin_sessions import revoke_admin_session, start_admin_session
from firstfix.auth.dependencies import ClientAddress
from firstfix.auth.errors import InvalidCredentialsError, TooManyAttemptsError
from firstfix.auth.models import AdminUser
from firstfix.auth.schemas import LoginRequest
from firstfix.auth.service import authenticate_account
from firstfix.database import DatabaseSession

router = APIRouter()


# These also shadow sqladmin's own routes, which have no authentication backend here.
@router.api_route("/login", methods=["GET", "HEAD"])
@router.api_route("/logout", methods=["GET", "HEAD"])
async def show_sign_in(request: Request, session: DatabaseSession) -> Response:
    is_first_start = await session.scalar(select(AdminUser.id).limit(1)) is None
    return await render_page(request, "sign_in.html", is_first_start=is_first_start)


@router.post("/login")
async def sign_in(
    request: Request,
    session: DatabaseSession,
    credentials: Annotated[LoginRequest, Form()],
    client_address: ClientAddress,
    next_url: Annotated[str, Query(alias="next")] = "",
) -> Response:
    try:
        admin_user = await authenticate_account(session, AdminUser, credentials, client_address)
    except (InvalidCredentialsError, TooManyAttemptsError) as error:
        return await render_page(
            request,
            "sign_in.html",
            status_code=error.status_code,
            error=describe_error(error),
            email=credentials.email,
        )
    home_url = f"{ADMIN_PATH}/"
    response = RedirectResponse(
        next_url if next_url.startswith(home_url) else home_url, HTTPStatus.SEE_OTHER
    )
    response.set_cookie(
        SESSION_COOKIE_NAME,
        await start_admin_session(session, admin_user),
        path=ADMIN_PATH,
        httponly=True,
        samesite="lax",
        # Origin has the browser's scheme, even behind a proxy that forwards no headers.
        secure=not request.headers.get("origin", "").startswith("http://"),
    )
    return response


@router.post("/logout")
async def sign_out(request: Request, session: DatabaseSession) -> Response:
    await revoke_admin_session(session, request.cookies[SESSION_COOKIE_NAME])
    response = RedirectResponse(LOGIN_PATH, HTTPStatus.SEE_OTHER)
    response.delete_cookie(SESSION_COOKIE_NAME, path=ADMIN_PATH)
    return response
