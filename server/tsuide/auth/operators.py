"""Operator accounts, which only the command line creates and disables."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.auth.passwords import hash_password
from tsuide.auth.schemas import SignUpRequest
from tsuide.auth.sessions import revoke_sessions
from tsuide.errors import InvalidFieldError
from tsuide.settings import DEFAULT_BCRYPT_ROUNDS
from tsuide.users.models import Role
from tsuide.users.service import create_user, lock_enabled_user_by_email, mark_email_confirmed


async def create_operator_account(
    session: AsyncSession, request: SignUpRequest, full_name: str | None, now: datetime
) -> None:
    password_hash = await hash_password(request.password, DEFAULT_BCRYPT_ROUNDS)
    operator = await create_user(
        session, Role.OPERATOR, request.email, password_hash, request.locale, now
    )
    operator.full_name = full_name
    mark_email_confirmed(operator, now)


async def disable_operator_account(session: AsyncSession, email: str, now: datetime) -> None:
    operator = await lock_enabled_user_by_email(session, email)
    if operator is None or operator.role != Role.OPERATOR:
        raise InvalidFieldError("email", "not_an_operator", "expected an enabled operator")
    operator.disabled_at = now
    await revoke_sessions(session, operator.id, now)
