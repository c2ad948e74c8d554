from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.assignments.models import Assignment
from tsuide.earnings.models import Earning, EarningStatus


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
