"""Reads a worker's earnings."""

from datetime import datetime
from itertools import groupby
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from tsuide.assignments.models import AWAITING_DECISION_STATUSES, Assignment
from tsuide.earnings.models import IS_UNPAID, Earning, EarningStatus
from tsuide.earnings.schemas import EarningItem, MonthlyEarnings, YearlyEarnings
from tsuide.pagination import Page, PageRequest, fetch_page


async def sum_earnings(session: AsyncSession, *conditions: ColumnElement[bool]) -> int:
    return await session.scalar(select(func.sum(Earning.amount_yen)).where(*conditions)) or 0


async def sum_unpaid_yen(session: AsyncSession, worker_id: UUID) -> int:
    return await sum_earnings(session, Earning.worker_id == worker_id, IS_UNPAID)


async def sum_paid_yen(session: AsyncSession, worker_id: UUID) -> int:
    return await sum_earnings(
        session, Earning.worker_id == worker_id, Earning.status == EarningStatus.PAID
    )


async def sum_pending_yen(session: AsyncSession, worker_id: UUID) -> int:
    query = select(func.sum(Assignment.reward_yen)).where(
        Assignment.worker_id == worker_id, Assignment.status.in_(AWAITING_DECISION_STATUSES)
    )
    return await session.scalar(query) or 0


def select_earning_items(condition: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    return (
        select(*Earning.__table__.columns, Assignment.title, Assignment.category)
        .join(Assignment, Assignment.id == Earning.assignment_id)
        .where(condition)
    )


async def fetch_earnings_page(
    session: AsyncSession, worker_id: UUID, page_request: PageRequest
) -> Page[EarningItem]:
    rows, next_cursor = await fetch_page(
        session,
        select_earning_items(Earning.worker_id == worker_id),
        page_request,
        sort_time=Earning.created_at,
        sort_id=Earning.id,
        newest_first=True,
    )
    return Page(items=[EarningItem.model_validate(row) for row in rows], next_cursor=next_cursor)


async def fetch_payout_earnings(session: AsyncSession, payout_id: UUID) -> list[EarningItem]:
    query = select_earning_items(Earning.payout_id == payout_id)
    rows = await session.execute(query.order_by(Earning.created_at.desc(), Earning.id.desc()))
    return [EarningItem.model_validate(row) for row in rows]


def truncate_to_japan_month(column: QueryableAttribute[Any]) -> ColumnElement[datetime]:
    return func.date_trunc("month", func.timezone("Asia/Tokyo", column))


async def fetch_yearly_earnings(session: AsyncSession, worker_id: UUID) -> list[YearlyEarnings]:
    """Return the years and months that have an approval or a transfer, newest first."""
    approvals = select(
        truncate_to_japan_month(Earning.created_at).label("month_start"),
        Earning.amount_yen.label("earned_yen"),
        literal(0).label("paid_yen"),
        literal(1).label("task_count"),
    ).where(Earning.worker_id == worker_id)
    transfers = select(
        truncate_to_japan_month(Earning.paid_at), literal(0), Earning.amount_yen, literal(0)
    ).where(Earning.worker_id == worker_id, Earning.status == EarningStatus.PAID)
    entries = union_all(approvals, transfers).subquery().c
    rows = await session.execute(
        select(
            entries.month_start,
            func.sum(entries.earned_yen).label("earned_yen"),
            func.sum(entries.paid_yen).label("paid_yen"),
            func.sum(entries.task_count).label("task_count"),
        )
        .group_by(entries.month_start)
        .order_by(entries.month_start.desc())
    )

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
