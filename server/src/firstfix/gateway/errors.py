class ProtocolError(Exception):
    """The received bytes do not conform to the tracker protocol."""
