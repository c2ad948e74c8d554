from fastapi import APIRouter, BackgroundTasks

from tsuide.account_deletion.schemas import AccountDeletionRequest, DeletionPreconditions
from tsuide.account_deletion.service import delete_worker_account, fetch_deletion_preconditions
from tsuide.auth.client_address import ClientAddressDep
from tsuide.auth.dependencies import CurrentWorker
from tsuide.auth.service import require_current_password
from tsuide.dependencies import NowDep, ReadSessionDep, ResourcesDep
from tsuide.uploads.deletion import delete_discarded_uploads

router = APIRouter(tags=["account_deletion"])


@router.get("/me/deletion-preconditions")
async def get_deletion_preconditions(
    caller: CurrentWorker, session: ReadSessionDep, now: NowDep
) -> DeletionPreconditions:
    return await fetch_deletion_preconditions(session, caller.id, now)


@router.delete("/me", status_code=204)
async def delete_account(
    body: AccountDeletionRequest,
    caller: CurrentWorker,
    resources: ResourcesDep,
    client_address: ClientAddressDep,
    now: NowDep,
    background_tasks: BackgroundTasks,
) -> None:
    await require_current_password(resources, caller.id, body.password, client_address, now)
    photo_paths = await delete_worker_account(resources, caller.id, now)
    # The deletion has committed, so unresponsive storage must not delay its response.
    background_tasks.add_task(delete_discarded_uploads, resources, photo_paths)
