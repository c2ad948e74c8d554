"""Measures how long the oldest item of each queue has waited."""

from sqlalchemy import func, select

from tsuide.assignments.models import (
    Assignment,
    CompletionReport,
    ReportStatus,
    build_overdue_condition,
)
from tsuide.earnings.models import IS_UNPAID, Earning
from tsuide.identity.models import IdentityDocument, IdentityStatus
from tsuide.metrics import QUEUE_AGE
from tsuide.payouts.models import PayoutBatch
from tsuide.resources import Resources

QUEUE_AGE_REFRESH_SECONDS = 30


async def refresh_queue_ages(resources: Resources) -> None:
    now = resources.clock.get_current_time()
    oldest_time_queries = {
        "identity_review": select(func.min(IdentityDocument.submitted_at)).where(
            IdentityDocument.status == IdentityStatus.PENDING
        ),
        "report_review": select(func.min(CompletionReport.submitted_at)).where(
            CompletionReport.status == ReportStatus.PENDING
        ),
        "overdue_assignments": select(func.min(Assignment.deadline_at)).where(
            build_overdue_condition(now)
        ),
        "unpaid_earnings": select(func.min(Earning.created_at)).where(IS_UNPAID),
        "unfinished_payout_batch": select(func.min(PayoutBatch.started_at)).where(
            PayoutBatch.finished_at.is_(None)
        ),
    }
    async with resources.read_session_factory() as session:
        for queue, query in oldest_time_queries.items():
            oldest_time = await session.scalar(query)
            QUEUE_AGE.labels(queue).set((now - oldest_time).total_seconds() if oldest_time else 0)
