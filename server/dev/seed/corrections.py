"""Sample correction rounds and a sample defect note."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from dev.seed.seeder import Seeder
from tsuide.assignments.models import CompletionReport
from tsuide.assignments.reports import accept_report
from tsuide.assignments.review_schemas import CorrectionRequestBody
from tsuide.assignments.review_service import record_correction_request
from tsuide.assignments.schemas import ChecklistItem, ReportRequest
from tsuide.uploads.models import UploadPurpose


async def add_open_correction(seeder: Seeder, worker_id: UUID) -> CompletionReport:
    report = await seeder.report_assignment(await seeder.take_task(worker_id))
    seeder.set_time(seeder.now + timedelta(hours=1))
    request = CorrectionRequestBody(
        reason="1枚目の写真が暗く、手順2の箇所を確認できません。明るく撮り直してください。",
        steps=[2],
        photo_paths=report.photo_paths[:1],
    )
    await record_correction_request(
        seeder.session, seeder.operator.id, report.id, request, seeder.now
    )
    await seeder.session.commit()
    return report


async def add_revision(seeder: Seeder, worker_id: UUID, report: CompletionReport) -> None:
    seeder.set_time(seeder.now + timedelta(hours=2))
    scene = next(iter(seeder.scenes_by_path.values()))
    new_path = seeder.store_image(worker_id, UploadPurpose.REPORT_PHOTO, scene, is_attached=False)
    await seeder.session.commit()
    checklist = [ChecklistItem.model_validate(item) for item in report.checklist]
    checklist[1].defect_note = "2階の階段の電球が1つ切れていました。"
    request = ReportRequest(
        id=uuid4(),
        checklist=checklist,
        photo_paths=[new_path, *report.photo_paths[1:]],
        comment="1枚目を撮り直しました。",
        client_submitted_at=seeder.now,
    )
    await accept_report(seeder.resources, worker_id, report.assignment_id, request, seeder.now)


async def add_corrections(
    seeder: Seeder, worker_id: UUID, resubmitting_worker_id: UUID, now: datetime
) -> None:
    # The revision arrives after the other sample reports, so it is the last one in the queue.
    seeder.set_time(now - timedelta(hours=5))
    await add_open_correction(seeder, worker_id)
    seeder.set_time(now - timedelta(hours=5))
    report = await add_open_correction(seeder, resubmitting_worker_id)
    await add_revision(seeder, resubmitting_worker_id, report)
