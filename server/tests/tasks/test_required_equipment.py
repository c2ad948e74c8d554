import pytest

from tests.tasks.operator_requests import create_draft, patch_task


async def test_task_detail_lists_the_equipment(client, factory, worker):
    task = await factory.create_task(required_equipment=["軍手", "ごみ袋"])

    response = await client.get(f"/tasks/{task.id}", auth=worker)

    assert response.json()["required_equipment"] == ["軍手", "ごみ袋"]


async def test_assignment_keeps_the_equipment_from_apply(client, factory, worker, operator):
    task = await factory.create_task(required_equipment=["軍手"])
    assignment = (await client.post(f"/tasks/{task.id}/apply", auth=worker)).json()

    (await patch_task(client, operator, task, required_equipment=["脚立"])).raise_for_status()

    response = await client.get(f"/assignments/{assignment['id']}", auth=worker)
    assert response.json()["required_equipment"] == ["軍手"]


@pytest.mark.parametrize(
    ("items", "expected_status"),
    [(["𠮷" * 40] * 10, 201), (["a"] * 11, 422), (["a" * 41], 422), (["　"], 422)],
)
async def test_equipment_limits(client, operator, items, expected_status):
    response = await create_draft(client, operator, required_equipment=items)

    assert response.status_code == expected_status
