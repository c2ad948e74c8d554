import unicodedata
from typing import Annotated

from pydantic import BeforeValidator, EmailStr, StringConstraints

from tsuide.schemas import VERBATIM, RequestModel, ResponseModel
from tsuide.users.models import Locale


def normalize_email(value: object) -> object:
    return unicodedata.normalize("NFKC", value).strip().lower() if isinstance(value, str) else value


Email = Annotated[EmailStr, BeforeValidator(normalize_email), VERBATIM]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=128), VERBATIM]
Password = Annotated[str, StringConstraints(min_length=1, max_length=128), VERBATIM]


class SignUpRequest(RequestModel):
    email: Email
    password: NewPassword
    locale: Locale = Locale.JA


class SignInRequest(RequestModel):
    email: Email
    password: Password


class RefreshRequest(RequestModel):
    refresh_token: Annotated[str, StringConstraints(max_length=1000), VERBATIM]


class TokenPair(ResponseModel):
    access_token: str
    refresh_token: str
