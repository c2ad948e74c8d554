from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.assignments.models import Assignment, build_active_condition
from tsuide.statements import NOW

MAX_ACTIVE_ASSIGNMENTS = 3
ACTIVE_COUNT_QUERY = select(func.count()).where(
    Assignment.worker_id == bindparam("worker_id"), build_active_condition(NOW)
)


async def count_active_assignments(session: AsyncSession, worker_id: UUID, now: datetime) -> int:
    """An overdue assignment does not count, whether or not the expiry job has recorded it."""
    result = await session.execute(ACTIVE_COUNT_QUERY, {"worker_id": worker_id, "now": now})
    return result.scalar_one()


async def is_active_limit_reached(session: AsyncSession, worker_id: UUID, now: datetime) -> bool:
    return await count_active_assignments(session, worker_id, now) >= MAX_ACTIVE_ASSIGNMENTS
