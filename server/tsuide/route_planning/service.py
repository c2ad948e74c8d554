from datetime import datetime
from itertools import accumulate, pairwise
from math import ceil
from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.assignments.active_limit import MAX_ACTIVE_ASSIGNMENTS, count_active_assignments
from tsuide.route_planning.optimizer import (
    WALKING_METERS_PER_MINUTE,
    Position,
    estimate_walk_meters,
    find_best_route,
)
from tsuide.route_planning.schemas import RoutePlan, RoutePlanRequest, RouteStop
from tsuide.statements import build_opaque_limit
from tsuide.tasks.models import MERCATOR_POINT_SQL, TASK_POINT_SQL, Task
from tsuide.tasks.search import SEARCH_CONDITIONS
from tsuide.tasks.search_schemas import TaskSummary

MAX_CANDIDATE_COUNT = 40

ORIGIN_SQL = MERCATOR_POINT_SQL.format(lat=":lat", lng=":lng")

# No radius condition: PostgreSQL underestimates its matches, and then sorts every task inside it
# instead of reading the nearest from the index.
CANDIDATES_QUERY = (
    select(*(Task.__table__.columns[name] for name in TaskSummary.model_fields))
    .where(*SEARCH_CONDITIONS)
    .order_by(text(f"{TASK_POINT_SQL} <-> {ORIGIN_SQL}"))
    .limit(build_opaque_limit(MAX_CANDIDATE_COUNT))
)


async def find_candidates(
    session: AsyncSession, request: RoutePlanRequest, now: datetime
) -> list[TaskSummary]:
    """Return the nearest available tasks, ordered by distance and then id."""
    rows = await session.execute(
        CANDIDATES_QUERY.where(Task.id.not_in(request.excluded_task_ids)),
        {
            "lat": request.lat,
            "lng": request.lng,
            "max_minutes": request.budget_minutes,
            "min_reward": 0,
            "now": now,
        },
    )
    candidates = [TaskSummary.model_validate(row) for row in rows]
    return sorted(candidates, key=lambda task: (estimate_walk_meters(request, task), task.id))


def round_leg_minutes(leg_meters: list[int]) -> list[int]:
    """Round the running total up, so that the legs add up to the total without exceeding it."""
    elapsed_minutes = [
        ceil(meters / WALKING_METERS_PER_MINUTE) for meters in accumulate(leg_meters, initial=0)
    ]
    return [end - start for start, end in pairwise(elapsed_minutes)]


def build_route_plan(origin: Position, tasks: list[TaskSummary], max_stop_count: int) -> RoutePlan:
    positions: list[Position] = [origin, *tasks, origin]
    leg_meters = [estimate_walk_meters(start, end) for start, end in pairwise(positions)]
    leg_minutes = round_leg_minutes(leg_meters)
    work_minutes = sum(task.est_minutes for task in tasks)
    return RoutePlan(
        max_stop_count=max_stop_count,
        stops=[
            RouteStop(task=task, walk_minutes=minutes)
            for task, minutes in zip(tasks, leg_minutes[:-1], strict=True)
        ],
        return_walk_minutes=leg_minutes[-1],
        walk_meters=sum(leg_meters),
        walk_minutes=sum(leg_minutes),
        work_minutes=work_minutes,
        total_minutes=sum(leg_minutes) + work_minutes,
        total_reward_yen=sum(task.reward_yen for task in tasks),
    )


async def compute_route_plan(
    session: AsyncSession, worker_id: UUID, request: RoutePlanRequest, now: datetime
) -> RoutePlan:
    active_count = await count_active_assignments(session, worker_id, now)
    max_stop_count = max(0, MAX_ACTIVE_ASSIGNMENTS - active_count)
    candidates = await find_candidates(session, request, now)
    route = find_best_route(request, candidates, request.budget_minutes, max_stop_count)
    return build_route_plan(request, [candidates[index] for index in route], max_stop_count)
