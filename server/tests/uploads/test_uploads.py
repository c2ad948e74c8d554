from unittest.mock import patch

import pytest

from tests.factories import create_jpeg
from tsuide.uploads.schemas import MAX_PHOTO_BYTES
from tsuide.uploads.storage import StorageUnavailableError


@pytest.fixture
async def applicant(factory):
    return await factory.create_worker()


async def request_upload(client, user, **overrides):
    body = {"purpose": "identity_document", "content_type": "image/jpeg", "size_bytes": 100}
    return await client.post("/uploads", json=body | overrides, auth=user)


async def submit_path(client, worker, path):
    body = {"doc_type": "passport", "front_path": path}
    return await client.post("/me/identity-documents", json=body, auth=worker)


async def test_uploaded_path_can_be_attached(client, applicant):
    content = create_jpeg()
    target = (await request_upload(client, applicant, size_bytes=len(content))).json()
    await client.put(target["url"], content=content, headers=target["headers"])

    response = await submit_path(client, applicant, target["path"])

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("role", "purpose", "expected_status"),
    [
        ("worker", "identity_document", 201),
        ("worker", "report_photo", 201),
        ("worker", "manual_image", 403),
        ("operator", "identity_document", 403),
        ("operator", "report_photo", 403),
        ("operator", "manual_image", 201),
    ],
)
async def test_purpose_depends_on_role(client, factory, role, purpose, expected_status):
    user = await factory.create_user(role=role)

    response = await request_upload(client, user, purpose=purpose)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("size_bytes", "expected_status"),
    [(0, 422), (1, 201), (MAX_PHOTO_BYTES, 201), (MAX_PHOTO_BYTES + 1, 422)],
)
async def test_size_is_limited(client, applicant, size_bytes, expected_status):
    response = await request_upload(client, applicant, size_bytes=size_bytes)

    assert response.status_code == expected_status


async def test_refuses_other_content_type(client, applicant):
    response = await request_upload(client, applicant, content_type="image/heic")

    assert response.json()["field_errors"][0]["field"] == "content_type"


async def test_refuses_unknown_path(client, applicant):
    response = await submit_path(client, applicant, "identity_document/unknown.jpg")

    assert response.json()["code"] == "upload_not_found"


async def test_refuses_path_without_stored_object(client, applicant):
    target = (await request_upload(client, applicant)).json()

    response = await submit_path(client, applicant, target["path"])

    assert response.json()["code"] == "upload_not_found"


async def test_refuses_upload_of_another_worker(client, factory, applicant, worker):
    path = await factory.create_upload(worker, "identity_document")

    response = await submit_path(client, applicant, path)

    assert response.json()["code"] == "upload_not_found"


async def test_refuses_upload_of_another_purpose(client, factory, applicant):
    path = await factory.create_upload(applicant, "report_photo")

    response = await submit_path(client, applicant, path)

    assert response.json()["code"] == "upload_not_found"


async def test_refuses_discarded_upload(client, factory, applicant):
    path = await factory.create_upload(applicant, "identity_document", discarded_at=factory.now)

    response = await submit_path(client, applicant, path)

    assert response.json()["code"] == "upload_not_found"


@pytest.mark.parametrize("content", [b"<html>", create_jpeg()[:-20]], ids=["text", "truncated"])
async def test_refuses_content_that_is_not_an_image(client, factory, applicant, content):
    path = await factory.create_upload(applicant, "identity_document", content)

    response = await submit_path(client, applicant, path)

    assert response.json()["code"] == "upload_not_an_image"


async def test_storage_outage_returns_503(client, resources, factory, applicant):
    path = await factory.create_upload(applicant, "identity_document")

    with patch.object(resources.storage, "read_object", side_effect=StorageUnavailableError):
        response = await submit_path(client, applicant, path)

    assert response.status_code == 503
