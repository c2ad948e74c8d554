"""Base classes and field types that request and response schemas share."""

import re
import unicodedata
from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic_core import PydanticCustomError, PydanticKnownError

MAX_COMMENT_LENGTH = 500
# The longest input that is normalized before its own limit applies: an email address.
MAX_NORMALIZED_LENGTH = 254
MIN_INSTANT = datetime(2000, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(2200, 1, 1, tzinfo=UTC)

# PostgreSQL stores neither NUL nor a lone surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")
TYPED_INTEGER_PATTERN = re.compile(r"[¥\\]?\s*(\d{1,3}(?:,\d{3})+|\d+)\s*[円分枚]?", re.ASCII)


class RequestModel(BaseModel):
    model_config = ConfigDict(extra="forbid")


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


def reject_unstorable_characters(value: object) -> object:
    if isinstance(value, str) and UNSTORABLE_CHARACTER_PATTERN.search(value):
        raise PydanticCustomError("invalid_character", "contains NUL or a lone surrogate")
    return value


def clean_text(value: object) -> object:
    """Strip surrounding white space, so that length limits apply to what is stored."""
    reject_unstorable_characters(value)
    return value.strip() if isinstance(value, str) else value


def clean_single_line(value: object) -> object:
    """Like clean_text, and replace each line break or tab with a space."""
    text = clean_text(value)
    if not isinstance(text, str):
        return text
    # Matching whole runs takes linear time. A pattern that starts with `\s*` is quadratic.
    return re.sub(r"\s+", lambda run: " " if run[0].strip(" \u3000") else run[0], text)


def normalize_width(text: str) -> str:
    """Apply NFKC, which turns `５` into `5`. It is quadratic on a run of combining marks."""
    if len(text) > MAX_NORMALIZED_LENGTH:
        raise PydanticKnownError("string_too_long", {"max_length": MAX_NORMALIZED_LENGTH})
    return unicodedata.normalize("NFKC", text)


def parse_typed_integer(value: object) -> object:
    """Accept `５００`, `1,200`, `¥500` and `500円` as integers."""
    if not isinstance(value, str):
        return value
    match = TYPED_INTEGER_PATTERN.fullmatch(normalize_width(value).strip())
    return match[1].replace(",", "") if match else value


def check_instant_range(value: datetime) -> datetime:
    if not MIN_INSTANT <= value < MAX_INSTANT:
        raise PydanticCustomError("instant_out_of_range", "expected a year from 2000 to 2199")
    return value.astimezone(UTC)


def round_coordinate(degrees: float) -> float:
    """Turn a subnormal number into zero: PostgreSQL's radians() raises an underflow on it."""
    return round(degrees, 15)


# Put these after the constraints: Annotated[str, Field(max_length=80), SINGLE_LINE].
MULTILINE = BeforeValidator(clean_text)
SINGLE_LINE = BeforeValidator(clean_single_line)
VERBATIM = BeforeValidator(reject_unstorable_characters)
TYPED_INTEGER = BeforeValidator(parse_typed_integer)

Instant = Annotated[AwareDatetime, AfterValidator(check_instant_range)]
Latitude = Annotated[
    float, Field(ge=-85, le=85, allow_inf_nan=False), AfterValidator(round_coordinate)
]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
Comment = Annotated[str, StringConstraints(max_length=MAX_COMMENT_LENGTH), MULTILINE]
Reason = Annotated[str, StringConstraints(min_length=1, max_length=MAX_COMMENT_LENGTH), MULTILINE]
UploadPath = Annotated[str, StringConstraints(min_length=1, max_length=200), VERBATIM]


class RejectionRequest(RequestModel):
    reason: Reason
