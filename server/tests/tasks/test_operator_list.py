from datetime import timedelta

import pytest

from tests.tasks.operator_requests import get_error_fields
from tsuide.tasks import operator_list
from tsuide.tasks.models import TaskStatus


async def list_titles(client, operator, **params):
    """Follow the cursors to the last page."""
    titles = []
    while True:
        page = (await client.get("/operator/tasks", params=params, auth=operator)).json()
        titles += [item["title"] for item in page["items"]]
        if page["next_cursor"] is None:
            return titles
        params["cursor"] = page["next_cursor"]


async def create_tasks_newest_first(factory, titles):
    for index, title in enumerate(titles):
        await factory.create_task(title=title, created_at=factory.now - timedelta(hours=index))


async def test_list_pages_newest_first(client, operator, factory):
    await create_tasks_newest_first(factory, ["A", "B", "C"])

    assert await list_titles(client, operator, limit=2) == ["A", "B", "C"]


@pytest.mark.parametrize(
    ("status", "expected_titles"),
    [("draft", {"Draft"}), ("withdrawn", {"Withdrawn", "Closed"}), ("window_closed", {"Closed"})],
)
async def test_list_filters_by_status(client, operator, factory, status, expected_titles):
    await factory.create_task(title="Open")
    await factory.create_task(title="Draft", status=TaskStatus.DRAFT)
    await factory.create_task(title="Closed", status=TaskStatus.WITHDRAWN)
    await factory.create_task(
        title="Withdrawn", status=TaskStatus.WITHDRAWN, withdrawn_at=factory.now
    )

    assert set(await list_titles(client, operator, status=status)) == expected_titles


@pytest.mark.parametrize(
    "typed",
    [
        "電球",
        "球",
        "ぐらんどこーぽ",
        "ｸﾞﾗﾝﾄﾞｺｰﾎﾟ",
        "ｌｅｄ",
        "恵比寿　電球",
        "コーポLED",
        "１ー９ー３",
        "一丁目9番3号",
    ],
)
async def test_search_matches_text_as_typed(client, operator, factory, typed):
    title = "グランドコーポ LED電球の確認"
    await factory.create_task(title=title, address="東京都渋谷区恵比寿1-9-3")
    await factory.create_task(title="駐車場の掃き掃除", address="大阪府大阪市北区梅田3-9-1")

    assert await list_titles(client, operator, q=typed) == [title]


@pytest.mark.parametrize("character", ["%", "_", "\\", "'"])
async def test_search_treats_special_character_as_text(client, operator, factory, character):
    await create_tasks_newest_first(factory, [f"A{character}B", "AxB"])

    assert await list_titles(client, operator, q=f"A{character}B") == [f"A{character}B"]


async def test_search_finds_matches_beyond_recent_scan(client, operator, factory, monkeypatch):
    monkeypatch.setattr(operator_list, "RECENT_SCAN_ROW_COUNT", 2)
    await create_tasks_newest_first(factory, ["電球1", "電球2", "掃除", "掃除", "掃除", "電球3"])

    assert await list_titles(client, operator, q="電球", limit=1) == ["電球1", "電球2", "電球3"]


@pytest.mark.parametrize("typed", ["a\x00", "あ" * 201], ids=["nul", "too_long"])
async def test_search_names_invalid_text(client, operator, typed):
    response = await client.get("/operator/tasks", params={"q": typed}, auth=operator)

    assert get_error_fields(response) == ["q"]


async def test_attention_counts_include_drafts_and_closed_windows(client, operator, factory):
    await factory.create_task()
    await factory.create_task(status=TaskStatus.DRAFT)
    await factory.create_task(status=TaskStatus.WITHDRAWN)
    await factory.create_task(status=TaskStatus.WITHDRAWN, withdrawn_at=factory.now)

    response = await client.get("/operator/attention-counts", auth=operator)

    assert response.json() == {
        "draft_count": 1,
        "window_closed_count": 1,
    }


async def test_withdraw_removes_closed_task_from_attention_counts(client, operator, factory):
    task = await factory.create_task(
        status=TaskStatus.WITHDRAWN, available_until=factory.now - timedelta(minutes=1)
    )

    await client.post(f"/operator/tasks/{task.id}/withdraw", auth=operator)

    response = await client.get("/operator/attention-counts", auth=operator)
    assert response.json()["window_closed_count"] == 0
