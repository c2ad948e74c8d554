"""Every write to the earnings table."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.assignments.models import Assignment
from tsuide.earnings.models import IS_UNPAID, Earning, EarningStatus


def create_earning(session: AsyncSession, assignment: Assignment, now: datetime) -> Earning:
    earning = Earning(
        assignment_id=assignment.id,
        worker_id=assignment.worker_id,
        amount_yen=assignment.reward_yen,
        status=EarningStatus.PAYABLE,
        created_at=now,
    )
    session.add(earning)
    return earning


async def lock_unclaimed_earnings(session: AsyncSession, worker_id: UUID) -> Sequence[Earning]:
    """A concurrent caller waits, rechecks `payout_id IS NULL` and gets none of the same rows."""
    earnings = await session.scalars(
        select(Earning)
        .where(Earning.worker_id == worker_id, IS_UNPAID, Earning.payout_id.is_(None))
        .order_by(Earning.created_at, Earning.id)
        .with_for_update()
    )
    return earnings.all()


def claim_earnings(locked_earnings: Sequence[Earning], payout_id: UUID) -> None:
    for earning in locked_earnings:
        earning.payout_id = payout_id


async def mark_earnings_paid(session: AsyncSession, payout_id: UUID, now: datetime) -> None:
    await session.execute(
        update(Earning)
        .where(Earning.payout_id == payout_id)
        .values(status=EarningStatus.PAID, paid_at=now)
    )


async def mark_earnings_failed(session: AsyncSession, payout_id: UUID) -> None:
    await session.execute(
        update(Earning).where(Earning.payout_id == payout_id).values(status=EarningStatus.FAILED)
    )
