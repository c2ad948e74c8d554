"""Splits a query into the areas that qualify it and the name to look up."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from tsuide.places.areas import Area, load_area_index
from tsuide.places.search_keys import KANJI, fold_text, normalize_text

MAX_NAME_LENGTH = 32
MAX_INTERPRETATIONS = 8
# Bounds the work for a query that repeats an area's name many times.
MAX_SPLIT_INTERPRETATIONS = 16

WORD_SEPARATOR_PATTERN = re.compile(r"[\s,、。〒#()]+")
COUNTRY_PATTERN = re.compile(r"^日本国? |\bjapan\b")
STATION_WORD_PATTERN = re.compile(r"\b(station|sta|stn)\b\.?")
RAILWAY_PATTERN = re.compile(
    r"^([^\s\d]+線|jr|東京メトロ|メトロ|都営|地下鉄|京王|小田急|東急|京急|京成|西武|東武|相鉄|名鉄|近鉄|阪急"
    r"|阪神|京阪|南海|西鉄) ?(?=\S)"
)
# A Kyoto address gives directions from a crossing before the town's name.
KYOTO_DIRECTIONS_PATTERN = re.compile(r"^.+通.*([上下][るル]|[東西]入[るル]?) ?")
LEADING_BLOCK_NUMBER_PATTERN = re.compile(r"^(\d[\d-]*) ([a-z][a-z -]*)$")
BLOCK_NUMBER_PATTERN = re.compile(r"\d+(-|番|$)")
LATIN_LETTERS_PATTERN = re.compile("[a-z]{2}")
KANJI_PATTERN = re.compile(f"[{KANJI}]")


@dataclass(frozen=True)
class Interpretation:
    """`name`, in one of `areas`; anywhere if `areas` is empty."""

    name: str
    areas: tuple[Area, ...] = ()

    def list_leading_keys(self) -> dict[str, int]:
        """Map the key of each leading part of `name` to the count of characters after it."""
        lengths = [
            length
            for length in range(1, min(len(self.name), MAX_NAME_LENGTH) + 1)
            if length == len(self.name) or can_end_name(self.name, length)
        ]
        return {
            fold_text(self.name[:length]): len(self.name[length:].strip()) for length in lengths
        }


def can_split_text(text: str, index: int) -> bool:
    """Japanese has no spaces, so only a number or a Latin word is indivisible."""
    pair = text[index - 1 : index + 1]
    return not (pair.isdigit() or LATIN_LETTERS_PATTERN.fullmatch(pair))


def can_end_name(text: str, index: int) -> bool:
    """One character is a name only before a block number."""
    return can_split_text(text, index) and (
        index > 1 or BLOCK_NUMBER_PATTERN.match(text, index) is not None
    )


def narrow_areas(current: tuple[Area, ...], candidates: list[Area]) -> tuple[Area, ...]:
    """Of each pair in which one area contains the other, keep the smaller."""
    if not current:
        return tuple(candidates)
    return tuple(
        dict.fromkeys(
            max(first, second, key=lambda area: len(area.path))
            for first in current
            for second in candidates
            if first != second
            and (first.path.startswith(second.path) or second.path.startswith(first.path))
        )
    )


def find_areas(text: str, allows_stem: bool) -> list[Area]:
    index, key = load_area_index(), fold_text(text)
    stem_matches = index.by_stem_key.get(key, []) if allows_stem else []
    return index.by_full_key.get(key, []) + stem_matches


def list_qualifier_splits(text: str) -> Iterator[tuple[list[Area], str]]:
    """Yield the areas that the start or the last words of `text` name, and the remaining text."""
    for index in range(1, len(text)):
        head, tail = text[:index], text[index:]
        is_word_end = tail[0] == " "
        if index <= MAX_NAME_LENGTH and head[-1] != " " and can_split_text(text, index):
            # Inside a word, short readings such as つ (津) would match by accident.
            is_kanji_stem = index > 1 and len(tail) > 1 and bool(KANJI_PATTERN.match(head[-1]))
            yield find_areas(head, is_word_end or is_kanji_stem), tail.strip(" -")
        if is_word_end and len(tail) <= MAX_NAME_LENGTH:
            yield find_areas(tail, allows_stem=True), head


def rewrite_name(name: str) -> set[str]:
    """Return `name`, and its forms without a railway or directions and in Japanese word order."""
    return {
        name,
        RAILWAY_PATTERN.sub("", name),
        KYOTO_DIRECTIONS_PATTERN.sub("", name),
        LEADING_BLOCK_NUMBER_PATTERN.sub(r"\2 \1", name),
    }


def normalize_query(query: str) -> str:
    text = WORD_SEPARATOR_PATTERN.sub(" ", normalize_text(query))
    text = STATION_WORD_PATTERN.sub("eki", COUNTRY_PATTERN.sub("", text))
    return re.sub(r"(?<=\d)[ -]+(?=\d)", "-", " ".join(text.split()))


def parse_query(query: str) -> list[Interpretation]:
    """Return the literal interpretation, then those that leave the shortest name."""
    text = normalize_query(query)
    found = [Interpretation(text)]
    # The list grows during the loop, so that each result is split further.
    for interpretation in islice(found, MAX_SPLIT_INTERPRETATIONS):
        for candidates, remainder in list_qualifier_splits(interpretation.name):
            areas = narrow_areas(interpretation.areas, candidates)
            if areas and (qualified := Interpretation(remainder, areas)) not in found:
                found.append(qualified)
    qualified_first = sorted(found[1:], key=lambda interpretation: len(interpretation.name))
    return [
        Interpretation(name, interpretation.areas)
        for interpretation in [found[0], *qualified_first[: MAX_INTERPRETATIONS - 1]]
        for name in sorted(rewrite_name(interpretation.name))
        if fold_text(name)
    ]
