"""Runs the periodic jobs. Every process schedules them; an advisory lock admits one run."""

import zlib
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager
from dataclasses import dataclass

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.triggers.base import BaseTrigger
from sqlalchemy import func, select

from tsuide.metrics import record_job_run
from tsuide.queue_ages import QUEUE_AGE_REFRESH_SECONDS, refresh_queue_ages
from tsuide.resources import Resources

logger = structlog.get_logger()


@dataclass(frozen=True)
class Job:
    name: str
    trigger: BaseTrigger
    run: Callable[[Resources], Awaitable[object]]


def compute_lock_key(lock_name: str) -> int:
    return zlib.crc32(lock_name.encode())


@asynccontextmanager
async def try_advisory_lock(resources: Resources, lock_name: str) -> AsyncIterator[bool]:
    """Yield whether the lock was acquired. PostgreSQL releases it if the process dies."""
    lock_key = compute_lock_key(lock_name)
    async with resources.autocommit_engine.connect() as connection:
        is_acquired = await connection.scalar(select(func.pg_try_advisory_lock(lock_key)))
        try:
            yield bool(is_acquired)
        finally:
            # Closing the connection would release the lock only some time after this returns.
            if is_acquired:
                await connection.execute(select(func.pg_advisory_unlock(lock_key)))


async def run_job(resources: Resources, job: Job) -> None:
    async with try_advisory_lock(resources, job.name) as is_acquired:
        if is_acquired:
            with record_job_run(job.name):
                result = await job.run(resources)
            logger.info("job_finished", job=job.name, result=result)


def create_scheduler(resources: Resources, jobs: Iterable[Job]) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone="UTC")
    for job in jobs:
        scheduler.add_job(
            run_job, job.trigger, args=(resources, job), name=job.name, misfire_grace_time=None
        )
    if resources.settings.metrics_port is not None:
        # Every process serves its own gauges, so this takes no advisory lock.
        scheduler.add_job(
            refresh_queue_ages, "interval", seconds=QUEUE_AGE_REFRESH_SECONDS, args=(resources,)
        )
    return scheduler
