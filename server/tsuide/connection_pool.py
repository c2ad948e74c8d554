import asyncio
from functools import cached_property

from sqlalchemy import AsyncAdaptedQueuePool, PoolProxiedConnection
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.util import await_


class FifoConnectionPool(AsyncAdaptedQueuePool):
    """Serves waiting callers in order of arrival.

    In the default pool a new caller can take a returned connection before the woken waiter runs,
    which then queues again. Under load some callers wait ten times the mean, and time out.
    """

    waiter_count = 0

    @cached_property
    def waiter_lock(self) -> asyncio.Lock:
        return asyncio.Lock()

    async def acquire_waiter_lock(self) -> None:
        try:
            async with asyncio.timeout(self.timeout()):
                await self.waiter_lock.acquire()
        except TimeoutError as error:
            raise PoolTimeoutError(f"no connection within timeout={self.timeout()} s") from error

    def connect(self) -> PoolProxiedConnection:
        if self.waiter_count == 0 and self.checkedout() < self.size():
            return super().connect()
        self.waiter_count += 1
        try:
            await_(self.acquire_waiter_lock())
            try:
                return super().connect()
            finally:
                self.waiter_lock.release()
        finally:
            self.waiter_count -= 1
