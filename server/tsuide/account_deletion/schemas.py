from pydantic import computed_field

from tsuide.auth.schemas import Password
from tsuide.schemas import RequestModel, ResponseModel


class AccountDeletionRequest(RequestModel):
    password: Password


class DeletionPreconditions(ResponseModel):
    """Deletion requires each number to be zero."""

    active_assignment_count: int
    open_correction_count: int
    pending_report_count: int
    unpaid_yen: int

    @computed_field  # type: ignore[prop-decorator]
    @property
    def is_deletable(self) -> bool:
        return not (
            self.active_assignment_count
            or self.open_correction_count
            or self.pending_report_count
            or self.unpaid_yen
        )
