"""Add correction requests, defect notes and cancellation reasons"""

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    pass
