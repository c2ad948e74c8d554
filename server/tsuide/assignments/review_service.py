"""Approves and rejects completion reports, and sends them back for correction."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.assignments.corrections import check_correction_is_allowed, check_marks_belong_to_report
from tsuide.assignments.models import Assignment, AssignmentStatus, CompletionReport, ReportStatus
from tsuide.assignments.review_queries import get_report_with_assignment
from tsuide.assignments.review_schemas import CorrectionRequestBody
from tsuide.assignments.service import lock_assignment
from tsuide.audit.service import record_audit_event
from tsuide.earnings.service import create_earning
from tsuide.errors import ConflictError, ErrorCode
from tsuide.events.schemas import AccountChangedEvent, ReviewQueueChangedEvent
from tsuide.events.service import publish_event
from tsuide.tasks.models import Task
from tsuide.tasks.status import refresh_task_status


def check_report_is_pending(report: CompletionReport) -> None:
    if report.status != ReportStatus.PENDING:
        raise ConflictError(
            ErrorCode.ALREADY_DECIDED, f"report status is {report.status}, expected pending"
        )


async def lock_pending_report(
    session: AsyncSession, report_id: UUID
) -> tuple[CompletionReport, Assignment, Task]:
    report, assignment = await get_report_with_assignment(session, report_id)
    # Checked before locking too: the worker of a decided report may have deleted the account.
    check_report_is_pending(report)
    task = await lock_assignment(session, assignment)
    await session.refresh(report)
    check_report_is_pending(report)
    return report, assignment, task


async def announce_decision(
    session: AsyncSession,
    operator_id: UUID,
    report: CompletionReport,
    assignment: Assignment,
    decision: Literal["report_approved", "report_rejected", "correction_requested"],
    now: datetime,
) -> None:
    record_audit_event(session, operator_id, decision, report.id, now)
    await publish_event(
        session,
        AccountChangedEvent(
            user_id=assignment.worker_id, change=decision, subject_id=assignment.id
        ),
    )
    await publish_event(session, ReviewQueueChangedEvent())


async def record_approval(
    session: AsyncSession, operator_id: UUID, report_id: UUID, now: datetime
) -> CompletionReport:
    report, assignment, task = await lock_pending_report(session, report_id)
    report.status = ReportStatus.APPROVED
    report.reviewed_at = now
    assignment.status = AssignmentStatus.APPROVED
    create_earning(session, assignment, now)
    await refresh_task_status(session, task, now)
    await announce_decision(session, operator_id, report, assignment, "report_approved", now)
    return report


async def record_rejection(
    session: AsyncSession, operator_id: UUID, report_id: UUID, reason: str, now: datetime
) -> CompletionReport:
    report, assignment, task = await lock_pending_report(session, report_id)
    report.status = ReportStatus.REJECTED
    report.reviewed_at = now
    report.review_reason = reason
    assignment.status = AssignmentStatus.REJECTED
    await refresh_task_status(session, task, now)
    await announce_decision(session, operator_id, report, assignment, "report_rejected", now)
    return report


async def record_correction_request(
    session: AsyncSession,
    operator_id: UUID,
    report_id: UUID,
    request: CorrectionRequestBody,
    now: datetime,
) -> CompletionReport:
    report, assignment, task = await lock_pending_report(session, report_id)
    check_correction_is_allowed(report)
    check_marks_belong_to_report(report, request)
    report.status = ReportStatus.CORRECTION_REQUESTED
    report.correction_requested_at = now
    report.correction_reason = request.reason
    report.correction_steps = sorted(set(request.steps))
    report.correction_photo_paths = [
        path for path in report.photo_paths if path in request.photo_paths
    ]
    assignment.status = AssignmentStatus.CORRECTION_REQUESTED
    await refresh_task_status(session, task, now)
    await announce_decision(session, operator_id, report, assignment, "correction_requested", now)
    return report
