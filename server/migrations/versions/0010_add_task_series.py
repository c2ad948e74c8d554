"""Add task series and required equipment"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    for table_name in ("tasks", "assignments"):
        op.add_column(
            table_name,
            sa.Column(
                "required_equipment", sa.ARRAY(sa.Text()), nullable=False, server_default="{}"
            ),
        )
    op.create_table(
        "task_series",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("weekdays", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("request_digest", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
    )
    op.add_column("tasks", sa.Column("series_id", sa.Uuid(), sa.ForeignKey("task_series.id")))
    op.create_index(
        "ix_tasks_series", "tasks", ["series_id"], postgresql_where=sa.text("series_id IS NOT NULL")
    )
