import asyncio
from datetime import timedelta
from uuid import UUID

import pytest

from tests.task_series.series_requests import SERIES_URL, build_content, create_series
from tests.tasks.operator_requests import get_error
from tsuide.tasks.models import Task


@pytest.fixture
async def series(client, operator):
    return (await create_series(client, operator)).json()


@pytest.fixture
def edit_series(client, operator, series):
    return lambda **changes: client.patch(
        f"{SERIES_URL}/{series['id']}",
        json={"version": series["version"], "content": build_content(**changes)},
        auth=operator,
    )


@pytest.fixture
def withdraw_series(client, operator, series):
    return lambda: client.post(f"{SERIES_URL}/{series['id']}/withdraw", auth=operator)


@pytest.fixture
def apply_for_first_task(client, worker, series):
    return lambda: client.post(f"/tasks/{series['tasks'][0]['id']}/apply", auth=worker)


@pytest.fixture
def list_values(factory, series):
    async def list_column_values(name):
        tasks = [await factory.get_row(Task, UUID(task["id"])) for task in series["tasks"]]
        return [getattr(task, name) for task in tasks]

    return list_column_values


def list_skipped_ids(response):
    return [task["id"] for task in response.json()["skipped_tasks"]]


async def test_edit_leaves_a_closed_window_unchanged(clock, edit_series, list_values):
    clock.advance_time(timedelta(days=1))

    await edit_series(reward_yen=900)

    assert await list_values("reward_yen") == [500, 900, 900]


async def test_edit_of_a_locked_field_skips_the_assigned_task(
    series, apply_for_first_task, edit_series, list_values
):
    await apply_for_first_task()

    response = await edit_series(reward_yen=900)

    assert list_skipped_ids(response) == [series["tasks"][0]["id"]]
    assert await list_values("reward_yen") == [500, 900, 900]


async def test_new_access_notes_reach_the_assigned_task(
    apply_for_first_task, edit_series, list_values
):
    await apply_for_first_task()

    await edit_series(access_notes="4821")

    assert await list_values("access_notes") == ["4821"] * 3


async def test_edit_advances_the_version_of_each_task(edit_series, list_values):
    await edit_series(title="New title")

    assert await list_values("version") == [2, 2, 2]


async def test_retried_edit_returns_the_same_result(edit_series):
    first_response = await edit_series(reward_yen=900)

    response = await edit_series(reward_yen=900)

    assert response.json() == first_response.json() == {"applied_count": 3, "skipped_tasks": []}


async def test_second_of_two_different_edits_returns_409(edit_series):
    await edit_series(reward_yen=900)

    response = await edit_series(reward_yen=700)

    assert get_error(response) == (409, "task_version_conflict")


async def test_edit_concurrent_with_apply_keeps_the_accepted_reward(
    apply_for_first_task, edit_series, list_values
):
    _, assignment = await asyncio.gather(edit_series(reward_yen=900), apply_for_first_task())

    assert (await list_values("reward_yen"))[0] == assignment.json()["reward_yen"]


async def test_withdrawal_skips_the_assigned_task(
    series, apply_for_first_task, withdraw_series, list_values
):
    await apply_for_first_task()

    response = await withdraw_series()

    assert list_skipped_ids(response) == [series["tasks"][0]["id"]]
    assert await list_values("status") == ["assigned", "withdrawn", "withdrawn"]


async def test_withdrawn_series_has_no_remaining_task(client, operator, series, withdraw_series):
    await withdraw_series()

    response = await client.get(f"{SERIES_URL}/{series['id']}", auth=operator)

    assert response.json()["remaining_task_ids"] == []
