from dataclasses import dataclass
from itertools import pairwise, permutations
from math import ceil

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tsuide.geo import compute_distance_meters
from tsuide.route_planning.optimizer import find_best_route

METERS_PER_DEGREE = 111_195


@dataclass
class Candidate:
    lat: float
    lng: float
    est_minutes: int = 5
    reward_yen: int = 500


def build_candidate(north_meters=0, east_meters=0, est_minutes=5, reward_yen=500):
    """Position a candidate relative to ORIGIN, which is on the equator."""
    lat, lng = north_meters / METERS_PER_DEGREE, east_meters / METERS_PER_DEGREE
    return Candidate(lat, lng, est_minutes, reward_yen)


ORIGIN = build_candidate()

# The sampled values make ties and shared addresses common.
OFFSETS = st.sampled_from([-300, 0, 300]) | st.integers(-1500, 1500)
CANDIDATES = st.builds(
    build_candidate,
    north_meters=OFFSETS,
    east_meters=OFFSETS,
    est_minutes=st.sampled_from([5, 10]) | st.integers(1, 60),
    reward_yen=st.sampled_from([300, 600]) | st.integers(1, 100_000),
)
BUDGETS = st.sampled_from([30, 45, 60, 90])


def search_exhaustively(candidates, budget_minutes, max_stop_count):
    """Rank every ordered selection, with no pruning and no code of the optimizer."""
    ranked_routes = []
    for stop_count in range(max_stop_count + 1):
        for route in permutations(range(len(candidates)), stop_count):
            stops = [candidates[index] for index in route]
            walk_meters = sum(
                ceil(compute_distance_meters(start.lat, start.lng, end.lat, end.lng) * 1.3)
                for start, end in pairwise([ORIGIN, *stops, ORIGIN])
            )
            cost = walk_meters + 80 * sum(stop.est_minutes for stop in stops)
            if cost <= 80 * budget_minutes:
                ranked_routes.append((-sum(stop.reward_yen for stop in stops), cost, route))
    return min(ranked_routes)[-1]


@settings(deadline=None, max_examples=300)
@given(st.lists(CANDIDATES, max_size=10), BUDGETS, st.integers(0, 3))
def test_route_equals_exhaustive_search(candidates, budget_minutes, max_stop_count):
    route = find_best_route(ORIGIN, candidates, budget_minutes, max_stop_count)

    assert route == search_exhaustively(candidates, budget_minutes, max_stop_count)


@settings(deadline=None, max_examples=10)
@given(st.lists(CANDIDATES, min_size=40, max_size=40), BUDGETS)
def test_route_equals_exhaustive_search_of_40_candidates(candidates, budget_minutes):
    route = find_best_route(ORIGIN, candidates, budget_minutes, 3)

    assert route == search_exhaustively(candidates, budget_minutes, 3)


@pytest.mark.parametrize(("north_meters", "expected_route"), [(615, (0,)), (616, ())])
def test_walk_takes_a_minute_for_80_meters_of_1_3_times_the_distance(north_meters, expected_route):
    candidate = build_candidate(north_meters, est_minutes=10)

    assert find_best_route(ORIGIN, [candidate], 30, 3) == expected_route


def test_two_short_tasks_beat_the_best_single_task():
    candidates = [
        build_candidate(est_minutes=25, reward_yen=900),
        build_candidate(est_minutes=15, reward_yen=500),
        build_candidate(est_minutes=15, reward_yen=500),
    ]

    assert find_best_route(ORIGIN, candidates, 30, 3) == (1, 2)


def test_equal_rewards_prefer_the_shorter_time():
    candidates = [build_candidate(est_minutes=20), build_candidate(100, est_minutes=10)]

    assert find_best_route(ORIGIN, candidates, 30, 1) == (1,)


def test_equal_routes_prefer_the_lowest_indexes():
    assert find_best_route(ORIGIN, [build_candidate(100)] * 5, 30, 3) == (0, 1, 2)
