from contextlib import suppress
from itertools import pairwise

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from firstfix.gateway.errors import ProtocolError
from firstfix.gateway.teltonika.frames import decode_frame
from firstfix.gateway.teltonika.status import convert_record
from firstfix.gateway.teltonika.stream import StreamDecoder
from tests.gateway.frame_builders import (
    PING,
    build_data_frame,
    build_frame,
    build_handshake,
    build_message_frame,
    build_record,
)

IMEI = "490154203237518"
HANDSHAKE = build_handshake(IMEI)

records = st.builds(
    build_record,
    timestamp_ms=st.integers(0, 2**64 - 1),
    latitude=st.integers(-(2**31), 2**31 - 1),
    longitude=st.integers(-(2**31), 2**31 - 1),
    satellite_count=st.integers(0, 255),
    io_elements=st.dictionaries(
        st.sampled_from([21, 66, 69, 72, 182, 200, 201, 65_535]),
        st.binary(max_size=9) | st.just(b"\xff" * 200),
    ),
)
data_frames = st.lists(records, max_size=3).map(lambda items: build_data_frame(*items))
messages = data_frames | st.builds(build_message_frame, st.binary()) | st.just(PING)


def decode_chunks(*chunks):
    decoder = StreamDecoder()
    imei, frames = None, []
    for chunk in chunks:
        decoder.append_data(chunk)
        if imei := imei or decoder.decode_handshake():
            frames.extend(decoder.decode_frames())
    return imei, frames


@settings(deadline=None)
@given(st.lists(messages, max_size=5), st.data())
def test_any_split_of_a_stream_decodes_the_same(sent_messages, data):
    stream = PING + HANDSHAKE + b"".join(sent_messages)
    offsets = sorted(data.draw(st.lists(st.integers(0, len(stream)))))
    chunks = [stream[start:end] for start, end in pairwise([0, *offsets, len(stream)])]

    expected_frames = [decode_frame(message) for message in sent_messages if message != PING]
    assert decode_chunks(*chunks) == (IMEI, expected_frames)


def test_decodes_a_stream_that_arrives_one_byte_at_a_time():
    frame = build_data_frame(build_record(longitude=-1))
    stream = HANDSHAKE + frame + PING + frame

    _imei, frames = decode_chunks(*(bytes([byte]) for byte in stream))

    assert frames == [decode_frame(frame)] * 2


@settings(deadline=None)
@given(st.sampled_from([b"", HANDSHAKE]), st.binary() | st.builds(build_frame, st.binary()))
def test_arbitrary_bytes_raise_only_protocol_error(prefix, data):
    with suppress(ProtocolError):
        _imei, frames = decode_chunks(prefix + data)
        assert len(frames) <= 1


@settings(deadline=None, max_examples=300)
@given(data_frames, st.integers(min_value=0), st.binary(min_size=1, max_size=4))
def test_corrupt_data_with_a_valid_crc_raises_only_protocol_error(frame, offset, replacement):
    data = bytearray(frame[8:-4])
    offset %= len(data)
    data[offset : offset + len(replacement)] = replacement

    with suppress(ProtocolError):
        _imei, frames = decode_chunks(HANDSHAKE + build_frame(bytes(data)))
        assert len(frames) == 1


@settings(deadline=None)
@given(records)
def test_any_record_converts_to_a_status_with_coordinates_in_range(record):
    status = convert_record(decode_frame(build_data_frame(record)).records[0])

    assert abs(status.latitude or 0) <= 90
    assert abs(status.longitude or 0) <= 180


@pytest.mark.parametrize("data", [b"GET / HTTP/1.1", build_handshake("49015420323751x")])
def test_rejects_a_malformed_handshake(data):
    with pytest.raises(ProtocolError, match="IMEI"):
        decode_chunks(data)
