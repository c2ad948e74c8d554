"""Events are hints that something changed: they carry ids, and the app refetches."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from tsuide.schemas import VERBATIM, Latitude, Longitude, RequestModel, ResponseModel

MAX_SUBSCRIBED_BOXES = 8


class TaskChangedEvent(ResponseModel):
    """For operators, and for workers whose subscribed box contains the position."""

    type: Literal["task_changed"] = "task_changed"
    task_id: UUID
    lat: float
    lng: float
    is_available: bool


class TasksChangedEvent(ResponseModel):
    """For everyone, after a job or a series action changed a batch of tasks or assignments."""

    type: Literal["tasks_changed"] = "tasks_changed"


class ReviewQueueChangedEvent(ResponseModel):
    """For operators."""

    type: Literal["review_queue_changed"] = "review_queue_changed"


AccountChange = Literal[
    "identity_approved",
    "identity_rejected",
    "report_approved",
    "report_rejected",
    "correction_requested",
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


class RefetchNotice(ResponseModel):
    """Earlier events may have been missed, and later ones will arrive.

    Sent after authentication, and again whenever the process has reconnected to PostgreSQL.
    """

    type: Literal["refetch"] = "refetch"


class SubscribedNotice(ResponseModel):
    """Acknowledges a SubscribeMessage."""

    type: Literal["subscribed"] = "subscribed"


class HeartbeatNotice(ResponseModel):
    """Lets the app detect a dead connection: JavaScript cannot observe ping frames."""

    type: Literal["heartbeat"] = "heartbeat"


Notice = Annotated[RefetchNotice | SubscribedNotice | HeartbeatNotice, Field(discriminator="type")]


class AuthenticateMessage(RequestModel):
    """The client's first message. A token in the URL would be written to proxy logs."""

    type: Literal["authenticate"]
    access_token: Annotated[str, Field(max_length=1000), VERBATIM]


class SubscribedBox(RequestModel):
    west: Longitude
    south: Latitude
    east: Longitude
    north: Latitude

    def contains_position(self, lat: float, lng: float) -> bool:
        return self.south <= lat <= self.north and self.west <= lng <= self.east


class SubscribeMessage(RequestModel):
    """Replaces the boxes for which the client receives TaskChangedEvent."""

    type: Literal["subscribe"]
    boxes: Annotated[list[SubscribedBox], Field(max_length=MAX_SUBSCRIBED_BOXES)]


class WebSocketProtocol(ResponseModel):
    """The messages of `WS /events`, for the generated client."""

    event: Event
    notice: Notice
    client_message: AuthenticateMessage | SubscribeMessage
