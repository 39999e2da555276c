"""The `run-gateway` and `decode-frame` commands."""

import asyncio
import gc
import json
import signal
from ipaddress import ip_network
from typing import Annotated, Literal

import structlog
import typer
import uvloop

from firstfix.cli_support import exit_with_error, load_settings
from firstfix.descriptors import raise_descriptor_limit
from firstfix.gateway.errors import ProtocolError
from firstfix.gateway.options import MAX_CONNECTION_COUNT, GatewayOptions
from firstfix.gateway.teltonika import frames
from firstfix.gateway.teltonika.status import convert_record
from firstfix.monitoring.logs import configure_logging
from firstfix.monitoring.metrics import MetricsPortOption, start_metrics_server
from firstfix.settings import ServerSettings

# For the database connections and the metrics server, which trackers must not displace.
RESERVED_DESCRIPTOR_COUNT = 100
GC_ALLOCATION_THRESHOLD = 20_000

logger = structlog.get_logger()


def run_gateway(
    host: str = "127.0.0.1",
    port: int = 5027,
    allowed_networks: Annotated[
        list[str] | None,
        typer.Option(
            "--allowed-network",
            help="Accept trackers only from this network, such as 10.64.0.0/16. Repeatable.",
        ),
    ] = None,
    max_connection_count: Annotated[
        int, typer.Option("--max-connections", min=1, help="Close further connections at once.")
    ] = MAX_CONNECTION_COUNT,
    metrics_host: str = "127.0.0.1",
    metrics_port: MetricsPortOption = None,
) -> None:
    """Accept TCP connections from Teltonika trackers."""
    try:
        networks = [ip_network(network) for network in allowed_networks or []]
    except ValueError as error:
        raise typer.BadParameter(str(error), param_hint="--allowed-network") from error
    settings = load_settings(ServerSettings)
    configure_logging(settings.log_level)
    start_metrics_server(metrics_host, metrics_port)
    descriptor_count = raise_descriptor_limit(max_connection_count + RESERVED_DESCRIPTOR_COUNT)
    options = GatewayOptions(host, port, networks, descriptor_count - RESERVED_DESCRIPTOR_COUNT)
    # With the default threshold, a connecting fleet triggers collections that rescan every socket.
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    try:
        uvloop.run(_serve_until_signal(settings.database_url, options))
    except OSError as error:
        exit_with_error(f"cannot listen on {host}:{port}: {error.strerror}")


def decode_frame(
    _protocol: Annotated[Literal["teltonika"], typer.Argument(metavar="PROTOCOL")],
    frame_hex: Annotated[str, typer.Argument(metavar="HEX")],
) -> None:
    """Print a captured frame as JSON. PROTOCOL is teltonika."""
    try:
        frame = frames.decode_frame(bytes.fromhex(frame_hex))
    except (ValueError, ProtocolError) as error:
        raise typer.BadParameter(str(error), param_hint="HEX") from error
    typer.echo(json.dumps(_serialize_frame(frame), indent=2))


def _serialize_frame(frame: frames.DataFrame | frames.MessageFrame) -> dict[str, object]:
    if isinstance(frame, frames.MessageFrame):
        return {"records": [], "text": frame.text}
    statuses = map(convert_record, frame.records)
    return {"records": [status.model_dump(mode="json", by_alias=True) for status in statuses]}


async def _serve_until_signal(database_url: str, options: GatewayOptions) -> None:
    # The import registers the gateway's metrics, which an API process must not export.
    from firstfix.gateway.server import open_gateway  # noqa: PLC0415

    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)
    async with open_gateway(database_url, options) as port:
        logger.info("gateway_started", host=options.host, port=port)
        await stop_requested.wait()
