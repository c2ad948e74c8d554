import asyncio

from sqlalchemy import select
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from tsuide.database import create_database_engine
from tsuide.settings import DatabaseSettings

CALLER_COUNT = 100


def create_single_connection_engine(database_url):
    return create_database_engine(DatabaseSettings(database_url=database_url, database_pool_size=1))


async def use_connection(engine, acquisitions, index):
    async with engine.connect() as connection:
        acquisitions.append(index)
        await connection.execute(select(1))


async def test_callers_are_served_in_order_of_arrival(database_url):
    engine = create_single_connection_engine(database_url)
    acquisitions, callers = [], []

    # A caller arrives in every loop iteration, so also between a return and the waiter's wake-up.
    async def start_callers():
        for index in range(CALLER_COUNT):
            callers.append(asyncio.create_task(use_connection(engine, acquisitions, index)))
            await asyncio.sleep(0)

    async with engine.connect():
        arrivals = asyncio.create_task(start_callers())
    await arrivals
    await asyncio.gather(*callers)

    await engine.dispose()
    assert acquisitions == list(range(CALLER_COUNT))


async def test_every_waiter_times_out_when_no_connection_is_returned(database_url, monkeypatch):
    monkeypatch.setattr("tsuide.database.POOL_TIMEOUT_SECONDS", 0.01)
    engine = create_single_connection_engine(database_url)

    async with engine.connect():
        waiters = [use_connection(engine, [], index) for index in range(3)]
        errors = await asyncio.gather(*waiters, return_exceptions=True)

    await engine.dispose()
    assert [type(error) for error in errors] == [PoolTimeoutError] * 3
