"""Derives a published task's status from its assignments, its window and its withdrawal."""

from collections.abc import Collection, Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, case, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import set_committed_value

from tsuide.assignments.models import HOLDING_STATUSES, Assignment, AssignmentStatus
from tsuide.errors import NotFoundError
from tsuide.events.schemas import Event, TaskChangedEvent
from tsuide.events.service import publish_events
from tsuide.statements import NOW, build_in_condition
from tsuide.tasks.models import Task, TaskStatus

LOCK_TASK_QUERY = (
    select(Task)
    .where(Task.id == bindparam("task_id"))
    .with_for_update()
    .execution_options(populate_existing=True)
)

HAS_ASSIGNMENT = exists().where(Assignment.task_id == Task.id)
DERIVED_STATUS = case(
    (HAS_ASSIGNMENT.where(Assignment.status == AssignmentStatus.APPROVED), TaskStatus.COMPLETED),
    (HAS_ASSIGNMENT.where(Assignment.status.in_(HOLDING_STATUSES)), TaskStatus.ASSIGNED),
    (or_(Task.withdrawn_at.is_not(None), Task.available_until < NOW), TaskStatus.WITHDRAWN),
    else_=TaskStatus.OPEN,
)
RECOMPUTE_STATUS_STATEMENT = (
    update(Task)
    .where(
        build_in_condition(Task.id, "task_ids"),
        Task.status != TaskStatus.DRAFT,
        # Rewriting an unchanged row would still update its indexes.
        Task.status != DERIVED_STATUS,
    )
    .values(status=DERIVED_STATUS)
    .returning(Task.status)
    .execution_options(synchronize_session=False)
)


async def lock_task(session: AsyncSession, task_id: UUID) -> Task:
    """Lock order: worker, task, assignment."""
    task = await session.scalar(LOCK_TASK_QUERY, {"task_id": task_id})
    if task is None:
        raise NotFoundError("task", task_id)
    return task


def is_task_available(task: Task, now: datetime) -> bool:
    return task.status == TaskStatus.OPEN and task.available_from <= now <= task.available_until


async def recompute_task_statuses(
    session: AsyncSession, task_ids: Collection[UUID], now: datetime
) -> list[TaskStatus]:
    """Derive the status of locked tasks from their assignments, and return those that changed.

    It publishes no event.
    """
    parameters = {"task_ids": list(task_ids), "now": now}
    return list(await session.scalars(RECOMPUTE_STATUS_STATEMENT, parameters))


async def refresh_task_status(
    session: AsyncSession, task: Task, now: datetime, other_events: Iterable[Event] = ()
) -> None:
    """Call with the task locked, after every assignment transition and task edit.

    `other_events` are published in the same round trip as the task's own.
    """
    if changed_statuses := await recompute_task_statuses(session, [task.id], now):
        set_committed_value(task, "status", changed_statuses[0])
    await publish_events(session, [build_task_event(task, now), *other_events])


def build_task_event(task: Task, now: datetime) -> TaskChangedEvent:
    is_available = is_task_available(task, now)
    return TaskChangedEvent(task_id=task.id, lat=task.lat, lng=task.lng, is_available=is_available)
