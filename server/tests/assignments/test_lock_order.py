"""One statement takes several row locks. Apply deadlocks with it unless the order is the same."""

import asyncio

import pytest
from sqlalchemy import select, text

from tsuide.assignments.models import Assignment
from tsuide.tasks.models import Task
from tsuide.users.models import User

BLOCKED_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until_blocked(resources):
    async with asyncio.timeout(60), resources.read_session_factory() as session:
        while not await session.scalar(BLOCKED_COUNT_QUERY):
            pass


@pytest.mark.parametrize(("earlier_model", "later_model"), [(User, Task), (Task, Assignment)])
@pytest.mark.parametrize("action", ["cancel", "approve"])
async def test_blocked_request_holds_no_later_lock(
    client, resources, factory, worker, operator, action, earlier_model, later_model
):
    report = await factory.create_report(worker)
    path, user = {
        "cancel": (f"/assignments/{report.assignment_id}/cancel", worker),
        "approve": (f"/operator/reports/{report.id}/approve", operator),
    }[action]

    async with resources.session_factory.begin() as session:
        await session.execute(select(earlier_model).with_for_update())
        request = asyncio.create_task(client.post(path, auth=user))
        await wait_until_blocked(resources)
        unlocked_ids = await session.scalars(
            select(later_model.id).with_for_update(skip_locked=True)
        )
    await request

    assert len(unlocked_ids.all()) == 1
