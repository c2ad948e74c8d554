from uuid import UUID

from fastapi import APIRouter

from tsuide.assignments.responses import build_report
from tsuide.assignments.review_detail import build_report_review
from tsuide.assignments.review_queue import count_pending_reviews, fetch_report_queue_page
from tsuide.assignments.review_schemas import (
    CorrectionRequestBody,
    ReportQueueItem,
    ReportReview,
    ReviewCounts,
)
from tsuide.assignments.review_service import (
    record_approval,
    record_correction_request,
    record_rejection,
)
from tsuide.assignments.schemas import Report
from tsuide.auth.dependencies import CurrentOperator
from tsuide.dependencies import NowDep, ReadSessionDep, ResourcesDep, SessionDep
from tsuide.pagination import Page, PageRequestDep
from tsuide.schemas import RejectionRequest

router = APIRouter(prefix="/operator", tags=["report_review"])


@router.get("/review-counts")
async def get_review_counts(_: CurrentOperator, session: ReadSessionDep) -> ReviewCounts:
    return await count_pending_reviews(session)


@router.get("/reports")
async def list_report_queue(
    _: CurrentOperator,
    page_request: PageRequestDep,
    session: ReadSessionDep,
    now: NowDep,
    has_defects: bool | None = None,
) -> Page[ReportQueueItem]:
    """The reports awaiting a decision, oldest arrival first."""
    return await fetch_report_queue_page(session, page_request, now, has_defects=has_defects)


@router.get("/reports/{report_id}")
async def get_report_review(
    report_id: UUID,
    _: CurrentOperator,
    session: ReadSessionDep,
    resources: ResourcesDep,
    now: NowDep,
) -> ReportReview:
    return await build_report_review(session, resources.storage, report_id, now)


@router.post("/reports/{report_id}/approve")
async def approve_report(
    report_id: UUID,
    operator: CurrentOperator,
    session: SessionDep,
    resources: ResourcesDep,
    now: NowDep,
) -> Report:
    report = await record_approval(session, operator.id, report_id, now)
    return build_report(resources.storage, report)


@router.post("/reports/{report_id}/reject")
async def reject_report(
    report_id: UUID,
    body: RejectionRequest,
    operator: CurrentOperator,
    session: SessionDep,
    resources: ResourcesDep,
    now: NowDep,
) -> Report:
    report = await record_rejection(session, operator.id, report_id, body.reason, now)
    return build_report(resources.storage, report)


@router.post("/reports/{report_id}/request-correction")
async def request_correction(
    report_id: UUID,
    body: CorrectionRequestBody,
    operator: CurrentOperator,
    session: SessionDep,
    resources: ResourcesDep,
    now: NowDep,
) -> Report:
    report = await record_correction_request(session, operator.id, report_id, body, now)
    return build_report(resources.storage, report)
