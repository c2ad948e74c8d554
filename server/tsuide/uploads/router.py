from fastapi import APIRouter

from tsuide.auth.dependencies import CurrentUser, require_role
from tsuide.dependencies import NowDep, ResourcesDep, SessionDep
from tsuide.uploads.models import UploadPurpose
from tsuide.uploads.schemas import UploadRequest, UploadTarget
from tsuide.uploads.service import create_upload_target
from tsuide.users.models import Role

router = APIRouter(tags=["uploads"])

ROLES_BY_PURPOSE = {
    UploadPurpose.IDENTITY_DOCUMENT: Role.WORKER,
    UploadPurpose.REPORT_PHOTO: Role.WORKER,
    UploadPurpose.MANUAL_IMAGE: Role.OPERATOR,
}


@router.post("/uploads", status_code=201)
async def create_upload(
    body: UploadRequest,
    caller: CurrentUser,
    session: SessionDep,
    resources: ResourcesDep,
    now: NowDep,
) -> UploadTarget:
    require_role(caller, ROLES_BY_PURPOSE[body.purpose])
    return create_upload_target(session, resources.storage, caller.id, body, now)
