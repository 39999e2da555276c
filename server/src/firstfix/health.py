from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from firstfix.database import DatabaseSession
from firstfix.schemas import Schema

router = APIRouter(tags=["health"])


class HealthSchema(Schema):
    status: Literal["ok"]


@router.get("/health")
async def check_health(session: DatabaseSession) -> HealthSchema:
    """Succeeds if the API can query the database."""
    await session.execute(select(1))
    return HealthSchema(status="ok")
