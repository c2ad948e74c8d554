"""Let the map search and a worker's totals read an index alone"""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.drop_index("ix_tasks_search")
    op.create_index(
        "ix_tasks_search",
        "tasks",
        ["est_minutes", sa.text("point(lng, degrees(asinh(tan(radians(lat)))))"), "reward_yen"],
        postgresql_using="gist",
        postgresql_include=[
            "id",
            "title",
            "category",
            "address",
            "lat",
            "lng",
            "available_from",
            "available_until",
        ],
        postgresql_where=sa.text("status = 'open'"),
    )
    op.drop_index("ix_earnings_worker")
    op.create_index(
        "ix_earnings_worker",
        "earnings",
        ["worker_id", "created_at", "id"],
        postgresql_include=["status", "amount_yen", "paid_at"],
    )
