import io
import json
import logging
from contextlib import redirect_stdout

import httpx
import pytest
import structlog

from tests.auth.requests import EMAIL, build_auth_headers, get_latest_code, sign_up
from tests.factories import PASSWORD
from tsuide.application import create_app
from tsuide.logs import configure_application_logs, configure_library_logs


@pytest.fixture
def log_output(monkeypatch):
    monkeypatch.setattr(logging.root, "handlers", [])
    with redirect_stdout(io.StringIO()) as output:
        configure_application_logs()
        configure_library_logs()
    yield output
    structlog.reset_defaults()


def parse_log_entries(log_output):
    return [json.loads(line) for line in log_output.getvalue().splitlines()]


async def test_request_is_logged_with_the_id_of_its_response(client, log_output):
    response = await client.post("/auth/logout")

    [entry] = parse_log_entries(log_output)
    expected = {
        "request_id": response.headers["X-Request-Id"],
        "method": "POST",
        "route": "/auth/logout",
        "status": 401,
    }
    assert expected.items() <= entry.items()


async def test_unexpected_error_is_logged_with_the_id_of_its_response(resources, log_output):
    app = create_app(resources)
    app.add_api_route("/failure", lambda: 1 / 0)
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)

    response = await httpx.AsyncClient(transport=transport).get("http://testserver/failure")

    [entry] = parse_log_entries(log_output)
    assert (entry["status"], entry["request_id"]) == (500, response.headers["X-Request-Id"])


async def test_logs_hold_no_secret_or_personal_detail(client, resources, log_output):
    tokens = await sign_up(client)
    headers = build_auth_headers(tokens)
    code = get_latest_code(resources)
    await client.post("/auth/email/confirm", json={"code": code}, headers=headers)
    await client.get("/places/search", params={"q": "my-home-address"}, headers=headers)

    private_values = [EMAIL, PASSWORD, f'"{code}"', "my-home-address", *tokens.json().values()]
    assert len(parse_log_entries(log_output)) == 3
    assert [value for value in private_values if value in log_output.getvalue()] == []


def test_exception_is_logged_by_type_without_its_message(log_output):
    logging.getLogger("uvicorn.error").error("Request failed", exc_info=ValueError(EMAIL))

    [entry] = parse_log_entries(log_output)
    assert entry["exceptions"][0]["type"] == "ValueError"
    assert EMAIL not in log_output.getvalue()


def test_uvicorn_access_log_is_off(log_output):
    logging.getLogger("uvicorn.access").info("GET /places/search?q=my-home-address")

    assert log_output.getvalue() == ""
