import asyncio
import json
from datetime import timedelta
from uuid import uuid4

import psycopg
import pytest

from tests.factories import create_jpeg
from tsuide.audit.models import AuditEvent
from tsuide.events.service import EVENT_CHANNEL
from tsuide.identity.models import IdentityStatus
from tsuide.identity.service import supersede_identity_documents

QUEUE_URL = "/operator/identity-documents"
REJECTION = {"reason": "The photo is blurred."}


async def create_documents(factory, ages_in_hours):
    return [
        await factory.create_identity_document(
            await factory.create_worker(), submitted_at=factory.now - timedelta(hours=age)
        )
        for age in ages_in_hours
    ]


def get_item_ids(response):
    return [item["id"] for item in response.json()["items"]]


async def decide_document(client, operator, document, decision):
    body = REJECTION if decision == "reject" else None
    return await client.post(f"{QUEUE_URL}/{document.id}/{decision}", json=body, auth=operator)


async def test_queue_lists_oldest_first(client, factory, operator):
    newer, older = await create_documents(factory, [1, 2])

    response = await client.get(QUEUE_URL, auth=operator)

    assert get_item_ids(response) == [str(older.id), str(newer.id)]


async def test_queue_continues_from_cursor(client, factory, operator):
    newer, _ = await create_documents(factory, [1, 2])
    first_page = await client.get(QUEUE_URL, params={"limit": 1}, auth=operator)

    params = {"cursor": first_page.json()["next_cursor"]}
    second_page = await client.get(QUEUE_URL, params=params, auth=operator)

    assert get_item_ids(second_page) == [str(newer.id)]


async def test_queue_omits_decided_documents(client, operator, worker):
    response = await client.get(QUEUE_URL, auth=operator)

    assert get_item_ids(response) == []


async def test_detail_has_profile(client, operator, document):
    response = await client.get(f"{QUEUE_URL}/{document.id}", auth=operator)

    assert response.json()["worker"] == {
        "full_name": "山田 花子",
        "kana_name": "ヤマダ ハナコ",
        "birth_date": "1990-04-01",
    }


async def test_detail_has_previous_rejection_reason(client, factory, operator, applicant, document):
    await factory.create_identity_document(
        applicant,
        status=IdentityStatus.REJECTED,
        reason="Expired",
        submitted_at=factory.now - timedelta(days=1),
    )

    response = await client.get(f"{QUEUE_URL}/{document.id}", auth=operator)

    assert response.json()["previous_rejection_reason"] == "Expired"


async def test_photo_url_serves_the_photo(client, operator, document):
    detail = await client.get(f"{QUEUE_URL}/{document.id}", auth=operator)

    photo = await client.get(detail.json()["front_url"])

    assert photo.content == create_jpeg()


async def test_detail_and_photo_forbid_caching(client, operator, document):
    detail = await client.get(f"{QUEUE_URL}/{document.id}", auth=operator)

    photo = await client.get(detail.json()["front_url"])

    assert detail.headers["Cache-Control"] == photo.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(300, 200), (301, 403)])
async def test_photo_url_lasts_five_minutes(
    client, clock, operator, document, elapsed_seconds, expected_status
):
    detail = await client.get(f"{QUEUE_URL}/{document.id}", auth=operator)
    clock.advance_time(timedelta(seconds=elapsed_seconds))

    photo = await client.get(detail.json()["front_url"])

    assert photo.status_code == expected_status


async def test_each_read_is_audited(client, factory, operator, document):
    for _ in range(2):
        await client.get(f"{QUEUE_URL}/{document.id}", auth=operator)

    events = await factory.list_rows(AuditEvent, AuditEvent.subject_id == document.id)

    assert [(event.action, event.operator_id) for event in events] == [
        ("identity_photos_read", operator.id)
    ] * 2


async def test_owner_cannot_read_detail(client, applicant, document):
    response = await client.get(f"{QUEUE_URL}/{document.id}", auth=applicant)

    assert response.status_code == 403


async def test_unknown_document_returns_404(client, operator):
    response = await client.post(f"{QUEUE_URL}/{uuid4()}/approve", auth=operator)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("decision", "expected"),
    [("approve", ("approved", None)), ("reject", ("rejected", REJECTION["reason"]))],
)
async def test_worker_sees_decision(client, operator, applicant, document, decision, expected):
    await decide_document(client, operator, document, decision)

    me = (await client.get("/me", auth=applicant)).json()

    assert (me["identity_status"], me["identity_rejection_reason"]) == expected


@pytest.mark.parametrize(
    ("decision", "expected_action"),
    [("approve", "identity_approved"), ("reject", "identity_rejected")],
)
async def test_decision_is_audited(client, factory, operator, document, decision, expected_action):
    await decide_document(client, operator, document, decision)

    [event] = await factory.list_rows(AuditEvent)

    assert (event.action, event.operator_id) == (expected_action, operator.id)


async def test_decision_notifies_worker_and_operators(client, database_url, operator, document):
    async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as listener:
        await listener.execute(f"LISTEN {EVENT_CHANNEL}")

        await decide_document(client, operator, document, "approve")

        notifications = listener.notifies(timeout=5, stop_after=2)
        event_types = [json.loads(item.payload)["type"] async for item in notifications]
    assert event_types == ["account_changed", "review_queue_changed"]


@pytest.mark.parametrize("reason", ["", "  ", "あ" * 501])
async def test_rejection_refuses_invalid_reason(client, operator, document, reason):
    url = f"{QUEUE_URL}/{document.id}/reject"

    response = await client.post(url, json={"reason": reason}, auth=operator)

    assert response.json()["field_errors"][0]["field"] == "reason"


async def test_approval_racing_rejection_has_one_outcome(client, factory, operator, document):
    other_operator = await factory.create_operator()

    responses = await asyncio.gather(
        decide_document(client, operator, document, "approve"),
        decide_document(client, other_operator, document, "reject"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(await factory.list_rows(AuditEvent)) == 1


async def test_deciding_superseded_document_returns_409(
    client, resources, factory, operator, document
):
    async with resources.session_factory.begin() as session:
        await supersede_identity_documents(session, document.user_id, factory.now)

    response = await decide_document(client, operator, document, "approve")

    assert (response.status_code, response.json()["code"]) == (409, "already_decided")
