"""Index the map search"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    # btree_gist lets the integer filter columns join the point in one GiST index.
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_index(
        "ix_tasks_search",
        "tasks",
        [sa.text("point(lng, degrees(asinh(tan(radians(lat)))))"), "est_minutes", "reward_yen"],
        postgresql_using="gist",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        "ix_tasks_clusters",
        "tasks",
        ["lat", "lng"],
        postgresql_include=["est_minutes", "reward_yen", "available_from", "available_until"],
        postgresql_where=sa.text("status = 'open'"),
    )
