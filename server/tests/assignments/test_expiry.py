from datetime import timedelta

import pytest

from tests.assignments.support import build_report_body, get_error, post_report, run_expiry_job
from tsuide.assignments import expiry
from tsuide.assignments.models import Assignment
from tsuide.jobs import JOBS
from tsuide.tasks.models import Task

OVERDUE = timedelta(hours=24, seconds=1)


async def test_acceptance_5_expiry(client, factory, clock, worker, assignment):
    clock.advance_time(OVERDUE)

    await run_expiry_job(client)

    assert (await factory.get_row(Assignment, assignment.id)).status == "expired"
    body = await build_report_body(factory, worker)
    response = await post_report(client, worker, assignment.id, body)
    assert get_error(response) == (409, "assignment_expired")


def test_job_runs_every_five_minutes(clock):
    [job] = [job for job in JOBS if job.name == "expire_overdue_assignments"]
    now = clock.get_current_time()

    next_run = job.trigger.get_next_fire_time(now, now + timedelta(seconds=1))

    assert next_run == now + timedelta(minutes=5)


async def test_job_keeps_assignment_at_its_deadline(client, factory, clock, assignment):
    clock.advance_time(timedelta(hours=24))

    await run_expiry_job(client)

    assert (await factory.get_row(Assignment, assignment.id)).status == "active"


async def test_job_keeps_reported_assignment(client, factory, clock, worker):
    report = await factory.create_report(worker)
    clock.advance_time(OVERDUE)

    await run_expiry_job(client)

    assert (await factory.get_row(Assignment, report.assignment_id)).status == "reported"


@pytest.mark.parametrize(("window_hours", "expected_status"), [(25, "open"), (23, "withdrawn")])
async def test_job_reopens_task_within_its_window(
    client, factory, clock, worker, window_hours, expected_status
):
    task = await factory.create_task(available_until=factory.now + timedelta(hours=window_hours))
    await factory.create_assignment(worker, task)
    clock.advance_time(OVERDUE)

    await run_expiry_job(client)

    assert (await factory.get_row(Task, task.id)).status == expected_status


async def test_job_does_not_reopen_task_that_operator_withdrew(client, factory, clock, worker):
    task = await factory.create_task(withdrawn_at=factory.now)
    await factory.create_assignment(worker, task)
    clock.advance_time(OVERDUE)

    await run_expiry_job(client)

    assert (await factory.get_row(Task, task.id)).status == "withdrawn"


@pytest.mark.parametrize(
    ("other_status", "expected_task_status"), [("reported", "assigned"), ("approved", "completed")]
)
async def test_job_does_not_reopen_task_with_another_workers_report(
    client, factory, clock, other_worker, task, assignment, other_status, expected_task_status
):
    await factory.create_assignment(other_worker, task, status=other_status)
    clock.advance_time(OVERDUE)

    await run_expiry_job(client)

    assert (await factory.get_row(Task, task.id)).status == expected_task_status


@pytest.mark.parametrize(("status", "expected_status"), [("open", "withdrawn"), ("draft", "draft")])
async def test_job_withdraws_open_task_past_its_window(client, factory, status, expected_status):
    task = await factory.create_task(
        status=status, available_until=factory.now - timedelta(seconds=1)
    )

    await run_expiry_job(client)

    assert (await factory.get_row(Task, task.id)).status == expected_status


async def test_job_processes_every_batch(client, factory, clock, worker, monkeypatch):
    monkeypatch.setattr(expiry, "EXPIRY_BATCH_SIZE", 2)
    for _ in range(5):
        await factory.create_assignment(worker)
    clock.advance_time(OVERDUE)

    await run_expiry_job(client)

    assert len(await factory.list_rows(Assignment, Assignment.status == "expired")) == 5


async def test_two_runs_publish_one_event(client, factory, clock, worker, read_events):
    for _ in range(3):
        await factory.create_assignment(worker)
    clock.advance_time(OVERDUE)

    await run_expiry_job(client)
    await run_expiry_job(client)

    assert await read_events() == [{"type": "tasks_changed"}]
