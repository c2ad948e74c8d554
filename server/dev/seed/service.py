from datetime import datetime, timedelta

from sqlalchemy import exists, select

from dev.application import DevResources
from dev.seed.corrections import add_corrections
from dev.seed.history import add_work_history
from dev.seed.logins import OPERATOR_EMAIL, SAMPLE_WORKERS, TEST_PASSWORD
from dev.seed.overdue import add_overdue_work
from dev.seed.seeder import Seeder
from dev.seed.task_series import add_task_series
from tsuide.auth.passwords import hash_password
from tsuide.identity.models import IdentityStatus
from tsuide.tasks.models import TaskStatus
from tsuide.users.models import Role, User


async def add_sample_data(seeder: Seeder, now: datetime) -> None:
    seeder.set_time(now - timedelta(days=50))
    ids = {sample.login_name: await seeder.create_worker(sample) for sample in SAMPLE_WORKERS}
    for login_name in ("verified", "history", "unbanked"):
        await seeder.add_identity_document(ids[login_name], IdentityStatus.APPROVED)
    await add_overdue_work(seeder, ids["unbanked"], now)
    await add_work_history(seeder, ids["history"], ids["unbanked"], now)
    await add_corrections(seeder, ids["history"], ids["unbanked"], now)

    await seeder.add_identity_document(ids["pending"], IdentityStatus.PENDING)
    reason = "写真がぼやけていて文字を読み取れません。明るい場所で撮り直してください。"
    await seeder.add_identity_document(ids["rejected"], IdentityStatus.REJECTED, reason)

    seeder.add_task().status = TaskStatus.DRAFT
    missed_task = seeder.add_task()
    missed_task.available_until, missed_task.status = seeder.now, TaskStatus.WITHDRAWN
    seeder.session.add_all(seeder.task_generator.build_map_tasks(now))
    await add_task_series(seeder, ids["unbanked"], now)
    await seeder.session.commit()


async def seed_database(resources: DevResources, *, has_sample_data: bool) -> None:
    """Fill an empty database; leave any other as it is."""
    now, clock_offset = resources.clock.get_current_time(), resources.clock.offset
    async with resources.session_factory() as session:
        if await session.scalar(select(exists(User))):
            return
        operator = User(
            role=Role.OPERATOR,
            email=OPERATOR_EMAIL,
            password_hash=await hash_password(TEST_PASSWORD, resources.settings.bcrypt_rounds),
            email_confirmed_at=now,
            created_at=now,
        )
        session.add(operator)
        await session.commit()
        if has_sample_data:
            await add_sample_data(Seeder(resources, session, operator), now)
    resources.clock.offset = clock_offset
