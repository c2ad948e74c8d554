"""The clock rules for actions that the app may have queued while offline."""

from datetime import datetime, timedelta

from tsuide.assignments.models import Assignment, AssignmentStatus
from tsuide.errors import ConflictError, ErrorCode

ASSIGNMENT_DURATION = timedelta(hours=24)
REPORT_GRACE_PERIOD = timedelta(hours=24)


def compute_arrival_deadline(assignment: Assignment) -> datetime:
    return assignment.deadline_at + REPORT_GRACE_PERIOD


def resolve_action_time(
    assignment: Assignment, client_time: datetime | None, now: datetime
) -> datetime:
    """Return when a start, cancellation or report happened, or raise if it is not accepted.

    `client_time` is clamped to the period from Apply to arrival, so that a wrong device clock
    cannot void an action that arrives before the deadline.
    """
    if assignment.status not in (AssignmentStatus.ACTIVE, AssignmentStatus.EXPIRED):
        raise ConflictError(
            ErrorCode.ASSIGNMENT_NOT_ACTIVE, f"status is {assignment.status}, expected active"
        )
    action_time = min(max(client_time or now, assignment.applied_at), now)
    if action_time > assignment.deadline_at:
        raise ConflictError(
            ErrorCode.ASSIGNMENT_EXPIRED,
            f"action time {action_time.isoformat()} is after "
            f"deadline_at={assignment.deadline_at.isoformat()}",
        )
    arrival_deadline = compute_arrival_deadline(assignment)
    if now > arrival_deadline:
        raise ConflictError(
            ErrorCode.ASSIGNMENT_EXPIRED,
            f"request arrived after arrival_deadline_at={arrival_deadline.isoformat()}",
        )
    return action_time
