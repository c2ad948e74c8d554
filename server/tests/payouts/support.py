from dev.payouts.provider import enable_payout_account
from tsuide.earnings.models import Earning
from tsuide.payouts.stripe import MAX_ATTEMPTS

# The transfer completes, and no attempt of the client gets its response.
DROPPED_RESPONSES = ["drop_response"] * MAX_ATTEMPTS


async def run_job(client, name="run_payout_batch"):
    (await client.post(f"/dev/jobs/{name}/run")).raise_for_status()


async def get_json(client, path, user):
    return (await client.get(path, auth=user)).raise_for_status().json()


async def list_items(client, path, user):
    return (await get_json(client, path, user))["items"]


async def get_earning_status(factory, earning):
    return (await factory.get_row(Earning, earning.id)).status


async def get_totals(factory, fake):
    """Return the provider's total and the total of the paid earnings, in yen."""
    paid_earnings = await factory.list_rows(Earning, Earning.status == "paid")
    return fake.sum_transferred_yen(), sum(earning.amount_yen for earning in paid_earnings)


async def create_payable_worker(factory, amount_yen):
    worker = await factory.create_worker()
    await enable_payout_account(factory.resources, factory.resources.fake_payout_api, worker.id)
    await factory.create_earning(worker, amount_yen)
    return worker
