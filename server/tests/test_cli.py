import asyncio

import pytest
from typer.testing import CliRunner

from tests.factories import PASSWORD
from tsuide.cli import cli

EMAIL = "staff@example.com"


@pytest.fixture
def run_command(database_url, resources):
    async def run_in_thread(*arguments, password=PASSWORD):
        return await asyncio.to_thread(
            CliRunner(env={"DATABASE_URL": database_url}).invoke,
            cli,
            arguments,
            input=f"{password}\n{password}\n",
        )

    return run_in_thread


async def test_created_operator_signs_in_with_operator_role(client, run_command):
    await run_command("create-operator", "Staff@Example.com")

    tokens = (await client.post("/auth/login", json={"email": EMAIL, "password": PASSWORD})).json()
    me = await client.get("/me", headers={"Authorization": f"Bearer {tokens['access_token']}"})
    assert me.json()["role"] == "operator"


async def test_create_operator_refuses_registered_email(run_command, worker):
    result = await run_command("create-operator", worker.email)

    assert result.exit_code == 1
    assert "email is already registered" in result.output


async def test_create_operator_refuses_short_password(run_command):
    result = await run_command("create-operator", EMAIL, password="short")

    assert result.exit_code == 1
    assert "at least 8" in result.output


async def test_disabled_operator_is_signed_out(client, run_command, operator):
    await run_command("disable-operator", operator.email)

    assert (await client.get("/me", auth=operator)).status_code == 401


async def test_disabled_operator_cannot_sign_in(client, run_command, operator):
    await run_command("disable-operator", operator.email)

    credentials = {"email": operator.email, "password": PASSWORD}
    assert (await client.post("/auth/login", json=credentials)).status_code == 401


async def test_disable_operator_refuses_worker(run_command, worker):
    result = await run_command("disable-operator", worker.email)

    assert result.exit_code == 1
    assert "expected an enabled operator" in result.output
