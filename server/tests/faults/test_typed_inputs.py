"""Input in the forms in which people type it."""

import pytest

from tests.auth.requests import sign_in, sign_up

PROFILE = "PUT /me/profile"
CREATE_TASK = "POST /operator/tasks"
TEXT_FIELDS = [
    (PROFILE, "body.full_name"),
    (CREATE_TASK, "body.title"),
    (CREATE_TASK, "body.manual_steps.0.text"),
    ("POST /assignments/{assignment_id}/report", "body.comment"),
    ("POST /operator/reports/{report_id}/reject", "body.reason"),
    ("POST /auth/signup", "body.password"),
]


@pytest.mark.parametrize(
    ("route", "field", "typed", "expected"),
    [
        (PROFILE, "kana_name", "やまだ はなこ", "ヤマダ ハナコ"),
        (PROFILE, "kana_name", "ﾔﾏﾀﾞ ﾊﾅｺ", "ヤマダ ハナコ"),
        (PROFILE, "kana_name", "ヤマダ　ハナコ", "ヤマダ ハナコ"),
        (PROFILE, "kana_name", "グエン・ヴァン・アン", "グエン・ヴァン・アン"),
        (PROFILE, "full_name", "髙橋 﨑子", "髙橋 﨑子"),
        (PROFILE, "full_name", "𠮷田 一郎", "𠮷田 一郎"),
        (PROFILE, "full_name", "<b>%_'", "<b>%_'"),
        (PROFILE, "full_name", "山田 \r\n花子", "山田 花子"),
        (PROFILE, "full_name", "山田　花子", "山田　花子"),
        (PROFILE, "phone", "090-1234-5678", "09012345678"),
        (PROFILE, "phone", "０９０ー１２３４ー５６７８", "09012345678"),
        (PROFILE, "phone", "+81 90 1234 5678", "09012345678"),
        (PROFILE, "phone", "060-1234-5678", "06012345678"),
        (PROFILE, "phone", "03-1234-5678", "0312345678"),
        (CREATE_TASK, "reward_yen", "５００", 500),
        (CREATE_TASK, "reward_yen", "1,200", 1200),
        (CREATE_TASK, "reward_yen", "¥500", 500),
        (CREATE_TASK, "reward_yen", "500円", 500),
        (CREATE_TASK, "est_minutes", "１５分", 15),
    ],
)
async def test_typed_value_is_stored_in_canonical_form(send_field, route, field, typed, expected):
    response = await send_field(route, f"body.{field}", typed)

    assert response.json()[field] == expected


@pytest.mark.parametrize(
    ("route", "location", "typed", "expected_message"),
    [
        (PROFILE, "body.kana_name", "山田", "ヤマダ ハナコ"),
        (PROFILE, "body.kana_name", "Yamada", "ヤマダ ハナコ"),
        (PROFILE, "body.phone", "+84 91 234 5678", "Japanese number"),
        ("GET /tasks", "query.bbox", "140,36,139,35", "bbox"),
        ("GET /tasks", "query.bbox", "NaN,35,140,36", "bbox"),
        ("GET /tasks", "query.bbox", "139,35,140", "bbox"),
    ],
)
async def test_refusal_says_what_is_expected(send_field, route, location, typed, expected_message):
    response = await send_field(route, location, typed)

    assert response.status_code == 422
    assert expected_message in response.json()["message"]


@pytest.mark.parametrize("text", ["abcdefgh\x00", "abcdefgh\ud800"], ids=["nul", "surrogate"])
@pytest.mark.parametrize(("route", "location"), TEXT_FIELDS)
async def test_unstorable_character_returns_422(send_field, route, location, text):
    assert (await send_field(route, location, text)).status_code == 422


@pytest.mark.parametrize("text", ["<b>", "%", "_", "'"])
async def test_task_search_matches_special_character_literally(client, factory, operator, text):
    await factory.create_task(title="Plain title")
    task = await factory.create_task(title=f"Title with {text}")

    response = await client.get("/operator/tasks", params={"q": text}, auth=operator)

    assert [item["id"] for item in response.json()["items"]] == [str(task.id)]


async def test_line_break_in_email_is_refused(send_field):
    response = await send_field("POST /auth/signup", "body.email", "a@example.com\r\nBcc: b")

    assert response.status_code == 422


async def test_emailed_code_in_full_width_passes_validation(send_field):
    response = await send_field("POST /auth/email/confirm", "body.code", "１２３，４５６")

    assert response.json()["code"] == "invalid_code"


async def test_email_is_normalized_at_sign_up_and_sign_in(client):
    await sign_up(client, email=" Hanako@Example.com ")

    assert (await sign_in(client, email="HANAKO@example.com ")).status_code == 200


@pytest.mark.parametrize(("last_character", "expected_status"), [("あ", 200), ("い", 401)])
async def test_30th_japanese_character_of_password_counts(client, last_character, expected_status):
    await sign_up(client, password="あ" * 30)

    response = await sign_in(client, password="あ" * 29 + last_character)

    assert response.status_code == expected_status
