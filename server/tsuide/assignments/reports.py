"""Accepts completion reports."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.assignments.deadlines import get_correction_window, resolve_submission_time
from tsuide.assignments.locks import lock_worker_assignment
from tsuide.assignments.models import Assignment, AssignmentStatus, CompletionReport, ReportStatus
from tsuide.assignments.queries import (
    find_payable_assignment,
    get_worker_assignment,
)
from tsuide.assignments.schemas import ReportRequest
from tsuide.errors import ConflictError, ErrorCode, InvalidFieldError, UnprocessableError
from tsuide.events.schemas import ReviewQueueChangedEvent
from tsuide.resources import Resources
from tsuide.tasks.status import refresh_task_status
from tsuide.uploads.models import UploadPurpose
from tsuide.uploads.service import attach_uploads, verify_uploads

REPLAYED_OR_EARLIER_REPORTS_QUERY = (
    select(CompletionReport)
    .where(
        or_(
            CompletionReport.id == bindparam("report_id"),
            CompletionReport.assignment_id == bindparam("assignment_id"),
        )
    )
    .order_by(CompletionReport.revision)
)


async def find_preceding_report(
    session: AsyncSession, assignment_id: UUID, report_id: UUID
) -> CompletionReport | None:
    """Return the report with `report_id` for a replay, and otherwise the assignment's latest."""
    parameters = {"assignment_id": assignment_id, "report_id": report_id}
    reports = (await session.scalars(REPLAYED_OR_EARLIER_REPORTS_QUERY, parameters)).all()
    for report in reports:
        if report.assignment_id != assignment_id:
            raise InvalidFieldError("id", "already_used", "names a report of another assignment")
        if report.id == report_id:
            return report
    return reports[-1] if reports else None


def check_report_is_complete(assignment: Assignment, request: ReportRequest) -> None:
    expected_steps = [step["order"] for step in assignment.manual_steps]
    done_steps = sorted(item.step for item in request.checklist if item.done)
    if done_steps != expected_steps or len(request.checklist) != len(expected_steps):
        raise UnprocessableError(
            ErrorCode.REPORT_INCOMPLETE,
            f"checklist must hold exactly the steps {expected_steps}, each with done=true",
        )
    photo_count = len(request.photo_paths)
    if photo_count < assignment.min_photos:
        raise UnprocessableError(
            ErrorCode.REPORT_INCOMPLETE,
            f"photo_paths has {photo_count} {'item' if photo_count == 1 else 'items'}, "
            f"expected at least min_photos={assignment.min_photos}",
        )


async def cancel_repeated_assignment(
    session: AsyncSession, assignment: Assignment, now: datetime
) -> None:
    """Keep one payable assignment if the worker applied again before a late report arrived."""
    repeated = await find_payable_assignment(session, assignment.worker_id, assignment.task_id)
    if repeated is None:
        return
    if repeated.status != AssignmentStatus.ACTIVE:
        raise ConflictError(
            ErrorCode.ASSIGNMENT_NOT_ACTIVE,
            f"the worker already reported this task in assignment id={repeated.id}",
        )
    repeated.status = AssignmentStatus.CANCELLED
    repeated.cancelled_at = now
    # The unique index is checked row by row, so this update must precede the report's.
    await session.flush()


async def store_report(
    session: AsyncSession,
    worker_id: UUID,
    assignment_id: UUID,
    request: ReportRequest,
    now: datetime,
) -> CompletionReport:
    assignment, task = await lock_worker_assignment(session, worker_id, assignment_id)
    latest_report = await find_preceding_report(session, assignment_id, request.id)
    if latest_report and latest_report.id == request.id:
        return latest_report

    correction_window = get_correction_window(latest_report)
    report = CompletionReport(
        id=request.id,
        assignment_id=assignment.id,
        revision=latest_report.revision + 1 if latest_report else 1,
        revision_deadline_at=correction_window.deadline_at if correction_window else None,
        checklist=[item.model_dump() for item in request.checklist],
        defect_count=sum(1 for item in request.checklist if item.defect_note),
        photo_paths=request.photo_paths,
        comment=request.comment or None,
        submitted_at=now,
        client_submitted_at=resolve_submission_time(
            assignment, latest_report, request.client_submitted_at, now
        ),
    )
    if assignment.status == AssignmentStatus.EXPIRED:
        await cancel_repeated_assignment(session, assignment, now)
    await attach_uploads(session, request.photo_paths, assignment.id, now)
    session.add(report)
    if latest_report:
        latest_report.status = ReportStatus.SUPERSEDED
    assignment.status = AssignmentStatus.REPORTED
    await refresh_task_status(session, task, now, [ReviewQueueChangedEvent()])
    return report


async def accept_report(
    resources: Resources,
    worker_id: UUID,
    assignment_id: UUID,
    request: ReportRequest,
    now: datetime,
) -> CompletionReport:
    """Store the report, or return the stored one if `request.id` is a replay."""
    # These checks precede the photo check: on a photo error the app uploads again, which is
    # wasted on a report that can never be accepted.
    async with resources.read_session_factory() as session:
        assignment = await get_worker_assignment(session, worker_id, assignment_id)
        # Read last: a concurrent copy of this request may commit during the read above.
        latest_report = await find_preceding_report(session, assignment_id, request.id)
    if latest_report and latest_report.id == request.id:
        return latest_report
    resolve_submission_time(assignment, latest_report, request.client_submitted_at, now)
    check_report_is_complete(assignment, request)

    await verify_uploads(resources, request.photo_paths, worker_id, UploadPurpose.REPORT_PHOTO)

    async with resources.session_factory.begin() as session:
        return await store_report(session, worker_id, assignment_id, request, now)
