"""Arranges the rows with which a valid request for any route reaches the route's service."""

import json
from dataclasses import dataclass
from urllib.parse import quote
from uuid import uuid4

from tests.factories import PASSWORD, SignedInUser
from tests.faults.openapi_inputs import (
    OPERATIONS,
    build_valid_value,
    get_request_schema,
    replace_value,
)
from tsuide.task_series.schemas import TaskSeriesCreateRequest
from tsuide.task_series.service import publish_series
from tsuide.tasks.models import TaskStatus

CONSTANT_EXAMPLES = {
    "password": PASSWORD,
    "current_password": PASSWORD,
    "new_password": PASSWORD,
    "code": "123456",
    "kana_name": "ヤマダ ハナコ",
    "birth_date": "1990-04-01",
    "phone": "09012345678",
    "bbox": "139,35,140,36",
    "lat": 35.68,
    "lng": 139.76,
    "cursor": "",
    "image_path": None,
    "back_path": None,
    "doc_type": "passport",
    "available_from": "2027-03-01T00:00:00Z",
    "available_until": "2027-03-01T12:00:00Z",
    "end_date": "2027-03-02",
    "client_started_at": "2027-03-01T03:00:00Z",
    "client_cancelled_at": "2027-03-01T03:00:00Z",
    "client_submitted_at": "2027-03-01T03:00:00Z",
}
ONE_STEP_MANUAL = [{"order": 1, "text": "Step 1", "image_path": None}]


def encode_url_value(value):
    return quote(str(value), safe="", errors="surrogatepass")


@dataclass
class RouteRequest:
    route: str
    caller: SignedInUser
    parts: dict

    def replace_field(self, location, value):
        return RouteRequest(self.route, self.caller, replace_value(self.parts, location, value))

    async def send_to(self, client, content=None):
        """httpx's own encoders refuse NaN and lone surrogates. `content` replaces the body."""
        method, path = self.route.split()
        path_values = {name: encode_url_value(value) for name, value in self.parts["path"].items()}
        query = "&".join(
            f"{name}={encode_url_value(item)}"
            for name, value in self.parts["query"].items()
            for item in (value if isinstance(value, list) else [value])
        )
        if content is None and "body" in self.parts:
            content = json.dumps(self.parts["body"])
        return await client.request(
            method,
            f"{path.format(**path_values)}?{query}",
            content=content,
            headers={"Content-Type": "application/json"},
            auth=self.caller,
        )


async def create_series(factory, operator):
    schema = get_request_schema("POST /operator/task-series")["properties"]["body"]
    request = TaskSeriesCreateRequest(**build_valid_value(schema, "body", CONSTANT_EXAMPLES))
    async with factory.resources.session_factory.begin() as session:
        await publish_series(session, operator.id, request, factory.now)
    return request.id


async def create_route_rows(factory, route, worker, operator):
    """Create only what `route` refers to, and return the values by field name."""
    path = route.split()[1]
    values = {}
    if path == "/me/identity-documents":
        values["front_path"] = await factory.create_upload(worker, "identity_document")
    if "{document_id}" in path:
        applicant = await factory.create_worker()
        values["document_id"] = (await factory.create_identity_document(applicant)).id
    if "{series_id}" in path:
        values["series_id"] = await create_series(factory, operator)
    if not any(name in path for name in ("{task_id}", "{assignment_id}", "{report_id}")):
        return values

    status = TaskStatus.DRAFT if path.endswith("/publish") else TaskStatus.OPEN
    task = await factory.create_task(
        operator_id=operator.id, status=status, min_photos=1, manual_steps=ONE_STEP_MANUAL
    )
    values |= {"task_id": task.id, "version": task.version}
    if "{assignment_id}" in path:
        values["assignment_id"] = (await factory.create_assignment(worker, task)).id
        values["photo_paths"] = [await factory.create_upload(worker, "report_photo")]
    if "{report_id}" in path:
        report = await factory.create_report(worker, task)
        values |= {"report_id": report.id, "photo_paths": report.photo_paths}
    return values


async def arrange_request(factory, route, operator):
    """Return a valid request. Its worker and its rows are new, so no earlier request affects it."""
    is_unverified = route == "POST /me/identity-documents"
    worker = await (factory.create_worker() if is_unverified else factory.create_verified_worker())
    is_new_email = route in ("POST /auth/signup", "POST /auth/email/change")
    examples = {
        **CONSTANT_EXAMPLES,
        "email": f"{uuid4().hex}@example.com" if is_new_email else worker.email,
        **await create_route_rows(factory, route, worker, operator),
    }
    parts = build_valid_value(get_request_schema(route), "request", examples)
    return RouteRequest(route, operator if " /operator/" in route else worker, parts)


def list_routes_with_input():
    return [
        route
        for route, operation in OPERATIONS.items()
        if {"parameters", "requestBody"} & operation.keys()
    ]
