"""Connects the production client to the fake provider."""

from uuid import UUID

import httpx
from pydantic import HttpUrl, SecretStr

from dev.payouts.api import FAKE_API_KEY, create_fake_payout_app
from dev.payouts.state import FakePayoutApi
from tsuide.payouts.accounts import get_or_create_provider_account, sync_account_status
from tsuide.payouts.stripe import StripePayoutProvider
from tsuide.resources import Resources
from tsuide.settings import PayoutSettings


def create_dev_payout_provider(fake: FakePayoutApi) -> StripePayoutProvider:
    """The requests stay in the process, so the seed and the tests need no listening socket."""
    settings = PayoutSettings(
        payout_provider_url=HttpUrl("http://payout-provider.invalid"),
        payout_provider_key=SecretStr(FAKE_API_KEY),
        payout_retry_delay_seconds=0,
    )
    return StripePayoutProvider(settings, httpx.ASGITransport(create_fake_payout_app(fake)))


async def enable_payout_account(resources: Resources, fake: FakePayoutApi, worker_id: UUID) -> str:
    """Finish onboarding without a browser, and return the provider's account id."""
    provider_account_id = await get_or_create_provider_account(resources, worker_id)
    fake.set_account_status(provider_account_id, "active")
    await sync_account_status(resources, worker_id, provider_account_id)
    return provider_account_id
