from uuid import UUID

from fastapi import APIRouter, Response

from tsuide.auth.dependencies import CurrentOperator, CurrentWorker
from tsuide.dependencies import NowDep, ReadSessionDep, ResourcesDep, SessionDep
from tsuide.identity.review import (
    approve_document,
    list_pending_documents,
    read_document_detail,
    reject_document,
)
from tsuide.identity.schemas import (
    IdentityDocumentDetail,
    IdentityDocumentSummary,
    IdentityQueueItem,
    IdentityRejectionRequest,
    IdentitySubmissionRequest,
)
from tsuide.identity.service import create_identity_document
from tsuide.pagination import Page, PageRequestDep
from tsuide.uploads.models import UploadPurpose
from tsuide.uploads.service import verify_uploads

router = APIRouter(tags=["identity"])


@router.post("/me/identity-documents", status_code=201)
async def submit_identity_document(
    body: IdentitySubmissionRequest,
    worker: CurrentWorker,
    session: SessionDep,
    resources: ResourcesDep,
    now: NowDep,
) -> IdentityDocumentSummary:
    await verify_uploads(resources, body.photo_paths, worker.id, UploadPurpose.IDENTITY_DOCUMENT)
    document = await create_identity_document(session, worker.id, body, now)
    return IdentityDocumentSummary.model_validate(document)


@router.get("/operator/identity-documents")
async def list_identity_queue(
    _: CurrentOperator, session: ReadSessionDep, page_request: PageRequestDep
) -> Page[IdentityQueueItem]:
    return await list_pending_documents(session, page_request)


@router.get("/operator/identity-documents/{document_id}")
async def get_identity_document(
    document_id: UUID,
    operator: CurrentOperator,
    session: SessionDep,
    resources: ResourcesDep,
    now: NowDep,
    response: Response,
) -> IdentityDocumentDetail:
    response.headers["Cache-Control"] = "no-store"
    return await read_document_detail(session, resources.storage, operator.id, document_id, now)


@router.post("/operator/identity-documents/{document_id}/approve")
async def approve_identity_document(
    document_id: UUID, operator: CurrentOperator, session: SessionDep, now: NowDep
) -> IdentityDocumentSummary:
    document = await approve_document(session, operator.id, document_id, now)
    return IdentityDocumentSummary.model_validate(document)


@router.post("/operator/identity-documents/{document_id}/reject")
async def reject_identity_document(
    document_id: UUID,
    body: IdentityRejectionRequest,
    operator: CurrentOperator,
    resources: ResourcesDep,
    now: NowDep,
) -> IdentityDocumentSummary:
    document = await reject_document(resources, operator.id, document_id, body, now)
    return IdentityDocumentSummary.model_validate(document)
