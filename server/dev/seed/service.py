from sqlalchemy import exists, select

from dev.application import DevResources
from dev.seed.logins import OPERATOR_EMAIL, TEST_PASSWORD
from tsuide.auth.passwords import hash_password
from tsuide.users.models import Role, User


async def seed_database(resources: DevResources, *, has_sample_data: bool) -> None:
    """Fill an empty database; leave any other as it is."""
    now = resources.clock.get_current_time()
    async with resources.session_factory.begin() as session:
        if not await session.scalar(select(exists(User))):
            session.add(
                User(
                    role=Role.OPERATOR,
                    email=OPERATOR_EMAIL,
                    password_hash=await hash_password(TEST_PASSWORD, 4),
                    email_confirmed_at=now,
                    created_at=now,
                )
            )
    await resources.engine.dispose()
