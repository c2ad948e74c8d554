"""Pays one worker exactly once. docs/payouts.md explains the order of the steps.

Lock order: payout, its earnings, batch. No transaction is open during a provider request.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select, update

from tsuide.earnings.queries import sum_unpaid_yen
from tsuide.earnings.service import (
    claim_earnings,
    lock_unclaimed_earnings,
    mark_earnings_failed,
    mark_earnings_paid,
)
from tsuide.events.schemas import AccountChangedEvent
from tsuide.events.service import publish_event
from tsuide.payouts.accounts import sync_account_status
from tsuide.payouts.models import (
    Payout,
    PayoutAccountStatus,
    PayoutBatch,
    PayoutOutcome,
    PayoutStatus,
)
from tsuide.payouts.provider import TRANSFER_REPLAY_PERIOD, ProviderRefusalError
from tsuide.resources import Resources
from tsuide.statements import NOW

UNPAID_PAYOUTS_QUERY = (
    select(Payout)
    .where(Payout.worker_id == bindparam("worker_id"), Payout.status != PayoutStatus.PAID)
    .order_by(Payout.created_at)
)
MARK_PAID_STATEMENT = (
    update(Payout)
    .where(Payout.id == bindparam("payout_id"), Payout.status != PayoutStatus.PAID)
    .values(
        status=PayoutStatus.PAID,
        provider_transfer_id=bindparam("transfer_id"),
        paid_at=NOW,
        retryable_at=None,
    )
    .returning(Payout.worker_id, Payout.amount_yen)
    .execution_options(synchronize_session=False)
)
ADD_PAID_YEN_STATEMENT = (
    update(PayoutBatch)
    .where(PayoutBatch.id == bindparam("batch_id"))
    .values(paid_yen=PayoutBatch.paid_yen + bindparam("amount_yen"))
    .execution_options(synchronize_session=False)
)


async def pay_worker(
    resources: Resources, batch_id: UUID, worker_id: UUID, provider_account_id: str
) -> tuple[PayoutOutcome, str | None]:
    """Return the outcome and the code of a refused transfer.

    Any other provider failure raises PayoutProviderError, and nothing more is sent.
    """
    provider = resources.payout_provider

    payouts_to_send = []
    for payout in await list_unpaid_payouts(resources, worker_id):
        if transfer_id := await provider.find_transfer(payout.id, provider_account_id):
            await record_transfer(resources, batch_id, payout.id, transfer_id)
        else:
            payouts_to_send.append(payout)

    account_status = await sync_account_status(resources, worker_id, provider_account_id)
    if account_status != PayoutAccountStatus.ENABLED:
        async with resources.read_session_factory() as session:
            unpaid_yen = await sum_unpaid_yen(session, worker_id)
        return PayoutOutcome.ACCOUNT_NOT_ENABLED if unpaid_yen else PayoutOutcome.PAID, None

    if new_payout := await create_payout(resources, worker_id):
        payouts_to_send.append(new_payout)

    refusal_code = None
    for payout in payouts_to_send:
        try:
            transfer_id = await provider.create_transfer(
                payout.id, provider_account_id, payout.amount_yen
            )
        except ProviderRefusalError as refusal:
            await record_refusal(resources, payout.id)
            refusal_code = refusal.code
        else:
            await record_transfer(resources, batch_id, payout.id, transfer_id)
    return PayoutOutcome.REFUSED if refusal_code else PayoutOutcome.PAID, refusal_code


async def list_unpaid_payouts(resources: Resources, worker_id: UUID) -> Sequence[Payout]:
    async with resources.read_session_factory() as session:
        payouts = await session.scalars(UNPAID_PAYOUTS_QUERY, {"worker_id": worker_id})
        return payouts.all()


async def create_payout(resources: Resources, worker_id: UUID) -> Payout | None:
    """Commit a payout that claims the unclaimed earnings, if the worker has any."""
    async with resources.session_factory.begin() as session:
        yen_by_earning_id = await lock_unclaimed_earnings(session, worker_id)
        if not yen_by_earning_id:
            return None
        payout = Payout(
            worker_id=worker_id,
            amount_yen=sum(yen_by_earning_id.values()),
            status=PayoutStatus.PROCESSING,
            created_at=resources.clock.get_current_time(),
        )
        session.add(payout)
        await session.flush()
        await claim_earnings(session, list(yen_by_earning_id), payout.id)
        return payout


async def record_transfer(
    resources: Resources, batch_id: UUID, payout_id: UUID, transfer_id: str
) -> None:
    now = resources.clock.get_current_time()
    async with resources.session_factory.begin() as session:
        parameters = {"payout_id": payout_id, "transfer_id": transfer_id, "now": now}
        payout = (await session.execute(MARK_PAID_STATEMENT, parameters)).one_or_none()
        if payout is None:
            return
        await mark_earnings_paid(session, payout_id, now)
        await publish_event(
            session,
            AccountChangedEvent(
                user_id=payout.worker_id, change="payout_paid", subject_id=payout_id
            ),
        )
        await session.execute(
            ADD_PAID_YEN_STATEMENT, {"batch_id": batch_id, "amount_yen": payout.amount_yen}
        )


async def record_refusal(resources: Resources, payout_id: UUID) -> None:
    now = resources.clock.get_current_time()
    async with resources.session_factory.begin() as session:
        payout = await session.get_one(Payout, payout_id, with_for_update=True)
        is_replayed_refusal = payout.retryable_at is not None and now < payout.retryable_at
        if payout.status == PayoutStatus.PAID or is_replayed_refusal:
            return
        payout.status = PayoutStatus.FAILED
        payout.retryable_at = now + TRANSFER_REPLAY_PERIOD
        await mark_earnings_failed(session, payout_id)
        await publish_event(
            session,
            AccountChangedEvent(
                user_id=payout.worker_id, change="payout_failed", subject_id=payout_id
            ),
        )
