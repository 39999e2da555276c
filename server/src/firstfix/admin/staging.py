from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.admin.models import StagedFile
from firstfix.clock import get_current_time
from firstfix.errors import NotFoundError

STAGING_LIFETIME = timedelta(hours=1)


class UploadExpiredError(NotFoundError):
    code = "upload_expired"


async def stage_files(session: AsyncSession, contents_by_path: dict[str, bytes]) -> UUID:
    now = get_current_time()
    await session.execute(delete(StagedFile).where(StagedFile.expires_at <= now))
    upload_id = uuid4()
    session.add_all(
        StagedFile(
            upload_id=upload_id, path=path, content=content, expires_at=now + STAGING_LIFETIME
        )
        for path, content in contents_by_path.items()
    )
    return upload_id


async def load_staged_files(session: AsyncSession, upload_id: UUID) -> dict[str, bytes]:
    files = await session.scalars(
        select(StagedFile).where(
            StagedFile.upload_id == upload_id, StagedFile.expires_at > get_current_time()
        )
    )
    contents_by_path = {file.path: file.content for file in files}
    if not contents_by_path:
        raise UploadExpiredError(f"upload {upload_id} is unknown or expired")
    return contents_by_path
