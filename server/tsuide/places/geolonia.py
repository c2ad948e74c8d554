"""Imports towns and chōme from `latest.csv` of Geolonia's japanese-addresses."""

import csv
import gzip
import re
from collections import Counter, defaultdict
from collections.abc import Iterator
from pathlib import Path
from statistics import median
from typing import NamedTuple

from sqlalchemy import Connection, delete, update

from tsuide.places.areas import Area, load_area_index
from tsuide.places.loading import PlaceRow, copy_rows
from tsuide.places.models import Place, PlaceKind
from tsuide.places.search_keys import build_search_key

TOWN_WEIGHT = 20
MAX_CHOME_BONUS = 9
REQUIRED_COLUMNS = {
    "都道府県コード", "市区町村コード", "市区町村名", "大字町丁目名", "大字町丁目名カナ", "緯度", "経度",
}  # fmt: skip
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


def find_area(row: dict[str, str]) -> Area:
    """Wards are reorganized at times: a code that no longer exists falls back to its city."""
    index = load_area_index()
    if area := index.by_code.get(row["市区町村コード"]):
        return area
    prefecture = index.by_code[row["都道府県コード"]]
    city_name, suffix, _ = row["市区町村名"].partition("市")
    cities = index.by_full_key.get(build_search_key(city_name + suffix), [])
    return next((city for city in cities if city.path.startswith(prefecture.path)), prefecture)


def read_towns(file_path: Path) -> dict[Town, list[TownPoint]]:
    towns = defaultdict(list)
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
            towns[Town(find_area(row), name)].append(point)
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


def correct_estimated_areas(connection: Connection, towns: dict[Town, list[TownPoint]]) -> None:
    """Move each area whose bundled position is an estimate to the median of its towns."""
    points_by_area = defaultdict(list)
    for town, points in towns.items():
        if town.area.is_position_estimated:
            points_by_area[town.area] += points
    for area, points in points_by_area.items():
        connection.execute(
            update(Place)
            .where(
                Place.search_key.in_(area.build_full_keys() | area.build_stem_keys()),
                Place.area_path == area.path,
                Place.kind == area.kind,
            )
            .values(
                lat=median(point.lat for point in points), lng=median(point.lng for point in points)
            )
        )


def import_geolonia_towns(connection: Connection, file_path: Path) -> int:
    """Replace the towns of an earlier import, and return the number of towns."""
    try:
        towns = read_towns(file_path)
    except (ValueError, TypeError, KeyError, EOFError, OSError, csv.Error) as error:
        message = f"{file_path} is not Geolonia's latest.csv: {error}"
        raise InvalidGeoloniaFileError(message) from error
    connection.execute(delete(Place).where(Place.kind.in_([PlaceKind.TOWN, PlaceKind.CHOME])))
    rows = (row for town, points in towns.items() for row in build_town_rows(town, points))
    copy_rows(connection, Place.__tablename__, PlaceRow._fields, rows)
    correct_estimated_areas(connection, towns)
    return len(towns)
