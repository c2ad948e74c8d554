from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tsuide.database import Base


class AuditEvent(Base):
    """What an operator did, and when. It holds ids only, so it outlives account deletion."""

    __tablename__ = "audit_events"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    operator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    action: Mapped[str]
    subject_id: Mapped[UUID] = mapped_column(index=True)
    created_at: Mapped[datetime]
