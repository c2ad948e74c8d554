import asyncio
from datetime import timedelta

import pytest

from tsuide.identity.models import IdentityDocument, IdentityStatus

SUBMISSION_URL = "/me/identity-documents"


async def build_submission(factory, worker, doc_type="passport", has_back=False):
    body = {
        "doc_type": doc_type,
        "front_path": await factory.create_upload(worker, "identity_document"),
    }
    if has_back:
        body["back_path"] = await factory.create_upload(worker, "identity_document")
    return body


@pytest.mark.parametrize(
    ("doc_type", "has_back"),
    [
        ("driver_license", True),
        ("residence_card", True),
        ("passport", True),
        ("passport", False),
        ("my_number_card", False),
    ],
)
async def test_accepts_allowed_sides(client, factory, applicant, doc_type, has_back):
    body = await build_submission(factory, applicant, doc_type, has_back)

    response = await client.post(SUBMISSION_URL, json=body, auth=applicant)

    assert (response.status_code, response.json()["status"]) == (201, "pending")


@pytest.mark.parametrize(
    ("doc_type", "has_back", "expected_code"),
    [
        ("driver_license", False, "back_required"),
        ("residence_card", False, "back_required"),
        ("my_number_card", True, "back_refused"),
    ],
)
async def test_refuses_wrong_sides(client, factory, applicant, doc_type, has_back, expected_code):
    body = await build_submission(factory, applicant, doc_type, has_back)

    response = await client.post(SUBMISSION_URL, json=body, auth=applicant)

    [field_error] = response.json()["field_errors"]
    assert (field_error["field"], field_error["code"]) == ("back_path", expected_code)


async def test_refuses_one_photo_for_both_sides(client, factory, applicant):
    body = await build_submission(factory, applicant, "driver_license")
    body["back_path"] = body["front_path"]

    response = await client.post(SUBMISSION_URL, json=body, auth=applicant)

    assert response.json()["field_errors"][0]["code"] == "duplicate_path"


async def test_requires_profile(client, factory):
    user = await factory.create_user()
    body = await build_submission(factory, user)

    response = await client.post(SUBMISSION_URL, json=body, auth=user)

    assert (response.status_code, response.json()["code"]) == (409, "profile_incomplete")


@pytest.mark.parametrize("status", [IdentityStatus.PENDING, IdentityStatus.APPROVED])
async def test_returns_409_when_a_current_document_exists(client, factory, applicant, status):
    await factory.create_identity_document(applicant, status=status)
    body = await build_submission(factory, applicant)

    response = await client.post(SUBMISSION_URL, json=body, auth=applicant)

    assert (response.status_code, response.json()["code"]) == (409, "identity_already_submitted")


@pytest.mark.parametrize("status", [IdentityStatus.REJECTED, IdentityStatus.SUPERSEDED])
async def test_resubmission_makes_status_pending(client, factory, clock, applicant, status):
    await factory.create_identity_document(applicant, status=status)
    clock.advance_time(timedelta(minutes=1))

    await client.post(
        SUBMISSION_URL, json=await build_submission(factory, applicant), auth=applicant
    )

    me = await client.get("/me", auth=applicant)
    assert me.json()["identity_status"] == "pending"


async def test_repeated_request_returns_same_document(client, factory, applicant):
    body = await build_submission(factory, applicant)
    first = await client.post(SUBMISSION_URL, json=body, auth=applicant)

    second = await client.post(SUBMISSION_URL, json=body, auth=applicant)

    assert second.json()["id"] == first.json()["id"]


async def test_concurrent_submissions_create_one_document(client, factory, applicant):
    bodies = [await build_submission(factory, applicant) for _ in range(3)]

    responses = await asyncio.gather(
        *(client.post(SUBMISSION_URL, json=body, auth=applicant) for body in bodies)
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]
    assert len(await factory.list_rows(IdentityDocument)) == 1


async def test_refuses_photo_of_rejected_document(client, factory, applicant):
    rejected = await factory.create_identity_document(applicant, status=IdentityStatus.REJECTED)
    body = {"doc_type": "passport", "front_path": rejected.front_path}

    response = await client.post(SUBMISSION_URL, json=body, auth=applicant)

    assert response.json()["code"] == "upload_already_attached"
