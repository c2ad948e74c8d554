"""Every write to the earnings table."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.assignments.models import Assignment
from tsuide.earnings.models import IS_UNPAID, Earning, EarningStatus
from tsuide.statements import NOW, build_in_condition

LOCK_UNCLAIMED_QUERY = (
    select(Earning.id, Earning.amount_yen)
    .where(Earning.worker_id == bindparam("worker_id"), IS_UNPAID, Earning.payout_id.is_(None))
    .order_by(Earning.created_at, Earning.id)
    .with_for_update()
)
CLAIM_STATEMENT = (
    update(Earning)
    .where(build_in_condition(Earning.id, "earning_ids"))
    .values(payout_id=bindparam("payout_id"))
    .execution_options(synchronize_session=False)
)
MARK_PAID_STATEMENT = (
    update(Earning)
    .where(Earning.payout_id == bindparam("paid_payout_id"))
    .values(status=EarningStatus.PAID, paid_at=NOW)
    .execution_options(synchronize_session=False)
)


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


async def lock_unclaimed_earnings(session: AsyncSession, worker_id: UUID) -> dict[UUID, int]:
    """Map earning id to yen.

    A concurrent caller waits, rechecks `payout_id IS NULL` and gets none of the same rows.
    """
    rows = await session.execute(LOCK_UNCLAIMED_QUERY, {"worker_id": worker_id})
    return {row.id: row.amount_yen for row in rows}


async def claim_earnings(session: AsyncSession, locked_ids: list[UUID], payout_id: UUID) -> None:
    await session.execute(CLAIM_STATEMENT, {"earning_ids": locked_ids, "payout_id": payout_id})


async def mark_earnings_paid(session: AsyncSession, payout_id: UUID, now: datetime) -> None:
    await session.execute(MARK_PAID_STATEMENT, {"paid_payout_id": payout_id, "now": now})


async def mark_earnings_failed(session: AsyncSession, payout_id: UUID) -> None:
    await session.execute(
        update(Earning).where(Earning.payout_id == payout_id).values(status=EarningStatus.FAILED)
    )
