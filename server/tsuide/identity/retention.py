"""Decides when ID photos are deleted, and runs the daily clean-up of stored files."""

from collections.abc import Awaitable, Callable, Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.events.schemas import ReviewQueueChangedEvent
from tsuide.events.service import publish_event
from tsuide.identity.models import IdentityDocument
from tsuide.resources import Resources
from tsuide.statements import NOW
from tsuide.uploads.deletion import (
    delete_discarded_uploads,
    discard_unattached_uploads,
    discard_uploads,
    list_discarded_paths,
)
from tsuide.uploads.models import Upload, UploadPurpose

IDENTITY_PHOTO_RETENTION = timedelta(days=30)
BATCH_SIZE = 200

DiscardBatch = Callable[[AsyncSession, datetime, int], Awaitable[int]]

DISCARD_USER_PHOTOS_STATEMENT = (
    update(Upload)
    .where(
        Upload.owner_id == bindparam("user_id"), Upload.purpose == UploadPurpose.IDENTITY_DOCUMENT
    )
    .values(discarded_at=NOW)
    .returning(Upload.path)
    .execution_options(synchronize_session=False)
)


async def discard_identity_photos(
    session: AsyncSession, documents: Collection[IdentityDocument], now: datetime
) -> list[str]:
    """Keep the documents without their photos, and return the discarded paths."""
    paths = [path for document in documents for path in document.photo_paths]
    for document in documents:
        document.front_path = document.back_path = None
    await discard_uploads(session, paths, now)
    return paths


async def erase_identity_documents(
    session: AsyncSession, user_id: UUID, now: datetime
) -> list[str]:
    """Delete the locked user's documents and discard every ID photo, submitted or not.

    Pass the returned paths to `delete_discarded_uploads` after the commit.
    """
    await session.execute(delete(IdentityDocument).where(IdentityDocument.user_id == user_id))
    parameters = {"user_id": user_id, "now": now}
    photo_paths = list(await session.scalars(DISCARD_USER_PHOTOS_STATEMENT, parameters))
    await publish_event(session, ReviewQueueChangedEvent())
    return photo_paths


async def discard_expired_identity_photos(session: AsyncSession, now: datetime, limit: int) -> int:
    """Discard the photos of at most `limit` documents, and return the document count."""
    documents = await session.scalars(
        select(IdentityDocument)
        .where(
            IdentityDocument.front_path.is_not(None),
            IdentityDocument.reviewed_at <= now - IDENTITY_PHOTO_RETENTION,
        )
        .limit(limit)
        .with_for_update(skip_locked=True)
    )
    expired_documents = documents.all()
    await discard_identity_photos(session, expired_documents, now)
    return len(expired_documents)


async def discard_in_batches(resources: Resources, discard_batch: DiscardBatch) -> None:
    now = resources.clock.get_current_time()
    row_count = BATCH_SIZE
    while row_count == BATCH_SIZE:
        async with resources.session_factory.begin() as session:
            row_count = await discard_batch(session, now, BATCH_SIZE)


async def delete_expired_files(resources: Resources) -> int:
    """Return the number of objects deleted, including those that an earlier run failed on."""
    await discard_in_batches(resources, discard_expired_identity_photos)
    await discard_in_batches(resources, discard_unattached_uploads)

    deleted_count = 0
    last_path = ""
    while True:
        async with resources.session_factory.begin() as session:
            paths = await list_discarded_paths(session, last_path, BATCH_SIZE)
        if not paths:
            return deleted_count
        deleted_count += await delete_discarded_uploads(resources, paths)
        last_path = paths[-1]
