from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from tests.task_series.series_requests import create_series
from tsuide.assignments.models import Assignment, AssignmentStatus, CompletionReport


@pytest.fixture
async def series(client, operator):
    return (await create_series(client, operator)).json()


@pytest.fixture
def add_report(factory, worker, series):
    async def add_timed_report(minutes, **assignment_values):
        task = await factory.create_task(series_id=UUID(series["id"]), min_photos=0)
        report = await factory.create_report(worker, task)
        check_in = {
            "started_at": factory.now - timedelta(minutes=minutes),
            "start_distance_meters": 300,
        }
        await factory.update_row(Assignment, report.assignment_id, **check_in | assignment_values)
        return report

    return add_timed_report


@pytest.fixture
def fetch_duration(client, worker, series):
    async def fetch_measured_duration():
        response = await client.get(f"/tasks/{series['tasks'][0]['id']}", auth=worker)
        return response.json()["measured_duration"]

    return fetch_measured_duration


@pytest.mark.parametrize(
    ("durations", "expected"),
    [
        ([10, 20], None),
        ([10, 20, 90], {"median_minutes": 20, "report_count": 3}),
        ([10, 20, 30, 90], {"median_minutes": 25, "report_count": 4}),
    ],
)
async def test_median_needs_three_reports(add_report, fetch_duration, durations, expected):
    for minutes in durations:
        await add_report(minutes)

    assert await fetch_duration() == expected


@pytest.mark.parametrize(
    "overrides",
    [
        {"started_at": None},
        {"start_distance_meters": None},
        {"start_distance_meters": 301},
        {"minutes": 0.9},
        {"minutes": 481},
        {"status": AssignmentStatus.REJECTED},
    ],
)
async def test_implausible_report_is_not_counted(add_report, fetch_duration, overrides):
    await add_report(10)
    await add_report(20)

    await add_report(**{"minutes": 30} | overrides)

    assert await fetch_duration() is None


async def test_later_revision_is_not_counted(factory, add_report, fetch_duration):
    await add_report(10)
    report = await add_report(20)

    await factory.insert_row(
        CompletionReport,
        id=uuid4(),
        assignment_id=report.assignment_id,
        revision=2,
        checklist=report.checklist,
        photo_paths=[],
        submitted_at=factory.now,
        client_submitted_at=factory.now,
    )

    assert await fetch_duration() is None


async def test_operator_task_has_the_median(client, operator, series, add_report):
    for minutes in (20, 25, 30):
        await add_report(minutes)

    response = await client.get(f"/operator/tasks/{series['tasks'][0]['id']}", auth=operator)

    assert response.json()["series"]["measured_duration"]["median_minutes"] == 25
