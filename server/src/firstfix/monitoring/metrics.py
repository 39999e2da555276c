"""Metrics have a port of their own, so that the proxy in front of the API cannot publish them."""

from typing import Annotated

import typer
from prometheus_client import start_http_server

from firstfix.addresses import MAX_PORT
from firstfix.cli_support import exit_with_error

MetricsPortOption = Annotated[
    int | None,
    typer.Option(min=1, max=MAX_PORT, help="Serve Prometheus metrics, without authentication."),
]


def start_metrics_server(host: str, port: int | None) -> None:
    if port is None:
        return
    try:
        start_http_server(port, host)
    except OSError as error:
        exit_with_error(f"cannot serve metrics on {host}:{port}: {error.strerror}")
