"""Incremental decoding of the byte stream that a tracker sends."""

from collections.abc import Iterator

from firstfix.gateway.errors import ProtocolError
from firstfix.gateway.teltonika.frames import (
    HEADER_BYTES,
    DataFrame,
    MessageFrame,
    decode_frame,
    decode_frame_size,
)

PING = b"\xff"
IMEI_LENGTH = 15
HANDSHAKE_PREFIX = IMEI_LENGTH.to_bytes(2)
HANDSHAKE_BYTES = len(HANDSHAKE_PREFIX) + IMEI_LENGTH


class StreamDecoder:
    """Buffers received bytes until they form the handshake, and then frames. It does no I/O."""

    def __init__(self) -> None:
        self._buffer = b""

    def append_data(self, data: bytes) -> None:
        # The buffer begins at a frame boundary, which is the only offset where 0xFF is a ping.
        self._buffer = (self._buffer + data).lstrip(PING)

    def decode_handshake(self) -> str | None:
        """Return the IMEI, or None if the handshake is incomplete."""
        prefix = self._buffer[: len(HANDSHAKE_PREFIX)]
        if len(prefix) == len(HANDSHAKE_PREFIX) and prefix != HANDSHAKE_PREFIX:
            raise ProtocolError(f"IMEI length is {int.from_bytes(prefix)}, expected {IMEI_LENGTH}")
        if len(self._buffer) < HANDSHAKE_BYTES:
            return None
        imei = self._consume_bytes(HANDSHAKE_BYTES).removeprefix(HANDSHAKE_PREFIX)
        if not imei.isdigit():
            raise ProtocolError(f"IMEI {imei!r} contains a byte that is not a digit")
        return imei.decode("ascii")

    def decode_frames(self) -> Iterator[DataFrame | MessageFrame]:
        """Yield each complete frame, and keep an incomplete one in the buffer."""
        while len(self._buffer) >= HEADER_BYTES:
            frame_size = decode_frame_size(self._buffer)
            if len(self._buffer) < frame_size:
                return
            yield decode_frame(self._consume_bytes(frame_size))

    def _consume_bytes(self, size: int) -> bytes:
        data = self._buffer[:size]
        self._buffer = self._buffer[size:].lstrip(PING)
        return data
