import pytest


@pytest.fixture
async def applicant(factory):
    return await factory.create_worker()


@pytest.fixture
async def document(factory, applicant):
    return await factory.create_identity_document(applicant)
