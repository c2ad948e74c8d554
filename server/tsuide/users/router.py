from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.auth.dependencies import CurrentUser
from tsuide.dependencies import SessionDep
from tsuide.identity.service import find_latest_identity_document
from tsuide.users.models import User
from tsuide.users.schemas import Me, UserFields
from tsuide.users.service import get_user

router = APIRouter(tags=["users"])


async def build_me(session: AsyncSession, user: User) -> Me:
    document = await find_latest_identity_document(session, user.id)
    return Me(
        **dict(UserFields.model_validate(user)),
        identity_status=document.status if document else None,
        identity_rejection_reason=document.reason if document else None,
    )


@router.get("/me")
async def get_me(caller: CurrentUser, session: SessionDep) -> Me:
    return await build_me(session, await get_user(session, caller.id))
