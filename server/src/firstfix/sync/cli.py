import typer

from firstfix.cli_support import load_settings, run_in_transaction
from firstfix.settings import DatabaseSettings
from firstfix.sync.changes import reset_epoch


def reset_sync_epoch() -> None:
    """Make phones resend their work and pull from the start, as a detected restore does."""
    epoch = run_in_transaction(load_settings(DatabaseSettings).database_url, reset_epoch)
    typer.echo(f"The sync epoch is now {epoch}")
