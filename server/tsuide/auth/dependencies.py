"""Identifies the caller of a route."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from tsuide.auth.models import AuthSession
from tsuide.auth.tokens import decode_token
from tsuide.dependencies import ResourcesDep
from tsuide.errors import ErrorCode, ForbiddenError, UnauthenticatedError
from tsuide.resources import Resources
from tsuide.users.models import Role, User

SESSION_USER_QUERY = (
    select(User.id, User.role)
    .join(AuthSession, AuthSession.user_id == User.id)
    .where(
        AuthSession.id == bindparam("session_id"),
        AuthSession.revoked_at.is_(None),
        User.deleted_at.is_(None),
        User.disabled_at.is_(None),
    )
)

bearer_scheme = HTTPBearer(auto_error=False)


@dataclass(frozen=True)
class Caller:
    id: UUID
    role: Role
    session_id: UUID


async def load_session_caller(resources: Resources, session_id: UUID) -> Caller:
    """Use a connection of its own, so that a route holds none while it waits on other services."""
    async with resources.autocommit_engine.connect() as connection:
        row = (await connection.execute(SESSION_USER_QUERY, {"session_id": session_id})).first()
    if row is None:
        raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, "session is revoked")
    return Caller(id=row.id, role=row.role, session_id=session_id)


async def authenticate_access_token(resources: Resources, access_token: str) -> Caller:
    now = resources.clock.get_current_time()
    claims = decode_token(resources.settings, access_token, "access", now)
    return await load_session_caller(resources, claims.session_id)


async def get_caller(
    resources: ResourcesDep,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Caller:
    if credentials is None:
        raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, "Bearer token is missing")
    return await authenticate_access_token(resources, credentials.credentials)


CurrentUser = Annotated[Caller, Depends(get_caller)]


def require_role(caller: Caller, expected_role: Role) -> Caller:
    if caller.role != expected_role:
        raise ForbiddenError(
            ErrorCode.FORBIDDEN, f"role is {caller.role}, expected {expected_role}"
        )
    return caller


async def get_worker(caller: CurrentUser) -> Caller:
    return require_role(caller, Role.WORKER)


async def get_operator(caller: CurrentUser) -> Caller:
    return require_role(caller, Role.OPERATOR)


CurrentWorker = Annotated[Caller, Depends(get_worker)]
CurrentOperator = Annotated[Caller, Depends(get_operator)]
