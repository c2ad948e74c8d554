"""Imports towns and chōme from `latest.csv` of Geolonia's japanese-addresses."""

import csv
import gzip
import re
from collections import Counter, defaultdict
from collections.abc import Iterator
from pathlib import Path
from statistics import median
from typing import NamedTuple

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.places.areas import Area, load_area_index, read_bundled_table
from tsuide.places.loading import copy_rows
from tsuide.places.models import Place, PlaceKind, PlaceRow
from tsuide.places.search_keys import build_search_key

TOWN_WEIGHT = 20
MAX_CHOME_BONUS = 9
REQUIRED_COLUMNS = {
    "都道府県コード",
    "市区町村コード",
    "市区町村名",
    "大字町丁目名",
    "大字町丁目名カナ",
    "緯度",
    "経度",
}
CHOME_PATTERN = re.compile("(.+?)([一二三四五六七八九十]+丁目?)")
READING_AFFIX_PATTERN = re.compile(r"^オオアザ| ?\d+$")


class InvalidGeoloniaFileError(Exception):
    pass


class Town(NamedTuple):
    area: Area
    name: str


class TownPoint(NamedTuple):
    chome: str
    reading: str
    lat: float
    lng: float


def index_wards_by_town() -> dict[tuple[str, str], Area]:
    """Map a city's name and a town's key to the ward that Japan Post lists the town in."""
    areas = load_area_index().by_code
    wards = {}
    for postal_code in read_bundled_table("postal_codes.tsv.gz"):
        area = areas[postal_code["area_code"]]
        if area.kind == PlaceKind.WARD:
            city = areas[area.path.split("/")[1]]
            wards[city.name, build_search_key(postal_code["town"])] = area
    return wards


def find_area(row: dict[str, str], town_name: str, wards: dict[tuple[str, str], Area]) -> Area:
    """A code is unknown if its ward was reorganized after the file was published."""
    areas = load_area_index().by_code
    if area := areas.get(row["市区町村コード"]):
        return area
    city_name = row["市区町村名"].partition("市")[0] + "市"
    return wards.get((city_name, build_search_key(town_name))) or areas[row["都道府県コード"]]


def read_towns(file_path: Path) -> dict[Town, list[TownPoint]]:
    towns = defaultdict(list)
    wards = index_wards_by_town()
    open_file = gzip.open if file_path.suffix == ".gz" else open
    with open_file(file_path, "rt", encoding="utf-8-sig", newline="") as file:
        reader = csv.DictReader(file)
        if missing_columns := REQUIRED_COLUMNS - set(reader.fieldnames or []):
            raise ValueError(f"missing columns {sorted(missing_columns)}")
        for row in reader:
            if row["緯度"] == "" or row["経度"] == "" or not row["大字町丁目名"]:
                continue
            match = CHOME_PATTERN.fullmatch(row["大字町丁目名"])
            name, chome = match.groups() if match else (row["大字町丁目名"], "")
            reading = READING_AFFIX_PATTERN.sub("", row["大字町丁目名カナ"])
            point = TownPoint(chome, reading, float(row["緯度"]), float(row["経度"]))
            towns[Town(find_area(row, name, wards), name)].append(point)
    if not towns:
        raise ValueError("no rows with a position")
    return towns


def build_town_rows(town: Town, points: list[TownPoint]) -> Iterator[PlaceRow]:
    """Yield the town, at the median of its points, and each of its chōme."""
    area = town.area
    context = load_area_index().format_address(area.path)
    points_by_chome = defaultdict(list)
    for point in points:
        points_by_chome[point.chome].append(point)
    points_by_chome[""] = points
    reading = Counter(point.reading for point in points).most_common(1)[0][0]
    # The file has no populations: a town with many chōme, or in a ward, is the better known.
    weight = TOWN_WEIGHT + min(len(points_by_chome), MAX_CHOME_BONUS)
    weight += MAX_CHOME_BONUS if area.name.endswith("区") else 0
    spellings = filter(None, [town.name, town.name.removeprefix("字"), reading])
    for spelling in set(spellings):
        for chome, chome_points in points_by_chome.items():
            yield PlaceRow(
                search_key=build_search_key(f"{spelling} {chome}"),
                kind=(PlaceKind.CHOME if chome else PlaceKind.TOWN).value,
                name=town.name + chome,
                context=context,
                lat=median(point.lat for point in chome_points),
                lng=median(point.lng for point in chome_points),
                prefecture_code=area.prefecture_code,
                area_path=area.path,
                weight=weight,
            )


async def correct_area_positions(session: AsyncSession, towns: dict[Town, list[TownPoint]]) -> None:
    """Move each area whose bundled position is uncertain towards the median of its towns."""
    points_by_area: dict[Area, list[TownPoint]] = defaultdict(list)
    for town, points in towns.items():
        if town.area.position_uncertainty > 0:
            # A chōme counts once, however many smaller sections the file lists for it.
            points_by_area[town.area] += {point.chome: point for point in points}.values()
    for area, points in points_by_area.items():
        median_lat = median(point.lat for point in points)
        median_lng = median(point.lng for point in points)
        await session.execute(
            update(Place)
            .where(
                Place.search_key.in_(area.build_full_keys() | area.build_stem_keys()),
                Place.area_path == area.path,
                Place.kind == area.kind,
            )
            .values(
                lat=area.lat + (median_lat - area.lat) * area.position_uncertainty,
                lng=area.lng + (median_lng - area.lng) * area.position_uncertainty,
            )
        )


async def import_geolonia_towns(session: AsyncSession, file_path: Path) -> int:
    """Replace the towns of an earlier import, and return the number of towns."""
    try:
        towns = read_towns(file_path)
    except (ValueError, TypeError, KeyError, EOFError, OSError, csv.Error) as error:
        message = f"{file_path} is not Geolonia's latest.csv: {error}"
        raise InvalidGeoloniaFileError(message) from error
    await session.execute(delete(Place).where(Place.kind.in_([PlaceKind.TOWN, PlaceKind.CHOME])))
    rows = (row for town, points in towns.items() for row in build_town_rows(town, points))
    await copy_rows(session, Place.__tablename__, PlaceRow._fields, rows)
    await correct_area_positions(session, towns)
    return len(towns)
