from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.assignments.models import Assignment, build_active_condition

MAX_ACTIVE_ASSIGNMENTS = 3


async def count_active_assignments(session: AsyncSession, worker_id: UUID, now: datetime) -> int:
    """An overdue assignment does not count, whether or not the expiry job has recorded it."""
    result = await session.execute(
        select(func.count()).where(Assignment.worker_id == worker_id, build_active_condition(now))
    )
    return result.scalar_one()


async def is_active_limit_reached(session: AsyncSession, worker_id: UUID, now: datetime) -> bool:
    return await count_active_assignments(session, worker_id, now) >= MAX_ACTIVE_ASSIGNMENTS
