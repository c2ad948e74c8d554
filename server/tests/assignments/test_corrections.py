import asyncio
from datetime import datetime, timedelta

import pytest

from tests.assignments.support import (
    fetch_assignment,
    fetch_report_review,
    get_error,
    post_apply,
    post_correction_request,
    submit_revision,
)
from tests.factories import PASSWORD
from tsuide.audit.models import AuditEvent
from tsuide.tasks.models import Task


@pytest.fixture
async def report(factory, worker):
    return await factory.create_report(worker, await factory.create_task(access_notes="Code 1234"))


@pytest.fixture
async def returned_assignment(client, operator, worker, report):
    """The worker's view of an assignment whose report is sent back."""
    (await post_correction_request(client, operator, report.id)).raise_for_status()
    return await fetch_assignment(client, worker, report.assignment_id)


async def test_worker_sees_marks(client, operator, worker, report):
    marks = {"reason": "Too dark", "steps": [1, 3], "photo_paths": report.photo_paths[1:]}

    await post_correction_request(client, operator, report.id, **marks)

    detail = await fetch_assignment(client, worker, report.assignment_id)
    assert {name: detail["correction_request"][name] for name in marks} == marks


async def test_correction_is_due_in_72_hours(factory, returned_assignment):
    deadline_at = datetime.fromisoformat(returned_assignment["correction_request"]["deadline_at"])

    assert deadline_at == factory.now + timedelta(hours=72)


@pytest.mark.parametrize(
    "overrides",
    [{"reason": " "}, {"steps": []}, {"steps": [4]}, {"photo_paths": ["report_photo/other.jpg"]}],
    ids=["blank reason", "no mark", "unknown step", "unknown photo"],
)
async def test_invalid_request_is_refused(client, operator, report, overrides):
    response = await post_correction_request(client, operator, report.id, **overrides)

    assert get_error(response) == (422, "validation_failed")


async def test_photo_alone_is_a_sufficient_mark(client, operator, report):
    response = await post_correction_request(
        client, operator, report.id, steps=[], photo_paths=report.photo_paths
    )

    assert response.json()["status"] == "correction_requested"


async def test_task_stays_assigned(factory, returned_assignment):
    assert (await factory.get_row(Task, returned_assignment["task_id"])).status == "assigned"


async def test_worker_keeps_access_notes(returned_assignment):
    assert returned_assignment["access_notes"] == "Code 1234"


async def test_repeated_apply_returns_same_assignment(client, worker, returned_assignment):
    response = await post_apply(client, worker, returned_assignment["task_id"])

    assert response.json()["id"] == returned_assignment["id"]


@pytest.mark.usefixtures("returned_assignment")
async def test_reward_stays_pending(client, worker):
    assert (await client.get("/earnings/summary", auth=worker)).json()["pending_yen"] == 500


@pytest.mark.usefixtures("returned_assignment")
async def test_correction_does_not_count_toward_active_limit(client, factory, worker, task):
    for _ in range(2):
        await factory.create_assignment(worker)

    assert (await post_apply(client, worker, task.id)).status_code == 200


@pytest.mark.usefixtures("returned_assignment")
async def test_correction_blocks_account_deletion(client, worker):
    response = await client.request("DELETE", "/me", json={"password": PASSWORD}, auth=worker)

    assert get_error(response) == (409, "deletion_blocked")


@pytest.mark.usefixtures("returned_assignment")
async def test_deletion_preconditions_count_correction_apart_from_pending_reports(client, worker):
    counts = (await client.get("/me/deletion-preconditions", auth=worker)).json()

    assert (counts["open_correction_count"], counts["pending_report_count"]) == (1, 0)


@pytest.mark.usefixtures("returned_assignment")
async def test_report_leaves_queue(client, operator):
    assert (await client.get("/operator/reports", auth=operator)).json()["items"] == []


async def test_cancel_is_refused(client, worker, returned_assignment):
    response = await client.post(f"/assignments/{returned_assignment['id']}/cancel", auth=worker)

    assert get_error(response) == (409, "assignment_not_active")


@pytest.mark.usefixtures("returned_assignment")
async def test_request_is_audited(factory, operator, report):
    [event] = await factory.list_rows(AuditEvent, AuditEvent.subject_id == report.id)

    assert (event.action, event.operator_id) == ("correction_requested", operator.id)


async def test_request_notifies_worker(client, operator, worker, report, read_events):
    await post_correction_request(client, operator, report.id)

    assert {
        "type": "account_changed",
        "user_id": str(worker.id),
        "change": "correction_requested",
        "subject_id": str(report.assignment_id),
    } in await read_events()


async def test_one_of_two_concurrent_decisions_wins(client, operator, report):
    responses = await asyncio.gather(
        post_correction_request(client, operator, report.id),
        client.post(f"/operator/reports/{report.id}/approve", auth=operator),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_third_round_is_refused(client, factory, operator, worker, report):
    report_id = report.id
    for _ in range(2):
        await post_correction_request(client, operator, report_id)
        report_id = (await submit_revision(client, factory, worker, report)).json()["id"]

    response = await post_correction_request(client, operator, report_id)

    assert get_error(response) == (409, "correction_limit_reached")


@pytest.mark.usefixtures("returned_assignment")
async def test_account_deletion_erases_reason(client, factory, operator, worker, report):
    revision = (await submit_revision(client, factory, worker, report)).json()
    await client.post(
        f"/operator/reports/{revision['id']}/reject", json={"reason": "Blurred"}, auth=operator
    )

    await client.request("DELETE", "/me", json={"password": PASSWORD}, auth=worker)

    review = await fetch_report_review(client, operator, report.id)
    assert review["report"]["correction_request"]["reason"] is None
