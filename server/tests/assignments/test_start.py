from datetime import datetime, timedelta

import pytest

from tests.assignments.support import get_error, run_expiry_job

TASK_POSITION = {"lat": 35.68, "lng": 139.76}


async def post_start(client, worker, assignment, **body):
    return await client.post(f"/assignments/{assignment.id}/start", json=body, auth=worker)


def parse_started_at(response):
    return datetime.fromisoformat(response.json()["started_at"])


@pytest.mark.parametrize(("lat", "expected_meters"), [(35.68, 0), (35.69, 1112)])
async def test_start_stores_distance_from_task(client, worker, assignment, lat, expected_meters):
    response = await post_start(client, worker, assignment, lat=lat, lng=139.76)

    assert response.json()["start_distance_meters"] == expected_meters


async def test_start_without_position_stores_only_time(client, factory, worker, assignment):
    response = await post_start(client, worker, assignment)

    assert parse_started_at(response) == factory.now
    assert response.json()["start_distance_meters"] is None


async def test_start_refuses_lat_without_lng(client, worker, assignment):
    response = await post_start(client, worker, assignment, lat=35.68)

    assert get_error(response) == (422, "validation_failed")


async def test_start_is_recorded_once(client, clock, worker, assignment):
    first = await post_start(client, worker, assignment)
    clock.advance_time(timedelta(minutes=5))

    second = await post_start(client, worker, assignment, **TASK_POSITION)

    assert second.json() == first.json()


@pytest.mark.parametrize(("client_minutes", "expected_minutes"), [(-120, 0), (10, 10), (180, 60)])
async def test_client_time_is_clamped_between_apply_and_arrival(
    client, clock, worker, assignment, client_minutes, expected_minutes
):
    client_time = assignment.applied_at + timedelta(minutes=client_minutes)
    clock.advance_time(timedelta(minutes=60))

    response = await post_start(
        client, worker, assignment, client_started_at=client_time.isoformat()
    )

    assert parse_started_at(response) == assignment.applied_at + timedelta(minutes=expected_minutes)


async def test_queued_start_is_recorded_after_expiry(client, clock, worker, assignment):
    clock.advance_time(timedelta(hours=48))
    await run_expiry_job(client)

    response = await post_start(
        client, worker, assignment, client_started_at=assignment.deadline_at.isoformat()
    )

    assert parse_started_at(response) == assignment.deadline_at
    assert response.json()["status"] == "expired"


async def test_start_after_deadline_is_refused(client, clock, worker, assignment):
    clock.advance_time(timedelta(hours=24, seconds=1))

    assert get_error(await post_start(client, worker, assignment)) == (409, "assignment_expired")


async def test_queued_start_after_grace_period_is_refused(client, clock, worker, assignment):
    clock.advance_time(timedelta(hours=48, seconds=1))

    response = await post_start(
        client, worker, assignment, client_started_at=assignment.applied_at.isoformat()
    )

    assert get_error(response) == (409, "assignment_expired")


async def test_start_of_cancelled_assignment_is_refused(client, factory, worker):
    assignment = await factory.create_assignment(worker, status="cancelled")

    assert get_error(await post_start(client, worker, assignment)) == (409, "assignment_not_active")


async def test_start_of_another_workers_assignment_returns_404(client, other_worker, assignment):
    assert get_error(await post_start(client, other_worker, assignment)) == (404, "not_found")
