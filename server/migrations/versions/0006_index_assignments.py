"""Index assignments by worker and status, and open tasks by the end of their window"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_index(
        "ix_assignments_worker_status", "assignments", ["worker_id", "status", "deadline_at"]
    )
    op.create_index(
        "ix_tasks_open_until",
        "tasks",
        ["available_until"],
        postgresql_where=sa.text("status = 'open'"),
    )
