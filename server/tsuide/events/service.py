from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.events.schemas import Event

EVENT_CHANNEL = "tsuide_events"


async def publish_event(session: AsyncSession, event: Event) -> None:
    """Send the event to every server process when, and only if, the transaction commits."""
    await session.execute(select(func.pg_notify(EVENT_CHANNEL, event.model_dump_json())))
