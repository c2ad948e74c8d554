import pytest

from tsuide.main import create_production_app
from tsuide.settings import ProductionSettings

REQUIRED_NAMES = [
    name.upper() for name, field in ProductionSettings.model_fields.items() if field.is_required()
]


@pytest.fixture(autouse=True)
def clear_environment(monkeypatch):
    for name in ProductionSettings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


def get_startup_error():
    with pytest.raises(SystemExit) as exit_info:
        create_production_app()
    return str(exit_info.value)


def test_production_entry_names_every_missing_setting():
    message = get_startup_error()

    assert {"DATABASE_URL", "TOKEN_SECRET", "S3_BUCKET", "SMTP_HOST"} <= set(REQUIRED_NAMES)
    assert [name for name in REQUIRED_NAMES if f"{name}: Field required" not in message] == []


def test_task_provider_name_is_required():
    assert "TASK_PROVIDER_NAME: Field required" in get_startup_error()


def test_empty_setting_counts_as_missing(monkeypatch):
    monkeypatch.setenv("SMTP_HOST", "")

    assert "SMTP_HOST: Field required" in get_startup_error()


@pytest.mark.parametrize("name", ["TOKEN_SECRET", "S3_SECRET_ACCESS_KEY", "SMTP_PASSWORD"])
def test_production_entry_names_placeholder_secret(monkeypatch, name):
    monkeypatch.setenv(name, "changeme" * 5)

    assert f"{name}: Value error, is empty or a placeholder" in get_startup_error()


def test_short_token_secret_is_named_without_its_value(monkeypatch):
    monkeypatch.setenv("TOKEN_SECRET", "s3cr3t")

    message = get_startup_error()

    assert "TOKEN_SECRET: Value should have at least 32" in message
    assert "s3cr3t" not in message
