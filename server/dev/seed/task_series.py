"""A repeating cleaning whose past dates took longer than its estimate."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.seed.manuals import SAMPLE_MANUALS
from dev.seed.seeder import Seeder
from tsuide.assignments.review_service import record_approval
from tsuide.clock import JAPAN_TIME_ZONE
from tsuide.task_series.schemas import RecurrenceRule, TaskSeriesCreateRequest
from tsuide.task_series.service import publish_series
from tsuide.tasks.models import Task, TaskCategory
from tsuide.tasks.operator_schemas import TaskContent

SWEEPING_MANUAL = next(item for item in SAMPLE_MANUALS if item.category == TaskCategory.SWEEPING)


def build_series_request(seeder: Seeder, now: datetime) -> TaskSeriesCreateRequest:
    content = TaskContent(
        title="駐車場の定期清掃（月・木）",
        category=SWEEPING_MANUAL.category,
        address="東京都中央区八重洲2-4-1 八重洲パーキング",
        lat=35.6788,
        lng=139.7688,
        est_minutes=15,
        reward_yen=650,
        min_photos=SWEEPING_MANUAL.min_photos,
        manual_steps=seeder.task_generator.build_manual_steps(SWEEPING_MANUAL),
        required_equipment=["軍手", "ごみ袋（45L）1枚"],
    )
    start = (now - timedelta(weeks=2)).astimezone(JAPAN_TIME_ZONE)
    opening_time = start.replace(hour=7, minute=0, second=0, microsecond=0)
    rule = RecurrenceRule(
        available_from=opening_time,
        # Each window lasts until the next opens, so one task is always on the map.
        available_until=opening_time + timedelta(weeks=1),
        weekdays=[1, 4],
        end_date=(now + timedelta(weeks=3)).date(),
    )
    return TaskSeriesCreateRequest(id=uuid4(), content=content, recurrence_rule=rule)


async def add_task_series(seeder: Seeder, worker_id: UUID, now: datetime) -> None:
    session, request = seeder.session, build_series_request(seeder, now)
    await publish_series(
        session, seeder.operator.id, request, request.recurrence_rule.available_from
    )
    past_tasks = await session.scalars(
        select(Task)
        .where(Task.series_id == request.id, Task.available_until < now)
        .order_by(Task.available_from)
    )
    for task in past_tasks.all():
        seeder.set_time(task.available_from + timedelta(hours=1))
        report = await seeder.report_assignment(await seeder.take_task(worker_id, task))
        await record_approval(session, seeder.operator.id, report.id, seeder.now)
        await session.commit()
