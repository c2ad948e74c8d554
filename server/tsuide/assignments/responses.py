"""Builds the responses that describe assignments and reports."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.assignments.deadlines import compute_arrival_deadline
from tsuide.assignments.models import HOLDING_STATUSES, Assignment, CompletionReport
from tsuide.assignments.queries import find_latest_reports
from tsuide.assignments.schemas import (
    AssignmentDetail,
    AssignmentFields,
    AssignmentSummary,
    Report,
    ReportFields,
    ReportPhoto,
)
from tsuide.tasks.manual import sign_manual_steps
from tsuide.tasks.models import Task
from tsuide.uploads.service import DOWNLOAD_URL_LIFETIME
from tsuide.uploads.storage import ObjectStorage


def build_report(storage: ObjectStorage, report: CompletionReport) -> Report:
    photos = [
        ReportPhoto(path=path, url=storage.sign_download(path, DOWNLOAD_URL_LIFETIME))
        for path in report.photo_paths
    ]
    return Report(**dict(ReportFields.model_validate(report)), photos=photos)


def build_assignment_summary(
    assignment: Assignment, report: CompletionReport | None, now: datetime
) -> AssignmentSummary:
    return AssignmentSummary(
        **dict(AssignmentFields.model_validate(assignment)),
        status=assignment.get_effective_status(now),
        arrival_deadline_at=compute_arrival_deadline(assignment),
        reported_at=report.client_submitted_at if report else None,
        reviewed_at=report.reviewed_at if report else None,
        review_reason=report.review_reason if report else None,
    )


async def build_assignment_detail(
    session: AsyncSession, storage: ObjectStorage, assignment: Assignment, now: datetime
) -> AssignmentDetail:
    report = (await find_latest_reports(session, [assignment.id])).get(assignment.id)
    summary = build_assignment_summary(assignment, report, now)
    access_notes = None
    if summary.status in HOLDING_STATUSES:
        # Read from the task and not the snapshot, so that a changed entry code reaches the worker.
        access_notes = await session.scalar(
            select(Task.access_notes).where(Task.id == assignment.task_id)
        )
    return AssignmentDetail(
        **dict(summary),
        manual_steps=sign_manual_steps(storage, assignment.manual_steps),
        required_equipment=assignment.required_equipment,
        access_notes=access_notes,
        report=build_report(storage, report) if report else None,
    )
