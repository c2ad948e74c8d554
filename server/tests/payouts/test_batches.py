from datetime import timedelta

import pytest

from tests.payouts.support import (
    create_payable_worker,
    get_earning_status,
    get_totals,
    list_items,
    run_job,
)
from tsuide.payouts.models import PayoutAccount, PayoutBatch

# The clock starts on Monday at 12:00 in Japan, and the batch is due on Friday at 10:00.
TIME_UNTIL_DUE = timedelta(days=3, hours=22)


async def test_acceptance_9_payout_with_no_bank_account(client, factory, fake, worker):
    earning = await factory.create_earning(worker)

    await run_job(client)

    assert fake.list_transfers() == []
    assert await get_earning_status(factory, earning) == "payable"


async def test_batch_sends_one_transfer_for_all_earnings(
    client, factory, fake, worker, account_id, earning
):
    await factory.create_earning(worker, 1)

    await run_job(client)

    transfers = [(item["destination"], item["amount"]) for item in fake.list_transfers()]
    assert transfers == [(account_id, 501)]


async def test_second_batch_pays_nothing(client, factory, fake, earning):
    await run_job(client)

    await run_job(client)

    assert await get_totals(factory, fake) == (500, 500)


async def test_batch_skips_account_restricted_since_last_check(
    client, factory, fake, account_id, earning
):
    fake.set_account_status(account_id, "restricted")

    await run_job(client)

    assert await get_earning_status(factory, earning) == "payable"


async def test_batch_pays_account_enabled_since_last_check(client, factory, fake, worker):
    await factory.create_earning(worker)
    await client.post("/payout-account/onboarding-link", auth=worker)
    account = await factory.get_row(PayoutAccount, worker.id)
    fake.set_account_status(account.provider_account_id, "active")

    await run_job(client)

    assert await get_totals(factory, fake) == (500, 500)


async def test_unreachable_provider_leaves_earning_payable(client, factory, fake, earning):
    fake.is_reachable = False

    await run_job(client)

    assert await get_earning_status(factory, earning) == "payable"


async def test_refusal_for_one_worker_does_not_stop_batch(client, factory, fake):
    for _ in range(3):
        await create_payable_worker(factory, 500)
    fake.transfer_faults.append("refuse")

    await run_job(client)

    assert await get_totals(factory, fake) == (1000, 1000)


async def test_unexpected_error_for_one_worker_does_not_stop_batch(
    client, factory, fake, operator, account_id, earning
):
    await create_payable_worker(factory, 800)

    async def raise_for_first_worker(_, path):
        if account_id in path:
            raise RuntimeError("injected fault")

    fake.request_hook = raise_for_first_worker

    await run_job(client)

    [batch] = await list_items(client, "/operator/payout-batches", operator)
    assert (batch["paid_yen"], batch["failed_count"]) == (800, 1)


async def test_recovery_resumes_interrupted_batch(client, factory, fake, interrupted_batch):
    await run_job(client, "recover_payout_batch")

    [batch] = await factory.list_rows(PayoutBatch)
    assert (batch.id, batch.paid_yen, batch.finished_at) == (interrupted_batch.id, 500, factory.now)


@pytest.mark.parametrize(
    ("delay", "expected_yen"),
    [(timedelta(hours=-1), 0), (timedelta(minutes=6), 500), (timedelta(days=20), 500)],
)
async def test_recovery_runs_batch_missed_at_due_time(
    client, fake, clock, earning, delay, expected_yen
):
    clock.advance_time(TIME_UNTIL_DUE + delay)

    await run_job(client, "recover_payout_batch")

    assert fake.sum_transferred_yen() == expected_yen


async def test_recovery_does_not_repeat_weekly_batch(client, factory, clock, worker):
    await factory.create_earning(worker)
    clock.advance_time(TIME_UNTIL_DUE)
    await run_job(client)
    clock.advance_time(timedelta(hours=1))

    await run_job(client, "recover_payout_batch")

    assert len(await factory.list_rows(PayoutBatch)) == 1
