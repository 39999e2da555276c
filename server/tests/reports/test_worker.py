import asyncio
import os
import signal
from contextlib import suppress

import pytest
from anyio import BrokenWorkerProcess, to_process

from firstfix.database import POOL_SIZE
from firstfix.reports.service import render_report
from firstfix.reports.worker import start_report_worker
from tests.media.files import PDF
from tests.reports.builders import create_synced_order


@pytest.fixture
async def rendered_order(session, session_factory, media_store, technician):
    order = await create_synced_order(session, technician)
    await render_report(session_factory, media_store, order.id)
    return order


@pytest.fixture
async def blocked_worker(monkeypatch, session, session_factory, media_store, technician):
    """Queues one report for each pooled connection, until the end of the test."""
    started, released = asyncio.Event(), asyncio.Event()

    async def render_when_released(_data, _images):
        started.set()
        await released.wait()
        return PDF

    monkeypatch.setattr("firstfix.reports.service.render_pdf_in_worker", render_when_released)
    orders = [await create_synced_order(session, technician) for _ in range(POOL_SIZE)]
    renders = asyncio.gather(
        *(render_report(session_factory, media_store, order.id) for order in orders)
    )
    await started.wait()
    yield
    released.set()
    await renders


async def test_stored_report_downloads_while_others_are_queued(
    client, rendered_order, blocked_worker
):
    async with asyncio.timeout(10):
        response = await client.get(f"/orders/{rendered_order.id}/report")

    assert response.status_code == 200


async def test_killed_worker_is_replaced(session, client, technician):
    order = await create_synced_order(session, technician)
    os.kill(await to_process.run_sync(os.getpid), signal.SIGKILL)
    with suppress(BrokenWorkerProcess):
        await start_report_worker()

    response = await client.get(f"/orders/{order.id}/report")

    assert response.content.startswith(b"%PDF")
