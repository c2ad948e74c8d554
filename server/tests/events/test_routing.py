from uuid import uuid4

import pytest
from sqlalchemy import func, select

from tsuide.events.schemas import (
    AccountChangedEvent,
    ReviewQueueChangedEvent,
    TaskChangedEvent,
    TasksChangedEvent,
)
from tsuide.events.service import EVENT_CHANNEL, publish_event

TOKYO_BOX = {"west": 139.7, "south": 35.6, "east": 139.8, "north": 35.7}
OSAKA_BOX = {"west": 135.4, "south": 34.6, "east": 135.6, "north": 34.8}
TOKYO_EVENT = TaskChangedEvent(task_id=uuid4(), lat=35.68, lng=139.76, is_available=False)


async def collect_deliveries(server, client, *events):
    """Events arrive in order, so a final broadcast marks the end of the deliveries."""
    await server.publish_events(*events, TasksChangedEvent())
    messages = []
    while (message := await client.receive_json())["type"] != "tasks_changed":
        messages.append(message)
    return messages


@pytest.mark.parametrize(
    ("boxes", "expected_count"),
    [([TOKYO_BOX], 1), ([OSAKA_BOX, TOKYO_BOX, TOKYO_BOX], 1), ([OSAKA_BOX], 0), ([], 0)],
)
async def test_worker_receives_task_change_only_inside_boxes(server, worker, boxes, expected_count):
    client = await server.connect_user(worker)
    await client.subscribe_boxes(*boxes)

    messages = await collect_deliveries(server, client, TOKYO_EVENT)

    assert messages == [TOKYO_EVENT.model_dump(mode="json")] * expected_count


async def test_subscription_replaces_previous_boxes(server, worker):
    client = await server.connect_user(worker)
    await client.subscribe_boxes(TOKYO_BOX)

    await client.subscribe_boxes(OSAKA_BOX)

    assert await collect_deliveries(server, client, TOKYO_EVENT) == []


@pytest.mark.parametrize("event", [TOKYO_EVENT, ReviewQueueChangedEvent()])
async def test_operator_receives_event_without_subscription(server, operator, event):
    client = await server.connect_user(operator)

    assert await collect_deliveries(server, client, event) == [event.model_dump(mode="json")]


async def test_worker_does_not_receive_review_queue_change(server, worker):
    client = await server.connect_user(worker)

    assert await collect_deliveries(server, client, ReviewQueueChangedEvent()) == []


async def test_user_receives_only_own_account_change(server, worker):
    client = await server.connect_user(worker)
    own_event, other_event = (
        AccountChangedEvent(user_id=user_id, change="report_approved", subject_id=uuid4())
        for user_id in (worker.id, uuid4())
    )

    messages = await collect_deliveries(server, client, other_event, own_event)

    assert messages == [own_event.model_dump(mode="json")]


async def test_rolled_back_event_is_not_delivered(server, operator, resources):
    client = await server.connect_user(operator)

    async with resources.session_factory() as session:
        await publish_event(session, TOKYO_EVENT)
        await session.rollback()

    assert await collect_deliveries(server, client) == []


async def test_unknown_event_type_is_skipped(server, operator, resources):
    client = await server.connect_user(operator)

    async with resources.session_factory.begin() as session:
        await session.execute(select(func.pg_notify(EVENT_CHANNEL, '{"type": "unknown"}')))

    assert await collect_deliveries(server, client) == []
