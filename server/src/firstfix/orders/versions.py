"""A restore from backup loses header versions that phones still base their edits on."""

from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.sync.models import SyncCounter

# The seconds since this time fit the 32-bit column until 2093.
_VERSION_ORIGIN = datetime(2025, 1, 1, tzinfo=UTC)


async def get_min_admin_version(session: AsyncSession) -> int:
    """Return a version above every lost one, so that no replayed edit overwrites an admin's."""
    epoch_reset_at = await session.scalar(select(SyncCounter.epoch_reset_at))
    return int((epoch_reset_at - _VERSION_ORIGIN).total_seconds()) if epoch_reset_at else 0
