from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tsuide.database import Base, build_enum_constraint


class AuthSession(Base):
    """One sign-in on one device. Each token refresh advances `generation`."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    generation: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime]
    refreshed_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]


class CodePurpose(StrEnum):
    EMAIL_CONFIRMATION = auto()
    PASSWORD_RESET = auto()


class EmailCode(Base):
    """The latest six-digit code that was mailed to a user for one purpose."""

    __tablename__ = "email_codes"
    __table_args__ = (build_enum_constraint("purpose", CodePurpose),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_digest: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class RateLimitCounter(Base):
    """One fixed window. The key is a digest, so the table holds no email or client address."""

    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
