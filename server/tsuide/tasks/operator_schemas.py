from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from tsuide.assignments.models import AssignmentStatus, CancelReason
from tsuide.schemas import (
    MULTILINE,
    SINGLE_LINE,
    TYPED_INTEGER,
    Comment,
    Instant,
    Latitude,
    Longitude,
    RequestModel,
    ResponseModel,
    UploadPath,
)
from tsuide.task_series.durations import MeasuredDuration
from tsuide.tasks.actions import TaskActionBlockers
from tsuide.tasks.manual import MAX_MANUAL_STEPS, ManualStep
from tsuide.tasks.models import TaskCategory, TaskStatus

MAX_EQUIPMENT_ITEMS = 10


class ManualStepInput(RequestModel):
    order: Annotated[int, Field(ge=1, le=MAX_MANUAL_STEPS)]
    text: Annotated[str, StringConstraints(min_length=1, max_length=1000), MULTILINE]
    image_path: UploadPath | None = None


def sort_manual_steps(steps: list[ManualStepInput]) -> list[ManualStepInput]:
    """A report's checklist names each step by `order`, so it must have no gap or duplicate."""
    sorted_steps = sorted(steps, key=lambda step: step.order)
    if [step.order for step in sorted_steps] != list(range(1, len(steps) + 1)):
        raise PydanticCustomError(
            "invalid_step_order",
            "expected each order from 1 to {step_count} once",
            {"step_count": len(steps)},
        )
    return sorted_steps


def reject_null(value: object) -> object:
    if value is None:
        raise PydanticCustomError("null_not_allowed", "is null, expected a value or no field")
    return value


NOT_NULL = BeforeValidator(reject_null)

Title = Annotated[str, StringConstraints(min_length=1, max_length=80), SINGLE_LINE]
Address = Annotated[str, StringConstraints(min_length=1, max_length=200), SINGLE_LINE]
AccessNotes = Annotated[Comment | None, AfterValidator(lambda notes: notes or None)]
EstimatedMinutes = Annotated[int, Field(ge=1, le=480), TYPED_INTEGER]
RewardYen = Annotated[int, Field(ge=1, le=100_000), TYPED_INTEGER]
MinPhotos = Annotated[int, Field(ge=0, le=10), TYPED_INTEGER]
ManualSteps = Annotated[
    list[ManualStepInput],
    Field(min_length=1, max_length=MAX_MANUAL_STEPS),
    AfterValidator(sort_manual_steps),
]
EquipmentItem = Annotated[str, StringConstraints(min_length=1, max_length=40), SINGLE_LINE]
RequiredEquipment = Annotated[list[EquipmentItem], Field(max_length=MAX_EQUIPMENT_ITEMS)]


class TaskContent(RequestModel):
    """The fields that an operator writes, except the availability window."""

    title: Title
    category: TaskCategory
    address: Address
    lat: Latitude
    lng: Longitude
    access_notes: AccessNotes = None
    est_minutes: EstimatedMinutes
    reward_yen: RewardYen
    min_photos: MinPhotos
    manual_steps: ManualSteps
    required_equipment: RequiredEquipment = Field(default_factory=list)


class TaskCreateRequest(TaskContent):
    """With a client-generated `id`, a retry returns the stored task and changes nothing."""

    id: UUID | None = None
    available_from: Instant
    available_until: Instant


class TaskUpdateRequest(RequestModel):
    """An omitted field keeps its value. `version` is that of the task that the operator read."""

    version: int
    title: Annotated[Title | None, NOT_NULL] = None
    category: Annotated[TaskCategory | None, NOT_NULL] = None
    address: Annotated[Address | None, NOT_NULL] = None
    lat: Annotated[Latitude | None, NOT_NULL] = None
    lng: Annotated[Longitude | None, NOT_NULL] = None
    access_notes: AccessNotes = None
    est_minutes: Annotated[EstimatedMinutes | None, NOT_NULL] = None
    reward_yen: Annotated[RewardYen | None, NOT_NULL] = None
    min_photos: Annotated[MinPhotos | None, NOT_NULL] = None
    manual_steps: Annotated[ManualSteps | None, NOT_NULL] = None
    required_equipment: Annotated[RequiredEquipment | None, NOT_NULL] = None
    available_from: Annotated[Instant | None, NOT_NULL] = None
    available_until: Annotated[Instant | None, NOT_NULL] = None


class TaskStatusFilter(StrEnum):
    DRAFT = auto()
    OPEN = auto()
    ASSIGNED = auto()
    COMPLETED = auto()
    WITHDRAWN = auto()
    # The withdrawn tasks that no operator withdrew: their window closed with the work undone.
    WINDOW_CLOSED = auto()


class OperatorTaskFields(ResponseModel):
    id: UUID
    title: str
    category: TaskCategory
    address: str
    est_minutes: int
    reward_yen: int
    available_from: datetime
    available_until: datetime
    status: TaskStatus
    withdrawn_at: datetime | None
    created_at: datetime
    series_id: UUID | None


class OperatorTaskSummary(OperatorTaskFields):
    action_blockers: TaskActionBlockers


class TaskAssignmentRecord(ResponseModel):
    """`worker_name` is null after account deletion. `report_id` names the latest report."""

    id: UUID
    worker_name: str | None
    status: AssignmentStatus
    reward_yen: int
    applied_at: datetime
    deadline_at: datetime
    cancelled_at: datetime | None
    cancel_reason: CancelReason | None
    report_id: UUID | None


class TaskSeriesSummary(ResponseModel):
    id: UUID
    version: int
    weekdays: list[int]
    end_date: date
    measured_duration: MeasuredDuration | None


class OperatorTask(OperatorTaskSummary):
    operator_id: UUID
    version: int
    lat: float
    lng: float
    access_notes: str | None
    min_photos: int
    manual_steps: list[ManualStep]
    required_equipment: list[str]
    assignments: list[TaskAssignmentRecord]
    series: TaskSeriesSummary | None


class AttentionCounts(ResponseModel):
    """The review queues' counts are at GET /operator/review-counts."""

    draft_count: int
    window_closed_count: int
