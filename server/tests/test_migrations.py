from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text

from firstfix.database import Base


def list_schema_differences(session):
    return compare_metadata(MigrationContext.configure(session.connection()), Base.metadata)


async def test_models_and_migrations_agree(session):
    assert await session.run_sync(list_schema_differences) == []


async def test_searched_columns_have_detailed_statistics(session):
    query = text("SELECT attname FROM pg_attribute WHERE attstattarget = 1000")

    assert set(await session.scalars(query)) == {"imei", "serial", "normalized_plate", "vin"}
