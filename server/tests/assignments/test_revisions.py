import asyncio
from datetime import timedelta

import pytest

from tests.assignments.support import (
    build_report_body,
    fetch_assignment,
    fetch_report_review,
    get_error,
    post_correction_request,
    post_report,
    run_expiry_job,
    submit_revision,
)
from tsuide.assignments.models import Assignment, CompletionReport
from tsuide.earnings.models import Earning

DEADLINE = timedelta(hours=72)
ARRIVAL_DEADLINE = timedelta(hours=96)
SECOND = timedelta(seconds=1)


@pytest.fixture
async def report(client, factory, operator, worker, task):
    """A first report that was sent back just now."""
    report = await factory.create_report(worker, task)
    (await post_correction_request(client, operator, report.id)).raise_for_status()
    return report


@pytest.fixture
async def revision(client, factory, worker, report):
    return (await submit_revision(client, factory, worker, report)).raise_for_status().json()


@pytest.fixture
async def lapsed_report(client, clock, report):
    clock.advance_time(ARRIVAL_DEADLINE + SECOND)
    await run_expiry_job(client)
    return report


async def list_queue(client, operator):
    return (await client.get("/operator/reports", auth=operator)).json()["items"]


async def test_queue_holds_only_revision(client, operator, revision):
    [item] = await list_queue(client, operator)

    assert (item["id"], item["revision"]) == (revision["id"], 2)


async def test_revision_closes_request(client, worker, revision):
    detail = await fetch_assignment(client, worker, revision["assignment_id"])

    assert (detail["status"], detail["correction_request"]) == ("reported", None)


async def test_revision_may_reuse_photos(client, factory, worker, report):
    response = await submit_revision(
        client, factory, worker, report, photo_paths=report.photo_paths
    )

    assert response.json()["photo_paths"] == report.photo_paths


async def test_revision_must_be_complete(client, factory, worker, report):
    response = await submit_revision(client, factory, worker, report, photo_count=1)

    assert get_error(response) == (422, "report_incomplete")


async def test_replay_does_not_answer_request(client, factory, worker, report):
    await submit_revision(client, factory, worker, report, id=str(report.id))

    detail = await fetch_assignment(client, worker, report.assignment_id)
    assert detail["status"] == "correction_requested"


@pytest.mark.usefixtures("revision")
async def test_replay_returns_old_revision(client, factory, worker, report):
    replay = (await submit_revision(client, factory, worker, report, id=str(report.id))).json()

    assert (replay["revision"], replay["photo_paths"]) == (1, report.photo_paths)


async def test_concurrent_retries_return_one_revision(client, factory, worker, report):
    body = await build_report_body(factory, worker)

    responses = await asyncio.gather(
        *(post_report(client, worker, report.assignment_id, body) for _ in range(5))
    )

    assert [response.json()["revision"] for response in responses] == [2] * 5


@pytest.mark.usefixtures("revision")
async def test_revision_needs_open_request(client, factory, worker, report):
    response = await submit_revision(client, factory, worker, report)

    assert get_error(response) == (409, "assignment_not_active")


@pytest.mark.usefixtures("revision")
async def test_superseded_report_cannot_be_decided(client, operator, report):
    response = await client.post(f"/operator/reports/{report.id}/approve", auth=operator)

    assert get_error(response) == (409, "already_decided")


async def test_approved_revision_is_paid_once(client, factory, operator, revision):
    await client.post(f"/operator/reports/{revision['id']}/approve", auth=operator)

    assert [earning.amount_yen for earning in await factory.list_rows(Earning)] == [500]


async def test_reviewer_sees_every_revision(client, operator, revision):
    review = await fetch_report_review(client, operator, revision["id"])

    assert [item["status"] for item in review["revisions"]] == ["superseded", "pending"]


async def test_duration_ends_at_first_submission(client, clock, factory, operator, worker, report):
    started_at = factory.now - timedelta(minutes=10)
    await factory.update_row(Assignment, report.assignment_id, started_at=started_at)
    clock.advance_time(timedelta(days=1))

    revision = (await submit_revision(client, factory, worker, report)).json()

    assert (await fetch_report_review(client, operator, revision["id"]))["duration_seconds"] == 600


@pytest.mark.parametrize(
    ("submission_delay", "arrival_delay", "expected_result"),
    [
        (DEADLINE, ARRIVAL_DEADLINE, (200, None)),
        (DEADLINE + SECOND, DEADLINE + SECOND, (409, "assignment_expired")),
        (DEADLINE, ARRIVAL_DEADLINE + SECOND, (409, "assignment_expired")),
    ],
    ids=["at both deadlines", "submitted late", "arrived late"],
)
async def test_revision_deadlines(
    client, clock, factory, worker, report, submission_delay, arrival_delay, expected_result
):
    submitted_at = (factory.now + submission_delay).isoformat()
    clock.advance_time(arrival_delay)
    await run_expiry_job(client)

    response = await submit_revision(
        client, factory, worker, report, client_submitted_at=submitted_at
    )

    assert get_error(response) == expected_result


@pytest.mark.parametrize(("delay", "is_late"), [(DEADLINE, False), (DEADLINE + SECOND, True)])
async def test_late_flag_follows_correction_deadline(
    client, clock, factory, operator, worker, report, delay, is_late
):
    body = await build_report_body(factory, worker)
    clock.advance_time(delay)

    await post_report(client, worker, report.assignment_id, body)

    [item] = await list_queue(client, operator)
    assert ("late_arrival" in item["flags"]) == is_late


async def test_lapsed_report_returns_to_queue_flagged(client, operator, lapsed_report):
    [item] = await list_queue(client, operator)

    assert (item["id"], item["flags"][-1]) == (str(lapsed_report.id), "correction_lapsed")


async def test_lapsed_assignment_awaits_decision(client, worker, lapsed_report):
    detail = await fetch_assignment(client, worker, lapsed_report.assignment_id)

    assert detail["status"] == "reported"


async def test_lapsed_report_can_be_approved(client, operator, lapsed_report):
    response = await client.post(f"/operator/reports/{lapsed_report.id}/approve", auth=operator)

    assert response.json()["status"] == "approved"


async def test_lapsed_report_cannot_be_sent_back_again(client, operator, lapsed_report):
    response = await post_correction_request(client, operator, lapsed_report.id)

    assert get_error(response) == (409, "correction_limit_reached")


async def test_lapse_requeues_only_last_revision(client, clock, factory, operator, revision):
    await post_correction_request(client, operator, revision["id"])
    clock.advance_time(ARRIVAL_DEADLINE + SECOND)

    await run_expiry_job(client)

    [pending] = await factory.list_rows(CompletionReport, CompletionReport.status == "pending")
    assert pending.revision == 2


@pytest.mark.usefixtures("report")
async def test_lapse_notifies_operators(client, clock, read_events):
    clock.advance_time(ARRIVAL_DEADLINE + SECOND)

    await run_expiry_job(client)

    assert (await read_events())[-1] == {"type": "review_queue_changed"}
