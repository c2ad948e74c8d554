"""When the weekly batch is due."""

from datetime import UTC, datetime, timedelta

from apscheduler.triggers.cron import CronTrigger

from tsuide.clock import JAPAN_TIME_ZONE

PAYOUT_TRIGGER = CronTrigger(day_of_week="fri", hour=10, timezone=JAPAN_TIME_ZONE)
PAYOUT_INTERVAL = timedelta(weeks=1)


def get_next_payout_time(now: datetime) -> datetime:
    next_payout_time: datetime = PAYOUT_TRIGGER.get_next_fire_time(None, now)
    return next_payout_time.astimezone(UTC)


def get_previous_payout_time(now: datetime) -> datetime:
    return get_next_payout_time(now) - PAYOUT_INTERVAL
