"""The part of Stripe Connect's HTTP API that the server uses, on FakePayoutApi."""

import hashlib
from collections.abc import Callable
from datetime import timedelta
from typing import Annotated

import httpx
from fastapi import APIRouter, Depends, FastAPI, Form, Header, Query, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel

from dev.payouts.onboarding import create_onboarding_router
from dev.payouts.requests import AccountLinkRequest, AccountRequest, TransferQuery, TransferRequest
from dev.payouts.state import FakePayoutApi, Record
from tsuide.payouts.provider import TRANSFER_REPLAY_PERIOD
from tsuide.payouts.stripe import API_VERSION

FAKE_API_KEY = "development-only-payout-key"
LINK_LIFETIME = timedelta(minutes=5)

IdempotencyKey = Annotated[str, Header(alias="Idempotency-Key")]


class FakeApiError(Exception):
    def __init__(self, status_code: int, code: str) -> None:
        self.status_code = status_code
        self.body = {"error": {"code": code}}


def get_account(fake: FakePayoutApi, account_id: str) -> Record:
    if account_id not in fake.records["accounts"]:
        raise FakeApiError(404, "resource_missing")
    return fake.records["accounts"][account_id]


def execute_once(
    fake: FakePayoutApi, idempotency_key: str, request: BaseModel, execute: Callable[[], Record]
) -> JSONResponse:
    """Replay the first response for the key, a refusal included, until the key expires."""
    request_digest = hashlib.sha256(request.model_dump_json().encode()).hexdigest()
    stored = fake.find_unexpired_record("responses", idempotency_key)
    if stored is None:
        try:
            stored = {"status_code": 200, "body": execute()}
        except FakeApiError as error:
            stored = {"status_code": error.status_code, "body": error.body}
        stored["request_digest"] = request_digest
        stored["expires_at"] = fake.compute_expiry(TRANSFER_REPLAY_PERIOD)
        fake.save_record("responses", idempotency_key, stored)
    if stored["request_digest"] != request_digest:
        raise FakeApiError(400, "idempotency_error")
    return JSONResponse(stored["body"], stored["status_code"])


def execute_transfer(fake: FakePayoutApi, request: TransferRequest) -> Record:
    if get_account(fake, request.destination)["status"] != "active":
        raise FakeApiError(400, "insufficient_capabilities_for_transfer")
    if request.amount > fake.get_balance_yen():
        raise FakeApiError(400, "balance_insufficient")
    fake.set_balance_yen(fake.get_balance_yen() - request.amount)
    return fake.create_record("transfers", "tr", request.model_dump())


def create_api_router(fake: FakePayoutApi) -> APIRouter:
    async def admit_request(request: Request) -> None:
        if fake.request_hook:
            await fake.request_hook(request.method, request.url.path)
        if not fake.is_reachable:
            raise httpx.ConnectError("FakePayoutApi.is_reachable is False")
        if request.headers.get("Authorization") != f"Bearer {FAKE_API_KEY}":
            raise FakeApiError(401, "api_key_invalid")
        if request.headers.get("Stripe-Version") != API_VERSION:
            raise FakeApiError(400, "invalid_api_version")

    router = APIRouter(dependencies=[Depends(admit_request)])

    @router.post("/v2/core/accounts")
    async def create_account(request: AccountRequest, key: IdempotencyKey) -> JSONResponse:
        # A new account is restricted until its requirements are met.
        fields = {"status": "restricted"}
        return execute_once(
            fake, key, request, lambda: fake.create_record("accounts", "acct", fields)
        )

    @router.get("/v2/core/accounts/{account_id}")
    async def retrieve_account(account_id: str, request: Request) -> Record:
        capability = {"status": get_account(fake, account_id)["status"]}
        if "configuration.recipient" not in request.query_params.values():
            return {"id": account_id, "configuration": None}
        capabilities = {"stripe_balance": {"stripe_transfers": capability, "payouts": capability}}
        return {"id": account_id, "configuration": {"recipient": {"capabilities": capabilities}}}

    @router.post("/v2/core/account_links")
    async def create_account_link(request: AccountLinkRequest) -> Record:
        fields = {
            "account_id": get_account(fake, request.account)["id"],
            "expires_at": fake.compute_expiry(LINK_LIFETIME),
            **request.use_case.account_onboarding.model_dump(),
        }
        link = fake.create_record("links", "link", fields)
        return {"url": f"{fake.base_url}/onboarding/{link['id']}"}

    @router.post("/v1/transfers")
    async def create_transfer(
        request: Annotated[TransferRequest, Form()], key: IdempotencyKey
    ) -> JSONResponse:
        fault = fake.transfer_faults.popleft() if fake.transfer_faults else None
        if fault == "refuse":
            raise FakeApiError(400, "transfers_not_allowed")
        if fault == "rate_limit":
            raise FakeApiError(429, "rate_limit")
        response = execute_once(fake, key, request, lambda: execute_transfer(fake, request))
        if fault == "drop_response":
            raise httpx.ReadError("injected fault: drop_response")
        return response

    @router.get("/v1/transfers")
    async def list_transfers(query: Annotated[TransferQuery, Query()]) -> Record:
        matches = [
            transfer
            for transfer in reversed(fake.list_transfers())
            if query.transfer_group in (None, transfer["transfer_group"])
            and query.destination in (None, transfer["destination"])
        ]
        return {"data": matches[: query.limit]}

    @router.get("/v1/balance")
    async def retrieve_balance() -> Record:
        return {"available": [{"amount": fake.get_balance_yen(), "currency": "jpy"}]}

    return router


def create_fake_payout_app(fake: FakePayoutApi) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.include_router(create_api_router(fake))
    app.include_router(create_onboarding_router(fake))

    @app.exception_handler(FakeApiError)
    async def handle_api_error(_: Request, error: FakeApiError) -> JSONResponse:
        return JSONResponse(error.body, error.status_code)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(_: Request, error: RequestValidationError) -> JSONResponse:
        return JSONResponse({"error": {"code": "parameter_invalid", "message": str(error)}}, 400)

    return app
