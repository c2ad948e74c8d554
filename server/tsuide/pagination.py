"""Keyset pagination over a `(timestamp, id)` sort key."""

import base64
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import TypeAdapter
from sqlalchemy import Row, Select, SQLColumnExpression, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.errors import InvalidFieldError
from tsuide.schemas import Instant, ResponseModel
from tsuide.statements import build_opaque_limit

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100

Item = TypeVar("Item")
SortKey = tuple[datetime, UUID]
sort_key_adapter: TypeAdapter[SortKey] = TypeAdapter(tuple[Instant, UUID])


class Page(ResponseModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    limit: int
    after: SortKey | None


def encode_cursor(sort_key: SortKey) -> str:
    return base64.urlsafe_b64encode(sort_key_adapter.dump_json(sort_key)).decode()


def decode_cursor(cursor: str) -> SortKey:
    try:
        return sort_key_adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError(
            "cursor", "invalid_cursor", "expected the next_cursor of an earlier page"
        ) from error


async def parse_page_request(
    cursor: Annotated[str | None, Query(max_length=200)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(limit=limit, after=decode_cursor(cursor) if cursor else None)


PageRequestDep = Annotated[PageRequest, Depends(parse_page_request)]


async def fetch_page(
    session: AsyncSession,
    query: Select[*tuple[Any, ...]],
    page_request: PageRequest,
    *,
    sort_time: SQLColumnExpression[Any],
    sort_id: SQLColumnExpression[UUID],
    newest_first: bool,
    has_opaque_limit: bool = False,
) -> tuple[list[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of rows and the next cursor. Each row ends with the two sort columns.

    Set `has_opaque_limit` if the planner underestimates the matches, as it does for a queue.
    """
    if page_request.after:
        sort_key = tuple_(sort_time, sort_id)
        after = page_request.after
        query = query.where(sort_key < after if newest_first else sort_key > after)
    ordering = [column.desc() if newest_first else column.asc() for column in (sort_time, sort_id)]
    query = query.add_columns(sort_time.label("sort_time"), sort_id.label("sort_id"))
    row_count = page_request.limit + 1
    limit = build_opaque_limit(row_count) if has_opaque_limit else row_count
    query = query.order_by(*ordering).limit(limit)
    rows = list((await session.execute(query)).all())
    if len(rows) <= page_request.limit:
        return rows, None
    rows.pop()
    return rows, encode_cursor((rows[-1].sort_time, rows[-1].sort_id))
