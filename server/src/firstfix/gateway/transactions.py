import asyncio
import time
from collections.abc import Awaitable, Callable
from typing import Concatenate, ParamSpec, TypeVar

from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.database import SessionFactory

# A tracker waits 30 s for an acknowledgement, and then reconnects and resends its records.
RETRY_TIMEOUT_SECONDS = 25
RETRY_DELAY_SECONDS = 0.5

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


async def run_transaction(
    session_factory: SessionFactory,
    operation: Callable[Concatenate[AsyncSession, Parameters], Awaitable[Result]],
    *args: Parameters.args,
    **kwargs: Parameters.kwargs,
) -> Result:
    """Retry an idempotent `operation`, so that a database restart closes no tracker connection."""
    deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
    while True:
        try:
            async with session_factory.begin() as session:
                return await operation(session, *args, **kwargs)
        except OperationalError:
            if time.monotonic() >= deadline:
                raise
        await asyncio.sleep(RETRY_DELAY_SECONDS)
