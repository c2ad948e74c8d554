from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.account_deletion.schemas import DeletionPreconditions
from tsuide.assignments.erasure import erase_assignment_details
from tsuide.assignments.models import Assignment, AssignmentStatus, build_active_condition
from tsuide.auth.codes import delete_user_codes
from tsuide.auth.sessions import revoke_sessions
from tsuide.earnings.queries import UNPAID_YEN_QUERY
from tsuide.errors import ConflictError, ErrorCode
from tsuide.identity.retention import erase_identity_documents
from tsuide.resources import Resources
from tsuide.statements import NOW
from tsuide.users.service import erase_user, lock_user

ASSIGNMENT_COUNT = select(func.count()).where(Assignment.worker_id == bindparam("worker_id"))
PRECONDITIONS_QUERY = select(
    ASSIGNMENT_COUNT.where(build_active_condition(NOW)).label("active_assignment_count"),
    ASSIGNMENT_COUNT.where(Assignment.status == AssignmentStatus.CORRECTION_REQUESTED).label(
        "open_correction_count"
    ),
    ASSIGNMENT_COUNT.where(Assignment.status == AssignmentStatus.REPORTED).label(
        "pending_report_count"
    ),
    UNPAID_YEN_QUERY.label("unpaid_yen"),
)


async def fetch_deletion_preconditions(
    session: AsyncSession, worker_id: UUID, now: datetime
) -> DeletionPreconditions:
    result = await session.execute(PRECONDITIONS_QUERY, {"worker_id": worker_id, "now": now})
    return DeletionPreconditions.model_validate(result.one())


async def delete_worker_account(resources: Resources, worker_id: UUID, now: datetime) -> list[str]:
    """Return the paths of the discarded ID photos, for `delete_discarded_uploads`."""
    async with resources.session_factory.begin() as session:
        # Apply, reports and reviews take the same lock, so no blocker appears after the check.
        user = await lock_user(session, worker_id)
        preconditions = await fetch_deletion_preconditions(session, worker_id, now)
        if not preconditions.is_deletable:
            raise ConflictError(ErrorCode.DELETION_BLOCKED, f"deletion is blocked: {preconditions}")
        photo_paths = await erase_identity_documents(session, worker_id, now)
        await erase_assignment_details(session, worker_id)
        await delete_user_codes(session, worker_id)
        await revoke_sessions(session, worker_id, now)
        erase_user(user, now)
    return photo_paths
