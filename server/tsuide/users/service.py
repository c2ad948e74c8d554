from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.errors import NotFoundError
from tsuide.users.models import User


async def get_user(session: AsyncSession, user_id: UUID) -> User:
    user = await session.get(User, user_id)
    if user is None or user.deleted_at is not None:
        raise NotFoundError("user", user_id)
    return user


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Lock the row and recheck that the account exists. Lock order: worker, task, assignment."""
    user = await session.scalar(
        select(User)
        .where(User.id == user_id, User.deleted_at.is_(None))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if user is None:
        raise NotFoundError("user", user_id)
    return user
