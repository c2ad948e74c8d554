from datetime import datetime
from uuid import UUID

from tsuide.earnings.schemas import EarningItem
from tsuide.payouts.models import PayoutAccountStatus, PayoutOutcome, PayoutStatus
from tsuide.schemas import ResponseModel


class PayoutAccountState(ResponseModel):
    """While the provider is unreachable, `status` is the last known one."""

    status: PayoutAccountStatus
    is_provider_reachable: bool = True


class OnboardingLink(ResponseModel):
    """Onboarding starts at `url` and ends with a redirect to `app_return_url`."""

    url: str
    app_return_url: str


class PayoutItem(ResponseModel):
    id: UUID
    amount_yen: int
    status: PayoutStatus
    created_at: datetime
    paid_at: datetime | None


class PayoutDetail(PayoutItem):
    earnings: list[EarningItem]


class PayoutPreview(ResponseModel):
    """`balance_yen` is null while the provider is unreachable.

    `retry_blocked_yen` is the total of the payouts whose refusal the provider still replays;
    all of them can be retried from `retryable_at`.
    """

    due_yen: int
    due_worker_count: int
    waiting_yen: int
    waiting_worker_count: int
    retry_blocked_yen: int
    retryable_at: datetime | None
    balance_yen: int | None
    next_payout_at: datetime


class WaitingWorker(ResponseModel):
    """A worker with unpaid earnings and no enabled payout account."""

    id: UUID
    full_name: str | None
    email: str | None
    account_status: PayoutAccountStatus
    unpaid_yen: int
    waiting_since: datetime


class PayoutBatchSummary(ResponseModel):
    """`operator_id` is null for a scheduled batch. The counts are numbers of workers."""

    id: UUID
    operator_id: UUID | None
    worker_count: int
    paid_count: int
    skipped_count: int
    failed_count: int
    paid_yen: int
    started_at: datetime
    finished_at: datetime | None


class PayoutFailure(ResponseModel):
    """`id` is the worker's: a batch has at most one failure for each worker."""

    id: UUID
    full_name: str | None
    outcome: PayoutOutcome
    error_code: str
    unpaid_yen: int
    retryable_at: datetime | None
