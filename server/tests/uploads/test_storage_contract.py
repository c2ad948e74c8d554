"""One suite for the S3 adapter and its stand-in, so that the stand-in cannot drift."""

import os
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

import httpx
import pytest

from dev.storage import LocalObjectStorage, create_storage_app
from tsuide.settings import StorageSettings
from tsuide.uploads.s3 import S3ObjectStorage
from tsuide.uploads.storage import ObjectStorage, StorageUnavailableError

PATH = "report_photo/photo.jpg"
CONTENT = b"photo bytes"
LIFETIME = timedelta(minutes=5)
ELAPSED_LIFETIME = timedelta(seconds=-1)


@dataclass
class Backend:
    storage: ObjectStorage
    http: httpx.AsyncClient

    async def put_object(self, content=CONTENT, headers=None, lifetime=LIFETIME):
        signed = self.storage.sign_upload(PATH, "image/jpeg", len(CONTENT), lifetime)
        all_headers = signed.headers | (headers or {})
        return await self.http.put(signed.url, content=content, headers=all_headers)


def create_s3_storage():
    """Return an adapter for a bucket that does not exist yet."""
    if "TEST_S3_ENDPOINT_URL" not in os.environ:
        pytest.skip("TEST_S3_ENDPOINT_URL is unset, expected the address of a MinIO server")
    return S3ObjectStorage(
        StorageSettings(
            s3_bucket=f"tsuide-test-{uuid4().hex}",
            s3_region="us-east-1",
            s3_endpoint_url=os.environ["TEST_S3_ENDPOINT_URL"],
            s3_access_key_id=os.environ["TEST_S3_ACCESS_KEY_ID"],
            s3_secret_access_key=os.environ["TEST_S3_SECRET_ACCESS_KEY"],
        )
    )


@pytest.fixture
def s3_backend():
    storage = create_s3_storage()
    storage.client.create_bucket(Bucket=storage.bucket)
    yield storage, httpx.AsyncHTTPTransport()
    storage.client.delete_object(Bucket=storage.bucket, Key=PATH)
    storage.client.delete_bucket(Bucket=storage.bucket)


@pytest.fixture
def local_backend(tmp_path, clock):
    storage = LocalObjectStorage(tmp_path, "http://storage", uuid4().hex, clock)
    return storage, httpx.ASGITransport(create_storage_app(storage))


@pytest.fixture(params=["local_backend", "s3_backend"])
async def backend(request):
    storage, transport = request.getfixturevalue(request.param)
    async with httpx.AsyncClient(transport=transport) as http:
        yield Backend(storage, http)


async def test_stores_uploaded_bytes(backend):
    await backend.put_object()

    assert await backend.storage.read_object(PATH) == CONTENT


async def test_second_put_returns_412_and_keeps_first_content(backend):
    await backend.put_object()

    response = await backend.put_object(CONTENT.upper())

    assert response.status_code == 412
    assert await backend.storage.read_object(PATH) == CONTENT


async def test_refuses_other_size(backend):
    response = await backend.put_object(CONTENT + b"!")

    assert response.status_code == 403


async def test_refuses_other_content_type(backend):
    response = await backend.put_object(headers={"Content-Type": "text/html"})

    assert response.status_code == 403


async def test_refuses_expired_upload_url(backend):
    response = await backend.put_object(lifetime=ELAPSED_LIFETIME)

    assert response.is_client_error


async def test_download_url_serves_content_and_type(backend):
    await backend.put_object()

    response = await backend.http.get(backend.storage.sign_download(PATH, LIFETIME))

    assert (response.content, response.headers["Content-Type"]) == (CONTENT, "image/jpeg")


async def test_no_store_download_forbids_caching(backend):
    await backend.put_object()

    response = await backend.http.get(backend.storage.sign_download(PATH, LIFETIME, no_store=True))

    assert response.headers["Cache-Control"] == "no-store"


async def test_refuses_expired_download_url(backend):
    await backend.put_object()

    response = await backend.http.get(backend.storage.sign_download(PATH, ELAPSED_LIFETIME))

    assert response.is_client_error


async def test_refuses_unsigned_download(backend):
    await backend.put_object()
    url = httpx.URL(backend.storage.sign_download(PATH, LIFETIME))

    response = await backend.http.get(url.copy_with(query=None))

    assert response.status_code == 403


async def test_reading_missing_object_returns_none(backend):
    assert await backend.storage.read_object(PATH) is None


async def test_deletes_object(backend):
    await backend.put_object()

    await backend.storage.delete_object(PATH)

    assert await backend.storage.read_object(PATH) is None


async def test_deleting_missing_object_succeeds(backend):
    await backend.storage.delete_object(PATH)


@pytest.mark.parametrize("method_name", ["read_object", "delete_object"])
async def test_s3_error_becomes_storage_unavailable(method_name):
    storage_without_bucket = create_s3_storage()

    with pytest.raises(StorageUnavailableError):
        await getattr(storage_without_bucket, method_name)(PATH)
