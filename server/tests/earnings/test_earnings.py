from datetime import datetime, timedelta

import pytest


async def get_summary(client, worker):
    return (await client.get("/earnings/summary", auth=worker)).json()


async def test_summary_totals_each_status(client, factory, worker):
    await factory.create_assignment(worker)
    await factory.create_report(worker, await factory.create_task(reward_yen=1))
    await factory.create_earning(worker, 20)
    await factory.create_earning(worker, 300, status="failed")
    await factory.create_earning(worker, 4000, status="paid", paid_at=factory.now)

    summary = await get_summary(client, worker)

    assert (summary["pending_yen"], summary["unpaid_yen"], summary["paid_yen"]) == (1, 320, 4000)


async def test_summary_excludes_other_workers(client, factory, worker):
    other_worker = await factory.create_worker()
    await factory.create_report(other_worker)
    await factory.create_earning(other_worker)

    summary = await get_summary(client, worker)

    assert (summary["pending_yen"], summary["unpaid_yen"]) == (0, 0)


@pytest.mark.parametrize(
    ("now", "expected_payout_time"),
    [
        ("2027-03-05T09:59:59+09:00", "2027-03-05T01:00:00Z"),
        ("2027-03-05T10:00:01+09:00", "2027-03-12T01:00:00Z"),
    ],
)
async def test_next_payout_is_friday_at_ten_in_japan(
    client, clock, worker, now, expected_payout_time
):
    clock.advance_time(datetime.fromisoformat(now) - clock.get_current_time())

    assert (await get_summary(client, worker))["next_payout_at"] == expected_payout_time


async def test_earning_names_its_task(client, factory, worker):
    await factory.create_earning(worker)

    [item] = (await client.get("/earnings", auth=worker)).json()["items"]

    assert (item["title"], item["category"]) == ("Check bulbs", "light_check")


async def test_earnings_are_paged_newest_first(client, factory, clock, worker):
    for amount_yen in (100, 200, 300):
        await factory.create_earning(worker, amount_yen)
        clock.advance_time(timedelta(hours=1))

    first_page = (await client.get("/earnings?limit=2", auth=worker)).json()
    cursor = first_page["next_cursor"]
    second_page = (await client.get("/earnings", params={"cursor": cursor}, auth=worker)).json()

    items = first_page["items"] + second_page["items"]
    assert [item["amount_yen"] for item in items] == [300, 200, 100]


async def test_year_changes_at_midnight_in_japan(client, factory, worker):
    new_year = datetime.fromisoformat("2027-01-01T00:00:00+09:00")
    await factory.create_earning(worker, 100, created_at=new_year - timedelta(seconds=1))
    await factory.create_earning(worker, 200, created_at=new_year)

    years = (await client.get("/earnings/totals", auth=worker)).json()

    assert [(year["year"], year["earned_yen"]) for year in years] == [(2027, 200), (2026, 100)]


async def test_totals_count_approval_and_transfer_in_their_own_months(client, factory, worker):
    await factory.create_earning(
        worker, 500, status="paid", created_at=factory.now - timedelta(days=2), paid_at=factory.now
    )

    years = (await client.get("/earnings/totals", auth=worker)).json()

    assert years == [
        {
            "year": 2027,
            "earned_yen": 500,
            "paid_yen": 500,
            "task_count": 1,
            "months": [
                {"month": 3, "earned_yen": 0, "paid_yen": 500, "task_count": 0},
                {"month": 2, "earned_yen": 500, "paid_yen": 0, "task_count": 1},
            ],
        }
    ]
