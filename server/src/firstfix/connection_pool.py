import asyncio
from functools import cached_property

from sqlalchemy import AsyncAdaptedQueuePool, PoolProxiedConnection
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.util import await_


class FifoPool(AsyncAdaptedQueuePool):
    """Serves its callers in order of arrival.

    In the base class, a new caller can take a released connection before the first waiter has
    resumed. That waiter moves to the end of the queue, and under load some starve until timeout.
    """

    def connect(self) -> PoolProxiedConnection:
        await_(self._acquire_checkout_lock())
        try:
            return super().connect()
        finally:
            self._checkout_lock.release()

    @cached_property
    def _checkout_lock(self) -> asyncio.Lock:
        return asyncio.Lock()

    async def _acquire_checkout_lock(self) -> None:
        try:
            async with asyncio.timeout(self.timeout()):
                await self._checkout_lock.acquire()
        except TimeoutError as error:
            raise PoolTimeoutError(f"no connection within {self.timeout()} seconds") from error
