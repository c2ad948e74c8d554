from typing import Annotated

from fastapi import APIRouter, Query

from tsuide.auth.dependencies import CurrentUser
from tsuide.dependencies import ResourcesDep
from tsuide.places.schemas import MAX_QUERY_LENGTH, PlaceResponse
from tsuide.places.service import find_places
from tsuide.schemas import SINGLE_LINE

router = APIRouter(prefix="/places", tags=["places"])


@router.get("/search")
async def search_places(
    q: Annotated[str, Query(max_length=MAX_QUERY_LENGTH), SINGLE_LINE],
    _: CurrentUser,
    resources: ResourcesDep,
) -> list[PlaceResponse]:
    async with resources.autocommit_engine.connect() as connection:
        return await find_places(connection, q)
