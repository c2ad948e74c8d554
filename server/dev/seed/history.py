"""Three weeks of sample work: paid, rejected, cancelled, expired and in progress."""

from datetime import datetime, timedelta
from uuid import UUID

from dev.payouts.provider import enable_payout_account
from dev.seed.seeder import Seeder
from tsuide.assignments.expiry import expire_overdue_assignments
from tsuide.assignments.models import CancelReason
from tsuide.assignments.review_service import record_approval, record_rejection
from tsuide.assignments.schemas import CancelRequest
from tsuide.assignments.service import record_cancellation
from tsuide.payouts.batches import run_payout_batch
from tsuide.payouts.schedule import get_previous_payout_time


async def add_approved_work(seeder: Seeder, worker_id: UUID, applied_at: datetime) -> None:
    seeder.set_time(applied_at)
    report = await seeder.report_assignment(await seeder.take_task(worker_id))
    approved_at = seeder.now + timedelta(hours=2)
    await record_approval(seeder.session, seeder.operator.id, report.id, approved_at)
    await seeder.session.commit()


async def add_paid_weeks(seeder: Seeder, worker_id: UUID, now: datetime) -> None:
    resources = seeder.resources
    await enable_payout_account(resources, resources.fake_payout_api, worker_id)
    for weeks_ago in (1, 0):
        payout_time = get_previous_payout_time(now) - timedelta(weeks=weeks_ago)
        for days_before in (5, 3, 2):
            await add_approved_work(seeder, worker_id, payout_time - timedelta(days=days_before))
        seeder.set_time(payout_time)
        await run_payout_batch(resources)


async def add_unpaid_outcomes(seeder: Seeder, worker_id: UUID, now: datetime) -> None:
    seeder.set_time(now - timedelta(days=4))
    await seeder.take_task(worker_id)
    seeder.set_time(now - timedelta(days=2))
    await expire_overdue_assignments(seeder.resources)

    cancelled = await seeder.take_task(worker_id)
    cancellation = CancelRequest(reason=CancelReason.COULD_NOT_ENTER)
    await record_cancellation(seeder.session, worker_id, cancelled.id, cancellation, seeder.now)

    report = await seeder.report_assignment(await seeder.take_task(worker_id))
    reason = "写真が別の建物のものでした。住所と建物名をご確認ください。"
    await record_rejection(seeder.session, seeder.operator.id, report.id, reason, seeder.now)
    await seeder.session.commit()


async def add_work_history(
    seeder: Seeder, worker_id: UUID, unbanked_worker_id: UUID, now: datetime
) -> None:
    await add_paid_weeks(seeder, worker_id, now)
    await add_unpaid_outcomes(seeder, worker_id, now)
    await add_approved_work(seeder, unbanked_worker_id, now - timedelta(days=9))
    for hours_ago in (28, 9):
        await add_approved_work(seeder, worker_id, now - timedelta(hours=hours_ago))

    seeder.set_time(now - timedelta(hours=6))
    await seeder.report_assignment(
        await seeder.take_task(worker_id), comment="問題なく完了しました。"
    )
    await seeder.report_assignment(await seeder.take_task(unbanked_worker_id), lat_error=0.004)
    await seeder.take_task(worker_id)
