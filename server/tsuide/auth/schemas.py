import re
from typing import Annotated

from pydantic import BeforeValidator, EmailStr, StringConstraints

from tsuide.schemas import VERBATIM, RequestModel, ResponseModel, normalize_width
from tsuide.users.models import Locale


def normalize_email(value: object) -> object:
    return normalize_width(value).strip().lower() if isinstance(value, str) else value


def normalize_code(value: object) -> object:
    if not isinstance(value, str):
        return value
    return re.sub(r"[\s,\-ー]", "", normalize_width(value))


Code = Annotated[
    str, StringConstraints(pattern="^[0-9]{6}$"), BeforeValidator(normalize_code), VERBATIM
]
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


class EmailConfirmationRequest(RequestModel):
    code: Code


class EmailChangeRequest(RequestModel):
    email: Email
    password: Password


class PasswordResetCodeRequest(RequestModel):
    email: Email


class PasswordResetRequest(RequestModel):
    email: Email
    code: Code
    new_password: NewPassword


class PasswordChangeRequest(RequestModel):
    current_password: Password
    new_password: NewPassword


class TokenPair(ResponseModel):
    access_token: str
    refresh_token: str
