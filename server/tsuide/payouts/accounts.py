"""A worker's account at the provider. No connection is held during a provider request."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import UUID, uuid5

import structlog
from sqlalchemy.dialects.postgresql import insert

from tsuide.errors import ErrorCode, ServiceUnavailableError
from tsuide.payouts.models import PayoutAccount, PayoutAccountStatus
from tsuide.payouts.provider import AccountReadiness, PayoutProviderError
from tsuide.payouts.schemas import PayoutAccountState
from tsuide.resources import Resources
from tsuide.users.service import get_user

logger = structlog.get_logger()

STATUS_MAX_AGE = timedelta(minutes=1)
# Shorter than the app's request timeout of 15 seconds.
INTERACTIVE_TIMEOUT_SECONDS = 8


@asynccontextmanager
async def limit_provider_wait() -> AsyncIterator[None]:
    """Raise a 503 error when the provider requests of a route fail or take too long."""
    try:
        async with asyncio.timeout(INTERACTIVE_TIMEOUT_SECONDS):
            yield
    except (PayoutProviderError, TimeoutError) as error:
        logger.warning("payout_provider_unavailable", error=repr(error))
        raise ServiceUnavailableError(
            ErrorCode.PAYOUT_PROVIDER_UNAVAILABLE, "payout provider is unavailable"
        ) from error


async def find_payout_account(resources: Resources, worker_id: UUID) -> PayoutAccount | None:
    async with resources.read_session_factory() as session:
        return await session.get(PayoutAccount, worker_id)


async def get_or_create_provider_account(resources: Resources, worker_id: UUID) -> str:
    """Return the provider's account id. Concurrent calls share one idempotency key."""
    account = await find_payout_account(resources, worker_id)
    if account and account.provider_account_id:
        return account.provider_account_id

    async with resources.read_session_factory() as session:
        email = str((await get_user(session, worker_id)).email)
    # The provider refuses a reused key with other parameters, so the key depends on the email.
    provider_account_id = await resources.payout_provider.create_account(
        email, idempotency_key=uuid5(worker_id, email)
    )

    async with resources.session_factory.begin() as session:
        await session.execute(
            insert(PayoutAccount)
            .values(user_id=worker_id, status=PayoutAccountStatus.NONE)
            .on_conflict_do_nothing()
        )
        account = await session.get_one(PayoutAccount, worker_id, with_for_update=True)
        if account.provider_account_id is None:
            account.provider_account_id = provider_account_id
            account.status = PayoutAccountStatus.PENDING
        return account.provider_account_id


def derive_account_status(readiness: AccountReadiness, was_enabled: bool) -> PayoutAccountStatus:
    if readiness is AccountReadiness.ACTIVE:
        return PayoutAccountStatus.ENABLED
    if readiness is AccountReadiness.REJECTED or was_enabled:
        return PayoutAccountStatus.RESTRICTED
    return PayoutAccountStatus.PENDING


async def sync_account_status(
    resources: Resources, worker_id: UUID, provider_account_id: str
) -> PayoutAccountStatus:
    """Store and return the provider's current status, or raise PayoutProviderError."""
    readiness = await resources.payout_provider.get_account_readiness(provider_account_id)
    now = resources.clock.get_current_time()
    async with resources.session_factory.begin() as session:
        account = await session.get_one(PayoutAccount, worker_id, with_for_update=True)
        was_enabled = account.first_enabled_at is not None
        account.status = derive_account_status(readiness, was_enabled)
        account.status_checked_at = now
        if account.status == PayoutAccountStatus.ENABLED and not was_enabled:
            account.first_enabled_at = now
        return account.status


async def load_account_state(
    resources: Resources, worker_id: UUID, max_age: timedelta
) -> PayoutAccountState:
    """Ask the provider unless the stored status is younger than `max_age`."""
    account = await find_payout_account(resources, worker_id)
    if account is None or account.provider_account_id is None:
        return PayoutAccountState(status=PayoutAccountStatus.NONE)

    now = resources.clock.get_current_time()
    if account.status_checked_at and timedelta() <= now - account.status_checked_at < max_age:
        return PayoutAccountState(status=account.status)

    try:
        async with limit_provider_wait():
            status = await sync_account_status(resources, worker_id, account.provider_account_id)
    except ServiceUnavailableError:
        return PayoutAccountState(status=account.status, is_provider_reachable=False)
    return PayoutAccountState(status=status)
