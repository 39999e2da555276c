from alembic import context
from sqlalchemy import NullPool, create_engine

from firstfix.database import Base, build_engine_url, import_models
from firstfix.settings import DatabaseSettings

import_models()
database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_engine_url(database_url), poolclass=NullPool).begin() as connection:
    # Several instances can start a deployment at once.
    connection.exec_driver_sql("SELECT pg_advisory_xact_lock(hashtext('migrations'))")
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
