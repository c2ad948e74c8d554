"""The schedule of the periodic jobs."""

from apscheduler.triggers.cron import CronTrigger
from apscheduler.triggers.interval import IntervalTrigger

from tsuide.assignments.expiry import expire_overdue_assignments
from tsuide.auth.cleanup import delete_expired_auth_records
from tsuide.identity.retention import delete_expired_files
from tsuide.payouts.batches import recover_payout_batch, run_payout_batch
from tsuide.payouts.schedule import PAYOUT_TRIGGER
from tsuide.scheduler import Job

JOBS: list[Job] = [
    Job(
        "delete_expired_auth_records",
        CronTrigger(minute=30, timezone="Asia/Tokyo"),
        delete_expired_auth_records,
    ),
    Job(
        "expire_overdue_assignments",
        CronTrigger(minute="*/5", timezone="UTC"),
        expire_overdue_assignments,
    ),
    Job("delete_expired_files", CronTrigger(hour=4, timezone="Asia/Tokyo"), delete_expired_files),
    Job("run_payout_batch", PAYOUT_TRIGGER, run_payout_batch),
    Job("recover_payout_batch", IntervalTrigger(minutes=1), recover_payout_batch),
]
