from typing import Annotated

from fastapi import APIRouter, Query

from firstfix.auth.dependencies import AUTH_ERRORS, CurrentUser
from firstfix.database import DatabaseSession
from firstfix.devices import search
from firstfix.devices.schemas import DeviceSearchSchema
from firstfix.errors import describe_errors
from firstfix.schemas import ShortText

router = APIRouter(prefix="/devices", tags=["devices"])


@router.get("", responses=describe_errors(*AUTH_ERRORS))
async def search_devices(
    session: DatabaseSession, user: CurrentUser, query_text: Annotated[ShortText, Query(alias="q")]
) -> DeviceSearchSchema:
    """Match part of an IMEI, serial or plate. A self-installer needs the full IMEI or serial."""
    return await search.search_devices(session, user, query_text)
