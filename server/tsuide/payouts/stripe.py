"""PayoutProvider on Stripe Connect's HTTP API: JSON for v2 routes, form encoding for v1."""

import asyncio
import random
from typing import Any, TypeVar
from uuid import UUID

import httpx
from pydantic import AliasPath, BaseModel, Field, ValidationError

from tsuide.payouts.provider import (
    AccountReadiness,
    ProviderRefusalError,
    ProviderUnavailableError,
)
from tsuide.payouts.rate_limiter import RequestRateLimiter
from tsuide.settings import PayoutSettings

API_VERSION = "2026-12-16.endive"
CURRENCY = "jpy"
MAX_ATTEMPTS = 3
MAX_LIST_LIMIT = 100
REQUEST_TIMEOUT = httpx.Timeout(30, connect=3)
TRANSIENT_CLIENT_ERRORS = (httpx.codes.CONFLICT, httpx.codes.TOO_MANY_REQUESTS)
CAPABILITIES_PATH = ("configuration", "recipient", "capabilities", "stripe_balance")

Body = TypeVar("Body", bound=BaseModel)


class ObjectBody(BaseModel):
    id: str


class TransferBody(ObjectBody):
    # A transfer that was made outside Tsuide has another group, or none.
    transfer_group: UUID | str | None = Field(default=None, union_mode="left_to_right")


class TransferListBody(BaseModel):
    data: list[TransferBody]


class AccountLinkBody(BaseModel):
    url: str


class AccountBody(BaseModel):
    transfers_status: str = Field(
        validation_alias=AliasPath(*CAPABILITIES_PATH, "stripe_transfers", "status")
    )
    # The provider omits a capability that the account does not have yet.
    payouts_status: str = Field(
        default="pending", validation_alias=AliasPath(*CAPABILITIES_PATH, "payouts", "status")
    )


class CurrencyAmount(BaseModel):
    amount: int
    currency: str


class BalanceBody(BaseModel):
    available: list[CurrencyAmount]


class ErrorBody(BaseModel):
    code: str = Field(validation_alias=AliasPath("error", "code"))


def is_transient_failure(response: httpx.Response) -> bool:
    return response.is_server_error or response.status_code in TRANSIENT_CLIENT_ERRORS


def should_retry_request(response: httpx.Response) -> bool:
    header: str | None = response.headers.get("Stripe-Should-Retry")
    return header == "true" if header else is_transient_failure(response)


def get_error_code(response: httpx.Response) -> str:
    try:
        return ErrorBody.model_validate_json(response.content).code
    except ValidationError:
        return f"http_{response.status_code}"


def parse_response(response: httpx.Response, body_model: type[Body]) -> Body:
    if response.is_client_error and not is_transient_failure(response):
        raise ProviderRefusalError(get_error_code(response))
    if not response.is_success:
        raise ProviderUnavailableError(get_error_code(response))
    try:
        return body_model.model_validate_json(response.content)
    except ValidationError:
        # The validation error quotes the body, which can hold personal data.
        raise ProviderUnavailableError("invalid_response") from None


class StripePayoutProvider:
    def __init__(
        self, settings: PayoutSettings, transport: httpx.AsyncBaseTransport | None = None
    ) -> None:
        self._retry_delay_seconds = settings.payout_retry_delay_seconds
        self._rate_limiter = RequestRateLimiter(settings.payout_requests_per_second)
        self._client = httpx.AsyncClient(
            base_url=str(settings.payout_provider_url),
            headers={
                "Authorization": f"Bearer {settings.payout_provider_key.get_secret_value()}",
                "Stripe-Version": API_VERSION,
            },
            timeout=REQUEST_TIMEOUT,
            transport=transport,
        )

    async def create_account(self, email: str, idempotency_key: UUID) -> str:
        capabilities = {"stripe_balance": {"stripe_transfers": {"requested": True}}}
        responsibilities = {"fees_collector": "application", "losses_collector": "application"}
        response = await self._send_request(
            "POST",
            "/v2/core/accounts",
            headers={"Idempotency-Key": str(idempotency_key)},
            json={
                "contact_email": email,
                "dashboard": "express",
                "identity": {"country": "jp", "entity_type": "individual"},
                "defaults": {"responsibilities": responsibilities},
                "configuration": {"recipient": {"capabilities": capabilities}},
            },
        )
        return parse_response(response, ObjectBody).id

    async def create_onboarding_link(self, account_id: str, return_url: str) -> str:
        # An expired link also returns to the app, which alone can request a new one.
        urls = {"return_url": return_url, "refresh_url": return_url}
        response = await self._send_request(
            "POST",
            "/v2/core/account_links",
            json={
                "account": account_id,
                "use_case": {"type": "account_onboarding", "account_onboarding": urls},
            },
        )
        return parse_response(response, AccountLinkBody).url

    async def get_account_readiness(self, account_id: str) -> AccountReadiness:
        response = await self._send_request(
            "GET",
            f"/v2/core/accounts/{account_id}",
            params={"include[0]": "configuration.recipient", "include[1]": "requirements"},
        )
        account = parse_response(response, AccountBody)
        statuses = {account.transfers_status, account.payouts_status}
        if statuses == {"active"}:
            return AccountReadiness.ACTIVE
        if statuses & {"rejected", "unsupported"}:
            return AccountReadiness.REJECTED
        return AccountReadiness.INCOMPLETE

    async def create_transfer(self, payout_id: UUID, account_id: str, amount_yen: int) -> str:
        response = await self._send_request(
            "POST",
            "/v1/transfers",
            headers={"Idempotency-Key": str(payout_id)},
            data={
                "amount": amount_yen,
                "currency": CURRENCY,
                "destination": account_id,
                "transfer_group": str(payout_id),
            },
        )
        return parse_response(response, ObjectBody).id

    async def find_transfer(self, payout_id: UUID, account_id: str) -> str | None:
        response = await self._send_request(
            "GET",
            "/v1/transfers",
            params={"transfer_group": str(payout_id), "destination": account_id},
        )
        transfers = parse_response(response, TransferListBody).data
        return transfers[0].id if transfers else None

    async def list_latest_payout_ids(self) -> set[UUID]:
        response = await self._send_request(
            "GET", "/v1/transfers", params={"limit": MAX_LIST_LIMIT}
        )
        groups = {item.transfer_group for item in parse_response(response, TransferListBody).data}
        return {group for group in groups if isinstance(group, UUID)}

    async def get_balance_yen(self) -> int:
        balance = parse_response(await self._send_request("GET", "/v1/balance"), BalanceBody)
        return sum(item.amount for item in balance.available if item.currency == CURRENCY)

    async def _send_request(self, method: str, path: str, **options: Any) -> httpx.Response:
        attempt = 1
        while True:
            await self._rate_limiter.acquire_permit()
            try:
                response = await self._client.request(method, path, **options)
            except httpx.RequestError as error:
                if attempt == MAX_ATTEMPTS:
                    raise ProviderUnavailableError("connection_error") from error
            else:
                if attempt == MAX_ATTEMPTS or not should_retry_request(response):
                    return response
            await asyncio.sleep(self._retry_delay_seconds * 2**attempt * random.uniform(0.25, 0.5))
            attempt += 1
