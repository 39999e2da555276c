"""Serves the API with uvicorn, and sets the limits of its process."""

import asyncio
import gc
import socket
from concurrent.futures import ThreadPoolExecutor

import uvicorn
from fastapi import FastAPI

from firstfix.descriptors import raise_descriptor_limit
from firstfix.monitoring.requests import RequestMonitoringMiddleware
from firstfix.periodic_jobs import run_periodic_jobs
from firstfix.reports.worker import start_report_worker
from firstfix.tasks import run_in_background

MAX_CONNECTION_COUNT = 2000
# An upload also has a temporary file, and a download a file or socket in the media store.
REQUIRED_DESCRIPTOR_COUNT = 5000
# A password hash or a decoded image takes 64 MiB or more, and asyncio would run up to 32 at once.
WORKER_THREAD_COUNT = 4
# Longer than a load balancer's usual 60 s, so that none reuses a connection as it closes.
KEEP_ALIVE_SECONDS = 75
# Longer than the 15 s for which a diagnostic run can wait for its tracker.
SHUTDOWN_TIMEOUT_SECONDS = 20


class ApiServer(uvicorn.Server):
    def __init__(self, app: FastAPI, host: str, port: int) -> None:
        config = uvicorn.Config(
            # Outside the app, so that it also sees the response to an unhandled exception.
            RequestMonitoringMiddleware(app),
            host,
            port,
            ws="none",
            lifespan="on",
            log_config=None,
            access_log=False,
            server_header=False,
            limit_concurrency=MAX_CONNECTION_COUNT,
            timeout_keep_alive=KEEP_ALIVE_SECONDS,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )
        super().__init__(config)
        self._app = app

    async def startup(self, sockets: list[socket.socket] | None = None) -> None:
        raise_descriptor_limit(REQUIRED_DESCRIPTOR_COUNT)
        asyncio.get_running_loop().set_default_executor(ThreadPoolExecutor(WORKER_THREAD_COUNT))
        # Otherwise, half the time of a large pull goes to collections that rescan the modules.
        gc.freeze()
        await super().startup(sockets)

    async def main_loop(self) -> None:
        state = self._app.state
        async with (
            run_in_background(start_report_worker()),
            run_in_background(run_periodic_jobs(state.session_factory, state.media_store)),
        ):
            await super().main_loop()

    async def shutdown(self, sockets: list[socket.socket] | None = None) -> None:
        # The lifespan ends only after the last request, which is too late for this.
        self._app.state.device_listener.end_long_polls()
        self._app.state.request_listener.end_long_polls()
        await super().shutdown(sockets)
