import asyncio
from collections import Counter
from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from tests.assignments.support import fetch_assignment, get_error, post_apply
from tsuide.assignments.models import Assignment
from tsuide.assignments.service import assign_task
from tsuide.errors import NotFoundError
from tsuide.tasks.models import Task
from tsuide.users.models import User

OVERDUE = timedelta(hours=24, seconds=1)


async def test_apply_sets_deadline_24_hours_ahead(client, factory, worker, task):
    response = await post_apply(client, worker, task.id)

    deadline_at = datetime.fromisoformat(response.json()["deadline_at"])
    assert deadline_at == factory.now + timedelta(hours=24)


async def test_apply_assigns_task(client, factory, worker, task):
    await post_apply(client, worker, task.id)

    assert (await factory.get_row(Task, task.id)).status == "assigned"


async def test_apply_publishes_task_as_unavailable(client, worker, task, read_events):
    await post_apply(client, worker, task.id)

    [event] = await read_events()
    assert (event["task_id"], event["is_available"]) == (str(task.id), False)


async def test_acceptance_3_concurrent_apply(client, factory, worker, other_worker, task):
    responses = await asyncio.gather(
        post_apply(client, worker, task.id), post_apply(client, other_worker, task.id)
    )

    accepted, refused = sorted(responses, key=lambda response: response.status_code)
    assert (accepted.status_code, refused.status_code) == (200, 409)
    assert refused.json()["message"] == "Already taken."
    assert len(await factory.list_rows(Assignment)) == 1


async def test_50_concurrent_workers_get_one_assignment(client, factory, task):
    workers = [await factory.create_verified_worker() for _ in range(50)]

    responses = await asyncio.gather(*(post_apply(client, worker, task.id) for worker in workers))

    assert Counter(map(get_error, responses)) == {(200, None): 1, (409, "task_already_taken"): 49}
    assert len(await factory.list_rows(Assignment)) == 1


async def test_worker_applying_for_ten_tasks_concurrently_gets_three(client, factory, worker):
    tasks = [await factory.create_task() for _ in range(10)]

    responses = await asyncio.gather(*(post_apply(client, worker, task.id) for task in tasks))

    assert Counter(map(get_error, responses)) == {
        (200, None): 3,
        (409, "active_assignment_limit_reached"): 7,
    }


async def test_concurrent_requests_of_one_worker_return_one_assignment(client, worker, task):
    responses = await asyncio.gather(*(post_apply(client, worker, task.id) for _ in range(5)))

    assert len({response.json()["id"] for response in responses}) == 1


@pytest.mark.parametrize("status", ["active", "reported"])
async def test_holder_gets_same_assignment_again(client, factory, worker, task, status):
    assignment = await factory.create_assignment(worker, task, status=status)

    response = await post_apply(client, worker, task.id)

    assert response.json()["id"] == str(assignment.id)


async def test_holder_at_limit_gets_same_assignment_again(client, factory, worker):
    assignments = [await factory.create_assignment(worker) for _ in range(3)]

    response = await post_apply(client, worker, assignments[0].task_id)

    assert response.json()["id"] == str(assignments[0].id)


@pytest.mark.parametrize("identity_status", [None, "pending", "rejected", "superseded"])
async def test_apply_requires_approved_identity(client, factory, task, identity_status):
    worker = await factory.create_worker()
    if identity_status:
        await factory.create_identity_document(worker, status=identity_status)

    response = await post_apply(client, worker, task.id)

    assert get_error(response) == (403, "identity_not_approved")


async def test_operator_cannot_apply(client, operator, task):
    assert get_error(await post_apply(client, operator, task.id)) == (403, "forbidden")


async def test_apply_returns_404_for_unknown_task(client, worker):
    assert get_error(await post_apply(client, worker, uuid4())) == (404, "not_found")


@pytest.mark.parametrize(
    ("task_status", "expected_error"),
    [
        ("draft", (404, "not_found")),
        ("withdrawn", (409, "task_not_available")),
        ("completed", (409, "task_already_taken")),
    ],
)
async def test_apply_requires_open_task(client, factory, worker, task_status, expected_error):
    task = await factory.create_task(status=task_status)

    assert get_error(await post_apply(client, worker, task.id)) == expected_error


@pytest.mark.parametrize(
    ("from_seconds", "until_seconds", "expected_status_code"),
    [(1, 60, 409), (0, 60, 200), (-60, 0, 200), (-60, -1, 409)],
)
async def test_apply_requires_time_within_availability_window(
    client, factory, worker, from_seconds, until_seconds, expected_status_code
):
    task = await factory.create_task(
        available_from=factory.now + timedelta(seconds=from_seconds),
        available_until=factory.now + timedelta(seconds=until_seconds),
    )

    assert (await post_apply(client, worker, task.id)).status_code == expected_status_code


async def test_overdue_assignments_do_not_count_toward_limit(client, factory, clock, worker, task):
    for _ in range(3):
        await factory.create_assignment(worker)
    clock.advance_time(OVERDUE)

    assert (await post_apply(client, worker, task.id)).status_code == 200


async def test_reported_assignments_do_not_count_toward_limit(client, factory, worker, task):
    for _ in range(3):
        await factory.create_report(worker)

    assert (await post_apply(client, worker, task.id)).status_code == 200


async def test_apply_expires_overdue_assignment_first(
    client, factory, clock, other_worker, assignment
):
    clock.advance_time(OVERDUE)

    response = await post_apply(client, other_worker, assignment.task_id)

    assert response.status_code == 200
    assert (await factory.get_row(Assignment, assignment.id)).status == "expired"


async def test_overdue_holder_gets_new_assignment(client, clock, worker, assignment):
    clock.advance_time(OVERDUE)

    response = await post_apply(client, worker, assignment.task_id)

    assert response.json()["id"] != str(assignment.id)


async def test_task_edit_does_not_change_snapshot(client, factory, worker, task):
    applied = (await post_apply(client, worker, task.id)).json()

    await factory.update_row(
        Task,
        task.id,
        title="Sweep",
        address="大阪府",
        lat=34.7,
        lng=135.5,
        est_minutes=60,
        reward_yen=1,
        min_photos=9,
        manual_steps=[],
    )

    assert await fetch_assignment(client, worker, applied["id"]) == applied


async def test_apply_rechecks_that_account_exists(resources, factory, worker, task):
    await factory.update_row(User, worker.id, email=None, deleted_at=factory.now)

    async with resources.session_factory.begin() as session:
        with pytest.raises(NotFoundError):
            await assign_task(session, worker.id, task.id, factory.now)


async def test_database_allows_one_active_assignment_a_task(
    factory, other_worker, task, assignment
):
    with pytest.raises(IntegrityError, match="uq_assignments_active_task"):
        await factory.create_assignment(other_worker, task)


@pytest.mark.parametrize("status", ["active", "reported", "approved"])
async def test_database_allows_one_payable_assignment_a_task_and_worker(
    factory, worker, task, status
):
    await factory.create_assignment(worker, task, status="approved")

    with pytest.raises(IntegrityError, match="uq_assignments_payable_task_worker"):
        await factory.create_assignment(worker, task, status=status)
