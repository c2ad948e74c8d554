"""Signs uploads, and checks the paths that later requests name."""

import asyncio
import io
from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from PIL import Image
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.errors import ErrorCode, UnprocessableError
from tsuide.resources import Resources
from tsuide.uploads.models import Upload, UploadPurpose
from tsuide.uploads.schemas import UploadRequest, UploadTarget
from tsuide.uploads.storage import ObjectStorage

UPLOAD_URL_LIFETIME = timedelta(minutes=15)
DOWNLOAD_URL_LIFETIME = timedelta(hours=1)
FILE_EXTENSIONS = {"image/jpeg": "jpg", "image/png": "png"}


def create_upload_target(
    session: AsyncSession,
    storage: ObjectStorage,
    owner_id: UUID,
    request: UploadRequest,
    now: datetime,
) -> UploadTarget:
    path = f"{request.purpose}/{uuid4()}.{FILE_EXTENSIONS[request.content_type]}"
    session.add(Upload(path=path, owner_id=owner_id, created_at=now, **request.model_dump()))
    signed = storage.sign_upload(
        path, request.content_type, request.size_bytes, UPLOAD_URL_LIFETIME
    )
    return UploadTarget(path=path, url=signed.url, headers=signed.headers)


def build_missing_upload_error(path: str) -> UnprocessableError:
    return UnprocessableError(ErrorCode.UPLOAD_NOT_FOUND, f"path={path} is not an uploaded file")


def is_valid_image(content: bytes) -> bool:
    try:
        with Image.open(io.BytesIO(content), formats=["JPEG", "PNG"]) as image:
            # Decoding finds truncated data; draft() makes a JPEG decode at an eighth of its size.
            image.draft("L", (1, 1))
            image.load()
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError):
        return False
    return True


async def verify_stored_image(storage: ObjectStorage, path: str) -> None:
    content = await storage.read_object(path)
    if content is None:
        raise build_missing_upload_error(path)
    if not await asyncio.to_thread(is_valid_image, content):
        message = f"path={path} is not a JPEG or PNG image"
        raise UnprocessableError(ErrorCode.UPLOAD_NOT_AN_IMAGE, message)


def select_usable_uploads(paths: Collection[str]) -> Select[Upload]:
    return select(Upload).where(Upload.path.in_(paths), Upload.discarded_at.is_(None))


async def verify_uploads(
    resources: Resources, paths: Collection[str], owner_id: UUID, purpose: UploadPurpose
) -> None:
    """Check that each path is the owner's stored image, or an attached (shared) manual image.

    It waits on storage, so call it before the request's session runs its first query.
    """
    if not paths:
        return
    async with resources.session_factory.begin() as session:
        uploads = await session.scalars(
            select_usable_uploads(paths).where(Upload.purpose == purpose)
        )
        uploads_by_path = {upload.path: upload for upload in uploads}

    for path in paths:
        upload = uploads_by_path.get(path)
        if upload is None:
            raise build_missing_upload_error(path)
        is_shared = purpose == UploadPurpose.MANUAL_IMAGE and upload.attached_at is not None
        if upload.owner_id != owner_id and not is_shared:
            raise build_missing_upload_error(path)

    for upload in uploads_by_path.values():
        # Objects are write-once, so an attached one needs no second check.
        if upload.attached_at is None:
            await verify_stored_image(resources.storage, upload.path)


async def attach_uploads(
    session: AsyncSession, paths: Collection[str], attached_to_id: UUID, now: datetime
) -> None:
    """Bind verified uploads to an assignment, document or task, exempting them from clean-up."""
    if not paths:
        return
    uploads = await session.scalars(
        select_usable_uploads(paths).order_by(Upload.path).with_for_update()
    )
    uploads_by_path = {upload.path: upload for upload in uploads}
    for path in paths:
        upload = uploads_by_path.get(path)
        if upload is None:
            raise build_missing_upload_error(path)
        if upload.attached_at is None:
            upload.attached_at = now
            upload.attached_to_id = attached_to_id
        elif (
            upload.attached_to_id != attached_to_id and upload.purpose != UploadPurpose.MANUAL_IMAGE
        ):
            message = f"path={path} is attached to another assignment or document"
            raise UnprocessableError(ErrorCode.UPLOAD_ALREADY_ATTACHED, message)
