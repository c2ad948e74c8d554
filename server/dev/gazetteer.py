from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.database import create_database_engine
from tsuide.places.loading import load_bundled_gazetteer
from tsuide.places.models import Place
from tsuide.settings import DatabaseSettings


async def load_gazetteer_if_missing(database_url: str) -> None:
    engine = create_database_engine(DatabaseSettings(database_url=database_url))
    async with AsyncSession(engine) as session, session.begin():
        if await session.scalar(select(Place.id).limit(1)) is None:
            await load_bundled_gazetteer(session)
    await engine.dispose()
