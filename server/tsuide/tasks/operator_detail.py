"""One task as an operator sees it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.assignments.models import (
    Assignment,
    AssignmentStatus,
    CompletionReport,
    build_overdue_condition,
)
from tsuide.statements import NOW
from tsuide.task_series.queries import build_series_summary
from tsuide.tasks.manual import sign_manual_steps
from tsuide.tasks.models import Task
from tsuide.tasks.operator_list import build_task_summary
from tsuide.tasks.operator_schemas import OperatorTask, TaskAssignmentRecord
from tsuide.uploads.storage import ObjectStorage
from tsuide.users.models import User

# Cancelling is free and unlimited, so a task's history has no natural bound.
MAX_HISTORY_LENGTH = 100

LATEST_REPORT_ID = (
    select(CompletionReport.id)
    .where(CompletionReport.assignment_id == Assignment.id)
    .order_by(CompletionReport.revision.desc())
    .limit(1)
)
EFFECTIVE_STATUS = case(
    (build_overdue_condition(NOW), AssignmentStatus.EXPIRED), else_=Assignment.status
)
HISTORY_QUERY = (
    select(
        Assignment.id,
        User.full_name.label("worker_name"),
        EFFECTIVE_STATUS.label("status"),
        Assignment.reward_yen,
        Assignment.applied_at,
        Assignment.deadline_at,
        Assignment.cancelled_at,
        Assignment.cancel_reason,
        LATEST_REPORT_ID.label("report_id"),
    )
    .join(User, User.id == Assignment.worker_id)
    .where(Assignment.task_id == bindparam("task_id"))
    .order_by(Assignment.applied_at.desc())
    .limit(MAX_HISTORY_LENGTH)
)


async def list_assignment_history(
    session: AsyncSession, task_id: UUID, now: datetime
) -> list[TaskAssignmentRecord]:
    rows = await session.execute(HISTORY_QUERY, {"task_id": task_id, "now": now})
    return [TaskAssignmentRecord.model_validate(row) for row in rows]


async def build_operator_task(
    session: AsyncSession, storage: ObjectStorage, task: Task, now: datetime
) -> OperatorTask:
    assignments = await list_assignment_history(session, task.id, now)
    return OperatorTask(
        **vars(build_task_summary(task, now, has_assignments=bool(assignments))),
        operator_id=task.operator_id,
        version=task.version,
        lat=task.lat,
        lng=task.lng,
        access_notes=task.access_notes,
        min_photos=task.min_photos,
        manual_steps=sign_manual_steps(storage, task.manual_steps),
        required_equipment=task.required_equipment,
        assignments=assignments,
        series=await build_series_summary(session, task.series_id) if task.series_id else None,
    )
