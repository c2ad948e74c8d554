from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tsuide.database import Base, build_enum_constraint


class EarningStatus(StrEnum):
    PENDING = auto()
    PAYABLE = auto()
    PAID = auto()
    FAILED = auto()


UNPAID_STATUSES = (EarningStatus.PAYABLE, EarningStatus.FAILED)


class Earning(Base):
    __tablename__ = "earnings"
    __table_args__ = (
        build_enum_constraint("status", EarningStatus),
        CheckConstraint("amount_yen > 0", name="amount_yen"),
        CheckConstraint("(status = 'paid') = (paid_at IS NOT NULL)", name="paid_at"),
        Index("ix_earnings_worker", "worker_id", "created_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    assignment_id: Mapped[UUID] = mapped_column(ForeignKey("assignments.id"), unique=True)
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    amount_yen: Mapped[int]
    status: Mapped[EarningStatus]
    payout_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    paid_at: Mapped[datetime | None]
