"""The database, storage and mail clients, on a loopback port that refuses or never answers."""

import asyncio
import dataclasses
import socket
from contextlib import asynccontextmanager

import pytest

from tests.auth.requests import sign_in, sign_up
from tests.factories import PASSWORD
from tests.faults.openapi_inputs import OPERATIONS
from tests.faults.route_requests import arrange_request
from tsuide.auth import email_confirmation
from tsuide.database import create_database_engine
from tsuide.mail import smtp
from tsuide.mail.mailer import Mail
from tsuide.settings import DatabaseSettings, MailSettings, StorageSettings
from tsuide.uploads import s3

REPORT = "POST /assignments/{assignment_id}/report"
# More than the threads of asyncio's default executor on any machine.
BLOCKED_CALL_COUNT = 33
SHORT_TIMEOUT_SECONDS = 0.05


@pytest.fixture
def service_socket():
    """It refuses connections. After `listen()` it accepts them and never answers."""
    with socket.socket() as service_socket:
        service_socket.bind(("127.0.0.1", 0))
        yield service_socket


@pytest.fixture
def port(service_socket):
    return service_socket.getsockname()[1]


@pytest.fixture
def replace_resources(app, client, resources):
    """The factory keeps the working `resources`. It depends on `client`, which also sets them."""

    def replace_dependencies(**dependencies):
        app.state.resources = dataclasses.replace(resources, **dependencies)

    return replace_dependencies


@pytest.fixture
def failing_engine(port):
    database_url = f"postgresql://postgres@127.0.0.1:{port}/tsuide"
    return create_database_engine(DatabaseSettings(database_url=database_url))


@pytest.fixture
def failing_storage(port):
    settings = StorageSettings(
        s3_bucket="tsuide",
        s3_region="us-east-1",
        s3_endpoint_url=f"http://127.0.0.1:{port}",
        s3_access_key_id="test",
        s3_secret_access_key="test",
    )
    return s3.S3ObjectStorage(settings)


@pytest.fixture
def failing_mailer(port):
    settings = MailSettings(
        mail_from="no-reply@example.com",
        smtp_host="127.0.0.1",
        smtp_port=port,
        smtp_security="none",
    )
    return smtp.SmtpMailer(settings)


@asynccontextmanager
async def run_blocked_calls(start_call):
    calls = [asyncio.create_task(start_call()) for _ in range(BLOCKED_CALL_COUNT)]
    try:
        yield calls
    finally:
        for call in calls:
            call.cancel()
        await asyncio.gather(*calls, return_exceptions=True)


async def test_every_route_returns_503_without_database(
    client, replace_resources, factory, operator, failing_engine
):
    replace_resources(engine=failing_engine)
    # An invalid refresh token is refused before the database is needed.
    routes = [route for route in OPERATIONS if route != "POST /auth/refresh"]
    requests = [await arrange_request(factory, route, operator) for route in routes]

    responses = {request.route: await request.send_to(client) for request in requests}

    assert [route for route, response in responses.items() if response.status_code != 503] == []


async def test_unresponsive_database_times_out_with_503(
    client, replace_resources, failing_engine, service_socket
):
    service_socket.listen()
    replace_resources(engine=failing_engine)

    assert (await client.get("/health")).status_code == 503


async def test_refresh_without_database_is_not_a_sign_out(
    client, replace_resources, failing_engine
):
    refresh_token = (await sign_up(client)).json()["refresh_token"]
    replace_resources(engine=failing_engine)

    response = await client.post("/auth/refresh", json={"refresh_token": refresh_token})

    assert response.status_code == 503


@pytest.mark.parametrize(
    ("route", "expected_status"),
    [
        (REPORT, 503),
        ("POST /me/identity-documents", 503),
        ("POST /uploads", 201),
        ("POST /tasks/{task_id}/apply", 200),
        ("POST /operator/reports/{report_id}/approve", 200),
    ],
)
async def test_only_photo_checks_need_storage(
    client, replace_resources, factory, operator, failing_storage, route, expected_status
):
    request = await arrange_request(factory, route, operator)
    replace_resources(storage=failing_storage)

    response = await request.send_to(client)

    assert response.status_code == expected_status


async def test_account_is_deleted_without_storage(
    client, replace_resources, factory, failing_storage
):
    worker = await factory.create_worker()
    await factory.create_identity_document(worker)
    replace_resources(storage=failing_storage)

    response = await client.request("DELETE", "/me", json={"password": PASSWORD}, auth=worker)

    assert response.status_code == 204


async def test_report_is_accepted_after_storage_recovers(
    client, replace_resources, factory, operator, failing_storage
):
    request = await arrange_request(factory, REPORT, operator)
    replace_resources(storage=failing_storage)
    await request.send_to(client)

    replace_resources()

    assert (await request.send_to(client)).status_code == 200


async def test_unresponsive_storage_times_out_with_503(
    client, replace_resources, factory, operator, failing_storage, service_socket, monkeypatch
):
    service_socket.listen()
    monkeypatch.setattr(s3, "OPERATION_TIMEOUT_SECONDS", SHORT_TIMEOUT_SECONDS)
    request = await arrange_request(factory, REPORT, operator)
    replace_resources(storage=failing_storage)

    response = await request.send_to(client)

    assert response.status_code == 503


async def test_unresponsive_storage_does_not_delay_sign_in(
    client, worker, failing_storage, service_socket
):
    service_socket.listen(BLOCKED_CALL_COUNT)

    async with run_blocked_calls(lambda: failing_storage.read_object("photo.jpg")) as calls:
        await sign_in(client, worker.email)

        assert not any(call.done() for call in calls)


@pytest.mark.parametrize(
    ("route", "expected_status"),
    [
        ("POST /auth/email/resend", 503),
        ("POST /auth/signup", 201),
        ("POST /auth/email/change", 204),
        ("POST /auth/password/forgot", 204),
    ],
)
async def test_only_resend_needs_mail_server(
    client, replace_resources, factory, operator, failing_mailer, route, expected_status
):
    request = await arrange_request(factory, route, operator)
    replace_resources(mailer=failing_mailer)

    response = await request.send_to(client)

    assert response.status_code == expected_status


async def test_unresponsive_mail_server_times_out_with_503(
    client, replace_resources, worker, failing_mailer, service_socket, monkeypatch
):
    service_socket.listen()
    monkeypatch.setattr(email_confirmation, "RESEND_TIMEOUT_SECONDS", SHORT_TIMEOUT_SECONDS)
    replace_resources(mailer=failing_mailer)

    response = await client.post("/auth/email/resend", auth=worker)

    assert response.status_code == 503


async def test_unresponsive_mail_server_does_not_delay_sign_in(
    client, worker, failing_mailer, service_socket
):
    service_socket.listen(BLOCKED_CALL_COUNT)
    mail = Mail(worker.email, "Subject", "Text", "<p>Text</p>")

    async with run_blocked_calls(lambda: failing_mailer.send_mail(mail)) as calls:
        await sign_in(client, worker.email)

        assert not any(call.done() for call in calls)
