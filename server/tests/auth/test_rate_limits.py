import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from tests.auth.requests import (
    create_client,
    get_error,
    get_latest_code,
    request_reset,
    reset_password,
    sign_in,
    sign_up,
)
from tsuide.auth.models import EmailCode, RateLimitCounter


async def fail_sign_in(client, email, attempt_count=10):
    for _ in range(attempt_count):
        await sign_in(client, email, "incorrect")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(9, 200), (10, 429)])
async def test_ten_failures_block_sign_in(client, worker, failure_count, expected_status):
    await fail_sign_in(client, worker.email, failure_count)

    assert (await sign_in(client, worker.email)).status_code == expected_status


async def test_unknown_email_is_limited_like_registered_one(client):
    await fail_sign_in(client, "unknown@example.com")

    assert get_error(await sign_in(client, "unknown@example.com")) == (429, "rate_limited")


async def test_retry_after_is_the_rest_of_the_window(client, worker, clock):
    await fail_sign_in(client, worker.email)
    clock.advance_time(timedelta(minutes=5))

    assert (await sign_in(client, worker.email)).headers["Retry-After"] == "600"


async def test_count_restarts_after_the_window(client, worker, clock):
    await fail_sign_in(client, worker.email)
    clock.advance_time(timedelta(minutes=15))

    await fail_sign_in(client, worker.email, 9)

    assert (await sign_in(client, worker.email)).status_code == 200


async def test_successful_sign_ins_are_not_counted(client, worker):
    responses = await asyncio.gather(*(sign_in(client, worker.email) for _ in range(40)))

    assert {response.status_code for response in responses} == {200}


async def test_concurrent_failures_do_not_exceed_the_limit(client, worker):
    responses = await asyncio.gather(
        *(sign_in(client, worker.email, "incorrect") for _ in range(25))
    )

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 15}


async def test_one_stranger_does_not_lock_owner_out(client, worker, resources):
    await fail_sign_in(create_client(resources, "192.0.2.1"), worker.email, 40)

    assert (await sign_in(client, worker.email)).status_code == 200


async def test_failures_from_many_addresses_block_account_for_five_minutes(
    client, worker, resources
):
    for index in range(3):
        await fail_sign_in(create_client(resources, f"192.0.2.{index}"), worker.email)

    assert (await sign_in(client, worker.email)).headers["Retry-After"] == "300"


async def test_failures_on_many_accounts_block_address(client, worker):
    for index in range(10):
        await fail_sign_in(client, f"user{index}@example.com")

    assert (await sign_in(client, worker.email)).status_code == 429


async def test_ipv6_addresses_of_one_prefix_share_a_counter(worker, resources):
    await fail_sign_in(create_client(resources, "2001:db8::1"), worker.email)

    response = await sign_in(create_client(resources, "2001:db8::2"), worker.email)

    assert response.status_code == 429


async def test_reset_works_while_sign_in_is_blocked(client, worker, resources):
    await fail_sign_in(client, worker.email)
    await request_reset(client, worker.email)

    response = await reset_password(client, worker.email, get_latest_code(resources))

    assert response.status_code == 200


async def test_fifth_reset_request_in_an_hour_is_limited(client):
    statuses = [(await request_reset(client, "unknown@example.com")).status_code for _ in range(5)]

    assert statuses == [204, 204, 204, 204, 429]


async def test_ten_code_failures_block_reset(client, worker):
    for _ in range(10):
        await reset_password(client, worker.email, "000000")

    assert (await reset_password(client, worker.email, "000000")).status_code == 429


async def test_ten_incorrect_passwords_block_password_change(client, worker):
    body = {"current_password": "incorrect", "new_password": "a different password"}
    for _ in range(10):
        await client.post("/auth/password/change", json=body, auth=worker)

    assert (await client.post("/auth/password/change", json=body, auth=worker)).status_code == 429


async def test_ten_conflicts_block_sign_up(client, worker):
    for _ in range(10):
        await sign_up(client, worker.email)

    assert (await sign_up(client, worker.email)).status_code == 429


async def test_job_deletes_expired_codes_and_counters(client, worker, factory, clock):
    await request_reset(client, worker.email)
    clock.advance_time(timedelta(hours=1))

    await client.post("/dev/jobs/delete_expired_auth_records/run")

    assert await factory.list_rows(EmailCode) + await factory.list_rows(RateLimitCounter) == []
