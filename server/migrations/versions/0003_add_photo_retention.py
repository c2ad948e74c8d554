"""Add ID photo retention"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("uploads", sa.Column("discarded_at", sa.DateTime(timezone=True)))
    op.create_index(
        "ix_uploads_discarded",
        "uploads",
        ["path"],
        postgresql_where=sa.text("discarded_at IS NOT NULL"),
    )
    op.create_index(
        "ix_identity_documents_retention",
        "identity_documents",
        ["reviewed_at"],
        postgresql_where=sa.text("front_path IS NOT NULL"),
    )
