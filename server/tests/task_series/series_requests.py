"""Requests that the task series tests share. The clock starts on Monday 1 March 2027, 12:00."""

from uuid import uuid4

from tests.tasks.operator_requests import build_task_body

SERIES_URL = "/operator/task-series"


def build_rule(**overrides):
    return {
        "available_from": "2027-03-01T09:00:00+09:00",
        "available_until": "2027-03-01T18:00:00+09:00",
        "weekdays": [1, 4],
        "end_date": "2027-03-08",
    } | overrides


def build_content(**overrides):
    body = build_task_body(**overrides)
    del body["available_from"], body["available_until"]
    return body


def build_series_body(**overrides):
    body = {"id": str(uuid4()), "content": build_content(), "recurrence_rule": build_rule()}
    return body | overrides


async def create_series(client, operator, **overrides):
    return await client.post(SERIES_URL, json=build_series_body(**overrides), auth=operator)
