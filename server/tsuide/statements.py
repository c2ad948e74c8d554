"""Shared parts of SQL statements.

A frequent statement is a module constant with bound parameters, because building a statement and
its cache key costs about as much as executing it. Such an INSERT from a SELECT needs
`dml_strategy="raw"`, or the ORM takes its parameters for a row to insert.
"""

from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Integer,
    ScalarSelect,
    Text,
    any_,
    bindparam,
    literal,
    literal_column,
    select,
)
from sqlalchemy.orm import QueryableAttribute

TimeValue = datetime | ColumnElement[datetime]

NOW = bindparam("now", type_=DateTime(timezone=True))


def build_in_condition(column: QueryableAttribute[Any], parameter_name: str) -> ColumnElement[bool]:
    """Bind a list as one array. `in_` would yield another prepared statement for each length."""
    return column == any_(bindparam(parameter_name, type_=ARRAY(column.type)))


def inline_value(member: StrEnum) -> ColumnElement[str]:
    """Write an enum member into the SQL. A generic plan matches no parameter to a partial index."""
    return literal_column(f"'{member}'", Text)


def build_opaque_limit(row_count: int) -> ScalarSelect[int]:
    """Hide a LIMIT from the planner, which then prefers an index that has the requested order.

    With a constant limit above its estimate of the matches, it fetches and sorts them all instead.
    """
    return select(literal(row_count, Integer)).scalar_subquery()
