# The API and Alembic take a second to import, so only the commands that need them do.
# ruff: noqa: PLC0415

import json

import typer

from firstfix.auth import cli as auth_cli
from firstfix.cli_support import load_settings, report_errors, run_in_transaction
from firstfix.documents import cli as documents_cli
from firstfix.gateway import cli as gateway_cli
from firstfix.imports import cli as imports_cli
from firstfix.integrations import cli as integrations_cli
from firstfix.monitoring.logs import configure_logging
from firstfix.monitoring.metrics import MetricsPortOption, start_metrics_server
from firstfix.reports import cli as reports_cli
from firstfix.settings import ApiSettings, DatabaseSettings
from firstfix.sync.changes import reset_epoch
from firstfix.templates import cli as templates_cli
from firstfix.templates.service import publish_shipped_guides

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.command()(gateway_cli.run_gateway)
app.command()(gateway_cli.decode_frame)
app.command()(auth_cli.create_user)
app.command()(integrations_cli.create_integration_key)
app.command()(integrations_cli.revoke_integration_key)
app.command()(integrations_cli.set_fleet_platform)
app.command()(reports_cli.set_installer_profile)
app.command()(reports_cli.verify_report)
app.command()(templates_cli.validate_guide)
app.command()(templates_cli.publish_guide)
app.command()(documents_cli.add_manual)
app.command()(imports_cli.import_devices)
app.command()(imports_cli.import_orders)


@app.callback()
def prepare_command(context: typer.Context) -> None:
    """FirstFix server. Settings come from environment variables."""
    context.with_resource(report_errors())


@app.command()
def run_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    metrics_host: str = "127.0.0.1",
    metrics_port: MetricsPortOption = None,
) -> None:
    """Serve the HTTP API."""
    from firstfix.api_server import ApiServer
    from firstfix.app import create_app

    settings = load_settings(ApiSettings)
    configure_logging(settings.log_level)
    start_metrics_server(metrics_host, metrics_port)
    ApiServer(create_app(settings), host, port).run()


@app.command()
def migrate_database() -> None:
    """Upgrade the database schema and publish the shipped guides."""
    from firstfix.migrations.runner import upgrade_database

    database_url = load_settings(DatabaseSettings).database_url
    upgrade_database(database_url)
    run_in_transaction(database_url, publish_shipped_guides)


@app.command()
def reset_sync_epoch() -> None:
    """Make phones resend their work and pull from the start, as a detected restore does."""
    epoch = run_in_transaction(load_settings(DatabaseSettings).database_url, reset_epoch)
    typer.echo(f"The sync epoch is now {epoch}")


@app.command()
def export_openapi() -> None:
    """Print the API's OpenAPI document."""
    from firstfix.app import create_unconfigured_app

    typer.echo(json.dumps(create_unconfigured_app().openapi(), indent=2))
