import asyncio
from datetime import timedelta

import pytest

from tests.assignments.support import (
    build_report_body,
    fetch_assignment,
    get_error,
    post_apply,
    post_report,
    run_expiry_job,
)
from tsuide.tasks.models import Task


async def post_cancel(client, worker, assignment, client_time=None):
    body = {"client_cancelled_at": client_time.isoformat()} if client_time else None
    return await client.post(f"/assignments/{assignment.id}/cancel", json=body, auth=worker)


async def test_acceptance_4_cancel(client, factory, worker, assignment):
    response = await post_cancel(client, worker, assignment)

    assert response.json()["status"] == "cancelled"
    assert (await factory.get_row(Task, assignment.task_id)).status == "open"
    assert (await post_apply(client, worker, assignment.task_id)).json()["status"] == "active"


async def test_cancel_publishes_task_as_available(client, worker, assignment, read_events):
    await post_cancel(client, worker, assignment)

    [event] = await read_events()
    assert event["is_available"] is True


async def test_cancel_is_allowed_after_start(client, factory, worker):
    assignment = await factory.create_assignment(worker, started_at=factory.now)

    assert (await post_cancel(client, worker, assignment)).json()["status"] == "cancelled"


async def test_replayed_cancel_returns_same_assignment(client, clock, worker, assignment):
    first = await post_cancel(client, worker, assignment)
    clock.advance_time(timedelta(days=3))

    assert (await post_cancel(client, worker, assignment)).json() == first.json()


async def test_cancel_after_window_closed_withdraws_task(client, factory, clock, worker):
    task = await factory.create_task(available_until=factory.now + timedelta(hours=1))
    assignment = await factory.create_assignment(worker, task)
    clock.advance_time(timedelta(hours=2))

    await post_cancel(client, worker, assignment)

    assert (await factory.get_row(Task, task.id)).status == "withdrawn"


async def test_queued_cancel_is_recorded_after_expiry(client, clock, worker, assignment):
    clock.advance_time(timedelta(hours=30))
    await run_expiry_job(client)

    response = await post_cancel(client, worker, assignment, assignment.deadline_at)

    assert response.json()["status"] == "cancelled"


async def test_queued_cancel_leaves_next_holder_untouched(
    client, factory, clock, worker, other_worker, assignment
):
    clock.advance_time(timedelta(hours=30))
    next_assignment = (await post_apply(client, other_worker, assignment.task_id)).json()

    await post_cancel(client, worker, assignment, assignment.deadline_at)

    assert await fetch_assignment(client, other_worker, next_assignment["id"]) == next_assignment
    assert (await factory.get_row(Task, assignment.task_id)).status == "assigned"


async def test_cancel_after_deadline_is_refused(client, clock, worker, assignment):
    clock.advance_time(timedelta(hours=24, seconds=1))

    assert get_error(await post_cancel(client, worker, assignment)) == (409, "assignment_expired")


@pytest.mark.parametrize("status", ["reported", "approved", "rejected"])
async def test_cancel_after_report_is_refused(client, factory, worker, status):
    assignment = await factory.create_assignment(worker, status=status)

    response = await post_cancel(client, worker, assignment)

    assert get_error(response) == (409, "assignment_not_active")


async def test_cancel_of_another_workers_assignment_returns_404(client, other_worker, assignment):
    assert get_error(await post_cancel(client, other_worker, assignment)) == (404, "not_found")


async def test_cancel_racing_report_leaves_one_outcome(client, factory, worker, assignment):
    body = await build_report_body(factory, worker)

    responses = await asyncio.gather(
        post_report(client, worker, assignment.id, body), post_cancel(client, worker, assignment)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
