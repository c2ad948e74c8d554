"""Add the gazetteer"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "places",
        sa.Column("id", sa.Integer, sa.Identity(), primary_key=True),
        sa.Column("search_key", sa.Text(collation="C"), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("context", sa.Text, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("prefecture_code", sa.Text, nullable=False),
        sa.Column("area_path", sa.Text, nullable=False),
        sa.Column("weight", sa.Integer, nullable=False),
        sa.CheckConstraint(
            "kind IN ('prefecture', 'municipality', 'ward', 'station', 'town', 'chome')",
            name="kind",
        ),
    )
    op.create_index("ix_places_search_key", "places", ["search_key", "prefecture_code"])
    op.create_index(
        "ix_places_bundled_search_key",
        "places",
        ["search_key"],
        postgresql_where="kind IN ('prefecture', 'municipality', 'ward', 'station')",
    )
    op.create_index("ix_places_prefecture_search_key", "places", ["prefecture_code", "search_key"])
    op.create_table(
        "postal_codes",
        sa.Column("code", sa.Text(collation="C"), primary_key=True),
        sa.Column("area_code", sa.Text, nullable=False),
        sa.Column("town", sa.Text, nullable=False),
    )
