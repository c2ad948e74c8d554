"""Creates a series, and edits or withdraws its remaining tasks. Lock order: series, task."""

import hashlib
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.audit.service import record_audit_event, record_audit_events
from tsuide.errors import ConflictError, ErrorCode, NotFoundError
from tsuide.events.schemas import TasksChangedEvent
from tsuide.events.service import publish_event
from tsuide.task_series.bulk_writes import insert_series_tasks, update_tasks
from tsuide.task_series.queries import is_task_remaining
from tsuide.task_series.schemas import (
    SkippedTask,
    TaskSeriesChange,
    TaskSeriesCreateRequest,
    TaskSeriesUpdateRequest,
)
from tsuide.tasks.actions import find_withdraw_blocker
from tsuide.tasks.editing import (
    check_version,
    collect_image_paths,
    find_changes,
    find_locked_fields,
)
from tsuide.tasks.models import Task, TaskSeries, TaskStatus
from tsuide.uploads.service import attach_uploads

INSERT_SERIES_STATEMENT = insert(TaskSeries).on_conflict_do_nothing().returning(TaskSeries.id)
LOCK_TASKS_QUERY = (
    select(Task).where(Task.series_id == bindparam("series_id")).order_by(Task.id).with_for_update()
)


async def lock_series(session: AsyncSession, series_id: UUID) -> TaskSeries:
    series = await session.get(TaskSeries, series_id, with_for_update={"key_share": True})
    if series is None:
        raise NotFoundError("task series", series_id)
    return series


async def lock_remaining_tasks(session: AsyncSession, series_id: UUID, now: datetime) -> list[Task]:
    """Lock by ascending id, as the expiry job does, and return the tasks in date order."""
    tasks = await session.scalars(LOCK_TASKS_QUERY, {"series_id": series_id})
    remaining_tasks = [task for task in tasks if is_task_remaining(task, now)]
    return sorted(remaining_tasks, key=lambda task: task.available_from)


async def insert_series(session: AsyncSession, request: TaskSeriesCreateRequest) -> bool:
    """Return False for a replay. A concurrent replay waits here for the first to commit."""
    request_digest = hashlib.sha256(request.model_dump_json().encode()).hexdigest()
    values = {
        "id": request.id,
        "weekdays": request.recurrence_rule.weekdays,
        "end_date": request.recurrence_rule.end_date,
        "request_digest": request_digest,
    }
    if await session.scalar(INSERT_SERIES_STATEMENT, values):
        return True
    if (await session.get_one(TaskSeries, request.id)).request_digest != request_digest:
        message = f"task series id={request.id} was created by a different request"
        raise ConflictError(ErrorCode.TASK_SERIES_ALREADY_PUBLISHED, message)
    return False


async def publish_series(
    session: AsyncSession, operator_id: UUID, request: TaskSeriesCreateRequest, now: datetime
) -> None:
    if not await insert_series(session, request):
        return
    await insert_series_tasks(session, operator_id, request, now)
    await attach_uploads(
        session, collect_image_paths(request.content.manual_steps), request.id, now
    )
    record_audit_event(session, operator_id, "task_series_published", request.id, now)
    await publish_event(session, TasksChangedEvent())


def build_series_change(tasks: list[Task], skipped_tasks: list[Task]) -> TaskSeriesChange:
    return TaskSeriesChange(
        applied_count=len(tasks) - len(skipped_tasks),
        skipped_tasks=[SkippedTask.model_validate(task) for task in skipped_tasks],
    )


async def edit_remaining_tasks(
    session: AsyncSession,
    operator_id: UUID,
    series_id: UUID,
    request: TaskSeriesUpdateRequest,
    now: datetime,
) -> TaskSeriesChange:
    """Give each remaining task the content, except one whose locked fields it would change."""
    series = await lock_series(session, series_id)
    tasks = await lock_remaining_tasks(session, series_id, now)
    values = request.content.model_dump()
    skipped_tasks, outdated_ids = [], []
    for task in tasks:
        changes = find_changes(task, values)
        if find_locked_fields(task, changes):
            skipped_tasks.append(task)
        elif changes:
            outdated_ids.append(task.id)
    # A retry finds no outdated task, so it succeeds although its version is outdated.
    if outdated_ids:
        check_version(request.version, series.version)
        series.version += 1
        await update_tasks(session, outdated_ids, **values, version=Task.version + 1)
        await record_audit_events(session, operator_id, "task_updated", outdated_ids, now)
        image_paths = collect_image_paths(request.content.manual_steps)
        await attach_uploads(session, image_paths, series_id, now)
        await publish_event(session, TasksChangedEvent())
    return build_series_change(tasks, skipped_tasks)


async def withdraw_remaining_tasks(
    session: AsyncSession, operator_id: UUID, series_id: UUID, now: datetime
) -> TaskSeriesChange:
    await lock_series(session, series_id)
    tasks = await lock_remaining_tasks(session, series_id, now)
    skipped_tasks = [task for task in tasks if find_withdraw_blocker(task)]
    withdrawn_ids = [task.id for task in tasks if task not in skipped_tasks]
    await update_tasks(session, withdrawn_ids, status=TaskStatus.WITHDRAWN, withdrawn_at=now)
    await record_audit_events(session, operator_id, "task_withdrawn", withdrawn_ids, now)
    await publish_event(session, TasksChangedEvent())
    return build_series_change(tasks, skipped_tasks)
