"""Requests that the operator task tests share."""


def build_task_body(**overrides):
    return {
        "title": "共用廊下の電球チェック",
        "category": "light_check",
        "address": "東京都千代田区丸の内1-9-1",
        "lat": 35.68,
        "lng": 139.76,
        "est_minutes": 15,
        "reward_yen": 500,
        "min_photos": 2,
        "manual_steps": [{"order": 1, "text": "廊下の電球を確認する", "image_path": None}],
        "available_from": "2027-03-01T09:00:00+09:00",
        "available_until": "2027-03-08T18:00:00+09:00",
    } | overrides


async def create_draft(client, operator, **overrides):
    return await client.post("/operator/tasks", json=build_task_body(**overrides), auth=operator)


async def patch_task(client, operator, task, **changes):
    body = {"version": task.version} | changes
    return await client.patch(f"/operator/tasks/{task.id}", json=body, auth=operator)


def get_error(response):
    return response.status_code, response.json()["code"]


def get_error_fields(response):
    return [field_error["field"] for field_error in response.json()["field_errors"]]
