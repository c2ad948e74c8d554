from datetime import timedelta

import pytest
from sqlalchemy import text

from tests.auth.requests import get_error, request_reset, sign_in, sign_up
from tests.factories import PASSWORD
from tsuide.assignments.models import Assignment
from tsuide.database import Base
from tsuide.earnings.models import Earning, EarningStatus

NO_BLOCKERS = {
    "active_assignment_count": 0,
    "open_correction_count": 0,
    "pending_report_count": 0,
    "unpaid_yen": 0,
}


async def delete_account(client, user, password=PASSWORD):
    return await client.request("DELETE", "/me", json={"password": password}, auth=user)


async def assert_deletion_blocked(client, worker, **expected_blockers):
    preconditions = (await client.get("/me/deletion-preconditions", auth=worker)).json()
    assert preconditions == NO_BLOCKERS | expected_blockers | {"is_deletable": False}
    assert get_error(await delete_account(client, worker)) == (409, "deletion_blocked")


async def dump_database(engine):
    async with engine.connect() as connection:
        rows = [
            row
            for table_name in Base.metadata.tables
            for row in await connection.scalars(text(f"SELECT t::text FROM {table_name} t"))
        ]
    return "\n".join(rows)


async def test_active_assignment_blocks_deletion(client, worker, factory):
    await factory.create_assignment(worker)

    await assert_deletion_blocked(client, worker, active_assignment_count=1)


async def test_report_awaiting_decision_blocks_deletion(client, worker, factory):
    await factory.create_report(worker)

    await assert_deletion_blocked(client, worker, pending_report_count=1)


@pytest.mark.parametrize("status", [EarningStatus.PAYABLE, EarningStatus.FAILED])
async def test_unpaid_earning_blocks_deletion(client, worker, factory, status):
    await factory.create_earning(worker, 700, status=status)

    await assert_deletion_blocked(client, worker, unpaid_yen=700)


async def test_overdue_assignment_does_not_block_deletion(client, worker, factory, clock):
    await factory.create_assignment(worker)
    clock.advance_time(timedelta(hours=25))

    assert (await delete_account(client, worker)).status_code == 204


async def test_other_workers_records_do_not_block_deletion(client, worker, factory):
    other_worker = await factory.create_verified_worker()
    await factory.create_assignment(other_worker)
    await factory.create_earning(other_worker)

    assert (await delete_account(client, worker)).status_code == 204


async def test_deletion_requires_password(client, worker):
    response = await delete_account(client, worker, "incorrect")

    assert get_error(response) == (403, "incorrect_password")


async def test_operator_cannot_delete_own_account(client, operator):
    assert (await delete_account(client, operator)).status_code == 403


async def test_deleted_user_is_refused_at_once(client, worker):
    await delete_account(client, worker)

    assert (await client.get("/me", auth=worker)).status_code == 401
    assert (await sign_in(client, worker.email)).status_code == 401


async def test_deletion_frees_email(client, worker):
    await delete_account(client, worker)

    assert (await sign_up(client, worker.email)).status_code == 201


async def test_no_table_holds_personal_data_after_deletion(client, factory, engine):
    worker = await factory.create_worker()
    await factory.create_identity_document(worker, status="rejected", reason="山田様の氏名が不鮮明")
    report = await factory.create_report(
        worker, status="rejected", comment="連絡先は09012345678", review_reason="山田さんへ"
    )
    await factory.update_row(
        Assignment, report.assignment_id, status="rejected", start_lat=35.123456, start_lng=139.5
    )
    await request_reset(client, worker.email)
    await sign_in(client, worker.email, "incorrect")

    await delete_account(client, worker)

    dump = await dump_database(engine)
    personal_values = [worker.email, "山田", "ヤマダ", "09012345678", "1990-04-01", "35.123456"]
    assert [value for value in personal_values if value in dump] == []


async def test_deletion_removes_submitted_and_unsubmitted_id_photos(client, factory, resources):
    worker = await factory.create_worker()
    document = await factory.create_identity_document(worker)
    unsubmitted_path = await factory.create_upload(worker, "identity_document")

    await delete_account(client, worker)

    assert await resources.storage.read_object(document.front_path) is None
    assert await resources.storage.read_object(unsubmitted_path) is None


async def test_deletion_keeps_money_records(client, worker, factory):
    await factory.create_earning(worker, 700, status=EarningStatus.PAID, paid_at=factory.now)

    response = await delete_account(client, worker)

    earnings = await factory.list_rows(Earning, Earning.worker_id == worker.id)
    assert (response.status_code, [earning.amount_yen for earning in earnings]) == (204, [700])
