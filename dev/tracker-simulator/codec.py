"""The tracker's side of the Teltonika protocol.

It shares no code with the gateway's decoder, so an error in one does not hide one in the other.
"""

import asyncio
import struct
from dataclasses import dataclass
from datetime import datetime
from enum import IntEnum

from fastcrc import crc16

CODEC_8_EXTENDED = 0x8E
CODEC_12 = 0x0C
RESPONSE_TYPE = 0x06
HIGH_PRIORITY = 1


class IoId(IntEnum):
    DOOR = 2
    SIGNAL_LEVEL = 21
    SUPPLY_VOLTAGE = 66
    BATTERY_VOLTAGE = 67
    GNSS_STATUS = 69
    TEMPERATURE_1 = 72
    TEMPERATURE_2 = 73
    DRIVER_KEY = 78
    HDOP = 182
    SLEEP_MODE = 200
    FUEL_LEVEL_1 = 201
    FUEL_LEVEL_2 = 203
    IGNITION = 239


IO_IDS_BY_BYTE_COUNT = {
    1: (IoId.DOOR, IoId.SIGNAL_LEVEL, IoId.GNSS_STATUS, IoId.SLEEP_MODE, IoId.IGNITION),
    2: (IoId.SUPPLY_VOLTAGE, IoId.BATTERY_VOLTAGE, IoId.HDOP, IoId.FUEL_LEVEL_1, IoId.FUEL_LEVEL_2),
    4: (IoId.TEMPERATURE_1, IoId.TEMPERATURE_2),
    8: (IoId.DRIVER_KEY,),
}


@dataclass(frozen=True)
class Position:
    latitude: float
    longitude: float


@dataclass(frozen=True)
class Record:
    timestamp: datetime
    position: Position
    satellite_count: int
    elements: dict[IoId, int]


def encode_handshake(imei: str) -> bytes:
    return struct.pack(">H", len(imei)) + imei.encode("ascii")


def encode_record_frame(record: Record) -> bytes:
    # The pad bytes are altitude, heading and speed: the vehicle is parked at sea level.
    data = struct.pack(
        ">BBQBii4xB2x",
        CODEC_8_EXTENDED,
        1,
        int(record.timestamp.timestamp() * 1000),
        HIGH_PRIORITY,
        round(record.position.longitude * 1e7),
        round(record.position.latitude * 1e7),
        record.satellite_count,
    )
    data += struct.pack(">2xH", len(record.elements))
    for byte_count in IO_IDS_BY_BYTE_COUNT:
        data += _encode_group(byte_count, record.elements)
    # The group of variable-length elements is empty.
    return _encode_frame(data + struct.pack(">2xB", 1))


def encode_response_frame(text: str) -> bytes:
    prefix = struct.pack(">BBBI", CODEC_12, 1, RESPONSE_TYPE, len(text))
    return _encode_frame(prefix + text.encode("ascii") + b"\x01")


async def read_command(reader: asyncio.StreamReader) -> str:
    # A record acknowledgement is a non-zero 4-byte count; a frame begins with four zero bytes.
    while await reader.readexactly(4) != bytes(4):
        continue
    data_length = int.from_bytes(await reader.readexactly(4))
    data_and_crc = await reader.readexactly(data_length + 4)
    return data_and_crc[7:-5].decode("ascii")


def _encode_group(byte_count: int, elements: dict[IoId, int]) -> bytes:
    encoded_elements = [
        io_id.to_bytes(2) + value.to_bytes(byte_count, signed=value < 0)
        for io_id, value in elements.items()
        if io_id in IO_IDS_BY_BYTE_COUNT[byte_count]
    ]
    return struct.pack(">H", len(encoded_elements)) + b"".join(encoded_elements)


def _encode_frame(data: bytes) -> bytes:
    return struct.pack(">4xI", len(data)) + data + struct.pack(">I", crc16.arc(data))
