"""The requests that the authentication tests share."""

import re

import httpx

from dev.application import create_dev_app
from tests.factories import PASSWORD
from tsuide.mail.mailer import MailDeliveryError

EMAIL = "hanako@example.com"
NEW_PASSWORD = "a different password"


async def sign_up(client, email=EMAIL, password=PASSWORD, **fields):
    return await client.post("/auth/signup", json={"email": email, "password": password, **fields})


async def sign_in(client, email=EMAIL, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def request_reset(client, email):
    return await client.post("/auth/password/forgot", json={"email": email})


async def reset_password(client, email, code):
    body = {"email": email, "code": code, "new_password": NEW_PASSWORD}
    return await client.post("/auth/password/reset", json=body)


def build_auth_headers(token_response):
    return {"Authorization": f"Bearer {token_response.json()['access_token']}"}


def get_latest_code(resources):
    return re.search(r"\d{6}", resources.mailer.inbox[-1].text_body)[0]


def build_incorrect_code(code):
    return "111111" if code == "000000" else "000000"


def get_error(response):
    return response.status_code, response.json()["code"]


def create_client(resources, client_address):
    """Create an in-process client whose requests appear to come from `client_address`."""
    transport = httpx.ASGITransport(create_dev_app(resources), client=(client_address, 50000))
    return httpx.AsyncClient(transport=transport, base_url=resources.settings.public_url)


async def fail_delivery(mail):
    raise MailDeliveryError("ConnectionRefusedError")
