"""FastAPI dependencies that any router may use. All are async, to stay off the thread pool."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from tsuide.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


ResourcesDep = Annotated[Resources, Depends(get_resources)]


async def get_session(resources: ResourcesDep) -> AsyncIterator[AsyncSession]:
    """Open the request's transaction. It takes a connection only at its first query."""
    async with resources.session_factory.begin() as session:
        yield session


async def get_read_session(resources: ResourcesDep) -> AsyncIterator[AsyncSession]:
    async with resources.read_session_factory() as session:
        yield session


async def get_request_time(resources: ResourcesDep) -> datetime:
    return resources.clock.get_current_time()


# With the default scope the commit runs after the response, and a failed commit returns 200.
SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]
ReadSessionDep = Annotated[AsyncSession, Depends(get_read_session, scope="function")]
NowDep = Annotated[datetime, Depends(get_request_time)]
