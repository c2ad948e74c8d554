"""Serves one WebSocket client, from its first message to the close frame."""

import asyncio
from contextlib import suppress
from enum import IntEnum
from typing import TypeVar

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import BaseModel, ValidationError
from sqlalchemy.exc import SQLAlchemyError

from tsuide.auth.dependencies import Caller, authenticate_access_token, load_session_caller
from tsuide.errors import UnauthenticatedError
from tsuide.events.hub import EventHub, Subscriber
from tsuide.events.schemas import (
    AuthenticateMessage,
    Event,
    HeartbeatNotice,
    Notice,
    RefetchNotice,
    SessionsRevokedEvent,
    SubscribedNotice,
    SubscribeMessage,
)
from tsuide.resources import Resources

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
CLOSE_TIMEOUT_SECONDS = 1

ClientMessage = TypeVar("ClientMessage", bound=BaseModel)


class CloseCode(IntEnum):
    INVALID_MESSAGE = 1008
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401


class QueueOverflowError(Exception):
    """The client reads more slowly than its events arrive."""


async def receive_message(websocket: WebSocket, model: type[ClientMessage]) -> ClientMessage:
    frame = await websocket.receive()
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(frame["code"])
    return model.model_validate_json(frame.get("text") or "")


async def authenticate_client(websocket: WebSocket, resources: Resources) -> Caller:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await receive_message(websocket, AuthenticateMessage)
    return await authenticate_access_token(resources, message.access_token)


async def receive_subscriptions(websocket: WebSocket, subscriber: Subscriber) -> None:
    while True:
        subscriber.boxes = (await receive_message(websocket, SubscribeMessage)).boxes
        subscriber.enqueue_message(SubscribedNotice())


async def dequeue_message(subscriber: Subscriber) -> Event | Notice:
    try:
        async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
            return await subscriber.queue.get()
    except TimeoutError:
        return HeartbeatNotice()


async def send_messages(websocket: WebSocket, subscriber: Subscriber, resources: Resources) -> None:
    while True:
        message = await dequeue_message(subscriber)
        # A refetch means that events were missed, and a revocation may have been one of them.
        if isinstance(message, SessionsRevokedEvent | RefetchNotice):
            await load_session_caller(resources, subscriber.caller.session_id)
        if not isinstance(message, SessionsRevokedEvent):
            await websocket.send_text(message.model_dump_json())


async def exchange_messages(websocket: WebSocket, resources: Resources, hub: EventHub) -> None:
    caller = await authenticate_client(websocket, resources)
    with hub.register_subscriber(caller) as subscriber:
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(receive_subscriptions(websocket, subscriber))
            tasks.create_task(send_messages(websocket, subscriber, resources))
            await subscriber.overflowed.wait()
            raise QueueOverflowError


async def close_connection(websocket: WebSocket, code: CloseCode, reason: str) -> None:
    # A stalled client never accepts the close frame, and Starlette raises RuntimeError if the
    # client has already disconnected.
    with suppress(TimeoutError, WebSocketDisconnect, RuntimeError):
        async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
            await websocket.close(code, reason)


async def serve_client(websocket: WebSocket, resources: Resources, hub: EventHub) -> None:
    await websocket.accept()
    try:
        await exchange_messages(websocket, resources, hub)
    except* WebSocketDisconnect:
        pass
    except* UnauthenticatedError:
        await close_connection(websocket, CloseCode.UNAUTHENTICATED, "access_token is not valid")
    except* ValidationError:
        reason = "expected one authenticate message, then subscribe messages"
        await close_connection(websocket, CloseCode.INVALID_MESSAGE, reason)
    except* TimeoutError:
        await close_connection(websocket, CloseCode.TRY_AGAIN_LATER, "authentication timed out")
    except* QueueOverflowError:
        await close_connection(websocket, CloseCode.TRY_AGAIN_LATER, "send queue overflowed")
    except* SQLAlchemyError:
        await close_connection(websocket, CloseCode.TRY_AGAIN_LATER, "database is unavailable")
