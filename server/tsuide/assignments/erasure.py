from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.assignments.models import Assignment, CompletionReport


async def erase_assignment_details(session: AsyncSession, worker_id: UUID) -> None:
    """Clear the worker's positions, and the free text that may name them."""
    is_own_assignment = Assignment.worker_id == worker_id
    await session.execute(
        update(Assignment)
        .where(is_own_assignment, Assignment.start_lat.is_not(None))
        .values(start_lat=None, start_lng=None, start_distance_meters=None)
    )
    is_own_report = CompletionReport.assignment_id.in_(
        select(Assignment.id).where(is_own_assignment)
    )
    await session.execute(
        update(CompletionReport)
        .where(is_own_report)
        .values(comment=None, review_reason=None, correction_reason=None)
    )
    for report in await session.scalars(
        select(CompletionReport).where(is_own_report, CompletionReport.defect_count > 0)
    ):
        report.checklist = [
            {"step": item["step"], "done": item["done"]} for item in report.checklist
        ]
        report.defect_count = 0
