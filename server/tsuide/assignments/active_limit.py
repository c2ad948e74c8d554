from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.assignments.models import Assignment, AssignmentStatus

MAX_ACTIVE_ASSIGNMENTS = 3


async def is_active_limit_reached(session: AsyncSession, worker_id: UUID, now: datetime) -> bool:
    """An overdue assignment does not count, even before the expiry job has recorded it."""
    result = await session.execute(
        select(func.count()).where(
            Assignment.worker_id == worker_id,
            Assignment.status == AssignmentStatus.ACTIVE,
            Assignment.deadline_at >= now,
        )
    )
    return result.scalar_one() >= MAX_ACTIVE_ASSIGNMENTS
