from datetime import timedelta

import pytest

from dev.payouts.provider import enable_payout_account
from tsuide.payouts.batches import run_payout_batch

NO_PAYMENTS = {"earning_count": 0, "amount_yen": 0}
ONE_PAYMENT = {"earning_count": 1, "amount_yen": 500}


@pytest.fixture
def get_overdue_work(client, operator):
    async def send_request():
        response = await client.get("/operator/overdue-work", auth=operator)
        return response.raise_for_status().json()

    return send_request


@pytest.fixture
def create_approved_report(client, factory, worker, operator):
    async def create_and_approve(age):
        report = await factory.create_report(worker, submitted_at=factory.now - age)
        response = await client.post(f"/operator/reports/{report.id}/approve", auth=operator)
        response.raise_for_status()

    return create_and_approve


@pytest.mark.parametrize(
    ("age", "expected_count"), [(timedelta(days=7), 0), (timedelta(days=7, seconds=1), 1)]
)
async def test_pending_report_is_overdue_after_7_days(
    factory, worker, get_overdue_work, age, expected_count
):
    await factory.create_report(worker, submitted_at=factory.now - age)

    assert (await get_overdue_work())["unreviewed_count"] == expected_count


async def test_decided_report_is_not_unreviewed(create_approved_report, get_overdue_work):
    await create_approved_report(timedelta(days=8))

    assert (await get_overdue_work())["unreviewed_count"] == 0


@pytest.mark.parametrize(
    ("age", "expected_payments"),
    [(timedelta(days=45), NO_PAYMENTS), (timedelta(days=45, seconds=1), ONE_PAYMENT)],
)
async def test_payment_is_overdue_45_days_after_report_regardless_of_approval_time(
    create_approved_report, get_overdue_work, age, expected_payments
):
    await create_approved_report(age)

    assert (await get_overdue_work())["unpaid_without_account"] == expected_payments


async def test_overdue_payment_is_grouped_by_payout_account_status(
    resources, worker, create_approved_report, get_overdue_work
):
    await create_approved_report(timedelta(days=46))

    await enable_payout_account(resources, resources.fake_payout_api, worker.id)

    overdue_work = await get_overdue_work()
    assert overdue_work["unpaid_with_account"] == ONE_PAYMENT
    assert overdue_work["unpaid_without_account"] == NO_PAYMENTS


async def test_payout_clears_overdue_payment(
    resources, worker, create_approved_report, get_overdue_work
):
    await create_approved_report(timedelta(days=46))
    await enable_payout_account(resources, resources.fake_payout_api, worker.id)

    await run_payout_batch(resources)

    assert (await get_overdue_work())["unpaid_with_account"] == NO_PAYMENTS
