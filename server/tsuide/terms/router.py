from uuid import UUID

from fastapi import APIRouter

from tsuide.auth.dependencies import CurrentOperator, CurrentWorker
from tsuide.dependencies import NowDep, ReadSessionDep, ResourcesDep
from tsuide.terms.queries import fetch_assignment_terms, fetch_overdue_work
from tsuide.terms.schemas import AssignmentTerms, OverdueWork

router = APIRouter(tags=["terms"])


@router.get("/assignments/{assignment_id}/terms")
async def get_assignment_terms(
    assignment_id: UUID, worker: CurrentWorker, session: ReadSessionDep, resources: ResourcesDep
) -> AssignmentTerms:
    provider_name = resources.settings.task_provider_name
    return await fetch_assignment_terms(session, worker.id, assignment_id, provider_name)


@router.get("/operator/overdue-work")
async def get_overdue_work(_: CurrentOperator, session: ReadSessionDep, now: NowDep) -> OverdueWork:
    return await fetch_overdue_work(session, now)
