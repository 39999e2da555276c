from io import BytesIO
from typing import BinaryIO
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.media.errors import FileTooLargeError, UnsupportedFileTypeError
from firstfix.media.images import (
    MAX_DECODED_PIXELS,
    InvalidImageError,
    crop_white_margins,
    decode_image,
)
from firstfix.media.limits import MAX_PHOTO_BYTES
from firstfix.reports.models import INSTALLER_PROFILE_ID, InstallerProfile
from firstfix.reports.schemas import InstallerProfilePayload

_LOGO_EDGE_PIXELS = 600


async def get_time_zone(session: AsyncSession) -> ZoneInfo:
    return ZoneInfo(await session.scalar(select(InstallerProfile.time_zone)) or "UTC")


async def save_installer_profile(
    session: AsyncSession,
    payload: InstallerProfilePayload,
    logo_png: bytes | None = None,
    *,
    remove_logo: bool = False,
) -> InstallerProfile:
    """Create or update the profile. By default, its logo stays as it is."""
    profile = await session.merge(
        InstallerProfile(
            id=INSTALLER_PROFILE_ID,
            company_name=payload.company_name,
            time_zone=payload.time_zone.key,
        )
    )
    if logo_png or remove_logo:
        profile.logo_png = logo_png
    return profile


def convert_logo(file: BinaryIO) -> bytes:
    """Return the value for InstallerProfile.logo_png."""
    content = file.read(MAX_PHOTO_BYTES + 1)
    if len(content) > MAX_PHOTO_BYTES:
        raise FileTooLargeError(f"logo exceeds the limit of {MAX_PHOTO_BYTES} bytes")
    try:
        image = decode_image(content, _LOGO_EDGE_PIXELS)
    except InvalidImageError as error:
        raise UnsupportedFileTypeError(
            f"logo must be a readable PNG or JPEG image of at most {MAX_DECODED_PIXELS} pixels"
        ) from error
    output = BytesIO()
    crop_white_margins(image).save(output, "PNG")
    return output.getvalue()
