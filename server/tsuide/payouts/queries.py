"""Reads payouts for a worker, and amounts due and batches for an operator."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, exists, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from tsuide.earnings.models import IS_UNPAID, Earning
from tsuide.earnings.queries import fetch_payout_earnings
from tsuide.errors import NotFoundError
from tsuide.pagination import Page, PageRequest, fetch_page
from tsuide.payouts.models import (
    Payout,
    PayoutAccount,
    PayoutAccountStatus,
    PayoutBatch,
    PayoutBatchItem,
)
from tsuide.payouts.schedule import get_next_payout_time
from tsuide.payouts.schemas import (
    PayoutBatchSummary,
    PayoutDetail,
    PayoutFailure,
    PayoutItem,
    PayoutPreview,
    WaitingWorker,
)
from tsuide.users.models import User

UNPAID_TOTALS = (
    select(
        Earning.worker_id,
        func.sum(Earning.amount_yen).label("unpaid_yen"),
    )
    .where(IS_UNPAID)
    .group_by(Earning.worker_id)
    .subquery()
)
UNPAID_WORKERS = UNPAID_TOTALS.outerjoin(
    PayoutAccount, PayoutAccount.user_id == UNPAID_TOTALS.c.worker_id
)
ACCOUNT_STATUS = func.coalesce(PayoutAccount.status, PayoutAccountStatus.NONE)
IS_ENABLED = ACCOUNT_STATUS == PayoutAccountStatus.ENABLED

OTHER_EARNING = aliased(Earning)
IS_OTHER_UNPAID = and_(
    OTHER_EARNING.worker_id == Earning.worker_id, OTHER_EARNING.paid_at.is_(None)
)
IS_OTHER_OLDER = tuple_(OTHER_EARNING.created_at, OTHER_EARNING.id) < tuple_(
    Earning.created_at, Earning.id
)
# It walks each worker's oldest unpaid earning, so that a page reads only its own workers.
WAITING_WORKERS_QUERY = (
    select(
        User.id,
        User.full_name,
        User.email,
        ACCOUNT_STATUS.label("account_status"),
        Earning.created_at.label("waiting_since"),
        select(func.sum(OTHER_EARNING.amount_yen)).where(IS_OTHER_UNPAID).label("unpaid_yen"),
    )
    .join_from(Earning, User)
    .outerjoin(PayoutAccount, PayoutAccount.user_id == Earning.worker_id)
    .where(IS_UNPAID, ~IS_ENABLED, ~exists().where(IS_OTHER_UNPAID, IS_OTHER_OLDER))
)


async def fetch_payouts_page(
    session: AsyncSession, worker_id: UUID, page_request: PageRequest
) -> Page[PayoutItem]:
    rows, next_cursor = await fetch_page(
        session,
        select(*Payout.__table__.columns).where(Payout.worker_id == worker_id),
        page_request,
        sort_time=Payout.created_at,
        sort_id=Payout.id,
        newest_first=True,
    )
    return Page(items=[PayoutItem.model_validate(row) for row in rows], next_cursor=next_cursor)


async def fetch_payout_detail(
    session: AsyncSession, worker_id: UUID, payout_id: UUID
) -> PayoutDetail:
    payout = await session.get(Payout, payout_id)
    if payout is None or payout.worker_id != worker_id:
        raise NotFoundError("payout", payout_id)
    earnings = await fetch_payout_earnings(session, payout_id)
    return PayoutDetail(**vars(PayoutItem.model_validate(payout)), earnings=earnings)


async def fetch_payout_preview(
    session: AsyncSession, now: datetime, balance_yen: int | None
) -> PayoutPreview:
    totals = await session.execute(
        select(
            func.sum(UNPAID_TOTALS.c.unpaid_yen).filter(IS_ENABLED),
            func.count().filter(IS_ENABLED),
            func.sum(UNPAID_TOTALS.c.unpaid_yen).filter(~IS_ENABLED),
            func.count().filter(~IS_ENABLED),
        ).select_from(UNPAID_WORKERS)
    )
    due_yen, due_worker_count, waiting_yen, waiting_worker_count = totals.one()

    refusals = await session.execute(
        select(func.sum(Payout.amount_yen), func.max(Payout.retryable_at)).where(
            Payout.retryable_at > now
        )
    )
    retry_blocked_yen, retryable_at = refusals.one()

    return PayoutPreview(
        due_yen=due_yen or 0,
        due_worker_count=due_worker_count,
        waiting_yen=waiting_yen or 0,
        waiting_worker_count=waiting_worker_count,
        retry_blocked_yen=retry_blocked_yen or 0,
        retryable_at=retryable_at,
        balance_yen=balance_yen,
        next_payout_at=get_next_payout_time(now),
    )


async def fetch_waiting_workers_page(
    session: AsyncSession, page_request: PageRequest
) -> Page[WaitingWorker]:
    rows, next_cursor = await fetch_page(
        session,
        WAITING_WORKERS_QUERY,
        page_request,
        sort_time=Earning.created_at,
        sort_id=Earning.worker_id,
        newest_first=False,
        has_opaque_limit=True,
    )
    return Page(items=[WaitingWorker.model_validate(row) for row in rows], next_cursor=next_cursor)


async def fetch_batches_page(
    session: AsyncSession, page_request: PageRequest
) -> Page[PayoutBatchSummary]:
    rows, next_cursor = await fetch_page(
        session,
        select(*PayoutBatch.__table__.columns),
        page_request,
        sort_time=PayoutBatch.started_at,
        sort_id=PayoutBatch.id,
        newest_first=True,
    )
    batches = [PayoutBatchSummary.model_validate(row) for row in rows]
    return Page(items=batches, next_cursor=next_cursor)


async def fetch_batch(session: AsyncSession, batch_id: UUID) -> PayoutBatchSummary:
    batch = await session.get(PayoutBatch, batch_id)
    if batch is None:
        raise NotFoundError("payout batch", batch_id)
    return PayoutBatchSummary.model_validate(batch)


async def fetch_failures_page(
    session: AsyncSession, batch_id: UUID, page_request: PageRequest
) -> Page[PayoutFailure]:
    rows, next_cursor = await fetch_page(
        session,
        select(*PayoutBatchItem.__table__.columns, User.id, User.full_name)
        .join(User, User.id == PayoutBatchItem.worker_id)
        .where(PayoutBatchItem.batch_id == batch_id, PayoutBatchItem.error_code.is_not(None)),
        page_request,
        sort_time=PayoutBatchItem.processed_at,
        sort_id=PayoutBatchItem.worker_id,
        newest_first=False,
    )
    return Page(items=[PayoutFailure.model_validate(row) for row in rows], next_cursor=next_cursor)
