from datetime import UTC, datetime, timedelta, timezone
from typing import Protocol

JAPAN_TIME_ZONE = timezone(timedelta(hours=9), "JST")


class Clock(Protocol):
    def get_current_time(self) -> datetime: ...


class SystemClock:
    def get_current_time(self) -> datetime:
        return datetime.now(UTC)
