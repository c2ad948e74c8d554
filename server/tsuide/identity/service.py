from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.identity.models import IdentityDocument, IdentityStatus

CURRENT_STATUSES = (IdentityStatus.PENDING, IdentityStatus.APPROVED)


async def find_latest_identity_document(
    session: AsyncSession, user_id: UUID
) -> IdentityDocument | None:
    return await session.scalar(
        select(IdentityDocument)
        .where(IdentityDocument.user_id == user_id)
        .order_by(
            IdentityDocument.status.in_(CURRENT_STATUSES).desc(),
            IdentityDocument.submitted_at.desc(),
        )
        .limit(1)
    )
