from typing import Any
from uuid import UUID

from fastapi import APIRouter, Depends

from tsuide.assignments.active_limit import is_active_limit_reached
from tsuide.auth.dependencies import CurrentUser, get_caller
from tsuide.dependencies import NowDep, ReadSessionDep, ResourcesDep
from tsuide.task_series.durations import compute_measured_duration
from tsuide.tasks.detail import (
    PREVIEW_STEP_COUNT,
    TaskDetail,
    find_holding_assignment_ids,
    get_published_task,
    get_task_availability,
)
from tsuide.tasks.manual import sign_manual_steps
from tsuide.tasks.search import cluster_tasks, find_nearest_tasks
from tsuide.tasks.search_schemas import TaskCluster, TaskSearchDep, TaskSummary

router = APIRouter(tags=["tasks"], dependencies=[Depends(get_caller)])


@router.get("/tasks", response_model=list[TaskSummary])
async def search_tasks(
    search: TaskSearchDep, resources: ResourcesDep, now: NowDep
) -> list[dict[str, Any]]:
    """Return the 200 available tasks nearest the centre of the box, nearest first."""
    return await find_nearest_tasks(resources.autocommit_engine, search, now)


@router.get("/tasks/clusters", response_model=list[TaskCluster])
async def search_task_clusters(
    search: TaskSearchDep, resources: ResourcesDep, now: NowDep
) -> list[dict[str, Any]]:
    """Count every available task in the box, in at most 81 grid cells."""
    return await cluster_tasks(resources.autocommit_engine, search, now)


@router.get("/tasks/{task_id}")
async def get_task(
    task_id: UUID,
    caller: CurrentUser,
    session: ReadSessionDep,
    resources: ResourcesDep,
    now: NowDep,
) -> TaskDetail:
    task = await get_published_task(session, task_id)
    assignment_ids_by_worker = await find_holding_assignment_ids(session, task_id, now)
    return TaskDetail(
        **vars(TaskSummary.model_validate(task)),
        min_photos=task.min_photos,
        required_equipment=task.required_equipment,
        measured_duration=await compute_measured_duration(session, task.series_id),
        step_count=len(task.manual_steps),
        preview_steps=sign_manual_steps(resources.storage, task.manual_steps[:PREVIEW_STEP_COUNT]),
        available_from=task.available_from,
        available_until=task.available_until,
        availability=get_task_availability(task, now, is_held=bool(assignment_ids_by_worker)),
        own_assignment_id=assignment_ids_by_worker.get(caller.id),
        is_active_limit_reached=await is_active_limit_reached(session, caller.id, now),
    )
