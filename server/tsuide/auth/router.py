from fastapi import APIRouter

from tsuide.auth.dependencies import CurrentUser
from tsuide.auth.models import AuthSession
from tsuide.auth.schemas import RefreshRequest, SignInRequest, SignUpRequest, TokenPair
from tsuide.auth.service import sign_in_user, sign_up_worker
from tsuide.auth.sessions import revoke_sessions, rotate_refresh_token
from tsuide.dependencies import NowDep, ResourcesDep, SessionDep

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=201)
async def sign_up(body: SignUpRequest, resources: ResourcesDep, now: NowDep) -> TokenPair:
    return await sign_up_worker(resources, body, now)


@router.post("/login")
async def sign_in(body: SignInRequest, resources: ResourcesDep, now: NowDep) -> TokenPair:
    return await sign_in_user(resources, body, now)


@router.post("/refresh")
async def refresh_tokens(body: RefreshRequest, resources: ResourcesDep, now: NowDep) -> TokenPair:
    return await rotate_refresh_token(resources, body.refresh_token, now)


@router.post("/logout", status_code=204)
async def sign_out(caller: CurrentUser, session: SessionDep, now: NowDep) -> None:
    await revoke_sessions(session, caller.id, now, AuthSession.id == caller.session_id)
