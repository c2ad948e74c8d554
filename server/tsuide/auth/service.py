"""Sign-up, sign-in, and the password check that precedes a sensitive change."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from tsuide.auth.codes import issue_code_mail
from tsuide.auth.models import CodePurpose
from tsuide.auth.passwords import hash_password, verify_password
from tsuide.auth.rate_limits import (
    PASSWORD_CHECK_FAILURES,
    SIGN_IN_FAILURES,
    SIGN_UP_CONFLICTS,
    RateLimiter,
)
from tsuide.auth.schemas import SignInRequest, SignUpRequest, TokenPair
from tsuide.auth.sessions import start_session
from tsuide.errors import ErrorCode, ForbiddenError, UnauthenticatedError
from tsuide.mail.mailer import Mail
from tsuide.resources import Resources
from tsuide.users.models import Role, User
from tsuide.users.service import (
    EmailAlreadyRegisteredError,
    create_user,
    get_user,
    lock_enabled_user_by_email,
)


async def sign_up_worker(
    resources: Resources, request: SignUpRequest, client_address: str, now: datetime
) -> tuple[TokenPair, Mail]:
    """Return the new session's tokens and the confirmation mail to send."""
    settings = resources.settings
    limiter = RateLimiter(settings, SIGN_UP_CONFLICTS, request.email, client_address)
    async with resources.read_session_factory() as session:
        await limiter.check_limits(session, now)
    password_hash = await hash_password(request.password, settings.bcrypt_rounds)
    try:
        async with resources.session_factory.begin() as session:
            user = await create_user(
                session, Role.WORKER, request.email, password_hash, request.locale, now
            )
            tokens = await start_session(session, settings, user.id, now)
            purpose = CodePurpose.EMAIL_CONFIRMATION
            return tokens, await issue_code_mail(session, settings, user, purpose, now)
    except EmailAlreadyRegisteredError:
        async with resources.session_factory.begin() as session:
            await limiter.count_attempt(session, now)
        raise


async def attempt_password(
    resources: Resources,
    limiter: RateLimiter,
    password: str,
    password_hash: str | None,
    now: datetime,
) -> bool:
    """Return whether `password` matches. Only a failure counts toward the limit."""
    async with resources.read_session_factory() as session:
        await limiter.check_limits(session, now)
    if password_hash is None:
        # An unknown address costs one hash too, so that timing does not reveal it.
        await hash_password(password, resources.settings.bcrypt_rounds)
        is_match = False
    else:
        is_match = await verify_password(password, password_hash)
    if is_match:
        # Concurrent guesses all pass the first check, before any of them has been counted.
        async with resources.read_session_factory() as session:
            await limiter.check_limits(session, now)
    else:
        async with resources.session_factory.begin() as session:
            await limiter.count_attempt(session, now)
    return is_match


async def sign_in_user(
    resources: Resources, request: SignInRequest, client_address: str, now: datetime
) -> TokenPair:
    limiter = RateLimiter(resources.settings, SIGN_IN_FAILURES, request.email, client_address)
    async with resources.read_session_factory() as session:
        password_hash = await session.scalar(
            select(User.password_hash).where(User.email == request.email)
        )
    if await attempt_password(resources, limiter, request.password, password_hash, now):
        async with resources.session_factory.begin() as session:
            user = await lock_enabled_user_by_email(session, request.email)
            # A reset that committed during the hash must also end this sign-in.
            if user is not None and user.password_hash == password_hash:
                return await start_session(session, resources.settings, user.id, now)
    raise UnauthenticatedError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")


async def require_current_password(
    resources: Resources, user_id: UUID, password: str, client_address: str, now: datetime
) -> None:
    """Raise a 403, because the app answers a 401 by refreshing its token."""
    limiter = RateLimiter(resources.settings, PASSWORD_CHECK_FAILURES, user_id, client_address)
    async with resources.read_session_factory() as session:
        user = await get_user(session, user_id)
    if not await attempt_password(resources, limiter, password, user.password_hash, now):
        raise ForbiddenError(ErrorCode.INCORRECT_PASSWORD, "password is incorrect")
