from typing import Literal

from fastapi import APIRouter

from firstfix.database import DatabaseSession
from firstfix.errors import NOT_MIGRATED_MESSAGE, DatabaseUnavailableError
from firstfix.migrations.runner import has_pending_migrations
from firstfix.schemas import Schema

router = APIRouter(tags=["health"])


class HealthSchema(Schema):
    status: Literal["ok"]


@router.get("/health")
async def check_health() -> HealthSchema:
    """Succeeds while the process serves requests, whatever the state of the database."""
    return HealthSchema(status="ok")


@router.get("/ready")
async def check_readiness(session: DatabaseSession) -> HealthSchema:
    """Succeeds if the database answers, and has this release's migrations."""
    connection = await session.connection()
    if await connection.run_sync(has_pending_migrations):
        raise DatabaseUnavailableError(NOT_MIGRATED_MESSAGE)
    return HealthSchema(status="ok")
