import pytest

from tests.assignments.support import get_error


async def post_cancel(client, worker, assignment, reason):
    return await client.post(
        f"/assignments/{assignment.id}/cancel", json={"reason": reason}, auth=worker
    )


@pytest.mark.parametrize("reason", ["could_not_enter", None])
async def test_task_history_shows_reason(client, operator, worker, task, assignment, reason):
    await post_cancel(client, worker, assignment, reason)

    [record] = (await client.get(f"/operator/tasks/{task.id}", auth=operator)).json()["assignments"]

    assert (record["status"], record["cancel_reason"]) == ("cancelled", reason)


async def test_repeated_cancel_keeps_first_reason(client, worker, assignment):
    await post_cancel(client, worker, assignment, "unsafe")

    response = await post_cancel(client, worker, assignment, "no_time")

    assert response.json()["cancel_reason"] == "unsafe"


async def test_unknown_reason_is_refused(client, worker, assignment):
    response = await post_cancel(client, worker, assignment, "unknown")

    assert get_error(response) == (422, "validation_failed")
