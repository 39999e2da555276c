"""Builds the frames that a tracker sends."""

import struct

from fastcrc import crc16

from firstfix.clock import get_current_time

CODEC_8 = 0x08
CODEC_8_EXTENDED = 0x8E
CODEC_16 = 0x10
PING = b"\xff"

DOOR = 2
SIGNAL_LEVEL = 21
SUPPLY_VOLTAGE = 66
GNSS_STATUS = 69
TEMPERATURE = 72
DRIVER_KEY = 78
HDOP = 182
FUEL_LEVEL = 201
IGNITION = 239
VIN = 256

VALID_IO_ELEMENTS = {
    SIGNAL_LEVEL: b"\x04",
    GNSS_STATUS: b"\x01",
    HDOP: (8).to_bytes(2),
    SUPPLY_VOLTAGE: (12_600).to_bytes(2),
}


def get_timestamp_ms(offset_seconds=0):
    return int((get_current_time().timestamp() + offset_seconds) * 1000)


def build_handshake(imei):
    return len(imei).to_bytes(2) + imei.encode()


def build_frame(data):
    return bytes(4) + len(data).to_bytes(4) + data + crc16.arc(data).to_bytes(4)


def build_record(
    codec=CODEC_8_EXTENDED,
    timestamp_ms=None,
    latitude=515_074_000,
    longitude=-1_278_000,
    satellite_count=9,
    io_elements=VALID_IO_ELEMENTS,
):
    timestamp_ms = get_timestamp_ms() if timestamp_ms is None else timestamp_ms
    fields = (timestamp_ms, 1, longitude, latitude, -6, 90, satellite_count, 50)
    return struct.pack(">QBiihHBH", *fields) + build_io_block(codec, io_elements)


def build_io_block(codec, io_elements):
    id_size = 1 if codec == CODEC_8 else 2
    count_size = 2 if codec == CODEC_8_EXTENDED else 1
    generation_type = b"\x07" if codec == CODEC_16 else b""
    fixed_groups = {1: [], 2: [], 4: [], 8: []}
    variable_group = []
    for io_id, value in io_elements.items():
        if len(value) in fixed_groups:
            fixed_groups[len(value)].append(io_id.to_bytes(id_size) + value)
        else:
            variable_group.append(io_id.to_bytes(id_size) + len(value).to_bytes(2) + value)
    groups = [*fixed_groups.values(), *([variable_group] if codec == CODEC_8_EXTENDED else [])]
    header = bytes(id_size) + generation_type + len(io_elements).to_bytes(count_size)
    return header + b"".join(len(group).to_bytes(count_size) + b"".join(group) for group in groups)


def build_data_frame(*records, codec=CODEC_8_EXTENDED):
    return build_frame(bytes([codec, len(records)]) + b"".join(records) + bytes([len(records)]))


def build_message_frame(payload, codec=0x0C, message_type=0x06):
    return build_frame(struct.pack(">BBBI", codec, 1, message_type, len(payload)) + payload + b"\1")
