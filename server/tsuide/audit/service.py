from datetime import datetime
from typing import Literal
from uuid import UUID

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
