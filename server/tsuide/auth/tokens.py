"""Signed access and refresh tokens. Both name a session, so revoking it ends both."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

import jwt

from tsuide.auth.models import AuthSession
from tsuide.errors import ErrorCode, UnauthenticatedError
from tsuide.settings import Settings

TokenType = Literal["access", "refresh"]

TOKEN_ALGORITHM = "HS256"
TOKEN_LIFETIMES: dict[TokenType, timedelta] = {
    "access": timedelta(minutes=15),
    "refresh": timedelta(days=90),
}


@dataclass(frozen=True)
class TokenClaims:
    session_id: UUID
    generation: int


def encode_token(
    settings: Settings, auth_session: AuthSession, token_type: TokenType, now: datetime
) -> str:
    payload = {
        "aud": token_type,
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "gen": auth_session.generation,
        "exp": now + TOKEN_LIFETIMES[token_type],
    }
    return jwt.encode(payload, settings.token_secret.get_secret_value(), TOKEN_ALGORITHM)


def decode_token(
    settings: Settings, token: str, token_type: TokenType, now: datetime
) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            settings.token_secret.get_secret_value(),
            [TOKEN_ALGORITHM],
            audience=token_type,
            # PyJWT would compare with the system clock instead of the injected one.
            options={"verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        message = f"{token_type} token is invalid"
        raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, message) from error
    if payload["exp"] <= now.timestamp():
        raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, f"{token_type} token has expired")
    return TokenClaims(session_id=UUID(payload["sid"]), generation=payload["gen"])
