from datetime import datetime

import pytest

from tests.task_series.series_requests import SERIES_URL, build_rule
from tsuide.clock import JAPAN_TIME_ZONE

EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]


@pytest.fixture
def preview_rule(client, operator):
    return lambda **overrides: client.post(
        f"{SERIES_URL}/preview", json=build_rule(**overrides), auth=operator
    )


def list_japan_times(response, field="available_from"):
    times = [datetime.fromisoformat(item[field]) for item in response.json()]
    return [f"{time.astimezone(JAPAN_TIME_ZONE):%a %d %H:%M}" for time in times]


async def test_rule_yields_each_weekday_through_the_end_date(preview_rule):
    response = await preview_rule()

    assert list_japan_times(response) == ["Mon 01 09:00", "Thu 04 09:00", "Mon 08 09:00"]


async def test_weekday_is_that_of_japan_when_utc_is_a_day_behind(preview_rule):
    response = await preview_rule(
        available_from="2027-03-01T15:30:00Z", available_until="2027-03-01T20:00:00Z", weekdays=[2]
    )

    assert list_japan_times(response) == ["Tue 02 00:30"]


async def test_closed_window_is_omitted(preview_rule):
    response = await preview_rule(available_until="2027-03-01T11:00:00+09:00")

    assert list_japan_times(response) == ["Thu 04 09:00", "Mon 08 09:00"]


async def test_window_closes_when_the_next_one_opens(preview_rule):
    response = await preview_rule(available_until="2027-03-08T09:00:00+09:00")

    closing_times = list_japan_times(response, "available_until")
    assert closing_times == ["Thu 04 09:00", "Mon 08 09:00", "Thu 11 09:00"]


async def test_rule_may_yield_60_occurrences(preview_rule):
    response = await preview_rule(weekdays=EVERY_DAY, end_date="2027-04-29")

    assert len(response.json()) == 60


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"weekdays": EVERY_DAY, "end_date": "2027-04-30"}, "too_many_occurrences"),
        ({"end_date": "9999-12-31"}, "too_many_occurrences"),
        ({"end_date": "2027-02-28"}, "no_occurrences"),
        ({"weekdays": [7], "end_date": "2027-03-06"}, "no_occurrences"),
        ({"available_until": "2027-03-01T09:00:00+09:00"}, "window_reversed"),
        ({"weekdays": []}, "too_short"),
        ({"weekdays": [0]}, "greater_than_equal"),
    ],
)
async def test_invalid_rule_is_refused(preview_rule, overrides, expected_code):
    response = await preview_rule(**overrides)

    assert response.json()["field_errors"][0]["code"] == expected_code
