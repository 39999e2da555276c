"""Creates and empties the test database, on the server that DATABASE_URL names."""

import os
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import NullPool, create_engine, make_url, text

from firstfix.audit.models import AuditEvent
from firstfix.database import Base, build_engine_url
from firstfix.restores.models import RestoreMarker
from firstfix.sync.models import SyncCounter

SERVER_URL = os.environ.get("DATABASE_URL", "postgresql:///postgres")


@contextmanager
def open_temporary_database():
    name = f"firstfix_test_{uuid4().hex}"
    engine = create_engine(
        build_engine_url(SERVER_URL).set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    )
    with engine.connect() as connection:
        connection.exec_driver_sql(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")
        try:
            connection.exec_driver_sql(f"ALTER DATABASE {name} SET synchronous_commit = off")
            yield make_url(SERVER_URL).set(database=name).render_as_string(hide_password=False)
        finally:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")


async def delete_all_rows(session_factory):
    """DELETE is much faster than TRUNCATE on tables this small."""
    statements = [
        str(table.delete())
        for table in reversed(Base.metadata.sorted_tables)
        if table not in (SyncCounter.__table__, AuditEvent.__table__, RestoreMarker.__table__)
    ]
    statements += [
        "UPDATE sync_counter SET epoch_reset_at = NULL",
        "ALTER TABLE audit_events DISABLE TRIGGER refuse_audit_change",
        "DELETE FROM audit_events",
        "ALTER TABLE audit_events ENABLE TRIGGER refuse_audit_change",
    ]
    async with session_factory.begin() as session:
        await session.execute(text(f"DO $$ BEGIN {'; '.join(statements)}; END $$"))
