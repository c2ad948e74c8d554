"""The query and the responses of the map search."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from pydantic import BeforeValidator, Field

from tsuide.errors import InvalidFieldError
from tsuide.schemas import ResponseModel, round_coordinate
from tsuide.tasks.models import TaskCategory

MAX_FILTER_VALUE = 1_000_000

# The spec's URL leaves an unused filter empty: `maxMinutes=&minReward=`.
FilterValue = Annotated[
    Annotated[int, Field(ge=0, le=MAX_FILTER_VALUE)] | None,
    BeforeValidator(lambda value: None if value == "" else value),
]


class TaskSummary(ResponseModel):
    id: UUID
    title: str
    category: TaskCategory
    address: str
    lat: float
    lng: float
    est_minutes: int
    reward_yen: int


class TaskCluster(ResponseModel):
    """The tasks of one grid cell: their count and mean position."""

    count: int
    lat: float
    lng: float


@dataclass(frozen=True)
class TaskSearch:
    west: float
    south: float
    east: float
    north: float
    max_minutes: int
    min_reward: int


def parse_bbox(bbox: str) -> tuple[float, float, float, float]:
    try:
        west, south, east, north = (round_coordinate(float(part)) for part in bbox.split(","))
    except ValueError:
        raise InvalidFieldError("bbox", "invalid_bbox", "expected four numbers: w,s,e,n") from None
    # Every comparison with NaN is false, so this also refuses NaN.
    if not (-180 <= west < east <= 180 and -85 <= south < north <= 85):
        message = "expected -180 <= w < e <= 180 and -85 <= s < n <= 85"
        raise InvalidFieldError("bbox", "invalid_bbox", message)
    return west, south, east, north


async def parse_task_search(
    bbox: Annotated[str, Query(max_length=200, description="west,south,east,north in degrees")],
    max_minutes: Annotated[FilterValue, Query(alias="maxMinutes")] = None,
    min_reward: Annotated[FilterValue, Query(alias="minReward")] = None,
) -> TaskSearch:
    return TaskSearch(
        *parse_bbox(bbox),
        max_minutes=MAX_FILTER_VALUE if max_minutes is None else max_minutes,
        min_reward=min_reward or 0,
    )


TaskSearchDep = Annotated[TaskSearch, Depends(parse_task_search)]
