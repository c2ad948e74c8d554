import json

import psycopg
import pytest

from tsuide.events.service import EVENT_CHANNEL


@pytest.fixture
async def task(factory):
    return await factory.create_task()


@pytest.fixture
async def assignment(factory, worker, task):
    return await factory.create_assignment(worker, task)


@pytest.fixture
async def other_worker(factory):
    return await factory.create_verified_worker(full_name="佐藤 太郎")


@pytest.fixture
async def read_events(database_url):
    """Yield a function that returns the events committed since the test began."""
    async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as connection:
        events = []
        connection.add_notify_handler(lambda notice: events.append(json.loads(notice.payload)))
        await connection.execute(f"LISTEN {EVENT_CHANNEL}")

        async def read_events():
            # Notifications arrive in commit order, so this one follows all earlier events.
            await connection.execute(f"NOTIFY {EVENT_CHANNEL}, 'null'")
            return [event for event in events if event]

        yield read_events
