from uuid import UUID

from sqlalchemy import bindparam, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.assignments.models import Assignment, CompletionReport

IS_OWN_ASSIGNMENT = Assignment.worker_id == bindparam("user_id")

ERASE_POSITIONS_STATEMENT = (
    update(Assignment)
    .where(IS_OWN_ASSIGNMENT, Assignment.start_lat.is_not(None))
    .values(start_lat=None, start_lng=None, start_distance_meters=None)
    .execution_options(synchronize_session=False)
)
REPORTS_WITH_TEXT_QUERY = (
    select(CompletionReport)
    .join(Assignment)
    .where(
        IS_OWN_ASSIGNMENT,
        or_(
            CompletionReport.comment.is_not(None),
            CompletionReport.review_reason.is_not(None),
            CompletionReport.correction_reason.is_not(None),
            CompletionReport.defect_count > 0,
        ),
    )
)


async def erase_assignment_details(session: AsyncSession, worker_id: UUID) -> None:
    """Clear the worker's positions, and the free text that may name them."""
    await session.execute(ERASE_POSITIONS_STATEMENT, {"user_id": worker_id})
    for report in await session.scalars(REPORTS_WITH_TEXT_QUERY, {"user_id": worker_id}):
        report.comment = report.review_reason = report.correction_reason = None
        report.checklist = [
            {"step": item["step"], "done": item["done"]} for item in report.checklist
        ]
        report.defect_count = 0
