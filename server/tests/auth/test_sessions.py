import asyncio
from datetime import timedelta

import pytest

from tests.auth.requests import build_auth_headers, get_error, sign_in, sign_up


@pytest.fixture
async def signed_up(client):
    return await sign_up(client)


async def refresh_tokens(client, token_response):
    body = {"refresh_token": token_response.json()["refresh_token"]}
    return await client.post("/auth/refresh", json=body)


async def get_me_status(client, token_response):
    return (await client.get("/me", headers=build_auth_headers(token_response))).status_code


async def test_sign_in_normalizes_email(client, signed_up):
    response = await sign_in(client, " Ｈanako@Example.com ")

    assert await get_me_status(client, response) == 200


async def test_unknown_email_and_incorrect_password_get_the_same_answer(client, signed_up):
    unknown = await sign_in(client, "unknown@example.com")
    incorrect = await sign_in(client, password="incorrect")

    assert get_error(incorrect) == (401, "invalid_credentials")
    assert unknown.json() == incorrect.json()


@pytest.mark.parametrize(("last_character", "expected_status"), [("あ", 200), ("い", 401)])
async def test_30th_japanese_character_of_password_counts(client, last_character, expected_status):
    await sign_up(client, password="あ" * 30)

    response = await sign_in(client, password="あ" * 29 + last_character)

    assert response.status_code == expected_status


async def test_access_token_expires_after_15_minutes(client, signed_up, clock):
    clock.advance_time(timedelta(minutes=15))

    assert await get_me_status(client, signed_up) == 401


async def test_refresh_replaces_expired_access_token(client, signed_up, clock):
    clock.advance_time(timedelta(days=89))

    assert await get_me_status(client, await refresh_tokens(client, signed_up)) == 200


async def test_refresh_token_expires_after_90_days(client, signed_up, clock):
    clock.advance_time(timedelta(days=90))

    assert (await refresh_tokens(client, signed_up)).status_code == 401


async def test_refresh_token_is_not_an_access_token(client, signed_up):
    headers = {"Authorization": f"Bearer {signed_up.json()['refresh_token']}"}

    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_replay_of_previous_refresh_token_returns_current_one(client, signed_up):
    first = await refresh_tokens(client, signed_up)

    replay = await refresh_tokens(client, signed_up)

    assert replay.json() == first.json()


async def test_concurrent_refreshes_sign_no_one_out(client, signed_up):
    responses = await asyncio.gather(*(refresh_tokens(client, signed_up) for _ in range(5)))

    assert {response.status_code for response in responses} == {200}


async def test_older_refresh_token_revokes_session(client, signed_up):
    latest = await refresh_tokens(client, await refresh_tokens(client, signed_up))

    await refresh_tokens(client, signed_up)

    assert await get_me_status(client, latest) == 401


async def test_sign_out_revokes_both_tokens(client, signed_up):
    await client.post("/auth/logout", headers=build_auth_headers(signed_up))

    assert await get_me_status(client, signed_up) == 401
    assert (await refresh_tokens(client, signed_up)).status_code == 401


async def test_sign_out_keeps_other_sessions(client, signed_up):
    other_device = await sign_in(client)

    await client.post("/auth/logout", headers=build_auth_headers(signed_up))

    assert await get_me_status(client, other_device) == 200
