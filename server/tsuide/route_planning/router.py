from fastapi import APIRouter

from tsuide.auth.dependencies import CurrentWorker
from tsuide.dependencies import NowDep, ReadSessionDep
from tsuide.route_planning.schemas import RoutePlan, RoutePlanRequest
from tsuide.route_planning.service import compute_route_plan

router = APIRouter(tags=["route_planning"])


# A POST, because the origin is often the worker's home and a URL reaches proxy logs.
@router.post("/route-plans")
async def plan_route(
    request: RoutePlanRequest, worker: CurrentWorker, session: ReadSessionDep, now: NowDep
) -> RoutePlan:
    """Return the best-paying round trip within `budget_minutes`. Nothing is stored or reserved."""
    return await compute_route_plan(session, worker.id, request, now)
