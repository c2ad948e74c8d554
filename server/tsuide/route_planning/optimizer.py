"""Finds the best-paying round trip. Costs are whole metres, so that equal routes compare equal."""

from collections.abc import Sequence
from math import ceil
from typing import Protocol

from tsuide.geo import compute_distance_meters

WALKING_METERS_PER_MINUTE = 80
DETOUR_FACTOR = 1.3


class Position(Protocol):
    lat: float
    lng: float


class Candidate(Position, Protocol):
    est_minutes: int
    reward_yen: int


def estimate_walk_meters(start: Position, end: Position) -> int:
    return ceil(compute_distance_meters(start.lat, start.lng, end.lat, end.lng) * DETOUR_FACTOR)


def estimate_visit_cost(start: Position, candidate: Candidate) -> int:
    """Return the walk to `candidate` plus its work, as the metres walked in the same time."""
    work_cost = candidate.est_minutes * WALKING_METERS_PER_MINUTE
    return estimate_walk_meters(start, candidate) + work_cost


def find_best_route(
    origin: Position, candidates: Sequence[Candidate], budget_minutes: int, max_stop_count: int
) -> tuple[int, ...]:
    """Return the indexes of `candidates` in visiting order, or () if none fits `budget_minutes`.

    The highest reward wins, then the shortest time, then the lowest indexes.
    """
    budget = budget_minutes * WALKING_METERS_PER_MINUTE
    rewards = [candidate.reward_yen for candidate in candidates]
    return_costs = [estimate_walk_meters(candidate, origin) for candidate in candidates]
    first_visit_costs = [estimate_visit_cost(origin, candidate) for candidate in candidates]
    visit_costs = [[estimate_visit_cost(start, end) for end in candidates] for start in candidates]
    best_route: tuple[int, ...] = ()
    best_reward = best_cost = 0

    def extend_route(route: tuple[int, ...], route_reward: int, route_cost: int) -> None:
        nonlocal best_route, best_reward, best_cost
        can_extend_further = len(route) + 1 < max_stop_count
        for index, visit_cost in enumerate(visit_costs[route[-1]] if route else first_visit_costs):
            round_trip_cost = route_cost + visit_cost + return_costs[index]
            # A further stop never shortens a round trip, so skipping loses no feasible route.
            if round_trip_cost > budget or index in route:
                continue
            reward = route_reward + rewards[index]
            if reward > best_reward or (reward == best_reward and round_trip_cost < best_cost):
                best_route, best_reward, best_cost = (*route, index), reward, round_trip_cost
            if can_extend_further:
                extend_route((*route, index), reward, route_cost + visit_cost)

    if max_stop_count > 0:
        extend_route((), 0, 0)
    return best_route
