from alembic import command
from alembic.config import Config


def build_alembic_config(database_url: str) -> Config:
    """Needs no alembic.ini, so that it also works from an installed wheel."""
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "firstfix:migrations")
    return config


def upgrade_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")
