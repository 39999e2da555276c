import asyncio
from contextlib import AsyncExitStack

import pytest

from firstfix.gateway.options import GatewayOptions
from firstfix.gateway.server import open_gateway
from firstfix.tasks import run_in_background
from tests.gateway.fake_tracker import FakeTracker
from tests.gateway.frame_builders import build_handshake, build_record
from tests.gateway.responding_tracker import RespondingTracker

HOST = "127.0.0.1"


@pytest.fixture
async def exit_stack(session_factory):
    """Closes gateways and sockets before `session_factory` empties the database."""
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
def start_gateway(exit_stack, database_url):
    async def start_gateway(**overrides):
        options = GatewayOptions(HOST, 0, **overrides)
        return await exit_stack.enter_async_context(open_gateway(database_url, options))

    return start_gateway


@pytest.fixture
def open_socket(exit_stack):
    async def open_socket(port):
        tracker = FakeTracker(*await asyncio.open_connection(HOST, port))
        exit_stack.callback(tracker.writer.close)
        return tracker

    return open_socket


@pytest.fixture
def connect_tracker(open_socket):
    """Sends the handshake and a first record, as a tracker does."""

    async def connect_tracker(port, device):
        tracker = await open_socket(port)
        tracker.writer.write(build_handshake(device.imei))
        assert await tracker.read_bytes(1) == b"\x01"
        assert await tracker.send_records(build_record()) == 1
        return tracker

    return connect_tracker


@pytest.fixture
async def port(start_gateway):
    return await start_gateway()


@pytest.fixture
async def tracker(connect_tracker, port, device):
    return await connect_tracker(port, device)


@pytest.fixture
def serve_tracker(exit_stack, connect_tracker, device):
    async def serve_tracker(port, tracker):
        connection = await connect_tracker(port, device)
        await exit_stack.enter_async_context(
            run_in_background(tracker.serve_connection(connection))
        )
        await asyncio.sleep(0)
        return tracker

    return serve_tracker


@pytest.fixture
async def responding_tracker(serve_tracker, port):
    return await serve_tracker(port, RespondingTracker())
