import asyncio
from uuid import uuid4

from tests.tasks.operator_requests import create_draft
from tsuide.tasks.models import Task


async def test_concurrent_retries_create_one_draft(client, factory, operator):
    task_id = str(uuid4())

    responses = await asyncio.gather(
        *(create_draft(client, operator, id=task_id) for _ in range(4))
    )

    assert {response.json()["id"] for response in responses} == {task_id}
    assert len(await factory.list_rows(Task)) == 1


async def test_retry_leaves_the_stored_task_unchanged(client, operator):
    task = (await create_draft(client, operator, id=str(uuid4()))).json()

    response = await create_draft(client, operator, id=task["id"], reward_yen=900)

    assert response.json() == task
