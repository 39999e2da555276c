from firstfix.cli_support import load_settings, run_in_transaction
from firstfix.migrations.runner import upgrade_database
from firstfix.settings import DatabaseSettings
from firstfix.templates.service import publish_shipped_guides


def migrate_database() -> None:
    """Upgrade the database schema and publish the shipped guides."""
    database_url = load_settings(DatabaseSettings).database_url
    upgrade_database(database_url)
    run_in_transaction(database_url, publish_shipped_guides)
