from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from tsuide.schemas import Instant, RequestModel, ResponseModel
from tsuide.tasks.operator_schemas import OperatorTaskSummary, TaskContent, TaskSeriesSummary

Weekdays = Annotated[
    list[Annotated[int, Field(ge=1, le=7)]],
    Field(min_length=1, max_length=7, description="ISO weekdays: 1 is Monday, 7 is Sunday."),
    AfterValidator(lambda weekdays: sorted(set(weekdays))),
]


class RecurrenceRule(RequestModel):
    """Repeats a window on `weekdays`, from its own date through `end_date`, in Japan time."""

    available_from: Instant
    available_until: Instant
    weekdays: Weekdays
    end_date: date


class Occurrence(ResponseModel):
    available_from: datetime
    available_until: datetime


class TaskSeriesCreateRequest(RequestModel):
    """The client generates `id` once, so that a retry returns the stored series."""

    id: UUID
    content: TaskContent
    recurrence_rule: RecurrenceRule


class TaskSeriesUpdateRequest(RequestModel):
    """`version` is that of the series that the operator read."""

    version: int
    content: TaskContent


class TaskSeriesDetail(TaskSeriesSummary):
    """`tasks` is in date order. A remaining task is open or assigned, in an unclosed window."""

    tasks: list[OperatorTaskSummary]
    remaining_task_ids: list[UUID]


class SkippedTask(ResponseModel):
    id: UUID
    available_from: datetime


class TaskSeriesChange(ResponseModel):
    """Of the remaining tasks, how many the action covered, and the assigned ones it left alone."""

    applied_count: int
    skipped_tasks: list[SkippedTask]
