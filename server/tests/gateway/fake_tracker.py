"""A TCP client that a test drives one message at a time."""

import asyncio

from tests.gateway.frame_builders import build_data_frame, build_message_frame

READ_TIMEOUT_SECONDS = 10
NO_DATA_TIMEOUT_SECONDS = 0.2
VERSION_RESPONSE = "Ver:03.29.00_00 GPS:AXN_5.10 Hw:FMB130 Mod:15"


class FakeTracker:
    def __init__(self, reader, writer):
        self.reader = reader
        self.writer = writer

    async def read_bytes(self, size):
        return await asyncio.wait_for(self.reader.readexactly(size), READ_TIMEOUT_SECONDS)

    async def read_until_closed(self):
        return await asyncio.wait_for(self.reader.read(), READ_TIMEOUT_SECONDS)

    async def has_no_incoming_data(self):
        try:
            await asyncio.wait_for(self.reader.read(1), NO_DATA_TIMEOUT_SECONDS)
        except TimeoutError:
            return True
        return False

    async def send_records(self, *records):
        """Return the acknowledged record count."""
        self.writer.write(build_data_frame(*records))
        return int.from_bytes(await self.read_bytes(4))

    async def read_command(self):
        data_length = int.from_bytes(await self.read_bytes(8))
        return (await self.read_bytes(data_length + 4))[7:-5].decode()

    def send_response(self, text):
        self.writer.write(build_message_frame(text.encode()))

    async def respond_to_commands(self, *responses):
        """Return the commands that were received."""
        commands = []
        for response in responses:
            commands.append(await self.read_command())
            self.send_response(response)
        return commands

    async def respond_to_refresh(self, record):
        assert await self.read_command() == "getrecord"
        await self.send_records(record)
        await self.respond_to_commands(
            VERSION_RESPONSE, "Param ID:10050 Value:300;11104:90;2001:internet"
        )
