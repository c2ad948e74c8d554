"""Rows that were stored at migration 0008 open over HTTP after an upgrade to the head."""

from datetime import timedelta
from uuid import uuid4

import pytest
from alembic import command
from sqlalchemy import MetaData, NullPool, create_engine

from dev.application import create_dev_resources
from dev.database import (
    create_database_if_missing,
    drop_database,
    get_database_url,
    replace_database_name,
)
from tests.assignments.support import fetch_assignment, fetch_report_review, post_correction_request
from tests.conftest import BASE_URL, START_TIME
from tests.factories import SignedInUser
from tsuide.auth.models import AuthSession
from tsuide.database import parse_database_url
from tsuide.migrations import build_alembic_config, migrate_database

STORED_REVISION = "0008"
TASK_STATUSES = {
    "active": "assigned",
    "reported": "assigned",
    "approved": "completed",
    "cancelled": "open",
}
USER_IDS = {role: uuid4() for role in ("worker", "operator")}
# Each of these maps an assignment status to the id of its row.
TASK_IDS = {status: uuid4() for status in TASK_STATUSES}
ASSIGNMENT_IDS = {status: uuid4() for status in TASK_STATUSES}
REPORT_IDS = {status: uuid4() for status in ("reported", "approved")}

TERMS = {
    "title": "Check bulbs",
    "category": "light_check",
    "address": "東京都千代田区丸の内1-9-1",
    "lat": 35.68,
    "lng": 139.76,
    "est_minutes": 15,
    "reward_yen": 500,
    "min_photos": 1,
}
MANUAL_STEPS = [{"order": 1, "text": "Step 1", "image_path": None}]
REPORT_CONTENT = {
    "checklist": [{"step": 1, "done": True}],
    "photo_paths": ["report_photo/stored.jpg"],
    "comment": "All done",
}


def build_stored_rows():
    """Yield the table name and the values of each row, parents first."""
    for role, user_id in USER_IDS.items():
        yield (
            "users",
            {
                "id": user_id,
                "role": role,
                "email": f"{role}@example.com",
                "locale": "ja",
                "notifications_enabled": True,
                "created_at": START_TIME,
            },
        )
    for status, task_status in TASK_STATUSES.items():
        yield (
            "tasks",
            TERMS
            | {
                "id": TASK_IDS[status],
                "operator_id": USER_IDS["operator"],
                "manual_steps": MANUAL_STEPS,
                "available_from": START_TIME,
                "available_until": START_TIME + timedelta(days=30),
                "status": task_status,
                "version": 1,
                "created_at": START_TIME,
            },
        )
        yield (
            "assignments",
            TERMS
            | {
                "id": ASSIGNMENT_IDS[status],
                "task_id": TASK_IDS[status],
                "worker_id": USER_IDS["worker"],
                "manual_steps": MANUAL_STEPS,
                "status": status,
                "applied_at": START_TIME,
                "deadline_at": START_TIME + timedelta(hours=24),
            },
        )
    for status, report_id in REPORT_IDS.items():
        yield (
            "completion_reports",
            REPORT_CONTENT
            | {
                "id": report_id,
                "assignment_id": ASSIGNMENT_IDS[status],
                "revision": 1,
                "status": "pending" if status == "reported" else status,
                "submitted_at": START_TIME,
                "client_submitted_at": START_TIME,
            },
        )
    yield (
        "earnings",
        {
            "id": uuid4(),
            "assignment_id": ASSIGNMENT_IDS["approved"],
            "worker_id": USER_IDS["worker"],
            "amount_yen": 500,
            "status": "payable",
            "created_at": START_TIME,
        },
    )


def insert_stored_rows(database_url):
    # The tables are reflected, because the models describe the head.
    with create_engine(parse_database_url(database_url), poolclass=NullPool).begin() as connection:
        metadata = MetaData()
        metadata.reflect(connection, only=["earnings", "completion_reports"])
        for table_name, values in build_stored_rows():
            connection.execute(metadata.tables[table_name].insert().values(values))


@pytest.fixture
async def resources(clock, tmp_path):
    url = replace_database_name(get_database_url(), f"tsuide_test_{uuid4().hex}")
    create_database_if_missing(url)
    try:
        command.upgrade(build_alembic_config(url), STORED_REVISION)
        insert_stored_rows(url)
        migrate_database(url)
        resources = create_dev_resources(url, BASE_URL, tmp_path, clock)
        yield resources
        await resources.engine.dispose()
    finally:
        drop_database(url)


async def sign_in_stored_user(factory, role):
    auth_session = await factory.insert_row(
        AuthSession, user_id=USER_IDS[role], created_at=factory.now, refreshed_at=factory.now
    )
    return SignedInUser(USER_IDS[role], f"{role}@example.com", auth_session, factory.resources)


@pytest.fixture
async def worker(factory):
    return await sign_in_stored_user(factory, "worker")


@pytest.fixture
async def operator(factory):
    return await sign_in_stored_user(factory, "operator")


def select_fields(body, expected):
    return {name: body[name] for name in expected}


async def test_task_opens_for_worker(client, worker):
    task = (await client.get(f"/tasks/{TASK_IDS['cancelled']}", auth=worker)).json()

    assert select_fields(task, TERMS) == TERMS


async def test_task_opens_for_operator_with_history(client, operator):
    task = (await client.get(f"/operator/tasks/{TASK_IDS['approved']}", auth=operator)).json()

    assert select_fields(task, TERMS) == TERMS
    assert [record["report_id"] for record in task["assignments"]] == [str(REPORT_IDS["approved"])]


async def test_assignments_open(client, worker):
    for status, assignment_id in ASSIGNMENT_IDS.items():
        expected = TERMS | {"status": status, "cancel_reason": None, "correction_request": None}

        detail = await fetch_assignment(client, worker, assignment_id)

        assert select_fields(detail, expected) == expected


async def test_report_opens(client, operator):
    review = await fetch_report_review(client, operator, REPORT_IDS["reported"])

    assert select_fields(review["report"], REPORT_CONTENT) == REPORT_CONTENT


async def test_report_can_be_sent_back(client, operator):
    response = await post_correction_request(client, operator, REPORT_IDS["reported"], steps=[1])

    assert response.json()["status"] == "correction_requested"


async def test_earning_opens(client, worker):
    [earning] = (await client.get("/earnings", auth=worker)).json()["items"]

    assert (earning["title"], earning["amount_yen"]) == ("Check bulbs", 500)
