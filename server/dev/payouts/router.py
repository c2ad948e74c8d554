from uuid import UUID

from fastapi import APIRouter

from dev.payouts.provider import enable_payout_account
from dev.payouts.state import FakePayoutApi
from tsuide.dependencies import ResourcesDep


def create_payout_control_router(fake: FakePayoutApi) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.post("/payout-accounts/{user_id}/enable", status_code=204)
    async def finish_onboarding(user_id: UUID, resources: ResourcesDep) -> None:
        await enable_payout_account(resources, fake, user_id)

    return router
