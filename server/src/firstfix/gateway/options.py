from collections.abc import Sequence
from dataclasses import dataclass
from ipaddress import IPv4Network, IPv6Network, ip_address

from firstfix.commands.models import CONNECTION_IDLE_TIMEOUT

MAX_CONNECTION_COUNT = 20_000


@dataclass(frozen=True)
class GatewayOptions:
    host: str
    port: int
    allowed_networks: Sequence[IPv4Network | IPv6Network] = ()
    max_connection_count: int = MAX_CONNECTION_COUNT
    handshake_timeout_seconds: float = 30
    idle_timeout_seconds: float = CONNECTION_IDLE_TIMEOUT.total_seconds()
    response_timeout_seconds: float = 30
    # For what a working tracker may never send: a record, or a response to `setparam`.
    optional_response_timeout_seconds: float = 8

    def is_address_allowed(self, peer_address: str) -> bool:
        """An empty `allowed_networks` allows every address."""
        address = ip_address(peer_address)
        return not self.allowed_networks or any(
            address in network for network in self.allowed_networks
        )
