"""Creates, rotates and revokes sessions."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, update
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.auth.models import AuthSession
from tsuide.auth.schemas import TokenPair
from tsuide.auth.tokens import decode_token, encode_token
from tsuide.errors import ErrorCode, UnauthenticatedError
from tsuide.events.schemas import SessionsRevokedEvent
from tsuide.events.service import publish_event
from tsuide.resources import Resources
from tsuide.settings import Settings


def issue_tokens(settings: Settings, auth_session: AuthSession, now: datetime) -> TokenPair:
    return TokenPair(
        access_token=encode_token(settings, auth_session, "access", now),
        refresh_token=encode_token(settings, auth_session, "refresh", now),
    )


async def start_session(
    session: AsyncSession, settings: Settings, user_id: UUID, now: datetime
) -> TokenPair:
    auth_session = AuthSession(user_id=user_id, created_at=now, refreshed_at=now)
    session.add(auth_session)
    await session.flush()
    return issue_tokens(settings, auth_session, now)


async def revoke_sessions(
    session: AsyncSession, user_id: UUID, now: datetime, *conditions: ColumnElement[bool]
) -> None:
    """Revoke the user's sessions that match `conditions`, or all of them."""
    await session.execute(
        update(AuthSession)
        .where(AuthSession.user_id == user_id, AuthSession.revoked_at.is_(None), *conditions)
        .values(revoked_at=now)
    )
    await publish_event(session, SessionsRevokedEvent(user_id=user_id))


async def rotate_refresh_token(
    resources: Resources, refresh_token: str, now: datetime
) -> TokenPair:
    claims = decode_token(resources.settings, refresh_token, "refresh", now)
    async with resources.session_factory.begin() as session:
        auth_session = await session.get(AuthSession, claims.session_id, with_for_update=True)
        if auth_session is None or auth_session.revoked_at is not None:
            raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, "session is revoked")
        if claims.generation == auth_session.generation:
            auth_session.generation += 1
            auth_session.refreshed_at = now
        # A replay of the previous generation gets the current one: its response may have been lost.
        if claims.generation == auth_session.generation - 1:
            return issue_tokens(resources.settings, auth_session, now)
        await revoke_sessions(session, auth_session.user_id, now, AuthSession.id == auth_session.id)
    # Raised after the block, so that the revocation commits.
    raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, "refresh_token was already used")
