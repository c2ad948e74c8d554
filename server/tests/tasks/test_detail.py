from datetime import timedelta
from uuid import uuid4

import pytest

from tsuide.assignments.models import AssignmentStatus
from tsuide.tasks.models import TaskStatus


@pytest.fixture
def get_detail(client, worker):
    async def get_detail(task):
        return (await client.get(f"/tasks/{task.id}", auth=worker)).json()

    return get_detail


async def test_detail_previews_step_count_and_first_two_steps(get_detail, factory):
    detail = await get_detail(await factory.create_task())

    assert detail["step_count"] == 3
    assert [step["text"] for step in detail["preview_steps"]] == ["Step 1", "Step 2"]


async def test_detail_omits_access_notes_and_later_steps(client, factory, worker):
    task = await factory.create_task(access_notes="Keybox code")

    response = await client.get(f"/tasks/{task.id}", auth=worker)

    assert "Keybox code" not in response.text
    assert "Step 3" not in response.text


async def test_draft_returns_404(get_detail, factory):
    detail = await get_detail(await factory.create_task(status=TaskStatus.DRAFT))

    assert detail["code"] == "not_found"


async def test_unknown_task_returns_404(client, worker):
    response = await client.get(f"/tasks/{uuid4()}", auth=worker)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("from_seconds", "until_seconds", "expected"),
    [(0, 1, "available"), (-1, 0, "available"), (1, 2, "not_started"), (-2, -1, "ended")],
)
async def test_availability_follows_window(
    get_detail, factory, from_seconds, until_seconds, expected
):
    task = await factory.create_task(
        available_from=factory.now + timedelta(seconds=from_seconds),
        available_until=factory.now + timedelta(seconds=until_seconds),
    )

    assert (await get_detail(task))["availability"] == expected


async def test_withdrawn_task_has_ended(get_detail, factory):
    task = await factory.create_task(status=TaskStatus.WITHDRAWN, withdrawn_at=factory.now)

    assert (await get_detail(task))["availability"] == "ended"


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        (AssignmentStatus.ACTIVE, "taken"),
        (AssignmentStatus.REPORTED, "taken"),
        (AssignmentStatus.APPROVED, "taken"),
        (AssignmentStatus.CANCELLED, "available"),
    ],
)
async def test_availability_follows_assignment_of_other_worker(
    get_detail, factory, status, expected
):
    task = await factory.create_task()
    await factory.create_assignment(await factory.create_worker(), task, status=status)

    detail = await get_detail(task)

    assert (detail["availability"], detail["own_assignment_id"]) == (expected, None)


async def test_task_with_overdue_assignment_is_available(get_detail, factory):
    task = await factory.create_task()
    overdue_deadline = factory.now - timedelta(seconds=1)
    await factory.create_assignment(
        await factory.create_worker(), task, deadline_at=overdue_deadline
    )

    assert (await get_detail(task))["availability"] == "available"


async def test_detail_names_assignment_of_caller(get_detail, factory, worker):
    task = await factory.create_task()
    assignment = await factory.create_assignment(worker, task)

    assert (await get_detail(task))["own_assignment_id"] == str(assignment.id)


@pytest.mark.parametrize(("active_count", "expected"), [(2, False), (3, True)])
async def test_detail_reports_active_limit(get_detail, factory, worker, active_count, expected):
    for _ in range(active_count):
        await factory.create_assignment(worker)

    detail = await get_detail(await factory.create_task())

    assert detail["is_active_limit_reached"] is expected
