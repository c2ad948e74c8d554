"""Apply, start and cancel."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.assignments.active_limit import MAX_ACTIVE_ASSIGNMENTS, is_active_limit_reached
from tsuide.assignments.deadlines import ASSIGNMENT_DURATION, resolve_action_time
from tsuide.assignments.expiry import expire_task_assignments
from tsuide.assignments.locks import lock_worker_assignment
from tsuide.assignments.models import HOLDING_STATUSES, Assignment, AssignmentStatus
from tsuide.assignments.queries import find_payable_assignment
from tsuide.assignments.schemas import CancelRequest, StartRequest
from tsuide.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from tsuide.geo import compute_distance_meters
from tsuide.identity.models import IdentityStatus
from tsuide.identity.service import find_latest_identity_document
from tsuide.tasks.models import Task, TaskStatus, copy_task_terms
from tsuide.tasks.status import is_task_available, lock_task, refresh_task_status
from tsuide.users.service import lock_user


async def check_identity_is_approved(session: AsyncSession, worker_id: UUID) -> None:
    document = await find_latest_identity_document(session, worker_id)
    if document is None or document.status != IdentityStatus.APPROVED:
        identity_status = document.status if document else None
        raise ForbiddenError(
            ErrorCode.IDENTITY_NOT_APPROVED,
            f"identity_status is {identity_status}, expected approved",
        )


def check_task_is_available(task: Task, now: datetime) -> None:
    if task.status == TaskStatus.DRAFT:
        raise NotFoundError("task", task.id)
    if task.status in (TaskStatus.ASSIGNED, TaskStatus.COMPLETED):
        raise ConflictError(ErrorCode.TASK_ALREADY_TAKEN, "Already taken.")
    if not is_task_available(task, now):
        raise ConflictError(
            ErrorCode.TASK_NOT_AVAILABLE,
            f"task id={task.id} is withdrawn or outside its availability window",
        )


async def check_active_assignment_limit(
    session: AsyncSession, worker_id: UUID, now: datetime
) -> None:
    if await is_active_limit_reached(session, worker_id, now):
        raise ConflictError(
            ErrorCode.ACTIVE_ASSIGNMENT_LIMIT_REACHED,
            f"worker already holds the limit of {MAX_ACTIVE_ASSIGNMENTS} active assignments",
        )


async def assign_task(
    session: AsyncSession, worker_id: UUID, task_id: UUID, now: datetime
) -> Assignment:
    """Give the task to the worker. The holder's repeated request returns the same assignment."""
    await lock_user(session, worker_id)
    task = await lock_task(session, task_id)
    if task.status != TaskStatus.OPEN:
        if await expire_task_assignments(session, [task.id], now):
            await refresh_task_status(session, task, now)
        own_assignment = await find_payable_assignment(session, worker_id, task.id)
        if own_assignment and own_assignment.status in HOLDING_STATUSES:
            return own_assignment

    await check_identity_is_approved(session, worker_id)
    check_task_is_available(task, now)
    await check_active_assignment_limit(session, worker_id, now)

    assignment = Assignment(
        **copy_task_terms(task),
        task_id=task.id,
        worker_id=worker_id,
        status=AssignmentStatus.ACTIVE,
        applied_at=now,
        deadline_at=now + ASSIGNMENT_DURATION,
    )
    session.add(assignment)
    await refresh_task_status(session, task, now)
    return assignment


async def record_start(
    session: AsyncSession,
    worker_id: UUID,
    assignment_id: UUID,
    request: StartRequest,
    now: datetime,
) -> Assignment:
    """Record the check-in once. A repeated request changes nothing."""
    assignment, _ = await lock_worker_assignment(session, worker_id, assignment_id)
    if assignment.started_at is not None:
        return assignment

    assignment.started_at = resolve_action_time(assignment, request.client_started_at, now)
    if request.lat is not None and request.lng is not None:
        assignment.start_lat = request.lat
        assignment.start_lng = request.lng
        assignment.start_distance_meters = round(
            compute_distance_meters(request.lat, request.lng, assignment.lat, assignment.lng)
        )
    return assignment


async def record_cancellation(
    session: AsyncSession,
    worker_id: UUID,
    assignment_id: UUID,
    request: CancelRequest,
    now: datetime,
) -> Assignment:
    """Release the task. A repeated request changes nothing."""
    assignment, task = await lock_worker_assignment(session, worker_id, assignment_id)
    if assignment.status == AssignmentStatus.CANCELLED:
        return assignment

    assignment.cancelled_at = resolve_action_time(assignment, request.client_cancelled_at, now)
    assignment.cancel_reason = request.reason
    assignment.status = AssignmentStatus.CANCELLED
    await refresh_task_status(session, task, now)
    return assignment
