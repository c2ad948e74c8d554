from datetime import timedelta

import pytest

from tsuide.assignments.models import Assignment


async def fetch_queue(client, operator, **params):
    response = await client.get("/operator/reports", params=params, auth=operator)
    return response.raise_for_status().json()


async def fetch_review(client, operator, report):
    response = await client.get(f"/operator/reports/{report.id}", auth=operator)
    return response.raise_for_status().json()


async def test_queue_pages_oldest_first(client, factory, operator, worker):
    reports = [
        await factory.create_report(worker, submitted_at=factory.now - timedelta(hours=hours))
        for hours in (3, 2, 1)
    ]

    first = await fetch_queue(client, operator, limit=2)
    second = await fetch_queue(client, operator, limit=2, cursor=first["next_cursor"])

    listed_ids = [item["id"] for item in first["items"] + second["items"]]
    assert listed_ids == [str(report.id) for report in reports]


async def test_queue_omits_decided_reports(client, factory, operator, worker):
    await factory.create_report(worker, status="approved")

    assert (await fetch_queue(client, operator))["items"] == []


async def test_queue_item_summarizes_report(client, factory, operator, worker):
    report = await factory.create_report(worker)

    assert (await fetch_queue(client, operator))["items"] == [
        {
            "id": str(report.id),
            "title": "Check bulbs",
            "category": "light_check",
            "reward_yen": 500,
            "worker_name": "山田 花子",
            "revision": 1,
            "photo_count": 2,
            "defect_count": 0,
            "submitted_at": "2027-03-01T03:00:00Z",
            "flags": ["check_in_missing"],
        }
    ]


async def test_counts_cover_pending_items_of_both_queues(client, factory, operator, worker):
    await factory.create_identity_document(await factory.create_worker())
    for status in ("pending", "pending", "approved"):
        await factory.create_report(worker, status=status)

    response = await client.get("/operator/review-counts", auth=operator)

    assert response.json() == {"identity_document_count": 1, "report_count": 2}


@pytest.mark.parametrize(
    ("distance_meters", "expected_flags"),
    [(None, ["check_in_missing"]), (0, []), (300, []), (301, ["check_in_far"])],
)
async def test_review_flags_check_in(
    client, factory, operator, worker, distance_meters, expected_flags
):
    report = await factory.create_report(worker)
    await factory.update_row(
        Assignment, report.assignment_id, start_distance_meters=distance_meters
    )

    assert (await fetch_review(client, operator, report))["flags"] == expected_flags


@pytest.mark.parametrize(("seconds_after_deadline", "is_flagged"), [(0, False), (1, True)])
async def test_review_flags_late_arrival(
    client, factory, operator, worker, seconds_after_deadline, is_flagged
):
    submitted_at = factory.now + timedelta(hours=24, seconds=seconds_after_deadline)
    report = await factory.create_report(worker, submitted_at=submitted_at)

    flags = (await fetch_review(client, operator, report))["flags"]

    assert ("late_arrival" in flags) == is_flagged


async def test_review_measures_duration_from_start_to_submit(client, factory, operator, worker):
    report = await factory.create_report(
        worker,
        client_submitted_at=factory.now + timedelta(minutes=12),
        submitted_at=factory.now + timedelta(hours=5),
    )
    await factory.update_row(Assignment, report.assignment_id, started_at=factory.now)

    assert (await fetch_review(client, operator, report))["duration_seconds"] == 720


async def test_review_has_no_duration_without_start(client, factory, operator, worker):
    report = await factory.create_report(worker)

    assert (await fetch_review(client, operator, report))["duration_seconds"] is None


@pytest.mark.parametrize(
    ("other_status", "expected_names"),
    [
        ("active", ["佐藤 太郎"]),
        ("reported", ["佐藤 太郎"]),
        ("approved", ["佐藤 太郎"]),
        ("rejected", []),
        ("cancelled", []),
        ("expired", []),
    ],
)
async def test_review_shows_overlap_with_another_worker(
    client, factory, operator, worker, other_worker, task, other_status, expected_names
):
    report = await factory.create_report(worker, task)
    await factory.create_assignment(other_worker, task, status=other_status)

    review = await fetch_review(client, operator, report)

    assert [overlap["worker_name"] for overlap in review["overlaps"]] == expected_names
    assert ("overlap" in review["flags"]) == bool(expected_names)


async def test_overdue_assignment_is_no_overlap(
    client, factory, clock, operator, worker, other_worker, task
):
    report = await factory.create_report(worker, task)
    await factory.create_assignment(other_worker, task)
    clock.advance_time(timedelta(hours=25))

    assert (await fetch_review(client, operator, report))["overlaps"] == []


async def test_review_counts_workers_decided_reports(client, factory, operator, worker):
    for status in ("approved", "approved", "rejected", "cancelled"):
        await factory.create_assignment(worker, status=status)
    report = await factory.create_report(worker)

    author = (await fetch_review(client, operator, report))["worker"]

    assert (author["approved_count"], author["rejected_count"]) == (2, 1)


async def test_review_shows_manual_snapshot(client, factory, operator, worker):
    report = await factory.create_report(worker)
    snapshot = [{"order": 1, "text": "As applied", "image_path": None}]
    await factory.update_row(Assignment, report.assignment_id, manual_steps=snapshot)

    review = await fetch_review(client, operator, report)

    assert [step["text"] for step in review["manual_steps"]] == ["As applied"]
