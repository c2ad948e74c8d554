from datetime import timedelta

import pytest

from tests.tasks.operator_requests import create_draft, get_error
from tsuide.assignments.models import AssignmentStatus
from tsuide.audit.models import AuditEvent
from tsuide.tasks.models import Task, TaskStatus


@pytest.fixture
async def task(factory):
    return await factory.create_task()


async def test_publish_opens_draft(client, operator, factory):
    task = await factory.create_task(status=TaskStatus.DRAFT)

    response = await client.post(f"/operator/tasks/{task.id}/publish", auth=operator)

    assert response.json()["status"] == "open"


async def test_publish_reopens_withdrawn_task(client, operator, factory):
    task = await factory.create_task(status=TaskStatus.WITHDRAWN, withdrawn_at=factory.now)

    response = await client.post(f"/operator/tasks/{task.id}/publish", auth=operator)

    assert response.json()["status"] == "open"


async def test_publish_refuses_closed_window(client, operator, factory):
    task = await factory.create_task(
        status=TaskStatus.DRAFT, available_until=factory.now - timedelta(seconds=1)
    )

    response = await client.post(f"/operator/tasks/{task.id}/publish", auth=operator)

    assert get_error(response) == (409, "task_status_conflict")


async def test_withdraw_closes_open_task(client, operator, task):
    response = await client.post(f"/operator/tasks/{task.id}/withdraw", auth=operator)

    assert response.json()["status"] == "withdrawn"


async def test_withdraw_refuses_assigned_task(client, operator, worker, factory, task):
    await factory.create_assignment(worker, task)

    response = await client.post(f"/operator/tasks/{task.id}/withdraw", auth=operator)

    assert get_error(response) == (409, "task_status_conflict")


@pytest.mark.parametrize("status", [TaskStatus.DRAFT, TaskStatus.OPEN, TaskStatus.WITHDRAWN])
async def test_delete_removes_task_without_assignments(client, operator, factory, status):
    task = await factory.create_task(status=status)

    await client.delete(f"/operator/tasks/{task.id}", auth=operator)

    response = await client.get(f"/operator/tasks/{task.id}", auth=operator)
    assert get_error(response) == (404, "not_found")


async def test_acceptance_11_operator_delete_guard(client, operator, worker, factory, task):
    await factory.create_assignment(worker, task)

    response = await client.delete(f"/operator/tasks/{task.id}", auth=operator)

    assert get_error(response) == (409, "task_not_deletable")
    assert (await factory.get_row(Task, task.id)).status == TaskStatus.ASSIGNED


async def test_delete_refuses_open_task_with_history(client, operator, worker, factory, task):
    await factory.create_assignment(worker, task, status=AssignmentStatus.CANCELLED)

    response = await client.delete(f"/operator/tasks/{task.id}", auth=operator)

    assert get_error(response) == (409, "task_not_deletable")


@pytest.mark.parametrize(
    ("assignment_status", "expected_blockers"),
    [
        (AssignmentStatus.ACTIVE, [None, "already_published", "assigned", "assigned"]),
        (AssignmentStatus.APPROVED, ["completed"] * 4),
        (AssignmentStatus.REJECTED, [None, "already_published", None, "has_assignment_history"]),
    ],
)
async def test_task_explains_blocked_actions(
    client, operator, worker, factory, task, assignment_status, expected_blockers
):
    await factory.create_assignment(worker, task, status=assignment_status)

    response = await client.get(f"/operator/tasks/{task.id}", auth=operator)

    actions = ["edit", "publish", "withdraw", "delete"]
    assert response.json()["action_blockers"] == dict(zip(actions, expected_blockers, strict=True))


async def test_history_lists_newest_assignment_first(client, operator, worker, factory, task):
    await factory.create_assignment(
        worker, task, status=AssignmentStatus.CANCELLED, applied_at=factory.now - timedelta(hours=1)
    )
    report = await factory.create_report(worker, task)

    response = await client.get(f"/operator/tasks/{task.id}", auth=operator)

    history = [(item["status"], item["report_id"]) for item in response.json()["assignments"]]
    assert history == [("reported", str(report.id)), ("cancelled", None)]


async def test_history_shows_overdue_assignment_as_expired(client, operator, worker, factory, task):
    await factory.create_assignment(worker, task, deadline_at=factory.now - timedelta(seconds=1))

    response = await client.get(f"/operator/tasks/{task.id}", auth=operator)

    assert response.json()["assignments"][0]["status"] == "expired"


async def test_every_change_is_audited(client, operator, factory):
    url = f"/operator/tasks/{(await create_draft(client, operator)).json()['id']}"

    await client.patch(url, json={"version": 1, "title": "New"}, auth=operator)
    await client.post(f"{url}/publish", auth=operator)
    await client.post(f"{url}/withdraw", auth=operator)
    await client.delete(url, auth=operator)

    events = await factory.list_rows(AuditEvent)
    assert {(event.action, event.operator_id, event.created_at) for event in events} == {
        (f"task_{action}", operator.id, factory.now)
        for action in ("created", "updated", "published", "withdrawn", "deleted")
    }
