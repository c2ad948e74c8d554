"""Sample work that the operator's home warns about."""

from datetime import datetime, timedelta
from uuid import UUID

from dev.seed.history import add_approved_work
from dev.seed.seeder import Seeder


async def add_overdue_work(seeder: Seeder, unbanked_worker_id: UUID, now: datetime) -> None:
    await add_approved_work(seeder, unbanked_worker_id, now - timedelta(days=47))
    seeder.set_time(now - timedelta(days=8))
    await seeder.report_assignment(await seeder.take_task(unbanked_worker_id))
