"""Confirms and changes a user's email address."""

import asyncio
from contextlib import suppress
from datetime import datetime
from uuid import UUID

from tsuide.auth.codes import InvalidCodeError, delete_user_codes, issue_code_mail, redeem_code
from tsuide.auth.models import CodePurpose
from tsuide.auth.rate_limits import CODE_FAILURES, CONFIRMATION_MAILS, RateLimiter
from tsuide.auth.schemas import EmailChangeRequest
from tsuide.auth.service import require_current_password
from tsuide.errors import ErrorCode, ServiceUnavailableError
from tsuide.mail.mailer import Mail, try_send_mail
from tsuide.resources import Resources
from tsuide.users.service import lock_user, mark_email_confirmed, replace_email

# Shorter than the app's request timeout of 15 seconds.
RESEND_TIMEOUT_SECONDS = 8
PURPOSE = CodePurpose.EMAIL_CONFIRMATION


async def confirm_user_email(
    resources: Resources, user_id: UUID, code: str, client_address: str, now: datetime
) -> None:
    limiter = RateLimiter(resources.settings, CODE_FAILURES, user_id, client_address)
    async with resources.session_factory.begin() as session:
        user = await lock_user(session, user_id)
        # A retry after a lost response succeeds, although its code is spent.
        if user.email_confirmed_at is not None:
            return
        await limiter.check_limits(session, now)
        if await redeem_code(session, resources.settings, user_id, PURPOSE, code, now):
            mark_email_confirmed(user, now)
            return
        await limiter.count_attempt(session, now)
    raise InvalidCodeError


async def resend_confirmation_mail(
    resources: Resources, user_id: UUID, client_address: str, now: datetime
) -> None:
    limiter = RateLimiter(resources.settings, CONFIRMATION_MAILS, user_id, client_address)
    async with resources.session_factory.begin() as session:
        user = await lock_user(session, user_id)
        if user.email_confirmed_at is not None:
            return
        await limiter.count_attempt(session, now)
        mail = await issue_code_mail(session, resources.settings, user, PURPOSE, now)
    with suppress(TimeoutError):
        async with asyncio.timeout(RESEND_TIMEOUT_SECONDS):
            if await try_send_mail(resources.mailer, mail):
                return
    raise ServiceUnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "mail server is unavailable")


async def change_user_email(
    resources: Resources,
    user_id: UUID,
    request: EmailChangeRequest,
    client_address: str,
    now: datetime,
) -> Mail:
    """Return the confirmation mail to send to the new address."""
    await require_current_password(resources, user_id, request.password, client_address, now)
    limiter = RateLimiter(resources.settings, CONFIRMATION_MAILS, user_id, client_address)
    # Committed apart, so that probing for registered addresses is counted too.
    async with resources.session_factory.begin() as session:
        await limiter.count_attempt(session, now)
    async with resources.session_factory.begin() as session:
        user = await lock_user(session, user_id)
        await replace_email(session, user, request.email)
        # Whoever reads the previous address must not keep a working reset code.
        await delete_user_codes(session, user_id)
        return await issue_code_mail(session, resources.settings, user, PURPOSE, now)
