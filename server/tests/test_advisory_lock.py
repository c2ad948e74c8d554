import asyncio
from contextlib import suppress

from sqlalchemy import text

from tsuide.scheduler import try_advisory_lock

LOCK_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_locks JOIN pg_database ON pg_database.oid = database"
    " WHERE locktype = 'advisory' AND datname = current_database()"
)


async def count_locks(resources):
    async with resources.read_session_factory() as session:
        return await session.scalar(LOCK_COUNT_QUERY)


async def test_lock_is_free_as_soon_as_the_block_ends(resources):
    async with try_advisory_lock(resources, "job"):
        pass

    assert await count_locks(resources) == 0


async def test_cancellation_releases_the_lock(resources):
    with suppress(TimeoutError):
        async with asyncio.timeout(None) as timeout, try_advisory_lock(resources, "job"):
            timeout.reschedule(0)
            await asyncio.Event().wait()

    assert await count_locks(resources) == 0
