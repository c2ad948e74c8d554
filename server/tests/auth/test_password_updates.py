import asyncio

import pytest

from tests.auth.requests import (
    NEW_PASSWORD,
    build_auth_headers,
    build_incorrect_code,
    get_error,
    get_latest_code,
    request_reset,
    reset_password,
    sign_in,
)
from tests.factories import PASSWORD


@pytest.fixture
async def code(client, worker, resources):
    await request_reset(client, worker.email)
    return get_latest_code(resources)


async def change_password(client, user, current_password=PASSWORD):
    body = {"current_password": current_password, "new_password": NEW_PASSWORD}
    return await client.post("/auth/password/change", json=body, auth=user)


async def test_reset_replaces_password(client, worker, code):
    await reset_password(client, worker.email, code)

    assert (await sign_in(client, worker.email, NEW_PASSWORD)).status_code == 200
    assert (await sign_in(client, worker.email, PASSWORD)).status_code == 401


async def test_reset_signs_in_with_confirmed_email(client, worker, code):
    response = await reset_password(client, worker.email, code)

    me = await client.get("/me", headers=build_auth_headers(response))
    assert me.json()["email_confirmed_at"] is not None


async def test_reset_revokes_existing_sessions(client, worker, code):
    await reset_password(client, worker.email, code)

    assert (await client.get("/me", auth=worker)).status_code == 401


async def test_reset_code_is_single_use_under_concurrency(client, worker, code):
    responses = await asyncio.gather(
        *(reset_password(client, worker.email, code) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


async def test_five_concurrent_failures_invalidate_reset_code(client, worker, code):
    await asyncio.gather(
        *(reset_password(client, worker.email, build_incorrect_code(code)) for _ in range(5))
    )

    assert get_error(await reset_password(client, worker.email, code)) == (422, "invalid_code")


async def test_confirmation_code_does_not_reset_password(client, worker, resources):
    await client.post("/auth/email/resend", auth=worker)

    response = await reset_password(client, worker.email, get_latest_code(resources))

    assert response.status_code == 422


async def test_reset_request_for_unknown_email_succeeds_without_mail(client, resources):
    response = await request_reset(client, "unknown@example.com")

    assert (response.status_code, resources.mailer.inbox) == (204, [])


async def test_unknown_email_and_incorrect_code_get_the_same_answer(client, worker, code):
    unknown = await reset_password(client, "unknown@example.com", code)
    incorrect = await reset_password(client, worker.email, build_incorrect_code(code))

    assert unknown.json() == incorrect.json()


async def test_reset_mail_follows_changed_locale(client, worker, resources):
    await client.patch("/me/preferences", json={"locale": "en"}, auth=worker)

    await request_reset(client, worker.email)

    assert resources.mailer.inbox[-1].subject == "Reset your Tsuide password"


async def test_change_replaces_password(client, worker):
    await change_password(client, worker)

    assert (await sign_in(client, worker.email, NEW_PASSWORD)).status_code == 200


async def test_change_revokes_only_other_sessions(client, worker):
    other_device = await sign_in(client, worker.email)

    await change_password(client, worker)

    assert (await client.get("/me", auth=worker)).status_code == 200
    assert (await client.get("/me", headers=build_auth_headers(other_device))).status_code == 401


async def test_change_requires_current_password(client, worker):
    response = await change_password(client, worker, "incorrect")

    assert get_error(response) == (403, "incorrect_password")
