from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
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
    status_checked_at: Mapped[datetime | None]
    first_enabled_at: Mapped[datetime | None]


class PayoutStatus(StrEnum):
    # Not sent yet, or sent with an unknown outcome.
    PROCESSING = auto()
    PAID = auto()
    FAILED = auto()


class Payout(Base):
    """One transfer. Its earnings and amount never change, and every retry reuses its id."""

    __tablename__ = "payouts"
    __table_args__ = (
        build_enum_constraint("status", PayoutStatus),
        CheckConstraint("amount_yen > 0", name="amount_yen"),
        CheckConstraint("(status = 'paid') = (paid_at IS NOT NULL)", name="paid_at"),
        Index("ix_payouts_worker", "worker_id", "created_at", "id"),
        Index(
            "ix_payouts_retryable",
            "retryable_at",
            postgresql_where=text("retryable_at IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    amount_yen: Mapped[int]
    status: Mapped[PayoutStatus]
    provider_transfer_id: Mapped[str | None] = mapped_column(unique=True)
    # When the provider stops replaying its refusal. Null unless the status is failed.
    retryable_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    paid_at: Mapped[datetime | None]


class PayoutBatch(Base):
    """One run. The counters change in the same transactions as its items and payouts."""

    __tablename__ = "payout_batches"
    __table_args__ = (
        Index("ix_payout_batches_started", "started_at", "id"),
        Index(
            "uq_payout_batches_unfinished",
            text("(finished_at IS NULL)"),
            unique=True,
            postgresql_where=text("finished_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Null for a scheduled batch.
    operator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    worker_count: Mapped[int] = mapped_column(default=0)
    paid_count: Mapped[int] = mapped_column(default=0)
    skipped_count: Mapped[int] = mapped_column(default=0)
    failed_count: Mapped[int] = mapped_column(default=0)
    paid_yen: Mapped[int] = mapped_column(BigInteger, default=0)
    started_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]


class PayoutOutcome(StrEnum):
    PAID = auto()
    ACCOUNT_NOT_ENABLED = auto()
    REFUSED = auto()
    PROVIDER_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()


class PayoutBatchItem(Base):
    """One worker in a batch. A resumed batch processes the items without an outcome."""

    __tablename__ = "payout_batch_items"
    __table_args__ = (
        build_enum_constraint("outcome", PayoutOutcome),
        Index(
            "ix_payout_batch_items_failures",
            "batch_id",
            "processed_at",
            "worker_id",
            postgresql_where=text("error_code IS NOT NULL"),
        ),
    )

    batch_id: Mapped[UUID] = mapped_column(ForeignKey("payout_batches.id"), primary_key=True)
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    outcome: Mapped[PayoutOutcome | None]
    processed_at: Mapped[datetime | None]
    # The remaining columns are set for a failure only.
    error_code: Mapped[str | None]
    unpaid_yen: Mapped[int | None]
    retryable_at: Mapped[datetime | None]
