import asyncio
import time
from contextlib import suppress
from uuid import uuid4

import httpx
import pytest

from tsuide.payouts.provider import (
    AccountReadiness,
    PayoutProviderError,
    ProviderRefusalError,
    ProviderUnavailableError,
)
from tsuide.payouts.stripe import MAX_ATTEMPTS, StripePayoutProvider
from tsuide.settings import PayoutSettings


def create_provider(response):
    """Return a provider that always gets `response`, and the list of its requests."""
    requests = []

    def handle_request(request):
        request.extensions["received_at"] = time.monotonic()
        requests.append(request)
        return response

    settings = PayoutSettings(
        payout_provider_url="http://payout-provider.invalid",
        payout_provider_key="test-key",
        payout_retry_delay_seconds=0,
    )
    return StripePayoutProvider(settings, httpx.MockTransport(handle_request)), requests


async def test_transfer_is_form_encoded_in_whole_yen():
    provider, requests = create_provider(httpx.Response(200, json={"id": "tr_1"}))
    payout_id = uuid4()

    await provider.create_transfer(payout_id, "acct_1", 500)

    expected_body = f"amount=500&currency=jpy&destination=acct_1&transfer_group={payout_id}"
    assert requests[0].content.decode() == expected_body


@pytest.mark.parametrize(
    ("status_code", "headers", "expected_attempt_count"),
    [
        (400, {}, 1),
        (409, {}, MAX_ATTEMPTS),
        (429, {}, MAX_ATTEMPTS),
        (500, {}, MAX_ATTEMPTS),
        (500, {"Stripe-Should-Retry": "false"}, 1),
        (400, {"Stripe-Should-Retry": "true"}, MAX_ATTEMPTS),
    ],
)
async def test_retries_reuse_idempotency_key(status_code, headers, expected_attempt_count):
    provider, requests = create_provider(httpx.Response(status_code, headers=headers))
    payout_id = uuid4()

    with suppress(PayoutProviderError):
        await provider.create_transfer(payout_id, "acct_1", 500)

    keys = [request.headers["Idempotency-Key"] for request in requests]
    assert keys == [str(payout_id)] * expected_attempt_count


@pytest.mark.parametrize(
    ("status_code", "expected_error"),
    [
        (400, ProviderRefusalError),
        (409, ProviderUnavailableError),
        (429, ProviderUnavailableError),
        (502, ProviderUnavailableError),
        (302, ProviderUnavailableError),
        (200, ProviderUnavailableError),
    ],
)
async def test_only_definite_client_error_is_refusal(status_code, expected_error):
    provider, _ = create_provider(httpx.Response(status_code, text="<html>"))

    with pytest.raises(expected_error):
        await provider.create_transfer(uuid4(), "acct_1", 500)


@pytest.mark.parametrize(
    ("transfers_status", "payouts_status", "expected_readiness"),
    [
        ("active", "active", AccountReadiness.ACTIVE),
        ("active", "restricted", AccountReadiness.INCOMPLETE),
        ("pending", "active", AccountReadiness.INCOMPLETE),
        ("active", "rejected", AccountReadiness.REJECTED),
    ],
)
async def test_readiness_needs_both_capabilities(
    transfers_status, payouts_status, expected_readiness
):
    balance = {
        "stripe_transfers": {"status": transfers_status},
        "payouts": {"status": payouts_status},
    }
    body = {"configuration": {"recipient": {"capabilities": {"stripe_balance": balance}}}}
    provider, _ = create_provider(httpx.Response(200, json=body))

    assert await provider.get_account_readiness("acct_1") is expected_readiness


async def test_concurrent_requests_stay_below_provider_limit():
    provider, requests = create_provider(httpx.Response(200, json={"available": []}))

    await asyncio.gather(*(provider.get_balance_yen() for _ in range(101)))

    assert requests[100].extensions["received_at"] - requests[0].extensions["received_at"] > 1
