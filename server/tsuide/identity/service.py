"""A worker's identity documents. Every change holds the lock on the worker's row."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.errors import ConflictError, ErrorCode
from tsuide.events.schemas import ReviewQueueChangedEvent
from tsuide.events.service import publish_event
from tsuide.identity.models import IdentityDocument, IdentityStatus
from tsuide.identity.schemas import IdentitySubmissionRequest
from tsuide.uploads.service import attach_uploads
from tsuide.users.service import lock_user

CURRENT_STATUSES = (IdentityStatus.PENDING, IdentityStatus.APPROVED)

LATEST_DOCUMENT_QUERY = (
    select(IdentityDocument)
    .where(IdentityDocument.user_id == bindparam("user_id"))
    .order_by(
        IdentityDocument.status.in_(CURRENT_STATUSES).desc(), IdentityDocument.submitted_at.desc()
    )
    .limit(1)
)


async def find_latest_identity_document(
    session: AsyncSession, user_id: UUID
) -> IdentityDocument | None:
    return await session.scalar(LATEST_DOCUMENT_QUERY, {"user_id": user_id})


async def create_identity_document(
    session: AsyncSession, user_id: UUID, request: IdentitySubmissionRequest, now: datetime
) -> IdentityDocument:
    """A repeated request returns the document that the first one created."""
    user = await lock_user(session, user_id)
    if not (user.full_name and user.kana_name and user.birth_date):
        message = "full_name, kana_name and birth_date must be set before an ID is submitted"
        raise ConflictError(ErrorCode.PROFILE_INCOMPLETE, message)

    latest = await find_latest_identity_document(session, user_id)
    if latest and latest.status in CURRENT_STATUSES:
        if (latest.doc_type, latest.photo_paths) == (request.doc_type, request.photo_paths):
            return latest
        message = f"identity document id={latest.id} is {latest.status}"
        raise ConflictError(ErrorCode.IDENTITY_ALREADY_SUBMITTED, message)

    document = IdentityDocument(
        id=uuid4(),
        user_id=user_id,
        status=IdentityStatus.PENDING,
        submitted_at=now,
        **request.model_dump(),
    )
    await attach_uploads(session, document.photo_paths, document.id, now)
    session.add(document)
    await publish_event(session, ReviewQueueChangedEvent())
    return document


async def supersede_identity_documents(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """Void the locked user's pending or approved document, after a name or birth date change."""
    superseded_id = await session.scalar(
        update(IdentityDocument)
        .where(IdentityDocument.user_id == user_id, IdentityDocument.status.in_(CURRENT_STATUSES))
        .values(
            status=IdentityStatus.SUPERSEDED,
            # An approved document keeps its date, so its photos are not retained for longer.
            reviewed_at=func.coalesce(IdentityDocument.reviewed_at, now),
        )
        .returning(IdentityDocument.id)
    )
    if superseded_id:
        await publish_event(session, ReviewQueueChangedEvent())
