"""Deploys the server as docs/deployment.md describes, without dev/ and the development packages."""

import os
import secrets
import shutil
import subprocess
import sys
import threading
from pathlib import Path
from uuid import uuid4

import boto3
import httpx
import pytest
import uvicorn

from dev.database import (
    create_database_if_missing,
    drop_database,
    get_database_url,
    replace_database_name,
)
from dev.payouts.api import FAKE_API_KEY, create_fake_payout_app
from dev.payouts.state import FakePayoutApi
from tests.factories import PASSWORD
from tests.processes import find_free_port, run_server_process, wait_until
from tsuide.clock import SystemClock

SERVER_DIRECTORY = Path(__file__).parents[2]
SERVICE_VARIABLES = ("TEST_S3_ENDPOINT_URL", "TEST_SMTP_PORT", "TEST_MAILPIT_URL")


@pytest.fixture(scope="session")
def release_directory(tmp_path_factory):
    if missing := [name for name in SERVICE_VARIABLES if name not in os.environ]:
        pytest.skip(f"{', '.join(missing)} unset, expected the addresses of MinIO and Mailpit")
    directory = tmp_path_factory.mktemp("release")
    for name in ("tsuide", "migrations"):
        shutil.copytree(SERVER_DIRECTORY / name, directory / name)
    shutil.copy(SERVER_DIRECTORY / "alembic.ini", directory)
    subprocess.run([sys.executable, "-m", "venv", directory / ".venv"], check=True)
    lock_path = SERVER_DIRECTORY / "requirements.txt"
    subprocess.run(
        [
            directory / ".venv/bin/pip",
            "install",
            "-q",
            "--no-deps",
            "--no-compile",
            "-r",
            lock_path,
        ],
        check=True,
    )
    return directory


@pytest.fixture(scope="session")
def payout_settings(tmp_path_factory):
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    fake = FakePayoutApi(tmp_path_factory.mktemp("provider") / "journal", url, SystemClock())
    server = uvicorn.Server(
        uvicorn.Config(create_fake_payout_app(fake), port=port, log_config=None)
    )
    thread = threading.Thread(target=server.run)
    thread.start()
    wait_until(lambda: server.started)
    yield {"PAYOUT_PROVIDER_URL": url, "PAYOUT_PROVIDER_KEY": FAKE_API_KEY}
    server.should_exit = True
    thread.join()


@pytest.fixture(scope="session")
def storage_settings(release_directory):
    settings = {
        "S3_BUCKET": f"tsuide-test-{uuid4().hex}",
        "S3_REGION": "us-east-1",
        "S3_ENDPOINT_URL": os.environ["TEST_S3_ENDPOINT_URL"],
        "S3_ACCESS_KEY_ID": os.environ["TEST_S3_ACCESS_KEY_ID"],
        "S3_SECRET_ACCESS_KEY": os.environ["TEST_S3_SECRET_ACCESS_KEY"],
    }
    bucket = boto3.resource(
        "s3",
        region_name=settings["S3_REGION"],
        endpoint_url=settings["S3_ENDPOINT_URL"],
        aws_access_key_id=settings["S3_ACCESS_KEY_ID"],
        aws_secret_access_key=settings["S3_SECRET_ACCESS_KEY"],
    ).create_bucket(Bucket=settings["S3_BUCKET"])
    yield settings
    for stored_object in bucket.objects.all():
        stored_object.delete()
    bucket.delete()


@pytest.fixture(scope="session")
def production_client(release_directory, storage_settings, payout_settings):
    port = find_free_port()
    base_url = f"http://127.0.0.1:{port}"
    database_url = replace_database_name(get_database_url(), f"tsuide_test_{uuid4().hex}")
    settings = {
        "DATABASE_URL": database_url,
        "PUBLIC_URL": "https://api.example.com",
        "TASK_PROVIDER_NAME": "Example Co., Ltd.",
        "TOKEN_SECRET": secrets.token_hex(32),
        "MAIL_FROM": "Tsuide <no-reply@example.com>",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": os.environ["TEST_SMTP_PORT"],
        "SMTP_SECURITY": "none",
    }
    options = {
        "cwd": release_directory,
        "env": os.environ | settings | storage_settings | payout_settings,
    }
    run_module = [release_directory / ".venv/bin/python", "-m"]

    create_database_if_missing(database_url)
    for arguments in (
        ["alembic", "upgrade", "head"],
        ["tsuide.cli", "load-gazetteer"],
        ["tsuide.cli", "create-operator", "staff@example.com", "--password", PASSWORD],
    ):
        subprocess.run([*run_module, *arguments], check=True, **options)
    command = [
        *run_module,
        "uvicorn",
        "--factory",
        "tsuide.main:create_production_app",
        "--port",
        str(port),
    ]
    with (
        run_server_process(command, base_url, **options),
        httpx.Client(base_url=base_url, timeout=30) as client,
    ):
        yield client
    drop_database(database_url)
