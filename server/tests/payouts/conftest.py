import pytest

from dev.payouts.provider import enable_payout_account
from tsuide.payouts.batches import create_batch


@pytest.fixture
def fake(resources):
    return resources.fake_payout_api


@pytest.fixture
async def account_id(resources, fake, worker):
    """The provider's id of the enabled account of `worker`."""
    return await enable_payout_account(resources, fake, worker.id)


@pytest.fixture
async def earning(factory, worker, account_id):
    """A payable ¥500 earning of a worker whose account is enabled."""
    return await factory.create_earning(worker, 500)


@pytest.fixture
async def interrupted_batch(resources, factory, earning):
    """A batch whose process stopped before it paid `earning`."""
    async with resources.session_factory.begin() as session:
        return await create_batch(session, factory.now, operator_id=None)
