"""Prefectures, municipalities and wards. They are held in memory, to parse queries."""

import csv
import gzip
import re
from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from tsuide.places.models import PlaceKind
from tsuide.places.search_keys import build_search_key

DATA_DIRECTORY = Path(__file__).parent / "data"

SUFFIX_READING_PATTERN = re.compile("(ト|フ|ケン|シ|ク|マチ|チョウ|ムラ|ソン)$")
ENGLISH_SUFFIXES = {
    "都": ["prefecture", "metropolis"],
    "道": ["prefecture"],
    "府": ["prefecture"],
    "県": ["prefecture"],
    "市": ["city"],
    "区": ["city", "ward"],
    "町": ["town"],
    "村": ["village"],
}


@dataclass(frozen=True)
class Area:
    path: str
    kind: PlaceKind
    name: str
    reading: str
    county: str
    county_reading: str
    lat: float
    lng: float
    # From 0, a position at the town centre, to 1, a guess.
    position_uncertainty: float
    population: int

    @property
    def prefecture_code(self) -> str:
        return self.path[:2]

    def build_full_keys(self) -> set[str]:
        stem_reading = SUFFIX_READING_PATTERN.sub("", self.reading)
        spellings = [
            self.name,
            self.reading,
            self.county + self.name,
            self.county_reading + self.reading,
            *(stem_reading + suffix for suffix in ENGLISH_SUFFIXES[self.name[-1]]),
        ]
        return {build_search_key(spelling) for spelling in spellings}

    def build_stem_keys(self) -> set[str]:
        """Return the keys without the administrative suffix: 横浜 for 横浜市."""
        stems = [self.name[:-1], SUFFIX_READING_PATTERN.sub("", self.reading)]
        return {build_search_key(stem) for stem in stems} - self.build_full_keys()


@dataclass(frozen=True)
class AreaIndex:
    by_code: dict[str, Area]
    by_full_key: dict[str, list[Area]]
    by_stem_key: dict[str, list[Area]]

    def format_address(self, area_path: str) -> str:
        areas = [self.by_code[code] for code in area_path.split("/") if code]
        return "".join(area.county + area.name for area in areas)


def read_bundled_table(file_name: str) -> list[dict[str, str]]:
    with gzip.open(DATA_DIRECTORY / file_name, "rt", encoding="utf-8") as file:
        return list(csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE))


@cache
def load_area_index() -> AreaIndex:
    by_code = {}
    by_full_key, by_stem_key = defaultdict(list), defaultdict(list)
    for row in read_bundled_table("areas.tsv.gz"):
        area = Area(
            path=row["path"],
            kind=PlaceKind(row["kind"]),
            name=row["name"],
            reading=row["reading"],
            county=row["county"],
            county_reading=row["county_reading"],
            lat=float(row["lat"]),
            lng=float(row["lng"]),
            position_uncertainty=float(row["position_uncertainty"]),
            population=int(row["population"]),
        )
        by_code[area.path.split("/")[-2]] = area
        for key in area.build_full_keys():
            by_full_key[key].append(area)
        for key in area.build_stem_keys():
            by_stem_key[key].append(area)
    return AreaIndex(by_code, dict(by_full_key), dict(by_stem_key))
