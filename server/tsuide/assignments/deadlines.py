"""The clock rules for actions that the app may have queued while offline."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from tsuide.assignments.models import Assignment, AssignmentStatus, CompletionReport
from tsuide.errors import ConflictError, ErrorCode

ASSIGNMENT_DURATION = timedelta(hours=24)
CORRECTION_DURATION = timedelta(hours=72)
REPORT_GRACE_PERIOD = timedelta(hours=24)


@dataclass(frozen=True)
class ActionWindow:
    """The period in which the worker may act. The request may arrive a grace period later."""

    opened_at: datetime
    deadline_at: datetime

    @property
    def arrival_deadline_at(self) -> datetime:
        return self.deadline_at + REPORT_GRACE_PERIOD

    def resolve_time(self, client_time: datetime | None, now: datetime) -> datetime:
        """Return when the action happened, or raise if it happened or arrived too late.

        `client_time` is clamped to the period from `opened_at` to arrival, so that a wrong device
        clock cannot void an action that arrives before the deadline.
        """
        action_time = min(max(client_time or now, self.opened_at), now)
        if action_time > self.deadline_at:
            raise ConflictError(
                ErrorCode.ASSIGNMENT_EXPIRED,
                f"action time {action_time.isoformat()} is after "
                f"deadline_at={self.deadline_at.isoformat()}",
            )
        if now > self.arrival_deadline_at:
            raise ConflictError(
                ErrorCode.ASSIGNMENT_EXPIRED,
                f"request arrived after arrival_deadline_at={self.arrival_deadline_at.isoformat()}",
            )
        return action_time


def get_assignment_window(assignment: Assignment) -> ActionWindow:
    return ActionWindow(assignment.applied_at, assignment.deadline_at)


def get_correction_window(report: CompletionReport | None) -> ActionWindow | None:
    if report is None or report.correction_requested_at is None:
        return None
    requested_at = report.correction_requested_at
    return ActionWindow(requested_at, requested_at + CORRECTION_DURATION)


def resolve_action_time(
    assignment: Assignment, client_time: datetime | None, now: datetime
) -> datetime:
    """Return when a start, cancellation or first report happened, or raise if it is refused."""
    if assignment.status not in (AssignmentStatus.ACTIVE, AssignmentStatus.EXPIRED):
        raise ConflictError(
            ErrorCode.ASSIGNMENT_NOT_ACTIVE, f"status is {assignment.status}, expected active"
        )
    return get_assignment_window(assignment).resolve_time(client_time, now)


def resolve_submission_time(
    assignment: Assignment,
    latest_report: CompletionReport | None,
    client_time: datetime,
    now: datetime,
) -> datetime:
    """Return when a first report or a revision was submitted, or raise if it is refused."""
    correction_window = get_correction_window(latest_report)
    if correction_window is None:
        return resolve_action_time(assignment, client_time, now)
    if assignment.status != AssignmentStatus.CORRECTION_REQUESTED:
        raise ConflictError(
            ErrorCode.ASSIGNMENT_EXPIRED,
            f"the correction request has lapsed, and status is {assignment.status}",
        )
    return correction_window.resolve_time(client_time, now)
