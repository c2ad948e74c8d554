"""The test logins."""

from tsuide.schemas import ResponseModel
from tsuide.users.models import Role

TEST_PASSWORD = "tsuide-dev-password"
OPERATOR_EMAIL = "operator@example.com"


class TestCredential(ResponseModel):
    email: str
    password: str = TEST_PASSWORD
    role: Role


TEST_CREDENTIALS = [TestCredential(email=OPERATOR_EMAIL, role=Role.OPERATOR)]
