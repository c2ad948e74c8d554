import asyncio
from datetime import datetime, timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from tests.assignments.support import (
    build_report_body,
    fetch_assignment,
    get_error,
    post_apply,
    post_report,
    run_expiry_job,
)
from tsuide.assignments.models import CompletionReport
from tsuide.earnings.models import Earning
from tsuide.tasks.models import Task

ACCEPTED = (200, None)
EXPIRED = (409, "assignment_expired")


@pytest.fixture
async def queued_body(client, factory, clock, worker, assignment):
    """A report that was submitted in time and is still unsent after the expiry job has run."""
    body = await build_report_body(factory, worker)
    clock.advance_time(timedelta(hours=25))
    await run_expiry_job(client)
    return body


@pytest.mark.parametrize(("seconds_after_deadline", "expected"), [(0, ACCEPTED), (1, EXPIRED)])
async def test_report_must_be_submitted_by_deadline(
    client, factory, clock, worker, assignment, seconds_after_deadline, expected
):
    clock.advance_time(timedelta(hours=24, seconds=seconds_after_deadline))
    body = await build_report_body(factory, worker)
    clock.advance_time(timedelta(hours=1))

    assert get_error(await post_report(client, worker, assignment.id, body)) == expected


@pytest.mark.parametrize(("seconds_after_grace", "expected"), [(0, ACCEPTED), (1, EXPIRED)])
async def test_report_must_arrive_by_end_of_grace_period(
    client, factory, clock, worker, assignment, seconds_after_grace, expected
):
    body = await build_report_body(factory, worker)
    clock.advance_time(timedelta(hours=48, seconds=seconds_after_grace))

    assert get_error(await post_report(client, worker, assignment.id, body)) == expected


async def test_expiry_is_reported_before_missing_photos(client, factory, clock, worker, assignment):
    body = await build_report_body(factory, worker, photo_paths=["deleted-1", "deleted-2"])
    clock.advance_time(timedelta(days=8))

    assert get_error(await post_report(client, worker, assignment.id, body)) == EXPIRED


async def test_fast_device_clock_is_capped_at_arrival(client, factory, clock, worker, assignment):
    clock.advance_time(timedelta(hours=23))
    device_time = factory.now + timedelta(hours=2)
    body = await build_report_body(factory, worker, client_submitted_at=device_time.isoformat())

    response = await post_report(client, worker, assignment.id, body)

    assert datetime.fromisoformat(response.json()["client_submitted_at"]) == factory.now


async def test_late_report_keeps_device_time(client, worker, assignment, queued_body):
    response = await post_report(client, worker, assignment.id, queued_body)

    assert datetime.fromisoformat(response.json()["client_submitted_at"]) == assignment.applied_at


async def test_late_report_takes_reopened_task_back(
    client, factory, worker, assignment, queued_body
):
    await post_report(client, worker, assignment.id, queued_body)

    assert (await fetch_assignment(client, worker, assignment.id))["status"] == "reported"
    assert (await factory.get_row(Task, assignment.task_id)).status == "assigned"


@pytest.mark.usefixtures("queued_body")
async def test_uploads_stay_available_after_expiry(client, worker):
    upload = {"purpose": "report_photo", "content_type": "image/jpeg", "size_bytes": 1000}

    assert (await client.post("/uploads", json=upload, auth=worker)).status_code == 201


async def test_late_report_leaves_next_holder_untouched(
    client, worker, other_worker, assignment, queued_body
):
    next_assignment = (await post_apply(client, other_worker, assignment.task_id)).json()

    response = await post_report(client, worker, assignment.id, queued_body)

    assert get_error(response) == ACCEPTED
    assert await fetch_assignment(client, other_worker, next_assignment["id"]) == next_assignment


async def test_both_overlapping_workers_are_paid(
    client, factory, operator, worker, other_worker, task, assignment, queued_body
):
    other_report = await factory.create_report(other_worker, task)
    await client.post(f"/operator/reports/{other_report.id}/approve", auth=operator)

    await post_report(client, worker, assignment.id, queued_body)
    await client.post(f"/operator/reports/{queued_body['id']}/approve", auth=operator)

    earnings = await factory.list_rows(Earning)
    assert {earning.worker_id for earning in earnings} == {worker.id, other_worker.id}


async def test_late_report_cancels_same_workers_new_assignment(
    client, worker, assignment, queued_body
):
    repeated = (await post_apply(client, worker, assignment.task_id)).json()

    response = await post_report(client, worker, assignment.id, queued_body)

    assert get_error(response) == ACCEPTED
    assert (await fetch_assignment(client, worker, repeated["id"]))["status"] == "cancelled"


@pytest.mark.parametrize("repeated_status", ["reported", "approved"])
async def test_late_report_is_refused_if_same_worker_reported_task_again(
    client, factory, worker, task, assignment, queued_body, repeated_status
):
    await factory.create_assignment(worker, task, status=repeated_status)

    response = await post_report(client, worker, assignment.id, queued_body)

    assert get_error(response) == (409, "assignment_not_active")


async def test_report_racing_expiry_job_is_kept(client, factory, clock, worker, assignment):
    body = await build_report_body(factory, worker)
    clock.advance_time(timedelta(hours=25))

    await asyncio.gather(post_report(client, worker, assignment.id, body), run_expiry_job(client))

    assert (await fetch_assignment(client, worker, assignment.id))["status"] == "reported"
    assert (await factory.get_row(Task, assignment.task_id)).status == "assigned"


async def test_database_allows_one_report_a_revision(factory, worker):
    report = await factory.create_report(worker)
    other_report = await factory.create_report(worker)

    with pytest.raises(IntegrityError, match="uq_completion_reports_assignment_id_revision"):
        await factory.update_row(
            CompletionReport, other_report.id, assignment_id=report.assignment_id
        )
