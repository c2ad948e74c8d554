"""How long the work of a series really takes."""

from collections.abc import Iterable
from datetime import timedelta
from statistics import median
from uuid import UUID

from sqlalchemy import Interval, bindparam, select, type_coerce
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.assignments.models import Assignment, AssignmentStatus, CompletionReport
from tsuide.assignments.review_flags import MAX_CHECK_IN_DISTANCE_METERS
from tsuide.schemas import ResponseModel
from tsuide.tasks.models import Task

MIN_REPORT_COUNT = 3
# Below the range Start was pressed after the work; above it the report was sent long after.
MIN_DURATION = timedelta(minutes=1)
MAX_DURATION = timedelta(hours=8)

DURATION = type_coerce(CompletionReport.client_submitted_at - Assignment.started_at, Interval)
DURATIONS_QUERY = (
    select(DURATION)
    .join_from(Task, Assignment)
    .join(CompletionReport)
    .where(
        Task.series_id == bindparam("series_id"),
        Assignment.status != AssignmentStatus.REJECTED,
        Assignment.start_distance_meters <= MAX_CHECK_IN_DISTANCE_METERS,
        # A later revision's time includes the wait for the review.
        CompletionReport.revision == 1,
        DURATION.between(MIN_DURATION, MAX_DURATION),
    )
)


class MeasuredDuration(ResponseModel):
    """The median time from Start to Submit over `report_count` reports of one series."""

    median_minutes: int
    report_count: int


async def compute_measured_duration(
    session: AsyncSession, series_id: UUID | None
) -> MeasuredDuration | None:
    if series_id is None:
        return None
    return summarize_durations(await session.scalars(DURATIONS_QUERY, {"series_id": series_id}))


def summarize_durations(durations: Iterable[timedelta]) -> MeasuredDuration | None:
    minutes = [value / timedelta(minutes=1) for value in durations]
    if len(minutes) < MIN_REPORT_COUNT:
        return None
    return MeasuredDuration(median_minutes=round(median(minutes)), report_count=len(minutes))
