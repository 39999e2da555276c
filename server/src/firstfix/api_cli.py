import json

import typer

from firstfix.api_server import ApiServer
from firstfix.app import create_app, create_unconfigured_app
from firstfix.cli_support import load_settings
from firstfix.monitoring.logs import configure_logging
from firstfix.monitoring.metrics import MetricsPortOption, start_metrics_server
from firstfix.settings import ApiSettings


def run_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    metrics_host: str = "127.0.0.1",
    metrics_port: MetricsPortOption = None,
) -> None:
    """Serve the HTTP API."""
    settings = load_settings(ApiSettings)
    configure_logging(settings.log_level)
    start_metrics_server(metrics_host, metrics_port)
    ApiServer(create_app(settings), host, port).run()


def export_openapi() -> None:
    """Print the API's OpenAPI document."""
    typer.echo(json.dumps(create_unconfigured_app().openapi(), indent=2))
