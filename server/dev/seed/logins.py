"""The test logins."""

from dataclasses import dataclass

from tsuide.schemas import ResponseModel
from tsuide.users.models import Role

TEST_PASSWORD = "tsuide-dev-password"
OPERATOR_EMAIL = "operator@example.com"


@dataclass(frozen=True)
class SampleWorker:
    login_name: str
    full_name: str | None = None
    kana_name: str | None = None

    @property
    def email(self) -> str:
        return f"{self.login_name}@example.com"


SAMPLE_WORKERS = [
    SampleWorker("new"),
    SampleWorker("pending", "見本 一郎", "ミホン イチロウ"),
    SampleWorker("rejected", "見本 さくら", "ミホン サクラ"),
    SampleWorker("verified", "山田 太郎", "ヤマダ タロウ"),
    SampleWorker("history", "山田 花子", "ヤマダ ハナコ"),
    SampleWorker("unbanked", "見本 次郎", "ミホン ジロウ"),
]


class TestCredential(ResponseModel):
    email: str
    password: str = TEST_PASSWORD
    role: Role


TEST_CREDENTIALS = [
    TestCredential(email=OPERATOR_EMAIL, role=Role.OPERATOR),
    *(TestCredential(email=worker.email, role=Role.WORKER) for worker in SAMPLE_WORKERS),
]
