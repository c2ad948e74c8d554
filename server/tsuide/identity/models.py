from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tsuide.database import Base, build_enum_constraint


class DocumentType(StrEnum):
    DRIVER_LICENSE = auto()
    MY_NUMBER_CARD = auto()
    PASSPORT = auto()
    RESIDENCE_CARD = auto()


class IdentityStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    SUPERSEDED = auto()


class IdentityDocument(Base):
    """The paths are null once the photos are deleted."""

    __tablename__ = "identity_documents"
    __table_args__ = (
        build_enum_constraint("doc_type", DocumentType),
        build_enum_constraint("status", IdentityStatus),
        CheckConstraint(
            "doc_type <> 'my_number_card' OR back_path IS NULL", name="no_my_number_back"
        ),
        Index("ix_identity_documents_user", "user_id", "submitted_at"),
        Index(
            "uq_identity_documents_current",
            "user_id",
            unique=True,
            postgresql_where=text("status IN ('pending', 'approved')"),
        ),
        Index(
            "ix_identity_documents_queue",
            "submitted_at",
            "id",
            postgresql_where=text("status = 'pending'"),
        ),
        Index(
            "ix_identity_documents_retention",
            "reviewed_at",
            postgresql_where=text("front_path IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    doc_type: Mapped[DocumentType]
    front_path: Mapped[str | None]
    back_path: Mapped[str | None]
    status: Mapped[IdentityStatus]
    reason: Mapped[str | None]
    submitted_at: Mapped[datetime]
    # When the document stopped being pending, which starts the retention period of its photos.
    reviewed_at: Mapped[datetime | None]

    @property
    def photo_paths(self) -> list[str]:
        return [path for path in (self.front_path, self.back_path) if path]
