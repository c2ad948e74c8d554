"""Six-digit codes sent by mail. The caller holds the user's row lock, which serializes attempts."""

import hmac
import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.auth.digests import compute_digest
from tsuide.auth.models import CodePurpose, EmailCode
from tsuide.errors import ErrorCode, UnprocessableError
from tsuide.mail.mailer import Mail
from tsuide.mail.rendering import render_mail
from tsuide.settings import Settings
from tsuide.users.models import User

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 15
MAX_CODE_ATTEMPTS = 5

REPLACE_CODE_STATEMENT = insert(EmailCode).on_conflict_do_update(
    index_elements=[EmailCode.user_id, EmailCode.purpose], set_=insert(EmailCode).excluded
)
DELETE_USER_CODES_STATEMENT = (
    delete(EmailCode)
    .where(EmailCode.user_id == bindparam("user_id"))
    .execution_options(synchronize_session=False)
)


class InvalidCodeError(UnprocessableError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_CODE, "code is incorrect, expired or already used")


async def issue_code_mail(
    session: AsyncSession, settings: Settings, user: User, purpose: CodePurpose, now: datetime
) -> Mail:
    """Replace the user's code for `purpose`, and return the mail to send after the commit."""
    assert user.email is not None
    code = "".join(secrets.choice("0123456789") for _ in range(CODE_LENGTH))
    values = {
        "user_id": user.id,
        "purpose": purpose,
        "code_digest": compute_digest(settings, purpose, user.id, code),
        "failed_attempt_count": 0,
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(REPLACE_CODE_STATEMENT, values)
    return render_mail(
        purpose, user.locale, user.email, code=code, lifetime_minutes=CODE_LIFETIME_MINUTES
    )


async def redeem_code(
    session: AsyncSession,
    settings: Settings,
    user_id: UUID,
    purpose: CodePurpose,
    code: str,
    now: datetime,
) -> bool:
    """Return whether `code` was valid. Commit also on False, or the failure is not counted."""
    stored_code = await session.get(EmailCode, (user_id, purpose))
    if (
        stored_code is None
        or stored_code.expires_at <= now
        or stored_code.failed_attempt_count >= MAX_CODE_ATTEMPTS
    ):
        return False
    code_digest = compute_digest(settings, purpose, user_id, code)
    if not hmac.compare_digest(stored_code.code_digest, code_digest):
        stored_code.failed_attempt_count += 1
        return False
    await session.delete(stored_code)
    return True


async def delete_user_codes(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(DELETE_USER_CODES_STATEMENT, {"user_id": user_id})


async def delete_expired_codes(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(EmailCode).where(EmailCode.expires_at <= now))
