"""A database that was restored from before a batch does not pay its earnings again."""

from datetime import timedelta

import pytest
from sqlalchemy import delete, update

from tests.payouts.support import get_totals, list_items, run_job
from tsuide.earnings.models import Earning
from tsuide.payouts.models import Payout


@pytest.fixture
async def lost_payout(client, resources, factory, earning):
    """The payout of `earning`, which the provider has transferred and the database has lost."""
    await run_job(client)
    [payout] = await factory.list_rows(Payout)
    async with resources.session_factory.begin() as session:
        await session.execute(
            update(Earning).values(status="payable", payout_id=None, paid_at=None)
        )
        await session.execute(delete(Payout))
    return payout


async def test_batch_sends_nothing(client, fake, lost_payout):
    await run_job(client)

    assert fake.sum_transferred_yen() == 500


async def test_batch_names_the_cause(client, factory, clock, lost_payout):
    clock.advance_time(timedelta(weeks=1))
    operator = await factory.create_operator()

    await run_job(client)

    batch = (await list_items(client, "/operator/payout-batches", operator))[0]
    failures_path = f"/operator/payout-batches/{batch['id']}/failures"
    [failure] = await list_items(client, failures_path, operator)
    assert failure["error_code"] == "unknown_transfers"


async def test_batch_pays_again_once_the_payout_is_recorded(
    client, factory, fake, worker, earning, lost_payout
):
    paid_values = {"status": "paid", "paid_at": factory.now}
    await factory.insert_row(
        Payout,
        id=lost_payout.id,
        worker_id=worker.id,
        amount_yen=500,
        created_at=factory.now,
        **paid_values,
    )
    await factory.update_row(Earning, earning.id, payout_id=lost_payout.id, **paid_values)
    await factory.create_earning(worker, 300)

    await run_job(client)

    assert await get_totals(factory, fake) == (800, 800)


@pytest.mark.parametrize("transfer_group", [None, "ORDER_95"])
async def test_transfer_made_outside_tsuide_stops_nothing(
    client, factory, fake, earning, transfer_group
):
    fields = {"amount": 70, "destination": "acct_other", "transfer_group": transfer_group}
    fake.create_record("transfers", "tr", fields)

    await run_job(client)

    assert await get_totals(factory, fake) == (570, 500)
