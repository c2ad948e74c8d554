import pytest

from tsuide.tasks.models import Task


@pytest.mark.parametrize(
    ("assignment_status", "expected_task_status"),
    [
        ("active", "assigned"),
        ("reported", "assigned"),
        ("approved", "completed"),
        ("rejected", "open"),
        ("cancelled", "open"),
        ("expired", "open"),
    ],
)
async def test_task_status_follows_assignment(
    factory, worker, assignment_status, expected_task_status
):
    assignment = await factory.create_assignment(worker, status=assignment_status)

    assert (await factory.get_row(Task, assignment.task_id)).status == expected_task_status
