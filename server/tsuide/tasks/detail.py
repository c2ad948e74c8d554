"""A published task as a worker sees it before applying."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.assignments.models import (
    PAYABLE_STATUSES,
    Assignment,
    build_overdue_condition,
)
from tsuide.errors import NotFoundError
from tsuide.statements import NOW
from tsuide.task_series.durations import MeasuredDuration
from tsuide.tasks.manual import ManualStep
from tsuide.tasks.models import Task, TaskStatus
from tsuide.tasks.search_schemas import TaskSummary

PREVIEW_STEP_COUNT = 2

HOLDERS_QUERY = select(Assignment.worker_id, Assignment.id).where(
    Assignment.task_id == bindparam("task_id"),
    Assignment.status.in_(PAYABLE_STATUSES),
    ~build_overdue_condition(NOW),
)


class TaskAvailability(StrEnum):
    AVAILABLE = auto()
    TAKEN = auto()
    NOT_STARTED = auto()
    ENDED = auto()


class TaskDetail(TaskSummary):
    """`own_assignment_id` is set while the caller holds the task, and after an approval."""

    min_photos: int
    required_equipment: list[str]
    measured_duration: MeasuredDuration | None
    step_count: int
    preview_steps: list[ManualStep]
    available_from: datetime
    available_until: datetime
    availability: TaskAvailability
    own_assignment_id: UUID | None
    is_active_limit_reached: bool


async def get_published_task(session: AsyncSession, task_id: UUID) -> Task:
    task = await session.get(Task, task_id)
    if task is None or task.status == TaskStatus.DRAFT:
        raise NotFoundError("task", task_id)
    return task


async def find_holding_assignment_ids(
    session: AsyncSession, task_id: UUID, now: datetime
) -> dict[UUID, UUID]:
    """Map worker id to assignment id. An overdue assignment holds nothing: Apply expires it."""
    rows = await session.execute(HOLDERS_QUERY, {"task_id": task_id, "now": now})
    return {row.worker_id: row.id for row in rows}


def get_task_availability(task: Task, now: datetime, *, is_held: bool) -> TaskAvailability:
    if is_held:
        return TaskAvailability.TAKEN
    if task.withdrawn_at or task.status == TaskStatus.WITHDRAWN or task.available_until < now:
        return TaskAvailability.ENDED
    if now < task.available_from:
        return TaskAvailability.NOT_STARTED
    return TaskAvailability.AVAILABLE
