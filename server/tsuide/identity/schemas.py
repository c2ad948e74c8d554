from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from tsuide.identity.models import DocumentType, IdentityStatus
from tsuide.schemas import RejectionRequest, RequestModel, ResponseModel, UploadPath

TWO_SIDED_DOCUMENT_TYPES = (DocumentType.DRIVER_LICENSE, DocumentType.RESIDENCE_CARD)


class IdentitySubmissionRequest(RequestModel):
    doc_type: DocumentType
    front_path: UploadPath
    back_path: Annotated[UploadPath | None, Field(validate_default=True)] = None

    @field_validator("back_path")
    @classmethod
    def check_back_path(cls, back_path: str | None, info: ValidationInfo) -> str | None:
        doc_type = info.data.get("doc_type")
        if back_path is None:
            if doc_type in TWO_SIDED_DOCUMENT_TYPES:
                raise PydanticCustomError("back_required", f"is required for doc_type={doc_type}")
        # The back shows the individual number, which the law forbids collecting for an ID check.
        elif doc_type == DocumentType.MY_NUMBER_CARD:
            raise PydanticCustomError("back_refused", f"is not allowed for doc_type={doc_type}")
        elif back_path == info.data.get("front_path"):
            raise PydanticCustomError("duplicate_path", "equals front_path")
        return back_path

    @property
    def photo_paths(self) -> list[str]:
        return [path for path in (self.front_path, self.back_path) if path]


class IdentityRejectionRequest(RejectionRequest):
    """`shows_individual_number` deletes the photos at once."""

    shows_individual_number: bool = False


class IdentityDocumentSummary(ResponseModel):
    id: UUID
    doc_type: DocumentType
    status: IdentityStatus
    reason: str | None
    submitted_at: datetime
    reviewed_at: datetime | None


class IdentityQueueItem(ResponseModel):
    id: UUID
    doc_type: DocumentType
    submitted_at: datetime
    full_name: str
    kana_name: str


class IdentityApplicant(ResponseModel):
    full_name: str
    kana_name: str
    birth_date: date


class IdentityDocumentDetail(IdentityDocumentSummary):
    """A URL is null if that side was not submitted or the photos are deleted."""

    worker: IdentityApplicant
    front_url: str | None
    back_url: str | None
    previous_rejection_reason: str | None
