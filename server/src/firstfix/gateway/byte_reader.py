from firstfix.gateway.errors import ProtocolError


class ByteReader:
    """Reads consecutive big-endian fields, and raises ProtocolError past the end of the data."""

    def __init__(self, data: bytes) -> None:
        self._data = data
        self._offset = 0

    @property
    def remaining_size(self) -> int:
        return len(self._data) - self._offset

    def read_bytes(self, size: int) -> bytes:
        if size > self.remaining_size:
            raise ProtocolError(
                f"field size {size} at offset {self._offset} exceeds data size {len(self._data)}"
            )
        self._offset += size
        return self._data[self._offset - size : self._offset]

    def read_integer(self, size: int, *, signed: bool = False) -> int:
        return int.from_bytes(self.read_bytes(size), signed=signed)
