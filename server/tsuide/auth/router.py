from fastapi import APIRouter, BackgroundTasks

from tsuide.auth.client_address import ClientAddressDep
from tsuide.auth.dependencies import CurrentUser
from tsuide.auth.email_confirmation import (
    change_user_email,
    confirm_user_email,
    resend_confirmation_mail,
)
from tsuide.auth.models import AuthSession
from tsuide.auth.password_updates import (
    change_user_password,
    count_reset_request,
    reset_user_password,
    send_reset_mail,
)
from tsuide.auth.schemas import (
    EmailChangeRequest,
    EmailConfirmationRequest,
    PasswordChangeRequest,
    PasswordResetCodeRequest,
    PasswordResetRequest,
    RefreshRequest,
    SignInRequest,
    SignUpRequest,
    TokenPair,
)
from tsuide.auth.service import sign_in_user, sign_up_worker
from tsuide.auth.sessions import revoke_sessions, rotate_refresh_token
from tsuide.dependencies import NowDep, ResourcesDep, SessionDep
from tsuide.mail.mailer import try_send_mail

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=201)
async def sign_up(
    body: SignUpRequest,
    resources: ResourcesDep,
    client_address: ClientAddressDep,
    now: NowDep,
    background_tasks: BackgroundTasks,
) -> TokenPair:
    tokens, mail = await sign_up_worker(resources, body, client_address, now)
    background_tasks.add_task(try_send_mail, resources.mailer, mail)
    return tokens


@router.post("/login")
async def sign_in(
    body: SignInRequest, resources: ResourcesDep, client_address: ClientAddressDep, now: NowDep
) -> TokenPair:
    return await sign_in_user(resources, body, client_address, now)


@router.post("/refresh")
async def refresh_tokens(body: RefreshRequest, resources: ResourcesDep, now: NowDep) -> TokenPair:
    return await rotate_refresh_token(resources, body.refresh_token, now)


@router.post("/logout", status_code=204)
async def sign_out(caller: CurrentUser, session: SessionDep, now: NowDep) -> None:
    await revoke_sessions(session, caller.id, now, AuthSession.id == caller.session_id)


@router.post("/email/confirm", status_code=204)
async def confirm_email(
    body: EmailConfirmationRequest,
    caller: CurrentUser,
    resources: ResourcesDep,
    client_address: ClientAddressDep,
    now: NowDep,
) -> None:
    await confirm_user_email(resources, caller.id, body.code, client_address, now)


@router.post("/email/resend", status_code=204)
async def resend_confirmation_code(
    caller: CurrentUser, resources: ResourcesDep, client_address: ClientAddressDep, now: NowDep
) -> None:
    await resend_confirmation_mail(resources, caller.id, client_address, now)


@router.post("/email/change", status_code=204)
async def change_email(
    body: EmailChangeRequest,
    caller: CurrentUser,
    resources: ResourcesDep,
    client_address: ClientAddressDep,
    now: NowDep,
    background_tasks: BackgroundTasks,
) -> None:
    mail = await change_user_email(resources, caller.id, body, client_address, now)
    background_tasks.add_task(try_send_mail, resources.mailer, mail)


@router.post("/password/forgot", status_code=204)
async def request_password_reset(
    body: PasswordResetCodeRequest,
    resources: ResourcesDep,
    client_address: ClientAddressDep,
    now: NowDep,
    background_tasks: BackgroundTasks,
) -> None:
    await count_reset_request(resources, body.email, client_address, now)
    background_tasks.add_task(send_reset_mail, resources, body.email, now)


@router.post("/password/reset")
async def reset_password(
    body: PasswordResetRequest,
    resources: ResourcesDep,
    client_address: ClientAddressDep,
    now: NowDep,
) -> TokenPair:
    return await reset_user_password(resources, body, client_address, now)


@router.post("/password/change", status_code=204)
async def change_password(
    body: PasswordChangeRequest,
    caller: CurrentUser,
    resources: ResourcesDep,
    client_address: ClientAddressDep,
    now: NowDep,
) -> None:
    await change_user_password(resources, caller, body, client_address, now)
