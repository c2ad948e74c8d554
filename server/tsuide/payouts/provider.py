"""What the server needs from a bank-transfer provider."""

from datetime import timedelta
from enum import Enum, auto
from typing import Protocol
from uuid import UUID

# How long the provider answers a repeated transfer request with its first response.
TRANSFER_REPLAY_PERIOD = timedelta(hours=24)


class AccountReadiness(Enum):
    ACTIVE = auto()
    INCOMPLETE = auto()
    REJECTED = auto()


class PayoutProviderError(Exception):
    def __init__(self, code: str) -> None:
        super().__init__(f"payout provider request failed with code={code}")
        self.code = code


class ProviderRefusalError(PayoutProviderError):
    """This attempt had no effect. An earlier attempt that timed out may have had one."""


class ProviderUnavailableError(PayoutProviderError):
    """The outcome of the request is unknown."""


class PayoutProvider(Protocol):
    """Every method raises ProviderRefusalError or ProviderUnavailableError on failure."""

    async def create_account(self, email: str, idempotency_key: UUID) -> str:
        """Return the provider's account id."""

    async def create_onboarding_link(self, account_id: str, return_url: str) -> str:
        """Return a single-use URL that expires within minutes."""

    async def get_account_readiness(self, account_id: str) -> AccountReadiness: ...

    async def create_transfer(self, payout_id: UUID, account_id: str, amount_yen: int) -> str:
        """Return the transfer id. `payout_id` is the idempotency key and the look-up key."""

    async def find_transfer(self, payout_id: UUID, account_id: str) -> str | None:
        """Return the id of the transfer that an earlier create_transfer call made."""

    async def list_latest_payout_ids(self) -> set[UUID]:
        """Return the `payout_id` of the most recent transfers that create_transfer made."""

    async def get_balance_yen(self) -> int: ...
