"""Fills the gazetteer's tables. A load is one transaction, so searches never see half of it."""

import math
from collections.abc import Iterable, Iterator
from typing import cast

import psycopg
from psycopg import sql
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.places.areas import Area, load_area_index, read_bundled_table
from tsuide.places.models import IS_BUNDLED, Place, PlaceKind, PlaceRow, PostalCode
from tsuide.places.search_keys import build_search_key

MAX_CONTEXT_LINES = 2

# Weights order the places that match a query equally well.
PREFECTURE_WEIGHT = 62
WARD_WEIGHT = 48
STATION_WEIGHT = 40
STEM_KEY_PENALTY = 8
DEFAULT_POPULATIONS = {"区": 300_000, "市": 50_000, "町": 10_000, "村": 3_000}


async def copy_rows(
    session: AsyncSession, table_name: str, columns: Iterable[str], rows: Iterable[Iterable[object]]
) -> None:
    """Insert with COPY, which SQLAlchemy does not wrap."""
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = cast(psycopg.AsyncConnection, pooled_connection.driver_connection)
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table_name), sql.SQL(", ").join(map(sql.Identifier, columns))
    )
    async with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            await copy.write_row(tuple(row))
    await connection.execute(sql.SQL("ANALYZE {}").format(sql.Identifier(table_name)))


def compute_area_weight(area: Area) -> int:
    if area.kind == PlaceKind.PREFECTURE:
        return PREFECTURE_WEIGHT
    if area.kind == PlaceKind.WARD:
        return WARD_WEIGHT
    return round(10 * math.log10(area.population or DEFAULT_POPULATIONS[area.name[-1]]))


def build_area_rows(area: Area) -> Iterator[PlaceRow]:
    parent_path = area.path.removesuffix("/").rpartition("/")[0]
    context = load_area_index().format_address(parent_path) + area.county
    weight = compute_area_weight(area)
    weights_by_key = dict.fromkeys(area.build_full_keys(), weight)
    weights_by_key |= dict.fromkeys(area.build_stem_keys(), weight - STEM_KEY_PENALTY)
    for key, key_weight in weights_by_key.items():
        yield PlaceRow(
            search_key=key,
            kind=area.kind.value,
            name=area.name,
            context=context,
            lat=area.lat,
            lng=area.lng,
            prefecture_code=area.prefecture_code,
            area_path=area.path,
            weight=key_weight,
        )


def compute_station_weight(line_count: int, neighbour_count: int) -> int:
    """The data has no passenger counts: many lines and many stations nearby stand for them."""
    return STATION_WEIGHT + 3 * min(line_count, 14) + min(neighbour_count // 3, 12)


def build_station_rows(station: dict[str, str]) -> Iterator[PlaceRow]:
    prefecture_code = station["area_path"][:2]
    lines = station["lines"].split("|")
    line_text = "・".join(lines[:MAX_CONTEXT_LINES]) + (
        " ほか" if lines[MAX_CONTEXT_LINES:] else ""
    )
    # The municipality is inferred, and too often wrong to be shown.
    context = f"{load_area_index().format_address(prefecture_code)} {line_text}"
    spellings = filter(None, [station["name"], *station["spellings"].split("|")])
    keys = {build_search_key(spelling + suffix) for spelling in spellings for suffix in ("", "駅")}
    weight = compute_station_weight(int(station["line_count"]), int(station["neighbour_count"]))
    for key in keys:
        yield PlaceRow(
            search_key=key,
            kind=PlaceKind.STATION.value,
            name=f"{station['name']}駅",
            context=context,
            lat=float(station["lat"]),
            lng=float(station["lng"]),
            prefecture_code=prefecture_code,
            area_path=station["area_path"],
            weight=weight,
        )


def build_bundled_rows() -> Iterator[PlaceRow]:
    for area in load_area_index().by_code.values():
        yield from build_area_rows(area)
    for station in read_bundled_table("stations.tsv.gz"):
        yield from build_station_rows(station)


async def load_bundled_gazetteer(session: AsyncSession) -> None:
    """Replace the areas, stations and postal codes. Imported towns stay."""
    await session.execute(delete(PostalCode))
    postal_codes = read_bundled_table("postal_codes.tsv.gz")
    rows = (postal_code.values() for postal_code in postal_codes)
    await copy_rows(session, PostalCode.__tablename__, postal_codes[0].keys(), rows)
    await session.execute(delete(Place).where(IS_BUNDLED))
    await copy_rows(session, Place.__tablename__, PlaceRow._fields, build_bundled_rows())
