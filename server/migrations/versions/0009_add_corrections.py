"""Add correction requests, defect notes and cancellation reasons"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def replace_status_constraint(table_name: str, condition: str) -> None:
    constraint_name = op.f(f"ck_{table_name}_status")
    op.drop_constraint(constraint_name, table_name)
    op.create_check_constraint(constraint_name, table_name, condition)


def upgrade_assignments() -> None:
    replace_status_constraint(
        "assignments",
        "status IN ('active', 'reported', 'correction_requested', 'approved', 'rejected', "
        "'cancelled', 'expired')",
    )
    op.drop_index("uq_assignments_payable_task_worker")
    op.create_index(
        "uq_assignments_payable_task_worker",
        "assignments",
        ["task_id", "worker_id"],
        unique=True,
        postgresql_where=sa.text(
            "status IN ('active', 'reported', 'correction_requested', 'approved')"
        ),
    )
    op.add_column("assignments", sa.Column("cancel_reason", sa.String(32)))
    op.create_check_constraint(
        op.f("ck_assignments_cancel_reason"),
        "assignments",
        "cancel_reason IN ('could_not_enter', 'could_not_find', 'not_as_described', 'unsafe', "
        "'no_time')",
    )


def upgrade_reports() -> None:
    replace_status_constraint(
        "completion_reports",
        "status IN ('pending', 'correction_requested', 'superseded', 'approved', 'rejected')",
    )
    for column in (
        sa.Column("defect_count", sa.Integer(), nullable=False, server_default="0"),
        sa.Column("revision_deadline_at", sa.DateTime(timezone=True)),
        sa.Column("correction_requested_at", sa.DateTime(timezone=True)),
        sa.Column("correction_reason", sa.Text()),
        sa.Column("correction_steps", sa.ARRAY(sa.Integer), nullable=False, server_default="{}"),
        sa.Column("correction_photo_paths", sa.ARRAY(sa.Text), nullable=False, server_default="{}"),
    ):
        op.add_column("completion_reports", column)
    op.create_index(
        "ix_completion_reports_defect_queue",
        "completion_reports",
        ["submitted_at", "id"],
        postgresql_where=sa.text("status = 'pending' AND defect_count > 0"),
    )
    op.create_index(
        "ix_completion_reports_open_correction",
        "completion_reports",
        ["correction_requested_at"],
        postgresql_where=sa.text("status = 'correction_requested'"),
    )


def upgrade() -> None:
    upgrade_assignments()
    upgrade_reports()
