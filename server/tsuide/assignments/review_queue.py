"""Reads the report queue and the counts of both review queues."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import load_only

from tsuide.assignments.models import (
    Assignment,
    CompletionReport,
    ReportStatus,
)
from tsuide.assignments.review_flags import compute_review_flags, find_overlaps
from tsuide.assignments.review_schemas import (
    ReportQueueItem,
    ReviewCounts,
)
from tsuide.identity.models import IdentityDocument, IdentityStatus
from tsuide.pagination import Page, PageRequest, fetch_page
from tsuide.statements import inline_value
from tsuide.users.models import User

QUEUE_QUERY = (
    select(CompletionReport, Assignment, User.full_name)
    .join_from(CompletionReport, Assignment)
    .join(User, User.id == Assignment.worker_id)
    .options(
        load_only(
            CompletionReport.status,
            CompletionReport.revision,
            CompletionReport.photo_paths,
            CompletionReport.defect_count,
            CompletionReport.submitted_at,
            CompletionReport.revision_deadline_at,
            CompletionReport.correction_requested_at,
            raiseload=True,
        ),
        load_only(
            Assignment.title,
            Assignment.category,
            Assignment.reward_yen,
            Assignment.deadline_at,
            Assignment.start_distance_meters,
            raiseload=True,
        ),
    )
    .where(CompletionReport.status == inline_value(ReportStatus.PENDING))
)


async def count_pending_reviews(session: AsyncSession) -> ReviewCounts:
    document_count = select(func.count()).where(IdentityDocument.status == IdentityStatus.PENDING)
    report_count = select(func.count()).where(CompletionReport.status == ReportStatus.PENDING)
    result = await session.execute(
        select(document_count.label("identity_document_count"), report_count.label("report_count"))
    )
    return ReviewCounts.model_validate(result.one())


async def fetch_report_queue_page(
    session: AsyncSession, page_request: PageRequest, now: datetime, *, has_defects: bool | None
) -> Page[ReportQueueItem]:
    query = QUEUE_QUERY
    if has_defects is not None:
        has_defect_note = CompletionReport.defect_count > 0
        query = query.where(has_defect_note if has_defects else ~has_defect_note)
    rows, next_cursor = await fetch_page(
        session,
        query,
        page_request,
        sort_time=CompletionReport.submitted_at,
        sort_id=CompletionReport.id,
        newest_first=False,
        has_opaque_limit=True,
    )
    overlaps = await find_overlaps(session, [row.Assignment.id for row in rows], now)
    items = [
        ReportQueueItem(
            id=report.id,
            title=assignment.title,
            category=assignment.category,
            reward_yen=assignment.reward_yen,
            worker_name=worker_name,
            revision=report.revision,
            photo_count=len(report.photo_paths),
            defect_count=report.defect_count,
            submitted_at=report.submitted_at,
            flags=compute_review_flags(report, assignment, overlaps[assignment.id]),
        )
        for report, assignment, worker_name, *_ in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
