from uuid import UUID

from fastapi import APIRouter

from tsuide.auth.dependencies import CurrentOperator
from tsuide.dependencies import NowDep, ReadSessionDep, ResourcesDep, SessionDep
from tsuide.task_series.queries import build_series_detail
from tsuide.task_series.recurrence import compute_occurrences
from tsuide.task_series.schemas import (
    Occurrence,
    RecurrenceRule,
    TaskSeriesChange,
    TaskSeriesCreateRequest,
    TaskSeriesDetail,
    TaskSeriesUpdateRequest,
)
from tsuide.task_series.service import (
    edit_remaining_tasks,
    publish_series,
    withdraw_remaining_tasks,
)
from tsuide.tasks.editing import collect_image_paths
from tsuide.uploads.models import UploadPurpose
from tsuide.uploads.service import verify_uploads

router = APIRouter(prefix="/operator/task-series", tags=["task_series"])


@router.post("/preview")
async def preview_task_series(
    body: RecurrenceRule, _: CurrentOperator, now: NowDep
) -> list[Occurrence]:
    """Return the windows that creating a series with this rule would publish."""
    return compute_occurrences(body, now)


@router.post("", status_code=201)
async def create_task_series(
    body: TaskSeriesCreateRequest,
    operator: CurrentOperator,
    session: SessionDep,
    resources: ResourcesDep,
    now: NowDep,
) -> TaskSeriesDetail:
    image_paths = collect_image_paths(body.content.manual_steps)
    await verify_uploads(resources, image_paths, operator.id, UploadPurpose.MANUAL_IMAGE)
    await publish_series(session, operator.id, body, now)
    return await build_series_detail(session, body.id, now)


@router.get("/{series_id}")
async def get_task_series(
    series_id: UUID, _: CurrentOperator, session: ReadSessionDep, now: NowDep
) -> TaskSeriesDetail:
    return await build_series_detail(session, series_id, now)


@router.patch("/{series_id}")
async def update_task_series(
    series_id: UUID,
    body: TaskSeriesUpdateRequest,
    operator: CurrentOperator,
    session: SessionDep,
    resources: ResourcesDep,
    now: NowDep,
) -> TaskSeriesChange:
    image_paths = collect_image_paths(body.content.manual_steps)
    await verify_uploads(resources, image_paths, operator.id, UploadPurpose.MANUAL_IMAGE)
    return await edit_remaining_tasks(session, operator.id, series_id, body, now)


@router.post("/{series_id}/withdraw")
async def withdraw_task_series(
    series_id: UUID, operator: CurrentOperator, session: SessionDep, now: NowDep
) -> TaskSeriesChange:
    return await withdraw_remaining_tasks(session, operator.id, series_id, now)
