import pytest

from firstfix.gateway.errors import ProtocolError
from firstfix.gateway.teltonika.frames import decode_frame, decode_frame_size, encode_command
from firstfix.gateway.teltonika.records import Record
from tests.gateway.frame_builders import (
    CODEC_8,
    CODEC_8_EXTENDED,
    CODEC_16,
    build_data_frame,
    build_frame,
    build_message_frame,
    build_record,
)

RECORD = build_record()
FRAME = build_data_frame(RECORD)


@pytest.mark.parametrize("codec", [CODEC_8, CODEC_8_EXTENDED, CODEC_16])
def test_decodes_every_record_of_a_frame(codec):
    io_elements = {21: b"\x03", 66: b"\x31\x38", 16: b"\0\0\1\2", 78: bytes(range(8))}
    first_record = build_record(codec, 1000, -334_379_000, 706_496_000, 7, io_elements)
    second_record = build_record(codec, 2000, 1, -1, 0, {})

    frame = decode_frame(build_data_frame(first_record, second_record, codec=codec))

    assert frame.records == [
        Record(1000, 706_496_000, -334_379_000, 7, io_elements),
        Record(2000, -1, 1, 0, {}),
    ]


@pytest.mark.parametrize("size", [0, 17, 600])
def test_decodes_a_variable_length_element(size):
    io_elements = {385: b"\xab" * size}

    frame = decode_frame(build_data_frame(build_record(io_elements=io_elements)))

    assert frame.records[0].io_elements == io_elements


@pytest.mark.parametrize(
    ("codec", "message_type", "expected"),
    [(0x0C, 0x06, True), (0x0C, 0x0D, False), (0x0D, 0x06, False), (0x0F, 0x0B, False)],
)
def test_only_codec_12_type_6_is_a_command_response(codec, message_type, expected):
    frame = decode_frame(build_message_frame(b"text", codec, message_type))

    assert frame.is_command_response is expected


def test_encodes_a_command_as_codec_12():
    assert encode_command("getver") == build_message_frame(b"getver", message_type=0x05)


@pytest.mark.parametrize(
    ("frame", "message"),
    [
        pytest.param(b"\x01" + FRAME[1:], "preamble", id="preamble"),
        pytest.param(FRAME[:-1], "frame size", id="truncated"),
        pytest.param(FRAME[:-1] + bytes([FRAME[-1] ^ 1]), "CRC", id="crc"),
        pytest.param(build_frame(b"\x07\x00\x00"), "codec_id 0x07", id="codec"),
        pytest.param(build_frame(b"\x8e\x01" + RECORD + b"\x02"), "record_count is 2", id="count"),
        pytest.param(build_frame(b"\x8e\x02" + RECORD + b"\x02"), "exceeds data", id="overrun"),
        pytest.param(build_frame(b"\x8e\x01" + RECORD + b"\x01\x00"), "bytes follow", id="excess"),
    ],
)
def test_rejects_a_malformed_frame(frame, message):
    with pytest.raises(ProtocolError, match=message):
        decode_frame(frame)


def test_rejects_an_oversized_frame_from_its_header_alone():
    with pytest.raises(ProtocolError, match="data_length 70000 exceeds MAX_FRAME_BYTES 65536"):
        decode_frame_size((70_000).to_bytes(8))
