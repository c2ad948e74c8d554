from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from tsuide.audit.service import record_audit_event
from tsuide.auth.dependencies import CurrentOperator
from tsuide.dependencies import NowDep, ReadSessionDep, ResourcesDep, SessionDep
from tsuide.errors import ConflictError, ErrorCode, ServiceUnavailableError
from tsuide.pagination import Page, PageRequestDep
from tsuide.payouts import queries
from tsuide.payouts.accounts import limit_provider_wait
from tsuide.payouts.batches import create_batch, process_unfinished_batch
from tsuide.payouts.schemas import PayoutBatchSummary, PayoutFailure, PayoutPreview, WaitingWorker

router = APIRouter(prefix="/operator", tags=["operator_payouts"])


@router.get("/payouts/preview")
async def get_payout_preview(
    _: CurrentOperator, resources: ResourcesDep, session: ReadSessionDep, now: NowDep
) -> PayoutPreview:
    # The session takes its connection at the first query, which is after the provider's answer.
    balance_yen = None
    with suppress(ServiceUnavailableError):
        async with limit_provider_wait():
            balance_yen = await resources.payout_provider.get_balance_yen()
    return await queries.fetch_payout_preview(session, now, balance_yen)


@router.get("/payouts/waiting-workers")
async def list_waiting_workers(
    _: CurrentOperator, session: ReadSessionDep, page_request: PageRequestDep
) -> Page[WaitingWorker]:
    return await queries.fetch_waiting_workers_page(session, page_request)


@router.post("/payout-batches", status_code=202)
async def start_payout_batch(
    operator: CurrentOperator,
    resources: ResourcesDep,
    session: SessionDep,
    now: NowDep,
    background_tasks: BackgroundTasks,
) -> PayoutBatchSummary:
    """Return before the first transfer. Poll the batch for its progress."""
    batch = await create_batch(session, now, operator.id)
    if batch is None:
        raise ConflictError(ErrorCode.PAYOUT_BATCH_RUNNING, "another payout batch is unfinished")
    record_audit_event(session, operator.id, "payout_batch_started", batch.id, now)
    background_tasks.add_task(process_unfinished_batch, resources)
    return PayoutBatchSummary.model_validate(batch)


@router.get("/payout-batches")
async def list_payout_batches(
    _: CurrentOperator, session: ReadSessionDep, page_request: PageRequestDep
) -> Page[PayoutBatchSummary]:
    return await queries.fetch_batches_page(session, page_request)


@router.get("/payout-batches/{batch_id}")
async def get_payout_batch(
    batch_id: UUID, _: CurrentOperator, session: ReadSessionDep
) -> PayoutBatchSummary:
    return await queries.fetch_batch(session, batch_id)


@router.get("/payout-batches/{batch_id}/failures")
async def list_payout_failures(
    batch_id: UUID, _: CurrentOperator, session: ReadSessionDep, page_request: PageRequestDep
) -> Page[PayoutFailure]:
    batch = await queries.fetch_batch(session, batch_id)
    return await queries.fetch_failures_page(session, batch.id, page_request)
