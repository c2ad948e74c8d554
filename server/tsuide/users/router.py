from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.auth.dependencies import CurrentUser, CurrentWorker
from tsuide.dependencies import NowDep, ReadSessionDep, SessionDep
from tsuide.identity.service import find_latest_identity_document, supersede_identity_documents
from tsuide.users.models import User
from tsuide.users.schemas import Me, PreferencesRequest, ProfileRequest, UserFields
from tsuide.users.service import (
    apply_preferences,
    apply_profile,
    get_user,
    is_identity_changed,
    lock_user,
)

router = APIRouter(tags=["users"])


async def build_me(session: AsyncSession, user: User) -> Me:
    document = await find_latest_identity_document(session, user.id)
    return Me(
        **vars(UserFields.model_validate(user)),
        identity_status=document.status if document else None,
        identity_rejection_reason=document.reason if document else None,
    )


@router.get("/me")
async def get_me(caller: CurrentUser, session: ReadSessionDep) -> Me:
    return await build_me(session, await get_user(session, caller.id))


@router.put("/me/profile")
async def update_profile(
    body: ProfileRequest, caller: CurrentWorker, session: SessionDep, now: NowDep
) -> Me:
    user = await lock_user(session, caller.id)
    if is_identity_changed(user, body):
        await supersede_identity_documents(session, user.id, now)
    apply_profile(user, body, now)
    return await build_me(session, user)


@router.patch("/me/preferences")
async def update_preferences(
    body: PreferencesRequest, caller: CurrentUser, session: SessionDep
) -> Me:
    user = await lock_user(session, caller.id)
    apply_preferences(user, body)
    return await build_me(session, user)
