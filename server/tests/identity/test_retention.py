from datetime import timedelta
from unittest.mock import patch

import pytest

from tests.factories import create_jpeg
from tsuide.identity import retention
from tsuide.identity.models import IdentityDocument, IdentityStatus
from tsuide.identity.retention import erase_identity_documents
from tsuide.identity.service import supersede_identity_documents
from tsuide.uploads.deletion import delete_discarded_uploads
from tsuide.uploads.models import Upload
from tsuide.uploads.storage import StorageUnavailableError

ONE_SECOND = timedelta(seconds=1)


@pytest.fixture
def run_job_after(client, clock):
    async def run_job(elapsed):
        clock.advance_time(elapsed)
        response = await client.post("/dev/jobs/delete_expired_files/run")
        response.raise_for_status()

    return run_job


async def is_stored(resources, path):
    return await resources.storage.read_object(path) is not None


def simulate_storage_outage(resources):
    return patch.object(resources.storage, "delete_object", side_effect=StorageUnavailableError)


async def reject_document(client, operator, document, *, shows_individual_number):
    body = {"reason": "Retake the photo.", "shows_individual_number": shows_individual_number}
    url = f"/operator/identity-documents/{document.id}/reject"
    return await client.post(url, json=body, auth=operator)


async def supersede_document(resources, document):
    now = resources.clock.get_current_time()
    async with resources.session_factory.begin() as session:
        await supersede_identity_documents(session, document.user_id, now)


@pytest.mark.parametrize("status", [IdentityStatus.APPROVED, IdentityStatus.REJECTED])
@pytest.mark.parametrize(
    ("elapsed", "expected_stored"),
    [(timedelta(days=30) - ONE_SECOND, True), (timedelta(days=30), False)],
)
async def test_photos_are_deleted_30_days_after_decision(
    resources, factory, applicant, run_job_after, status, elapsed, expected_stored
):
    document = await factory.create_identity_document(
        applicant, status=status, reviewed_at=factory.now
    )

    await run_job_after(elapsed)

    assert await is_stored(resources, document.front_path) == expected_stored


async def test_document_keeps_status_without_photos(factory, applicant, run_job_after):
    document = await factory.create_identity_document(
        applicant, status=IdentityStatus.APPROVED, reviewed_at=factory.now
    )

    await run_job_after(timedelta(days=30))

    document = await factory.get_row(IdentityDocument, document.id)
    assert (document.status, document.photo_paths) == (IdentityStatus.APPROVED, [])


async def test_pending_document_keeps_photos(resources, document, run_job_after):
    await run_job_after(timedelta(days=365))

    assert await is_stored(resources, document.front_path)


async def test_superseding_starts_retention_of_pending_document(resources, document, run_job_after):
    await supersede_document(resources, document)

    await run_job_after(timedelta(days=30))

    assert not await is_stored(resources, document.front_path)


async def test_superseding_does_not_extend_retention(resources, factory, applicant, run_job_after):
    document = await factory.create_identity_document(
        applicant, status=IdentityStatus.APPROVED, reviewed_at=factory.now - timedelta(days=29)
    )
    await supersede_document(resources, document)

    await run_job_after(timedelta(days=1))

    assert not await is_stored(resources, document.front_path)


@pytest.mark.parametrize("shows_individual_number", [True, False])
async def test_rejection_deletes_photos_at_once_only_for_individual_number(
    client, resources, operator, document, shows_individual_number
):
    await reject_document(
        client, operator, document, shows_individual_number=shows_individual_number
    )

    assert await is_stored(resources, document.front_path) != shows_individual_number


async def test_rejection_succeeds_during_storage_outage(client, resources, operator, document):
    with simulate_storage_outage(resources):
        response = await reject_document(client, operator, document, shows_individual_number=True)

    assert response.json()["status"] == "rejected"


async def test_failed_deletion_is_retried_on_next_run(resources, factory, applicant, run_job_after):
    path = await factory.create_upload(applicant, "report_photo")
    with simulate_storage_outage(resources):
        await run_job_after(timedelta(days=7))

    await run_job_after(timedelta(days=1))

    assert not await is_stored(resources, path)


async def test_object_stored_again_by_late_put_is_deleted(
    client, resources, operator, document, run_job_after
):
    await reject_document(client, operator, document, shows_individual_number=True)
    resources.storage.write_object(document.front_path, create_jpeg())

    await run_job_after(timedelta(days=1))

    assert not await is_stored(resources, document.front_path)


@pytest.mark.parametrize(
    ("elapsed", "expected_stored"),
    [(timedelta(days=7) - ONE_SECOND, True), (timedelta(days=7), False)],
)
async def test_unattached_upload_is_deleted_after_seven_days(
    resources, factory, applicant, run_job_after, elapsed, expected_stored
):
    path = await factory.create_upload(applicant, "report_photo")

    await run_job_after(elapsed)

    assert await is_stored(resources, path) == expected_stored


async def test_job_processes_every_batch(monkeypatch, factory, applicant, run_job_after):
    monkeypatch.setattr(retention, "BATCH_SIZE", 2)
    for _ in range(5):
        await factory.create_upload(applicant, "report_photo")

    await run_job_after(timedelta(days=7))

    assert await factory.list_rows(Upload) == []


async def test_erasure_deletes_submitted_and_unsubmitted_photos(
    resources, factory, applicant, document
):
    unsubmitted_path = await factory.create_upload(applicant, "identity_document")

    async with resources.session_factory.begin() as session:
        paths = await erase_identity_documents(session, applicant.id, factory.now)
    await delete_discarded_uploads(resources, paths)

    assert not await is_stored(resources, document.front_path)
    assert not await is_stored(resources, unsubmitted_path)
