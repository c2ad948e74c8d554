from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from tsuide.assignments.models import AssignmentStatus
from tsuide.assignments.schemas import AssignmentFields, Report
from tsuide.schemas import ResponseModel
from tsuide.tasks.manual import ManualStep
from tsuide.tasks.models import TaskCategory


class ReviewFlag(StrEnum):
    """A fact that deserves the reviewer's attention. None of them forbids an approval."""

    CHECK_IN_MISSING = auto()
    CHECK_IN_FAR = auto()
    LATE_ARRIVAL = auto()
    OVERLAP = auto()


class ReviewCounts(ResponseModel):
    identity_document_count: int
    report_count: int


class ReportQueueItem(ResponseModel):
    id: UUID
    title: str
    category: TaskCategory
    reward_yen: int
    worker_name: str | None
    photo_count: int
    submitted_at: datetime
    flags: list[ReviewFlag]


class ReportAuthor(ResponseModel):
    """The names are null after account deletion."""

    id: UUID
    full_name: str | None
    kana_name: str | None
    approved_count: int
    rejected_count: int


class OverlappingAssignment(ResponseModel):
    """Another worker's assignment for the same task that is paid or may still be."""

    id: UUID
    worker_name: str | None
    status: AssignmentStatus
    applied_at: datetime


class ReportReview(ResponseModel):
    """`duration_seconds` runs from Start to Submit, and is null without a Start."""

    report: Report
    assignment: AssignmentFields
    manual_steps: list[ManualStep]
    worker: ReportAuthor
    duration_seconds: int | None
    overlaps: list[OverlappingAssignment]
    flags: list[ReviewFlag]
