from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.errors import NotFoundError
from tsuide.task_series.durations import DURATIONS_QUERY, summarize_durations
from tsuide.task_series.schemas import TaskSeriesDetail
from tsuide.tasks.models import Task, TaskSeries, TaskStatus
from tsuide.tasks.operator_list import TASK_SUMMARIES_QUERY, build_task_summary
from tsuide.tasks.operator_schemas import TaskSeriesSummary

SERIES_QUERY = select(
    *TaskSeries.__table__.columns, func.array(DURATIONS_QUERY.scalar_subquery()).label("durations")
).where(TaskSeries.id == bindparam("series_id"))
SERIES_TASKS_QUERY = TASK_SUMMARIES_QUERY.where(Task.series_id == bindparam("series_id")).order_by(
    Task.available_from, Task.id
)


def is_task_remaining(task: Task, now: datetime) -> bool:
    return task.status in (TaskStatus.OPEN, TaskStatus.ASSIGNED) and task.available_until >= now


async def build_series_summary(session: AsyncSession, series_id: UUID) -> TaskSeriesSummary:
    series = (await session.execute(SERIES_QUERY, {"series_id": series_id})).first()
    if series is None:
        raise NotFoundError("task series", series_id)
    return TaskSeriesSummary(
        id=series.id,
        version=series.version,
        weekdays=series.weekdays,
        end_date=series.end_date,
        measured_duration=summarize_durations(series.durations),
    )


async def build_series_detail(
    session: AsyncSession, series_id: UUID, now: datetime
) -> TaskSeriesDetail:
    summary = await build_series_summary(session, series_id)
    result = await session.execute(SERIES_TASKS_QUERY, {"series_id": series_id})
    rows = result.all()
    return TaskSeriesDetail(
        **vars(summary),
        tasks=[
            build_task_summary(row.Task, now, has_assignments=row.has_assignments) for row in rows
        ],
        remaining_task_ids=[row.Task.id for row in rows if is_task_remaining(row.Task, now)],
    )
