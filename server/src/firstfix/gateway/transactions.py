import asyncio
import time
from collections.abc import Awaitable, Callable
from typing import Concatenate, ParamSpec, TypeVar

from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.database import POOL_SIZE, SessionFactory

# A tracker waits 30 s for an acknowledgement, and then reconnects and resends its records.
RETRY_TIMEOUT_SECONDS = 25
RETRY_DELAY_SECONDS = 0.5

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")


class TransactionRunner:
    def __init__(self, session_factory: SessionFactory) -> None:
        self._session_factory = session_factory
        # The pool's own queue times out, which would close connections when many arrive at once.
        self._semaphore = asyncio.Semaphore(POOL_SIZE)

    async def run_transaction(
        self,
        operation: Callable[Concatenate[AsyncSession, ParametersT], Awaitable[ResultT]],
        *args: ParametersT.args,
        **kwargs: ParametersT.kwargs,
    ) -> ResultT:
        """Retry an idempotent `operation`, so that a database restart disconnects no tracker."""
        deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
        while True:
            try:
                async with self._semaphore, self._session_factory.begin() as session:
                    return await operation(session, *args, **kwargs)
            except OperationalError:
                if time.monotonic() >= deadline:
                    raise
            await asyncio.sleep(RETRY_DELAY_SECONDS)
