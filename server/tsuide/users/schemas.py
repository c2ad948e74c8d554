from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from tsuide.identity.models import IdentityStatus
from tsuide.schemas import SINGLE_LINE, RequestModel, ResponseModel
from tsuide.users.models import Locale, Role
from tsuide.users.profile import normalize_kana_name, normalize_phone_number

MIN_BIRTH_DATE = date(1900, 1, 1)

# Unicode normalization would replace characters of legal names, such as 神 (U+FA19).
ProfileText = Annotated[str, StringConstraints(min_length=1, max_length=100), SINGLE_LINE]


class ProfileRequest(RequestModel):
    full_name: ProfileText
    kana_name: Annotated[ProfileText, AfterValidator(normalize_kana_name)]
    birth_date: Annotated[date, Field(ge=MIN_BIRTH_DATE)]
    phone: Annotated[ProfileText, AfterValidator(normalize_phone_number)]


class PreferencesRequest(RequestModel):
    """An omitted field keeps its value."""

    locale: Locale | None = None
    notifications_enabled: bool | None = None


class UserFields(ResponseModel):
    id: UUID
    role: Role
    email: str
    full_name: str | None
    kana_name: str | None
    birth_date: date | None
    phone: str | None
    locale: Locale
    notifications_enabled: bool
    email_confirmed_at: datetime | None
    created_at: datetime


class Me(UserFields):
    """`identity_status` is that of the latest document, and null before the first."""

    identity_status: IdentityStatus | None
    identity_rejection_reason: str | None
