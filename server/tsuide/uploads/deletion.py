"""Deletes uploads in two steps, because storage cannot join a database transaction.

`discard_uploads` marks rows inside the caller's transaction. After the commit,
`delete_discarded_uploads` deletes the objects; the daily job retries those that fail.
"""

from collections.abc import Collection
from datetime import datetime, timedelta

import structlog
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.resources import Resources
from tsuide.uploads.models import Upload
from tsuide.uploads.service import UPLOAD_URL_LIFETIME
from tsuide.uploads.storage import StorageUnavailableError

UNATTACHED_UPLOAD_RETENTION = timedelta(days=7)

logger = structlog.get_logger()


async def discard_uploads(session: AsyncSession, paths: Collection[str], now: datetime) -> None:
    await session.execute(update(Upload).where(Upload.path.in_(paths)).values(discarded_at=now))


async def discard_unattached_uploads(session: AsyncSession, now: datetime, limit: int) -> int:
    """Discard at most `limit` uploads that are past their retention, and return their count."""
    paths = await session.scalars(
        select(Upload.path)
        .where(
            Upload.attached_at.is_(None),
            Upload.discarded_at.is_(None),
            Upload.created_at <= now - UNATTACHED_UPLOAD_RETENTION,
        )
        .limit(limit)
        .with_for_update(skip_locked=True)
    )
    expired_paths = paths.all()
    await discard_uploads(session, expired_paths, now)
    return len(expired_paths)


async def list_discarded_paths(session: AsyncSession, after_path: str, limit: int) -> list[str]:
    paths = await session.scalars(
        select(Upload.path)
        .where(Upload.discarded_at.is_not(None), Upload.path > after_path)
        .order_by(Upload.path)
        .limit(limit)
    )
    return list(paths)


async def delete_discarded_uploads(resources: Resources, paths: Collection[str]) -> int:
    """Return the number of objects deleted. A storage failure is logged, not raised."""
    now = resources.clock.get_current_time()
    deleted_paths = []
    for path in paths:
        try:
            await resources.storage.delete_object(path)
        except StorageUnavailableError:
            logger.warning("object_deletion_failed", path=path)
        else:
            deleted_paths.append(path)

    async with resources.session_factory.begin() as session:
        # While its upload URL is valid, a late PUT can store the object again. The row then
        # remains, so that the daily job deletes the object once more.
        await session.execute(
            delete(Upload).where(
                Upload.path.in_(deleted_paths), Upload.created_at < now - UPLOAD_URL_LIFETIME
            )
        )
    return len(deleted_paths)
