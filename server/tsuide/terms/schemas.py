from datetime import datetime
from typing import Literal

from tsuide.schemas import ResponseModel
from tsuide.tasks.models import TaskCategory


class AssignmentTerms(ResponseModel):
    """`worker_name` is the account's current name."""

    provider_name: str
    worker_name: str | None
    applied_at: datetime
    title: str
    category: TaskCategory
    step_texts: list[str]
    required_equipment: list[str]
    est_minutes: int
    min_photos: int
    address: str
    deadline_at: datetime
    reward_yen: int
    review_period_days: int
    payment_due_at: datetime
    payment_method: Literal["bank_transfer"] = "bank_transfer"


class OverduePayments(ResponseModel):
    earning_count: int
    amount_yen: int


class OverdueWork(ResponseModel):
    """Unpaid work is split by its remedy: a payout batch, or the worker's bank onboarding."""

    review_period_days: int
    payment_warning_days: int
    legal_payment_days: int
    unreviewed_count: int
    unpaid_with_account: OverduePayments
    unpaid_without_account: OverduePayments
