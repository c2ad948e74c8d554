from datetime import datetime, timedelta

import pytest

from tests.assignments.support import fetch_assignment, get_error
from tsuide.assignments.models import AssignmentStatus
from tsuide.tasks.models import Task

OVERDUE = timedelta(hours=24, seconds=1)


async def fetch_page(client, worker, **params):
    response = await client.get("/assignments", params=params, auth=worker)
    return response.raise_for_status().json()


async def create_hourly_assignments(factory, clock, worker, status):
    """Return the ids of three assignments, oldest first."""
    assignment_ids = []
    for _ in range(3):
        assignment_ids.append(str((await factory.create_assignment(worker, status=status)).id))
        clock.advance_time(timedelta(hours=1))
    return assignment_ids


@pytest.fixture
async def _assignment_in_each_status(factory, worker):
    for status in AssignmentStatus:
        await factory.create_assignment(worker, status=status)


@pytest.mark.usefixtures("_assignment_in_each_status")
@pytest.mark.parametrize(
    ("tab", "expected_statuses"),
    [
        ("active", {"active", "correction_requested"}),
        ("reported", {"reported"}),
        ("done", {"approved", "rejected"}),
        ("closed", {"cancelled", "expired"}),
    ],
)
async def test_tab_lists_its_statuses(client, worker, tab, expected_statuses):
    page = await fetch_page(client, worker, tab=tab)

    assert {item["status"] for item in page["items"]} == expected_statuses


@pytest.mark.usefixtures("_assignment_in_each_status")
async def test_counts_cover_each_tab(client, worker):
    response = await client.get("/assignments/counts", auth=worker)

    assert response.json() == {"active": 2, "reported": 1, "done": 2, "closed": 2}


@pytest.mark.usefixtures("assignment")
async def test_overdue_assignment_is_listed_as_expired_before_job_runs(client, clock, worker):
    clock.advance_time(OVERDUE)

    assert (await fetch_page(client, worker, tab="active"))["items"] == []
    assert (await fetch_page(client, worker, tab="closed"))["items"][0]["status"] == "expired"


async def test_active_tab_lists_nearest_deadline_first(client, factory, clock, worker):
    assignment_ids = await create_hourly_assignments(factory, clock, worker, "active")

    page = await fetch_page(client, worker, tab="active")

    assert [item["id"] for item in page["items"]] == assignment_ids


async def test_history_pages_newest_first(client, factory, clock, worker):
    assignment_ids = await create_hourly_assignments(factory, clock, worker, "approved")

    first = await fetch_page(client, worker, tab="done", limit=2)
    second = await fetch_page(client, worker, tab="done", limit=2, cursor=first["next_cursor"])

    assert [item["id"] for item in first["items"] + second["items"]] == assignment_ids[::-1]


async def test_list_shows_rejection_reason(client, factory, operator, worker):
    report = await factory.create_report(worker)
    await client.post(
        f"/operator/reports/{report.id}/reject", json={"reason": "Blurred"}, auth=operator
    )

    assert (await fetch_page(client, worker))["items"][0]["review_reason"] == "Blurred"


@pytest.mark.usefixtures("assignment")
async def test_list_omits_another_workers_assignments(client, other_worker):
    assert (await fetch_page(client, other_worker))["items"] == []


async def test_detail_of_another_workers_assignment_returns_404(client, other_worker, assignment):
    response = await client.get(f"/assignments/{assignment.id}", auth=other_worker)

    assert get_error(response) == (404, "not_found")


async def test_detail_gives_arrival_deadline(client, worker, assignment):
    detail = await fetch_assignment(client, worker, assignment.id)

    arrival_deadline_at = datetime.fromisoformat(detail["arrival_deadline_at"])
    assert arrival_deadline_at == assignment.deadline_at + timedelta(hours=24)


async def test_detail_signs_manual_images(client, factory, operator, worker):
    image_path = await factory.create_upload(operator, "manual_image")
    assignment = await factory.create_assignment(
        worker, manual_steps=[{"order": 1, "text": "Look up", "image_path": image_path}]
    )

    detail = await fetch_assignment(client, worker, assignment.id)

    assert (await client.get(detail["manual_steps"][0]["image_url"])).status_code == 200


@pytest.mark.parametrize(
    ("status", "expected_notes"),
    [
        ("active", "1234"),
        ("reported", "1234"),
        ("approved", None),
        ("rejected", None),
        ("cancelled", None),
        ("expired", None),
    ],
)
async def test_only_holder_reads_access_notes(client, factory, worker, status, expected_notes):
    task = await factory.create_task(access_notes="1234")
    assignment = await factory.create_assignment(worker, task, status=status)

    assert (await fetch_assignment(client, worker, assignment.id))["access_notes"] == expected_notes


async def test_access_notes_are_hidden_after_deadline(client, factory, clock, worker, assignment):
    await factory.update_row(Task, assignment.task_id, access_notes="1234")
    clock.advance_time(OVERDUE)

    assert (await fetch_assignment(client, worker, assignment.id))["access_notes"] is None
