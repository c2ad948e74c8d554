"""Reads a worker's earnings."""

from datetime import datetime, timedelta
from itertools import groupby
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from tsuide.assignments.models import AWAITING_DECISION_STATUSES, Assignment
from tsuide.earnings.models import IS_UNPAID, Earning, EarningStatus
from tsuide.earnings.schemas import EarningItem, EarningsSummary, MonthlyEarnings, YearlyEarnings
from tsuide.pagination import Page, PageRequest, fetch_page
from tsuide.payouts.schedule import get_next_payout_time

IS_OWN_EARNING = Earning.worker_id == bindparam("worker_id")
EARNED_YEN_QUERY = select(func.coalesce(func.sum(Earning.amount_yen), 0)).where(IS_OWN_EARNING)
UNPAID_YEN_QUERY = EARNED_YEN_QUERY.where(IS_UNPAID)
PENDING_YEN_QUERY = select(func.coalesce(func.sum(Assignment.reward_yen), 0)).where(
    Assignment.worker_id == bindparam("worker_id"),
    Assignment.status.in_(AWAITING_DECISION_STATUSES),
)
EARNING_ITEMS_QUERY = select(
    *Earning.__table__.columns, Assignment.title, Assignment.category
).join(Assignment, Assignment.id == Earning.assignment_id)
# One statement has one snapshot, so an amount that is being approved or paid is counted once.
SUMMARY_QUERY = select(
    PENDING_YEN_QUERY.label("pending_yen"),
    UNPAID_YEN_QUERY.label("unpaid_yen"),
    EARNED_YEN_QUERY.where(Earning.status == EarningStatus.PAID).label("paid_yen"),
)


async def sum_unpaid_yen(session: AsyncSession, worker_id: UUID) -> int:
    return (await session.execute(UNPAID_YEN_QUERY, {"worker_id": worker_id})).scalar_one()


async def fetch_earnings_summary(
    session: AsyncSession, worker_id: UUID, now: datetime
) -> EarningsSummary:
    totals = (await session.execute(SUMMARY_QUERY, {"worker_id": worker_id})).one()
    return EarningsSummary(**totals._asdict(), next_payout_at=get_next_payout_time(now))


async def fetch_earnings_page(
    session: AsyncSession, worker_id: UUID, page_request: PageRequest
) -> Page[EarningItem]:
    rows, next_cursor = await fetch_page(
        session,
        EARNING_ITEMS_QUERY.where(Earning.worker_id == worker_id),
        page_request,
        sort_time=Earning.created_at,
        sort_id=Earning.id,
        newest_first=True,
    )
    return Page(items=[EarningItem.model_validate(row) for row in rows], next_cursor=next_cursor)


async def fetch_payout_earnings(session: AsyncSession, payout_id: UUID) -> list[EarningItem]:
    query = EARNING_ITEMS_QUERY.where(Earning.payout_id == payout_id)
    rows = await session.execute(query.order_by(Earning.created_at.desc(), Earning.id.desc()))
    return [EarningItem.model_validate(row) for row in rows]


def truncate_to_japan_month(column: QueryableAttribute[Any]) -> ColumnElement[datetime]:
    # Japan has no daylight saving time, and PostgreSQL would look up a zone name for each row.
    return func.date_trunc("month", func.timezone(timedelta(hours=9), column))


MONTHLY_ENTRIES = union_all(
    select(
        truncate_to_japan_month(Earning.created_at).label("month_start"),
        Earning.amount_yen.label("earned_yen"),
        literal(0).label("paid_yen"),
        literal(1).label("task_count"),
    ).where(IS_OWN_EARNING),
    select(
        truncate_to_japan_month(Earning.paid_at), literal(0), Earning.amount_yen, literal(0)
    ).where(IS_OWN_EARNING, Earning.status == EarningStatus.PAID),
).subquery()
MONTHLY_TOTALS_QUERY = (
    select(
        MONTHLY_ENTRIES.c.month_start,
        func.sum(MONTHLY_ENTRIES.c.earned_yen).label("earned_yen"),
        func.sum(MONTHLY_ENTRIES.c.paid_yen).label("paid_yen"),
        func.sum(MONTHLY_ENTRIES.c.task_count).label("task_count"),
    )
    .group_by(MONTHLY_ENTRIES.c.month_start)
    .order_by(MONTHLY_ENTRIES.c.month_start.desc())
)


async def fetch_yearly_earnings(session: AsyncSession, worker_id: UUID) -> list[YearlyEarnings]:
    """Return the years and months that have an approval or a transfer, newest first."""
    rows = await session.execute(MONTHLY_TOTALS_QUERY, {"worker_id": worker_id})
    years = []
    for year, year_rows in groupby(rows, lambda row: row.month_start.year):
        months = [
            MonthlyEarnings(
                month=row.month_start.month,
                earned_yen=row.earned_yen,
                paid_yen=row.paid_yen,
                task_count=row.task_count,
            )
            for row in year_rows
        ]
        years.append(
            YearlyEarnings(
                year=year,
                months=months,
                earned_yen=sum(month.earned_yen for month in months),
                paid_yen=sum(month.paid_yen for month in months),
                task_count=sum(month.task_count for month in months),
            )
        )
    return years
