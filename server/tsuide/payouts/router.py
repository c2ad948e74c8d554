from datetime import timedelta
from pathlib import Path
from string import Template
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from tsuide.auth.dependencies import CurrentWorker
from tsuide.dependencies import ReadSessionDep, ResourcesDep
from tsuide.pagination import Page, PageRequestDep
from tsuide.payouts import accounts, queries
from tsuide.payouts.schemas import OnboardingLink, PayoutAccountState, PayoutDetail, PayoutItem

RETURN_PAGE_PATH = "/payout-account/return"
APP_RETURN_URL = "tsuide://bank-account"
RETURN_PAGE_TEMPLATE = Template(Path(__file__).with_name("return_page.html").read_text("utf-8"))

router = APIRouter(tags=["payouts"])


@router.get("/payout-account")
async def get_payout_account(worker: CurrentWorker, resources: ResourcesDep) -> PayoutAccountState:
    """Re-read the status from the provider at most once a minute."""
    return await accounts.load_account_state(resources, worker.id, accounts.STATUS_MAX_AGE)


@router.post("/payout-account/refresh")
async def refresh_payout_account(
    worker: CurrentWorker, resources: ResourcesDep
) -> PayoutAccountState:
    """Re-read the status from the provider now, for example on return from onboarding."""
    return await accounts.load_account_state(resources, worker.id, max_age=timedelta())


@router.post("/payout-account/onboarding-link")
async def create_onboarding_link(worker: CurrentWorker, resources: ResourcesDep) -> OnboardingLink:
    return_url = resources.settings.public_url.rstrip("/") + RETURN_PAGE_PATH
    async with accounts.limit_provider_wait():
        account_id = await accounts.get_or_create_provider_account(resources, worker.id)
        url = await resources.payout_provider.create_onboarding_link(account_id, return_url)
    return OnboardingLink(url=url, app_return_url=APP_RETURN_URL)


@router.get(RETURN_PAGE_PATH, include_in_schema=False)
async def get_onboarding_return_page() -> HTMLResponse:
    """The provider redirects only to HTTPS addresses, so this page forwards to the app."""
    return HTMLResponse(RETURN_PAGE_TEMPLATE.substitute(app_return_url=APP_RETURN_URL))


@router.get("/payouts")
async def list_payouts(
    worker: CurrentWorker, session: ReadSessionDep, page_request: PageRequestDep
) -> Page[PayoutItem]:
    return await queries.fetch_payouts_page(session, worker.id, page_request)


@router.get("/payouts/{payout_id}")
async def get_payout(
    payout_id: UUID, worker: CurrentWorker, session: ReadSessionDep
) -> PayoutDetail:
    return await queries.fetch_payout_detail(session, worker.id, payout_id)
