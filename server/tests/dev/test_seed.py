import pytest

from dev.seed.service import seed_database
from tsuide.assignments.models import Assignment, AssignmentStatus
from tsuide.tasks.models import Task


@pytest.fixture(autouse=True)
async def sample_data(resources):
    await seed_database(resources, has_sample_data=True)


async def test_every_test_credential_signs_in(client):
    credentials = (await client.get("/dev/test-credentials")).json()

    responses = [
        await client.post(
            "/auth/login", json={"email": item["email"], "password": item["password"]}
        )
        for item in credentials
    ]

    assert {response.status_code for response in responses} == {200}


async def test_seed_has_an_assignment_in_every_status(factory):
    assignments = await factory.list_rows(Assignment)

    assert {assignment.status for assignment in assignments} == set(AssignmentStatus)


async def test_second_seed_adds_nothing(resources, factory):
    task_count = len(await factory.list_rows(Task))

    await seed_database(resources, has_sample_data=True)

    assert len(await factory.list_rows(Task)) == task_count
