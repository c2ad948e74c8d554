"""Reads a worker's assignments."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from tsuide.assignments.models import (
    PAYABLE_STATUSES,
    Assignment,
    AssignmentStatus,
    CompletionReport,
    build_active_condition,
    build_overdue_condition,
)
from tsuide.assignments.schemas import AssignmentCounts, AssignmentTab
from tsuide.errors import NotFoundError
from tsuide.pagination import PageRequest, fetch_page
from tsuide.statements import NOW, TimeValue, build_in_condition


def build_tab_condition(tab: AssignmentTab, now: TimeValue) -> ColumnElement[bool]:
    match tab:
        case AssignmentTab.ACTIVE:
            return or_(
                build_active_condition(now),
                Assignment.status == AssignmentStatus.CORRECTION_REQUESTED,
            )
        case AssignmentTab.REPORTED:
            return Assignment.status == AssignmentStatus.REPORTED
        case AssignmentTab.DONE:
            return Assignment.status.in_([AssignmentStatus.APPROVED, AssignmentStatus.REJECTED])
        case AssignmentTab.CLOSED:
            return or_(
                Assignment.status.in_([AssignmentStatus.CANCELLED, AssignmentStatus.EXPIRED]),
                build_overdue_condition(now),
            )


TAB_COUNTS_QUERY = select(
    *(func.count().filter(build_tab_condition(tab, NOW)).label(tab.value) for tab in AssignmentTab)
).where(Assignment.worker_id == bindparam("worker_id"))

REPORTS_QUERY = (
    select(CompletionReport)
    .where(build_in_condition(CompletionReport.assignment_id, "assignment_ids"))
    .order_by(CompletionReport.revision)
)


async def get_worker_assignment(
    session: AsyncSession, worker_id: UUID, assignment_id: UUID
) -> Assignment:
    """Another worker's assignment is reported as missing, which does not reveal that it exists."""
    assignment = await session.get(Assignment, assignment_id)
    if assignment is None or assignment.worker_id != worker_id:
        raise NotFoundError("assignment", assignment_id)
    return assignment


async def find_payable_assignment(
    session: AsyncSession, worker_id: UUID, task_id: UUID
) -> Assignment | None:
    return await session.scalar(
        select(Assignment).where(
            Assignment.task_id == task_id,
            Assignment.worker_id == worker_id,
            Assignment.status.in_(PAYABLE_STATUSES),
        )
    )


async def fetch_assignment_page(
    session: AsyncSession,
    worker_id: UUID,
    tab: AssignmentTab | None,
    page_request: PageRequest,
    now: datetime,
) -> tuple[list[Assignment], str | None]:
    query = (
        select(Assignment)
        .options(defer(Assignment.manual_steps, raiseload=True))
        .where(Assignment.worker_id == worker_id)
    )
    if tab:
        query = query.where(build_tab_condition(tab, now))
    rows, next_cursor = await fetch_page(
        session,
        query,
        page_request,
        sort_time=Assignment.applied_at,
        sort_id=Assignment.id,
        # The oldest active assignment has the nearest deadline.
        newest_first=tab != AssignmentTab.ACTIVE,
    )
    return [row.Assignment for row in rows], next_cursor


async def count_assignments_by_tab(
    session: AsyncSession, worker_id: UUID, now: datetime
) -> AssignmentCounts:
    result = await session.execute(TAB_COUNTS_QUERY, {"worker_id": worker_id, "now": now})
    return AssignmentCounts.model_validate(result.one())


async def find_latest_reports(
    session: AsyncSession, assignment_ids: list[UUID]
) -> dict[UUID, CompletionReport]:
    """Map each assignment id to its report with the highest revision."""
    reports = await session.scalars(REPORTS_QUERY, {"assignment_ids": assignment_ids})
    return {report.assignment_id: report for report in reports}


async def list_revisions(session: AsyncSession, assignment_id: UUID) -> list[CompletionReport]:
    return list(await session.scalars(REPORTS_QUERY, {"assignment_ids": [assignment_id]}))
