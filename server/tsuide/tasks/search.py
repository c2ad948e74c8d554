"""The map search. The statements are built once, because this is the most requested route."""

from datetime import datetime
from math import ceil, floor, log2
from typing import Any

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Double,
    Executable,
    Integer,
    bindparam,
    cast,
    func,
    select,
    text,
)
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.orm import QueryableAttribute

from tsuide.statements import build_opaque_limit
from tsuide.tasks.models import IS_OPEN, MERCATOR_POINT_SQL, TASK_POINT_SQL, Task
from tsuide.tasks.search_schemas import TaskSearch, TaskSummary

MAX_SEARCH_RESULTS = 200
# A box that straddles the grid lines touches one more cell a side: at most 81 clusters.
MAX_CELLS_PER_SIDE = 8
# A power of two that covers those cells, which makes the division into cells exact.
GRID_SIZE = 16

SOUTH_WEST_SQL = MERCATOR_POINT_SQL.format(lat=":south", lng=":west")
NORTH_EAST_SQL = MERCATOR_POINT_SQL.format(lat=":north", lng=":east")
CENTER_SQL = MERCATOR_POINT_SQL.format(lat="(:south + :north) / 2", lng="(:west + :east) / 2")

AVAILABILITY_CONDITIONS = (
    IS_OPEN,
    Task.available_from <= bindparam("now"),
    # IS TRUE rules out ix_tasks_open_until, which the planner wrongly expects to be selective.
    (Task.available_until >= bindparam("now")).is_(True),
)
FILTER_CONDITIONS = (
    # psycopg sends a small number as smallint, which the GiST index cannot compare with integer.
    Task.est_minutes <= cast(bindparam("max_minutes"), Integer),
    Task.reward_yen >= cast(bindparam("min_reward"), Integer),
)
SEARCH_CONDITIONS = (*AVAILABILITY_CONDITIONS, *FILTER_CONDITIONS)


# Given a constant limit, the planner fetches and sorts every match: 76,000 rows for Kanto.
NEAREST_TASKS_QUERY = (
    select(*(Task.__table__.columns[name] for name in TaskSummary.model_fields))
    .where(text(f"{TASK_POINT_SQL} <@ box({SOUTH_WEST_SQL}, {NORTH_EAST_SQL})"), *SEARCH_CONDITIONS)
    .order_by(text(f"{TASK_POINT_SQL} <-> {CENTER_SQL}"))
    .limit(build_opaque_limit(MAX_SEARCH_RESULTS))
)


def bind_literal(name: str) -> BindParameter[float]:
    """Show the planner the box: its generic plan expects a few rows, and is twice as slow."""
    return bindparam(name, type_=Double, literal_execute=True)


def build_cell_index(degrees: QueryableAttribute[float], axis_name: str) -> ColumnElement[int]:
    bounds = (bind_literal(f"{axis_name}_start"), bind_literal(f"{axis_name}_end"))
    return func.width_bucket(degrees, *bounds, GRID_SIZE, type_=Integer)


# Grouping by one integer, with sum() instead of avg(), saves about a quarter of the time.
CELL_INDEX = build_cell_index(Task.lat, "lat") * GRID_SIZE + build_cell_index(Task.lng, "lng")
GRID_TASKS = (
    select(Task.lat, Task.lng, CELL_INDEX.label("cell"))
    .where(
        Task.lat.between(bind_literal("south"), bind_literal("north")),
        Task.lng.between(bind_literal("west"), bind_literal("east")),
        *AVAILABILITY_CONDITIONS,
        # IS TRUE rules out ix_tasks_search, which is six times the size of ix_tasks_clusters.
        *(condition.is_(True) for condition in FILTER_CONDITIONS),
    )
    # OFFSET 0 prevents inlining. Inlined, the planner expects one group a task and sorts on disk.
    .offset(0)
    .subquery()
)

CLUSTERS_QUERY = select(
    func.count().label("count"),
    (func.sum(GRID_TASKS.c.lat) / func.count()).label("lat"),
    (func.sum(GRID_TASKS.c.lng) / func.count()).label("lng"),
).group_by(GRID_TASKS.c.cell)


async def fetch_rows(
    engine: AsyncEngine, query: Executable, parameters: dict[str, object]
) -> list[dict[str, Any]]:
    async with engine.connect() as connection:
        result = await connection.execute(query, parameters)
    # Pydantic validates a dict several times faster than a Row or a RowMapping.
    column_names = tuple(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


async def find_nearest_tasks(
    engine: AsyncEngine, search: TaskSearch, now: datetime
) -> list[dict[str, Any]]:
    return await fetch_rows(engine, NEAREST_TASKS_QUERY, {**vars(search), "now": now})


def compute_cell_degrees(search: TaskSearch) -> float:
    """Return a power of two, so that clusters stay in position while the map pans."""
    span_degrees = max(search.east - search.west, search.north - search.south)
    return 2.0 ** ceil(log2(span_degrees / MAX_CELLS_PER_SIDE))


async def cluster_tasks(
    engine: AsyncEngine, search: TaskSearch, now: datetime
) -> list[dict[str, Any]]:
    cell_degrees = compute_cell_degrees(search)
    parameters = {**vars(search), "now": now}
    for axis_name, min_degrees in (("lat", search.south), ("lng", search.west)):
        start_degrees = floor(min_degrees / cell_degrees) * cell_degrees
        parameters[f"{axis_name}_start"] = start_degrees
        parameters[f"{axis_name}_end"] = start_degrees + GRID_SIZE * cell_degrees
    return await fetch_rows(engine, CLUSTERS_QUERY, parameters)
