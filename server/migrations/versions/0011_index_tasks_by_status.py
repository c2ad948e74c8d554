"""Give each task status a partial index in page order"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    for status in ("draft", "open", "assigned", "completed", "withdrawn"):
        op.create_index(
            f"ix_tasks_{status}_created",
            "tasks",
            ["created_at", "id"],
            postgresql_where=sa.text(f"status = '{status}'"),
        )
    op.drop_index("ix_tasks_status_created")
