from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, and_, text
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
        Index(
            "ix_earnings_worker",
            "worker_id",
            "created_at",
            "id",
            postgresql_include=["status", "amount_yen", "paid_at"],
        ),
        Index("ix_earnings_payout", "payout_id"),
        Index(
            "ix_earnings_unpaid_age",
            "created_at",
            "worker_id",
            postgresql_where=text("paid_at IS NULL"),
        ),
        Index(
            "ix_earnings_unpaid_worker",
            "worker_id",
            "created_at",
            "id",
            postgresql_include=["status", "amount_yen"],
            postgresql_where=text("paid_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    assignment_id: Mapped[UUID] = mapped_column(ForeignKey("assignments.id"), unique=True)
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    amount_yen: Mapped[int]
    status: Mapped[EarningStatus]
    payout_id: Mapped[UUID | None] = mapped_column(ForeignKey("payouts.id"))
    created_at: Mapped[datetime]
    paid_at: Mapped[datetime | None]


# The status implies the paid_at condition, which lets the planner use the partial indexes.
IS_UNPAID = and_(Earning.status.in_(UNPAID_STATUSES), Earning.paid_at.is_(None))
