"""A tracker that stores parameters and responds to every command by itself."""

import asyncio
from contextlib import suppress

from tests.gateway.fake_tracker import READ_TIMEOUT_SECONDS, VERSION_RESPONSE
from tests.gateway.frame_builders import (
    VALID_IO_ELEMENTS,
    build_data_frame,
    build_message_frame,
    build_record,
    get_timestamp_ms,
)

IGNITION_SOURCE = "101"
SLEEP_MODE = "102"
SERVER_HOST = "2004"
SERVER_PORT = "2005"


class RespondingTracker:
    def __init__(self):
        self.parameters = {IGNITION_SOURCE: "4", SLEEP_MODE: "2"}
        self.read_only_ids = set()
        self.unknown_ids = set()
        self.io_elements = dict(VALID_IO_ELEMENTS)
        self.record_fields = {}
        self.commands = []
        # Called with each `setparam`. It can close the connection before the response is sent.
        self.handle_setparam = self.send_response
        self._last_timestamp_ms = 0
        self._acknowledged = asyncio.Event()

    async def serve_connection(self, connection):
        self.writer = connection.writer
        with suppress(asyncio.IncompleteReadError, ConnectionError):
            while True:
                if await connection.reader.readexactly(4) != bytes(4):
                    self._acknowledged.set()
                    continue
                data_length = int.from_bytes(await connection.reader.readexactly(4))
                self._execute_command(
                    (await connection.reader.readexactly(data_length + 4))[7:-5].decode()
                )

    async def send_input_changes(self, io_id, *values):
        await self.send_records(*(self.build_input_record(io_id, value) for value in values))

    async def send_records(self, *records):
        self._acknowledged.clear()
        self.writer.write(build_data_frame(*records))
        await asyncio.wait_for(self._acknowledged.wait(), READ_TIMEOUT_SECONDS)

    def send_response(self, text):
        self.writer.write(build_message_frame(text.encode()))

    def build_input_record(self, io_id, value, **overrides):
        self.io_elements[io_id] = value.to_bytes(len(self.io_elements[io_id]))
        return self._build_record(**overrides)

    def _build_record(self, **overrides):
        self._last_timestamp_ms = max(get_timestamp_ms(), self._last_timestamp_ms + 1)
        fields = {"timestamp_ms": self._last_timestamp_ms, "io_elements": self.io_elements}
        return build_record(**fields | self.record_fields | overrides)

    def _execute_command(self, command):
        self.commands.append(command)
        name, _, arguments = command.partition(" ")
        if name == "getrecord":
            self.writer.write(build_data_frame(self._build_record()))
        elif name == "getver":
            self.send_response(VERSION_RESPONSE)
        elif name == "getparam":
            self.send_response(self._format_parameters(arguments.split(";")))
        else:
            pairs = (pair.split(":") for pair in arguments.split(";"))
            self.parameters |= {key: value for key, value in pairs if key not in self.read_only_ids}
            self.handle_setparam(f"New value {arguments};")

    def _format_parameters(self, ids):
        if unknown_ids := self.unknown_ids.intersection(ids):
            return f"Param ID:{min(unknown_ids)} doesn't exist"
        pairs = ";".join(f"{key}:{self.parameters.get(key, '0')}" for key in ids)
        return "Param ID:" + pairs.replace(":", " Value:", 1)


async def wait_until(predicate):
    for _ in range(READ_TIMEOUT_SECONDS * 100):
        if predicate():
            return
        await asyncio.sleep(0.01)
    raise TimeoutError(f"predicate is still false after {READ_TIMEOUT_SECONDS} s")
