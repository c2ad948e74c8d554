"""Index unpaid earnings by age"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_index(
        "ix_earnings_unpaid_age",
        "earnings",
        ["created_at", "worker_id"],
        postgresql_where=sa.text("paid_at IS NULL"),
    )
