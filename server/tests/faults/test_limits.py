import json
import time

import pytest

from tests.faults.route_requests import arrange_request
from tsuide.middleware import MAX_JSON_BODY_BYTES

SIGN_UP = "POST /auth/signup"
CREATE_TASK = "POST /operator/tasks"
REPORT = "POST /assignments/{assignment_id}/report"
CORRECTION = "POST /operator/reports/{report_id}/request-correction"

CHUNK = b" " * 64 * 1024
CHUNK_COUNT = 1000
# CPU time does not depend on the machine's load. A quadratic step takes more than 10 s.
MAX_CPU_SECONDS = 1
# Combining marks in descending order of their class, which normalization has to sort.
COMBINING_MARKS = "a" + "\u0301" * 60_000 + "\u0316" * 60_000
SPACES = "a" + " " * 250_000 + "a"

LIMITS = [
    (SIGN_UP, "body.password", "a" * 7, 8),
    (SIGN_UP, "body.password", "𠮷" * 129, 128),
    ("POST /uploads", "body.size_bytes", 10 * 1024 * 1024 + 1, 10 * 1024 * 1024),
    ("POST /uploads", "body.content_type", "image/heic", "image/png"),
    (REPORT, "body.photo_paths", [f"photo-{index}" for index in range(11)], 10),
    (REPORT, "body.comment", "𠮷" * 501, 500),
    (REPORT, "body.checklist", [{"step": 1, "done": True}] * 31, 30),
    (REPORT, "body.checklist.0.defect_note", "𠮷" * 501, 500),
    ("POST /operator/reports/{report_id}/reject", "body.reason", "𠮷" * 501, 500),
    (CORRECTION, "body.reason", "𠮷" * 501, 500),
    (CORRECTION, "body.steps", [1] * 31, 30),
    (CREATE_TASK, "body.title", "𠮷" * 81, 80),
    (CREATE_TASK, "body.address", "𠮷" * 201, 200),
    (CREATE_TASK, "body.access_notes", "𠮷" * 501, 500),
    (CREATE_TASK, "body.manual_steps.0.text", "𠮷" * 1001, 1000),
    (CREATE_TASK, "body.manual_steps", [{"order": 1, "text": "a"}] * 31, 30),
    (CREATE_TASK, "body.reward_yen", 0, 1),
    (CREATE_TASK, "body.reward_yen", 100_001, 100_000),
    (CREATE_TASK, "body.est_minutes", 0, 1),
    (CREATE_TASK, "body.est_minutes", 481, 480),
    (CREATE_TASK, "body.min_photos", -1, 0),
    (CREATE_TASK, "body.min_photos", 11, 10),
    ("GET /assignments", "query.limit", 101, 100),
]
EXPENSIVE_VALUES = [
    (SIGN_UP, "email", COMBINING_MARKS),
    ("POST /auth/password/reset", "code", COMBINING_MARKS),
    (CREATE_TASK, "reward_yen", COMBINING_MARKS),
    (CREATE_TASK, "title", SPACES),
    ("PUT /me/profile", "kana_name", COMBINING_MARKS),
    ("PUT /me/profile", "full_name", SPACES),
    (REPORT, "checklist", [{}] * 60_000),
    (CORRECTION, "steps", [{}] * 60_000),
]


@pytest.mark.parametrize(
    ("route", "location", "value", "limit"), LIMITS, ids=[row[1] for row in LIMITS]
)
async def test_refusal_names_field_and_limit(send_field, route, location, value, limit):
    response = await send_field(route, location, value)

    [field_error] = response.json()["field_errors"]
    assert field_error["field"] == location.partition(".")[2]
    assert str(limit) in field_error["message"]


@pytest.mark.parametrize(
    ("route", "field", "value"), EXPENSIVE_VALUES, ids=[row[1] for row in EXPENSIVE_VALUES]
)
async def test_value_that_fills_body_is_refused_quickly(
    client, factory, operator, route, field, value
):
    request = await arrange_request(factory, route, operator)
    content = json.dumps(request.parts["body"] | {field: value}, ensure_ascii=False)
    # FastAPI builds a route's validators at its first request.
    await request.send_to(client, content="{}")
    started_at = time.process_time()

    response = await request.send_to(client, content=content)

    assert response.status_code == 422
    assert time.process_time() - started_at < MAX_CPU_SECONDS


async def test_error_response_is_smaller_than_body_limit(client):
    body = {f"{index:x}": 0 for index in range(20_000)}

    response = await client.post("/auth/login", json=body)

    assert response.status_code == 422
    assert len(response.content) < MAX_JSON_BODY_BYTES


@pytest.mark.parametrize(
    ("headers", "expected_read_bytes"),
    [
        ({"Content-Length": str(len(CHUNK) * CHUNK_COUNT)}, 0),
        ({"Transfer-Encoding": "chunked"}, MAX_JSON_BODY_BYTES + len(CHUNK)),
    ],
    ids=["declared", "chunked"],
)
async def test_oversized_body_is_refused_before_it_is_read(client, headers, expected_read_bytes):
    read_bytes = 0

    async def generate_chunks():
        nonlocal read_bytes
        for _ in range(CHUNK_COUNT):
            read_bytes += len(CHUNK)
            yield CHUNK

    response = await client.post("/auth/login", content=generate_chunks(), headers=headers)

    assert (response.status_code, read_bytes) == (413, expected_read_bytes)
