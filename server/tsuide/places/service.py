"""Answers a place query. docs/place-search.md explains the rules."""

import re
import unicodedata

from sqlalchemy import Text, any_, bindparam, func, select, union_all
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection

from tsuide.places.areas import load_area_index
from tsuide.places.loading import build_area_rows
from tsuide.places.models import IS_BUNDLED, IS_TOWN, Place, PlaceKind, PlaceRow, PostalCode
from tsuide.places.query_parser import Interpretation, parse_query
from tsuide.places.ranking import Match, rank_matches, score_match
from tsuide.places.schemas import PlaceResponse
from tsuide.places.search_keys import fold_text

MAX_CANDIDATES = 40
LAST_CODE_POINT = "\U0010ffff"
POSTAL_DISTRICT_LENGTH = 5
POSTAL_CODE_PATTERN = re.compile(r"(?:^|[〒\s,])(\d{3})[-ー‐−]?(\d{4}(?![\d-])|\d{2,3}$)", re.ASCII)

PLACE_COLUMNS = [Place.__table__.columns[name] for name in PlaceRow._fields]
IS_LEADING_KEY = Place.search_key == any_(bindparam("leading_keys", type_=ARRAY(Text)))
IS_COMPLETION = (Place.search_key >= bindparam("first_key")) & (
    Place.search_key < bindparam("last_key")
)
IS_IN_PREFECTURES = Place.prefecture_code == any_(bindparam("prefectures", type_=ARRAY(Text)))
IS_IN_AREAS = Place.area_path.like(any_(bindparam("area_patterns", type_=ARRAY(Text))))

NATIONWIDE_QUERY = union_all(
    select(*PLACE_COLUMNS)
    .where(IS_LEADING_KEY)
    .order_by(func.length(Place.search_key).desc(), Place.weight.desc())
    .limit(MAX_CANDIDATES),
    select(*PLACE_COLUMNS)
    .where(IS_COMPLETION, IS_BUNDLED)
    .order_by(Place.weight.desc())
    .limit(MAX_CANDIDATES),
    # A short prefix matches tens of thousands of towns: index order avoids sorting them.
    select(*PLACE_COLUMNS)
    .where(IS_COMPLETION, IS_TOWN)
    .order_by(Place.search_key)
    .limit(MAX_CANDIDATES),
)
QUALIFIED_QUERY = union_all(
    select(*PLACE_COLUMNS).where(IS_LEADING_KEY, IS_IN_PREFECTURES),
    select(*PLACE_COLUMNS)
    .where(IS_COMPLETION, IS_IN_PREFECTURES, IS_IN_AREAS, Place.kind != PlaceKind.CHOME)
    .order_by(Place.weight.desc(), Place.search_key)
    .limit(MAX_CANDIDATES),
)


async def find_matches(connection: AsyncConnection, interpretation: Interpretation) -> list[Match]:
    areas = interpretation.areas
    unmatched_lengths = interpretation.list_leading_keys()
    key = fold_text(interpretation.name)
    rows = await connection.execute(
        QUALIFIED_QUERY if areas else NATIONWIDE_QUERY,
        {
            "leading_keys": list(unmatched_lengths),
            "first_key": key,
            "last_key": key + LAST_CODE_POINT,
            "prefectures": list({area.prefecture_code for area in areas}),
            "area_patterns": [f"{area.path}%" for area in areas],
        },
    )
    matches = (
        score_match(PlaceRow(*row), areas, unmatched_lengths.get(row.search_key)) for row in rows
    )
    # If the name is unknown, its area is the finest known level.
    fallbacks = [Match(next(build_area_rows(area)), len(interpretation.name), 0) for area in areas]
    return [match for match in matches if match is not None] + fallbacks


async def find_places_by_name(connection: AsyncConnection, query: str) -> list[PlaceResponse]:
    matches = []
    for interpretation in parse_query(query):
        matches += await find_matches(connection, interpretation)
    return rank_matches(matches)


async def find_postal_address(connection: AsyncConnection, code: str) -> str | None:
    """Resolve an incomplete code, or a building's own code, to its municipality."""
    district = code[:POSTAL_DISTRICT_LENGTH]
    result = await connection.execute(
        select(PostalCode)
        .where(PostalCode.code >= district, PostalCode.code < district + LAST_CODE_POINT)
        .order_by(PostalCode.code != code, PostalCode.code)
        .limit(1)
    )
    row = result.first()
    if row is None:
        return None
    index = load_area_index()
    town = row.town if row.code == code else ""
    return index.format_address(index.by_code[row.area_code].path) + town


async def find_places(connection: AsyncConnection, query: str) -> list[PlaceResponse]:
    query = unicodedata.normalize("NFKC", query)
    postal_code = POSTAL_CODE_PATTERN.search(query)
    places = await find_places_by_name(connection, POSTAL_CODE_PATTERN.sub(" ", query))
    if places or postal_code is None:
        return places
    address = await find_postal_address(connection, postal_code[1] + postal_code[2])
    places = await find_places_by_name(connection, address) if address else []
    # A postal code names a town, not the station that is called after it.
    return sorted(places, key=lambda place: place.kind == PlaceKind.STATION)
