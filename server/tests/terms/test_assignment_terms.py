from datetime import UTC, datetime, timedelta

import pytest

from dev.application import DEV_TASK_PROVIDER_NAME
from tsuide.tasks.models import Task
from tsuide.users.models import User


async def get_terms(client, worker, assignment):
    response = await client.get(f"/assignments/{assignment.id}/terms", auth=worker)
    return response.raise_for_status().json()


async def test_terms_state_parties_work_and_payment(client, factory, worker):
    assignment = await factory.create_assignment(worker)

    assert await get_terms(client, worker, assignment) == {
        "provider_name": DEV_TASK_PROVIDER_NAME,
        "worker_name": "山田 花子",
        "applied_at": "2027-03-01T03:00:00Z",
        "title": "Check bulbs",
        "category": "light_check",
        "step_texts": ["Step 1", "Step 2", "Step 3"],
        "required_equipment": [],
        "est_minutes": 15,
        "min_photos": 2,
        "address": "東京都千代田区丸の内1-9-1",
        "deadline_at": "2027-03-02T03:00:00Z",
        "reward_yen": 500,
        "review_period_days": 7,
        "payment_due_at": "2027-03-12T01:00:00Z",
        "payment_method": "bank_transfer",
    }


async def test_terms_are_unchanged_by_task_edit(client, factory, worker):
    assignment = await factory.create_assignment(worker)
    original_terms = await get_terms(client, worker, assignment)

    await factory.update_row(Task, assignment.task_id, title="Sweep", reward_yen=1, address="Other")

    assert await get_terms(client, worker, assignment) == original_terms


async def test_terms_are_unchanged_by_elapsed_time(client, factory, worker, clock):
    assignment = await factory.create_assignment(worker)
    original_terms = await get_terms(client, worker, assignment)

    clock.advance_time(timedelta(days=20))

    assert await get_terms(client, worker, assignment) == original_terms


async def test_worker_name_is_read_from_account(client, factory, worker):
    assignment = await factory.create_assignment(worker)

    await factory.update_row(User, worker.id, full_name="佐藤 花子")

    assert (await get_terms(client, worker, assignment))["worker_name"] == "佐藤 花子"


@pytest.mark.parametrize(
    ("deadline_at", "expected_due_at"),
    [
        # The grace period and the review period end at Friday, 9:59 and 10:01 in Japan.
        (datetime(2027, 3, 4, 0, 59, tzinfo=UTC), "2027-03-12T01:00:00Z"),
        (datetime(2027, 3, 4, 1, 1, tzinfo=UTC), "2027-03-19T01:00:00Z"),
    ],
)
async def test_payment_is_due_at_first_batch_after_review_period(
    client, factory, worker, deadline_at, expected_due_at
):
    assignment = await factory.create_assignment(worker, deadline_at=deadline_at)

    assert (await get_terms(client, worker, assignment))["payment_due_at"] == expected_due_at
