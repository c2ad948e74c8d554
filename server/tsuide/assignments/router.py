from uuid import UUID

from fastapi import APIRouter

from tsuide.assignments.queries import (
    count_assignments_by_tab,
    fetch_assignment_page,
    find_latest_reports,
    get_worker_assignment,
)
from tsuide.assignments.reports import accept_report
from tsuide.assignments.responses import (
    build_assignment_detail,
    build_assignment_summary,
    build_report,
)
from tsuide.assignments.schemas import (
    AssignmentCounts,
    AssignmentDetail,
    AssignmentSummary,
    AssignmentTab,
    CancelRequest,
    Report,
    ReportRequest,
    StartRequest,
)
from tsuide.assignments.service import assign_task, record_cancellation, record_start
from tsuide.auth.dependencies import CurrentWorker
from tsuide.dependencies import NowDep, ReadSessionDep, ResourcesDep, SessionDep
from tsuide.pagination import Page, PageRequestDep

router = APIRouter(tags=["assignments"])


@router.post("/tasks/{task_id}/apply")
async def apply_for_task(
    task_id: UUID, worker: CurrentWorker, session: SessionDep, resources: ResourcesDep, now: NowDep
) -> AssignmentDetail:
    assignment = await assign_task(session, worker.id, task_id, now)
    return await build_assignment_detail(session, resources.storage, assignment, now)


@router.get("/assignments")
async def list_assignments(
    worker: CurrentWorker,
    page_request: PageRequestDep,
    session: ReadSessionDep,
    now: NowDep,
    tab: AssignmentTab | None = None,
) -> Page[AssignmentSummary]:
    """The active tab lists the earliest Apply first, and the others the latest."""
    assignments, next_cursor = await fetch_assignment_page(
        session, worker.id, tab, page_request, now
    )
    reports = await find_latest_reports(session, [assignment.id for assignment in assignments])
    items = [
        build_assignment_summary(assignment, reports.get(assignment.id), now)
        for assignment in assignments
    ]
    return Page(items=items, next_cursor=next_cursor)


@router.get("/assignments/counts")
async def get_assignment_counts(
    worker: CurrentWorker, session: ReadSessionDep, now: NowDep
) -> AssignmentCounts:
    return await count_assignments_by_tab(session, worker.id, now)


@router.get("/assignments/{assignment_id}")
async def get_assignment(
    assignment_id: UUID,
    worker: CurrentWorker,
    session: ReadSessionDep,
    resources: ResourcesDep,
    now: NowDep,
) -> AssignmentDetail:
    assignment = await get_worker_assignment(session, worker.id, assignment_id)
    return await build_assignment_detail(session, resources.storage, assignment, now)


@router.post("/assignments/{assignment_id}/start")
async def start_assignment(
    assignment_id: UUID,
    body: StartRequest,
    worker: CurrentWorker,
    session: SessionDep,
    resources: ResourcesDep,
    now: NowDep,
) -> AssignmentDetail:
    assignment = await record_start(session, worker.id, assignment_id, body, now)
    return await build_assignment_detail(session, resources.storage, assignment, now)


@router.post("/assignments/{assignment_id}/cancel")
async def cancel_assignment(
    assignment_id: UUID,
    worker: CurrentWorker,
    session: SessionDep,
    resources: ResourcesDep,
    now: NowDep,
    body: CancelRequest | None = None,
) -> AssignmentDetail:
    assignment = await record_cancellation(
        session, worker.id, assignment_id, body or CancelRequest(), now
    )
    return await build_assignment_detail(session, resources.storage, assignment, now)


@router.post("/assignments/{assignment_id}/report")
async def submit_report(
    assignment_id: UUID,
    body: ReportRequest,
    worker: CurrentWorker,
    resources: ResourcesDep,
    now: NowDep,
) -> Report:
    report = await accept_report(resources, worker.id, assignment_id, body, now)
    return build_report(resources.storage, report)
