"""Configuration, read from environment variables of the same name in upper case."""

from typing import Annotated, Literal, TypeVar

from pydantic import AfterValidator, Field, HttpUrl, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

PLACEHOLDER_MARKERS = ("changeme", "change-me", "change_me", "placeholder", "example", "your-")
DEFAULT_BCRYPT_ROUNDS = 12


def reject_placeholder(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value().lower()
    if not value or any(marker in value for marker in PLACEHOLDER_MARKERS):
        raise ValueError("is empty or a placeholder, expected a real secret")
    return secret


Secret = Annotated[SecretStr, AfterValidator(reject_placeholder)]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str
    database_pool_size: int = Field(default=20, ge=1)


class Settings(DatabaseSettings):
    public_url: str
    task_provider_name: str
    token_secret: Annotated[Secret, Field(min_length=32)]
    bcrypt_rounds: int = Field(default=DEFAULT_BCRYPT_ROUNDS, ge=4, le=31)
    metrics_port: int | None = Field(default=None, ge=1, le=65535)
    metrics_host: str = "127.0.0.1"


class StorageSettings(BaseSettings):
    s3_bucket: str
    s3_region: str
    s3_endpoint_url: str | None = None
    s3_access_key_id: str
    s3_secret_access_key: Secret


class MailSettings(BaseSettings):
    mail_from: str
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: Secret | None = None


class PayoutSettings(BaseSettings):
    payout_provider_url: HttpUrl
    payout_provider_key: Secret
    # The provider's limit is 100 live and 25 in test mode; the rest is left for other processes.
    payout_requests_per_second: float = Field(default=80, gt=0, le=80)
    payout_retry_delay_seconds: float = Field(default=0.5, ge=0)


class ProductionSettings(Settings, StorageSettings, MailSettings, PayoutSettings):
    """Every group at once, so that one failed start names all the invalid settings."""

    model_config = SettingsConfigDict(env_ignore_empty=True)


SettingsGroup = TypeVar("SettingsGroup", bound=BaseSettings)


def load_settings(settings_class: type[SettingsGroup]) -> SettingsGroup:
    """Read the environment, or exit with the names (never the values) of the invalid settings."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None
