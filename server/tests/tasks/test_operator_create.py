import pytest

from tests.tasks.operator_requests import create_draft, get_error, get_error_fields
from tsuide.uploads.models import Upload


def build_steps(*orders, text="Step", image_path=None):
    return [{"order": order, "text": text, "image_path": image_path} for order in orders]


async def test_create_returns_draft(client, operator):
    response = await create_draft(client, operator)

    assert (response.status_code, response.json()["status"]) == (201, "draft")


@pytest.mark.parametrize(
    ("typed", "expected"), [("５００", 500), ("1,200", 1200), ("¥500", 500), ("500円", 500)]
)
async def test_create_accepts_typed_reward(client, operator, typed, expected):
    response = await create_draft(client, operator, reward_yen=typed)

    assert response.json()["reward_yen"] == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "𠮷" * 80),
        ("address", "あ" * 200),
        ("reward_yen", 1),
        ("reward_yen", 100_000),
        ("est_minutes", 480),
        ("min_photos", 0),
        ("min_photos", 10),
        ("manual_steps", build_steps(*range(1, 31), text="あ" * 1000)),
    ],
    ids=lambda value: str(value)[:12],
)
async def test_create_accepts_value_at_limit(client, operator, field, value):
    response = await create_draft(client, operator, **{field: value})

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "　"),
        ("title", "あ" * 81),
        ("title", "a\x00b"),
        ("address", "あ" * 201),
        ("access_notes", "あ" * 501),
        ("category", "plumbing"),
        ("lat", 91),
        ("reward_yen", 0),
        ("reward_yen", 100_001),
        ("reward_yen", 500.5),
        ("est_minutes", 0),
        ("est_minutes", 481),
        ("min_photos", 11),
        ("manual_steps", []),
        ("manual_steps", build_steps(1, 1)),
        ("manual_steps", build_steps(1, 3)),
        ("manual_steps", build_steps(*[1] * 31)),
        ("available_until", "2027-03-01T09:00:00+09:00"),
        ("available_from", "2027-03-01T09:00:00"),
    ],
    ids=lambda value: ascii(value)[:16],
)
async def test_create_names_invalid_field(client, operator, field, value):
    response = await create_draft(client, operator, **{field: value})

    assert (response.status_code, get_error_fields(response)) == (422, [field])


async def test_create_names_step_whose_text_is_too_long(client, operator):
    response = await create_draft(client, operator, manual_steps=build_steps(1, text="あ" * 1001))

    assert get_error_fields(response) == ["manual_steps.0.text"]


async def test_create_sorts_steps_by_order(client, operator):
    response = await create_draft(client, operator, manual_steps=build_steps(2, 1))

    assert [step["order"] for step in response.json()["manual_steps"]] == [1, 2]


async def test_create_attaches_manual_image(client, operator, factory):
    path = await factory.create_upload(operator, "manual_image")

    await create_draft(client, operator, manual_steps=build_steps(1, image_path=path))

    assert (await factory.get_row(Upload, path)).attached_at == factory.now


async def test_create_reuses_image_of_another_operators_task(client, operator, factory):
    author = await factory.create_operator()
    steps = build_steps(1, image_path=await factory.create_upload(author, "manual_image"))
    await create_draft(client, author, manual_steps=steps)

    response = await create_draft(client, operator, manual_steps=steps)

    assert response.status_code == 201


async def test_create_refuses_identity_photo_as_manual_image(client, operator, worker, factory):
    path = await factory.create_upload(worker, "identity_document", attached_at=factory.now)

    response = await create_draft(client, operator, manual_steps=build_steps(1, image_path=path))

    assert get_error(response) == (422, "upload_not_found")
