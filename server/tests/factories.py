"""Commits rows directly, to arrange a state that a test then acts on over HTTP."""

import io
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID, uuid4

import httpx
from PIL import Image
from sqlalchemy import select, update

from tsuide.assignments.models import Assignment, AssignmentStatus, CompletionReport
from tsuide.auth.models import AuthSession
from tsuide.auth.passwords import hash_password
from tsuide.auth.tokens import encode_token
from tsuide.earnings.models import Earning, EarningStatus
from tsuide.identity.models import DocumentType, IdentityDocument, IdentityStatus
from tsuide.resources import Resources
from tsuide.tasks.models import Task, TaskCategory, TaskStatus, copy_task_terms
from tsuide.tasks.status import recompute_task_statuses
from tsuide.uploads.models import Upload
from tsuide.users.models import Role, User

PASSWORD = "correct horse battery"


def create_jpeg(color="gray"):
    buffer = io.BytesIO()
    Image.new("RGB", (32, 24), color).save(buffer, "JPEG")
    return buffer.getvalue()


@dataclass
class SignedInUser(httpx.Auth):
    """Pass as `auth=`. The token is issued per request, so it survives a clock advance."""

    id: UUID
    email: str
    auth_session: AuthSession
    resources: Resources

    def create_access_token(self):
        now = self.resources.clock.get_current_time()
        return encode_token(self.resources.settings, self.auth_session, "access", now)

    def auth_flow(self, request):
        request.headers["Authorization"] = f"Bearer {self.create_access_token()}"
        yield request


class Factory:
    def __init__(self, resources):
        self.resources = resources

    @property
    def now(self):
        return self.resources.clock.get_current_time()

    async def insert_row(self, model, **values):
        row = model(**values)
        async with self.resources.session_factory.begin() as session:
            session.add(row)
        return row

    async def get_row(self, model, primary_key):
        async with self.resources.session_factory() as session:
            return await session.get(model, primary_key)

    async def list_rows(self, model, *conditions):
        async with self.resources.session_factory() as session:
            return list(await session.scalars(select(model).where(*conditions)))

    async def update_row(self, model, row_id, **values):
        async with self.resources.session_factory.begin() as session:
            await session.execute(update(model).where(model.id == row_id).values(**values))

    async def create_user(self, **overrides):
        defaults = {
            "role": Role.WORKER,
            "email": f"{uuid4().hex}@example.com",
            "password_hash": await hash_password(PASSWORD, rounds=4),
            "created_at": self.now,
        }
        user = await self.insert_row(User, **defaults | overrides)
        auth_session = await self.insert_row(
            AuthSession, user_id=user.id, created_at=self.now, refreshed_at=self.now
        )
        return SignedInUser(user.id, user.email, auth_session, self.resources)

    async def create_operator(self, **overrides):
        return await self.create_user(role=Role.OPERATOR, **overrides)

    async def create_worker(self, **overrides):
        """Create a worker with a profile and no identity document."""
        defaults = {
            "full_name": "山田 花子",
            "kana_name": "ヤマダ ハナコ",
            "birth_date": date(1990, 4, 1),
            "phone": "09012345678",
        }
        return await self.create_user(**defaults | overrides)

    async def create_verified_worker(self, **overrides):
        worker = await self.create_worker(**overrides)
        await self.create_identity_document(
            worker, status=IdentityStatus.APPROVED, front_path=None, reviewed_at=self.now
        )
        return worker

    async def create_upload(self, owner, purpose, content=None, **overrides):
        """Store an image and return its path."""
        content = content or create_jpeg()
        path = f"{purpose}/{uuid4()}.jpg"
        self.resources.storage.write_object(path, content)
        defaults = {
            "owner_id": owner.id,
            "purpose": purpose,
            "content_type": "image/jpeg",
            "size_bytes": len(content),
            "created_at": self.now,
        }
        await self.insert_row(Upload, path=path, **defaults | overrides)
        return path

    async def create_identity_document(self, worker, **overrides):
        values = {
            "id": uuid4(),
            "user_id": worker.id,
            "doc_type": DocumentType.PASSPORT,
            "status": IdentityStatus.PENDING,
            "submitted_at": self.now,
        } | overrides
        if "front_path" not in values:
            values["front_path"] = await self.create_upload(
                worker, "identity_document", attached_at=self.now, attached_to_id=values["id"]
            )
        return await self.insert_row(IdentityDocument, **values)

    async def create_task(self, **overrides):
        values = {
            "title": "Check bulbs",
            "category": TaskCategory.LIGHT_CHECK,
            "address": "東京都千代田区丸の内1-9-1",
            "lat": 35.68,
            "lng": 139.76,
            "est_minutes": 15,
            "reward_yen": 500,
            "min_photos": 2,
            "manual_steps": [
                {"order": order, "text": f"Step {order}", "image_path": None} for order in (1, 2, 3)
            ],
            "available_from": self.now - timedelta(hours=1),
            "available_until": self.now + timedelta(days=30),
            "status": TaskStatus.OPEN,
            "created_at": self.now,
        } | overrides
        if "operator_id" not in values:
            values["operator_id"] = (await self.create_operator()).id
        return await self.insert_row(Task, **values)

    async def create_assignment(self, worker, task=None, **overrides):
        task = task or await self.create_task()
        defaults = {
            **copy_task_terms(task),
            "task_id": task.id,
            "worker_id": worker.id,
            "status": AssignmentStatus.ACTIVE,
            "applied_at": self.now,
            "deadline_at": self.now + timedelta(hours=24),
        }
        assignment = await self.insert_row(Assignment, **defaults | overrides)
        async with self.resources.session_factory.begin() as session:
            await recompute_task_statuses(session, [task.id], self.now)
        return assignment

    async def create_report(self, worker, task=None, **overrides):
        """Create a reported assignment and return its pending report."""
        assignment = await self.create_assignment(worker, task, status=AssignmentStatus.REPORTED)
        defaults = {
            "id": uuid4(),
            "assignment_id": assignment.id,
            "checklist": [
                {"step": step["order"], "done": True} for step in assignment.manual_steps
            ],
            "photo_paths": [
                await self.create_upload(
                    worker, "report_photo", attached_at=self.now, attached_to_id=assignment.id
                )
                for _ in range(assignment.min_photos)
            ],
            "submitted_at": self.now,
            "client_submitted_at": self.now,
        }
        return await self.insert_row(CompletionReport, **defaults | overrides)

    async def create_earning(self, worker, amount_yen=500, **overrides):
        task = await self.create_task(reward_yen=amount_yen)
        assignment = await self.create_assignment(worker, task, status=AssignmentStatus.APPROVED)
        defaults = {
            "assignment_id": assignment.id,
            "worker_id": worker.id,
            "amount_yen": amount_yen,
            "status": EarningStatus.PAYABLE,
            "created_at": self.now,
        }
        return await self.insert_row(Earning, **defaults | overrides)
