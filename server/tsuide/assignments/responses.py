"""Builds the responses that describe assignments and reports."""

from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.assignments.deadlines import get_assignment_window, get_correction_window
from tsuide.assignments.models import HOLDING_STATUSES, Assignment, CompletionReport
from tsuide.assignments.schemas import (
    AssignmentDetail,
    AssignmentFields,
    AssignmentSummary,
    CorrectionRequest,
    Report,
    ReportFields,
    ReportPhoto,
)
from tsuide.tasks.manual import sign_manual_steps
from tsuide.tasks.models import Task
from tsuide.uploads.service import DOWNLOAD_URL_LIFETIME
from tsuide.uploads.storage import ObjectStorage

# The notes are the task's and not the snapshot's, so that a changed entry code reaches the worker.
NOTES_AND_REPORTS_QUERY = (
    select(Task.access_notes, CompletionReport)
    .join_from(Assignment, Task)
    .outerjoin(CompletionReport)
    .where(Assignment.id == bindparam("assignment_id"))
    .order_by(CompletionReport.revision)
)


def build_correction_request(report: CompletionReport) -> CorrectionRequest | None:
    window = get_correction_window(report)
    if window is None:
        return None
    return CorrectionRequest(
        reason=report.correction_reason,
        steps=report.correction_steps,
        photo_paths=report.correction_photo_paths,
        requested_at=window.opened_at,
        deadline_at=window.deadline_at,
        arrival_deadline_at=window.arrival_deadline_at,
    )


def build_report(storage: ObjectStorage, report: CompletionReport) -> Report:
    photos = [
        ReportPhoto(path=path, url=storage.sign_download(path, DOWNLOAD_URL_LIFETIME))
        for path in report.photo_paths
    ]
    return Report(
        **vars(ReportFields.model_validate(report)),
        photos=photos,
        correction_request=build_correction_request(report),
    )


def build_assignment_summary(
    assignment: Assignment, report: CompletionReport | None, now: datetime
) -> AssignmentSummary:
    return AssignmentSummary(
        **vars(AssignmentFields.model_validate(assignment)),
        status=assignment.get_effective_status(now),
        arrival_deadline_at=get_assignment_window(assignment).arrival_deadline_at,
        reported_at=report.client_submitted_at if report else None,
        reviewed_at=report.reviewed_at if report else None,
        review_reason=report.review_reason if report else None,
        correction_request=build_correction_request(report) if report else None,
    )


async def build_assignment_detail(
    session: AsyncSession, storage: ObjectStorage, assignment: Assignment, now: datetime
) -> AssignmentDetail:
    result = await session.execute(NOTES_AND_REPORTS_QUERY, {"assignment_id": assignment.id})
    rows = result.all()
    reports = [row.CompletionReport for row in rows if row.CompletionReport]
    summary = build_assignment_summary(assignment, reports[-1] if reports else None, now)
    revisions = [build_report(storage, report) for report in reports]
    return AssignmentDetail(
        **vars(summary),
        manual_steps=sign_manual_steps(storage, assignment.manual_steps),
        required_equipment=assignment.required_equipment,
        access_notes=rows[0].access_notes if summary.status in HOLDING_STATUSES else None,
        report=revisions[-1] if revisions else None,
        revisions=revisions,
    )
