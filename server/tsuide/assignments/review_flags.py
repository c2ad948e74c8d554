"""The facts about a report that deserve the reviewer's attention."""

from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from tsuide.assignments.models import (
    PAYABLE_STATUSES,
    Assignment,
    CompletionReport,
    ReportStatus,
    build_overdue_condition,
)
from tsuide.assignments.review_schemas import (
    OverlappingAssignment,
    ReviewFlag,
)
from tsuide.statements import NOW, build_in_condition
from tsuide.users.models import User

MAX_CHECK_IN_DISTANCE_METERS = 300

REVIEWED_ASSIGNMENT = aliased(Assignment)
OVERLAPS_QUERY = (
    select(
        REVIEWED_ASSIGNMENT.id.label("reviewed_id"),
        Assignment.id,
        Assignment.status,
        Assignment.applied_at,
        User.full_name.label("worker_name"),
    )
    .join_from(REVIEWED_ASSIGNMENT, Assignment, Assignment.task_id == REVIEWED_ASSIGNMENT.task_id)
    .join(User, User.id == Assignment.worker_id)
    .where(
        build_in_condition(REVIEWED_ASSIGNMENT.id, "assignment_ids"),
        Assignment.worker_id != REVIEWED_ASSIGNMENT.worker_id,
        Assignment.status.in_(PAYABLE_STATUSES),
        ~build_overdue_condition(NOW),
    )
    .order_by(Assignment.applied_at)
)


async def find_overlaps(
    session: AsyncSession, assignment_ids: list[UUID], now: datetime
) -> defaultdict[UUID, list[OverlappingAssignment]]:
    """Map each assignment id to the other workers' payable assignments for the same task."""
    rows = await session.execute(OVERLAPS_QUERY, {"assignment_ids": assignment_ids, "now": now})
    overlaps: defaultdict[UUID, list[OverlappingAssignment]] = defaultdict(list)
    for row in rows:
        overlaps[row.reviewed_id].append(OverlappingAssignment.model_validate(row))
    return overlaps


def get_report_deadline(report: CompletionReport, assignment: Assignment) -> datetime:
    return report.revision_deadline_at or assignment.deadline_at


def compute_review_flags(
    report: CompletionReport, assignment: Assignment, overlaps: list[OverlappingAssignment]
) -> list[ReviewFlag]:
    flags = []
    if assignment.start_distance_meters is None:
        flags.append(ReviewFlag.CHECK_IN_MISSING)
    elif assignment.start_distance_meters > MAX_CHECK_IN_DISTANCE_METERS:
        flags.append(ReviewFlag.CHECK_IN_FAR)
    if report.submitted_at > get_report_deadline(report, assignment):
        flags.append(ReviewFlag.LATE_ARRIVAL)
    if overlaps:
        flags.append(ReviewFlag.OVERLAP)
    if report.status == ReportStatus.PENDING and report.correction_requested_at:
        flags.append(ReviewFlag.CORRECTION_LAPSED)
    return flags
