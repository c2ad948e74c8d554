"""After each fault, the provider's total equals the total of the paid earnings."""

import asyncio
import signal
import sys
from datetime import timedelta
from pathlib import Path

from tests.payouts.support import (
    DROPPED_RESPONSES,
    create_payable_worker,
    get_earning_status,
    get_totals,
    run_job,
)
from tsuide.payouts.batches import process_batch
from tsuide.payouts.models import PayoutBatch

SERVER_DIRECTORY = Path(__file__).parents[2]


async def test_refusal_is_paid_by_next_batch(client, factory, fake, clock, earning):
    fake.set_balance_yen(0)
    await run_job(client)
    assert await get_earning_status(factory, earning) == "failed"
    fake.set_balance_yen(500)
    clock.advance_time(timedelta(weeks=1))

    await run_job(client)

    assert await get_totals(factory, fake) == (500, 500)


async def test_dropped_response_is_recovered_by_retry(client, factory, fake, earning):
    fake.transfer_faults.append("drop_response")

    await run_job(client)

    assert await get_totals(factory, fake) == (500, 500)


async def test_dropped_response_is_adopted_by_next_batch(client, factory, fake, earning):
    fake.transfer_faults.extend(DROPPED_RESPONSES)
    await run_job(client)
    assert await get_earning_status(factory, earning) == "payable"

    await run_job(client)

    assert await get_totals(factory, fake) == (500, 500)


async def test_dropped_response_then_refused_retry(client, factory, fake, clock, earning):
    fake.transfer_faults.extend(["drop_response", "refuse"])
    await run_job(client)
    assert await get_earning_status(factory, earning) == "failed"
    clock.advance_time(timedelta(weeks=1))

    await run_job(client)

    assert await get_totals(factory, fake) == (500, 500)


async def test_dropped_response_then_restricted_account(client, factory, fake, account_id, earning):
    fake.transfer_faults.extend(DROPPED_RESPONSES)
    await run_job(client)
    fake.set_account_status(account_id, "restricted")

    await run_job(client)

    assert await get_totals(factory, fake) == (500, 500)


async def test_expired_idempotency_key(client, factory, fake, clock, earning):
    fake.transfer_faults.extend(DROPPED_RESPONSES)
    await run_job(client)
    clock.advance_time(timedelta(hours=25))

    await run_job(client)

    assert await get_totals(factory, fake) == (500, 500)


async def test_failed_lookup_sends_nothing(client, fake, clock, earning):
    fake.transfer_faults.extend(DROPPED_RESPONSES)
    await run_job(client)
    clock.advance_time(timedelta(hours=25))

    async def fail_transfer_lookup(method, path):
        fake.is_reachable = (method, path) != ("GET", "/v1/transfers")

    fake.request_hook = fail_transfer_lookup

    await run_job(client)

    assert fake.sum_transferred_yen() == 500


async def test_process_killed_after_transfer_and_before_commit(
    client, factory, fake, clock, database_url, tmp_path, earning
):
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "tests.payouts.killed_batch"),
        *(database_url, tmp_path, factory.now.isoformat()),
        cwd=SERVER_DIRECTORY,
    )
    assert await process.wait() == -signal.SIGKILL
    fake.replay_journal()
    assert await get_totals(factory, fake) == (500, 0)
    clock.advance_time(timedelta(hours=25))

    # PostgreSQL releases the advisory lock when it notices the closed connection.
    async with asyncio.timeout(10):
        while await factory.list_rows(PayoutBatch, PayoutBatch.finished_at.is_(None)):
            await run_job(client, "recover_payout_batch")

    assert await get_totals(factory, fake) == (500, 500)


async def test_two_batches_at_once(client, factory, fake, operator):
    for _ in range(5):
        await create_payable_worker(factory, 500)

    await asyncio.gather(run_job(client), client.post("/operator/payout-batches", auth=operator))

    assert await get_totals(factory, fake) == (2500, 2500)


async def test_two_processes_after_lost_advisory_lock(resources, factory, fake, interrupted_batch):
    await asyncio.gather(*(process_batch(resources, interrupted_batch.id) for _ in range(2)))

    assert await get_totals(factory, fake) == (500, 500)


async def test_approval_during_batch(client, factory, fake, worker, operator, earning):
    report = await factory.create_report(worker, await factory.create_task(reward_yen=800))

    async def approve_report_during_transfer(method, path):
        if (method, path) == ("POST", "/v1/transfers"):
            fake.request_hook = None
            await client.post(f"/operator/reports/{report.id}/approve", auth=operator)

    fake.request_hook = approve_report_during_transfer
    await run_job(client)
    assert await get_totals(factory, fake) == (500, 500)

    await run_job(client)

    assert await get_totals(factory, fake) == (1300, 1300)


async def test_approval_between_attempts_does_not_change_transfer_request(
    client, factory, fake, worker, earning
):
    fake.transfer_faults.append("refuse")
    await run_job(client)
    await factory.create_earning(worker, 800)

    await run_job(client)

    assert [transfer["amount"] for transfer in fake.list_transfers()] == [500, 800]
