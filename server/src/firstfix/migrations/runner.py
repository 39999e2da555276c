from functools import cache

from alembic import command
from alembic.config import Config
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, inspect, text


def build_alembic_config(database_url: str | None = None) -> Config:
    """Needs no alembic.ini, so that it also works from an installed wheel."""
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "firstfix:migrations")
    return config


def upgrade_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def has_pending_migrations(connection: Connection) -> bool:
    """An unknown revision belongs to a newer release, which is being rolled out."""
    if not inspect(connection).has_table("alembic_version"):
        return True
    return (
        connection.scalar(text("SELECT version_num FROM alembic_version"))
        in _list_outdated_revisions()
    )


@cache
def _list_outdated_revisions() -> list[str]:
    scripts = ScriptDirectory.from_config(build_alembic_config()).walk_revisions()
    return [script.revision for script in scripts if not script.is_head]
