"""One report as a reviewer sees it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from tsuide.assignments.corrections import count_remaining_corrections
from tsuide.assignments.models import (
    Assignment,
    AssignmentStatus,
    CompletionReport,
)
from tsuide.assignments.queries import list_revisions
from tsuide.assignments.responses import build_report
from tsuide.assignments.review_flags import compute_review_flags, find_overlaps, get_report_deadline
from tsuide.assignments.review_schemas import (
    ReportAuthor,
    ReportReview,
)
from tsuide.assignments.schemas import AssignmentFields
from tsuide.errors import NotFoundError
from tsuide.tasks.manual import sign_manual_steps
from tsuide.uploads.storage import ObjectStorage
from tsuide.users.models import User

OTHER_ASSIGNMENT = aliased(Assignment)
HISTORY_COUNT = select(func.count()).where(OTHER_ASSIGNMENT.worker_id == User.id)
APPROVED_COUNT = HISTORY_COUNT.where(OTHER_ASSIGNMENT.status == AssignmentStatus.APPROVED)
REJECTED_COUNT = HISTORY_COUNT.where(OTHER_ASSIGNMENT.status == AssignmentStatus.REJECTED)
REVIEW_QUERY = (
    select(
        CompletionReport,
        Assignment,
        User.id,
        User.full_name,
        User.kana_name,
        APPROVED_COUNT.label("approved_count"),
        REJECTED_COUNT.label("rejected_count"),
    )
    .join_from(CompletionReport, Assignment)
    .join(User, User.id == Assignment.worker_id)
    .where(CompletionReport.id == bindparam("report_id"))
)


def compute_duration_seconds(report: CompletionReport, assignment: Assignment) -> int | None:
    if assignment.started_at is None:
        return None
    # A clock correction between Start and Submit can put the two in the wrong order.
    return max(0, round((report.client_submitted_at - assignment.started_at).total_seconds()))


async def build_report_review(
    session: AsyncSession, storage: ObjectStorage, report_id: UUID, now: datetime
) -> ReportReview:
    row = (await session.execute(REVIEW_QUERY, {"report_id": report_id})).first()
    if row is None:
        raise NotFoundError("report", report_id)
    report, assignment = row.CompletionReport, row.Assignment
    overlaps = (await find_overlaps(session, [assignment.id], now))[assignment.id]
    revisions = await list_revisions(session, assignment.id)
    responses_by_id = {revision.id: build_report(storage, revision) for revision in revisions}
    return ReportReview(
        report=responses_by_id[report.id],
        revisions=list(responses_by_id.values()),
        deadline_at=get_report_deadline(report, assignment),
        remaining_correction_count=count_remaining_corrections(report),
        assignment=AssignmentFields.model_validate(assignment),
        manual_steps=sign_manual_steps(storage, assignment.manual_steps),
        worker=ReportAuthor.model_validate(row),
        duration_seconds=compute_duration_seconds(revisions[0], assignment),
        overlaps=overlaps,
        flags=compute_review_flags(report, assignment, overlaps),
    )
