from datetime import datetime
from uuid import UUID

from tsuide.earnings.models import EarningStatus
from tsuide.schemas import ResponseModel
from tsuide.tasks.models import TaskCategory


class EarningsSummary(ResponseModel):
    pending_yen: int
    unpaid_yen: int
    paid_yen: int
    next_payout_at: datetime


class EarningItem(ResponseModel):
    """`title` and `category` are the task's, as they were at Apply."""

    id: UUID
    assignment_id: UUID
    title: str
    category: TaskCategory
    amount_yen: int
    status: EarningStatus
    payout_id: UUID | None
    created_at: datetime
    paid_at: datetime | None


class EarningTotals(ResponseModel):
    """`earned_yen` and `task_count` go by the approval date, `paid_yen` by the transfer date."""

    earned_yen: int
    paid_yen: int
    task_count: int


class MonthlyEarnings(EarningTotals):
    month: int


class YearlyEarnings(EarningTotals):
    year: int
    months: list[MonthlyEarnings]
