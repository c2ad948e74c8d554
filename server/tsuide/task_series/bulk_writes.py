"""Writes the tasks of a series in one statement, which sends their shared values once."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, bindparam, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.statements import build_in_condition
from tsuide.task_series.recurrence import compute_occurrences
from tsuide.task_series.schemas import TaskSeriesCreateRequest
from tsuide.tasks.models import Task, TaskStatus
from tsuide.tasks.operator_schemas import TaskContent

COLUMNS = Task.__table__.columns
SHARED_NAMES = [*TaskContent.model_fields, "series_id", "operator_id", "status"]
PER_TASK_NAMES = ["id", "available_from", "available_until", "created_at"]

TASK_ROWS = select(
    *(bindparam(name, type_=COLUMNS[name].type) for name in SHARED_NAMES),
    *(func.unnest(bindparam(name, type_=ARRAY(COLUMNS[name].type))) for name in PER_TASK_NAMES),
)
INSERT_TASKS_STATEMENT = (
    insert(Task)
    .from_select([*SHARED_NAMES, *PER_TASK_NAMES], TASK_ROWS)
    .execution_options(dml_strategy="raw")
)
UPDATE_TASKS_STATEMENT = (
    update(Task)
    .where(build_in_condition(Task.id, "task_ids"))
    .execution_options(synchronize_session=False)
)


async def insert_series_tasks(
    session: AsyncSession, operator_id: UUID, request: TaskSeriesCreateRequest, now: datetime
) -> None:
    occurrences = compute_occurrences(request.recurrence_rule, now)
    parameters = request.content.model_dump() | {
        "series_id": request.id,
        "operator_id": operator_id,
        "status": TaskStatus.OPEN,
        "id": [uuid4() for _ in occurrences],
        "available_from": [occurrence.available_from for occurrence in occurrences],
        "available_until": [occurrence.available_until for occurrence in occurrences],
        # The operator's list is newest first; the offset keeps the dates in order there.
        "created_at": [now - timedelta(microseconds=index) for index in range(len(occurrences))],
    }
    await session.execute(INSERT_TASKS_STATEMENT, parameters)


async def update_tasks(session: AsyncSession, task_ids: list[UUID], **values: object) -> None:
    """The tasks that the session has loaded keep their previous values."""
    await session.execute(UPDATE_TASKS_STATEMENT.values(**values), {"task_ids": task_ids})
