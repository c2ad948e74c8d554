from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tsuide.auth.dependencies import CurrentOperator
from tsuide.dependencies import NowDep, ReadSessionDep, ResourcesDep, SessionDep
from tsuide.errors import NotFoundError
from tsuide.pagination import Page, PageRequestDep
from tsuide.schemas import VERBATIM
from tsuide.tasks.editing import (
    collect_image_paths,
    create_draft_task,
    delete_task,
    edit_task,
    publish_task,
    withdraw_task,
)
from tsuide.tasks.models import Task
from tsuide.tasks.operator_detail import build_operator_task
from tsuide.tasks.operator_list import count_attention_items, search_operator_tasks
from tsuide.tasks.operator_schemas import (
    AttentionCounts,
    OperatorTask,
    OperatorTaskSummary,
    TaskCreateRequest,
    TaskStatusFilter,
    TaskUpdateRequest,
)
from tsuide.uploads.models import UploadPurpose
from tsuide.uploads.service import verify_uploads

router = APIRouter(prefix="/operator", tags=["operator_tasks"])


@router.get("/attention-counts")
async def get_attention_counts(_: CurrentOperator, session: ReadSessionDep) -> AttentionCounts:
    return await count_attention_items(session)


@router.get("/tasks")
async def list_operator_tasks(
    _: CurrentOperator,
    session: ReadSessionDep,
    page_request: PageRequestDep,
    now: NowDep,
    status: TaskStatusFilter | None = None,
    q: Annotated[str, Query(max_length=200), VERBATIM] = "",
) -> Page[OperatorTaskSummary]:
    return await search_operator_tasks(session, status, q, page_request, now)


@router.post("/tasks", status_code=201)
async def create_operator_task(
    body: TaskCreateRequest,
    operator: CurrentOperator,
    session: SessionDep,
    resources: ResourcesDep,
    now: NowDep,
) -> OperatorTask:
    image_paths = collect_image_paths(body.manual_steps)
    await verify_uploads(resources, image_paths, operator.id, UploadPurpose.MANUAL_IMAGE)
    task = await create_draft_task(session, operator.id, body, now)
    return await build_operator_task(session, resources.storage, task, now)


@router.get("/tasks/{task_id}")
async def get_operator_task(
    task_id: UUID, _: CurrentOperator, session: ReadSessionDep, resources: ResourcesDep, now: NowDep
) -> OperatorTask:
    task = await session.get(Task, task_id)
    if task is None:
        raise NotFoundError("task", task_id)
    return await build_operator_task(session, resources.storage, task, now)


@router.patch("/tasks/{task_id}")
async def update_operator_task(
    task_id: UUID,
    body: TaskUpdateRequest,
    operator: CurrentOperator,
    session: SessionDep,
    resources: ResourcesDep,
    now: NowDep,
) -> OperatorTask:
    image_paths = collect_image_paths(body.manual_steps)
    await verify_uploads(resources, image_paths, operator.id, UploadPurpose.MANUAL_IMAGE)
    task = await edit_task(session, operator.id, task_id, body, now)
    return await build_operator_task(session, resources.storage, task, now)


@router.post("/tasks/{task_id}/publish")
async def publish_operator_task(
    task_id: UUID,
    operator: CurrentOperator,
    session: SessionDep,
    resources: ResourcesDep,
    now: NowDep,
) -> OperatorTask:
    task = await publish_task(session, operator.id, task_id, now)
    return await build_operator_task(session, resources.storage, task, now)


@router.post("/tasks/{task_id}/withdraw")
async def withdraw_operator_task(
    task_id: UUID,
    operator: CurrentOperator,
    session: SessionDep,
    resources: ResourcesDep,
    now: NowDep,
) -> OperatorTask:
    task = await withdraw_task(session, operator.id, task_id, now)
    return await build_operator_task(session, resources.storage, task, now)


@router.delete("/tasks/{task_id}", status_code=204)
async def delete_operator_task(
    task_id: UUID, operator: CurrentOperator, session: SessionDep, now: NowDep
) -> None:
    await delete_task(session, operator.id, task_id, now)
