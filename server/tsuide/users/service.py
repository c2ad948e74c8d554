from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.clock import JAPAN_TIME_ZONE
from tsuide.errors import ConflictError, ErrorCode, InvalidFieldError, NotFoundError
from tsuide.users.models import Locale, Role, User
from tsuide.users.profile import compute_age
from tsuide.users.schemas import PreferencesRequest, ProfileRequest

MIN_WORKER_AGE = 18

USER_QUERY = select(User).where(User.id == bindparam("user_id"), User.deleted_at.is_(None))
LOCK_USER_QUERY = USER_QUERY.with_for_update(key_share=True).execution_options(
    populate_existing=True
)


class EmailAlreadyRegisteredError(ConflictError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.EMAIL_ALREADY_REGISTERED, "email is already registered")


async def create_user(
    session: AsyncSession, role: Role, email: str, password_hash: str, locale: Locale, now: datetime
) -> User:
    user: User | None = await session.scalar(
        insert(User)
        .values(role=role, email=email, password_hash=password_hash, locale=locale, created_at=now)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise EmailAlreadyRegisteredError
    return user


async def lock_enabled_user_by_email(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(
        select(User)
        .where(User.email == email, User.disabled_at.is_(None))
        .with_for_update(key_share=True)
    )


async def get_user(session: AsyncSession, user_id: UUID) -> User:
    user = await session.scalar(USER_QUERY, {"user_id": user_id})
    if user is None:
        raise NotFoundError("user", user_id)
    return user


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Lock the row and recheck that the account exists. Lock order: worker, task, assignment."""
    user = await session.scalar(LOCK_USER_QUERY, {"user_id": user_id})
    if user is None:
        raise NotFoundError("user", user_id)
    return user


def is_identity_changed(user: User, profile: ProfileRequest) -> bool:
    """Compare the fields that an ID check confirms. Spacing does not make another name."""
    is_same_name = "".join((user.full_name or "").split()) == "".join(profile.full_name.split())
    return not is_same_name or user.birth_date != profile.birth_date


def apply_profile(user: User, profile: ProfileRequest, now: datetime) -> None:
    if compute_age(profile.birth_date, now.astimezone(JAPAN_TIME_ZONE).date()) < MIN_WORKER_AGE:
        message = f"expected an age of at least {MIN_WORKER_AGE}"
        raise InvalidFieldError("birth_date", "under_minimum_age", message)
    user.full_name = profile.full_name
    user.kana_name = profile.kana_name
    user.birth_date = profile.birth_date
    user.phone = profile.phone


def apply_preferences(user: User, preferences: PreferencesRequest) -> None:
    if preferences.locale is not None:
        user.locale = preferences.locale
    if preferences.notifications_enabled is not None:
        user.notifications_enabled = preferences.notifications_enabled


async def replace_email(session: AsyncSession, user: User, email: str) -> None:
    if email == user.email:
        raise EmailAlreadyRegisteredError
    user.email = email
    user.email_confirmed_at = None
    try:
        await session.flush()
    except IntegrityError:
        # The driver's message holds the address, so it is not chained.
        raise EmailAlreadyRegisteredError from None


def mark_email_confirmed(user: User, now: datetime) -> None:
    user.email_confirmed_at = user.email_confirmed_at or now


def erase_user(user: User, now: datetime) -> None:
    user.email = None
    user.email_confirmed_at = None
    user.password_hash = None
    user.full_name = None
    user.kana_name = None
    user.birth_date = None
    user.phone = None
    user.deleted_at = now
