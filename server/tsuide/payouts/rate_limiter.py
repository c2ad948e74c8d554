import asyncio
import time


class RequestRateLimiter:
    """Spaces requests evenly, in order of arrival."""

    def __init__(self, requests_per_second: float) -> None:
        self._interval_seconds = 1 / requests_per_second
        self._next_request_time = 0.0
        self._lock = asyncio.Lock()

    async def acquire_permit(self) -> None:
        async with self._lock:
            await asyncio.sleep(self._next_request_time - time.monotonic())
            # Counting from the planned time keeps timer overshoot from lowering the rate.
            # The lower bound limits the burst after an idle period or a stall to two requests.
            self._next_request_time = max(
                self._next_request_time + self._interval_seconds, time.monotonic()
            )
