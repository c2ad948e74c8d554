"""An operator's changes to a task. Each holds the row lock that Apply takes."""

from collections.abc import Iterable
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.assignments.models import Assignment
from tsuide.audit.service import record_audit_event
from tsuide.errors import ConflictError, ErrorCode, FieldError, InvalidFieldError
from tsuide.events.schemas import TaskChangedEvent
from tsuide.events.service import publish_event
from tsuide.tasks.actions import (
    TaskActionBlocker,
    find_delete_blocker,
    find_edit_blocker,
    find_publish_blocker,
    find_withdraw_blocker,
)
from tsuide.tasks.models import Task, TaskStatus
from tsuide.tasks.operator_schemas import ManualStepInput, TaskCreateRequest, TaskUpdateRequest
from tsuide.tasks.status import build_task_event, lock_task, refresh_task_status
from tsuide.uploads.service import attach_uploads

FIELDS_LOCKED_WHILE_ASSIGNED = ("reward_yen", "address", "lat", "lng")
INSERT_TASK_STATEMENT = (
    insert(Task).on_conflict_do_nothing(index_elements=[Task.id]).returning(Task)
)


def collect_image_paths(steps: Iterable[ManualStepInput] | None) -> set[str]:
    return {step.image_path for step in steps or () if step.image_path}


def check_availability_window(available_from: datetime, available_until: datetime) -> None:
    if available_until <= available_from:
        message = f"expected a time after available_from={available_from.isoformat()}"
        raise InvalidFieldError("available_until", "window_reversed", message)


def check_action_allowed(
    task: Task,
    blocker: TaskActionBlocker | None,
    error_code: ErrorCode = ErrorCode.TASK_STATUS_CONFLICT,
) -> None:
    if blocker:
        raise ConflictError(error_code, f"action on task id={task.id} is blocked by {blocker}")


def check_version(version: int, current_version: int) -> None:
    if version != current_version:
        message = f"version={version} is outdated, expected version={current_version}"
        raise ConflictError(ErrorCode.TASK_VERSION_CONFLICT, message)


def find_changes(task: Task, values: dict[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in values.items() if value != getattr(task, name)}


def find_locked_fields(task: Task, changes: dict[str, Any]) -> list[str]:
    if task.status != TaskStatus.ASSIGNED:
        return []
    return [name for name in FIELDS_LOCKED_WHILE_ASSIGNED if name in changes]


def check_locked_fields(task: Task, changes: dict[str, Any]) -> None:
    if locked_fields := find_locked_fields(task, changes):
        message = "cannot change while status=assigned"
        raise ConflictError(
            ErrorCode.TASK_TERMS_LOCKED,
            f"{', '.join(locked_fields)}: {message}",
            field_errors=[
                FieldError(field=name, code="locked", message=message) for name in locked_fields
            ],
        )


async def publish_position_vacated(session: AsyncSession, task: Task) -> None:
    """Remove the task from the maps that show its current position."""
    event = TaskChangedEvent(task_id=task.id, lat=task.lat, lng=task.lng, is_available=False)
    await publish_event(session, event)


async def create_draft_task(
    session: AsyncSession, operator_id: UUID, request: TaskCreateRequest, now: datetime
) -> Task:
    check_availability_window(request.available_from, request.available_until)
    task_id = request.id or uuid4()
    values = request.model_dump() | {
        "id": task_id,
        "operator_id": operator_id,
        "status": TaskStatus.DRAFT,
        "created_at": now,
    }
    task: Task | None = await session.scalar(INSERT_TASK_STATEMENT, values)
    if task is None:
        return await lock_task(session, task_id)

    await attach_uploads(session, collect_image_paths(request.manual_steps), task.id, now)
    record_audit_event(session, operator_id, "task_created", task.id, now)
    await publish_event(session, build_task_event(task, now))
    return task


async def edit_task(
    session: AsyncSession,
    operator_id: UUID,
    task_id: UUID,
    request: TaskUpdateRequest,
    now: datetime,
) -> Task:
    task = await lock_task(session, task_id)
    check_version(request.version, task.version)
    check_action_allowed(task, find_edit_blocker(task))

    values = request.model_dump(include=request.model_fields_set - {"version"})
    changes = find_changes(task, values)
    check_locked_fields(task, changes)
    check_availability_window(
        request.available_from or task.available_from,
        request.available_until or task.available_until,
    )
    if not changes:
        return task

    if "lat" in changes or "lng" in changes:
        await publish_position_vacated(session, task)
    for name, value in changes.items():
        setattr(task, name, value)
    task.version += 1
    await attach_uploads(session, collect_image_paths(request.manual_steps), task.id, now)
    record_audit_event(session, operator_id, "task_updated", task.id, now)
    await refresh_task_status(session, task, now)
    return task


async def publish_task(
    session: AsyncSession, operator_id: UUID, task_id: UUID, now: datetime
) -> Task:
    task = await lock_task(session, task_id)
    check_action_allowed(task, find_publish_blocker(task, now))
    # refresh_task_status skips drafts.
    task.status = TaskStatus.OPEN
    task.withdrawn_at = None
    record_audit_event(session, operator_id, "task_published", task.id, now)
    await refresh_task_status(session, task, now)
    return task


async def withdraw_task(
    session: AsyncSession, operator_id: UUID, task_id: UUID, now: datetime
) -> Task:
    task = await lock_task(session, task_id)
    check_action_allowed(task, find_withdraw_blocker(task))
    task.status = TaskStatus.WITHDRAWN
    task.withdrawn_at = now
    record_audit_event(session, operator_id, "task_withdrawn", task.id, now)
    await publish_event(session, build_task_event(task, now))
    return task


async def delete_task(
    session: AsyncSession, operator_id: UUID, task_id: UUID, now: datetime
) -> None:
    task = await lock_task(session, task_id)
    has_assignments = await session.scalar(select(exists().where(Assignment.task_id == task.id)))
    blocker = find_delete_blocker(task, has_assignments=bool(has_assignments))
    check_action_allowed(task, blocker, ErrorCode.TASK_NOT_DELETABLE)
    await publish_position_vacated(session, task)
    record_audit_event(session, operator_id, "task_deleted", task.id, now)
    await session.delete(task)
