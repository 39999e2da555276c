"""The ORM base class, the engine and the session of a request."""

import enum
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from datetime import datetime
from importlib import import_module
from pathlib import Path
from typing import Annotated, Any

from fastapi import Depends, Request
from sqlalchemy import URL, DateTime, Enum, MetaData, Text, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, Relationship, registry, relationship

from firstfix.connection_pool import FifoPool

POOL_SIZE = 15

SessionFactory = async_sessionmaker[AsyncSession]


def _list_enum_values(enum_class: type[enum.StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            # Stored as text, so that a new member needs no migration.
            enum.StrEnum: Enum(
                enum.StrEnum, native_enum=False, length=40, values_callable=_list_enum_values
            ),
        },
    )


def declare_reference(foreign_key: Mapped[Any] | None = None) -> Relationship[Any]:
    """Declare a read-only relationship for display. A query has to load it explicitly."""
    return relationship(foreign_keys=foreign_key, viewonly=True, lazy="raise")


def set_columns(record: Base, values_by_name: Mapping[str, object]) -> None:
    for column_name, value in values_by_name.items():
        setattr(record, column_name, value)


def import_models() -> None:
    """Register every table, since foreign keys refer to other packages' tables by name."""
    for path in sorted(Path(__file__).parent.glob("*/models.py")):
        import_module(f"firstfix.{path.parent.name}.models")


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    import_models()
    return create_async_engine(
        build_engine_url(database_url),
        poolclass=FifoPool,
        pool_size=POOL_SIZE,
        max_overflow=0,
        # Keeps password hashes and customers' data out of logged exceptions.
        hide_parameters=True,
        connect_args={"options": "-c timezone=UTC"},
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


@asynccontextmanager
async def open_database(database_url: str) -> AsyncIterator[SessionFactory]:
    """Yield a session factory, and close its connection pool on exit."""
    engine = create_database_engine(database_url)
    try:
        yield create_session_factory(engine)
    finally:
        await engine.dispose()


async def get_session_factory(request: Request) -> SessionFactory:
    session_factory: SessionFactory = request.app.state.session_factory
    return session_factory


SessionFactoryDependency = Annotated[SessionFactory, Depends(get_session_factory)]


async def open_request_session(
    session_factory: SessionFactoryDependency,
) -> AsyncIterator[AsyncSession]:
    async with session_factory() as session:
        yield session
        await session.commit()


# With the default scope, FastAPI sends the response first, and would acknowledge a failed commit.
DatabaseSession = Annotated[AsyncSession, Depends(open_request_session, scope="function")]
