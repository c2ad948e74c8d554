"""Stops a batch if the database lacks payouts that the provider has transferred.

That is the state after a restore from an earlier backup. Their earnings look unpaid, and a new
payout for them would have a new id, which the provider cannot recognize as a repetition.
"""

import structlog
from sqlalchemy import select

from tsuide.payouts.models import Payout
from tsuide.resources import Resources

logger = structlog.get_logger()


async def has_unknown_transfers(resources: Resources) -> bool:
    """A payout is committed before its transfer, so a complete database knows every one."""
    payout_ids = await resources.payout_provider.list_latest_payout_ids()
    async with resources.read_session_factory() as session:
        known_ids = await session.scalars(select(Payout.id).where(Payout.id.in_(payout_ids)))
    if unknown_ids := payout_ids - set(known_ids):
        logger.error("unknown_transfers_found", payout_ids=sorted(map(str, unknown_ids)))
    return bool(unknown_ids)
