"""The socket of one Teltonika tracker. This module does not use the database."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from typing import TypeVar
from uuid import uuid4

from firstfix.diagnostics.schemas import DeviceStatusSchema
from firstfix.diagnostics.statuses import is_status_current
from firstfix.gateway.errors import CommandRejectedError
from firstfix.gateway.options import GatewayOptions
from firstfix.gateway.teltonika import frames
from firstfix.gateway.teltonika.commands import GET_RECORD_TEXT, TextCommand, is_rejection
from firstfix.gateway.teltonika.status import convert_record
from firstfix.gateway.teltonika.stream import StreamDecoder

READ_SIZE_BYTES = 4096
FIRST_RECORDS_TIMEOUT_SECONDS = 2

ResponseT = TypeVar("ResponseT")
StoreStatuses = Callable[[list[DeviceStatusSchema]], Awaitable[None]]


class TrackerConnection:
    """One task calls `receive_frames`, and one other task sends commands, one at a time."""

    def __init__(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter, options: GatewayOptions
    ) -> None:
        self.id = uuid4()
        self._reader = reader
        self._writer = writer
        self._options = options
        self._decoder = StreamDecoder()
        self._records_acknowledged = asyncio.Event()
        self._current_record_stored = asyncio.Event()
        self._in_flight: tuple[TextCommand, asyncio.Future[tuple[str, ...]]] | None = None

    async def read_handshake(self) -> str:
        """Return the tracker's IMEI."""
        async with asyncio.timeout(self._options.handshake_timeout_seconds):
            while (imei := self._decoder.decode_handshake()) is None:
                await self._read_data()
        return imei

    def send_handshake_response(self, *, is_accepted: bool) -> None:
        self._writer.write(frames.HANDSHAKE_ACCEPTED if is_accepted else frames.HANDSHAKE_REJECTED)

    async def receive_frames(self, store_statuses: StoreStatuses) -> None:
        """Run until the connection fails, is closed or is idle, each of which raises."""
        while True:
            for frame in self._decoder.decode_frames():
                if isinstance(frame, frames.DataFrame):
                    await self._handle_data_frame(frame, store_statuses)
                elif frame.is_command_response:
                    self._handle_response(frame.text)
            await self._read_data()

    async def send_command(self, command: TextCommand) -> tuple[str, ...]:
        """Return the response's values, or raise TimeoutError or CommandRejectedError."""
        await self._write_command(command.text)
        response: asyncio.Future[tuple[str, ...]] = asyncio.get_running_loop().create_future()
        self._in_flight = (command, response)
        try:
            async with asyncio.timeout(self._options.response_timeout_seconds):
                return await response
        finally:
            self._in_flight = None

    async def request_record(self) -> None:
        """Return once a current record is stored. A tracker without a valid clock sends none."""
        await self._write_command(GET_RECORD_TEXT)
        self._current_record_stored.clear()
        await self.wait_for_optional_response(self._current_record_stored.wait())

    async def wait_for_optional_response(self, response: Awaitable[ResponseT]) -> ResponseT | None:
        with suppress(TimeoutError):
            async with asyncio.timeout(self._options.optional_response_timeout_seconds):
                return await response
        return None

    async def wait_for_first_records(self) -> None:
        """A tracker connects in order to send records, and accepts commands only after that."""
        with suppress(TimeoutError):
            async with asyncio.timeout(FIRST_RECORDS_TIMEOUT_SECONDS):
                await self._records_acknowledged.wait()
        self._records_acknowledged.set()

    async def _write_command(self, text: str) -> None:
        # A tracker that expects an acknowledgement would read the preamble as record count 0.
        while not self._records_acknowledged.is_set():
            await self._records_acknowledged.wait()
        self._writer.write(frames.encode_command(text))

    async def _read_data(self) -> None:
        async with asyncio.timeout(self._options.idle_timeout_seconds):
            await self._writer.drain()
            data = await self._reader.read(READ_SIZE_BYTES)
        if not data:
            raise EOFError("the peer closed the connection")
        self._decoder.append_data(data)

    async def _handle_data_frame(
        self, frame: frames.DataFrame, store_statuses: StoreStatuses
    ) -> None:
        statuses = [convert_record(record) for record in frame.records]
        self._records_acknowledged.clear()
        await store_statuses(statuses)
        self._writer.write(frames.encode_acknowledgement(len(statuses)))
        self._records_acknowledged.set()
        if any(is_status_current(status) for status in statuses):
            self._current_record_stored.set()

    def _handle_response(self, text: str) -> None:
        if self._in_flight is None:
            return
        command, response = self._in_flight
        if response.done():
            return
        if (values := command.parse_response(text)) is not None:
            response.set_result(values)
        elif is_rejection(text):
            response.set_exception(CommandRejectedError(f"the tracker responded {text!r}"))
