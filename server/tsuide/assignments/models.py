from datetime import datetime
from enum import StrEnum, auto
from typing import NotRequired, TypedDict
from uuid import UUID, uuid4

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    ForeignKey,
    Index,
    Integer,
    Text,
    UniqueConstraint,
    and_,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tsuide.database import Base, build_enum_constraint
from tsuide.statements import TimeValue
from tsuide.tasks.models import TaskTerms


class AssignmentStatus(StrEnum):
    ACTIVE = auto()
    REPORTED = auto()
    CORRECTION_REQUESTED = auto()
    APPROVED = auto()
    REJECTED = auto()
    CANCELLED = auto()
    EXPIRED = auto()


class CancelReason(StrEnum):
    COULD_NOT_ENTER = auto()
    COULD_NOT_FIND = auto()
    NOT_AS_DESCRIBED = auto()
    UNSAFE = auto()
    NO_TIME = auto()


AWAITING_DECISION_STATUSES = (AssignmentStatus.REPORTED, AssignmentStatus.CORRECTION_REQUESTED)
# The statuses that keep a task assigned.
HOLDING_STATUSES = (AssignmentStatus.ACTIVE, *AWAITING_DECISION_STATUSES)
# The statuses that are paid or may still be. A worker has at most one such assignment a task.
PAYABLE_STATUSES = (*HOLDING_STATUSES, AssignmentStatus.APPROVED)


class Assignment(TaskTerms, Base):
    """One worker's hold on a task, with the terms as they were at Apply."""

    __tablename__ = "assignments"
    __table_args__ = (
        build_enum_constraint("status", AssignmentStatus),
        build_enum_constraint("cancel_reason", CancelReason),
        Index(
            "uq_assignments_active_task",
            "task_id",
            unique=True,
            postgresql_where=text("status = 'active'"),
        ),
        Index(
            "uq_assignments_payable_task_worker",
            "task_id",
            "worker_id",
            unique=True,
            postgresql_where=text(
                "status IN ('active', 'reported', 'correction_requested', 'approved')"
            ),
        ),
        Index("ix_assignments_task", "task_id", "applied_at"),
        Index("ix_assignments_worker", "worker_id", "applied_at", "id"),
        Index("ix_assignments_worker_status", "worker_id", "status", "deadline_at"),
        Index("ix_assignments_deadline", "deadline_at", postgresql_where=text("status = 'active'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id"))
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[AssignmentStatus]
    applied_at: Mapped[datetime]
    deadline_at: Mapped[datetime]
    started_at: Mapped[datetime | None]
    start_lat: Mapped[float | None]
    start_lng: Mapped[float | None]
    start_distance_meters: Mapped[int | None]
    cancelled_at: Mapped[datetime | None]
    cancel_reason: Mapped[CancelReason | None]

    def get_effective_status(self, now: datetime) -> AssignmentStatus:
        """The deadline is a comparison with the clock; the expiry job only records it."""
        is_overdue = self.status == AssignmentStatus.ACTIVE and self.deadline_at < now
        return AssignmentStatus.EXPIRED if is_overdue else self.status


def build_overdue_condition(now: TimeValue) -> ColumnElement[bool]:
    """Match the assignments that are stored as active and whose effective status is expired."""
    return and_(Assignment.status == AssignmentStatus.ACTIVE, Assignment.deadline_at < now)


def build_active_condition(now: TimeValue) -> ColumnElement[bool]:
    """Match the assignments whose effective status is active."""
    return and_(Assignment.status == AssignmentStatus.ACTIVE, Assignment.deadline_at >= now)


class ReportStatus(StrEnum):
    """A report is `superseded` once the revision that corrects it has arrived."""

    PENDING = auto()
    CORRECTION_REQUESTED = auto()
    SUPERSEDED = auto()
    APPROVED = auto()
    REJECTED = auto()


class StoredChecklistItem(TypedDict):
    step: int
    done: bool
    defect_note: NotRequired[str]


class CompletionReport(Base):
    __tablename__ = "completion_reports"
    __table_args__ = (
        build_enum_constraint("status", ReportStatus),
        UniqueConstraint("assignment_id", "revision"),
        Index(
            "ix_completion_reports_queue",
            "submitted_at",
            "id",
            postgresql_where=text("status = 'pending'"),
        ),
        Index(
            "ix_completion_reports_defect_queue",
            "submitted_at",
            "id",
            postgresql_where=text("status = 'pending' AND defect_count > 0"),
        ),
        Index(
            "ix_completion_reports_open_correction",
            "correction_requested_at",
            postgresql_where=text("status = 'correction_requested'"),
        ),
    )

    # The client generates the id, which makes a retried submission a replay.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    assignment_id: Mapped[UUID] = mapped_column(ForeignKey("assignments.id"))
    revision: Mapped[int] = mapped_column(default=1)
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.PENDING)
    checklist: Mapped[list[StoredChecklistItem]] = mapped_column(JSONB)
    # The number of defect notes in `checklist`, stored so that an index can filter by it.
    defect_count: Mapped[int] = mapped_column(server_default="0")
    photo_paths: Mapped[list[str]] = mapped_column(ARRAY(Text))
    comment: Mapped[str | None]
    submitted_at: Mapped[datetime]
    client_submitted_at: Mapped[datetime]
    review_reason: Mapped[str | None]
    reviewed_at: Mapped[datetime | None]
    # Null for the first revision, which is due at the assignment's deadline_at.
    revision_deadline_at: Mapped[datetime | None]
    correction_requested_at: Mapped[datetime | None]
    correction_reason: Mapped[str | None]
    correction_steps: Mapped[list[int]] = mapped_column(ARRAY(Integer), server_default="{}")
    correction_photo_paths: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
