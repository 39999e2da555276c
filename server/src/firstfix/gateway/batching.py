"""Group commit: a transaction's round trips cost far more than one more row in it."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from typing import Generic, TypeVar

from sqlalchemy.exc import DataError, IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.gateway.transactions import TransactionRunner

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")


class BatchRunner(Generic[ItemT, ResultT]):
    """Runs one transaction at a time. Items that arrive during it form the next batch."""

    def __init__(
        self,
        runner: TransactionRunner,
        operation: Callable[[AsyncSession, Sequence[ItemT]], Awaitable[ResultT]],
        max_batch_size: int,
    ) -> None:
        self._runner = runner
        self._operation = operation
        self._max_batch_size = max_batch_size
        self._lock = asyncio.Lock()
        self._next_items: list[ItemT] = []
        self._next_task: asyncio.Task[ResultT] | None = None

    async def submit_item(self, item: ItemT) -> ResultT:
        """Return the result of the batch that contains `item`, after its commit."""
        if self._next_task is None or len(self._next_items) == self._max_batch_size:
            self._next_items = []
            self._next_task = asyncio.create_task(self._run_batch(self._next_items))
        self._next_items.append(item)
        try:
            return await asyncio.shield(self._next_task)
        except (DataError, IntegrityError):
            # The invalid item can be another caller's.
            return await self._runner.run_transaction(self._operation, [item])

    async def _run_batch(self, items: list[ItemT]) -> ResultT:
        async with self._lock:
            if items is self._next_items:
                self._next_task = None
            return await self._runner.run_transaction(self._operation, items)
