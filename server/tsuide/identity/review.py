"""An operator's review of identity documents."""

from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.audit.service import record_audit_event
from tsuide.errors import ConflictError, ErrorCode, NotFoundError
from tsuide.events.schemas import AccountChangedEvent, ReviewQueueChangedEvent
from tsuide.events.service import publish_events
from tsuide.identity.models import IdentityDocument, IdentityStatus
from tsuide.identity.retention import discard_identity_photos
from tsuide.identity.schemas import (
    IdentityApplicant,
    IdentityDocumentDetail,
    IdentityDocumentSummary,
    IdentityQueueItem,
    IdentityRejectionRequest,
)
from tsuide.pagination import Page, PageRequest, fetch_page
from tsuide.resources import Resources
from tsuide.statements import inline_value
from tsuide.uploads.deletion import delete_discarded_uploads
from tsuide.uploads.storage import ObjectStorage
from tsuide.users.models import User
from tsuide.users.service import get_user, lock_user

IDENTITY_PHOTO_URL_LIFETIME = timedelta(minutes=5)


async def list_pending_documents(
    session: AsyncSession, page_request: PageRequest
) -> Page[IdentityQueueItem]:
    query = (
        select(
            IdentityDocument.id,
            IdentityDocument.doc_type,
            IdentityDocument.submitted_at,
            User.full_name,
            User.kana_name,
        )
        .join(User, User.id == IdentityDocument.user_id)
        .where(IdentityDocument.status == inline_value(IdentityStatus.PENDING))
    )
    rows, next_cursor = await fetch_page(
        session,
        query,
        page_request,
        sort_time=IdentityDocument.submitted_at,
        sort_id=IdentityDocument.id,
        newest_first=False,
        has_opaque_limit=True,
    )
    items = [IdentityQueueItem.model_validate(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_document(session: AsyncSession, document_id: UUID) -> IdentityDocument:
    document = await session.get(IdentityDocument, document_id, populate_existing=True)
    if document is None:
        raise NotFoundError("identity document", document_id)
    return document


async def find_previous_rejection_reason(
    session: AsyncSession, document: IdentityDocument
) -> str | None:
    """Only a rejected document has a reason, so any other predecessor gives None."""
    return await session.scalar(
        select(IdentityDocument.reason)
        .where(
            IdentityDocument.user_id == document.user_id,
            IdentityDocument.submitted_at < document.submitted_at,
        )
        .order_by(IdentityDocument.submitted_at.desc())
        .limit(1)
    )


def sign_photo_url(storage: ObjectStorage, path: str | None) -> str | None:
    return storage.sign_download(path, IDENTITY_PHOTO_URL_LIFETIME, no_store=True) if path else None


async def read_document_detail(
    session: AsyncSession,
    storage: ObjectStorage,
    operator_id: UUID,
    document_id: UUID,
    now: datetime,
) -> IdentityDocumentDetail:
    document = await get_document(session, document_id)
    if document.photo_paths:
        record_audit_event(session, operator_id, "identity_photos_read", document.id, now)
    return IdentityDocumentDetail(
        **vars(IdentityDocumentSummary.model_validate(document)),
        worker=IdentityApplicant.model_validate(await get_user(session, document.user_id)),
        front_url=sign_photo_url(storage, document.front_path),
        back_url=sign_photo_url(storage, document.back_path),
        previous_rejection_reason=await find_previous_rejection_reason(session, document),
    )


async def lock_pending_document(session: AsyncSession, document_id: UUID) -> IdentityDocument:
    worker_id = (await get_document(session, document_id)).user_id
    await lock_user(session, worker_id)
    # Another decision or a profile change may have committed while this waited for the lock.
    document = await get_document(session, document_id)
    if document.status != IdentityStatus.PENDING:
        message = f"identity document id={document_id} is {document.status}, expected pending"
        raise ConflictError(ErrorCode.ALREADY_DECIDED, message)
    return document


async def record_decision(
    session: AsyncSession,
    operator_id: UUID,
    document: IdentityDocument,
    change: Literal["identity_approved", "identity_rejected"],
    now: datetime,
) -> None:
    document.reviewed_at = now
    record_audit_event(session, operator_id, change, document.id, now)
    worker_event = AccountChangedEvent(
        user_id=document.user_id, change=change, subject_id=document.id
    )
    await publish_events(session, [worker_event, ReviewQueueChangedEvent()])


async def approve_document(
    session: AsyncSession, operator_id: UUID, document_id: UUID, now: datetime
) -> IdentityDocument:
    document = await lock_pending_document(session, document_id)
    document.status = IdentityStatus.APPROVED
    await record_decision(session, operator_id, document, "identity_approved", now)
    return document


async def reject_document(
    resources: Resources,
    operator_id: UUID,
    document_id: UUID,
    request: IdentityRejectionRequest,
    now: datetime,
) -> IdentityDocument:
    """Use a transaction of its own, because photos may be deleted only after the commit."""
    discarded_paths = []
    async with resources.session_factory.begin() as session:
        document = await lock_pending_document(session, document_id)
        document.status = IdentityStatus.REJECTED
        document.reason = request.reason
        await record_decision(session, operator_id, document, "identity_rejected", now)
        if request.shows_individual_number:
            discarded_paths = await discard_identity_photos(session, [document], now)
    if discarded_paths:
        await delete_discarded_uploads(resources, discarded_paths)
    return document
