from firstfix.diagnostics.statuses import record_status_batches
from firstfix.gateway.batching import BatchRunner
from firstfix.gateway.connection_records import (
    find_idle_connection_ids,
    record_connections,
    record_disconnections,
)
from firstfix.gateway.transactions import TransactionRunner

MAX_BATCH_SIZE = 250
# When a fleet connects at once, trackers are then accepted no faster than their records are stored.
MAX_HANDSHAKE_BATCH_SIZE = 100


class TrackerStore:
    """The operations that every connection needs run in batches. Others go through `runner`."""

    def __init__(self, runner: TransactionRunner) -> None:
        self.runner = runner
        self.handshakes = BatchRunner(runner, record_connections, MAX_HANDSHAKE_BATCH_SIZE)
        self.statuses = BatchRunner(runner, record_status_batches, MAX_BATCH_SIZE)
        self.idle_checks = BatchRunner(runner, find_idle_connection_ids, MAX_BATCH_SIZE)
        self.disconnections = BatchRunner(runner, record_disconnections, MAX_BATCH_SIZE)
