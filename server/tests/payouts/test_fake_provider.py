"""The exactly-once tests rely on these properties of the fake."""

from datetime import timedelta
from uuid import uuid4

import pytest

from dev.payouts.api import FAKE_API_KEY
from dev.payouts.state import FakePayoutApi
from tsuide.payouts.provider import ProviderRefusalError
from tsuide.payouts.stripe import API_VERSION


@pytest.mark.parametrize(("hours", "expected_yen"), [(23, 500), (24, 1000)])
async def test_idempotency_key_expires_after_24_hours(
    resources, fake, clock, account_id, hours, expected_yen
):
    payout_id = uuid4()
    await resources.payout_provider.create_transfer(payout_id, account_id, 500)
    clock.advance_time(timedelta(hours=hours))

    await resources.payout_provider.create_transfer(payout_id, account_id, 500)

    assert fake.sum_transferred_yen() == expected_yen


async def test_idempotency_key_with_another_amount_is_refused(resources, account_id):
    payout_id = uuid4()
    await resources.payout_provider.create_transfer(payout_id, account_id, 500)

    with pytest.raises(ProviderRefusalError, match="idempotency_error"):
        await resources.payout_provider.create_transfer(payout_id, account_id, 800)


async def test_rate_limited_request_succeeds_on_retry(resources, fake, account_id):
    fake.transfer_faults.append("rate_limit")

    await resources.payout_provider.create_transfer(uuid4(), account_id, 500)

    assert fake.sum_transferred_yen() == 500


async def test_unknown_field_is_refused(client, fake, account_id):
    fields = {"amount": 500, "currency": "jpy", "destination": account_id, "transfer_group": "1"}
    headers = {
        "Authorization": f"Bearer {FAKE_API_KEY}",
        "Stripe-Version": API_VERSION,
        "Idempotency-Key": "1",
    }

    response = await client.post(
        f"{fake.base_url}/v1/transfers", data=fields | {"unknown": "1"}, headers=headers
    )

    assert response.json()["error"]["code"] == "parameter_invalid"


async def test_state_survives_restart(resources, fake, clock, account_id):
    await resources.payout_provider.create_transfer(uuid4(), account_id, 500)

    restarted_fake = FakePayoutApi(fake.journal_path, fake.base_url, clock)

    assert restarted_fake.records == fake.records
