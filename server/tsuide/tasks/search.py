"""The map search. The statements are built once, because this is the most requested route."""

from datetime import datetime
from math import ceil, log2
from typing import Any

from sqlalchemy import (
    BindParameter,
    Double,
    Executable,
    Integer,
    ScalarSelect,
    bindparam,
    cast,
    func,
    literal,
    select,
    text,
)
from sqlalchemy.ext.asyncio import AsyncEngine

from tsuide.tasks.models import IS_OPEN, MERCATOR_POINT_SQL, TASK_POINT_SQL, Task
from tsuide.tasks.search_schemas import TaskSearch, TaskSummary

MAX_SEARCH_RESULTS = 200
# A box that straddles the grid lines touches one more cell a side: at most 81 clusters.
MAX_CELLS_PER_SIDE = 8

SOUTH_WEST_SQL = MERCATOR_POINT_SQL.format(lat=":south", lng=":west")
NORTH_EAST_SQL = MERCATOR_POINT_SQL.format(lat=":north", lng=":east")
CENTER_SQL = MERCATOR_POINT_SQL.format(lat="(:south + :north) / 2", lng="(:west + :east) / 2")

SEARCH_CONDITIONS = (
    IS_OPEN,
    Task.available_from <= bindparam("now"),
    # IS TRUE rules out ix_tasks_open_until, which the planner wrongly expects to be selective.
    (Task.available_until >= bindparam("now")).is_(True),
    # psycopg sends a small number as smallint, which the GiST index cannot compare with integer.
    Task.est_minutes <= cast(bindparam("max_minutes"), Integer),
    Task.reward_yen >= cast(bindparam("min_reward"), Integer),
)


def build_opaque_limit(row_count: int) -> ScalarSelect[int]:
    """Hide a LIMIT from the planner, which then reads the GiST index in distance order.

    It estimates a few dozen rows for a box of any size. Given a larger constant limit, it fetches
    and sorts every match instead: 76,000 rows for Kanto.
    """
    return select(literal(row_count, Integer)).scalar_subquery()


NEAREST_TASKS_QUERY = (
    select(*(Task.__table__.columns[name] for name in TaskSummary.model_fields))
    .where(text(f"{TASK_POINT_SQL} <@ box({SOUTH_WEST_SQL}, {NORTH_EAST_SQL})"), *SEARCH_CONDITIONS)
    .order_by(text(f"{TASK_POINT_SQL} <-> {CENTER_SQL}"))
    .limit(build_opaque_limit(MAX_SEARCH_RESULTS))
)


def bind_literal(name: str) -> BindParameter[float]:
    """Show the planner the box: its generic plan expects a few rows, and is twice as slow."""
    return bindparam(name, type_=Double, literal_execute=True)


GRID_TASKS = (
    select(
        Task.lat,
        Task.lng,
        func.floor(Task.lat / bind_literal("cell_degrees")).label("grid_row"),
        func.floor(Task.lng / bind_literal("cell_degrees")).label("grid_column"),
    )
    .where(
        Task.lat.between(bind_literal("south"), bind_literal("north")),
        Task.lng.between(bind_literal("west"), bind_literal("east")),
        *SEARCH_CONDITIONS,
    )
    # OFFSET 0 prevents inlining. Inlined, the planner expects one group a task and sorts on disk.
    .offset(0)
    .subquery()
)

CLUSTERS_QUERY = select(
    func.count().label("count"),
    func.avg(GRID_TASKS.c.lat).label("lat"),
    func.avg(GRID_TASKS.c.lng).label("lng"),
).group_by(GRID_TASKS.c.grid_row, GRID_TASKS.c.grid_column)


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
    parameters = {**vars(search), "now": now, "cell_degrees": compute_cell_degrees(search)}
    return await fetch_rows(engine, CLUSTERS_QUERY, parameters)
