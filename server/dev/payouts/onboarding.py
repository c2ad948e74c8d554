"""The fake provider's hosted onboarding page."""

from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Form, HTTPException, Response
from fastapi.responses import FileResponse, RedirectResponse

from dev.payouts.state import CapabilityStatus, FakePayoutApi, Record

PAGE_PATH = Path(__file__).with_name("onboarding.html")


def create_onboarding_router(fake: FakePayoutApi) -> APIRouter:
    router = APIRouter(prefix="/onboarding/{link_id}")

    def get_link(link_id: str) -> Record:
        if link_id not in fake.records["links"]:
            raise HTTPException(404, f"link id={link_id} does not exist")
        return fake.records["links"][link_id]

    @router.get("")
    async def open_onboarding_page(link_id: str) -> Response:
        link = get_link(link_id)
        if fake.find_unexpired_record("links", link_id) is None:
            return RedirectResponse(link["refresh_url"], 303)
        # A link opens once.
        fake.save_record("links", link_id, link | {"expires_at": 0})
        return FileResponse(PAGE_PATH, headers={"Cache-Control": "no-store"})

    @router.post("")
    async def submit_onboarding_page(
        link_id: str, status: Annotated[CapabilityStatus | None, Form()] = None
    ) -> Response:
        link = get_link(link_id)
        if status:
            fake.set_account_status(link["account_id"], status)
        return RedirectResponse(link["return_url"], 303)

    return router
