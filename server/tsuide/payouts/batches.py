"""Creates, processes and recovers payout batches."""

import asyncio
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import exists, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.earnings.models import IS_UNPAID, Earning
from tsuide.earnings.queries import sum_unpaid_yen
from tsuide.payouts.models import (
    Payout,
    PayoutAccount,
    PayoutBatch,
    PayoutBatchItem,
    PayoutOutcome,
)
from tsuide.payouts.provider import PayoutProviderError
from tsuide.payouts.restore_guard import has_unknown_transfers
from tsuide.payouts.schedule import get_previous_payout_time
from tsuide.payouts.transfers import pay_worker
from tsuide.resources import Resources
from tsuide.scheduler import try_advisory_lock

logger = structlog.get_logger()

BATCH_LOCK_NAME = "payout_batch"
# Sustains 80 requests a second while a request and its database work take up to 800 ms.
CONCURRENT_WORKER_COUNT = 64
# Keeps the recovery job from racing with the weekly job at the due time.
MISSED_BATCH_DELAY = timedelta(minutes=5)

# An outcome and its error code.
ItemResult = tuple[PayoutOutcome, str | None]


async def run_payout_batch(resources: Resources) -> None:
    """Start a batch unless one is unfinished, and process it to the end."""
    async with resources.session_factory.begin() as session:
        await create_batch(session, resources.clock.get_current_time(), operator_id=None)
    await process_unfinished_batch(resources)


async def recover_payout_batch(resources: Resources) -> None:
    """Resume an interrupted batch, then run a weekly batch that no process was up to run."""
    await process_unfinished_batch(resources)
    async with resources.read_session_factory() as session:
        is_missed = await is_weekly_batch_missed(session, resources.clock.get_current_time())
    if is_missed:
        await run_payout_batch(resources)


async def is_weekly_batch_missed(session: AsyncSession, now: datetime) -> bool:
    due_at = get_previous_payout_time(now - MISSED_BATCH_DELAY)
    was_money_due = exists().where(IS_UNPAID, Earning.created_at < due_at)
    has_run = exists().where(PayoutBatch.started_at >= due_at)
    return bool(await session.scalar(select(was_money_due & ~has_run)))


async def create_batch(
    session: AsyncSession, now: datetime, operator_id: UUID | None
) -> PayoutBatch | None:
    """Return None while another batch is unfinished."""
    batch: PayoutBatch | None = await session.scalar(
        insert(PayoutBatch)
        .values(operator_id=operator_id, started_at=now)
        .on_conflict_do_nothing()
        .returning(PayoutBatch)
    )
    return batch


async def add_batch_items(session: AsyncSession, batch_id: UUID) -> None:
    """List the workers with unpaid earnings, unless a resumed batch already has its list."""
    batch = await session.get_one(PayoutBatch, batch_id, with_for_update=True)
    if batch.worker_count > 0 or batch.finished_at is not None:
        return
    # The stored status may be stale, so accounts that are not enabled are included too.
    workers = select(literal(batch.id), PayoutAccount.user_id).where(
        PayoutAccount.provider_account_id.is_not(None),
        exists().where(Earning.worker_id == PayoutAccount.user_id, IS_UNPAID),
    )
    await session.execute(insert(PayoutBatchItem).from_select(["batch_id", "worker_id"], workers))
    item_count = select(func.count()).where(PayoutBatchItem.batch_id == batch.id)
    batch.worker_count = (await session.execute(item_count)).scalar_one()


async def process_unfinished_batch(resources: Resources) -> None:
    """Do nothing if there is no such batch, or if another process is working on it."""
    async with resources.read_session_factory() as session:
        batch_id = await session.scalar(
            select(PayoutBatch.id).where(PayoutBatch.finished_at.is_(None))
        )
    if batch_id is None:
        return
    async with try_advisory_lock(resources, BATCH_LOCK_NAME) as is_acquired:
        if is_acquired:
            await process_batch(resources, batch_id)


async def process_batch(resources: Resources, batch_id: UUID) -> None:
    async with resources.session_factory.begin() as session:
        await add_batch_items(session, batch_id)
        result = await session.execute(
            select(PayoutAccount.user_id, PayoutAccount.provider_account_id)
            .select_from(PayoutBatchItem)
            .join(PayoutAccount, PayoutAccount.user_id == PayoutBatchItem.worker_id)
            .where(PayoutBatchItem.batch_id == batch_id, PayoutBatchItem.outcome.is_(None))
        )
        accounts = result.all()
    batch_failure = await find_batch_failure(resources) if accounts else None
    remaining_accounts = iter(accounts)

    async def process_remaining_items() -> None:
        for account in remaining_accounts:
            item_result = batch_failure or await try_pay_worker(
                resources, batch_id, account.user_id, account.provider_account_id
            )
            await record_item_result(resources, batch_id, account.user_id, item_result)

    async with asyncio.TaskGroup() as task_group:
        for _ in range(CONCURRENT_WORKER_COUNT):
            task_group.create_task(process_remaining_items())

    async with resources.session_factory.begin() as session:
        await session.execute(
            update(PayoutBatch)
            .where(PayoutBatch.id == batch_id, PayoutBatch.finished_at.is_(None))
            .values(finished_at=resources.clock.get_current_time())
        )


async def find_batch_failure(resources: Resources) -> ItemResult | None:
    """Return the result for every item, if the batch must send nothing."""
    try:
        if await has_unknown_transfers(resources):
            return PayoutOutcome.INTERNAL_ERROR, "unknown_transfers"
    except PayoutProviderError as error:
        return PayoutOutcome.PROVIDER_UNAVAILABLE, error.code
    return None


async def try_pay_worker(
    resources: Resources, batch_id: UUID, worker_id: UUID, provider_account_id: str
) -> ItemResult:
    """Return a failure instead of raising it, so that the other workers are still paid."""
    try:
        return await pay_worker(resources, batch_id, worker_id, provider_account_id)
    except PayoutProviderError as error:
        return PayoutOutcome.PROVIDER_UNAVAILABLE, error.code
    except Exception as error:
        logger.exception("payout_failed_unexpectedly", worker_id=str(worker_id))
        return PayoutOutcome.INTERNAL_ERROR, type(error).__name__


async def record_item_result(
    resources: Resources, batch_id: UUID, worker_id: UUID, result: ItemResult
) -> None:
    async with resources.session_factory.begin() as session:
        item = await session.get_one(PayoutBatchItem, (batch_id, worker_id), with_for_update=True)
        if item.outcome is None:
            item.outcome, item.error_code = result
            item.processed_at = resources.clock.get_current_time()
            await count_processed_item(session, item)


async def count_processed_item(session: AsyncSession, item: PayoutBatchItem) -> None:
    if item.outcome == PayoutOutcome.PAID:
        counter = PayoutBatch.paid_count
    elif item.outcome == PayoutOutcome.ACCOUNT_NOT_ENABLED:
        counter = PayoutBatch.skipped_count
    else:
        counter = PayoutBatch.failed_count
        item.unpaid_yen = await sum_unpaid_yen(session, item.worker_id)
        item.retryable_at = await session.scalar(
            select(func.max(Payout.retryable_at)).where(Payout.worker_id == item.worker_id)
        )
    await session.execute(
        update(PayoutBatch).where(PayoutBatch.id == item.batch_id).values({counter: counter + 1})
    )
