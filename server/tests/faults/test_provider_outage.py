import asyncio

import pytest

from dev.payouts.provider import enable_payout_account
from tests.processes import WAIT_TIMEOUT_SECONDS
from tsuide.earnings.models import Earning, EarningStatus
from tsuide.payouts import accounts

SHORT_TIMEOUT_SECONDS = 0.05


@pytest.mark.parametrize(
    ("route", "expected_status"),
    [
        ("POST /payout-account/onboarding-link", 503),
        ("POST /payout-account/refresh", 200),
        ("GET /earnings/summary", 200),
    ],
)
async def test_only_onboarding_needs_provider(resources, client, worker, route, expected_status):
    await enable_payout_account(resources, resources.fake_payout_api, worker.id)
    resources.fake_payout_api.is_reachable = False

    response = await client.request(*route.split(), auth=worker)

    assert response.status_code == expected_status


async def test_earning_stays_payable_without_provider(resources, client, factory, worker, operator):
    await enable_payout_account(resources, resources.fake_payout_api, worker.id)
    earning = await factory.create_earning(worker)
    resources.fake_payout_api.is_reachable = False

    await client.post("/operator/payout-batches", auth=operator)

    assert (await factory.get_row(Earning, earning.id)).status == EarningStatus.PAYABLE


async def test_unresponsive_provider_times_out_with_503(resources, client, worker, monkeypatch):
    monkeypatch.setattr(accounts, "INTERACTIVE_TIMEOUT_SECONDS", SHORT_TIMEOUT_SECONDS)
    resources.fake_payout_api.request_hook = lambda method, path: asyncio.Event().wait()

    response = await client.post("/payout-account/onboarding-link", auth=worker)

    assert response.status_code == 503


async def test_unresponsive_provider_holds_no_database_connection(
    resources, client, worker, monkeypatch
):
    monkeypatch.setattr(accounts, "INTERACTIVE_TIMEOUT_SECONDS", WAIT_TIMEOUT_SECONDS)
    request_arrived = asyncio.Event()

    async def block_request(method, path):
        request_arrived.set()
        await asyncio.Event().wait()

    resources.fake_payout_api.request_hook = block_request
    call = asyncio.create_task(client.post("/payout-account/onboarding-link", auth=worker))

    await request_arrived.wait()

    connection_count = resources.engine.pool.checkedout()
    call.cancel()
    assert connection_count == 0
