from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.account_deletion.schemas import DeletionPreconditions
from tsuide.assignments.erasure import erase_assignment_details
from tsuide.assignments.models import Assignment, AssignmentStatus, build_active_condition
from tsuide.auth.codes import delete_user_codes
from tsuide.auth.sessions import revoke_sessions
from tsuide.earnings.models import UNPAID_STATUSES, Earning
from tsuide.errors import ConflictError, ErrorCode
from tsuide.identity.retention import erase_identity_documents
from tsuide.resources import Resources
from tsuide.users.service import erase_user, lock_user


async def fetch_deletion_preconditions(
    session: AsyncSession, worker_id: UUID, now: datetime
) -> DeletionPreconditions:
    assignment_count = select(func.count()).where(Assignment.worker_id == worker_id)
    active_count = assignment_count.where(build_active_condition(now))
    correction_count = assignment_count.where(
        Assignment.status == AssignmentStatus.CORRECTION_REQUESTED
    )
    pending_count = assignment_count.where(Assignment.status == AssignmentStatus.REPORTED)
    unpaid_yen = select(func.coalesce(func.sum(Earning.amount_yen), 0)).where(
        Earning.worker_id == worker_id, Earning.status.in_(UNPAID_STATUSES)
    )
    result = await session.execute(
        select(
            active_count.label("active_assignment_count"),
            correction_count.label("open_correction_count"),
            pending_count.label("pending_report_count"),
            unpaid_yen.label("unpaid_yen"),
        )
    )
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
