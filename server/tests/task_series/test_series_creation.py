import asyncio
from datetime import datetime

from tests.task_series.series_requests import (
    SERIES_URL,
    build_content,
    build_rule,
    build_series_body,
    create_series,
)
from tests.tasks.operator_requests import get_error
from tsuide.tasks.models import Task, TaskSeries
from tsuide.uploads.models import Upload


def list_windows(items):
    fields = ("available_from", "available_until")
    return [[datetime.fromisoformat(item[field]) for field in fields] for item in items]


async def test_series_has_the_previewed_windows(client, operator):
    preview = await client.post(f"{SERIES_URL}/preview", json=build_rule(), auth=operator)

    response = await create_series(client, operator)

    assert list_windows(response.json()["tasks"]) == list_windows(preview.json())


async def test_only_the_current_occurrence_is_on_the_map(client, operator, worker):
    series = (await create_series(client, operator)).json()

    response = await client.get("/tasks?bbox=139,35,140,36", auth=worker)

    assert [task["id"] for task in response.json()] == [series["tasks"][0]["id"]]


async def test_operator_list_shows_the_occurrences_in_date_order(client, operator):
    series = (await create_series(client, operator)).json()

    response = await client.get("/operator/tasks", auth=operator)

    assert [task["id"] for task in response.json()["items"]] == series["remaining_task_ids"]


async def test_concurrent_retries_create_one_series(client, factory, operator):
    body = build_series_body()

    responses = await asyncio.gather(
        *(client.post(SERIES_URL, json=body, auth=operator) for _ in range(4))
    )

    assert {response.status_code for response in responses} == {201}
    assert len(await factory.list_rows(Task)) == 3


async def test_retry_with_different_content_returns_409(client, operator):
    series = (await create_series(client, operator)).json()

    response = await create_series(
        client, operator, id=series["id"], content=build_content(reward_yen=900)
    )

    assert get_error(response) == (409, "task_series_already_published")


async def test_refused_rule_stores_nothing(client, factory, operator):
    await create_series(client, operator, recurrence_rule=build_rule(end_date="2030-01-01"))

    assert await factory.list_rows(TaskSeries) == []


async def test_manual_image_is_exempt_from_cleanup(client, factory, operator):
    path = await factory.create_upload(operator, "manual_image")
    steps = [{"order": 1, "text": "Sweep", "image_path": path}]

    await create_series(client, operator, content=build_content(manual_steps=steps))

    assert (await factory.get_row(Upload, path)).attached_at == factory.now
