from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from tsuide.dependencies import ReadSessionDep
from tsuide.schemas import ResponseModel

router = APIRouter(tags=["health"])


class Health(ResponseModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(session: ReadSessionDep) -> Health:
    await session.execute(select(1))
    return Health()
