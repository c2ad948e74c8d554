import asyncio

import pytest

from tests.payouts.support import get_json
from tsuide.payouts.accounts import STATUS_MAX_AGE

LINK_PATH = "/payout-account/onboarding-link"


async def create_link_url(client, worker):
    return (await client.post(LINK_PATH, auth=worker)).json()["url"]


async def refresh_account(client, worker):
    return (await client.post("/payout-account/refresh", auth=worker)).json()


async def test_new_worker_has_no_account(client, worker):
    assert (await get_json(client, "/payout-account", worker))["status"] == "none"


@pytest.mark.parametrize(
    ("form", "expected_status"),
    [
        ({"status": "active"}, "enabled"),
        ({"status": "pending"}, "pending"),
        ({"status": "rejected"}, "restricted"),
        ({"status": "unsupported"}, "restricted"),
        ({}, "pending"),
    ],
)
async def test_status_follows_hosted_onboarding(client, worker, form, expected_status):
    await client.post(await create_link_url(client, worker), data=form)

    assert (await refresh_account(client, worker))["status"] == expected_status


async def test_onboarding_ends_on_page_that_links_to_app(client, worker):
    link = (await client.post(LINK_PATH, auth=worker)).json()

    response = await client.post(link["url"], data={"status": "active"}, follow_redirects=True)

    assert f'href="{link["app_return_url"]}"' in response.text


async def test_used_link_redirects_to_return_page(client, worker):
    url = await create_link_url(client, worker)
    await client.get(url)

    response = await client.get(url)

    assert response.headers["Location"] == "http://testserver/payout-account/return"


async def test_enabled_account_with_new_requirements_is_restricted(
    client, fake, worker, account_id
):
    fake.set_account_status(account_id, "restricted")

    assert (await refresh_account(client, worker))["status"] == "restricted"


async def test_double_tap_creates_one_provider_account(client, fake, worker):
    await asyncio.gather(create_link_url(client, worker), create_link_url(client, worker))

    assert len(fake.records["accounts"]) == 1


@pytest.mark.parametrize(
    ("age", "expected_status"), [(STATUS_MAX_AGE / 2, "enabled"), (STATUS_MAX_AGE, "restricted")]
)
async def test_status_is_reread_after_max_age(
    client, fake, clock, worker, account_id, age, expected_status
):
    fake.set_account_status(account_id, "rejected")
    clock.advance_time(age)

    assert (await get_json(client, "/payout-account", worker))["status"] == expected_status


async def test_unreachable_provider_leaves_status_unchanged(client, fake, worker, account_id):
    fake.is_reachable = False

    state = await refresh_account(client, worker)

    assert state == {"status": "enabled", "is_provider_reachable": False}


async def test_link_returns_503_while_provider_is_unreachable(client, fake, worker):
    fake.is_reachable = False

    response = await client.post(LINK_PATH, auth=worker)

    assert (response.status_code, response.json()["code"]) == (503, "payout_provider_unavailable")


async def test_link_returns_503_when_provider_times_out(client, fake, worker, monkeypatch):
    monkeypatch.setattr("tsuide.payouts.accounts.INTERACTIVE_TIMEOUT_SECONDS", 0.05)
    fake.request_hook = lambda *_: asyncio.Event().wait()

    response = await client.post(LINK_PATH, auth=worker)

    assert response.status_code == 503


async def test_operator_cannot_start_onboarding(client, operator):
    assert (await client.post(LINK_PATH, auth=operator)).status_code == 403


async def test_dev_route_enables_account(client, worker):
    await client.post(f"/dev/payout-accounts/{worker.id}/enable")

    assert (await get_json(client, "/payout-account", worker))["status"] == "enabled"
