from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from firstfix.database import Base


def list_schema_differences(session):
    return compare_metadata(MigrationContext.configure(session.connection()), Base.metadata)


async def test_models_and_migrations_agree(session):
    assert await session.run_sync(list_schema_differences) == []
