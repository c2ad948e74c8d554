"""Reads an assignment's written terms, and the work that is past their periods."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.assignments.models import CompletionReport, ReportStatus
from tsuide.assignments.queries import get_worker_assignment
from tsuide.earnings.models import IS_UNPAID, Earning
from tsuide.payouts.models import PayoutAccount, PayoutAccountStatus
from tsuide.terms.periods import (
    LEGAL_PAYMENT_PERIOD,
    PAYMENT_WARNING_PERIOD,
    REVIEW_PERIOD,
    compute_payment_due_time,
)
from tsuide.terms.schemas import AssignmentTerms, OverduePayments, OverdueWork
from tsuide.users.models import User


async def fetch_assignment_terms(
    session: AsyncSession, worker_id: UUID, assignment_id: UUID, provider_name: str
) -> AssignmentTerms:
    assignment = await get_worker_assignment(session, worker_id, assignment_id)
    return AssignmentTerms(
        provider_name=provider_name,
        worker_name=await session.scalar(select(User.full_name).where(User.id == worker_id)),
        applied_at=assignment.applied_at,
        title=assignment.title,
        category=assignment.category,
        step_texts=[step["text"] for step in assignment.manual_steps],
        required_equipment=assignment.required_equipment,
        est_minutes=assignment.est_minutes,
        min_photos=assignment.min_photos,
        address=assignment.address,
        deadline_at=assignment.deadline_at,
        reward_yen=assignment.reward_yen,
        review_period_days=REVIEW_PERIOD.days,
        payment_due_at=compute_payment_due_time(assignment),
    )


async def count_overdue_reviews(session: AsyncSession, now: datetime) -> int:
    result = await session.execute(
        select(func.count()).where(
            CompletionReport.status == ReportStatus.PENDING,
            CompletionReport.submitted_at < now - REVIEW_PERIOD,
        )
    )
    return result.scalar_one()


async def sum_overdue_payments(session: AsyncSession, now: datetime) -> dict[bool, OverduePayments]:
    """Group by whether the worker's payout account is enabled.

    The period starts at the first report, so that a late approval or a correction hides no delay.
    """
    is_overdue = exists().where(
        CompletionReport.assignment_id == Earning.assignment_id,
        CompletionReport.submitted_at < now - PAYMENT_WARNING_PERIOD,
    )
    has_account = PayoutAccount.status.is_not_distinct_from(PayoutAccountStatus.ENABLED).label(
        "has_account"
    )
    rows = await session.execute(
        select(
            has_account,
            func.count().label("earning_count"),
            func.sum(Earning.amount_yen).label("amount_yen"),
        )
        .select_from(Earning)
        .outerjoin(PayoutAccount, PayoutAccount.user_id == Earning.worker_id)
        .where(IS_UNPAID, is_overdue)
        .group_by(has_account)
    )
    return {row.has_account: OverduePayments.model_validate(row) for row in rows}


async def fetch_overdue_work(session: AsyncSession, now: datetime) -> OverdueWork:
    payments = await sum_overdue_payments(session, now)
    no_payments = OverduePayments(earning_count=0, amount_yen=0)
    return OverdueWork(
        review_period_days=REVIEW_PERIOD.days,
        payment_warning_days=PAYMENT_WARNING_PERIOD.days,
        legal_payment_days=LEGAL_PAYMENT_PERIOD.days,
        unreviewed_count=await count_overdue_reviews(session, now),
        unpaid_with_account=payments.get(True, no_payments),
        unpaid_without_account=payments.get(False, no_payments),
    )
