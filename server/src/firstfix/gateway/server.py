"""Accepts tracker connections. A failure closes only the connection that it occurred on."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing
from functools import partial
from uuid import UUID

import structlog

from firstfix.commands.notifications import Channel, DeviceListener, open_listener
from firstfix.commands.queue import get_pending_device_ids
from firstfix.database import open_database
from firstfix.diagnostics.schemas import DeviceStatusSchema
from firstfix.gateway import metrics
from firstfix.gateway.connection import TrackerConnection
from firstfix.gateway.connection_records import Disconnection, Handshake
from firstfix.gateway.dispatcher import dispatch_requests
from firstfix.gateway.errors import ProtocolError
from firstfix.gateway.options import GatewayOptions
from firstfix.gateway.store import TrackerStore
from firstfix.gateway.transactions import TransactionRunner

# A whole fleet reconnects at once after a restart.
LISTEN_BACKLOG = 4096

logger = structlog.get_logger()


class Gateway:
    def __init__(
        self, runner: TransactionRunner, listener: DeviceListener, options: GatewayOptions
    ) -> None:
        self._store = TrackerStore(runner)
        self._listener = listener
        self._options = options
        self._tasks: set[asyncio.Task[None]] = set()

    def accept_connection(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        # There is no peer name if the peer has already reset the connection.
        peer_name = writer.get_extra_info("peername")
        if peer_name is None or not self._options.is_address_allowed(peer_name[0]):
            _refuse_connection(writer, "address_not_allowed")
            return
        if self.get_connection_count() >= self._options.max_connection_count:
            _refuse_connection(writer, "max_connections")
            return
        connection = TrackerConnection(reader, writer, self._options)
        task = asyncio.create_task(self._handle_connection(connection, peer_name[0]))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)
        task.add_done_callback(lambda _task: writer.transport.abort())

    def get_connection_count(self) -> int:
        return len(self._tasks)

    async def close_connections(self) -> None:
        for task in self._tasks:
            task.cancel()
        await asyncio.gather(*self._tasks, return_exceptions=True)

    async def _handle_connection(self, connection: TrackerConnection, peer_address: str) -> None:
        log = logger.bind(peer_address=peer_address)
        try:
            imei = await connection.read_handshake()
            log = log.bind(imei=imei)
            device_id = await self._register_tracker(connection, imei, peer_address)
            log.info("tracker_connected")
            await self._serve_tracker(connection, device_id)
        except* (EOFError, OSError) as errors:
            log.info("connection_closed", reason=repr(errors.exceptions[0]))
        except* ProtocolError as errors:
            metrics.REFUSED_CONNECTIONS.labels("protocol_error").inc()
            log.warning("protocol_error", reason=str(errors.exceptions[0]))
        except* Exception:
            log.exception("connection_failed")

    async def _register_tracker(
        self, connection: TrackerConnection, imei: str, peer_address: str
    ) -> UUID:
        handshake = Handshake(imei, connection.id, peer_address)
        device_id = (await self._store.handshakes.submit_item(handshake)).get(imei)
        connection.send_handshake_response(is_accepted=device_id is not None)
        if device_id is None:
            metrics.REFUSED_CONNECTIONS.labels("unknown_imei").inc()
            raise ConnectionRefusedError(f"no device has IMEI {imei}")
        return device_id

    async def _serve_tracker(self, connection: TrackerConnection, device_id: UUID) -> None:
        async def store_statuses(statuses: list[DeviceStatusSchema]) -> None:
            with metrics.STORE_DURATION.time():
                await self._store.statuses.submit_item((device_id, statuses))

        try:
            async with asyncio.TaskGroup() as task_group:
                task_group.create_task(connection.receive_frames(store_statuses))
                task_group.create_task(
                    dispatch_requests(self._store, self._listener, connection, device_id)
                )
        finally:
            await self._store.disconnections.submit_item(Disconnection(device_id, connection.id))


def _refuse_connection(writer: asyncio.StreamWriter, reason: str) -> None:
    logger.info("connection_refused", peer_name=writer.get_extra_info("peername"), reason=reason)
    metrics.REFUSED_CONNECTIONS.labels(reason).inc()
    writer.close()


@asynccontextmanager
async def open_gateway(database_url: str, options: GatewayOptions) -> AsyncIterator[int]:
    """Serve trackers for the duration of the context, and yield the bound port."""
    async with open_database(database_url) as session_factory:
        runner = TransactionRunner(session_factory)
        get_device_ids = partial(runner.run_transaction, get_pending_device_ids)
        async with open_listener(database_url, Channel.DEVICE_REQUESTS, get_device_ids) as listener:
            gateway = Gateway(runner, listener, options)
            metrics.CONNECTIONS.set_function(gateway.get_connection_count)
            server = await asyncio.start_server(
                gateway.accept_connection, options.host, options.port, backlog=LISTEN_BACKLOG
            )
            try:
                with closing(server):
                    yield server.sockets[0].getsockname()[1]
            finally:
                await gateway.close_connections()
