from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, Text, Uuid, bindparam, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.audit.models import AuditEvent
from tsuide.statements import NOW

AuditAction = Literal[
    "task_created",
    "task_updated",
    "task_published",
    "task_withdrawn",
    "task_deleted",
    "task_series_published",
    "identity_photos_read",
    "identity_approved",
    "identity_rejected",
    "report_approved",
    "report_rejected",
    "correction_requested",
    "payout_batch_started",
]

INSERT_EVENTS_STATEMENT = (
    insert(AuditEvent)
    .from_select(
        ["id", "operator_id", "action", "subject_id", "created_at"],
        select(
            func.gen_random_uuid(),
            bindparam("operator_id", type_=Uuid),
            bindparam("action", type_=Text),
            func.unnest(bindparam("subject_ids", type_=ARRAY(Uuid))),
            NOW,
        ),
    )
    .execution_options(dml_strategy="raw")
)


def record_audit_event(
    session: AsyncSession, operator_id: UUID, action: AuditAction, subject_id: UUID, now: datetime
) -> None:
    session.add(
        AuditEvent(operator_id=operator_id, action=action, subject_id=subject_id, created_at=now)
    )


async def record_audit_events(
    session: AsyncSession,
    operator_id: UUID,
    action: AuditAction,
    subject_ids: list[UUID],
    now: datetime,
) -> None:
    """Record one action on many subjects, in one statement."""
    parameters = {
        "operator_id": operator_id,
        "action": action,
        "subject_ids": subject_ids,
        "now": now,
    }
    await session.execute(INSERT_EVENTS_STATEMENT, parameters)
