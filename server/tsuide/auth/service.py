"""Sign-up and sign-in."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tsuide.auth.passwords import hash_password, verify_password
from tsuide.auth.schemas import SignInRequest, SignUpRequest, TokenPair
from tsuide.auth.sessions import start_session
from tsuide.errors import ConflictError, ErrorCode, UnauthenticatedError
from tsuide.resources import Resources
from tsuide.users.models import Role, User


async def sign_up_worker(resources: Resources, request: SignUpRequest, now: datetime) -> TokenPair:
    password_hash = await hash_password(request.password, resources.settings.bcrypt_rounds)
    async with resources.session_factory.begin() as session:
        user_id = await session.scalar(
            insert(User)
            .values(
                role=Role.WORKER,
                email=request.email,
                password_hash=password_hash,
                locale=request.locale,
                created_at=now,
            )
            .on_conflict_do_nothing(index_elements=[User.email])
            .returning(User.id)
        )
        if user_id is None:
            raise ConflictError(ErrorCode.EMAIL_ALREADY_REGISTERED, "email is already registered")
        return await start_session(session, resources.settings, user_id, now)


async def sign_in_user(resources: Resources, request: SignInRequest, now: datetime) -> TokenPair:
    async with resources.session_factory.begin() as session:
        user = await session.scalar(
            select(User).where(User.email == request.email, User.disabled_at.is_(None))
        )
    if user is None or user.password_hash is None:
        # An unknown address costs one hash too, so that timing does not reveal it.
        await hash_password(request.password, resources.settings.bcrypt_rounds)
    elif await verify_password(request.password, user.password_hash):
        async with resources.session_factory.begin() as session:
            return await start_session(session, resources.settings, user.id, now)
    raise UnauthenticatedError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
