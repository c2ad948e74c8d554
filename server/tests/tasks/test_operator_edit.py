import asyncio
import json
from datetime import timedelta

import psycopg
import pytest

from tests.tasks.operator_requests import get_error, get_error_fields, patch_task
from tsuide.assignments.models import Assignment, AssignmentStatus
from tsuide.events.service import EVENT_CHANNEL
from tsuide.tasks.models import TaskStatus


@pytest.fixture
async def task(factory):
    return await factory.create_task(access_notes="1234")


async def test_edit_keeps_omitted_fields(client, operator, task):
    edited = (await patch_task(client, operator, task, title="New")).json()

    assert (edited["title"], edited["reward_yen"], edited["access_notes"]) == ("New", 500, "1234")


@pytest.mark.parametrize("notes", [None, " "])
async def test_edit_clears_access_notes(client, operator, task, notes):
    response = await patch_task(client, operator, task, access_notes=notes)

    assert response.json()["access_notes"] is None


async def test_edit_refuses_null_for_required_field(client, operator, task):
    response = await patch_task(client, operator, task, title=None)

    assert get_error_fields(response) == ["title"]


async def test_edit_refuses_start_after_stored_end(client, operator, task):
    response = await patch_task(client, operator, task, available_from="2028-01-01T00:00:00Z")

    assert get_error_fields(response) == ["available_until"]


async def test_edit_without_change_keeps_version(client, operator, task):
    response = await patch_task(client, operator, task, title=task.title)

    assert response.json()["version"] == task.version


async def test_second_of_two_concurrent_edits_gets_version_conflict(client, operator, task):
    responses = await asyncio.gather(
        patch_task(client, operator, task, title="A"), patch_task(client, operator, task, title="B")
    )

    refused = [get_error(response) for response in responses if response.is_error]
    assert refused == [(409, "task_version_conflict")]


@pytest.mark.parametrize(
    ("field", "value"), [("reward_yen", 900), ("address", "大阪"), ("lat", 35.1), ("lng", 139.1)]
)
async def test_edit_locks_field_while_assigned(
    client, operator, worker, factory, task, field, value
):
    await factory.create_assignment(worker, task)

    response = await patch_task(client, operator, task, **{field: value})

    assert get_error(response) == (409, "task_terms_locked")
    assert get_error_fields(response) == [field]


async def test_edit_accepts_unchanged_locked_field(client, operator, worker, factory, task):
    await factory.create_assignment(worker, task)

    response = await patch_task(client, operator, task, title="New", reward_yen=task.reward_yen)

    assert response.status_code == 200


async def test_edit_leaves_assignment_snapshot(client, operator, worker, factory, task):
    assignment = await factory.create_assignment(worker, task)

    await patch_task(client, operator, task, min_photos=9)

    assert (await factory.get_row(Assignment, assignment.id)).min_photos == 2


async def test_edit_refuses_completed_task(client, operator, worker, factory, task):
    await factory.create_assignment(worker, task, status=AssignmentStatus.APPROVED)

    response = await patch_task(client, operator, task, title="New")

    assert get_error(response) == (409, "task_status_conflict")


async def test_extending_closed_window_reopens_task(client, operator, factory):
    task = await factory.create_task(
        status=TaskStatus.WITHDRAWN, available_until=factory.now - timedelta(minutes=1)
    )

    response = await patch_task(client, operator, task, available_until="2027-04-01T00:00:00Z")

    assert response.json()["status"] == "open"


async def test_moved_task_leaves_old_position(client, operator, task, database_url):
    async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as connection:
        await connection.execute(f"LISTEN {EVENT_CHANNEL}")

        await patch_task(client, operator, task, lat=34.7)

        notifications = connection.notifies(timeout=5, stop_after=2)
        events = [json.loads(notification.payload) async for notification in notifications]
    positions = [(event["lat"], event["is_available"]) for event in events]
    assert positions == [(35.68, False), (34.7, True)]
