from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.audit.models import AuditEvent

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
    rows = select(
        func.gen_random_uuid(),
        literal(operator_id),
        literal(action),
        func.unnest(literal(subject_ids, ARRAY(Uuid))),
        literal(now),
    )
    column_names = ["id", "operator_id", "action", "subject_id", "created_at"]
    await session.execute(insert(AuditEvent).from_select(column_names, rows))
