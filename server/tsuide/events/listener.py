"""The one LISTEN connection of a process. It is not taken from the pool."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import psycopg
import structlog
from psycopg import sql
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import make_url

from tsuide.database import CONNECTION_OPTIONS
from tsuide.events.hub import EventHub
from tsuide.events.schemas import Event
from tsuide.events.service import EVENT_CHANNEL

LISTENER_APPLICATION_NAME = "tsuide-event-listener"
RECONNECT_DELAY_SECONDS = 0.5

event_adapter: TypeAdapter[Event] = TypeAdapter(Event)
logger = structlog.get_logger()


async def open_listener_connection(database_url: str) -> psycopg.AsyncConnection:
    return await psycopg.AsyncConnection.connect(
        make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False),
        autocommit=True,
        application_name=LISTENER_APPLICATION_NAME,
        **CONNECTION_OPTIONS,
    )


async def forward_notifications(connection: psycopg.AsyncConnection, hub: EventHub) -> None:
    async for notification in connection.notifies():
        try:
            hub.dispatch_event(event_adapter.validate_json(notification.payload))
        except ValidationError:
            # During a deployment, a newer process may publish a type that this one lacks.
            logger.warning("event_payload_invalid")
        # Notifications arrive in batches. Without a yield, a batch would overflow every queue.
        await asyncio.sleep(0)


async def listen_for_events(database_url: str, hub: EventHub) -> None:
    while True:
        try:
            async with await open_listener_connection(database_url) as connection:
                await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(EVENT_CHANNEL)))
                hub.resume_delivery()
                await forward_notifications(connection, hub)
        except psycopg.Error as error:
            if hub.is_listening:
                logger.warning("event_listener_disconnected", error_type=type(error).__name__)
        hub.suspend_delivery()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def run_event_listener(database_url: str, hub: EventHub) -> AsyncIterator[None]:
    task = asyncio.create_task(listen_for_events(database_url, hub))
    try:
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task
