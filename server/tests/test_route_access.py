"""Calls every route of the OpenAPI file as each kind of caller."""

import json
from pathlib import Path
from uuid import uuid4

import pytest

from tests.task_series.series_requests import create_series
from tsuide.payouts.models import Payout, PayoutBatch, PayoutStatus

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

# The caller passed the access checks; the route may still refuse the input or the state.
ADMITTED = "admitted"
ADMITTED_STATUS_CODES = {200, 201, 202, 204, 409, 422}

# The outcomes for an anonymous caller, the worker who owns the data, another worker, an operator.
PUBLIC = (ADMITTED, ADMITTED, ADMITTED, ADMITTED)
SIGNED_IN = (401, ADMITTED, ADMITTED, ADMITTED)
WORKERS = (401, ADMITTED, ADMITTED, 403)
OWNER = (401, ADMITTED, 404, 403)
OPERATORS = (401, 403, 403, ADMITTED)

EXPECTED_OUTCOMES = {
    "GET /health": PUBLIC,
    "POST /auth/signup": PUBLIC,
    "POST /auth/login": PUBLIC,
    "POST /auth/refresh": PUBLIC,
    "POST /auth/password/forgot": PUBLIC,
    "POST /auth/password/reset": PUBLIC,
    "POST /auth/logout": SIGNED_IN,
    "POST /auth/email/change": SIGNED_IN,
    "POST /auth/email/confirm": SIGNED_IN,
    "POST /auth/email/resend": SIGNED_IN,
    "POST /auth/password/change": SIGNED_IN,
    "GET /me": SIGNED_IN,
    "PATCH /me/preferences": SIGNED_IN,
    "GET /places/search": SIGNED_IN,
    "GET /tasks": SIGNED_IN,
    "GET /tasks/clusters": SIGNED_IN,
    "GET /tasks/{task_id}": SIGNED_IN,
    "DELETE /me": WORKERS,
    "GET /me/deletion-preconditions": WORKERS,
    "PUT /me/profile": WORKERS,
    "POST /me/identity-documents": WORKERS,
    "POST /tasks/{task_id}/apply": WORKERS,
    "POST /route-plans": WORKERS,
    "GET /assignments": WORKERS,
    "GET /assignments/counts": WORKERS,
    "GET /earnings": WORKERS,
    "GET /earnings/summary": WORKERS,
    "GET /earnings/totals": WORKERS,
    "GET /payout-account": WORKERS,
    "POST /payout-account/onboarding-link": WORKERS,
    "POST /payout-account/refresh": WORKERS,
    "GET /payouts": WORKERS,
    "GET /assignments/{assignment_id}": OWNER,
    "GET /assignments/{assignment_id}/terms": OWNER,
    "POST /assignments/{assignment_id}/start": OWNER,
    "POST /assignments/{assignment_id}/cancel": OWNER,
    "POST /assignments/{assignment_id}/report": OWNER,
    "GET /payouts/{payout_id}": OWNER,
    # The role depends on `purpose`; the request below is for a manual image.
    "POST /uploads": OPERATORS,
    "GET /operator/attention-counts": OPERATORS,
    "GET /operator/overdue-work": OPERATORS,
    "GET /operator/tasks": OPERATORS,
    "POST /operator/tasks": OPERATORS,
    "GET /operator/tasks/{task_id}": OPERATORS,
    "PATCH /operator/tasks/{task_id}": OPERATORS,
    "DELETE /operator/tasks/{task_id}": OPERATORS,
    "POST /operator/tasks/{task_id}/publish": OPERATORS,
    "POST /operator/tasks/{task_id}/withdraw": OPERATORS,
    "POST /operator/task-series": OPERATORS,
    "POST /operator/task-series/preview": OPERATORS,
    "GET /operator/task-series/{series_id}": OPERATORS,
    "PATCH /operator/task-series/{series_id}": OPERATORS,
    "POST /operator/task-series/{series_id}/withdraw": OPERATORS,
    "GET /operator/review-counts": OPERATORS,
    "GET /operator/identity-documents": OPERATORS,
    "GET /operator/identity-documents/{document_id}": OPERATORS,
    "POST /operator/identity-documents/{document_id}/approve": OPERATORS,
    "POST /operator/identity-documents/{document_id}/reject": OPERATORS,
    "GET /operator/reports": OPERATORS,
    "GET /operator/reports/{report_id}": OPERATORS,
    "POST /operator/reports/{report_id}/approve": OPERATORS,
    "POST /operator/reports/{report_id}/reject": OPERATORS,
    "POST /operator/reports/{report_id}/request-correction": OPERATORS,
    "GET /operator/payouts/preview": OPERATORS,
    "GET /operator/payouts/waiting-workers": OPERATORS,
    "GET /operator/payout-batches": OPERATORS,
    "POST /operator/payout-batches": OPERATORS,
    "GET /operator/payout-batches/{batch_id}": OPERATORS,
    "GET /operator/payout-batches/{batch_id}/failures": OPERATORS,
}

# A route that checks access after validating its body needs a valid one. The rest get `{}`.
REQUEST_BODIES = {
    "POST /uploads": {"purpose": "manual_image", "content_type": "image/jpeg", "size_bytes": 1},
    "POST /assignments/{assignment_id}/report": {
        "id": str(uuid4()),
        "checklist": [{"step": order, "done": True} for order in (1, 2, 3)],
        "photo_paths": [],
        "client_submitted_at": "2027-03-01T03:00:00Z",
    },
}


def list_routes():
    paths = json.loads(OPENAPI_PATH.read_text())["paths"]
    return [f"{method.upper()} {path}" for path, methods in paths.items() for method in methods]


@pytest.fixture
async def path_parameters(client, factory, worker, operator):
    """The ids of existing rows. The assignment, report and payout belong to `worker`."""
    now = factory.now
    assignment = await factory.create_assignment(worker, await factory.create_task(min_photos=0))
    payout = await factory.insert_row(
        Payout,
        worker_id=worker.id,
        amount_yen=500,
        status=PayoutStatus.PAID,
        created_at=now,
        paid_at=now,
    )
    return {
        "task_id": (await factory.create_task()).id,
        "series_id": (await create_series(client, operator)).json()["id"],
        "assignment_id": assignment.id,
        "report_id": (await factory.create_report(worker)).id,
        "document_id": (await factory.create_identity_document(await factory.create_worker())).id,
        "payout_id": payout.id,
        "batch_id": (await factory.insert_row(PayoutBatch, started_at=now, finished_at=now)).id,
    }


def test_every_route_declares_its_outcomes():
    assert set(list_routes()) == set(EXPECTED_OUTCOMES)


@pytest.mark.parametrize("route", EXPECTED_OUTCOMES)
async def test_route_admits_only_declared_callers(
    client, factory, worker, operator, path_parameters, route
):
    method, path = route.split()
    url = path.format(**path_parameters)
    body = None if method == "GET" else REQUEST_BODIES.get(route, {})
    callers = [None, worker, await factory.create_verified_worker(), operator]

    responses = [await client.request(method, url, json=body, auth=caller) for caller in callers]

    status_codes = [response.status_code for response in responses]
    outcomes = tuple(ADMITTED if code in ADMITTED_STATUS_CODES else code for code in status_codes)
    assert outcomes == EXPECTED_OUTCOMES[route]
