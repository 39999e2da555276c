"""The records of Codec 8, 8 Extended and 16."""

from dataclasses import dataclass

from firstfix.gateway.byte_reader import ByteReader

FIXED_VALUE_SIZES = (1, 2, 4, 8)


@dataclass(frozen=True)
class RecordLayout:
    """Field sizes, in bytes, of a codec's IO block."""

    id_size: int
    count_size: int
    generation_type_size: int = 0
    has_variable_elements: bool = False


RECORD_LAYOUTS_BY_CODEC_ID = {
    0x08: RecordLayout(id_size=1, count_size=1),
    0x8E: RecordLayout(id_size=2, count_size=2, has_variable_elements=True),
    0x10: RecordLayout(id_size=2, count_size=1, generation_type_size=1),
}


@dataclass(frozen=True)
class Record:
    """A record's unscaled values. Coordinates are degrees multiplied by 10^7."""

    timestamp_ms: int
    longitude: int
    latitude: int
    satellite_count: int
    io_elements: dict[int, bytes]


def read_record(reader: ByteReader, layout: RecordLayout) -> Record:
    timestamp_ms = reader.read_integer(8)
    _priority = reader.read_bytes(1)
    longitude = reader.read_integer(4, signed=True)
    latitude = reader.read_integer(4, signed=True)
    _altitude_and_heading = reader.read_bytes(4)
    satellite_count = reader.read_integer(1)
    _speed = reader.read_bytes(2)
    io_elements = _read_io_elements(reader, layout)
    return Record(timestamp_ms, longitude, latitude, satellite_count, io_elements)


def _read_io_elements(reader: ByteReader, layout: RecordLayout) -> dict[int, bytes]:
    _event_io_id = reader.read_bytes(layout.id_size)
    _generation_type = reader.read_bytes(layout.generation_type_size)
    _total_count = reader.read_bytes(layout.count_size)
    io_elements = {}
    for value_size in FIXED_VALUE_SIZES:
        for _ in range(reader.read_integer(layout.count_size)):
            io_id = reader.read_integer(layout.id_size)
            io_elements[io_id] = reader.read_bytes(value_size)
    if layout.has_variable_elements:
        for _ in range(reader.read_integer(layout.count_size)):
            io_id = reader.read_integer(layout.id_size)
            io_elements[io_id] = reader.read_bytes(reader.read_integer(2))
    return io_elements
