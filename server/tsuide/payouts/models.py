from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tsuide.database import Base, build_enum_constraint


class PayoutAccountStatus(StrEnum):
    NONE = auto()
    PENDING = auto()
    ENABLED = auto()
    RESTRICTED = auto()


class PayoutAccount(Base):
    __tablename__ = "payout_accounts"
    __table_args__ = (build_enum_constraint("status", PayoutAccountStatus),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    provider_account_id: Mapped[str | None] = mapped_column(unique=True)
    status: Mapped[PayoutAccountStatus]
