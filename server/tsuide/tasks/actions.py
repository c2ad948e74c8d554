"""Which operator actions a task allows. Responses and the write guards both read these rules."""

from datetime import datetime
from enum import StrEnum, auto

from tsuide.schemas import ResponseModel
from tsuide.tasks.models import Task, TaskStatus


class TaskActionBlocker(StrEnum):
    ASSIGNED = auto()
    COMPLETED = auto()
    HAS_ASSIGNMENT_HISTORY = auto()
    ALREADY_PUBLISHED = auto()
    ALREADY_WITHDRAWN = auto()
    NOT_PUBLISHED = auto()
    WINDOW_CLOSED = auto()


class TaskActionBlockers(ResponseModel):
    """Why each action is refused, or null if it is allowed."""

    edit: TaskActionBlocker | None
    publish: TaskActionBlocker | None
    withdraw: TaskActionBlocker | None
    delete: TaskActionBlocker | None


BLOCKERS_BY_STATUS = {
    TaskStatus.ASSIGNED: TaskActionBlocker.ASSIGNED,
    TaskStatus.COMPLETED: TaskActionBlocker.COMPLETED,
}


def find_edit_blocker(task: Task) -> TaskActionBlocker | None:
    return TaskActionBlocker.COMPLETED if task.status == TaskStatus.COMPLETED else None


def find_publish_blocker(task: Task, now: datetime) -> TaskActionBlocker | None:
    if task.status == TaskStatus.COMPLETED:
        return TaskActionBlocker.COMPLETED
    if task.status in (TaskStatus.OPEN, TaskStatus.ASSIGNED):
        return TaskActionBlocker.ALREADY_PUBLISHED
    return TaskActionBlocker.WINDOW_CLOSED if task.available_until < now else None


def find_withdraw_blocker(task: Task) -> TaskActionBlocker | None:
    """A task whose window closed can be withdrawn, which removes it from the attention counts."""
    if task.status in BLOCKERS_BY_STATUS:
        return BLOCKERS_BY_STATUS[task.status]
    if task.status == TaskStatus.DRAFT:
        return TaskActionBlocker.NOT_PUBLISHED
    return TaskActionBlocker.ALREADY_WITHDRAWN if task.withdrawn_at else None


def find_delete_blocker(task: Task, *, has_assignments: bool) -> TaskActionBlocker | None:
    if task.status in BLOCKERS_BY_STATUS:
        return BLOCKERS_BY_STATUS[task.status]
    return TaskActionBlocker.HAS_ASSIGNMENT_HISTORY if has_assignments else None


def find_action_blockers(task: Task, now: datetime, *, has_assignments: bool) -> TaskActionBlockers:
    return TaskActionBlockers(
        edit=find_edit_blocker(task),
        publish=find_publish_blocker(task, now),
        withdraw=find_withdraw_blocker(task),
        delete=find_delete_blocker(task, has_assignments=has_assignments),
    )
