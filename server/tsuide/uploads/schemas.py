from typing import Annotated, Literal

from pydantic import Field

from tsuide.schemas import RequestModel, ResponseModel
from tsuide.uploads.models import UploadPurpose

MAX_PHOTO_BYTES = 10 * 1024 * 1024


class UploadRequest(RequestModel):
    purpose: UploadPurpose
    content_type: Literal["image/jpeg", "image/png"]
    size_bytes: Annotated[int, Field(ge=1, le=MAX_PHOTO_BYTES)]


class UploadTarget(ResponseModel):
    path: str
    url: str
    headers: dict[str, str]
