from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator
from pydantic_core import PydanticCustomError

from tsuide.assignments.models import AssignmentStatus, CancelReason, ReportStatus
from tsuide.schemas import (
    Comment,
    Instant,
    Latitude,
    Longitude,
    RequestModel,
    ResponseModel,
    UploadPath,
)
from tsuide.tasks.manual import MAX_MANUAL_STEPS, ManualStep
from tsuide.tasks.models import TaskCategory

MAX_REPORT_PHOTOS = 10


class AssignmentTab(StrEnum):
    """The tabs of My tasks. `closed` holds cancelled and expired assignments."""

    ACTIVE = auto()
    REPORTED = auto()
    DONE = auto()
    CLOSED = auto()


class AssignmentCounts(ResponseModel):
    active: int
    reported: int
    done: int
    closed: int


class StartRequest(RequestModel):
    """The position is omitted without location permission. The time defaults to the arrival."""

    client_started_at: Instant | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def check_position_is_complete(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise PydanticCustomError("incomplete_position", "expected both lat and lng or neither")
        return self


class CancelRequest(RequestModel):
    """The time defaults to the arrival."""

    client_cancelled_at: Instant | None = None
    reason: CancelReason | None = None


class ChecklistItem(RequestModel):
    """`step` is the manual step's `order`. A blank `defect_note` counts as none and is omitted."""

    step: int
    done: bool
    defect_note: Comment | None = Field(default=None, exclude_if=lambda note: not note)


class ReportRequest(RequestModel):
    """The client generates `id` once, so that a retry returns the stored report."""

    id: UUID
    checklist: Annotated[list[ChecklistItem], Field(max_length=MAX_MANUAL_STEPS)]
    photo_paths: Annotated[list[UploadPath], Field(max_length=MAX_REPORT_PHOTOS)]
    comment: Comment | None = None
    client_submitted_at: Instant

    @field_validator("photo_paths")
    @classmethod
    def check_paths_are_distinct(cls, paths: list[str]) -> list[str]:
        if len(set(paths)) < len(paths):
            raise PydanticCustomError("duplicate_item", "expected each path once")
        return paths


class ReportPhoto(ResponseModel):
    """`url` changes with every response; `path` is the stable cache key."""

    path: str
    url: str


class CorrectionRequest(ResponseModel):
    """What the operator marked on a report. `reason` is null after account deletion."""

    reason: str | None
    steps: list[int]
    photo_paths: list[str]
    requested_at: datetime
    deadline_at: datetime
    arrival_deadline_at: datetime


class ReportFields(ResponseModel):
    id: UUID
    assignment_id: UUID
    revision: int
    status: ReportStatus
    checklist: list[ChecklistItem]
    photo_paths: list[str]
    comment: str | None
    submitted_at: datetime
    client_submitted_at: datetime
    review_reason: str | None
    reviewed_at: datetime | None


class Report(ReportFields):
    photos: list[ReportPhoto]
    correction_request: CorrectionRequest | None


class AssignmentFields(ResponseModel):
    id: UUID
    task_id: UUID
    title: str
    category: TaskCategory
    address: str
    lat: float
    lng: float
    est_minutes: int
    reward_yen: int
    min_photos: int
    applied_at: datetime
    deadline_at: datetime
    started_at: datetime | None
    start_distance_meters: int | None
    cancelled_at: datetime | None
    cancel_reason: CancelReason | None


class AssignmentSummary(AssignmentFields):
    """`status` is `expired` from the deadline on, whether or not the expiry job has run."""

    status: AssignmentStatus
    arrival_deadline_at: Annotated[
        datetime, Field(description="When a report submitted by deadline_at must have arrived.")
    ]
    reported_at: datetime | None
    reviewed_at: datetime | None
    review_reason: str | None
    correction_request: Annotated[
        CorrectionRequest | None,
        Field(
            description="The latest report's. It has lapsed unless status is correction_requested."
        ),
    ]


class AssignmentDetail(AssignmentSummary):
    """`access_notes` is null unless the worker holds the task."""

    manual_steps: list[ManualStep]
    required_equipment: list[str]
    access_notes: str | None
    report: Report | None
    revisions: Annotated[
        list[Report], Field(description="Every report, oldest first. The last one is `report`.")
    ]
