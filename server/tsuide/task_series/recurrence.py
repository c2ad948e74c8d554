"""Turns a recurrence rule into availability windows. The preview and the creation both use it."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from itertools import islice, pairwise

from tsuide.clock import JAPAN_TIME_ZONE
from tsuide.errors import InvalidFieldError
from tsuide.task_series.schemas import Occurrence, RecurrenceRule
from tsuide.tasks.editing import check_availability_window

MAX_OCCURRENCES = 60


def generate_opening_times(rule: RecurrenceRule) -> Iterator[datetime]:
    """Yield, without end, the time of day of `available_from` on each of the rule's weekdays."""
    opening_time = rule.available_from.astimezone(JAPAN_TIME_ZONE)
    while True:
        if opening_time.isoweekday() in rule.weekdays:
            yield opening_time
        opening_time += timedelta(days=1)


def generate_occurrences(rule: RecurrenceRule) -> Iterator[Occurrence]:
    window_length = rule.available_until - rule.available_from
    for opening_time, next_opening_time in pairwise(generate_opening_times(rule)):
        if opening_time.date() > rule.end_date:
            return
        # Overlapping windows would offer the same work to two workers at once.
        closing_time = min(opening_time + window_length, next_opening_time)
        yield Occurrence(available_from=opening_time, available_until=closing_time)


def compute_occurrences(rule: RecurrenceRule, now: datetime) -> list[Occurrence]:
    """Return the rule's windows that have not closed, earliest first."""
    check_availability_window(rule.available_from, rule.available_until)
    unclosed = (item for item in generate_occurrences(rule) if item.available_until > now)
    occurrences = list(islice(unclosed, MAX_OCCURRENCES + 1))
    if not occurrences:
        message = f"weekdays={rule.weekdays} yields no occurrence by {rule.end_date}"
        raise InvalidFieldError("end_date", "no_occurrences", message)
    if len(occurrences) > MAX_OCCURRENCES:
        message = f"expected at most {MAX_OCCURRENCES} occurrences by {rule.end_date}"
        raise InvalidFieldError("end_date", "too_many_occurrences", message)
    return occurrences
