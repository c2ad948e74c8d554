import sys

from alembic import command

from tsuide.middleware import MAX_JSON_BODY_BYTES
from tsuide.migrations import build_alembic_config


async def test_health_reports_ok(client):
    response = await client.get("/health")

    assert response.json() == {"status": "ok"}


async def test_response_carries_server_time(client):
    response = await client.get("/health")

    assert response.headers["X-Server-Time"] == "2027-03-01T03:00:00.000+00:00"


async def test_unknown_route_uses_error_format(client):
    response = await client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_oversized_body_returns_413(client):
    response = await client.post("/auth/login", json={"email": "a" * MAX_JSON_BODY_BYTES})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_migrations_match_models(database_url, capsys):
    config = build_alembic_config(database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out
