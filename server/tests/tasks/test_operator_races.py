import asyncio

import pytest

from tests.tasks.operator_requests import patch_task
from tsuide.assignments.models import Assignment
from tsuide.tasks.models import Task


@pytest.fixture
async def task(factory):
    return await factory.create_task(reward_yen=500)


@pytest.mark.parametrize("attempt", range(10))
async def test_edit_racing_apply_never_changes_worker_terms(
    client, operator, worker, factory, task, attempt
):
    edit_response, apply_response = await asyncio.gather(
        patch_task(client, operator, task, reward_yen=100),
        client.post(f"/tasks/{task.id}/apply", auth=worker),
    )

    expected_reward = {200: 100, 409: 500}[edit_response.status_code]
    [assignment] = await factory.list_rows(Assignment)
    assert apply_response.json()["reward_yen"] == expected_reward
    assert assignment.reward_yen == expected_reward
    assert (await factory.get_row(Task, task.id)).reward_yen == expected_reward


async def test_delete_racing_apply_has_one_winner(client, operator, worker, task):
    responses = await asyncio.gather(
        client.delete(f"/operator/tasks/{task.id}", auth=operator),
        client.post(f"/tasks/{task.id}/apply", auth=worker),
    )

    assert sorted(response.is_success for response in responses) == [False, True]
