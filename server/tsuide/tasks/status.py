"""The only writer of a published task's status."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import case, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.assignments.models import HOLDING_STATUSES, Assignment, AssignmentStatus
from tsuide.errors import NotFoundError
from tsuide.events.schemas import TaskChangedEvent
from tsuide.events.service import publish_event
from tsuide.tasks.models import Task, TaskStatus


async def lock_task(session: AsyncSession, task_id: UUID) -> Task:
    """Lock order: worker, task, assignment."""
    task = await session.scalar(
        select(Task)
        .where(Task.id == task_id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    if task is None:
        raise NotFoundError("task", task_id)
    return task


def is_task_available(task: Task, now: datetime) -> bool:
    return task.status == TaskStatus.OPEN and task.available_from <= now <= task.available_until


async def recompute_task_statuses(
    session: AsyncSession, task_ids: Collection[UUID], now: datetime
) -> None:
    """Derive the status of locked tasks from their assignments. It publishes no event."""
    has_assignment = exists().where(Assignment.task_id == Task.id)
    status = case(
        (
            has_assignment.where(Assignment.status == AssignmentStatus.APPROVED),
            TaskStatus.COMPLETED,
        ),
        (has_assignment.where(Assignment.status.in_(HOLDING_STATUSES)), TaskStatus.ASSIGNED),
        (or_(Task.withdrawn_at.is_not(None), Task.available_until < now), TaskStatus.WITHDRAWN),
        else_=TaskStatus.OPEN,
    )
    await session.execute(
        update(Task)
        .where(Task.id.in_(task_ids), Task.status != TaskStatus.DRAFT)
        .values(status=status)
        .execution_options(synchronize_session=False)
    )


async def refresh_task_status(session: AsyncSession, task: Task, now: datetime) -> None:
    """Call with the task locked, after every assignment transition and task edit."""
    await recompute_task_statuses(session, [task.id], now)
    await session.refresh(task, ["status"])
    await publish_event(
        session,
        TaskChangedEvent(
            task_id=task.id, lat=task.lat, lng=task.lng, is_available=is_task_available(task, now)
        ),
    )
