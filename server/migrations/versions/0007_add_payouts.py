"""Add payouts and batches"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.add_column("payout_accounts", sa.Column("status_checked_at", TIMESTAMP))
    op.add_column("payout_accounts", sa.Column("first_enabled_at", TIMESTAMP))
    create_payouts()
    create_payout_batches()
    index_earnings()


def create_payouts() -> None:
    op.create_table(
        "payouts",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("worker_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("amount_yen", sa.Integer(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("provider_transfer_id", sa.Text(), unique=True),
        sa.Column("retryable_at", TIMESTAMP),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("paid_at", TIMESTAMP),
        sa.CheckConstraint("status IN ('processing', 'paid', 'failed')", name="status"),
        sa.CheckConstraint("amount_yen > 0", name="amount_yen"),
        sa.CheckConstraint("(status = 'paid') = (paid_at IS NOT NULL)", name="paid_at"),
    )
    op.create_index("ix_payouts_worker", "payouts", ["worker_id", "created_at", "id"])
    op.create_index(
        "ix_payouts_retryable",
        "payouts",
        ["retryable_at"],
        postgresql_where=sa.text("retryable_at IS NOT NULL"),
    )


def create_payout_batches() -> None:
    op.create_table(
        "payout_batches",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("operator_id", sa.Uuid(), sa.ForeignKey("users.id")),
        sa.Column("worker_count", sa.Integer(), nullable=False),
        sa.Column("paid_count", sa.Integer(), nullable=False),
        sa.Column("skipped_count", sa.Integer(), nullable=False),
        sa.Column("failed_count", sa.Integer(), nullable=False),
        sa.Column("paid_yen", sa.BigInteger(), nullable=False),
        sa.Column("started_at", TIMESTAMP, nullable=False),
        sa.Column("finished_at", TIMESTAMP),
    )
    op.create_index("ix_payout_batches_started", "payout_batches", ["started_at", "id"])
    op.create_index(
        "uq_payout_batches_unfinished",
        "payout_batches",
        [sa.text("(finished_at IS NULL)")],
        unique=True,
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.create_table(
        "payout_batch_items",
        sa.Column("batch_id", sa.Uuid(), sa.ForeignKey("payout_batches.id"), primary_key=True),
        sa.Column("worker_id", sa.Uuid(), sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("outcome", sa.String(32)),
        sa.Column("processed_at", TIMESTAMP),
        sa.Column("error_code", sa.Text()),
        sa.Column("unpaid_yen", sa.Integer()),
        sa.Column("retryable_at", TIMESTAMP),
        sa.CheckConstraint(
            "outcome IN ('paid', 'account_not_enabled', 'refused', 'provider_unavailable', "
            "'internal_error')",
            name="outcome",
        ),
    )
    op.create_index(
        "ix_payout_batch_items_failures",
        "payout_batch_items",
        ["batch_id", "processed_at", "worker_id"],
        postgresql_where=sa.text("error_code IS NOT NULL"),
    )


def index_earnings() -> None:
    op.create_foreign_key("fk_earnings_payout_id", "earnings", "payouts", ["payout_id"], ["id"])
    op.create_index("ix_earnings_payout", "earnings", ["payout_id"])
    op.create_index(
        "ix_earnings_unpaid_worker",
        "earnings",
        ["worker_id", "created_at", "id"],
        postgresql_include=["status", "amount_yen"],
        postgresql_where=sa.text("paid_at IS NULL"),
    )
