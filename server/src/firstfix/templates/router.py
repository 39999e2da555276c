from fastapi import APIRouter, Depends, Response

from firstfix.auth.dependencies import AUTH_ERRORS, get_current_user
from firstfix.database import DatabaseSession
from firstfix.errors import NotFoundError, describe_errors
from firstfix.media.responses import FILE_HEADERS
from firstfix.media.schemas import ContentKey
from firstfix.templates.loader import IMAGE_URL_PREFIX
from firstfix.templates.service import get_guide_image

router = APIRouter(prefix=IMAGE_URL_PREFIX, tags=["templates"])


@router.get(
    "/{name}",
    dependencies=[Depends(get_current_user)],
    response_class=Response,
    responses=describe_errors(*AUTH_ERRORS, NotFoundError),
)
async def download_guide_image(name: ContentKey, session: DatabaseSession) -> Response:
    image = await get_guide_image(session, name)
    return Response(image.content, media_type=image.mime, headers=FILE_HEADERS)
