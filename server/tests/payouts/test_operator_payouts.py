import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.payouts.support import create_payable_worker, get_json, list_items, run_job
from tsuide.audit.models import AuditEvent

BATCHES_PATH = "/operator/payout-batches"
PREVIEW_PATH = "/operator/payouts/preview"
WAITING_PATH = "/operator/payouts/waiting-workers"


async def list_latest_failures(client, operator):
    batch = (await list_items(client, BATCHES_PATH, operator))[0]
    return await list_items(client, f"{BATCHES_PATH}/{batch['id']}/failures", operator)


async def test_preview_separates_due_and_waiting_amounts(client, factory, fake, operator, earning):
    await factory.create_earning(await factory.create_worker(), 800)
    fake.set_balance_yen(300)

    assert await get_json(client, PREVIEW_PATH, operator) == {
        "due_yen": 500,
        "due_worker_count": 1,
        "waiting_yen": 800,
        "waiting_worker_count": 1,
        "retry_blocked_yen": 0,
        "retryable_at": None,
        "balance_yen": 300,
        "next_payout_at": "2027-03-05T01:00:00Z",
    }


async def test_preview_has_no_balance_while_provider_is_unreachable(client, fake, operator):
    fake.is_reachable = False

    assert (await get_json(client, PREVIEW_PATH, operator))["balance_yen"] is None


async def test_replayed_refusal_keeps_retry_time(client, fake, clock, operator, earning):
    fake.set_balance_yen(0)
    await run_job(client)
    fake.set_balance_yen(500)
    clock.advance_time(timedelta(hours=23))

    await run_job(client)

    preview = await get_json(client, PREVIEW_PATH, operator)
    assert (preview["retry_blocked_yen"], preview["retryable_at"]) == (500, "2027-03-02T03:00:00Z")


async def test_waiting_workers_are_listed_longest_wait_first(
    client, factory, clock, operator, earning
):
    first, second = await factory.create_worker(), await factory.create_worker()
    await client.post("/payout-account/onboarding-link", auth=second)
    for worker, amount_yen in [(first, 100), (second, 200), (first, 300)]:
        await factory.create_earning(worker, amount_yen)
        clock.advance_time(timedelta(days=1))

    items = await list_items(client, WAITING_PATH, operator)

    assert [
        (item["id"], item["account_status"], item["unpaid_yen"], item["waiting_since"])
        for item in items
    ] == [
        (str(first.id), "none", 400, "2027-03-01T03:00:00Z"),
        (str(second.id), "pending", 200, "2027-03-02T03:00:00Z"),
    ]


async def test_start_returns_batch_before_any_transfer(client, operator, earning):
    response = await client.post(BATCHES_PATH, auth=operator)

    batch = response.json()
    assert response.status_code == 202
    assert (batch["paid_count"], batch["finished_at"]) == (0, None)


async def test_start_is_audited(client, factory, operator):
    await client.post(BATCHES_PATH, auth=operator)

    [event] = await factory.list_rows(AuditEvent)
    assert (event.operator_id, event.action) == (operator.id, "payout_batch_started")


async def test_start_returns_409_while_batch_is_unfinished(client, operator, interrupted_batch):
    response = await client.post(BATCHES_PATH, auth=operator)

    assert (response.status_code, response.json()["code"]) == (409, "payout_batch_running")


async def test_running_batch_reports_progress(client, factory, fake, operator, account_id, earning):
    await create_payable_worker(factory, 800)
    release_first_worker = asyncio.Event()

    async def block_first_worker(_, path):
        if account_id in path:
            await release_first_worker.wait()

    fake.request_hook = block_first_worker

    async with asyncio.timeout(10), asyncio.TaskGroup() as task_group:
        task_group.create_task(run_job(client))
        batches = []
        while not (batches and batches[0]["paid_count"]):
            batches = await list_items(client, BATCHES_PATH, operator)
        release_first_worker.set()

    assert (batches[0]["paid_yen"], batches[0]["finished_at"]) == (800, None)


async def test_finished_batch_counts_each_outcome(
    client, factory, fake, operator, account_id, earning
):
    fake.set_account_status(account_id, "restricted")
    await create_payable_worker(factory, 800)
    await create_payable_worker(factory, 2000)
    fake.set_balance_yen(1000)

    batch_id = (await client.post(BATCHES_PATH, auth=operator)).json()["id"]

    batch = await get_json(client, f"{BATCHES_PATH}/{batch_id}", operator)
    assert (batch["paid_count"], batch["skipped_count"], batch["failed_count"]) == (1, 1, 1)


async def test_refusal_is_listed_with_reason_and_retry_time(
    client, fake, worker, operator, earning
):
    fake.set_balance_yen(0)

    await run_job(client)

    assert await list_latest_failures(client, operator) == [
        {
            "id": str(worker.id),
            "full_name": "山田 花子",
            "outcome": "refused",
            "error_code": "balance_insufficient",
            "unpaid_yen": 500,
            "retryable_at": "2027-03-02T03:00:00Z",
        }
    ]


async def test_provider_outage_is_listed_as_failure(client, fake, operator, earning):
    fake.is_reachable = False

    await run_job(client)

    [failure] = await list_latest_failures(client, operator)
    assert (failure["outcome"], failure["retryable_at"]) == ("provider_unavailable", None)


@pytest.mark.parametrize("suffix", ["", "/failures"])
async def test_unknown_batch_returns_404(client, operator, suffix):
    response = await client.get(f"{BATCHES_PATH}/{uuid4()}{suffix}", auth=operator)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", PREVIEW_PATH),
        ("GET", WAITING_PATH),
        ("GET", BATCHES_PATH),
        ("POST", BATCHES_PATH),
        ("GET", f"{BATCHES_PATH}/00000000-0000-0000-0000-000000000000"),
        ("GET", f"{BATCHES_PATH}/00000000-0000-0000-0000-000000000000/failures"),
    ],
)
async def test_operator_route_refuses_worker(client, worker, method, path):
    response = await client.request(method, path, auth=worker)

    assert response.status_code == 403
