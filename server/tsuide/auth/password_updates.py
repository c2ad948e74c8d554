"""Replaces a password: by a mailed code, or by the current password."""

from datetime import datetime

from tsuide.auth.codes import InvalidCodeError, issue_code_mail, redeem_code
from tsuide.auth.dependencies import Caller
from tsuide.auth.models import AuthSession, CodePurpose
from tsuide.auth.passwords import hash_password
from tsuide.auth.rate_limits import CODE_FAILURES, PASSWORD_RESET_MAILS, RateLimiter
from tsuide.auth.schemas import PasswordChangeRequest, PasswordResetRequest, TokenPair
from tsuide.auth.service import require_current_password
from tsuide.auth.sessions import revoke_sessions, start_session
from tsuide.mail.mailer import try_send_mail
from tsuide.resources import Resources
from tsuide.users.service import lock_enabled_user_by_email, lock_user, mark_email_confirmed

PURPOSE = CodePurpose.PASSWORD_RESET


async def count_reset_request(
    resources: Resources, email: str, client_address: str, now: datetime
) -> None:
    limiter = RateLimiter(resources.settings, PASSWORD_RESET_MAILS, email, client_address)
    async with resources.session_factory.begin() as session:
        await limiter.count_attempt(session, now)


async def send_reset_mail(resources: Resources, email: str, now: datetime) -> None:
    """Run this after the response, whose timing then cannot reveal whether `email` exists."""
    async with resources.session_factory.begin() as session:
        user = await lock_enabled_user_by_email(session, email)
        if user is None:
            return
        mail = await issue_code_mail(session, resources.settings, user, PURPOSE, now)
    await try_send_mail(resources.mailer, mail)


async def reset_user_password(
    resources: Resources, request: PasswordResetRequest, client_address: str, now: datetime
) -> TokenPair:
    """Revoke every session and start a new one, so a reset works while sign-in is limited."""
    settings = resources.settings
    limiter = RateLimiter(settings, CODE_FAILURES, request.email, client_address)
    async with resources.read_session_factory() as session:
        await limiter.check_limits(session, now)
    password_hash = await hash_password(request.new_password, settings.bcrypt_rounds)
    async with resources.session_factory.begin() as session:
        user = await lock_enabled_user_by_email(session, request.email)
        if user and await redeem_code(session, settings, user.id, PURPOSE, request.code, now):
            user.password_hash = password_hash
            mark_email_confirmed(user, now)
            await revoke_sessions(session, user.id, now)
            return await start_session(session, settings, user.id, now)
    # Committed apart, so that a 429 cannot roll back the code's own failure count.
    async with resources.session_factory.begin() as session:
        await limiter.count_attempt(session, now)
    raise InvalidCodeError


async def change_user_password(
    resources: Resources,
    caller: Caller,
    request: PasswordChangeRequest,
    client_address: str,
    now: datetime,
) -> None:
    await require_current_password(
        resources, caller.id, request.current_password, client_address, now
    )
    password_hash = await hash_password(request.new_password, resources.settings.bcrypt_rounds)
    async with resources.session_factory.begin() as session:
        user = await lock_user(session, caller.id)
        user.password_hash = password_hash
        await revoke_sessions(session, caller.id, now, AuthSession.id != caller.session_id)
