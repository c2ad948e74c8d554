"""Locks an assignment with its worker and task, in one statement.

PostgreSQL locks the rows in the order of `of`, which must be: worker, task, assignment.
"""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.assignments.models import Assignment, CompletionReport
from tsuide.errors import NotFoundError
from tsuide.tasks.models import Task
from tsuide.users.models import User

LOCK_ASSIGNMENT_QUERY = (
    select(Assignment, Task)
    .join_from(Assignment, Task)
    .join(User, User.id == Assignment.worker_id)
    .where(
        Assignment.id == bindparam("assignment_id"),
        User.id == bindparam("worker_id"),
        User.deleted_at.is_(None),
    )
    .with_for_update(of=[User, Task, Assignment], key_share=True)
    .execution_options(populate_existing=True)
)

LOCK_REPORT_QUERY = (
    select(CompletionReport, Assignment, Task)
    .join_from(CompletionReport, Assignment)
    .join(Task)
    .join(User, User.id == Assignment.worker_id)
    .where(CompletionReport.id == bindparam("report_id"))
    .with_for_update(of=[User, Task, Assignment, CompletionReport], key_share=True)
    .execution_options(populate_existing=True)
)


async def lock_worker_assignment(
    session: AsyncSession, worker_id: UUID, assignment_id: UUID
) -> tuple[Assignment, Task]:
    """Another worker's assignment is reported as missing, which does not reveal that it exists."""
    parameters = {"assignment_id": assignment_id, "worker_id": worker_id}
    row = (await session.execute(LOCK_ASSIGNMENT_QUERY, parameters)).first()
    if row is None:
        raise NotFoundError("assignment", assignment_id)
    return row.Assignment, row.Task


async def lock_report(
    session: AsyncSession, report_id: UUID
) -> tuple[CompletionReport, Assignment, Task]:
    row = (await session.execute(LOCK_REPORT_QUERY, {"report_id": report_id})).first()
    if row is None:
        raise NotFoundError("report", report_id)
    return row.CompletionReport, row.Assignment, row.Task
