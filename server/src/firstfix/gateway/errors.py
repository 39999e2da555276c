class ProtocolError(Exception):
    """The received bytes do not conform to the tracker protocol."""


class CommandRejectedError(Exception):
    """The tracker responded that it does not know the command or one of its parameters."""
