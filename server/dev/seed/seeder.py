"""Performs sample actions through the real services, at the fake clock's time."""

from datetime import date, datetime, timedelta
from itertools import cycle
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.application import DevResources
from dev.seed.drawings import Scene, draw_sample_document, render_jpeg
from dev.seed.logins import SampleWorker
from dev.seed.manuals import SAMPLE_MANUALS
from dev.seed.tasks import NEIGHBOURHOODS, TaskGenerator
from tsuide.assignments.models import Assignment, CompletionReport
from tsuide.assignments.reports import accept_report
from tsuide.assignments.schemas import ChecklistItem, ReportRequest, StartRequest
from tsuide.assignments.service import assign_task, record_start
from tsuide.identity.models import DocumentType, IdentityDocument, IdentityStatus
from tsuide.tasks.models import Task
from tsuide.uploads.models import Upload, UploadPurpose
from tsuide.users.models import Role, User

MANUAL_SCENES = list(
    dict.fromkeys(scene for manual in SAMPLE_MANUALS for _, scene in manual.steps if scene)
)


class Seeder:
    def __init__(self, resources: DevResources, session: AsyncSession, operator: User) -> None:
        self.resources = resources
        self.session = session
        self.operator = operator
        image_paths = {
            scene: self.store_image(
                operator.id, UploadPurpose.MANUAL_IMAGE, scene, is_attached=True
            )
            for scene in MANUAL_SCENES
        }
        self.scenes_by_path = {path: scene for scene, path in image_paths.items()}
        self.task_generator = TaskGenerator(operator.id, image_paths)
        self.neighbourhoods = cycle(NEIGHBOURHOODS[:5])
        self.manuals = cycle(SAMPLE_MANUALS)

    @property
    def now(self) -> datetime:
        return self.resources.clock.get_current_time()

    def set_time(self, instant: datetime) -> None:
        self.resources.clock.advance_time(instant - self.now)

    def store_image(
        self, owner_id: UUID, purpose: UploadPurpose, scene: Scene, *, is_attached: bool
    ) -> str:
        path, content = f"{purpose}/{uuid4()}.jpg", render_jpeg(scene)
        self.resources.storage.write_object(path, content)
        self.session.add(
            Upload(
                path=path,
                owner_id=owner_id,
                purpose=purpose,
                content_type="image/jpeg",
                size_bytes=len(content),
                created_at=self.now,
                attached_at=self.now if is_attached else None,
            )
        )
        return path

    async def create_worker(self, sample: SampleWorker) -> UUID:
        worker = User(
            role=Role.WORKER,
            email=sample.email,
            password_hash=self.operator.password_hash,
            created_at=self.now,
        )
        if sample.full_name:
            worker.full_name, worker.kana_name = sample.full_name, sample.kana_name
            worker.birth_date, worker.phone = date(1992, 6, 15), "09000000000"
            worker.email_confirmed_at = self.now
        self.session.add(worker)
        await self.session.commit()
        return worker.id

    async def add_identity_document(
        self, worker_id: UUID, status: IdentityStatus, reason: str | None = None
    ) -> None:
        front_path, back_path = (
            self.store_image(
                worker_id, UploadPurpose.IDENTITY_DOCUMENT, draw_sample_document, is_attached=True
            )
            for _ in range(2)
        )
        self.session.add(
            IdentityDocument(
                user_id=worker_id,
                doc_type=DocumentType.DRIVER_LICENSE,
                front_path=front_path,
                back_path=back_path,
                status=status,
                reason=reason,
                submitted_at=self.now,
                reviewed_at=None if status == IdentityStatus.PENDING else self.now,
            )
        )
        await self.session.commit()

    def add_task(self) -> Task:
        task = self.task_generator.build_task(
            next(self.neighbourhoods), next(self.manuals), self.now - timedelta(days=1)
        )
        self.session.add(task)
        return task

    async def take_task(self, worker_id: UUID, task: Task | None = None) -> Assignment:
        assignment = await assign_task(
            self.session, worker_id, (task or self.add_task()).id, self.now
        )
        await self.session.commit()
        return assignment

    async def report_assignment(
        self, assignment: Assignment, comment: str | None = None, lat_error: float = 0.0002
    ) -> CompletionReport:
        worker_id = assignment.worker_id
        self.resources.clock.advance_time(timedelta(minutes=25))
        check_in = StartRequest(lat=assignment.lat + lat_error, lng=assignment.lng)
        await record_start(self.session, worker_id, assignment.id, check_in, self.now)
        self.resources.clock.advance_time(timedelta(minutes=assignment.est_minutes + 2))

        steps = assignment.manual_steps
        scenes = cycle(
            self.scenes_by_path[step["image_path"]] for step in steps if step["image_path"]
        )
        request = ReportRequest(
            id=uuid4(),
            checklist=[ChecklistItem(step=step["order"], done=True) for step in steps],
            photo_paths=[
                self.store_image(
                    worker_id, UploadPurpose.REPORT_PHOTO, next(scenes), is_attached=False
                )
                for _ in range(assignment.min_photos)
            ],
            comment=comment,
            client_submitted_at=self.now,
        )
        await self.session.commit()
        return await accept_report(self.resources, worker_id, assignment.id, request, self.now)
