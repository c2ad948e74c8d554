import asyncio
import resource
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.factories import PASSWORD
from tsuide.auth.models import AuthSession
from tsuide.events import connection
from tsuide.events.connection import CloseCode
from tsuide.events.listener import LISTENER_APPLICATION_NAME
from tsuide.events.schemas import TaskChangedEvent, TasksChangedEvent


def create_task_event():
    return TaskChangedEvent(task_id=uuid4(), lat=35.68, lng=139.76, is_available=True)


async def terminate_listener_connection(resources):
    async with resources.autocommit_engine.connect() as database:
        await database.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND application_name = :name"
            ),
            {"name": LISTENER_APPLICATION_NAME},
        )


async def test_expired_token_closes_with_4401(server, worker, clock):
    access_token = worker.create_access_token()
    clock.advance_time(timedelta(hours=1))
    socket = await server.open_client()

    await socket.send_json({"type": "authenticate", "access_token": access_token})

    assert await socket.receive_close_code() == CloseCode.UNAUTHENTICATED


@pytest.mark.parametrize("frame", ["text", b"\x00", '{"type": "subscribe", "boxes": []}'])
async def test_first_message_other_than_authenticate_closes_with_1008(server, frame):
    socket = await server.open_client()

    await socket.send(frame)

    assert await socket.receive_close_code() == CloseCode.INVALID_MESSAGE


async def test_invalid_box_closes_with_1008(server, worker):
    socket = await server.connect_user(worker)

    await socket.send_json({"type": "subscribe", "boxes": [{"west": "NaN"}]})

    assert await socket.receive_close_code() == CloseCode.INVALID_MESSAGE


async def test_client_without_first_message_times_out(server, monkeypatch):
    monkeypatch.setattr(connection, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    socket = await server.open_client()

    assert await socket.receive_close_code() == CloseCode.TRY_AGAIN_LATER


async def test_idle_client_receives_heartbeat(server, worker, monkeypatch):
    socket = await server.connect_user(worker)
    monkeypatch.setattr(connection, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    await socket.subscribe_boxes()

    assert await socket.receive_json() == {"type": "heartbeat"}


async def test_sign_out_closes_socket_of_that_session(server, client, worker):
    socket = await server.connect_user(worker)

    await client.post("/auth/logout", auth=worker)

    assert await socket.receive_close_code() == CloseCode.UNAUTHENTICATED


async def test_sign_out_keeps_socket_of_another_session(server, client, worker):
    socket = await server.connect_user(worker)
    response = await client.post("/auth/login", json={"email": worker.email, "password": PASSWORD})
    headers = {"Authorization": f"Bearer {response.json()['access_token']}"}

    await client.post("/auth/logout", headers=headers)
    await server.publish_events(TasksChangedEvent())

    assert await socket.receive_json() == {"type": "tasks_changed"}


async def test_listener_reconnect_sends_refetch_and_resumes_events(server, worker, resources):
    socket = await server.connect_user(worker)

    await terminate_listener_connection(resources)

    assert await socket.receive_json() == {"type": "refetch"}
    await server.publish_events(TasksChangedEvent())
    assert await socket.receive_json() == {"type": "tasks_changed"}


async def test_listener_reconnect_detects_missed_revocation(server, worker, factory, resources):
    socket = await server.connect_user(worker)
    await factory.update_row(AuthSession, worker.auth_session.id, revoked_at=factory.now)

    await terminate_listener_connection(resources)

    assert await socket.receive_close_code() == CloseCode.UNAUTHENTICATED


async def test_stalled_client_is_dropped_while_another_receives_every_event(server, factory):
    stalled_socket = await server.connect_user(await factory.create_operator())
    stalled_socket.transport.pause_reading()
    reading_operator = await factory.create_operator()
    reading_socket = await server.connect_user(reading_operator)

    for _ in range(4):
        events = [create_task_event() for _ in range(300)]
        await server.publish_events(*events)
        for event in events:
            assert await reading_socket.receive_json() == event.model_dump(mode="json")

    assert [subscriber.caller.id for subscriber in server.hub.subscribers] == [reading_operator.id]


async def test_event_reaches_2000_clients(server, operator, monkeypatch):
    # Connecting can take longer than the heartbeat interval on a busy machine.
    monkeypatch.setattr(connection, "HEARTBEAT_INTERVAL_SECONDS", 3600)
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, 4200), hard_limit))
    sockets = []
    for _ in range(40):
        sockets += await asyncio.gather(*(server.connect_user(operator) for _ in range(50)))
    event = create_task_event()

    await server.publish_events(event)

    assert [await socket.receive_json() for socket in sockets] == [
        event.model_dump(mode="json")
    ] * 2000
