from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from tsuide.assignments.models import AssignmentStatus
from tsuide.assignments.schemas import MAX_REPORT_PHOTOS, AssignmentFields, Report
from tsuide.schemas import Reason, RequestModel, ResponseModel, UploadPath
from tsuide.tasks.manual import MAX_MANUAL_STEPS, ManualStep
from tsuide.tasks.models import TaskCategory


class ReviewFlag(StrEnum):
    """A fact that deserves the reviewer's attention. None of them forbids an approval."""

    CHECK_IN_MISSING = auto()
    CHECK_IN_FAR = auto()
    LATE_ARRIVAL = auto()
    OVERLAP = auto()
    CORRECTION_LAPSED = auto()


class CorrectionRequestBody(RequestModel):
    """`steps` holds the `order` of each step at fault, and `photo_paths` the photos at fault."""

    reason: Reason
    steps: Annotated[list[int], Field(max_length=MAX_MANUAL_STEPS)]
    photo_paths: list[UploadPath] = Field(default_factory=list, max_length=MAX_REPORT_PHOTOS)

    @model_validator(mode="after")
    def check_has_mark(self) -> Self:
        if not self.steps and not self.photo_paths:
            raise PydanticCustomError("missing_mark", "expected an item in steps or photo_paths")
        return self


class ReviewCounts(ResponseModel):
    identity_document_count: int
    report_count: int


class ReportQueueItem(ResponseModel):
    id: UUID
    title: str
    category: TaskCategory
    reward_yen: int
    worker_name: str | None
    revision: int
    photo_count: int
    defect_count: int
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
    """`duration_seconds` runs from Start to the first Submit, and is null without a Start."""

    report: Report
    revisions: Annotated[
        list[Report], Field(description="Every report of the assignment, oldest first.")
    ]
    deadline_at: Annotated[datetime, Field(description="When this revision was due.")]
    remaining_correction_count: int
    assignment: AssignmentFields
    manual_steps: list[ManualStep]
    worker: ReportAuthor
    duration_seconds: int | None
    overlaps: list[OverlappingAssignment]
    flags: list[ReviewFlag]
