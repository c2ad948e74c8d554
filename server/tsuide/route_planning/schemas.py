from typing import Literal
from uuid import UUID

from pydantic import Field

from tsuide.schemas import Latitude, Longitude, RequestModel, ResponseModel
from tsuide.tasks.search_schemas import TaskSummary

MAX_EXCLUDED_TASK_COUNT = 100


class RoutePlanRequest(RequestModel):
    """`lat` and `lng` are the origin, where the round trip starts and ends."""

    lat: Latitude
    lng: Longitude
    budget_minutes: Literal[30, 45, 60, 90]
    excluded_task_ids: list[UUID] = Field(default=[], max_length=MAX_EXCLUDED_TASK_COUNT)


class RouteStop(ResponseModel):
    """`walk_minutes` is the walk from the previous stop, or from the origin."""

    task: TaskSummary
    walk_minutes: int


class RoutePlan(ResponseModel):
    """`stops` is empty if no task fits, or if `max_stop_count` is 0: the worker is at the limit."""

    max_stop_count: int
    stops: list[RouteStop]
    return_walk_minutes: int
    walk_meters: int
    walk_minutes: int
    work_minutes: int
    total_minutes: int
    total_reward_yen: int
