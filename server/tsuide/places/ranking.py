"""Orders the places that match a query."""

from collections.abc import Iterable
from dataclasses import dataclass

from tsuide.geo import compute_distance_meters
from tsuide.places.areas import Area
from tsuide.places.models import PlaceKind, PlaceRow
from tsuide.places.schemas import PlaceResponse

MAX_RESULTS = 10
# People name a place by the nearest city, and a station's municipality is only inferred.
MAX_DISTANCE_FROM_AREA_METERS = 10_000

# In the unit of Place.weight.
COMPLETION_PENALTY = 45
QUALIFIER_PENALTY = 10
OUTSIDE_AREA_PENALTY = 30
STATION_IN_ADDRESS_PENALTY = 100


@dataclass(frozen=True)
class Match:
    place: PlaceRow
    unmatched_length: int
    score: float


def compute_area_penalty(place: PlaceRow, area: Area) -> float | None:
    """Return None if `place` is `area` itself, or neither in it nor near it."""
    if place.area_path == area.path and place.kind == area.kind:
        return None
    if place.area_path.startswith(area.path):
        return QUALIFIER_PENALTY
    if place.prefecture_code != area.prefecture_code or area.path.startswith(place.area_path):
        return None
    distance = compute_distance_meters(place.lat, place.lng, area.lat, area.lng)
    if distance > MAX_DISTANCE_FROM_AREA_METERS:
        return None
    return OUTSIDE_AREA_PENALTY + distance / 1000


def score_match(
    place: PlaceRow, areas: tuple[Area, ...], unmatched_length: int | None
) -> Match | None:
    """`unmatched_length` is None for a completion, whose key is longer than the query."""
    penalties = [compute_area_penalty(place, area) for area in areas] or [0]
    area_penalty = min((penalty for penalty in penalties if penalty is not None), default=None)
    if area_penalty is None:
        return None
    score = place.weight - area_penalty
    if unmatched_length is None:
        score -= COMPLETION_PENALTY
    elif unmatched_length > 0 and place.kind == PlaceKind.STATION:
        score -= STATION_IN_ADDRESS_PENALTY
    return Match(place, unmatched_length or 0, score)


def rank_matches(matches: Iterable[Match]) -> list[PlaceResponse]:
    """Keep the matches that explain most of the query, best first and each place once."""
    ordered = sorted(matches, key=lambda match: (match.unmatched_length, -match.score))
    places = {
        (match.place.name, match.place.context): match.place
        for match in ordered
        if match.unmatched_length == ordered[0].unmatched_length
    }
    return [PlaceResponse.model_validate(place) for place in list(places.values())[:MAX_RESULTS]]
