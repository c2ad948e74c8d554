"""Routes that exist only in development."""

from datetime import timedelta
from typing import Annotated, cast

from fastapi import APIRouter, Body

from dev.clock import FakeClock
from dev.seed.logins import TEST_CREDENTIALS, TestCredential
from tsuide.dependencies import ResourcesDep
from tsuide.errors import NotFoundError
from tsuide.jobs import JOBS
from tsuide.scheduler import run_job

router = APIRouter(prefix="/dev")


@router.get("/test-credentials")
async def list_test_credentials() -> list[TestCredential]:
    return TEST_CREDENTIALS


@router.post("/clock/advance", status_code=204)
async def advance_clock(
    seconds: Annotated[float, Body(embed=True)], resources: ResourcesDep
) -> None:
    cast(FakeClock, resources.clock).advance_time(timedelta(seconds=seconds))


@router.post("/jobs/{name}/run", status_code=204)
async def run_job_now(name: str, resources: ResourcesDep) -> None:
    jobs_by_name = {job.name: job for job in JOBS}
    if name not in jobs_by_name:
        raise NotFoundError("job", name)
    await run_job(resources, jobs_by_name[name])
