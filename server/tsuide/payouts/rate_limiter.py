import asyncio
import time

# Requests that a busy event loop delayed may catch up by this much, which keeps the average rate
# and bounds any one second to 110% of it, plus two requests.
MAX_CATCH_UP_SECONDS = 0.1


class RequestRateLimiter:
    """Spaces requests evenly, in order of arrival."""

    def __init__(self, requests_per_second: float) -> None:
        self._interval_seconds = 1 / requests_per_second
        self._next_request_time = 0.0
        self._lock = asyncio.Lock()

    async def acquire_permit(self) -> None:
        async with self._lock:
            await asyncio.sleep(self._next_request_time - time.monotonic())
            self._next_request_time = max(
                self._next_request_time + self._interval_seconds,
                time.monotonic() - MAX_CATCH_UP_SECONDS,
            )
