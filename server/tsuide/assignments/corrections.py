"""The rules of a correction request: its limit, its marks and its lapse."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, update
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.assignments.deadlines import CORRECTION_DURATION, REPORT_GRACE_PERIOD
from tsuide.assignments.models import Assignment, AssignmentStatus, CompletionReport, ReportStatus
from tsuide.assignments.review_schemas import CorrectionRequestBody
from tsuide.errors import ConflictError, ErrorCode, InvalidFieldError

MAX_CORRECTION_ROUNDS = 2


def count_remaining_corrections(report: CompletionReport) -> int:
    """A report is sent back at most once, so that a lapsed request ends in a final decision."""
    if report.correction_requested_at is not None:
        return 0
    return MAX_CORRECTION_ROUNDS - (report.revision - 1)


def check_correction_is_allowed(report: CompletionReport) -> None:
    if count_remaining_corrections(report) == 0:
        raise ConflictError(
            ErrorCode.CORRECTION_LIMIT_REACHED,
            f"revision={report.revision} needs a final decision: the limit is "
            f"{MAX_CORRECTION_ROUNDS} correction requests an assignment and 1 a report",
        )


def check_marks_belong_to_report(report: CompletionReport, request: CorrectionRequestBody) -> None:
    if unknown_steps := set(request.steps) - {item["step"] for item in report.checklist}:
        raise InvalidFieldError(
            "steps", "unknown_item", f"{sorted(unknown_steps)} are not steps of the report"
        )
    if unknown_paths := set(request.photo_paths) - set(report.photo_paths):
        raise InvalidFieldError(
            "photo_paths", "unknown_item", f"{sorted(unknown_paths)} are not photos of the report"
        )


def build_lapsed_condition(now: datetime) -> ColumnElement[bool]:
    """Match the reports whose correction can no longer arrive."""
    return and_(
        CompletionReport.status == ReportStatus.CORRECTION_REQUESTED,
        CompletionReport.correction_requested_at < now - CORRECTION_DURATION - REPORT_GRACE_PERIOD,
    )


async def requeue_lapsed_reports(
    session: AsyncSession, task_ids: Collection[UUID], now: datetime
) -> None:
    """Return the lapsed reports of locked tasks to the review queue."""
    assignment_ids = await session.scalars(
        update(CompletionReport)
        .where(
            CompletionReport.assignment_id == Assignment.id,
            Assignment.task_id.in_(task_ids),
            build_lapsed_condition(now),
        )
        .values(status=ReportStatus.PENDING)
        .returning(CompletionReport.assignment_id)
        .execution_options(synchronize_session=False)
    )
    await session.execute(
        update(Assignment)
        .where(Assignment.id.in_(assignment_ids.all()))
        .values(status=AssignmentStatus.REPORTED)
        .execution_options(synchronize_session=False)
    )
