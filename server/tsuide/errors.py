"""The API's error format. The app translates `code`; `message` is for developers."""

from collections.abc import Mapping, Sequence
from enum import StrEnum, auto

from pydantic import BaseModel


class ErrorCode(StrEnum):
    # General
    VALIDATION_FAILED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    BODY_TOO_LARGE = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()

    # Accounts
    UNAUTHENTICATED = auto()
    FORBIDDEN = auto()
    INVALID_CREDENTIALS = auto()
    EMAIL_ALREADY_REGISTERED = auto()
    RATE_LIMITED = auto()
    INCORRECT_PASSWORD = auto()
    INVALID_CODE = auto()
    DELETION_BLOCKED = auto()

    # Uploads and identity
    UPLOAD_NOT_FOUND = auto()
    UPLOAD_NOT_AN_IMAGE = auto()
    UPLOAD_ALREADY_ATTACHED = auto()
    IDENTITY_NOT_APPROVED = auto()
    IDENTITY_ALREADY_SUBMITTED = auto()
    PROFILE_INCOMPLETE = auto()
    ALREADY_DECIDED = auto()

    # Tasks
    TASK_ALREADY_TAKEN = auto()
    TASK_NOT_AVAILABLE = auto()
    TASK_VERSION_CONFLICT = auto()
    TASK_TERMS_LOCKED = auto()
    TASK_NOT_DELETABLE = auto()
    TASK_STATUS_CONFLICT = auto()
    TASK_SERIES_ALREADY_PUBLISHED = auto()

    # Assignments
    ACTIVE_ASSIGNMENT_LIMIT_REACHED = auto()
    ASSIGNMENT_NOT_ACTIVE = auto()
    ASSIGNMENT_EXPIRED = auto()
    REPORT_INCOMPLETE = auto()
    CORRECTION_LIMIT_REACHED = auto()

    # Payouts
    PAYOUT_PROVIDER_UNAVAILABLE = auto()
    PAYOUT_BATCH_RUNNING = auto()


class FieldError(BaseModel):
    field: str
    code: str
    message: str


class ErrorResponse(BaseModel):
    code: ErrorCode
    message: str
    field_errors: list[FieldError] | None = None


class ApiError(Exception):
    status_code: int

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        field_errors: Sequence[FieldError] = (),
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors = list(field_errors)
        self.headers = headers


class UnauthenticatedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource_name} id={resource_id} does not exist")


class ConflictError(ApiError):
    status_code = 409


class UnprocessableError(ApiError):
    status_code = 422


class InvalidFieldError(UnprocessableError):
    def __init__(self, field: str, field_code: str, message: str) -> None:
        super().__init__(
            ErrorCode.VALIDATION_FAILED,
            f"{field}: {message}",
            field_errors=[FieldError(field=field, code=field_code, message=message)],
        )


class ServiceUnavailableError(ApiError):
    status_code = 503
