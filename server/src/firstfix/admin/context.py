"""The context of the signed-in AdminUser, which `guard` stores on each request."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import date
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.audit.actors import Actor, set_audit_actor
from firstfix.audit.models import ActorType
from firstfix.auth.models import AdminUser
from firstfix.clock import get_current_time
from firstfix.database import SessionFactory
from firstfix.media.storage import MediaStore


@dataclass(frozen=True)
class AdminContext:
    user: AdminUser
    time_zone: ZoneInfo
    session_factory: SessionFactory
    media_store: MediaStore

    @property
    def today(self) -> date:
        return get_current_time().astimezone(self.time_zone).date()

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Yield a session whose changes the audit trail attributes to `user`."""
        actor = Actor(type=ActorType.ADMIN, id=self.user.id, name=self.user.display_name)
        async with self.session_factory() as session:
            await set_audit_actor(session, actor)
            yield session
            await session.commit()


def get_admin_context(request: Request) -> AdminContext:
    context: AdminContext = request.state.admin_context
    return context


async def _open_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with get_admin_context(request).begin_transaction() as session:
        yield session


CurrentAdmin = Annotated[AdminContext, Depends(get_admin_context)]
AdminDatabaseSession = Annotated[AsyncSession, Depends(_open_session, scope="function")]
