from datetime import date, datetime
from uuid import UUID

from tsuide.identity.models import IdentityStatus
from tsuide.schemas import ResponseModel
from tsuide.users.models import Locale, Role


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
