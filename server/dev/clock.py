from datetime import UTC, datetime, timedelta


class FakeClock:
    """Follows the system clock, or stays at `frozen_at`, and can be advanced."""

    def __init__(self, frozen_at: datetime | None = None) -> None:
        self.frozen_at = frozen_at
        self.offset = timedelta()

    def get_current_time(self) -> datetime:
        return (self.frozen_at or datetime.now(UTC)) + self.offset

    def advance_time(self, duration: timedelta) -> None:
        self.offset += duration
