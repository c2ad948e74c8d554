"""Reads the report queue and the facts that a reviewer decides on."""

from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, load_only

from tsuide.assignments.corrections import count_remaining_corrections
from tsuide.assignments.models import (
    PAYABLE_STATUSES,
    Assignment,
    AssignmentStatus,
    CompletionReport,
    ReportStatus,
    build_overdue_condition,
)
from tsuide.assignments.queries import list_revisions
from tsuide.assignments.responses import build_report
from tsuide.assignments.review_schemas import (
    OverlappingAssignment,
    ReportAuthor,
    ReportQueueItem,
    ReportReview,
    ReviewCounts,
    ReviewFlag,
)
from tsuide.assignments.schemas import AssignmentFields
from tsuide.errors import NotFoundError
from tsuide.identity.models import IdentityDocument, IdentityStatus
from tsuide.pagination import Page, PageRequest, fetch_page
from tsuide.statements import NOW, build_in_condition, inline_value
from tsuide.tasks.manual import sign_manual_steps
from tsuide.uploads.storage import ObjectStorage
from tsuide.users.models import User

MAX_CHECK_IN_DISTANCE_METERS = 300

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

OTHER_ASSIGNMENT = aliased(Assignment)
WORKER_ASSIGNMENT_COUNT = select(func.count()).where(OTHER_ASSIGNMENT.worker_id == User.id)
REVIEW_QUERY = (
    select(
        CompletionReport,
        Assignment,
        User.id,
        User.full_name,
        User.kana_name,
        WORKER_ASSIGNMENT_COUNT.where(OTHER_ASSIGNMENT.status == AssignmentStatus.APPROVED).label(
            "approved_count"
        ),
        WORKER_ASSIGNMENT_COUNT.where(OTHER_ASSIGNMENT.status == AssignmentStatus.REJECTED).label(
            "rejected_count"
        ),
    )
    .join_from(CompletionReport, Assignment)
    .join(User, User.id == Assignment.worker_id)
    .where(CompletionReport.id == bindparam("report_id"))
)

REVIEWED_ASSIGNMENT = aliased(Assignment)
OVERLAPS_QUERY = (
    select(
        REVIEWED_ASSIGNMENT.id.label("reviewed_id"),
        Assignment.id,
        Assignment.status,
        Assignment.applied_at,
        User.full_name.label("worker_name"),
    )
    .join_from(REVIEWED_ASSIGNMENT, Assignment, Assignment.task_id == REVIEWED_ASSIGNMENT.task_id)
    .join(User, User.id == Assignment.worker_id)
    .where(
        build_in_condition(REVIEWED_ASSIGNMENT.id, "assignment_ids"),
        Assignment.worker_id != REVIEWED_ASSIGNMENT.worker_id,
        Assignment.status.in_(PAYABLE_STATUSES),
        ~build_overdue_condition(NOW),
    )
    .order_by(Assignment.applied_at)
)


async def count_pending_reviews(session: AsyncSession) -> ReviewCounts:
    document_count = select(func.count()).where(IdentityDocument.status == IdentityStatus.PENDING)
    report_count = select(func.count()).where(CompletionReport.status == ReportStatus.PENDING)
    result = await session.execute(
        select(document_count.label("identity_document_count"), report_count.label("report_count"))
    )
    return ReviewCounts.model_validate(result.one())


async def find_overlaps(
    session: AsyncSession, assignment_ids: list[UUID], now: datetime
) -> defaultdict[UUID, list[OverlappingAssignment]]:
    """Map each assignment id to the other workers' payable assignments for the same task."""
    rows = await session.execute(OVERLAPS_QUERY, {"assignment_ids": assignment_ids, "now": now})
    overlaps: defaultdict[UUID, list[OverlappingAssignment]] = defaultdict(list)
    for row in rows:
        overlaps[row.reviewed_id].append(OverlappingAssignment.model_validate(row))
    return overlaps


def get_report_deadline(report: CompletionReport, assignment: Assignment) -> datetime:
    return report.revision_deadline_at or assignment.deadline_at


def compute_review_flags(
    report: CompletionReport, assignment: Assignment, overlaps: list[OverlappingAssignment]
) -> list[ReviewFlag]:
    flags = []
    if assignment.start_distance_meters is None:
        flags.append(ReviewFlag.CHECK_IN_MISSING)
    elif assignment.start_distance_meters > MAX_CHECK_IN_DISTANCE_METERS:
        flags.append(ReviewFlag.CHECK_IN_FAR)
    if report.submitted_at > get_report_deadline(report, assignment):
        flags.append(ReviewFlag.LATE_ARRIVAL)
    if overlaps:
        flags.append(ReviewFlag.OVERLAP)
    if report.status == ReportStatus.PENDING and report.correction_requested_at:
        flags.append(ReviewFlag.CORRECTION_LAPSED)
    return flags


def compute_duration_seconds(report: CompletionReport, assignment: Assignment) -> int | None:
    if assignment.started_at is None:
        return None
    # A clock correction between Start and Submit can put the two in the wrong order.
    return max(0, round((report.client_submitted_at - assignment.started_at).total_seconds()))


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


async def build_report_review(
    session: AsyncSession, storage: ObjectStorage, report_id: UUID, now: datetime
) -> ReportReview:
    row = (await session.execute(REVIEW_QUERY, {"report_id": report_id})).first()
    if row is None:
        raise NotFoundError("report", report_id)
    report, assignment = row.CompletionReport, row.Assignment
    overlaps = (await find_overlaps(session, [assignment.id], now))[assignment.id]
    revisions = await list_revisions(session, assignment.id)
    responses_by_id = {revision.id: build_report(storage, revision) for revision in revisions}
    return ReportReview(
        report=responses_by_id[report.id],
        revisions=list(responses_by_id.values()),
        deadline_at=get_report_deadline(report, assignment),
        remaining_correction_count=count_remaining_corrections(report),
        assignment=AssignmentFields.model_validate(assignment),
        manual_steps=sign_manual_steps(storage, assignment.manual_steps),
        worker=ReportAuthor.model_validate(row),
        duration_seconds=compute_duration_seconds(revisions[0], assignment),
        overlaps=overlaps,
        flags=compute_review_flags(report, assignment, overlaps),
    )
