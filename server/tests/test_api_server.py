import asyncio

import pytest
from httpx import AsyncClient

from firstfix.api_server import ApiServer
from firstfix.app import create_app
from tests.commands.requests import build_set_param, poll_command, post_command
from tests.factories import create_link


@pytest.fixture
async def server(settings, session_factory):
    server = ApiServer(create_app(settings), "127.0.0.1", 0)
    task = asyncio.create_task(server.serve())
    while not (server.started or task.done()):  # noqa: ASYNC110
        await asyncio.sleep(0.01)
    yield server
    server.should_exit = True
    await task


@pytest.fixture
async def socket_client(server, client):
    host, port = server.servers[0].sockets[0].getsockname()
    async with AsyncClient(base_url=f"http://{host}:{port}", headers=client.headers) as client:
        yield client


async def test_shutdown_answers_a_long_poll_at_once(session, order, server, socket_client):
    command = await post_command(socket_client, build_set_param(await create_link(session, order)))
    poll = asyncio.create_task(poll_command(socket_client, command, wait_seconds=30))
    await asyncio.sleep(0.3)

    server.should_exit = True

    assert (await asyncio.wait_for(poll, timeout=10))["status"] == "sent"


async def test_api_port_has_no_metrics(socket_client):
    assert (await socket_client.get("/metrics")).status_code == 404
