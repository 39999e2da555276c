"""Encoding and decoding of single frames."""

import struct
from dataclasses import dataclass

from fastcrc import crc16

from firstfix.gateway.byte_reader import ByteReader
from firstfix.gateway.errors import ProtocolError
from firstfix.gateway.teltonika.records import RECORD_LAYOUTS_BY_CODEC_ID, Record, read_record

PREAMBLE = bytes(4)
HEADER_BYTES = 8
CRC_BYTES = 4
MAX_FRAME_BYTES = 65_536

HANDSHAKE_ACCEPTED = b"\x01"
HANDSHAKE_REJECTED = b"\x00"

COMMAND_CODEC_ID = 0x0C
MESSAGE_CODEC_IDS = frozenset({COMMAND_CODEC_ID, 0x0D, 0x0E, 0x0F})
COMMAND_MESSAGE_TYPE = 0x05
RESPONSE_MESSAGE_TYPE = 0x06


@dataclass(frozen=True)
class DataFrame:
    records: list[Record]


@dataclass(frozen=True)
class MessageFrame:
    codec_id: int
    message_type: int
    payload: bytes

    @property
    def is_command_response(self) -> bool:
        return self.codec_id == COMMAND_CODEC_ID and self.message_type == RESPONSE_MESSAGE_TYPE

    @property
    def text(self) -> str:
        # Serial accessories send binary payloads with the message type of a command response.
        return self.payload.decode("ascii", errors="replace")


def decode_frame_size(header: bytes) -> int:
    """Return the size of the whole frame that begins with `header`."""
    reader = ByteReader(header)
    if (preamble := reader.read_bytes(len(PREAMBLE))) != PREAMBLE:
        raise ProtocolError(f"preamble is {preamble.hex()}, expected {PREAMBLE.hex()}")
    if (data_length := reader.read_integer(4)) > MAX_FRAME_BYTES:
        raise ProtocolError(f"data_length {data_length} exceeds MAX_FRAME_BYTES {MAX_FRAME_BYTES}")
    return HEADER_BYTES + data_length + CRC_BYTES


def decode_frame(frame: bytes) -> DataFrame | MessageFrame:
    if len(frame) != (expected_size := decode_frame_size(frame)):
        raise ProtocolError(f"frame size is {len(frame)}, expected {expected_size}")
    data = frame[HEADER_BYTES:-CRC_BYTES]
    crc = int.from_bytes(frame[-CRC_BYTES:])
    if crc != (expected_crc := crc16.arc(data)):
        raise ProtocolError(f"CRC is {crc:#06x}, expected {expected_crc:#06x}")
    reader = ByteReader(data)
    codec_id = reader.read_integer(1)
    if codec_id in RECORD_LAYOUTS_BY_CODEC_ID:
        return _read_data_frame(reader, codec_id)
    if codec_id in MESSAGE_CODEC_IDS:
        return _read_message_frame(reader, codec_id)
    raise ProtocolError(f"codec_id {codec_id:#04x} is not supported")


def encode_command(text: str) -> bytes:
    payload = text.encode("ascii")
    message_count = 1
    prefix = struct.pack(
        ">BBBI", COMMAND_CODEC_ID, message_count, COMMAND_MESSAGE_TYPE, len(payload)
    )
    data = prefix + payload + message_count.to_bytes()
    return PREAMBLE + len(data).to_bytes(4) + data + crc16.arc(data).to_bytes(CRC_BYTES)


def encode_acknowledgement(record_count: int) -> bytes:
    return record_count.to_bytes(4)


def _read_data_frame(reader: ByteReader, codec_id: int) -> DataFrame:
    layout = RECORD_LAYOUTS_BY_CODEC_ID[codec_id]
    record_count = reader.read_integer(1)
    records = [read_record(reader, layout) for _ in range(record_count)]
    if (trailing_count := reader.read_integer(1)) != record_count:
        raise ProtocolError(f"trailing record_count is {trailing_count}, expected {record_count}")
    if reader.remaining_size:
        raise ProtocolError(f"{reader.remaining_size} bytes follow the trailing record_count")
    return DataFrame(records)


def _read_message_frame(reader: ByteReader, codec_id: int) -> MessageFrame:
    _message_count = reader.read_bytes(1)
    message_type = reader.read_integer(1)
    payload = reader.read_bytes(reader.read_integer(4))
    return MessageFrame(codec_id, message_type, payload)
