import asyncio
import json
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from codec import Position
from control_api import create_control_app
from registry import TrackerRegistry
from tracker import Environment

TEST_DATA_PATH = Path(__file__).parents[1] / "test-data.json"
LOOPBACK_ADDRESS = "127.0.0.1"


def run_simulator(
    database_url: Annotated[str, typer.Option(envvar="DATABASE_URL")],
    gateway_port: int = 5027,
    control_host: str = LOOPBACK_ADDRESS,
    control_port: int = 5028,
) -> None:
    """Connect a simulated Teltonika tracker to the gateway for each linked device."""
    location = json.loads(TEST_DATA_PATH.read_bytes())["location"]
    position = Position(location["latitude"], location["longitude"])
    registry = TrackerRegistry(Environment(LOOPBACK_ADDRESS, gateway_port, position), database_url)
    app = create_control_app(registry)
    server = uvicorn.Server(uvicorn.Config(app, control_host, control_port, log_level="warning"))
    asyncio.run(_run_tasks(server, registry))


async def _run_tasks(server: uvicorn.Server, registry: TrackerRegistry) -> None:
    async with asyncio.TaskGroup() as task_group:
        discovery_task = task_group.create_task(registry.discover_devices())
        await server.serve()
        discovery_task.cancel()


typer.run(run_simulator)
