from collections.abc import Iterable

from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.events.schemas import Event

EVENT_CHANNEL = "tsuide_events"

NOTIFY_STATEMENT = select(
    func.pg_notify(EVENT_CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)


async def publish_event(session: AsyncSession, event: Event) -> None:
    await publish_events(session, [event])


async def publish_events(session: AsyncSession, events: Iterable[Event]) -> None:
    """Send the events to every server process when, and only if, the transaction commits."""
    payloads = [event.model_dump_json() for event in events]
    await session.execute(NOTIFY_STATEMENT, {"payloads": payloads})
