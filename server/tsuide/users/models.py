from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tsuide.database import Base, build_enum_constraint


class Role(StrEnum):
    WORKER = auto()
    OPERATOR = auto()


class Locale(StrEnum):
    JA = auto()
    EN = auto()


class User(Base):
    """Deletion keeps the row for the money records and clears its personal columns."""

    __tablename__ = "users"
    __table_args__ = (
        build_enum_constraint("role", Role),
        build_enum_constraint("locale", Locale),
        CheckConstraint("(email IS NULL) = (deleted_at IS NOT NULL)", name="email_until_deleted"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    role: Mapped[Role]
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    full_name: Mapped[str | None]
    kana_name: Mapped[str | None]
    birth_date: Mapped[date | None]
    phone: Mapped[str | None]
    locale: Mapped[Locale] = mapped_column(default=Locale.JA)
    notifications_enabled: Mapped[bool] = mapped_column(default=True)
    email_confirmed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    disabled_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
