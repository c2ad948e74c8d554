"""Routes events to the WebSocket clients of this process."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from typing import assert_never

from tsuide.auth.dependencies import Caller
from tsuide.events.schemas import (
    AccountChangedEvent,
    Event,
    Notice,
    RefetchNotice,
    ReviewQueueChangedEvent,
    SessionsRevokedEvent,
    SubscribedBox,
    TaskChangedEvent,
    TasksChangedEvent,
)
from tsuide.users.models import Role

MAX_QUEUED_MESSAGES = 256


class Subscriber:
    """One client. It has its own queue, so that the hub never waits for a socket."""

    def __init__(self, caller: Caller) -> None:
        self.caller = caller
        self.boxes: list[SubscribedBox] = []
        self.queue: asyncio.Queue[Event | Notice] = asyncio.Queue(MAX_QUEUED_MESSAGES)
        self.overflowed = asyncio.Event()

    def enqueue_message(self, message: Event | Notice) -> None:
        try:
            self.queue.put_nowait(message)
        except asyncio.QueueFull:
            self.overflowed.set()

    def is_recipient(self, event: Event) -> bool:
        match event:
            case TaskChangedEvent():
                return self.caller.role == Role.OPERATOR or any(
                    box.contains_position(event.lat, event.lng) for box in self.boxes
                )
            case TasksChangedEvent():
                return True
            case ReviewQueueChangedEvent():
                return self.caller.role == Role.OPERATOR
            case AccountChangedEvent() | SessionsRevokedEvent():
                return self.caller.id == event.user_id
            case _:
                assert_never(event)


class EventHub:
    def __init__(self) -> None:
        self.subscribers: set[Subscriber] = set()
        self.is_listening = False

    @contextmanager
    def register_subscriber(self, caller: Caller) -> Iterator[Subscriber]:
        subscriber = Subscriber(caller)
        self.subscribers.add(subscriber)
        if self.is_listening:
            subscriber.enqueue_message(RefetchNotice())
        try:
            yield subscriber
        finally:
            self.subscribers.remove(subscriber)

    def dispatch_event(self, event: Event) -> None:
        for subscriber in self.subscribers:
            if subscriber.is_recipient(event):
                subscriber.enqueue_message(event)

    def resume_delivery(self) -> None:
        self.is_listening = True
        for subscriber in self.subscribers:
            subscriber.enqueue_message(RefetchNotice())

    def suspend_delivery(self) -> None:
        self.is_listening = False
