"""The installing company's profile."""

import asyncio
from functools import cache
from http import HTTPStatus
from typing import Annotated
from zoneinfo import available_timezones

from fastapi import APIRouter, Form, Request, Response, UploadFile

from firstfix.admin.context import AdminDatabaseSession
from firstfix.admin.pages import redirect_with_message, render_page
from firstfix.errors import ApiError
from firstfix.reports.installer_profile import convert_logo, save_installer_profile
from firstfix.reports.models import INSTALLER_PROFILE_ID, InstallerProfile
from firstfix.reports.schemas import InstallerProfilePayload

router = APIRouter()


@router.get("/settings")
async def show_settings(request: Request, session: AdminDatabaseSession) -> Response:
    profile = await session.get(InstallerProfile, INSTALLER_PROFILE_ID)
    return await render_page(
        request, "settings.html", profile=profile, time_zones=_list_time_zones()
    )


@router.post("/settings")
async def save_settings(
    request: Request,
    session: AdminDatabaseSession,
    company_name: Annotated[str, Form()],
    time_zone: Annotated[str, Form()],
    logo: UploadFile | None = None,
    remove_logo: Annotated[bool, Form()] = False,
) -> Response:
    payload = InstallerProfilePayload(company_name=company_name, time_zone=time_zone)
    try:
        logo_png = await asyncio.to_thread(convert_logo, logo.file) if logo and logo.size else None
    except ApiError:
        return await render_page(
            request,
            "settings.html",
            status_code=HTTPStatus.BAD_REQUEST,
            profile=payload.model_dump(mode="json"),
            time_zones=_list_time_zones(),
            has_logo_error=True,
        )
    await save_installer_profile(session, payload, logo_png, remove_logo=remove_logo)
    return redirect_with_message(request, "/admin/settings", "Settings saved.")


@cache
def _list_time_zones() -> list[str]:
    return sorted(available_timezones())
