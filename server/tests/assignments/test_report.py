import asyncio
from datetime import timedelta

import pytest

from tests.assignments.support import build_report_body, fetch_assignment, get_error, post_report
from tests.factories import create_jpeg
from tsuide.assignments.models import CompletionReport
from tsuide.tasks.models import Task
from tsuide.uploads.models import Upload


def build_checklist(*steps):
    return [{"step": step, "done": True} for step in steps]


async def test_report_without_start_moves_assignment_to_reported(
    client, factory, worker, assignment
):
    body = await build_report_body(factory, worker)

    await post_report(client, worker, assignment.id, body)

    detail = await fetch_assignment(client, worker, assignment.id)
    assert (detail["status"], detail["report"]["id"]) == ("reported", body["id"])


async def test_report_photo_url_serves_uploaded_bytes(client, factory, worker, assignment):
    body = await build_report_body(factory, worker)

    response = await post_report(client, worker, assignment.id, body)

    assert (await client.get(response.json()["photos"][0]["url"])).content == create_jpeg()


async def test_report_attaches_photos(client, factory, worker, assignment):
    await post_report(client, worker, assignment.id, await build_report_body(factory, worker))

    assert len(await factory.list_rows(Upload, Upload.attached_to_id == assignment.id)) == 2


async def test_report_notifies_review_queue(client, factory, worker, assignment, read_events):
    await post_report(client, worker, assignment.id, await build_report_body(factory, worker))

    assert {"type": "review_queue_changed"} in await read_events()


async def test_report_requires_min_photos(client, factory, worker, assignment):
    body = await build_report_body(factory, worker, photo_count=1)

    response = await post_report(client, worker, assignment.id, body)

    assert response.json() == {
        "code": "report_incomplete",
        "message": "photo_paths has 1 item, expected at least min_photos=2",
    }


@pytest.mark.parametrize(("photo_count", "expected_status_code"), [(0, 200), (10, 200), (11, 422)])
async def test_report_allows_at_most_ten_photos(
    client, factory, worker, photo_count, expected_status_code
):
    assignment = await factory.create_assignment(worker, min_photos=0)
    body = await build_report_body(factory, worker, photo_count)

    response = await post_report(client, worker, assignment.id, body)

    assert response.status_code == expected_status_code


async def test_report_refuses_same_photo_twice(client, factory, worker, assignment):
    body = await build_report_body(factory, worker, photo_count=1)
    body["photo_paths"] *= 2

    response = await post_report(client, worker, assignment.id, body)

    assert response.json()["field_errors"][0]["field"] == "photo_paths"


@pytest.mark.parametrize(
    "checklist",
    [
        [],
        build_checklist(1, 2),
        build_checklist(1, 2, 2),
        build_checklist(1, 2, 3, 4),
        [*build_checklist(1, 2), {"step": 3, "done": False}],
        [*build_checklist(1, 2, 3), {"step": 3, "done": False}],
    ],
)
async def test_report_requires_each_step_done_once(client, factory, worker, assignment, checklist):
    body = await build_report_body(factory, worker, checklist=checklist)

    response = await post_report(client, worker, assignment.id, body)

    assert get_error(response) == (422, "report_incomplete")


async def test_report_is_validated_against_snapshot(client, factory, worker, assignment):
    await factory.update_row(Task, assignment.task_id, min_photos=10, manual_steps=[])
    body = await build_report_body(factory, worker)

    assert (await post_report(client, worker, assignment.id, body)).status_code == 200


@pytest.mark.parametrize(
    ("comment", "expected_status_code"),
    [("𠮷" * 500, 200), ("𠮷" * 501, 422), ("a\x00b", 422)],
    ids=["500 code points", "501 code points", "NUL"],
)
async def test_comment_is_validated(
    client, factory, worker, assignment, comment, expected_status_code
):
    body = await build_report_body(factory, worker, comment=comment)

    response = await post_report(client, worker, assignment.id, body)

    assert response.status_code == expected_status_code


async def test_report_refuses_another_workers_photos(
    client, factory, worker, other_worker, assignment
):
    body = await build_report_body(factory, other_worker)

    response = await post_report(client, worker, assignment.id, body)

    assert get_error(response) == (422, "upload_not_found")


async def test_report_refuses_photos_of_another_assignment(client, factory, worker, assignment):
    earlier_report = await factory.create_report(worker)
    body = await build_report_body(factory, worker, photo_paths=earlier_report.photo_paths)

    response = await post_report(client, worker, assignment.id, body)

    assert get_error(response) == (422, "upload_already_attached")


async def test_report_for_another_workers_assignment_returns_404(
    client, factory, other_worker, assignment
):
    body = await build_report_body(factory, other_worker)

    response = await post_report(client, other_worker, assignment.id, body)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("status", ["cancelled", "reported", "approved", "rejected"])
async def test_new_report_requires_active_assignment(client, factory, worker, status):
    assignment = await factory.create_assignment(worker, status=status)
    body = await build_report_body(factory, worker)

    response = await post_report(client, worker, assignment.id, body)

    assert get_error(response) == (409, "assignment_not_active")


async def test_replay_after_grace_period_returns_stored_report(
    client, factory, clock, worker, assignment
):
    body = await build_report_body(factory, worker)
    first = (await post_report(client, worker, assignment.id, body)).json()
    clock.advance_time(timedelta(days=5))

    replay = (await post_report(client, worker, assignment.id, body)).json()

    assert (replay["id"], replay["submitted_at"]) == (first["id"], first["submitted_at"])


async def test_concurrent_replays_create_one_report(client, factory, worker, assignment):
    body = await build_report_body(factory, worker)

    responses = await asyncio.gather(
        *(post_report(client, worker, assignment.id, body) for _ in range(5))
    )

    assert {response.status_code for response in responses} == {200}
    assert len(await factory.list_rows(CompletionReport)) == 1


async def test_report_id_of_another_assignment_is_refused(
    client, factory, worker, other_worker, assignment
):
    other_report = await factory.create_report(other_worker)
    body = await build_report_body(factory, worker, id=str(other_report.id))

    response = await post_report(client, worker, assignment.id, body)

    assert response.json()["field_errors"][0]["field"] == "id"


async def test_last_of_ten_photos_is_verified_too(client, factory, worker, assignment):
    body = await build_report_body(factory, worker, photo_count=9)
    body["photo_paths"].append(await factory.create_upload(worker, "report_photo", b"not an image"))

    response = await post_report(client, worker, assignment.id, body)

    assert get_error(response) == (422, "upload_not_an_image")
