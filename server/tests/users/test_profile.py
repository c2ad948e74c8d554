import json
from datetime import UTC, datetime

import pytest

PROFILE = {
    "full_name": "山田 花子",
    "kana_name": "ヤマダ ハナコ",
    "birth_date": "1990-04-01",
    "phone": "09012345678",
}


async def put_profile(client, user, **overrides):
    # httpx's own encoder cannot send a lone surrogate.
    return await client.put(
        "/me/profile",
        content=json.dumps(PROFILE | overrides),
        headers={"Content-Type": "application/json"},
        auth=user,
    )


async def test_saved_profile_is_returned_by_get_me(client, factory):
    user = await factory.create_user()

    await put_profile(client, user)

    assert PROFILE.items() <= (await client.get("/me", auth=user)).json().items()


@pytest.mark.parametrize(
    ("field", "typed", "expected"),
    [
        ("kana_name", "やまだ はなこ", "ヤマダ ハナコ"),
        ("kana_name", "ﾔﾏﾀﾞ ﾊﾅｺ", "ヤマダ ハナコ"),
        ("kana_name", "ヤマダ　ハナコ", "ヤマダ ハナコ"),
        ("kana_name", "グエン・ヴァン・アン", "グエン・ヴァン・アン"),
        ("full_name", "髙橋 﨑子", "髙橋 﨑子"),
        ("full_name", "𠮷田 一郎", "𠮷田 一郎"),
        ("full_name", "\ufa19田 一郎", "\ufa19田 一郎"),
        ("full_name", " Nguyen\nVan An ", "Nguyen Van An"),
        ("full_name", "<b>O'Neil_%", "<b>O'Neil_%"),
        ("phone", "090-1234-5678", "09012345678"),
        ("phone", "０９０ー１２３４ー５６７８", "09012345678"),
        ("phone", "+81 90 1234 5678", "09012345678"),
        ("phone", "+81 (0)90 1234 5678", "09012345678"),
        ("phone", "060-1234-5678", "06012345678"),
        ("phone", "03-1234-5678", "0312345678"),
    ],
)
async def test_field_is_normalized(client, worker, field, typed, expected):
    response = await put_profile(client, worker, **{field: typed})

    assert response.json()[field] == expected


@pytest.mark.parametrize(
    ("field", "typed", "expected_code"),
    [
        ("kana_name", "山田", "not_katakana"),
        ("kana_name", "Yamada", "not_katakana"),
        ("phone", "+84 91 234 5678", "not_japanese_phone_number"),
        ("phone", "090-1234-567", "not_japanese_phone_number"),
        ("full_name", "　", "string_too_short"),
        ("full_name", "あ" * 101, "string_too_long"),
        ("full_name", "山田\x00", "invalid_character"),
        ("full_name", "山田\ud800", "invalid_character"),
        ("birth_date", "1899-12-31", "greater_than_equal"),
        ("birth_date", "2030-01-01", "under_minimum_age"),
    ],
    ids=ascii,
)
async def test_invalid_field_is_named_in_422(client, worker, field, typed, expected_code):
    response = await put_profile(client, worker, **{field: typed})

    [error] = response.json()["field_errors"]
    assert (response.status_code, error["field"], error["code"]) == (422, field, expected_code)


@pytest.mark.parametrize(
    ("birth_date", "now", "expected_status"),
    [
        ("2009-03-01", datetime(2027, 2, 28, 14, 59, tzinfo=UTC), 422),
        ("2009-03-01", datetime(2027, 2, 28, 15, 0, tzinfo=UTC), 200),
        ("2008-02-29", datetime(2026, 2, 28, 3, 0, tzinfo=UTC), 422),
        ("2008-02-29", datetime(2026, 3, 1, 3, 0, tzinfo=UTC), 200),
    ],
)
async def test_age_18_starts_on_birthday_in_japan(
    client, worker, clock, birth_date, now, expected_status
):
    clock.frozen_at = now

    response = await put_profile(client, worker, birth_date=birth_date)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("change", "expected_status"),
    [
        ({"full_name": "佐藤 花子"}, "superseded"),
        ({"birth_date": "1990-04-02"}, "superseded"),
        ({"full_name": "山田　花子"}, "approved"),
        ({"kana_name": "ヤマタ ハナコ", "phone": "08012345678"}, "approved"),
    ],
)
async def test_only_name_or_birth_date_supersedes_identity(client, worker, change, expected_status):
    response = await put_profile(client, worker, **change)

    assert response.json()["identity_status"] == expected_status


async def test_refused_profile_keeps_identity_approved(client, worker):
    await put_profile(client, worker, birth_date="2020-01-01")

    assert (await client.get("/me", auth=worker)).json()["identity_status"] == "approved"


async def test_operator_has_no_worker_profile(client, operator):
    response = await put_profile(client, operator)

    assert response.status_code == 403
