import asyncio

import pytest

from tests.auth.requests import EMAIL, build_auth_headers, fail_delivery, get_error, sign_up


async def test_sign_up_creates_signed_in_worker_with_normalized_email(client):
    response = await sign_up(client, " Hanako@Example.com ")

    me = (await client.get("/me", headers=build_auth_headers(response))).json()
    assert (me["role"], me["email"]) == ("worker", EMAIL)


async def test_sign_up_refuses_role_field(client):
    response = await sign_up(client, role="operator")

    assert response.status_code == 422


async def test_sign_up_refuses_registered_email(client, worker):
    response = await sign_up(client, worker.email.upper())

    assert get_error(response) == (409, "email_already_registered")


async def test_concurrent_sign_ups_create_one_account(client):
    responses = await asyncio.gather(*(sign_up(client) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


@pytest.mark.parametrize(
    ("length", "expected_status"), [(7, 422), (8, 201), (128, 201), (129, 422)]
)
async def test_password_has_8_to_128_characters(client, length, expected_status):
    response = await sign_up(client, password="あ" * length)

    assert response.status_code == expected_status


@pytest.mark.parametrize("email", ["", "hanako", "a@b.com\r\nBcc: c@d.com", "a\x00@example.com"])
async def test_sign_up_refuses_malformed_email(client, email):
    response = await sign_up(client, email)

    assert response.json()["field_errors"][0]["field"] == "email"


@pytest.mark.parametrize(
    ("locale", "expected_subject"),
    [("ja", "【Tsuide】メールアドレスの確認コード"), ("en", "Confirm your email for Tsuide")],
)
async def test_confirmation_mail_is_in_user_locale(client, resources, locale, expected_subject):
    await sign_up(client, locale=locale)

    [mail] = resources.mailer.inbox
    assert (mail.recipient, mail.subject) == (EMAIL, expected_subject)


async def test_sign_up_succeeds_when_mail_server_is_down(client, resources, monkeypatch):
    monkeypatch.setattr(resources.mailer, "send_mail", fail_delivery)

    response = await sign_up(client)

    assert response.status_code == 201
