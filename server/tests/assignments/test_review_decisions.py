import asyncio
from collections import Counter
from uuid import uuid4

import pytest

from tests.assignments.support import fetch_assignment, get_error, post_apply
from tsuide.audit.models import AuditEvent
from tsuide.earnings.models import Earning
from tsuide.tasks.models import Task
from tsuide.users.models import User

DECISIONS = [("approve", "report_approved"), ("reject", "report_rejected")]


@pytest.fixture
async def report(factory, worker, task):
    return await factory.create_report(worker, task)


async def post_decision(client, operator, report_id, decision, reason="Blurred"):
    body = {"reason": reason} if decision == "reject" else None
    return await client.post(f"/operator/reports/{report_id}/{decision}", json=body, auth=operator)


async def test_approval_pays_snapshot_reward(client, factory, operator, worker, task, report):
    await factory.update_row(Task, task.id, reward_yen=1)

    await post_decision(client, operator, report.id, "approve")

    [earning] = await factory.list_rows(Earning)
    assert (earning.worker_id, earning.amount_yen, earning.status) == (worker.id, 500, "payable")


async def test_approval_completes_task(client, factory, operator, task, report):
    await post_decision(client, operator, report.id, "approve")

    assert (await factory.get_row(Task, task.id)).status == "completed"


async def test_rejection_gives_worker_reason(client, operator, worker, report):
    await post_decision(client, operator, report.id, "reject")

    detail = await fetch_assignment(client, worker, report.assignment_id)
    assert (detail["status"], detail["review_reason"]) == ("rejected", "Blurred")


async def test_rejection_reopens_task(client, operator, other_worker, task, report):
    await post_decision(client, operator, report.id, "reject")

    assert (await post_apply(client, other_worker, task.id)).status_code == 200


@pytest.mark.parametrize("reason", ["", " \u3000", "あ" * 501], ids=["empty", "blank", "too long"])
async def test_rejection_requires_valid_reason(client, operator, report, reason):
    response = await post_decision(client, operator, report.id, "reject", reason)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(("decision", "action"), DECISIONS)
async def test_decision_is_audited(client, factory, operator, report, decision, action):
    await post_decision(client, operator, report.id, decision)

    [event] = await factory.list_rows(AuditEvent)
    assert (event.operator_id, event.action, event.subject_id) == (operator.id, action, report.id)


@pytest.mark.parametrize(("decision", "change"), DECISIONS)
async def test_decision_notifies_worker(
    client, operator, worker, report, read_events, decision, change
):
    await post_decision(client, operator, report.id, decision)

    assert {
        "type": "account_changed",
        "user_id": str(worker.id),
        "change": change,
        "subject_id": str(report.assignment_id),
    } in await read_events()


async def test_second_decision_returns_409_with_current_status(client, operator, report):
    await post_decision(client, operator, report.id, "approve")

    response = await post_decision(client, operator, report.id, "reject")

    assert get_error(response) == (409, "already_decided")
    assert "approved" in response.json()["message"]


async def test_second_decision_returns_409_after_account_deletion(
    client, factory, operator, worker, report
):
    await post_decision(client, operator, report.id, "reject")
    await factory.update_row(User, worker.id, email=None, deleted_at=factory.now)

    response = await post_decision(client, operator, report.id, "approve")

    assert get_error(response) == (409, "already_decided")


async def test_simultaneous_approvals_create_one_earning(client, factory, report):
    operators = [await factory.create_operator() for _ in range(5)]

    responses = await asyncio.gather(
        *(post_decision(client, operator, report.id, "approve") for operator in operators)
    )

    assert Counter(map(get_error, responses)) == {(200, None): 1, (409, "already_decided"): 4}
    assert len(await factory.list_rows(Earning)) == 1


@pytest.mark.parametrize("decisions", [("approve", "reject"), ("reject", "approve")])
async def test_approval_racing_rejection_leaves_one_outcome(
    client, factory, operator, worker, task, report, decisions
):
    responses = await asyncio.gather(
        *(post_decision(client, operator, report.id, decision) for decision in decisions)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    outcome = (
        (await fetch_assignment(client, worker, report.assignment_id))["status"],
        (await factory.get_row(Task, task.id)).status,
        len(await factory.list_rows(Earning)),
    )
    assert outcome in [("approved", "completed", 1), ("rejected", "open", 0)]


async def test_reviews_racing_applies_of_same_worker_do_not_deadlock(
    client, factory, operator, worker
):
    tasks = [await factory.create_task() for _ in range(8)]
    reports = [await factory.create_report(worker, task) for task in tasks]

    responses = await asyncio.gather(
        *(post_decision(client, operator, report.id, "approve") for report in reports),
        *(post_apply(client, worker, task.id) for task in reversed(tasks)),
    )

    assert {response.status_code for response in responses} <= {200, 409}
    assert len(await factory.list_rows(Earning)) == 8


async def test_worker_cannot_approve(client, worker, report):
    response = await post_decision(client, worker, report.id, "approve")

    assert get_error(response) == (403, "forbidden")


async def test_decision_on_unknown_report_returns_404(client, operator):
    response = await post_decision(client, operator, uuid4(), "approve")

    assert get_error(response) == (404, "not_found")
