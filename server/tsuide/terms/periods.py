"""The review and payment periods. The Freelance Act counts from the receipt of the work."""

from datetime import datetime, timedelta

from tsuide.assignments.deadlines import get_assignment_window
from tsuide.assignments.models import Assignment
from tsuide.payouts.schedule import get_next_payout_time

REVIEW_PERIOD = timedelta(days=7)
PAYMENT_WARNING_PERIOD = timedelta(days=45)
LEGAL_PAYMENT_PERIOD = timedelta(days=60)


def compute_payment_due_time(assignment: Assignment) -> datetime:
    """Return the batch that pays a report which arrives and is approved at the last moment.

    The Act requires a specific date at engagement, so it depends only on what Apply stored.
    """
    arrival_deadline_at = get_assignment_window(assignment).arrival_deadline_at
    return get_next_payout_time(arrival_deadline_at + REVIEW_PERIOD)
