from datetime import timedelta

import pytest

from tests.auth.requests import (
    EMAIL,
    build_incorrect_code,
    fail_delivery,
    get_error,
    get_latest_code,
    request_reset,
    reset_password,
    sign_in,
)
from tests.factories import PASSWORD

FULL_WIDTH_DIGITS = str.maketrans("0123456789", "０１２３４５６７８９")


@pytest.fixture
async def code(client, worker, resources):
    await resend_code(client, worker)
    return get_latest_code(resources)


async def resend_code(client, user):
    return await client.post("/auth/email/resend", auth=user)


async def confirm_email(client, user, code):
    return await client.post("/auth/email/confirm", json={"code": code}, auth=user)


async def change_email(client, user, email=EMAIL, password=PASSWORD):
    body = {"email": email, "password": password}
    return await client.post("/auth/email/change", json=body, auth=user)


async def is_confirmed(client, user):
    return (await client.get("/me", auth=user)).json()["email_confirmed_at"] is not None


async def test_code_confirms_email(client, worker, code):
    await confirm_email(client, worker, code)

    assert await is_confirmed(client, worker)


async def test_code_may_be_typed_in_full_width_with_spaces(client, worker, code):
    await confirm_email(client, worker, f"{code[:3]}　{code[3:]}".translate(FULL_WIDTH_DIGITS))

    assert await is_confirmed(client, worker)


async def test_retried_confirmation_succeeds(client, worker, code):
    await confirm_email(client, worker, code)

    assert (await confirm_email(client, worker, code)).status_code == 204


async def test_incorrect_code_is_refused(client, worker, code):
    response = await confirm_email(client, worker, build_incorrect_code(code))

    assert get_error(response) == (422, "invalid_code")


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(899, 204), (900, 422)])
async def test_code_lasts_15_minutes(client, worker, code, clock, elapsed_seconds, expected_status):
    clock.advance_time(timedelta(seconds=elapsed_seconds))

    assert (await confirm_email(client, worker, code)).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 204), (5, 422)])
async def test_code_allows_five_attempts(client, worker, code, failure_count, expected_status):
    for _ in range(failure_count):
        await confirm_email(client, worker, build_incorrect_code(code))

    assert (await confirm_email(client, worker, code)).status_code == expected_status


async def test_resend_invalidates_previous_code(client, worker, code):
    await resend_code(client, worker)

    assert (await confirm_email(client, worker, code)).status_code == 422


async def test_fifth_resend_in_an_hour_is_limited(client, worker):
    statuses = [(await resend_code(client, worker)).status_code for _ in range(5)]

    assert statuses == [204, 204, 204, 204, 429]


async def test_resend_reports_mail_server_outage(client, worker, resources, monkeypatch):
    monkeypatch.setattr(resources.mailer, "send_mail", fail_delivery)

    assert get_error(await resend_code(client, worker)) == (503, "service_unavailable")


async def test_changed_email_signs_in(client, worker):
    await change_email(client, worker)

    assert (await sign_in(client, EMAIL)).status_code == 200


async def test_changed_email_is_unconfirmed(client, worker, code):
    await confirm_email(client, worker, code)

    await change_email(client, worker)

    assert not await is_confirmed(client, worker)


async def test_email_change_mails_code_to_new_address(client, worker, resources):
    await change_email(client, worker)

    assert [mail.recipient for mail in resources.mailer.inbox] == [EMAIL]


async def test_email_change_invalidates_reset_code_of_previous_address(client, worker, resources):
    await request_reset(client, worker.email)
    reset_code = get_latest_code(resources)

    await change_email(client, worker)

    assert (await reset_password(client, EMAIL, reset_code)).status_code == 422


async def test_email_change_requires_password(client, worker):
    response = await change_email(client, worker, password="incorrect")

    assert get_error(response) == (403, "incorrect_password")


async def test_email_change_refuses_registered_address(client, worker, operator):
    response = await change_email(client, worker, operator.email)

    assert get_error(response) == (409, "email_already_registered")
