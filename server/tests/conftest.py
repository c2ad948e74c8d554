"""Each pytest process migrates a database of its own; each test starts with empty tables."""

import dataclasses
import os
from datetime import UTC, datetime
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import text

from dev.application import create_dev_app, create_dev_resources
from dev.clock import FakeClock
from dev.database import (
    create_database_if_missing,
    drop_database,
    get_database_url,
    replace_database_name,
)
from tests.factories import Factory
from tsuide.database import Base, create_database_engine
from tsuide.migrations import migrate_database
from tsuide.settings import DatabaseSettings

BASE_URL = "http://testserver"
# Monday, 12:00 in Japan.
START_TIME = datetime(2027, 3, 1, 3, 0, tzinfo=UTC)

os.environ["AWS_EC2_METADATA_DISABLED"] = "true"


@pytest.hookimpl(wrapper=True)
def pytest_runtest_makereport():
    report = yield
    if report.skipped and os.environ.get("CI"):
        report.outcome = "failed"
        report.longrepr = f"A skipped test fails under CI: {report.longrepr}"
    return report


@pytest.fixture(scope="session")
def database_url():
    url = replace_database_name(get_database_url(), f"tsuide_test_{uuid4().hex}")
    create_database_if_missing(url)
    migrate_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_database_engine(DatabaseSettings(database_url=database_url))
    yield engine
    await engine.dispose()


@pytest.fixture
def clock():
    return FakeClock(frozen_at=START_TIME)


@pytest.fixture
async def resources(database_url, engine, clock, tmp_path):
    async with engine.begin() as connection:
        tables = reversed(Base.metadata.sorted_tables)
        await connection.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))
    resources = create_dev_resources(database_url, BASE_URL, tmp_path, clock)
    return dataclasses.replace(resources, engine=engine)


@pytest.fixture
async def client(resources):
    transport = httpx.ASGITransport(create_dev_app(resources))
    async with httpx.AsyncClient(transport=transport, base_url=BASE_URL) as client:
        yield client


@pytest.fixture
def factory(resources):
    return Factory(resources)


@pytest.fixture
async def worker(factory):
    return await factory.create_verified_worker()


@pytest.fixture
async def operator(factory):
    return await factory.create_operator()
