from fastapi import APIRouter

from tsuide.auth.dependencies import CurrentWorker
from tsuide.dependencies import NowDep, SessionDep
from tsuide.earnings import queries
from tsuide.earnings.schemas import EarningItem, EarningsSummary, YearlyEarnings
from tsuide.pagination import Page, PageRequestDep
from tsuide.payouts.schedule import get_next_payout_time

router = APIRouter(prefix="/earnings", tags=["earnings"])


@router.get("")
async def list_earnings(
    worker: CurrentWorker, session: SessionDep, page_request: PageRequestDep
) -> Page[EarningItem]:
    return await queries.fetch_earnings_page(session, worker.id, page_request)


@router.get("/summary")
async def get_earnings_summary(
    worker: CurrentWorker, session: SessionDep, now: NowDep
) -> EarningsSummary:
    return EarningsSummary(
        pending_yen=await queries.sum_pending_yen(session, worker.id),
        unpaid_yen=await queries.sum_unpaid_yen(session, worker.id),
        paid_yen=await queries.sum_paid_yen(session, worker.id),
        next_payout_at=get_next_payout_time(now),
    )


@router.get("/totals")
async def list_yearly_earnings(worker: CurrentWorker, session: SessionDep) -> list[YearlyEarnings]:
    return await queries.fetch_yearly_earnings(session, worker.id)
