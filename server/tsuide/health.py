from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from tsuide.dependencies import SessionDep
from tsuide.schemas import ResponseModel

router = APIRouter(tags=["health"])


class Health(ResponseModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(session: SessionDep) -> Health:
    await session.execute(select(1))
    return Health()
