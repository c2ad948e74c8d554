"""Approves and rejects completion reports, and sends them back for correction."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.assignments.corrections import check_correction_is_allowed, check_marks_belong_to_report
from tsuide.assignments.locks import lock_report
from tsuide.assignments.models import Assignment, AssignmentStatus, CompletionReport, ReportStatus
from tsuide.assignments.review_schemas import CorrectionRequestBody
from tsuide.audit.service import record_audit_event
from tsuide.earnings.service import create_earning
from tsuide.errors import ConflictError, ErrorCode
from tsuide.events.schemas import AccountChangedEvent, ReviewQueueChangedEvent
from tsuide.tasks.models import Task
from tsuide.tasks.status import refresh_task_status


async def lock_pending_report(
    session: AsyncSession, report_id: UUID
) -> tuple[CompletionReport, Assignment, Task]:
    report, assignment, task = await lock_report(session, report_id)
    if report.status != ReportStatus.PENDING:
        raise ConflictError(
            ErrorCode.ALREADY_DECIDED, f"report status is {report.status}, expected pending"
        )
    return report, assignment, task


async def finish_decision(
    session: AsyncSession,
    operator_id: UUID,
    report: CompletionReport,
    assignment: Assignment,
    task: Task,
    decision: Literal["report_approved", "report_rejected", "correction_requested"],
    now: datetime,
) -> None:
    record_audit_event(session, operator_id, decision, report.id, now)
    worker_event = AccountChangedEvent(
        user_id=assignment.worker_id, change=decision, subject_id=assignment.id
    )
    await refresh_task_status(session, task, now, [worker_event, ReviewQueueChangedEvent()])


async def record_approval(
    session: AsyncSession, operator_id: UUID, report_id: UUID, now: datetime
) -> CompletionReport:
    report, assignment, task = await lock_pending_report(session, report_id)
    report.status = ReportStatus.APPROVED
    report.reviewed_at = now
    assignment.status = AssignmentStatus.APPROVED
    create_earning(session, assignment, now)
    await finish_decision(session, operator_id, report, assignment, task, "report_approved", now)
    return report


async def record_rejection(
    session: AsyncSession, operator_id: UUID, report_id: UUID, reason: str, now: datetime
) -> CompletionReport:
    report, assignment, task = await lock_pending_report(session, report_id)
    report.status = ReportStatus.REJECTED
    report.reviewed_at = now
    report.review_reason = reason
    assignment.status = AssignmentStatus.REJECTED
    await finish_decision(session, operator_id, report, assignment, task, "report_rejected", now)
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
    await finish_decision(
        session, operator_id, report, assignment, task, "correction_requested", now
    )
    return report
