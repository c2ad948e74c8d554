"""Events are hints that something changed: they carry ids, and the app refetches."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from tsuide.schemas import ResponseModel


class TaskChangedEvent(ResponseModel):
    """For operators, and for workers whose subscribed box contains the position."""

    type: Literal["task_changed"] = "task_changed"
    task_id: UUID
    lat: float
    lng: float
    is_available: bool


class TasksChangedEvent(ResponseModel):
    """For everyone, after a job changed a batch of tasks or assignments."""

    type: Literal["tasks_changed"] = "tasks_changed"


class ReviewQueueChangedEvent(ResponseModel):
    """For operators."""

    type: Literal["review_queue_changed"] = "review_queue_changed"


AccountChange = Literal[
    "identity_approved",
    "identity_rejected",
    "report_approved",
    "report_rejected",
    "payout_paid",
    "payout_failed",
]


class AccountChangedEvent(ResponseModel):
    """For one user. `subject_id` is the id of the document, assignment or payout."""

    type: Literal["account_changed"] = "account_changed"
    user_id: UUID
    change: AccountChange
    subject_id: UUID


class SessionsRevokedEvent(ResponseModel):
    """Makes each WebSocket of the user recheck its session."""

    type: Literal["sessions_revoked"] = "sessions_revoked"
    user_id: UUID


Event = Annotated[
    TaskChangedEvent
    | TasksChangedEvent
    | ReviewQueueChangedEvent
    | AccountChangedEvent
    | SessionsRevokedEvent,
    Field(discriminator="type"),
]


class WebSocketProtocol(ResponseModel):
    """The messages of `WS /events`, for the generated client."""

    event: Event
