"""Loading the gazetteer takes seconds, so these tests share a database that is never emptied."""

import csv
from uuid import uuid4

import pytest

from dev.application import create_dev_resources
from dev.clock import FakeClock
from dev.database import (
    create_database_if_missing,
    drop_database,
    get_database_url,
    replace_database_name,
)
from dev.gazetteer import load_gazetteer_if_missing
from tsuide.migrations import migrate_database
from tsuide.places.geolonia import import_geolonia_towns

GEOLONIA_COLUMNS = [
    "都道府県コード",
    "市区町村コード",
    "市区町村名",
    "大字町丁目名",
    "大字町丁目名カナ",
    "緯度",
    "経度",
]


@pytest.fixture(scope="session")
async def gazetteer_database_url():
    url = replace_database_name(get_database_url(), f"tsuide_test_{uuid4().hex}")
    create_database_if_missing(url)
    migrate_database(url)
    await load_gazetteer_if_missing(url)
    yield url
    drop_database(url)


@pytest.fixture
async def resources(gazetteer_database_url, tmp_path):
    resources = create_dev_resources(
        gazetteer_database_url, "http://testserver", tmp_path, FakeClock()
    )
    yield resources
    await resources.engine.dispose()


@pytest.fixture
def search_places(client, worker):
    async def search_places(query):
        response = await client.get("/places/search", params={"q": query}, auth=worker)
        return response.raise_for_status().json()

    return search_places


@pytest.fixture
def import_towns(resources, tmp_path):
    async def import_towns(rows, columns=GEOLONIA_COLUMNS):
        file_path = tmp_path / "latest.csv"
        with file_path.open("w", encoding="utf-8", newline="") as file:
            csv.writer(file).writerows([columns, *rows])
        async with resources.session_factory.begin() as session:
            await import_geolonia_towns(session, file_path)

    return import_towns
