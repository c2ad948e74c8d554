from datetime import timedelta

from tests.payouts.support import get_json, list_items, run_job


async def test_payouts_are_listed_newest_first(client, factory, fake, clock, worker, earning):
    await run_job(client)
    clock.advance_time(timedelta(weeks=1))
    await factory.create_earning(worker, 800)
    fake.set_balance_yen(0)
    await run_job(client)

    payouts = await list_items(client, "/payouts", worker)

    assert [(payout["amount_yen"], payout["status"]) for payout in payouts] == [
        (800, "failed"),
        (500, "paid"),
    ]


async def test_payout_lists_only_its_own_earnings(client, factory, worker, earning):
    await run_job(client)
    await factory.create_earning(worker, 800)
    [payout] = await list_items(client, "/payouts", worker)

    detail = await get_json(client, f"/payouts/{payout['id']}", worker)

    assert [item["id"] for item in detail["earnings"]] == [str(earning.id)]


async def test_payout_of_another_worker_returns_404(client, factory, worker, earning):
    await run_job(client)
    [payout] = await list_items(client, "/payouts", worker)

    response = await client.get(f"/payouts/{payout['id']}", auth=await factory.create_worker())

    assert response.status_code == 404
