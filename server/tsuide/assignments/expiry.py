"""The five-minute job that records passed deadlines, lapsed corrections and closed windows."""

from collections.abc import Awaitable, Callable, Collection
from dataclasses import astuple, dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.assignments.corrections import build_lapsed_condition, requeue_lapsed_reports
from tsuide.assignments.models import (
    Assignment,
    AssignmentStatus,
    CompletionReport,
    build_overdue_condition,
)
from tsuide.events.schemas import ReviewQueueChangedEvent, TasksChangedEvent
from tsuide.events.service import publish_event
from tsuide.resources import Resources
from tsuide.tasks.models import Task, TaskStatus
from tsuide.tasks.status import recompute_task_statuses

# A request for a task in the current batch waits for the batch's commit, so batches stay small.
EXPIRY_BATCH_SIZE = 500

BatchUpdate = Callable[[AsyncSession, Collection[UUID], datetime], Awaitable[object]]


@dataclass(frozen=True)
class ExpiryResult:
    overdue_assignment_count: int
    closed_window_count: int
    lapsed_correction_count: int


async def expire_task_assignments(
    session: AsyncSession, task_ids: Collection[UUID], now: datetime
) -> int:
    """Expire the overdue assignments of locked tasks, and return their count."""
    expired_ids = await session.scalars(
        update(Assignment)
        .where(Assignment.task_id.in_(task_ids), build_overdue_condition(now))
        .values(status=AssignmentStatus.EXPIRED)
        .returning(Assignment.id)
        .execution_options(synchronize_session=False)
    )
    return len(expired_ids.all())


async def update_tasks_in_batches(
    resources: Resources, task_id_query: Select[UUID], update_batch: BatchUpdate, now: datetime
) -> int:
    """Bring the selected tasks up to date until the query matches none, and return their count."""
    task_count = 0
    while True:
        async with resources.session_factory.begin() as session:
            task_ids = (await session.scalars(task_id_query.limit(EXPIRY_BATCH_SIZE))).all()
            if not task_ids:
                return task_count
            await session.execute(
                select(Task.id).where(Task.id.in_(task_ids)).order_by(Task.id).with_for_update()
            )
            await update_batch(session, task_ids, now)
            await recompute_task_statuses(session, task_ids, now)
        task_count += len(task_ids)


async def expire_overdue_assignments(resources: Resources) -> ExpiryResult:
    now = resources.clock.get_current_time()
    overdue_query = (
        select(Assignment.task_id)
        .where(build_overdue_condition(now))
        .order_by(Assignment.deadline_at)
    )
    closed_window_query = (
        select(Task.id)
        .where(Task.status == TaskStatus.OPEN, Task.available_until < now)
        .order_by(Task.available_until)
    )
    lapsed_query = (
        select(Assignment.task_id)
        .join(CompletionReport)
        .where(build_lapsed_condition(now))
        .order_by(CompletionReport.correction_requested_at)
    )
    result = ExpiryResult(
        overdue_assignment_count=await update_tasks_in_batches(
            resources, overdue_query, expire_task_assignments, now
        ),
        closed_window_count=await update_tasks_in_batches(
            resources, closed_window_query, expire_task_assignments, now
        ),
        lapsed_correction_count=await update_tasks_in_batches(
            resources, lapsed_query, requeue_lapsed_reports, now
        ),
    )
    if any(astuple(result)):
        # Every connected client refetches on this event, so a run sends only one.
        async with resources.session_factory.begin() as session:
            await publish_event(session, TasksChangedEvent())
            if result.lapsed_correction_count:
                await publish_event(session, ReviewQueueChangedEvent())
    return result
