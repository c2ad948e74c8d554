from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tsuide.database import Base, build_enum_constraint


class UploadPurpose(StrEnum):
    IDENTITY_DOCUMENT = auto()
    REPORT_PHOTO = auto()
    MANUAL_IMAGE = auto()


class Upload(Base):
    """A storage path that was signed for one PUT. The object may not exist yet."""

    __tablename__ = "uploads"
    __table_args__ = (
        build_enum_constraint("purpose", UploadPurpose),
        Index("ix_uploads_unattached", "created_at", postgresql_where=text("attached_at IS NULL")),
        Index("ix_uploads_discarded", "path", postgresql_where=text("discarded_at IS NOT NULL")),
    )

    path: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    purpose: Mapped[UploadPurpose]
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    created_at: Mapped[datetime]
    attached_at: Mapped[datetime | None]
    # The assignment, identity document or task that first used the upload.
    attached_to_id: Mapped[UUID | None]
    # A discarded upload is unusable. Its row remains until storage has deleted the object.
    discarded_at: Mapped[datetime | None]
