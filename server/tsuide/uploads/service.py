"""Signs uploads, and checks the paths that later requests name."""

import asyncio
import io
from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from PIL import Image
from sqlalchemy import Uuid, bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.errors import ErrorCode, UnprocessableError
from tsuide.resources import Resources
from tsuide.statements import NOW, build_in_condition
from tsuide.uploads.models import Upload, UploadPurpose
from tsuide.uploads.schemas import UploadRequest, UploadTarget
from tsuide.uploads.storage import ObjectStorage

UPLOAD_URL_LIFETIME = timedelta(minutes=15)
DOWNLOAD_URL_LIFETIME = timedelta(hours=1)
# Bounds the memory of one request, since a photo has up to 10 MB.
CONCURRENT_READ_COUNT = 5
FILE_EXTENSIONS = {"image/jpeg": "jpg", "image/png": "png"}

USABLE_UPLOADS_QUERY = select(
    Upload.path, Upload.purpose, Upload.owner_id, Upload.attached_at
).where(build_in_condition(Upload.path, "paths"), Upload.discarded_at.is_(None))

# Locking in path order keeps two requests that share manual images from deadlocking.
LOCKED_PATHS_QUERY = (
    USABLE_UPLOADS_QUERY.with_only_columns(Upload.path).order_by(Upload.path).with_for_update()
)
ATTACH_STATEMENT = (
    update(Upload)
    .where(Upload.path.in_(LOCKED_PATHS_QUERY))
    .values(
        attached_at=func.coalesce(Upload.attached_at, NOW),
        attached_to_id=func.coalesce(Upload.attached_to_id, bindparam("target_id", type_=Uuid)),
    )
    .returning(Upload.path, Upload.purpose, Upload.attached_to_id)
    .execution_options(synchronize_session=False)
)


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


def check_images(paths: list[str], contents: list[bytes | None]) -> None:
    for path, content in zip(paths, contents, strict=True):
        if content is None:
            raise build_missing_upload_error(path)
        if not is_valid_image(content):
            message = f"path={path} is not a JPEG or PNG image"
            raise UnprocessableError(ErrorCode.UPLOAD_NOT_AN_IMAGE, message)


async def verify_stored_images(storage: ObjectStorage, paths: list[str]) -> None:
    contents = await asyncio.gather(*map(storage.read_object, paths))
    await asyncio.to_thread(check_images, paths, contents)


async def verify_uploads(
    resources: Resources, paths: Collection[str], owner_id: UUID, purpose: UploadPurpose
) -> None:
    """Check that each path is the owner's stored image, or an attached (shared) manual image.

    It waits on storage, so call it before the request's session runs its first query.
    """
    if not paths:
        return
    async with resources.read_session_factory() as session:
        uploads = await session.execute(USABLE_UPLOADS_QUERY, {"paths": list(paths)})
    uploads_by_path = {upload.path: upload for upload in uploads if upload.purpose == purpose}

    for path in paths:
        upload = uploads_by_path.get(path)
        if upload is None:
            raise build_missing_upload_error(path)
        is_shared = purpose == UploadPurpose.MANUAL_IMAGE and upload.attached_at is not None
        if upload.owner_id != owner_id and not is_shared:
            raise build_missing_upload_error(path)

    # Objects are write-once, so an attached one needs no second check.
    new_paths = [path for path in paths if uploads_by_path[path].attached_at is None]
    for start in range(0, len(new_paths), CONCURRENT_READ_COUNT):
        await verify_stored_images(
            resources.storage, new_paths[start : start + CONCURRENT_READ_COUNT]
        )


async def attach_uploads(
    session: AsyncSession, paths: Collection[str], attached_to_id: UUID, now: datetime
) -> None:
    """Bind verified uploads to an assignment, document or task, exempting them from clean-up."""
    if not paths:
        return
    parameters = {"paths": list(paths), "target_id": attached_to_id, "now": now}
    uploads = await session.execute(ATTACH_STATEMENT, parameters)
    uploads_by_path = {upload.path: upload for upload in uploads}
    for path in paths:
        upload = uploads_by_path.get(path)
        if upload is None:
            raise build_missing_upload_error(path)
        if upload.attached_to_id != attached_to_id and upload.purpose != UploadPurpose.MANUAL_IMAGE:
            message = f"path={path} is attached to another assignment or document"
            raise UnprocessableError(ErrorCode.UPLOAD_ALREADY_ATTACHED, message)
