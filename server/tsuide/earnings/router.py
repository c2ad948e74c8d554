from fastapi import APIRouter

from tsuide.auth.dependencies import CurrentWorker
from tsuide.dependencies import NowDep, ReadSessionDep
from tsuide.earnings import queries
from tsuide.earnings.schemas import EarningItem, EarningsSummary, YearlyEarnings
from tsuide.pagination import Page, PageRequestDep

router = APIRouter(prefix="/earnings", tags=["earnings"])


@router.get("")
async def list_earnings(
    worker: CurrentWorker, session: ReadSessionDep, page_request: PageRequestDep
) -> Page[EarningItem]:
    return await queries.fetch_earnings_page(session, worker.id, page_request)


@router.get("/summary")
async def get_earnings_summary(
    worker: CurrentWorker, session: ReadSessionDep, now: NowDep
) -> EarningsSummary:
    return await queries.fetch_earnings_summary(session, worker.id, now)


@router.get("/totals")
async def list_yearly_earnings(
    worker: CurrentWorker, session: ReadSessionDep
) -> list[YearlyEarnings]:
    return await queries.fetch_yearly_earnings(session, worker.id)
